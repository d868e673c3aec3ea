import {
  type DatePrecision,
  type DateRange,
  type IsoDate,
  rangesOverlap,
  SECTIONS,
} from '@employee-records/core';
import { t } from 'i18next';
import type { BookEntry, Detail } from '../../../store/service-book';
import { LANGUAGES } from '../../../strings/language';
import type { ShownEntry } from '../translated';
import { datesInForce, keyDetail, type Standing, standingsIn } from './inForce';
import { MONTH_NAMES, type Period } from './periods';
import type { Term } from './terms';
import { searchable } from './text';

export interface IndexedEntry {
  entry: BookEntry;
  title: string;
  rest: string;
  standing: Standing | undefined;
  inForce: DateRange | undefined;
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
/** Puts the year's pay above its arrears. */
const STANDS = 0.75;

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

export function indexBook(entries: readonly ShownEntry[]): IndexedEntry[] {
  const sectionWords = new Map(
    SECTIONS.map((section) => [section, LANGUAGES.map((lng) => t(`book.sections.${section}`, { lng }))]),
  );
  sectionWords.get('salary')?.push('pay slip');
  const standings = standingsIn(entries);
  const inForce = datesInForce(standings);
  const isPosting = (entry: BookEntry) => ['place', 'post'].includes(standings.get(entry) ?? '');
  return entries.map((entry) => ({
    entry,
    standing: standings.get(entry),
    inForce: inForce(entry),
    title: searchable(
      [entry.title, entry.asWritten ?? ''].map((title) => title.replace(NOT_ABOUT_PAY, '$1')),
    ),
    rest: searchable([
      ...(sectionWords.get(entry.section) ?? []),
      isPosting(entry) ? 'posting' : null,
      dateWords(entry.fromDate, entry.fromPrecision),
      dateWords(entry.toDate, entry.toPrecision),
      ...entry.details.map((detail) => detail.join(' ')),
    ]),
  }));
}

function dateFit({ inForce, standing }: IndexedEntry, period: Period | undefined): number {
  if (!inForce || !period || !rangesOverlap(inForce, period)) return 0;
  const began = inForce.fromDate >= period.fromDate;
  const [ifBegan, ifNot] =
    period.unit === 'year' ? [FIT.yearBegan, FIT.yearInForce] : [FIT.began, FIT.inForce];
  return (began ? ifBegan : ifNot) + (standing ? STANDS : 0);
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
function fitting(index: readonly IndexedEntry[], terms: readonly Term[]): IndexedEntry[] {
  let found = index.map((indexed) => ({ indexed, score: 0 }));
  for (const term of terms) {
    found = found.flatMap(({ indexed, score }) => {
      const fit = Math.max(wordsFit(indexed, term), dateFit(indexed, term.period));
      return fit > 0 ? { indexed, score: score + fit } : [];
    });
  }
  return found.sort((a, b) => b.score - a.score).map(({ indexed }) => indexed);
}

/** `dateOnly` says that nothing fits both the words and the date, and these fit the date. */
export function search(index: readonly IndexedEntry[], terms: readonly Term[]) {
  const found = terms.length > 0 ? fitting(index, terms) : [];
  const dates = terms.filter(({ period }) => period);
  const dateOnly = found.length === 0 && dates.length > 0 && dates.length < terms.length;
  if (!dateOnly) return { found, dateOnly };
  // Words that fit nothing on a date are mostly a place, so the posting of that time comes first.
  const postingFirst = (a: IndexedEntry, b: IndexedEntry) =>
    Number(b.standing === 'place') - Number(a.standing === 'place');
  return { found: fitting(index, dates).sort(postingFirst), dateOnly };
}

/** The details that explain why an entry was found, the best first. A date is answered with the office or the pay. */
export function matchingDetails({ entry, standing }: IndexedEntry, terms: readonly Term[]): Detail[] {
  const matching = entry.details
    .map((detail) => {
      const text = searchable([detail.join(' ')]);
      return { detail, score: terms.reduce((sum, term) => sum + textFit(text, term), 0) };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ detail }) => detail);
  const key = terms.some(({ period }) => period) && keyDetail(entry, standing);
  return key ? [...new Set([key, ...matching])] : matching;
}
