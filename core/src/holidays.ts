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

export const isDayOff = (date: IsoDate, holidays: readonly Holiday[]): boolean =>
  weekdayOf(date) === SUNDAY || holidayOn(date, holidays) !== undefined;

export function datesIn({ fromDate, toDate }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = fromDate; date <= toDate; date = plusDays(date, 1)) dates.push(date);
  return dates;
}

/** The Sundays and listed holidays in a range. */
export const daysOffIn = (dates: DateRange, holidays: readonly Holiday[]): IsoDate[] =>
  datesIn(dates).filter((date) => isDayOff(date, holidays));
