import { isIsoDate, type DatePrecision, withLatinDigits } from '../index';
import { message, type Cause } from '../import-messages/message';
import { anyOf, isOneOf, remembering, saysNothing, simplify } from './matching';
import type { Parser } from './values';
import { EMPTY_DATES, MONTHS, NO_END, WEEKDAYS, WEEKS } from './vocabulary';

export const YEARS = { first: 1900, last: 2199 };
const LAST_CENTURY_FROM = 70;
/** A spreadsheet counts days from 1900, so this is when day 2006 falls. */
const YEAR_OF_MISREAD_YEARS = '1905';
const LONGEST_COURSE = 6;

/** Database exports add a time. In UTC only midnight is safe, since a later hour may be tomorrow in India. */
const TIME_OF_DAY =
  /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?\+05:?30)?$|[ T]00:00(:00(\.0+)?)?(Z|\+00(:?00)?)$/i;
const WEEKDAY = new RegExp(
  String.raw`^${anyOf(WEEKDAYS.flat())},? |,? \(?${anyOf(WEEKDAYS.flat())}\)?$`,
  'i',
);
const DAY_FIRST = /^(?<day>\d\d?) ?[-/.] ?(?<month>\d\d?) ?[-/.] ?(?<year>\d{4}|\d\d)$/;
const FORMS = [
  DAY_FIRST,
  /^(?<year>\d{4})([-/.](?<month>\d\d?)([-/.](?<day>\d\d?))?)?$/,
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(?<month>[\p{L}\p{M}]+)[-/., ]*(?<year>\d{4}|\d\d)$/iu,
  /^(?<month>[\p{L}\p{M}]+)\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4}|\d\d)$/iu,
  /^(?<month>\d\d?)[-/.](?<year>\d{4})$/,
  /^(?<month>[\p{L}\p{M}]+)[-/., ]*(?<year>\d{4}|\d\d)$/u,
];

function monthNumber(month: string): number {
  if (/^\d/.test(month)) return Number(month);
  const written = simplify(month);
  const matches = (name: string) => (written.length < 3 ? name === written : name.startsWith(written));
  return MONTHS.findIndex((names) => names.some(matches)) + 1;
}

const toIso = (year: string, ...parts: (number | undefined)[]) =>
  [year, ...parts.filter((part) => part !== undefined).map((part) => String(part).padStart(2, '0'))].join(
    '-',
  );

function fullYear(year: string, thisYear: number): string | undefined {
  if (year.length === 4) return year;
  if (Number(year) <= (thisYear + 1) % 100) return `20${year}`;
  return Number(year) >= LAST_CENTURY_FROM ? `19${year}` : undefined;
}

/** `2006-09` may be three years of study, and `Oct-26` a day of October. */
function mayBeNoMonth(text: string, year: string, month: number): boolean {
  if (year.length === 2) return Number(year) <= 31;
  const years = month - (Number(year) % 100);
  return text.startsWith(year) && (month > 12 || (years > 0 && years <= LONGEST_COURSE));
}

/** Gives `2020-01-05`, `2020-01` or `2020`, as far as the date is known. */
function readDate(written: string, thisYear: number): string | Cause {
  if (saysNothing(written)) return '';
  const text = withLatinDigits(written).replace(/\s+/g, ' ').replace(TIME_OF_DAY, '').replace(WEEKDAY, '');
  const parts = FORMS.map((form) => form.exec(text)).find(Boolean)?.groups;
  if (!parts?.year) return message(/^\d{5}(\.\d+)?$/.test(text) ? 'date-as-number' : 'not-a-date');

  const month = parts.month ? monthNumber(parts.month) : undefined;
  const day = parts.day ? Number(parts.day) : undefined;
  if (month && day === undefined && mayBeNoMonth(text, parts.year, month)) return message('ambiguous-month');
  const year = fullYear(parts.year, thisYear);
  if (!year) return message('ambiguous-year');
  const date = toIso(year, month, day);
  if (EMPTY_DATES.includes(date)) return '';
  if (Number(year) < YEARS.first || Number(year) > YEARS.last) return message('year-out-of-range', YEARS);
  if (day && year === YEAR_OF_MISREAD_YEARS) return message('year-as-date');
  if (isIsoDate(toIso(year, month ?? 1, day ?? 1))) return date;
  return message(DAY_FIRST.test(text) && isIsoDate(toIso(year, day, month)) ? 'month-first' : 'no-such-date');
}

const LONGEST_DATE = 60;
let reader: { thisYear: number; read(text: string): string | Cause } | undefined;

export const parseDate: Parser = (shown, exact, thisYear) => {
  // A workbook's month is certain, though the same text typed in a cell might be a span of years.
  if (exact && /^(19|2[01])\d\d-\d\d$/.test(exact)) return exact;
  if (reader?.thisYear !== thisYear)
    reader = { thisYear, read: remembering((text) => readDate(text, thisYear)) };
  return reader.read((exact ?? shown).slice(0, LONGEST_DATE));
};

const isOpenEnd = isOneOf(NO_END);

export const parseEndDate: Parser = (shown, exact, thisYear) => {
  const date = parseDate(shown, exact, thisYear);
  return typeof date !== 'string' && isOpenEnd(shown) ? '' : date;
};

export const precisionOf = (date: string): DatePrecision =>
  date.length === 4 ? 'year' : date.length === 7 ? 'month' : 'day';

export const firstDayOf = (date: string): string =>
  precisionOf(date) === 'day' ? date : `${date}-01-01`.slice(0, 10);

export function lastDayOf(date: string): string {
  if (precisionOf(date) === 'day') return date;
  const [year = 0, month = 12] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
}

export const parseDay: Parser = (shown, exact, thisYear) => {
  const date = parseDate(shown, exact, thisYear);
  return typeof date === 'string' && !isIsoDate(date) ? message('not-a-date') : date;
};

/** A weekly rule is staged as its weekday and week, where 0 is Sunday and every week: `6/2`. */
const weeklyRules = new Map(
  WEEKDAYS.flatMap((days, weekday) =>
    WEEKS.flatMap((ordinals, week) =>
      ordinals.flatMap((ordinal) =>
        days.map((day) => [simplify(ordinal + day), `${weekday}/${week}`] as const),
      ),
    ),
  ),
);

export const parseHolidayDate: Parser = (shown, exact, thisYear) => {
  const date = weeklyRules.get(simplify(shown)) ?? parseDay(shown, exact, thisYear);
  return typeof date !== 'string' && date.code === 'not-a-date' ? message('not-a-holiday-date') : date;
};
