import { type Balances, type Section, SECTIONS } from '@employee-records/core';
import { lruMemoize } from '@reduxjs/toolkit';
import type { IconName } from '../../components/Icon';
import { useLeaveAccount } from '../../store/balances';
import { type Book, type PastEntry, useBook } from '../../store/service-book';
import type { Source } from '../../store/source';
import { type Language, useLanguage } from '../../strings/language';
import { type ShownEntry, translated, type TypeNames } from './translated';

export type Layout = 'record' | 'cards' | 'timeline' | 'years';

export const SECTION_LOOK: Record<Section, { icon: IconName; layout: Layout }> = {
  personal: { icon: 'personal', layout: 'record' },
  education: { icon: 'education', layout: 'cards' },
  family: { icon: 'family', layout: 'cards' },
  training: { icon: 'training', layout: 'cards' },
  joining: { icon: 'joining', layout: 'timeline' },
  leave: { icon: 'leaveHistory', layout: 'years' },
  tour: { icon: 'tourHistory', layout: 'years' },
  salary: { icon: 'rupee', layout: 'years' },
  service: { icon: 'service', layout: 'timeline' },
};

export type Sections = Record<Section, ShownEntry[]>;

/** A book as its pages show it, in the reader's language. */
export interface ShownBook extends Book {
  entries: ShownEntry[];
  /** Each in the server's order: newest first, undated last. */
  sections: Sections;
  /** By the id of their entry, newest first. */
  changes: Map<string, PastEntry[]>;
}

export function showBook(book: Book, types: TypeNames): ShownBook {
  const entries = book.entries.map((entry) => translated(entry, types));
  const history = book.history.map((change) => ({ ...change, before: translated(change.before, types) }));
  const changes = new Map<string, PastEntry[]>();
  for (const change of history) changes.set(change.entryId, [...(changes.get(change.entryId) ?? []), change]);
  const sections = SECTIONS.map((name) => [name, entries.filter(({ section }) => section === name)]);
  return { ...book, entries, history, changes, sections: Object.fromEntries(sections) as Sections };
}

export const removedFrom = ({ history }: Book, section: Section): PastEntry[] =>
  history.filter(({ change, before }) => change === 'removed' && before.section === section);

/** Worked out once for all the tabs. The language is a key too, since the words depend on it. */
const showOwnBook = lruMemoize((...[book, account]: [Book, Balances | undefined, Language]) =>
  showBook(book, [
    ...(account?.leaveTypes ?? []),
    ...(account?.items.map(({ leaveType }) => leaveType) ?? []),
  ]),
);

export function useShownBook(): Source<ShownBook> {
  const [book, account, language] = [useBook(), useLeaveAccount().data, useLanguage()];
  return { ...book, data: book.data && showOwnBook(book.data, account, language) };
}
