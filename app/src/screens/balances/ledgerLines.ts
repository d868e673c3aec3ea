import { type Balance, daysBetween, type LedgerItem, type OpeningPart } from '@employee-records/core';
import { t } from 'i18next';
import { dateText, dayText, leaveTypeText, rangeText } from '../../strings/format';
import { present } from './explain';

export interface LedgerLine {
  date: string | null;
  title: string;
  notes: string[];
  days: number;
  withdrawn?: boolean;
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
    if (part.lapsedMidYear) return 'lapsedMidYear';
    return part.kind === 'credit' && (part.withdrawn ?? part.days) < 0 ? 'deduction' : part.kind;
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
    title: t(`ledger.${nameOf(part)}`, { last, limit: balances[0]?.leaveType.carryLimit }),
    notes: present([
      lastYearsDays(part),
      part.withdrawn === null ? part.note : t('ledger.withdrawn', { reason: part.note }),
      ...authorityOf(part),
    ]),
    days: part.withdrawn ?? part.days,
    withdrawn: part.withdrawn !== null,
  }));
}

function itemTitle({ kind, event, by, recount }: LedgerItem): string {
  if (recount) return t('ledger.recount');
  if (kind === 'release') return t('ledger.release', { context: event });
  return t(`ledger.${kind === 'restore' && by ? 'corrected' : kind}`);
}

export function itemLine(item: LedgerItem): LedgerLine {
  const { takenAs } = item;
  return {
    date: dayText(item.at),
    title: itemTitle(item),
    notes: present([
      t('ledger.forDates', { dates: rangeText(item) }),
      takenAs && t('ledger.takenAs', { type: leaveTypeText(takenAs), count: takenAs.chargeRate }),
      ...authorityOf(item),
    ]),
    days: item.change,
  };
}
