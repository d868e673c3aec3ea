import { message } from '@employee-records/core/import-messages';
import { Refused } from '../../refused.js';
import { entryBytes } from '../../service-book/size.js';
import { CLERK_ID, leaveOutOwnRows } from '../clerk-limits.js';
import { reportUnknownEmployees } from '../employees/known.js';
import {
  countRows,
  createTempTable,
  type Load,
  type Plan,
  reportRows,
  ROWS_PER_PART,
  withIndexLookups,
} from '../load.js';
import { attributeChanges } from './attribute.js';
import { mergedDetails } from './details.js';
import { settleFinishedRows } from './finished-rows.js';
import { findLikenesses } from './likeness.js';
import { measureBooks, reportOversizedBooks, reportOversizedRows } from './limits.js';
import {
  findRepeatedRows,
  isEntry,
  keepsEndDate,
  matchStoredEntries,
  newRows,
  plainTitle,
  STORED_COLUMNS,
  titleOf,
  unmatchedEntries,
} from './matching.js';
import { keepsBooks, type NamedEntry, replacesBooks } from './options.js';
import { previewLines, readBookReport } from './preview.js';

/**
 * Makes `stored_entries`: those that the files could repeat, correct or, with `replace`, remove. Only the entry's own
 * columns are looked for, or the planner may first pair every entry with every row of its title.
 */
function fetchStoredEntries(load: Load): Promise<void> {
  const columnsOf = (row: string) =>
    replacesBooks(load) ? `${row}.section` : `${row}.section, ${plainTitle(row)}`;
  return createTempTable(
    load,
    'stored_entries',
    `select ${STORED_COLUMNS} from named_books k join service_book_entries b on b.employee_id = k.id
     where k.stored > 0 and (b.employee_id, ${columnsOf('b')}) in (
       select n.id, ${columnsOf('s')} from staged_entries s join named_books n on n.key = upper(s.employee_code))`,
  );
}

/** Makes `stored_entries` of the one entry that a form is about, which must be as the clerk saw it. */
async function fetchNamedEntry(load: Load, { employeeId, id, updatedAt }: NamedEntry): Promise<void> {
  await load.transaction.query(
    `create temp table stored_entries on commit drop as
     select ${STORED_COLUMNS} from named_books k join service_book_entries b on b.employee_id = k.id
     where (b.employee_id, b.id, b.updated_at) = ($employeeId::uuid, $id::uuid, $updatedAt::timestamptz)
     order by write_order limit 1 ${load.options.dryRun ? '' : 'for update of b'}`,
    { employeeId, id, updatedAt },
  );
  if ((await countRows(load, 'stored_entries')) === 0) throw new Refused({ code: 'entry-changed' });
}

/** The row of a form that strikes out only says whose entry it is. */
async function dropFormRow({ transaction, sheets }: Load): Promise<void> {
  await transaction.script('truncate staged_entries');
  for (const sheet of sheets) sheet.rows = 0;
}

