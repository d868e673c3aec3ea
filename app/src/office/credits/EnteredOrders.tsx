import { yearOf } from '@employee-records/core';
import type { EnteredOrder } from '@employee-records/core/office';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Choices';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { dateText, figureText } from '../../strings/format';
import { useLeaveTypeName } from '../parts/fields';
import { type Column, PagedTable } from '../parts/Table';
import { useRead, useToday } from '../store';
import { counted, t } from '../strings';
import { getOrders } from './calls';
import { peopleText } from './wording';

function reachText({ people, withdrawn }: EnteredOrder): string {
  if (people === 0) return t('orders.withdrawn');
  return t(withdrawn === 0 ? 'orders.given' : 'orders.partly', {
    people: peopleText(people),
    ...counted(withdrawn),
  });
}

interface Props {
  employeeId?: string;
  onWithdraw(order: EnteredOrder): void;
}

/** A year's orders, for everyone in the clerk's charge or for one person. */
export function EnteredOrders({ employeeId, onWithdraw }: Props) {
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const source = useRead(getOrders({ year, employeeId }));
  const typeName = useLeaveTypeName();
  const years = [...new Set([year - 1, thisYear, year, year + 1])]
    .sort()
    .map((value) => ({ value, label: String(value) }));
  const struckOut = (order: EnteredOrder, text: string) => (
    <Text selectable style={order.people === 0 && { textDecorationLine: 'line-through' }}>
      {text}
    </Text>
  );
  const columns: Column<EnteredOrder>[] = [
    [t('fields.date'), 2, ({ date }) => dateText(date)],
    [t('fields.orderNumber'), 3, (order) => struckOut(order, order.orderNumber)],
    [t('fields.leaveType'), 2.5, ({ leaveTypeCode }) => typeName(leaveTypeCode)],
    [t('fields.days'), 1, (order) => struckOut(order, figureText(order.days))],
    [t('orders.reach'), 2.5, reachText],
    [
      t('credit.actions'),
      2,
      (order) =>
        order.people > 0 && (
          <Button look="link" label={t('orders.withdraw')} onPress={() => onWithdraw(order)} />
        ),
    ],
  ];
  return (
    <Card title={t('orders.title')}>
      <ChoiceRow look="chips" label={t('orders.year')} options={years} value={year} onChange={setYear} />
      {!source.data ? (
        <NotYet source={source} />
      ) : source.data.items.length === 0 ? (
        <Text>{t('orders.none')}</Text>
      ) : (
        <PagedTable label={t('orders.title')} columns={columns} rows={source.data.items} />
      )}
    </Card>
  );
}
