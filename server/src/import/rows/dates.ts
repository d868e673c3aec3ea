import { isIsoDate } from '@employee-records/core';
import { Invalid, withLatinDigits, type Parser } from './values.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const [EARLIEST_YEAR, LATEST_YEAR] = [1900, 2199];

/** Database exports add a time. In UTC only midnight is safe, since a later hour may be tomorrow in India. */
const TIME_OF_DAY =
  /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?\+05:?30)?$|[ T]00:00(:00(\.0+)?)?(Z|\+00(:?00)?)$/i;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/;
const DAY_FIRST = /^(?<day>\d\d?) ?[-/.] ?(?<month>\d\d?) ?[-/.] ?(?<year>\d{4}|\d\d)$/;
const DAY_AND_NAME = /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/i;
const NAME_AND_DAY = /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4}|\d\d)$/i;

function monthNumber(month: string): number {
  return Number(month) || MONTHS.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
}

const toIso = (year: string, month: number, day: number) =>
  `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

function readDate(written: string): string | Invalid {
  const text = withLatinDigits(written).replace(/\s+/g, ' ').replace(TIME_OF_DAY, '');
  const dayFirst = DAY_FIRST.exec(text);
  const match = dayFirst ?? YEAR_FIRST.exec(text) ?? DAY_AND_NAME.exec(text) ?? NAME_AND_DAY.exec(text);
  const { year, month, day } = match?.groups ?? {};
  if (!year || !month || !day) {
    return new Invalid(
      /^\d{5}(\.\d+)?$/.test(text)
        ? "This looks like a spreadsheet's number for a date. Format the column as Date and save it again."
        : 'Write a date such as 05/01/2020 (day first) or 2020-01-05, or leave the cell empty.',
    );
  }
  if (year.length === 2) return new Invalid('A two-digit year is ambiguous. Write all four digits.');
  if (Number(year) < EARLIEST_YEAR || Number(year) > LATEST_YEAR) {
    return new Invalid(`The year must be from ${EARLIEST_YEAR} to ${LATEST_YEAR}.`);
  }
  const date = toIso(year, monthNumber(month), Number(day));
  if (isIsoDate(date)) return date;
  return new Invalid(
    dayFirst && isIsoDate(toIso(year, Number(day), Number(month)))
      ? 'This date is month-first, so the rest of the column cannot be trusted. Write dates day first, or as 2020-01-05.'
      : 'There is no such date.',
  );
}

/** A state's books repeat a few thousand dates millions of times. */
const remembered = new Map<string, string | Invalid>();
const MOST_REMEMBERED = 50_000;
const LONGEST_DATE = 60;

export const parseDate: Parser = (shown, exact) => {
  const text = (exact ?? shown).slice(0, LONGEST_DATE);
  let date = remembered.get(text);
  if (date === undefined) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(text, (date = readDate(text)));
  }
  return date;
};
