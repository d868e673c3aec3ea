import { type DatePrecision, type IsoDate, rangesOverlap, SECTIONS } from '@employee-records/core';
import { t } from 'i18next';
import type { BookEntry, Detail } from '../../../store/service-book';
import { LANGUAGES } from '../../../strings/language';
import { MONTH_NAMES, type Period } from './periods';
import type { Term } from './terms';
import { searchable } from './text';

export interface IndexedEntry {
  entry: BookEntry;
  title: string;
  rest: string;
}

/** How well one term fits an entry. A year means the dates first; `12/2011` is an order's number before a month. */
const FIT = {
  yearBegan: 9,
  yearInForce: 8,
  exact: 7,
  whole: 6,
  began: 5,
  mentioned: 4,
  inForce: 3,
  partial: 1,
};
const IN_TITLE = 0.5;

/** So that a month's name alone, or a date half typed, finds it. */
function dateWords(date: IsoDate | null, precision: DatePrecision): string | null {
  if (!date) return null;
  const [year, month, day] = date.split('-');
  return [precision === 'day' && day, precision !== 'year' && MONTH_NAMES[Number(month) - 1]?.join(' '), year]
    .filter(Boolean)
    .join(' ');
}

/** Closed up, so that a search for pay puts these kinds of leave last. */
const NOT_ABOUT_PAY = /(half|without|अर्ध|अर्द्ध)[ -](?=pay|वेतन)/i;

export function indexBook(entries: readonly BookEntry[]): IndexedEntry[] {
  const sectionWords = new Map(
    SECTIONS.map((section) => [section, LANGUAGES.map((lng) => t(`book.sections.${section}`, { lng }))]),
  );
  sectionWords.get('salary')?.push('pay slip');
  return entries.map((entry) => ({
    entry,
    title: searchable([entry.title.replace(NOT_ABOUT_PAY, '$1')]),
    rest: searchable([
      ...(sectionWords.get(entry.section) ?? []),
      dateWords(entry.fromDate, entry.fromPrecision),
      dateWords(entry.toDate, entry.toPrecision),
      ...entry.details.map((detail) => detail.join(' ')),
    ]),
  }));
}

const ONE_OFF = /arrear|bonus|advance|award|बकाया|एरियर|बोनस|अग्रिम|पुरस्कार/;
const INCREMENT = /increment|वृद्धि/;

/** A posting or a rate of pay with no end date stands until the next. An increment ends no posting. */
function standingOn(date: IsoDate, newestFirst: readonly IndexedEntry[]): BookEntry[] {
  const latest = new Map<string, BookEntry>();
  for (const { entry, title } of newestFirst) {
    const { section, fromDate } = entry;
    if (section !== 'service' && section !== 'salary') continue;
    if (!fromDate || fromDate > date || ONE_OFF.test(title)) continue;
    const series = section === 'service' && INCREMENT.test(title) ? 'increments' : section;
    if (!latest.has(series)) latest.set(series, entry);
  }
  return [...latest.values()].filter(({ toDate }) => toDate === null);
}

/** The dates that an entry may cover: one that only says 2006 could be of any day in it. */
function reachOf({ fromDate, fromPrecision, toDate, toPrecision }: BookEntry) {
  if (fromDate && toDate) return { fromDate, toDate };
  const [date, precision] = fromDate ? [fromDate, fromPrecision] : [toDate, toPrecision];
  if (!date) return undefined;
  if (precision === 'day') return { fromDate: date, toDate: date };
  if (precision === 'month') return { fromDate: `${date.slice(0, 8)}01`, toDate: `${date.slice(0, 8)}31` };
  return { fromDate: `${date.slice(0, 5)}01-01`, toDate: `${date.slice(0, 5)}12-31` };
}

function dateFit(entry: BookEntry, period: Period, standing: readonly BookEntry[]): number {
  const reach = reachOf(entry);
  if (!reach || !(rangesOverlap(reach, period) || standing.includes(entry))) return 0;
  const began = reach.fromDate >= period.fromDate;
  if (period.unit === 'year') return began ? FIT.yearBegan : FIT.yearInForce;
  return began ? FIT.began : FIT.inForce;
}

function textFit(text: string, { exact, whole, partial, period }: Term): number {
  // A day is found alike however it was typed.
  if (period?.unit !== 'day' && whole.test(text)) return exact.test(text) ? FIT.exact : FIT.whole;
  if (period?.mention?.test(text)) return FIT.mentioned;
  return partial?.test(text) ? FIT.partial : 0;
}

function wordsFit({ title, rest }: IndexedEntry, term: Term): number {
  const inTitle = textFit(title, term);
  return Math.max(inTitle && inTitle + IN_TITLE, textFit(rest, term));
}

/** The entries that fit every term: the best fit first, and then the newest. */
export function search(index: readonly IndexedEntry[], terms: readonly Term[]): BookEntry[] {
  const worded = index.filter((indexed) => terms.every((term) => term.period || wordsFit(indexed, term) > 0));
  let found = worded.map((indexed) => ({ indexed, score: 0 }));
  for (const term of terms) {
    const { period } = term;
    const standing = period ? standingOn(period.fromDate, worded) : [];
    found = found.flatMap(({ indexed, score }) => {
      const fit = Math.max(wordsFit(indexed, term), period ? dateFit(indexed.entry, period, standing) : 0);
      return fit > 0 ? { indexed, score: score + fit } : [];
    });
  }
  return found.sort((a, b) => b.score - a.score).map(({ indexed }) => indexed.entry);
}

/** The details that explain why an entry was found, the best first. */
export function matchingDetails({ details }: BookEntry, terms: readonly Term[]): Detail[] {
  return details
    .map((detail) => {
      const text = searchable([detail.join(' ')]);
      return { detail, score: terms.reduce((sum, term) => sum + textFit(text, term), 0) };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ detail }) => detail);
}