/** Makes `corrections`: each corrected entry as it will be. A row changes only what it gives. */
async function planCorrections(load: Load): Promise<void> {
  const entry = load.options.entryForm?.entry;
  const chosen = (keep: string, end: string) =>
    [`${end}_date`, `${end}_precision`].map(
      (column) => `case when ${keep} then b.${column} else s.${column} end as ${column}`,
    );
  // Nothing that was someone else's may stay behind in the entry. A form shows all of it, and so needs no such rule.
  const outright = `(${replacesBooks(load)} or ${!entry} and l.answer = 'misfiled')`;
  const keepsStart = `${!entry} and not ${outright} and s.from_date is null`;
  // Leave that was cancelled altogether has no end date, and its row says so.
  const keepsEnd = `${keepsEndDate(load)} and l.alike_in is not null and l.answer <> 'misfiled'`;
  const details = `case when ${outright} then s.details else ${mergedDetails('b.details', 's.details', 'removed')} end`;
  const said = (row: string) =>
    `(${row}.section, ${row}.title, ${row}.from_date, ${row}.from_precision, ${row}.to_date, ${row}.to_precision,
      meaning_of_details(${row}.details))`;
  await load.transaction.query(
    `create temp table corrections on commit drop as
     select l.place, b.employee_id, b.employee_code, b.write_order, b.digest, l.answer = 'misfiled' as misfiled,
       c.*, ${entryBytes('c')} - ${entryBytes('b')} as growth
     from likenesses l join staged_entries s using (place) join stored_entries b on ${isEntry('l', 'b')},
       (select $removed::text[] as removed) form,
       lateral (
         select s.section, s.title, ${chosen(keepsStart, 'from')}, ${chosen(keepsEnd, 'to')},
           ${details} as details) c
     where l.answer <> 'another' and ${said('c')} is distinct from ${said('b')}`,
    { removed: entry?.removeDetails ?? [] },
  );
  await load.transaction.script('analyze corrections');
  await reportRows(
    load,
    'from_date',
    'select place, from_date::text as value from corrections where to_date < from_date',
    () => message('starts-after-end'),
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
     join ${unmatchedEntries} b on (${titleOf('b')}) = (${titleOf('s')})
     where b.from_date is null and strpos(b.details, to_json(h.heading) || ':') > 0`,
    ({ heading }) => message('stored-undated', { heading }),
  );
}

async function applyEntries(load: Load): Promise<void> {
  const { transaction, options } = load;
  const { clerk, now, book, entryForm } = options;
  const reason = (entryForm?.entry ?? book)?.reason;
  const attribute = (misfiled = false) =>
    attributeChanges(transaction, { clerkId: clerk?.id, now, reason, misfiled });
  await withIndexLookups(load, async () => {
    await attribute(entryForm?.entry?.misfiled);
    await transaction.query(`delete from service_book_entries b using removals x where ${isEntry('b', 'x')}`);
    for (const misfiled of [false, true]) {
      await attribute(misfiled);
      // A form knows an entry's version by its date, so that moves on even within one millisecond.
      await transaction.query(
        `update service_book_entries b
         set (section, title, from_date, to_date, from_precision, to_precision, details, updated_at) =
           (x.section, x.title, x.from_date, x.to_date, x.from_precision, x.to_precision, x.details::json,
            greatest($now, b.updated_at + interval '1 millisecond'))
         from corrections x where ${isEntry('b', 'x')} and x.misfiled = $misfiled`,
        { now: now.toISOString(), misfiled },
      );
    }
  });
  // In the order of the index, which also keeps each book together on disk.
  await transaction.query(
    `insert into service_book_entries
       (employee_id, section, title, from_date, to_date, from_precision, to_precision, details, updated_at)
     select k.id, s.section, s.title, s.from_date, s.to_date, s.from_precision, s.to_precision, s.details::json, $now
     from (select * from ${newRows}) s join named_books k on k.key = upper(s.employee_code)
     order by k.id, s.place`,
    { now: now.toISOString() },
  );
}

const ownersOf = (rows: string) =>
  `select id as employee_id from named_books where key in (select upper(employee_code) from ${rows})`;

export async function planEntries(load: Load): Promise<Plan> {
  const { clerk, entryForm } = load.options;
  const named = entryForm?.entry;
  await reportUnknownEmployees(load, 'staged_entries');
  await leaveOutOwnRows(
    load,
    'entries',
    `staged_entries where upper(employee_code) = (select key from known_employees where id = ${CLERK_ID})`,
  );
  await settleFinishedRows(load);
  await measureBooks(load);
  await reportOversizedRows(load);
  await withIndexLookups(load, () => (named ? fetchNamedEntry(load, named) : fetchStoredEntries(load)));
  if (named?.strike) await dropFormRow(load);
  await findRepeatedRows(load);
  await matchStoredEntries(load);
  await findLikenesses(load);
  await planCorrections(load);
  if (!replacesBooks(load) && !entryForm) await reportEntriesStoredUndated(load);
  await createTempTable(
    load,
    'removals',
    `select * from ${unmatchedEntries} b
     where ${replacesBooks(load) || Boolean(named)} and not exists (select from likenesses l where ${isEntry('l', 'b')})`,
  );
  await reportOversizedBooks(load);
  if (clerk?.books) load.report.book = await readBookReport(load);

  return {
    added: newRows,
    changed: 'corrections',
    removed: 'removals',
    changes: previewLines(load),
    touched: `(${[newRows, 'corrections', 'removals'].map(ownersOf).join(' union ')})`,
    previewed: `(
      select ${keepsBooks(load) ? 's' : '(place, employee_code, to_date)'}::text from staged_entries s
      union all select place::text from ${newRows}
      union all select (place, digest, misfiled)::text from corrections
      union all select digest::text from removals)`,
    apply: () => applyEntries(load),
  };
}
