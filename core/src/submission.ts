import { type Booking, earliestConflict } from './bookings';
import { lengthOf, type Span, termsOf } from './charges';
import { countDates, type DateRange, earlierOf, type IsoDate, laterOf, plusDays, plusYears } from './dates';
import { ONE_DAY, toDays, toTenths } from './days';
import { shortfallOf, type YearAfter, yearsAfter } from './leave-account';
import { invalid, type Refusal } from './refusals';
import { LIMITS } from './vocabulary';
import type { Balance, Holiday, LeaveType } from './wire/replies';

/** What the checks need to know about a leave's type. */
export interface LeaveFacts {
  /** `null` when the department has no such type. */
  type: LeaveType | null;
  /** The applicant's, earliest year first. Those of other types than the one charged are passed over. */
  balances: readonly Balance[];
  holidays: readonly Holiday[];
}

/** The first and last days of service, where they are known. */
export interface Service {
  joinedOn?: IsoDate | null;
  leftOn?: IsoDate | null;
}

export interface SubmissionFacts {
  today: IsoDate;
  service?: Service;
  /** True when the reporting officer exists, is active and is not the applicant. */
  hasOfficer: boolean;
  bookings: readonly Booking[];
  /** Absent for a tour, which has no type and no balance. */
  leave?: LeaveFacts;
}

/** The dates as they would be charged if submitted now. */
export const withTerms = (span: Span, leave: LeaveFacts | undefined): Span =>
  leave?.type ? { ...span, ...termsOf(span, leave.type, leave.holidays) } : span;

/** The balances that leave of this type takes its days from. */
export const balancesCharged = ({ type, balances }: Pick<LeaveFacts, 'type' | 'balances'>) =>
  balances.filter(({ leaveTypeCode }) => leaveTypeCode === (type?.chargedTo ?? type?.code));

/** What the dates would leave of each year of the balance that their type is charged to. */
export const balancesAfter = (span: Span, leave: LeaveFacts): YearAfter[] =>
  yearsAfter(withTerms(span, leave), balancesCharged(leave));

/** The dates that can be applied for today. */
export function allowedDates(today: IsoDate, { joinedOn, leftOn }: Service = {}): DateRange {
  const [fromDate, toDate] = [plusDays(today, -LIMITS.daysBack), plusYears(today, LIMITS.yearsAhead)];
  return { fromDate: laterOf(fromDate, joinedOn ?? fromDate), toDate: earlierOf(toDate, leftOn ?? toDate) };
}

function checkWithin({ fromDate, toDate }: DateRange, allowed: DateRange): Refusal | null {
  if (toDate < fromDate) return invalid('toDate', { code: 'ends-before-start' });
  if (fromDate < allowed.fromDate) return invalid('fromDate', { code: 'too-early', date: allowed.fromDate });
  if (toDate > allowed.toDate) return invalid('toDate', { code: 'too-late', date: allowed.toDate });
  return null;
}

type Check = (span: Span, facts: SubmissionFacts) => Refusal | null;

const noSuchType = invalid('leaveTypeCode', { code: 'unknown-leave-type' });

const typeExists: Check = (_, { leave }) => (leave?.type === null ? noSuchType : null);

const typeOffered: Check = (_, { leave }) => (leave && !leave.type?.offered ? noSuchType : null);

const datesAllowed: Check = (span, { today }) => checkWithin(span, allowedDates(today));

const datesOfAnyAge: Check = (span, { today }) =>
  checkWithin(span, { fromDate: span.fromDate, toDate: allowedDates(today).toDate }) ??
  (countDates(span) > LIMITS.daysRecorded ? { code: 'exceeds-maximum', maximum: LIMITS.daysRecorded } : null);

const withinService: Check = ({ fromDate, toDate }, { service: { joinedOn, leftOn } = {} }) => {
  if (joinedOn && fromDate < joinedOn)
    return invalid('fromDate', { code: 'too-early', date: joinedOn, service: true });
  return leftOn && toDate > leftOn
    ? invalid('toDate', { code: 'too-late', date: leftOn, service: true })
    : null;
};

const halfDayAllowed: Check = ({ halfDay, fromDate, toDate }, { leave }) => {
  if (!halfDay) return null;
  if (!leave?.type?.allowsHalfDay) return invalid('halfDay', { code: 'half-day-not-allowed' });
  return fromDate === toDate ? null : invalid('halfDay', { code: 'half-day-spans-dates' });
};

const hasWorkingDay: Check = (span) =>
  lengthOf(span) === 0 ? invalid('fromDate', { code: 'only-holidays' }) : null;

const withinTypeMaximum: Check = (span, { leave }) => {
  const maximum = leave?.type?.maxDaysPerApplication ?? Infinity;
  return lengthOf(span) > toTenths(maximum) ? { code: 'exceeds-maximum', maximum } : null;
};

const officerAssigned: Check = (_, { hasOfficer }) => (hasOfficer ? null : { code: 'no-reporting-officer' });

/** Refuses a span that its balance cannot meet, once any that it replaces has been given back. */
export function checkBalance(span: Span, balances: readonly Balance[], givenBack?: Span): Refusal | null {
  const shortfall = shortfallOf(span, balances, givenBack);
  if (!shortfall) return null;
  const { year, half, tenths } = shortfall;
  const { chargeRate = 1 } = span;
  const { available = 0, firstHalf } = balances.find((balance) => balance.year === year) ?? {};
  const moreFromJuly = half === 1 && firstHalf && available > firstHalf.available;
  return {
    code: 'insufficient-balance',
    year,
    available: toDays(tenths),
    ...(chargeRate > 1 && {
      available: Math.floor(tenths / (chargeRate * ONE_DAY)),
      inBalance: toDays(tenths),
    }),
    ...(moreFromJuly && { untilJune: true }),
  };
}

const balanceSuffices: Check = (span, { leave }) =>
  leave?.type ? checkBalance(span, balancesCharged(leave)) : null;

const datesFree: Check = (span, { bookings }) => {
  const conflict = earliestConflict(span, bookings);
  return conflict ? { code: 'overlap', conflict } : null;
};

const firstBroken =
  (...checks: Check[]): Check =>
  (span, facts) =>
    checks.reduce<Refusal | null>((refusal, check) => refusal ?? check(span, facts), null);

/** Checks of the dates as they would be charged, which is worked out only once they are known to be sound. */
const onceCharged = (...checks: Check[]): Check => {
  const check = firstBroken(...checks);
  return (span, facts) => check(withTerms(span, facts.leave), facts);
};

/** The first rule that a request breaks, once its fields have passed their schema. */
export const checkSubmission = firstBroken(
  typeOffered,
  datesAllowed,
  withinService,
  halfDayAllowed,
  onceCharged(hasWorkingDay, withinTypeMaximum, officerAssigned, balanceSuffices),
  datesFree,
);

/** The same for leave that was sanctioned on paper, and that the office records. */
export const checkRecording = firstBroken(
  typeExists,
  datesOfAnyAge,
  withinService,
  halfDayAllowed,
  onceCharged(hasWorkingDay, balanceSuffices),
  datesFree,
);
