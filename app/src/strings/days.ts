// Every sentence about what a leave takes from a balance, or gives back. A leave has a length, and its balance has
// days; they differ for leave that is charged to another type, and for leave that needs no balance.
import {
  type Balance,
  blockedDates,
  chargesByYear,
  type DateRange,
  lapsingIfGivenBack,
  type LeaveApplication,
  lengthOf,
  restoredDates,
  type Span,
  toDays,
} from '@employee-records/core';
import { t } from 'i18next';
import { daysText, leaveTypeText, rangeText } from './format';

type Balances = readonly Balance[];

/** Only then are a leave's length and the days that it takes the same thing. */
export const takesOwnBalance = (leave: LeaveApplication): boolean => leave.chargedTo === leave.leaveTypeCode;

const daysCharged = (span: Span) => toDays(chargesByYear(span).reduce((sum, { tenths }) => sum + tenths, 0));

const chargedBalances = ({ chargedTo }: Span, balances: Balances) =>
  balances.filter(({ leaveTypeCode }) => leaveTypeCode === chargedTo);

function balanceName(span: Span | LeaveApplication, balances: Balances) {
  if ('kind' in span && takesOwnBalance(span)) return leaveTypeText(span);
  const type = chargedBalances(span, balances)[0]?.leaveType;
  return type ? leaveTypeText(type) : span.chargedTo;
}

/** `This takes 12 days of Half Pay Leave.` */
export const takesText = (span: Span, balances: Balances): string =>
  t('days.takes', { count: daysCharged(span), type: balanceName(span, balances) });

/** `12 days of Half Pay Leave` */
export const debitedText = (leave: LeaveApplication, balances: Balances): string =>
  t('days.debited', { count: daysCharged(leave), type: balanceName(leave, balances) });

/** Why a year's days cannot all be applied for, where that is so. */
export const usableText = ({ year, usable, available }: Balance): string | undefined =>
  usable < available ? t('days.usable', { year, usable, available }) : undefined;

/** What a cancellation did: `5 days restored`, or `6 days cancelled; 12 returned to Half Pay Leave`. */
export function cancelledText(leave: LeaveApplication, balances: Balances): string {
  const count = leave.daysRestored ?? 0;
  if (takesOwnBalance(leave)) return t('days.restored', { count });
  if (leave.chargedTo === null) return t('days.cancelledUncharged', { count });
  const returned = daysCharged({ ...leave, ...restoredDates(leave) });
  return t('days.cancelledAndReturned', { count, returned, type: balanceName(leave, balances) });
}

/** Which balance, of which years, gave a leave its days or got them back. */
export function chargeLines(leave: LeaveApplication, balances: Balances): string[] {
  const { status, chargedTo } = leave;
  const type = balanceName(leave, balances);
  const byYear = (move: 'held' | 'used' | 'returned', dates: DateRange | null) =>
    (dates ? chargesByYear({ ...leave, ...dates }) : []).map(({ year, tenths }) =>
      t(`days.${move}`, { count: toDays(tenths), type, year }),
    );
  const taken = byYear(status === 'pending' ? 'held' : 'used', blockedDates(leave));
  if (status === 'cancelled' && !takesOwnBalance(leave)) return [...taken, cancelledText(leave, balances)];
  if (chargedTo === null) return [t('days.needsNoBalance')];
  return [...taken, ...byYear('returned', status === 'rejected' ? leave : restoredDates(leave))];
}

/** What giving up a leave, or its last dates, will do: one sentence, and then lines about each year's balance. */
export function givingUpLines(
  leave: LeaveApplication,
  givenUp: Span,
  balances: Balances,
  thisYear: number,
): [string, ...string[]] {
  const cancelling = leave.status === 'approved';
  const [count, returned, type] = [
    toDays(lengthOf(givenUp)),
    daysCharged(givenUp),
    balanceName(leave, balances),
  ];
  const dates = rangeText(givenUp);
  if (leave.chargedTo === null)
    return [cancelling ? t('days.willCancelUncharged', { count, dates }) : t('days.needsNoBalance')];
  if (returned === 0) return [t('days.noneReturn')];

  const held = chargedBalances(leave, balances);
  const lapsing = toDays(lapsingIfGivenBack(givenUp, held, thisYear));
  const fate = held[0]?.leaveType.carryingSaid === false ? 'unused' : 'lapsed';
  const years = chargesByYear(givenUp).map(({ year, tenths }) =>
    t('days.toYear', { type, year, days: daysText(toDays(tenths)) }),
  );
  if (lapsing === returned) return [t(`days.${fate}.all`, { count: returned }), ...years];
  const lines = lapsing > 0 ? [...years, t(`days.${fate}.some`, { count: lapsing })] : years;
  if (!cancelling) return [t('days.willReturn', { count: returned }), ...lines];
  const promise = takesOwnBalance(leave) ? 'days.willRestore' : 'days.willCancelAndReturn';
  return [t(promise, { count, returned, type, dates }), ...lines];
}
