import { type Section, SECTIONS } from '@employee-records/core';
import { useMemo } from 'react';
import type { IconName } from '../../components/Icon';
import { type BookEntry, useBook } from '../../store/service-book';
import type { Source } from '../../store/source';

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

export type Sections = Record<Section, BookEntry[]>;

/** The book by section, each in the server's order: newest first, undated last. */
export function useSections(): Source<Sections> {
  const book = useBook();
  const { data: entries } = book;
  const data = useMemo(
    () =>
      entries &&
      (Object.fromEntries(
        SECTIONS.map((name) => [name, entries.filter(({ section }) => section === name)]),
      ) as Sections),
    [entries],
  );
  return { ...book, data };
}
