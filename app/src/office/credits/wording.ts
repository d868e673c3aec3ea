import type { OrderKey, RefusedFor } from '@employee-records/core/office';
import { dateText } from '../../strings/format';
import { useLeaveTypeName } from '../parts/fields';
import { counted, personText, t } from '../strings';

export const peopleText = (count: number) => t('peopleCount', counted(count));

/** The first few by name, and how many more there are. */
export function namesText({ people, peopleTotal }: RefusedFor): string {
  const names = people.map(personText).join(', ');
  const more = peopleTotal - people.length;
  return more > 0 ? t('credit.andMore', { names, ...counted(more) }) : names;
}

/** Gives the values by which sentences name an order. */
export function useOrderWords() {
  const typeName = useLeaveTypeName();
  return ({ leaveTypeCode, date, orderNumber }: OrderKey) => ({
    type: typeName(leaveTypeCode),
    date: dateText(date),
    order: orderNumber,
  });
}
