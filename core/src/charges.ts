import { countDates, type DateRange, earlierOf, type IsoDate, laterOf, rangesOverlap, yearOf } from './dates';
import { HALF_DAY, ONE_DAY, type Tenths } from './days';
import { daysOffIn } from './holidays';
import type { Holiday, LeaveType } from './wire/replies';

/** How a leave is charged. It is fixed at submission, so later changes to types or holidays never alter it. */
export interface Terms {
  freeDates: IsoDate[];
  /** The type whose balance gives the days, or `null` when none does. */
  chargedTo: string | null;
  chargeRate: number;
}

/** The dates of a leave or a tour, or of a part of one. A tour has no half days and no terms. */
export interface Span extends DateRange, Partial<Terms> {
  halfDay?: boolean;
}

export interface Charge {
  year: number;
  tenths: Tenths;
}

export function termsOf(dates: DateRange, type: LeaveType, holidays: readonly Holiday[]): Terms {
  return {
    freeDates: type.countsHolidays ? [] : daysOffIn(dates, holidays),
    chargedTo: type.needsBalance ? (type.chargedTo ?? type.code) : null,
    chargeRate: type.chargeRate,
  };
}

/** The same leave, cut to a range that shares a date with it. */
export function partOf(span: Span, { fromDate = span.fromDate, toDate = span.toDate }): Span {
  const { halfDay, freeDates, chargedTo, chargeRate } = span;
  return {
    fromDate: laterOf(span.fromDate, fromDate),
    toDate: earlierOf(span.toDate, toDate),
    halfDay,
    freeDates,
    chargedTo,
    chargeRate,
  };
}

/** The days of a span, without its free dates. */
export function lengthOf(span: Span): Tenths {
  const free = span.freeDates?.filter((date) => date >= span.fromDate && date <= span.toDate).length ?? 0;
  const dates = countDates(span) - free;
  return span.halfDay ? Math.min(dates, 1) * HALF_DAY : dates * ONE_DAY;
}

/** 1 for January to June, and 2 for July to December. */
export type Half = 1 | 2;

export const halfOf = (date: IsoDate): Half => (date.slice(5) < '07' ? 1 : 2);

export const datesOfHalf = (year: number, half: Half): DateRange =>
  half === 1
    ? { fromDate: `${year}-01-01`, toDate: `${year}-06-30` }
    : { fromDate: `${year}-07-01`, toDate: `${year}-12-31` };

/** What a leave takes from its balance between two dates. */
export function chargedIn(span: Span, dates: DateRange): Tenths {
  if (span.chargedTo === null || !rangesOverlap(span, dates)) return 0;
  return lengthOf(partOf(span, dates)) * (span.chargeRate ?? 1);
}

/** What a leave takes from its balance. Each day is charged to its own calendar year, earliest first. */
export function chargesByYear(span: Span): Charge[] {
  const charges: Charge[] = [];
  for (let year = yearOf(span.fromDate); year <= yearOf(span.toDate); year++) {
    const tenths = chargedIn(span, { fromDate: `${year}-01-01`, toDate: `${year}-12-31` });
    if (tenths > 0) charges.push({ year, tenths });
  }
  return charges;
}

export const chargesByHalfYear = (span: Span): (Charge & { half: Half })[] =>
  chargesByYear(span)
    .flatMap(({ year, tenths }) => {
      const fromJuly = chargedIn(span, datesOfHalf(year, 2));
      return [
        { year, half: 1 as Half, tenths: tenths - fromJuly },
        { year, half: 2 as Half, tenths: fromJuly },
      ];
    })
    .filter(({ tenths }) => tenths > 0);
