import { countDates, type DateRange, earlierOf, laterOf, yearOf } from './dates';
import { HALF_DAY, ONE_DAY, type Tenths } from './days';

/** The dates of a leave or a tour. A tour has no half days. */
export interface Span extends DateRange {
  halfDay?: boolean;
}

export interface Charge {
  year: number;
  tenths: Tenths;
}

export const lengthOf = (span: Span): Tenths => (span.halfDay ? HALF_DAY : countDates(span) * ONE_DAY);

/** Each day is charged to its own calendar year. Earliest year first. */
export function chargesByYear(span: Span): Charge[] {
  const charges: Charge[] = [];
  for (let year = yearOf(span.fromDate); year <= yearOf(span.toDate); year++) {
    const fromDate = laterOf(span.fromDate, `${year}-01-01`);
    const toDate = earlierOf(span.toDate, `${year}-12-31`);
    charges.push({ year, tenths: lengthOf({ fromDate, toDate, halfDay: span.halfDay }) });
  }
  return charges;
}
