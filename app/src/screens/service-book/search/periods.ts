import { type DateRange, isIsoDate } from '@employee-records/core';
import type { Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { oneNasal, plain } from './text';

/** In both languages, whichever the app is showing, as are the records. */
export const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  [enUS, hi].map(({ localize }) => oneNasal(plain(localize.month(month as Month)))),
);
MONTH_NAMES[9]?.push('अक्तूबर');

/** A day, month, year or run of years that was typed. */
export interface Period extends DateRange {
  unit: 'day' | 'month' | 'year' | 'years';
  /** Finds it in a record's text, however the office spelt it. */
  mention?: RegExp;
}

const YEAR = '((?:19|20)\\d\\d)';
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const NUMBER = '(\\d\\d?)';
const NAME = '([^\\d /]+)';

const twoDigits = (number: number) => String(number).padStart(2, '0');

/** 0 for what is not a month. Three letters of a name are enough. */
function monthOf(word: string): number {
  if (/^\d/.test(word)) return Number(word) <= 12 ? Number(word) : 0;
  const fits = (name: string) => name === word || (word.length >= 3 && name.startsWith(word));
  return MONTH_NAMES.findIndex((names) => names.some(fits)) + 1;
}

function dayOrMonth(year: string, typedMonth: string, typedDay?: string): Period | undefined {
  const [month, day] = [monthOf(typedMonth), Number(typedDay ?? 1)];
  const fromDate = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!isIsoDate(fromDate)) return undefined;

  const name = `(${MONTH_NAMES[month - 1]?.map((whole) => whole.slice(0, 3)).join('|')})[^\\d /]*[ /]?`;
  const anyOf = (...spellings: string[]) => new RegExp(`[ /](${spellings.join('|')})(?!\\d)`);
  if (typedDay === undefined) {
    const mention = anyOf(name + year, `0?${month}/${year}`, `${year}/0?${month}/\\d\\d`);
    return { unit: 'month', fromDate, toDate: `${year}-${twoDigits(month)}-31`, mention };
  }
  const nth = `0?${day}(st|nd|rd|th)?[ /]?`;
  const anyYear = `(${year}|${year.slice(2)})`;
  const mention = anyOf(
    nth + name + anyYear,
    name + nth + year,
    `0?${day}/0?${month}/${anyYear}`,
    `${year}/0?${month}/0?${day}`,
  );
  return { unit: 'day', fromDate, toDate: fromDate, mention };
}

const years = (first: string, last = first): Period | undefined =>
  first <= last
    ? { unit: first === last ? 'year' : 'years', fromDate: `${first}-01-01`, toDate: `${last}-12-31` }
    : undefined;

function financialYear(first: string, ending: string): Period | undefined {
  const last = String(Number(first) + 1);
  return last.endsWith(ending)
    ? { unit: 'years', fromDate: `${first}-04-01`, toDate: `${last}-03-31` }
    : undefined;
}

const inFull = (year: string) => (year < '50' ? '20' : '19') + year;

const spelling = (pattern: string, read: (...parts: [string, string, string]) => Period | undefined) => {
  const whole = new RegExp(`^${pattern}$`);
  return (text: string) => {
    const parts = whole.exec(text)?.slice(1);
    return parts && read(...(parts as [string, string, string]));
  };
};

/** In numbers the day comes first, as everywhere in India. */
const SPELLINGS = [
  spelling(`${DAY}/${NUMBER}/${YEAR}`, (day, month, year) => dayOrMonth(year, month, day)),
  spelling(`${DAY}/(\\d\\d?|[^\\d /]+)/(\\d\\d)`, (day, month, year) => dayOrMonth(inFull(year), month, day)),
  spelling(`${DAY}[ /]?${NAME}[ /]?${YEAR}`, (day, month, year) => dayOrMonth(year, month, day)),
  spelling(`${NAME}[ /]${DAY}[ /]${YEAR}`, (month, day, year) => dayOrMonth(year, month, day)),
  spelling(`${YEAR}/(\\d\\d)`, financialYear),
  spelling(`${YEAR}/${NUMBER}(?:/${NUMBER})?`, dayOrMonth),
  spelling(`${NUMBER}/${YEAR}`, (month, year) => dayOrMonth(year, month)),
  spelling(`${NAME}[ /]?${YEAR}`, (month, year) => dayOrMonth(year, month)),
  spelling(`${YEAR}(?:/${YEAR})?`, years),
];

/** Takes words as `spaced` leaves them. */
export const periodIn = (text: string): Period | undefined =>
  SPELLINGS.map((read) => read(text)).find(Boolean);
