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
export function openingLines(
  parts: readonly OpeningPart[],
  year: number,
  balances: readonly Balance[],
): LedgerLine[] {
  const last = year - 1;
  const before = balances.find((balance) => balance.year === last && balance.leaveType.carriesForward);
  const firstStated = parts.find(({ kind }) => kind === 'stated');

  function nameOf(part: OpeningPart) {
    if (part.kind === 'stated' && part !== firstStated) return 'restated';
    return part.kind === 'credit' && part.days < 0 ? 'deduction' : part.kind;
  }

  /** Says where last year's days went, when they are not all on this line. */
  function lastYearsDays(part: OpeningPart) {
    if (!before) return undefined;
    if (part === firstStated) return t('ledger.statedIncludes', { last });
    const count = daysBetween(before.available, part.days);
    return (
      part.kind === 'brought_forward' &&
      part.days === before.leaveType.carryLimit &&
      count > 0 &&
      t('ledger.overLimit', { count, limit: part.days })
    );
  }

  return parts.map((part) => ({
    date: part.date && dateText(part.date),
    title: t(`ledger.${nameOf(part)}`, { last }),
    notes: present([lastYearsDays(part), part.note, ...authorityOf(part)]),
    days: part.days,
  }));
}

export function itemLine(item: LedgerItem): LedgerLine {
  const { kind, event, by, takenAs } = item;
  return {
    date: dayText(item.at),
    title:
      kind === 'release'
        ? t('ledger.release', { context: event })
        : t(`ledger.${kind === 'restore' && by ? 'corrected' : kind}`),
    notes: present([
      t('ledger.forDates', { dates: rangeText(item) }),
      takenAs && t('ledger.takenAs', { type: leaveTypeText(takenAs), count: takenAs.chargeRate }),
      ...authorityOf(item),
    ]),
    days: item.change,
  };
}
