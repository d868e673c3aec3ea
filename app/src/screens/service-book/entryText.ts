import { type DatePrecision, formatDateAs, type IsoDate } from '@employee-records/core';
import { t } from 'i18next';
import type { BookEntry, Detail } from '../../store/service-book';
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
}: BookEntry): string | undefined {
  if (fromDate && toDate && fromPrecision === 'day' && toPrecision === 'day')
    return rangeText({ fromDate, toDate });
  const from = fromDate && asKnown(fromDate, fromPrecision);
  const to = toDate && asKnown(toDate, toPrecision);
  if (from && to) return from === to ? to : `${from} – ${to}`;
  if (from) return section === 'service' ? t('book.from', { date: from }) : from;
  return to ? t('book.until', { date: to }) : undefined;
}

/** The year that an entry is listed under. */
export const yearIn = ({ fromDate, toDate }: BookEntry) => (fromDate ?? toDate)?.slice(0, 4);

export const factOf = ([label, value]: Detail) =>
  [label ?? t('book.details'), value ?? t('book.blank')] as const;
