// Finds the staged rows that change nothing, and the stored entries that they stand for.
import { message } from '@employee-records/core/import-messages';
import { countRows, createTempTable, firstFewOf, type Load, note, ROWS_PER_PART } from '../load.js';
import { detailValues } from './details.js';
import { replacesBooks } from './options.js';

/** A title is stored as written, but one pasted from a web page has no-break spaces and is still the same title. */
export const plainTitle = (row: string): string => `replace(${row}.title, chr(160), ' ')`;

export const titleOf = (row: string): string =>
  `upper(${row}.employee_code), ${row}.section, ${plainTitle(row)}`;

/** What a correction shares with the entry that it corrects. Joins need plain equality, which null would fail. */
export const keyOf = (row: string): string => `${titleOf(row)}, coalesce(${row}.from_date, 'infinity')`;

export const isEntry = (one: string, other: string): string =>
  `(${one}.employee_id, ${one}.write_order) = (${other}.employee_id, ${other}.write_order)`;

/** The columns of `stored_entries`, from a book `k` and its entry `b`. */
export const STORED_COLUMNS = `b.employee_id, b.write_order, b.id, b.digest, k.key as employee_code, b.section, b.title,
  b.from_date, b.to_date, b.from_precision, b.to_precision, b.details::text`;

/** Staged rows that are neither a stored entry nor a repeat of an earlier row. */
const freshRows = `(
  select * from staged_entries s
  where not exists (select from repeated_rows r where r.place = s.place)
    and not exists (select from matched_entries m where m.place = s.place))`;

/** Fresh rows that correct nothing, as `s`. */
export const newRows = `${freshRows} s
  where not exists (select from likenesses l where l.place = s.place and l.answer is distinct from 'another')`;

/** Stored entries that the files do not repeat. */
export const unmatchedEntries = `(
  select * from stored_entries b where not exists (select from matched_entries m where ${isEntry('m', 'b')}))`;

/** SQL that is true for a staged row `s` whose file has no such column. */
function lacksColumn(load: Load, name: string): string {
  const parts = load.sheets.flatMap(({ table, columns, part }) =>
    table === 'entries' && !(name in columns) ? [part] : [],
  );
  return parts.length === 0 ? 'false' : `s.place / ${ROWS_PER_PART} in (${parts.join(', ')})`;
}

/** SQL that is true for a staged row `s` that leaves the end date as it is. An empty cell clears it only outright. */
export function keepsEndDate(load: Load): string {
  return replacesBooks(load) || load.options.entryForm?.entry
    ? lacksColumn(load, 'to_date')
    : 's.to_date is null';
}

const sameDates = (load: Load) => `(${lacksColumn(load, 'from_date')} or s.from_precision = b.from_precision)
  and (${keepsEndDate(load)} or (s.to_date, s.to_precision) is not distinct from (b.to_date, b.to_precision))`;

/** Makes `repeated_rows`. Details are only parsed for the few rows that share a key. */
export function findRepeatedRows(load: Load): Promise<void> {
  const digest = (row: string) => `hashtextextended(concat(${keyOf(row)}), 0)`;
  return createTempTable(
    load,
    'repeated_rows',
    `select place from (
       select place, row_number() over (
         partition by ${keyOf('s')}, s.to_date, s.from_precision, s.to_precision, meaning_of_details(s.details)
         order by place) as turn
       from staged_entries s
       where ${digest('s')} in (select ${digest('t')} from staged_entries t group by 1 having count(*) > 1)
     ) numbered where turn > 1`,
  );
}

/** Equal to the files means one copy of each row, so `replace` leaves any other copies unmatched. */
const matches = (load: Load, pairs: string) =>
  replacesBooks(load)
    ? `select distinct on (s.place, b.from_date, b.to_date) s.place, b.employee_id, b.write_order from ${pairs}
       order by s.place, b.from_date, b.to_date, b.write_order`
    : `select s.place, b.employee_id, b.write_order from ${pairs}`;

