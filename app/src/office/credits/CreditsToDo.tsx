import type { OrderKey } from '@employee-records/core/office';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { useStack } from '../../screens/routes';
import { dateText } from '../../strings/format';
import { NotSaidNotice } from '../leave-types/NotSaidNotice';
import { Wrap } from '../parts/arrangement';
import { useLeaveTypeName } from '../parts/fields';
import { useOverview, useRead } from '../store';
import { counted, t } from '../strings';
import { getCreditsToDo } from './calls';
import { Withdrawal } from './Withdrawal';
import { namesText, useOrderWords } from './wording';

/** Periods without their credit, credits entered twice, and settings on which stored balances depend. */
export function CreditsToDo() {
  const navigation = useStack();
  const source = useRead(getCreditsToDo());
  const types = useOverview().data?.leaveTypes ?? [];
  const typeName = useLeaveTypeName();
  const orderWords = useOrderWords();
  const [withdrawing, setWithdrawing] = useState<OrderKey>();
  if (!source.data) return source.failure ? <NotYet source={source} /> : null;
  if (withdrawing) return <Withdrawal order={withdrawing} onClose={() => setWithdrawing(undefined)} />;

  const { due, doubled, notSaid } = source.data;
  return (
    <>
      {notSaid.map((item) => {
        const type = types.find(({ code }) => code === item.leaveTypeCode);
        return (
          type && (
            <Card key={type.code} title={t('creditsToDo.notSaid', { type: typeName(type.code) })}>
              <Text>{namesText(item)}</Text>
              <NotSaidNotice type={type} />
            </Card>
          )
        );
      })}
      {due.map(({ leaveTypeCode, date, ...whom }) => (
        <Card
          key={leaveTypeCode}
          title={t('creditsToDo.due', {
            type: typeName(leaveTypeCode),
            date: dateText(date),
            ...counted(whom.peopleTotal),
          })}
        >
          <Text>{namesText(whom)}</Text>
          <Text variant="small">{t('creditsToDo.dueHelp')}</Text>
          <Wrap>
            <Button
              label={t('creditsToDo.give')}
              onPress={() => navigation.push('Office', { page: 'credit', q: leaveTypeCode })}
            />
          </Wrap>
        </Card>
      ))}
      {doubled.map((item, index) => (
        <Card
          key={index}
          title={t('creditsToDo.doubled', { ...orderWords(item), ...counted(item.peopleTotal) })}
        >
          <Text>{namesText(item)}</Text>
          <Text variant="small">
            {t('creditsToDo.doubledHelp', {
              ...orderWords(item),
              first: item.firstNumber,
              firstDate: dateText(item.firstDate),
            })}
          </Text>
          <Wrap>
            <Button label={t('creditsToDo.withdrawCopy')} onPress={() => setWithdrawing(item)} />
          </Wrap>
        </Card>
      ))}
    </>
  );
}
