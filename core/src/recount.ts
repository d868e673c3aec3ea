import { lengthOf } from './charges';
import type { Step } from './cycle';
import type { IsoDate } from './dates';
import { toDays } from './days';
import { datesIn, daysOffIn } from './holidays';
import { movesFor } from './ledger';
import type { Refusal } from './refusals';
import { checkBalance, type LeaveFacts } from './submission';
import type { LeaveApplication } from './wire/replies';

const LEDGER_KINDS = {
  pending: { take: 'reserve', giveBack: 'release' },
  approved: { take: 'debit', giveBack: 'restore' },
} as const;

/** Leave that was charged for a Sunday was filed while its type still counted every day. */
const skipsHolidays = (leave: LeaveApplication, { type }: LeaveFacts): boolean =>
  type?.countsHolidays === false && daysOffIn(leave, []).every((date) => leave.freeDates.includes(date));

/** The step that counts a pending or approved leave's days again by today's holidays, if they now differ. */
export function recount(leave: LeaveApplication, facts: LeaveFacts): Step | Refusal | null {
  const { status, freeDates: before } = leave;
  if ((status !== 'pending' && status !== 'approved') || !skipsHolidays(leave, facts)) return null;
  const freeDates = daysOffIn(leave, facts.holidays);
  const charged = before.filter((date) => !freeDates.includes(date));
  const freed = freeDates.filter((date) => !before.includes(date));
  if (charged.length + freed.length === 0) return null;

  const only = (dates: IsoDate[]) => ({
    ...leave,
    freeDates: datesIn(leave).filter((date) => !dates.includes(date)),
  });
  const refusal = checkBalance(only(charged), facts.balances, only(freed));
  if (refusal) return refusal;
  const { take, giveBack } = LEDGER_KINDS[status];
  const days = toDays(lengthOf({ ...leave, freeDates }));
  return {
    event: status === 'pending' ? 'submitted' : status,
    application: { ...leave, version: leave.version + 1, freeDates, days },
    moves: [...movesFor(only(freed), [giveBack]), ...movesFor(only(charged), [take])],
  };
}