/** SQL for the matches of `unmatched_rows` with entries that already say all that they say, or with `replace` just that. */
function rowsSaidBy(load: Load, entries: string): string {
  const said = (row: string) =>
    replacesBooks(load) ? `meaning_of_details(${row}.details)` : detailValues(`${row}.details`);
  const saysIt = `b.said ${replacesBooks(load) ? '=' : '@>'} s.said`;
  const sharing = (key: (row: string) => string, rows: string) => `(
    with s as materialized (
      select *, ${said('s')} as said from unmatched_rows s where ${rows} and (${key('s')}) in (select ${key('b')} from ${entries} b)),
    b as materialized (select *, ${said('b')} as said from ${entries} b where (${key('b')}) in (select ${key('s')} from s))
    ${matches(load, `s join b on (${key('s')}) = (${key('b')}) and ${sameDates(load)} and ${saysIt}`)})`;
  const undated = lacksColumn(load, 'from_date');
  return `${sharing(keyOf, `not ${undated}`)} union all ${sharing(titleOf, undated)}`;
}

function settle(load: Load, found: string): Promise<void> {
  return load.transaction.script(`
    with found as (insert into matched_entries ${found} returning place)
    delete from unmatched_rows where place in (table found);
    analyze matched_entries, unmatched_rows`);
}

/** An old file must not undo a clerk's work. Its row stands for the entry as she left it, if she left one. */
async function passOverWhatClerksChanged(load: Load): Promise<void> {
  await createTempTable(
    load,
    'superseded_entries',
    `select h.employee_id, b.write_order, k.key as employee_code, h.section, h.title, h.from_date, h.to_date,
       h.from_precision, h.to_precision, h.details::text
     from named_books k join service_book_history h on h.employee_id = k.id and h.changed_by is not null
     left join lateral (
       select write_order from service_book_entries where (employee_id, id) = (h.employee_id, h.entry_id) limit 1) b on true
     where k.changed_by_clerk`,
  );
  await createTempTable(load, 'superseded_rows', rowsSaidBy(load, 'superseded_entries'));
  const rows = await nameRows(load, 'superseded_rows');
  if (rows.length === 0) return;
  note(load, message('superseded-entries', { rows }));
  await settle(load, 'table superseded_rows');
}

/** The first few staged rows with a place in a relation, by their own code and title. */
export const nameRows = (load: Load, places: string): Promise<string[]> =>
  firstFewOf(
    load,
    `select employee_code || ' ' || title from staged_entries where place in (select place from ${places})`,
  );

/**
 * Makes `matched_entries`, which pairs the rows that change nothing with their entries, and `unmatched_rows`, which
 * are the others for books that hold or held anything.
 */
export async function matchStoredEntries(load: Load): Promise<void> {
  const { entryForm } = load.options;
  // The cheap comparison of text settles nearly every row.
  const sameText = `staged_entries s join stored_entries b
    on ${!entryForm?.entry} and exists (select from stored_entries)
      and (${keyOf('s')}) = (${keyOf('b')}) and s.details = b.details and ${sameDates(load)}`;
  await createTempTable(
    load,
    'matched_entries',
    `(${matches(load, sameText)}) union all
     select place, employee_id, entered_as from finished_rows where as_exported and entered_as is not null and not corrected`,
  );
  const anyToCompare = (await countRows(load, 'named_books where stored > 0 or changed_by_clerk')) > 0;
  await createTempTable(
    load,
    'unmatched_rows',
    `select * from ${freshRows} s
     where ${anyToCompare} and upper(employee_code) in (select key from named_books where stored > 0 or changed_by_clerk)
       and not exists (select from finished_rows f where f.place = s.place and as_exported)`,
  );
  if (entryForm?.entry || (await countRows(load, 'unmatched_rows')) === 0) return;
  await settle(load, rowsSaidBy(load, 'stored_entries'));
  if (!entryForm) await passOverWhatClerksChanged(load);
}
