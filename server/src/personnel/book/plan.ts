import { message } from '@employee-records/core/import-messages';
import { numberOf } from '../../applications/rows.js';
import { entryBytes } from '../../service-book/size.js';
import { measureBooks, reportOversizedBooks, reportOversizedRows } from './limits.js';
import { CLERK_ID, leaveOutOwnRows } from '../clerk-limits.js';
import {
  countRows,
  createTempTable,
  mayOverwrite,
  note,
  reportRows,
  ROWS_PER_PART,
  withIndexLookups,
  type Load,
  type Plan,
} from '../load.js';
import {
  applicationNumberOf,
  findCorrections,
  findRepeatedRows,
  findRowsWithStoredKeys,
  matchStoredEntries,
  newRows,
  replacesBooks,
  unmatchedEntries,
} from './matching.js';
import { reportUnknownEmployees } from '../employees/known.js';

interface Correction {
  details: string;
  stored_details: string;
  from_differs: boolean;
  to_differs: boolean;
  unclear: boolean;
}

/** Names the columns only, which keeps pay and family details out of the report. */
function differingColumns({ details, stored_details, from_differs, to_differs }: Correction): string[] {
  const given = new Map(Object.entries(JSON.parse(details)));
  const stored = new Map(Object.entries(JSON.parse(stored_details) ?? {}));
  const labels = [...new Set([...given.keys(), ...stored.keys()])].filter(
    (label) => given.get(label) !== stored.get(label),
  );
  return [...(from_differs ? ['from_date'] : []), ...(to_differs ? ['to_date'] : []), ...labels].slice(0, 5);
}

/** An exported leave that has since been cut short needs no confirming, while an older export of it does. */
const followsItsApplication = `c.to_differs and exists (
  select from applications a
  where a.employee_id = c.employee_id and a.status = 'cancelled' and ${numberOf('a')} = ${applicationNumberOf('c')}
    and a.blocked_until is not distinct from c.to_date)`;

async function reportCorrections(load: Load): Promise<void> {
  await reportRows<Correction>(
    load,
    'title',
    `select *, title as value from corrections c where unclear or not (${mayOverwrite(load)} or ${followsItsApplication})`,
    (row) =>
      row.unclear ? message('unclear-correction') : message('correction', { columns: differingColumns(row) }),
  );
}

/** A column that now gives the dates may once have been imported as a detail, leaving the same entry undated. */
async function reportEntriesStoredUndated(load: Load): Promise<void> {
  const headings = load.sheets.flatMap(({ part, columns }) =>
    columns.from_date ? [{ part, heading: columns.from_date.heading }] : [],
  );
  if ((await countRows(load, `${unmatchedEntries} b where from_date is null`)) === 0) return;
  await load.transaction.query(
    `create temp table date_headings on commit drop as select * from json_to_recordset($1::text::json) h (part int, heading text)`,
    [JSON.stringify(headings)],
  );
  await reportRows<{ heading: string }>(
    load,
    'title',
    `select distinct s.place, s.title as value, h.heading
     from (select * from ${newRows}) s
     join date_headings h on h.part = s.place / ${ROWS_PER_PART}
     join ${unmatchedEntries} b on (b.employee_code, b.section, b.title) = (upper(s.employee_code), s.section, s.title)
     where b.from_date is null and strpos(b.details, to_json(h.heading) || ':') > 0`,
    ({ heading }) => message('stored-undated', { heading }),
  );
}

/** Makes `stored_entries`: those that the files could repeat, correct or, with `replace`, remove. */
function fetchStoredEntries(load: Load): Promise<void> {
  const named = replacesBooks(load) ? ['section'] : ['section', 'title'];
  const columnsOf = (row: string) => named.map((column) => `${row}.${column}`).join(', ');
  return createTempTable(
    load,
    'stored_entries',
    `select b.employee_id, b.write_order, k.key as employee_code, b.section, b.title, b.from_date, b.to_date,
       b.from_precision, b.to_precision, b.details::text
     from named_books k join service_book_entries b on b.employee_id = k.id
     where k.stored > 0 and (k.key, ${columnsOf('b')}) in (select upper(s.employee_code), ${columnsOf('s')} from staged_entries s)`,
  );
}

