import { message } from '@employee-records/core/import-messages';
import { entryBytes, LARGEST_BOOK_BYTES } from '../../service-book/size.js';
import { formatCount } from '../../text.js';
import { formatMegabytes, LIMITS } from '../limits.js';
import { countRows, createTempTable, reportRows, type Load } from '../load.js';
import { newRows } from './matching.js';

/** Makes `named_books`: the size of each book that the files name, and of their rows for it. */
export function measureBooks(load: Load): Promise<void> {
  return createTempTable(
    load,
    'named_books',
    `select k.key, k.id, k.employee_code, named.place, named.given, named.given_bytes, book.*,
       exists (select from service_book_history where employee_id = k.id and changed_by is not null) as changed_by_clerk
     from (
       select upper(employee_code) as key, min(place) as place, count(*) as given, sum(${entryBytes('s')}) as given_bytes
       from staged_entries s group by 1
     ) named
     join known_employees k using (key),
     lateral (
       select count(*) as stored, coalesce(sum(${entryBytes('b')}), 0) as stored_bytes
       from service_book_entries b where b.employee_id = k.id and not k.is_new
     ) book`,
  );
}

const isPastLimits = (entries: string, bytes: string) =>
  `(${entries} > ${LIMITS.entriesPerEmployee} or ${bytes} > ${LARGEST_BOOK_BYTES})`;

function reportBooks(load: Load, books: string): Promise<void> {
  return reportRows<{ entries: number }>(
    load,
    'employee_code',
    `select * from (${books}) book (place, value, entries, bytes) where ${isPastLimits('entries', 'bytes')}`,
    ({ entries }) =>
      entries > LIMITS.entriesPerEmployee
        ? message('long-book', { count: formatCount(entries), limit: formatCount(LIMITS.entriesPerEmployee) })
        : message('large-book', { size: formatMegabytes(LARGEST_BOOK_BYTES) }),
  );
}

/** Refuses the books whose rows alone are too much, and drops those rows before any costly comparison. */
export async function reportOversizedRows(load: Load): Promise<void> {
  const faultsBefore = load.faults.count;
  await reportBooks(load, 'select place, employee_code, given, given_bytes from named_books');
  if (load.faults.count > faultsBefore) await load.transaction.script('truncate staged_entries');
}

/** Refuses the books that would grow past a limit. One that is already past it may still be cut down. */
export async function reportOversizedBooks(load: Load): Promise<void> {
  const mayBe = isPastLimits('stored + given', 'stored_bytes + given_bytes');
  if ((await countRows(load, `named_books where ${mayBe}`)) === 0) return;
  await reportBooks(
    load,
    `select k.place, k.employee_code, k.stored + sum(change.entries), k.stored_bytes + sum(change.bytes)
     from named_books k join (
       select upper(employee_code), 1, ${entryBytes('s')} from ${newRows}
       union all select employee_code, 0, growth from corrections
       union all select employee_code, -1, -${entryBytes('r')} from removals r
     ) change (key, entries, bytes) using (key)
     where ${mayBe} group by 1, 2, k.stored, k.stored_bytes
     having sum(change.entries) > 0 or sum(change.bytes) > 0`,
  );
}
