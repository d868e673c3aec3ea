import type { Booking } from './bookings';
import { type DateRange, type IsoDate, laterOf, plusDays, rangesOverlap } from './dates';
import { isDayOff } from './holidays';
import type { Absence, Brief, Holiday, LeaveApplication } from './wire/replies';

/** The dates of a leave. A half day touches the day before or the day after only if it says which half it is. */
export type Stretch = DateRange & Partial<Pick<LeaveApplication, 'halfDay' | 'half'>>;

const BEFORE = { step: -1, edge: 'fromDate', half: 'forenoon' } as const;
const AFTER = { step: 1, edge: 'toDate', half: 'afternoon' } as const;
type Side = typeof BEFORE | typeof AFTER;

/** Ends the search where an office has listed every day of the week as a holiday. */
const MOST_DAYS_OFF = 366;

const reaches = (leave: Stretch, side: Side) => !leave.halfDay || leave.half === side.half;

/** The Sundays and holidays on one side of a leave, nearest first, up to a working day or other leave. */
function daysOffBeside(
  leave: Stretch,
  side: Side,
  holidays: readonly Holiday[],
  others: readonly DateRange[],
) {
  const dates: IsoDate[] = [];
  while (reaches(leave, side) && dates.length < MOST_DAYS_OFF) {
    const date = plusDays(leave[side.edge], side.step * (dates.length + 1));
    const taken = others.some((other) => rangesOverlap(other, { fromDate: date, toDate: date }));
    if (taken || !isDayOff(date, holidays)) break;
    dates.push(date);
  }
  return dates;
}

/** The Sundays and holidays just before and just after a leave, earliest first. `others` are dates booked apart. */
export const prefixAndSuffix = (
  leave: Stretch,
  holidays: readonly Holiday[],
  others: readonly DateRange[],
) => ({
  prefixed: daysOffBeside(leave, BEFORE, holidays, others).reverse(),
  suffixed: daysOffBeside(leave, AFTER, holidays, others),
});

/** A leave with all other leave that no working day parts it from, or `null` if it stands alone. */
export function wholeAbsence(
  leave: Stretch,
  others: readonly (Brief & Stretch)[],
  holidays: readonly Holiday[],
): Absence | null {
  const absence: Absence = { fromDate: leave.fromDate, toDate: leave.toDate, adjoining: [], daysBetween: [] };
  function follow(part: Stretch, side: Side, facing: Side): void {
    const daysOff = daysOffBeside(part, side, holidays, others);
    const nextDate = plusDays(part[side.edge], side.step * (daysOff.length + 1));
    const next = others.find((other) => other[facing.edge] === nextDate);
    if (!next || !reaches(part, side) || !reaches(next, facing)) return;
    const { halfDay, half, ...brief } = next;
    absence[side.edge] = next[side.edge];
    absence.adjoining.push(brief);
    absence.daysBetween.push(...daysOff);
    follow(next, side, facing);
  }
  follow(leave, BEFORE, AFTER);
  follow(leave, AFTER, BEFORE);
  absence.adjoining.sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1));
  absence.daysBetween.sort();
  return absence.adjoining.length > 0 ? absence : null;
}

/** The first date after `date` that is not booked. With `holidays`, it is not a day off either. */
export function firstFreeDate(
  date: IsoDate,
  bookings: readonly Booking[],
  holidays?: readonly Holiday[],
): IsoDate | undefined {
  let next = plusDays(date, 1);
  for (let daysOff = 0; daysOff < MOST_DAYS_OFF;) {
    const booked = bookings.find(({ blocks }) => blocks.fromDate <= next && next <= blocks.toDate);
    if (!booked && !(holidays && isDayOff(next, holidays))) return next;
    if (!booked) daysOff++;
    next = plusDays(booked?.blocks.toDate ?? next, 1);
  }
  return undefined;
}

/** The first of some dates that the most of `others` cover, and how many do. */
export function busiestDate(dates: DateRange, others: readonly DateRange[]): { on: IsoDate; count: number } {
  const within = others.filter((other) => rangesOverlap(other, dates));
  let busiest = { on: dates.fromDate, count: 0 };
  for (const on of [...new Set(within.map(({ fromDate }) => laterOf(fromDate, dates.fromDate)))].sort()) {
    const count = within.filter(({ fromDate, toDate }) => fromDate <= on && on <= toDate).length;
    if (count > busiest.count) busiest = { on, count };
  }
  return busiest;
}
