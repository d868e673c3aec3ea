import { APPLICATION_NUMBER } from './columns.js';
import { countRows, createTempTable, ROWS_PER_PART, type Load } from '../load.js';

/** A clerk cannot see a book, and so never removes anything from one. */
export const replacesBooks = ({ options }: Load): boolean => Boolean(options.replace && !options.clerk);

/** Joins and groups need plain equality, which null would fail. */
const dateOf = (column: string) => `coalesce(${column}, 'infinity')`;

/** What a correction shares with the entry that it corrects, in a staged or a stored row. */
const keyOf = (row: string) =>
  `upper(${row}.employee_code), ${row}.section, ${row}.title, ${dateOf(`${row}.from_date`)}`;

/** A direct writer can store JSON that `jsonb` cannot hold: a NUL, half a surrogate pair, a vast exponent. */
const BEYOND_JSONB = String.raw`\\u(0000|d[89a-f])|\de[+-]?\d{4}`;

/** Details, whatever their order and spacing. */
const meaningOf = (row: string) =>
  `case when ${row}.details ~* '${BEYOND_JSONB}' then to_jsonb(${row}.details) else ${row}.details::jsonb end`;

/** Read as text, for the same reason. Null for an entry that no export made. */
export const applicationNumberOf = (row: string): string =>
  `substring(${row}.details from '"${APPLICATION_NUMBER}" ?: ?"([^"]*)"')`;

/** Leave that was withdrawn and then recorded again from the same date is two entries. */
const mayBeOneApplication = (one: string, other: string) =>
  `(${applicationNumberOf(one)} <> ${applicationNumberOf(other)}) is not true`;

const sameKey = `(${keyOf('s')}) = (${keyOf('b')})`;
const sameTitle = `(upper(s.employee_code), s.section, s.title) = (upper(b.employee_code), b.section, b.title)`;

/** SQL that is true for a staged row whose file has no such column. */
function lacksColumn(load: Load, row: string, name: string): string {
  const parts = load.sheets
    .filter(({ table, columns }) => table === 'entries' && !(name in columns))
    .map(({ part }) => part);
  return parts.length === 0 ? 'false' : `${row}.place / ${ROWS_PER_PART} in (${parts.join(', ')})`;
}

/** Staged rows that are neither a stored entry nor a repeat of an earlier row. */
export const freshRows = `(
  select * from staged_entries s
  where not exists (select from repeated_rows r where r.place = s.place)
    and not exists (select from matched_entries m where m.place = s.place))`;

/** Fresh rows that correct nothing, as `s`. */
export const newRows = `${freshRows} s where not exists (select from corrections c where c.place = s.place)`;

/** Stored entries that the files do not repeat. */
export const unmatchedEntries = `(
  select * from stored_entries b
  where not exists (
    select from matched_entries m where (m.employee_id, m.write_order) = (b.employee_id, b.write_order)))`;

/** Makes `repeated_rows`. Details are only parsed for the few rows that share a key. */
export function findRepeatedRows(load: Load): Promise<void> {
  const digest = (row: string) => `hashtextextended(concat(${keyOf(row)}), 0)`;
  return createTempTable(
    load,
    'repeated_rows',
    `select place from (
       select place,
         row_number() over (partition by ${keyOf('s')}, s.to_date, s.from_precision, s.to_precision, ${meaningOf('s')} order by place) as turn
       from staged_entries s
       where ${digest('s')} in (select ${digest('t')} from staged_entries t group by 1 having count(*) > 1)
     ) numbered where turn > 1`,
  );
}

/** Makes `matched_entries`, which pairs staged rows with the stored entries that are identical to them. */
export async function matchStoredEntries(load: Load): Promise<void> {
  await createTempTable(
    load,
    'matched_entries',
    `select 0::bigint as place, employee_id, write_order from stored_entries limit 0`,
  );
  if ((await countRows(load, 'stored_entries')) === 0) return;

  const sameDates = `(${lacksColumn(load, 's', 'from_date')} or s.from_precision = b.from_precision)
    and (${lacksColumn(load, 's', 'to_date')} or (s.to_date, s.to_precision) is not distinct from (b.to_date, b.to_precision))`;
  const sameMeaning = `${meaningOf('s')} = ${meaningOf('b')}`;
  // The cheap comparison of text settles nearly every row, and leaves few for the other two.
  const passes = [
    `staged_entries s join stored_entries b on ${sameKey} and s.details = b.details`,
    `${freshRows} s join stored_entries b on ${sameKey} and ${sameMeaning}`,
    `${freshRows} s join stored_entries b on ${lacksColumn(load, 's', 'from_date')} and ${sameTitle} and ${sameMeaning}`,
  ];
  // Equal to the files means one copy of each row, so `replace` leaves any other copies unmatched.
  const oneCopy = replacesBooks(load) ? 'distinct on (s.place, b.from_date, b.to_date)' : '';
  const firstCopy = oneCopy && 'order by s.place, b.from_date, b.to_date, b.write_order';
  for (const pairs of passes) {
    await load.transaction.script(`
      insert into matched_entries
      select ${oneCopy} s.place, b.employee_id, b.write_order from ${pairs} and ${sameDates} ${firstCopy};
      analyze matched_entries`);
  }
}

/** Makes `rows_with_stored_keys`: the staged rows that could repeat or correct an entry, whatever their details. */
export function findRowsWithStoredKeys(load: Load): Promise<void> {
  const rowsWhere = (condition: string) =>
    `select place from staged_entries s
     where exists (select from stored_entries b where ${condition} and ${mayBeOneApplication('s', 'b')})`;
  return createTempTable(
    load,
    'rows_with_stored_keys',
    `${rowsWhere(sameKey)} union ${rowsWhere(sameTitle)} and ${lacksColumn(load, 's', 'from_date')}`,
  );
}

/**
 * Makes `corrections`, which pairs each fresh row with an unmatched entry of the same key, in the order
 * written. `unclear` marks a key that has more such entries than rows.
 */
export function findCorrections(load: Load): Promise<void> {
  const numbered = (rows: string, others: string, order: string) => `(
    select *, row_number() over (partition by ${keyOf('x')} order by ${applicationNumberOf('x')}, ${order}) as turn,
      count(*) over (partition by ${keyOf('x')}) as sharing
    from ${rows} x
    where exists (select from ${others} y where (${keyOf('x')}) = (${keyOf('y')}) and ${mayBeOneApplication('x', 'y')}))`;
  const lacksEnd = lacksColumn(load, 's', 'to_date');
  return createTempTable(
    load,
    'corrections',
    `select s.place, b.employee_id, b.employee_code, b.write_order, s.title, s.from_precision, s.details,
       case when ${lacksEnd} then b.to_date else s.to_date end as to_date,
       case when ${lacksEnd} then b.to_precision else s.to_precision end as to_precision,
       b.details as stored_details, b.sharing > s.sharing as unclear, s.from_precision <> b.from_precision as from_differs,
       not ${lacksEnd} and (s.to_date, s.to_precision) is distinct from (b.to_date, b.to_precision) as to_differs
     from ${numbered(freshRows, unmatchedEntries, 'place')} s
     join ${numbered(unmatchedEntries, freshRows, 'write_order')} b on ${sameKey} and s.turn = b.turn
     where exists (select from ${unmatchedEntries} any_left)`,
  );
}
