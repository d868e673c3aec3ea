// An entry as a form's flat fields: `detail0`… for the labels that it opens with, and `label0`, `value0`… for new ones.
import { type DatePrecision, formatDateAs, type IsoDate } from '@employee-records/core';
import type { EntryText } from '../../store/service-book';
import type { Typed } from '../parts/fields';

export const MOST_NEW_DETAILS = 30;

const DATE_SHAPES = { day: 'dd/MM/yyyy', month: 'MM/yyyy', year: 'yyyy' };
const typedAs = (date: IsoDate | null, precision: DatePrecision) =>
  date ? formatDateAs(date, DATE_SHAPES[precision]) : '';

/** The server's name for details that were stored as a bare value. */
export const labelsOf = ({ details }: EntryText) => details.map(([label]) => label ?? 'Details');

export const newDetails = (count: number) => Array.from({ length: count }, (_, index) => index);

export function typedFrom(entry: EntryText): Typed {
  return {
    section: entry.section,
    title: entry.title,
    fromDate: typedAs(entry.fromDate, entry.fromPrecision),
    toDate: typedAs(entry.toDate, entry.toPrecision),
    details: '0',
    ...Object.fromEntries([
      ...entry.details.map(([, value], index) => [`detail${index}`, value ?? '']),
      ...newDetails(MOST_NEW_DETAILS).flatMap((index) => [
        [`label${index}`, ''],
        [`value${index}`, ''],
      ]),
    ]),
  };
}

/** Gives only the details that differ from the stored ones, so that the rest stay exactly as they were written. */
export function entryFrom(typed: Typed, opened: EntryText, isStored: boolean) {
  const { section, title, fromDate, toDate } = typed;
  const edited = labelsOf(opened)
    .map((label, index) => [label, typed[`detail${index}`] ?? ''] as const)
    .filter(([, value], index) => !isStored || value !== (opened.details[index]?.[1] ?? ''));
  const added = newDetails(MOST_NEW_DETAILS).map(
    (index) => [typed[`label${index}`], typed[`value${index}`] ?? ''] as const,
  );
  return {
    section,
    title,
    fromDate,
    toDate,
    details: [...edited, ...added].filter(([, value]) => value.trim() !== ''),
    removeDetails: edited.flatMap(([label, value]) => (value.trim() === '' ? [label] : [])),
  };
}
