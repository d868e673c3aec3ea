import { type Section, SECTIONS } from '@employee-records/core';
import { t } from 'i18next';
import { useMemo } from 'react';
import type { IconName } from '../../components/Icon';
import type { BookEntry } from '../../store/outside';
import { type Source, useBook } from '../../store/sources';
import { dateText, rangeText } from '../../strings/format';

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

/** A lone date in the service history starts a posting; elsewhere it is the day of an event. */
export function datesOf({ section, fromDate, toDate }: BookEntry): string | undefined {
  if (fromDate && toDate) return rangeText({ fromDate, toDate });
  if (fromDate)
    return section === 'service' ? t('book.from', { date: dateText(fromDate) }) : dateText(fromDate);
  return toDate ? t('book.until', { date: dateText(toDate) }) : undefined;
}
