import type { Balance, LedgerItem, OpeningPart } from '@employee-records/core';
import { t } from 'i18next';
import { dateText, dayText, leaveTypeText, rangeText } from '../../strings/format';
import { daysBetween, present } from './explain';

export interface LedgerLine {
  date: string | null;
  title: string;
  notes: string[];
  days: number;
}

const authorityOf = ({ orderNumber, by }: LedgerItem | OpeningPart) => [
  orderNumber && t('ledger.order', { number: orderNumber }),
  by && t('ledger.by', { name: by.name }),
];

/** `balances` are the listed years of the ledger's own type. */
export function partLine(part: OpeningPart, year: number, balances: readonly Balance[]): LedgerLine {
  const { kind, days, date, note } = part;
  const last = year - 1;
  const left = balances.find((balance) => balance.year === last)?.available ?? days;
  return {
    date: date && dateText(date),
    title: t(`ledger.${kind === 'credit' && days < 0 ? 'deduction' : kind}`, { last }),
    notes: present([
      kind === 'stated' && balances[0]?.leaveType.carriesForward && t('ledger.statedIncludes', { last }),
      kind === 'brought_forward' && left > days && t('ledger.overLimit', { count: daysBetween(left, days), limit: days }),
      note,
      ...authorityOf(part),
    ]),
    days,
  };
}

export function itemLine(item: LedgerItem): LedgerLine {
  const { kind, event, by, takenAs } = item;
  return {
    date: dayText(item.at),
    title: kind === 'release' ? t('ledger.release', { context: event }) : t(`ledger.${kind === 'restore' && by ? 'corrected' : kind}`),
    notes: present([
      t('ledger.forDates', { dates: rangeText(item) }),
      takenAs && t('ledger.takenAs', { type: leaveTypeText(takenAs), count: takenAs.chargeRate }),
      ...authorityOf(item),
    ]),
    days: item.change,
  };
}
