import { type Balance, type LeaveType, yearOf } from '@employee-records/core';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Choices';
import { Text } from '../../components/Text';
import { figureText, leaveTypeText } from '../../strings/format';
import { colour } from '../../theme';
import { Wrap } from '../parts/arrangement';
import { type Column, Table } from '../parts/Table';
import { usePlace } from '../places';
import { useToday } from '../store';
import { t } from '../strings';
import { LeaveAccount } from './BalancesAccount';
import type { SectionProps } from './dialog';

function available({ available, carriedForward, lapsed, leaveType }: Balance) {
  if (carriedForward === null) {
    return (
      <Text variant="strong" colour={available < 0 ? colour.danger : undefined}>
        {figureText(available)}
      </Text>
    );
  }
  const days = figureText(lapsed ?? 0);
  return leaveType.carryingSaid
    ? t('person.yearEnded', { carried: figureText(carriedForward), lapsed: days })
    : t('balances.unused', { days });
}

export function Balances({ file, mayChange }: SectionProps) {
  const { open } = usePlace();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const years = [...new Set([thisYear, ...file.balances.map((balance) => balance.year)])].sort();
  const options = years
    .filter((value) => value >= thisYear - 1)
    .map((value) => ({ value, label: String(value) }));
  const balances = file.balances.filter((balance) => balance.year === year);
  const [opened, openAccount] = useState<LeaveType>();
  const columns: Column<Balance>[] = [
    [t('fields.leaveType'), 2, ({ leaveType }) => leaveTypeText(leaveType)],
    ...(['opening', 'used', 'pending'] as const).map((figure): Column<Balance> => [
      t(`person.${figure}`),
      1,
      (balance) => figureText(balance[figure]),
    ]),
    [t('person.available'), 2, available],
    [
      t('balances.title'),
      2,
      ({ leaveType }) => (
        <Button look="link" label={t('balances.open')} onPress={() => openAccount(leaveType)} />
      ),
    ],
  ];
  return (
    <Card title={t('person.balances')}>
      <ScrollView horizontal>
        <ChoiceRow look="chips" label={t('person.year')} options={options} value={year} onChange={setYear} />
      </ScrollView>
      {balances.length > 0 ? (
        <Table label={t('person.balances')} columns={columns} rows={balances} />
      ) : (
        <Text>{t('person.noBalances')}</Text>
      )}
      <Wrap>
        {mayChange && (
          <Button
            look="outline"
            label={t('person.credit')}
            onPress={() => open('credit', file.employee.id)}
          />
        )}
      </Wrap>
      {opened && (
        <LeaveAccount employeeId={file.employee.id} type={opened} onClose={() => openAccount(undefined)} />
      )}
    </Card>
  );
}
