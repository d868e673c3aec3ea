import { message } from '@employee-records/core/import-messages';
import { numberOf } from '../../applications/rows.js';
import { countRows, createTempTable, type Load, note, reportRows, withIndexLookups } from '../load.js';
import { APPLICATION_NUMBER } from './columns.js';
import { applicationNumberIn, detailValues } from './details.js';
import { finishedEntriesOf } from './finished.js';
import { givesDetail, keepsBooks, replacesBooks } from './options.js';

/** Makes `finished_rows`: the staged rows that give the number of one of that employee's applications. */
function findFinishedRows(load: Load): Promise<void> {
  // Whoever keeps the books may also write in leave that is sanctioned and not yet over.
  const overBy = keepsBooks(load) ? '9999-12-31' : load.options.today;
  const asExported = `s.title in (f.title, f.plain_title) and s.from_date = f.from_date
    and s.to_date is not distinct from f.to_date and ${detailValues('f.details')} @> ${detailValues('s.details')}`;
  return createTempTable(
    load,
    'finished_rows',
    `with numbered as (
       select s.*, k.id as employee_id, ${applicationNumberIn('s.details')} as number
       from staged_entries s join known_employees k on k.key = upper(s.employee_code)
       where ${givesDetail(load, APPLICATION_NUMBER) && !load.options.entryForm?.entry} and s.section in ('leave', 'tour')),
     people as (select e.* from employees e where id in (select employee_id from numbered)),
     applied as (
       select e.id as employee_id, a.* from people e,
         lateral (select kind::text as section, ${numberOf('a')} as number from applications a where employee_id = e.id) a),
     finished as (select f.*, "${APPLICATION_NUMBER}" as number from people e, lateral (${finishedEntriesOf(overBy)}) f)
     select s.place, employee_id, number, f.entered_as, f.corrected, f.details is not null as belongs,
       f.plain_title, f.title, f.from_date, f.to_date, f.details,
       ${!keepsBooks(load)} or ${!replacesBooks(load)} and (${asExported}) is true as as_exported
     from numbered s join applied using (employee_id, section, number) left join finished f using (employee_id, section, number)`,
  );
}

/** Drops the rows of leave that does not go in the book, and all but one row of each application. */
async function dropRowsNotToEnter(load: Load): Promise<void> {
  const count = await countRows(load, 'finished_rows where not belongs');
  if (count > 0) note(load, message('finished-left-out', { count }));
  await load.transaction.script(`
    with dropped as (
      delete from finished_rows f using (
        select place, row_number() over (partition by employee_id, number order by as_exported desc, place) as turn
        from finished_rows) ranked
      where ranked.place = f.place and (turn > 1 or not belongs) returning f.place)
    delete from staged_entries where place in (table dropped)`);
}

/**
 * A finished leave or tour goes in once, by whichever route: its row takes the title and date of the entry that it
 * already has. A clerk who does not keep the books can give no other rows, and nothing of her own in these.
 */
export async function settleFinishedRows(load: Load): Promise<void> {
  await findFinishedRows(load);
  if (!keepsBooks(load)) {
    const others = 'staged_entries s where not exists (select from finished_rows f where f.place = s.place)';
    await reportRows(
      load,
      'section',
      `select place, section as value from ${others} order by place limit 1`,
      () => message('needs-books'),
    );
    await load.transaction.script(`delete from ${others}`);
  }
  if ((await countRows(load, 'finished_rows')) === 0) return;
  await dropRowsNotToEnter(load);
  await load.transaction.script(`
    update staged_entries s
    set (title, from_date, from_precision, to_date, to_precision, details) =
      (f.title, f.from_date, 'day', f.to_date, 'day', f.details)
    from finished_rows f where f.place = s.place and f.as_exported;

    update staged_entries s set title = f.title
    from finished_rows f where f.place = s.place and s.title = f.plain_title and s.title <> f.title`);
  await withIndexLookups(load, () =>
    load.transaction.script(`
    update staged_entries s set (title, from_date, from_precision) = (b.title, b.from_date, b.from_precision)
    from finished_rows f join service_book_entries b on (b.employee_id, b.write_order) = (f.employee_id, f.entered_as)
    where f.place = s.place`),
  );
}
