import { type Booking, earliestConflict } from './bookings';
import { chargesByYear, lengthOf, type Span } from './charges';
import { type DateRange, type IsoDate, plusDays, plusYears } from './dates';
import { type Tenths, toDays, toTenths } from './days';
import { invalid, type Refusal } from './refusals';
import { LIMITS } from './vocabulary';
import type { LeaveType } from './wire/replies';

/** What the checks need to know about a leave's type. */
export interface LeaveFacts {
  /** `null` when the department has no such type. */
  type: Pick<LeaveType, 'allowsHalfDay' | 'maxDaysPerApplication'> | null;
  /** The applicant's balances of that type, in days. A year that is missing has none. */
  balances: readonly { year: number; available: number }[];
}

export interface SubmissionFacts {
  today: IsoDate;
  /** True when the reporting officer exists, is active and is not the applicant. */
  hasOfficer: boolean;
  bookings: readonly Booking[];
  /** Absent for a tour, which has no type and no balance. */
  leave?: LeaveFacts;
}

export interface YearAfter {
  year: number;
  charged: Tenths;
  available: Tenths;
  left: Tenths;
  /** False when the office has recorded no opening balance for the year. */
  recorded: boolean;
}

/** What the span would leave of each year's balance. */
export function balancesAfter(span: Span, balances: LeaveFacts['balances']): YearAfter[] {
  return chargesByYear(span).map(({ year, tenths }) => {
    const balance = balances.find((candidate) => candidate.year === year);
    const available = toTenths(balance?.available ?? 0);
    return { year, charged: tenths, available, left: available - tenths, recorded: balance !== undefined };
  });
}

/** The dates that can be applied for today. */
export function allowedDates(today: IsoDate): DateRange {
  return { fromDate: plusDays(today, -LIMITS.daysBack), toDate: plusYears(today, LIMITS.yearsAhead) };
}

export function checkDates({ fromDate, toDate }: DateRange, today: IsoDate): Refusal | null {
  const allowed = allowedDates(today);
  if (toDate < fromDate) return invalid('toDate', { code: 'ends-before-start' });
  if (fromDate < allowed.fromDate) return invalid('fromDate', { code: 'too-early', date: allowed.fromDate });
  if (toDate > allowed.toDate) return invalid('toDate', { code: 'too-late', date: allowed.toDate });
  return null;
}

type Check = (span: Span, facts: SubmissionFacts) => Refusal | null;

const typeExists: Check = (_, { leave }) =>
  leave?.type === null ? invalid('leaveTypeCode', { code: 'unknown-leave-type' }) : null;

const datesAllowed: Check = (span, { today }) => checkDates(span, today);

const halfDayAllowed: Check = ({ halfDay, fromDate, toDate }, { leave }) => {
  if (!halfDay) return null;
  if (!leave?.type?.allowsHalfDay) return invalid('halfDay', { code: 'half-day-not-allowed' });
  return fromDate === toDate ? null : invalid('halfDay', { code: 'half-day-spans-dates' });
};

const withinTypeMaximum: Check = (span, { leave }) => {
  const maximum = leave?.type?.maxDaysPerApplication ?? Infinity;
  return lengthOf(span) > toTenths(maximum) ? { code: 'exceeds-maximum', maximum } : null;
};

const officerAssigned: Check = (_, { hasOfficer }) => (hasOfficer ? null : { code: 'no-reporting-officer' });

const balanceSuffices: Check = (span, { leave }) => {
  const short = leave && balancesAfter(span, leave.balances).find(({ left }) => left < 0);
  if (!short) return null;
  return { code: 'insufficient-balance', available: toDays(Math.max(short.available, 0)), year: short.year };
};

const datesFree: Check = (span, { bookings }) => {
  const conflict = earliestConflict(span, bookings);
  return conflict ? { code: 'overlap', conflict } : null;
};

const CHECKS = [
  typeExists,
  datesAllowed,
  halfDayAllowed,
  withinTypeMaximum,
  officerAssigned,
  balanceSuffices,
  datesFree,
];

/** The first rule that a request breaks, once its fields have passed their schema. */
export function checkSubmission(span: Span, facts: SubmissionFacts): Refusal | null {
  for (const check of CHECKS) {
    const refusal = check(span, facts);
    if (refusal) return refusal;
  }
  return null;
}
