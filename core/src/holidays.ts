import { type DateRange, type IsoDate, plusDays, weekdayOf } from './dates';
import type { Holiday } from './wire/replies';

const SUNDAY = 0;

/** A holiday of that very date comes before a weekly one. A Sunday is here only if it is listed. */
export function holidayOn(date: IsoDate, holidays: readonly Holiday[]): Holiday | undefined {
  const weekday = weekdayOf(date);
  const week = Math.ceil(Number(date.slice(8)) / 7);
  return (
    holidays.find((holiday) => holiday.date === date) ??
    holidays.find((holiday) => holiday.weekday === weekday && (holiday.week ?? week) === week)
  );
}

/** The Sundays and listed holidays in a range. */
export function daysOffIn({ fromDate, toDate }: DateRange, holidays: readonly Holiday[]): IsoDate[] {
  const daysOff: IsoDate[] = [];
  for (let date = fromDate; date <= toDate; date = plusDays(date, 1)) {
    if (weekdayOf(date) === SUNDAY || holidayOn(date, holidays)) daysOff.push(date);
  }
  return daysOff;
}