/**
 * A clerk could learn someone's pay by uploading guesses until one counted as unchanged. So all rows whose key
 * is stored are treated alike, whatever their details: left out, or with `overwrite` counted as changed.
 */
async function hideWhatIsStored(load: Load): Promise<void> {
  await findRowsWithStoredKeys(load);
  const count = await countRows(load, 'rows_with_stored_keys');
  if (count === 0 || mayOverwrite(load)) return;
  note(load, message('entries-kept', { count }));
  await load.transaction.script(`
    delete from staged_entries where place in (select place from rows_with_stored_keys); truncate rows_with_stored_keys`);
}

async function applyEntries(load: Load): Promise<void> {
  const { transaction, options } = load;
  const now = options.now.toISOString();
  const sameEntry = '(b.employee_id, b.write_order) = (x.employee_id, x.write_order)';
  await withIndexLookups(load, async () => {
    await transaction.query(`delete from service_book_entries b using removals x where ${sameEntry}`);
    await transaction.query(
      `update service_book_entries b
       set (to_date, from_precision, to_precision, details, updated_at) =
         (x.to_date, x.from_precision, x.to_precision, x.details::json, $1)
       from corrections x where ${sameEntry}`,
      [now],
    );
  });
  // In the order of the index, which also keeps each book together on disk.
  await transaction.query(
    `insert into service_book_entries
       (employee_id, section, title, from_date, to_date, from_precision, to_precision, details, updated_at)
     select k.id, s.section, s.title, s.from_date, s.to_date, s.from_precision, s.to_precision, s.details::json, $1
     from (select * from ${newRows}) s join named_books k on k.key = upper(s.employee_code)
     order by k.id, s.place`,
    [now],
  );
}

const ownersOf = (rows: string) =>
  `select id as employee_id from named_books where key in (select upper(employee_code) from ${rows})`;

const unrepeated = 'staged_entries s where not exists (select from repeated_rows r where r.place = s.place)';
const hasStoredKey = 'exists (select from rows_with_stored_keys x where x.place = s.place)';

const AS_A_CLERK_SEES_IT = {
  added: `${unrepeated} and not ${hasStoredKey}`,
  changed: `${unrepeated} and ${hasStoredKey}`,
  touched: `(${ownersOf('staged_entries')})`,
};

export async function planEntries(load: Load): Promise<Plan> {
  await reportUnknownEmployees(load, 'staged_entries');
  await leaveOutOwnRows(
    load,
    'entries',
    `staged_entries where upper(employee_code) = (select key from known_employees where id = ${CLERK_ID})`,
  );
  await measureBooks(load);
  await reportOversizedRows(load);
  await withIndexLookups(load, () => fetchStoredEntries(load));
  if (load.options.clerk) await hideWhatIsStored(load);
  await findRepeatedRows(load);
  await matchStoredEntries(load);
  await findCorrections(load);
  if (!replacesBooks(load)) {
    await reportCorrections(load);
    await reportEntriesStoredUndated(load);
  }
  await createTempTable(
    load,
    'removals',
    `select employee_id, write_order, employee_code, ${entryBytes('b')} as bytes from ${unmatchedEntries} b
     where ${replacesBooks(load)}
       and not exists (select from corrections c where (c.employee_id, c.write_order) = (b.employee_id, b.write_order))`,
  );
  await reportOversizedBooks(load);

  const plan = {
    added: newRows,
    changed: 'corrections',
    removed: 'removals',
    touched: `(${[newRows, 'corrections', 'removals'].map(ownersOf).join(' union ')})`,
    ...(load.options.clerk && AS_A_CLERK_SEES_IT),
  };
  return {
    ...plan,
    previewed: `(
      select s::text from staged_entries s
      union all select place::text from ${plan.added} union all select r::text from removals r)`,
    apply: () => applyEntries(load),
  };
}
