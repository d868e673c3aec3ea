import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInDays } from 'date-fns/differenceInDays';

/** A calendar date as `YYYY-MM-DD`. Such texts sort in date order, and no time zone can move them. */
export type IsoDate = string;

export interface DateRange {
  fromDate: IsoDate;
  toDate: IsoDate;
}

const INDIA_OFFSET_MS = 330 * 60_000;

const midnight = (date: IsoDate) => new UTCDateMini(date);
const dateOf = (instant: Date): IsoDate => instant.toISOString().slice(0, 10);

export function isIsoDate(text: string): boolean {
  return /^[1-9]\d{3}-(0[1-9]|1[0-2])-\d\d$/.test(text) && midnight(text).getDate() === Number(text.slice(8));
}

export const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));
/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (date: IsoDate): number => midnight(date).getDay();
export const plusDays = (date: IsoDate, days: number): IsoDate => dateOf(addDays(midnight(date), days));
export const plusYears = (date: IsoDate, years: number): IsoDate => dateOf(addYears(midnight(date), years));
export const laterOf = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);
export const earlierOf = (a: IsoDate, b: IsoDate): IsoDate => (a < b ? a : b);

/** Calendar days in the range, both ends included. */
export function countDates({ fromDate, toDate }: DateRange): number {
  return differenceInDays(midnight(toDate), midnight(fromDate)) + 1;
}

export const rangesOverlap = (a: DateRange, b: DateRange): boolean =>
  a.fromDate <= b.toDate && b.fromDate <= a.toDate;

/** What a clock in India shows at an instant. The offset is fixed, so no time-zone data is needed. */
export function clockInIndia(instant: Date | string): { date: IsoDate; hour: number; minute: number } {
  const shifted = new Date(new Date(instant).getTime() + INDIA_OFFSET_MS);
  return { date: dateOf(shifted), hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

export const dateInIndia = (instant: Date | string): IsoDate => clockInIndia(instant).date;
