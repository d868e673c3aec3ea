import type { LeaveType } from '@employee-records/core';
import { t } from 'i18next';
import type { BookEntry, Detail } from '../../store/service-book';
import { serviceBook } from '../../strings/en/serviceBook';
import { briefTitle, leaveTypeText } from '../../strings/format';

/** The product writes its entries in English, with these words. */
export const WRITTEN = serviceBook.book.written;

const KEYS = new Map<string | null, keyof typeof WRITTEN>(
  Object.entries(WRITTEN).map(([key, text]) => [text, key as keyof typeof WRITTEN]),
);

function word<Text extends string | null>(text: Text): Text | string {
  const key = KEYS.get(text);
  return key ? t(`book.written.${key}`) : text;
}

export type TypeNames = readonly Pick<LeaveType, 'name' | 'nameHi'>[];

/** `asWritten` is the stored title of an entry that has been translated. */
export type ShownEntry = BookEntry & { asWritten?: string };

function titleOf({ section, title }: BookEntry, types: TypeNames): string {
  const destination = /^Tour to (.+)/.exec(title)?.[1];
  if (section === 'tour' && destination) return briefTitle({ kind: 'tour', label: destination });
  return leaveTypeText(types.find(({ name }) => name === title) ?? { name: word(title) });
}

/** An entry that the product wrote, in the reader's language. What an office wrote stays as it is. */
export function translated(entry: BookEntry, types: TypeNames): ShownEntry {
  const isOurs =
    entry.title === WRITTEN.posting || entry.details.some(([label]) => label === WRITTEN.applicationNumber);
  if (!isOurs) return entry;
  const details = entry.details.map(([label, value]): Detail => [
    word(label),
    label === WRITTEN.note ? word(value) : value,
  ]);
  return { ...entry, title: titleOf(entry, types), details, asWritten: entry.title };
}
