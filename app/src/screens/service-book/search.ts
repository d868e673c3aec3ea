import { t } from 'i18next';
import type { BookEntry, Detail } from '../../store/outside';
import { datesOf } from './sections';

const DEVANAGARI_ZERO = 0x966;

/** Drops what people do not type or cannot see: case, accents, the nukta, joiners, commas in numbers. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d|['’]/g, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/(\d),(?=\d)/g, '$1');
}

/** Hindi writes a nasal as a dot or as a half letter: चंद and चन्द are one name. */
const oneNasal = (text: string) => text.replace(/[ङञणम]\u094d|\u0901|\u0902/g, 'न्');

function searchable(text: string): string {
  const simple = plain(text);
  const nasal = oneNasal(simple);
  return nasal === simple ? simple : `${simple}\n${nasal}`;
}

/** The spellings of one typed word. */
export type Word = readonly string[];

const has = (text: string, word: Word) => word.some((spelling) => text.includes(spelling));
const detailText = (detail: Detail) => detail.join(' ');

export interface IndexedEntry {
  entry: BookEntry;
  title: string;
  all: string;
}

export function indexBook(entries: readonly BookEntry[]): IndexedEntry[] {
  const months = t('calendar.months').split(',');
  return entries.map((entry) => {
    const dates = [entry.fromDate, entry.toDate].map((date) => date && months[Number(date.slice(5, 7)) - 1]);
    const rest = [
      t(`book.sections.${entry.section}`),
      datesOf(entry),
      ...dates,
      ...entry.details.map(detailText),
    ];
    const title = searchable(entry.title);
    return { entry, title, all: `${title}\n${searchable(rest.join('\n'))}` };
  });
}

export function wordsIn(query: string): Word[] {
  const typed = plain(query).split(/\s+/).filter(Boolean);
  return typed.map((word) => searchable(word).split('\n'));
}

/** The entries that have every word, anywhere in them. Those with all the words in their title come first. */
export function search(index: readonly IndexedEntry[], words: readonly Word[]): BookEntry[] {
  const hasAll = (text: string) => words.every((word) => has(text, word));
  const byTitle: BookEntry[] = [];
  const others: BookEntry[] = [];
  for (const { entry, title, all } of index) if (hasAll(all)) (hasAll(title) ? byTitle : others).push(entry);
  return byTitle.concat(others);
}

/** The details that explain why an entry was found. */
export function matchingDetails({ details }: BookEntry, words: readonly Word[]): Detail[] {
  return details.filter((detail) => {
    const text = searchable(detailText(detail));
    return words.some((word) => has(text, word));
  });
}
