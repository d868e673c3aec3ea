import { type DatePrecision, formatDateAs, type IsoDate } from '@employee-records/core';
import { t } from 'i18next';
import type { BookEntry, Detail, EntryText } from '../../store/service-book';
import { dateLocale, dateText, rangeText } from '../../strings/format';

const asKnown = (date: IsoDate, precision: DatePrecision) =>
  precision === 'day'
    ? dateText(date)
    : formatDateAs(date, precision === 'month' ? 'MMM y' : 'y', dateLocale());

/** A lone date in the service history starts a posting; elsewhere it is the day of an event. */
export function datesOf({
  section,
  fromDate,
  fromPrecision,
  toDate,
  toPrecision,
}: EntryText): string | undefined {
  if (fromDate && toDate && fromPrecision === 'day' && toPrecision === 'day')
    return rangeText({ fromDate, toDate });
  const from = fromDate && asKnown(fromDate, fromPrecision);
  const to = toDate && asKnown(toDate, toPrecision);
  if (from && to) return from === to ? to : `${from} – ${to}`;
  if (from) return section === 'service' ? t('book.from', { date: from }) : from;
  return to ? t('book.until', { date: to }) : undefined;
}

/** The year that an entry is listed under. */
export const yearIn = ({ fromDate, toDate }: EntryText) => (fromDate ?? toDate)?.slice(0, 4);

export const factOf = ([label, value]: Detail) =>
  [label ?? t('book.details'), value ?? t('book.blank')] as const;

/**
 * A section as it is listed from one of its entries. Rows differ in height, so scrolling there would mean drawing
 * all above it. No entry is newer than one without a date, which is moved to the top and hides nothing.
 */
export function startingAt(entries: BookEntry[], id: string | undefined): BookEntry[] {
  const first = entries.find((entry) => entry.id === id);
  if (!first) return entries;
  return yearIn(first)
    ? entries.slice(entries.indexOf(first))
    : [first, ...entries.filter((entry) => entry !== first)];
}
