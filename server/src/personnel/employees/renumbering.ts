import { message } from '@employee-records/core/import-messages';
import { createTempTable, mayOverwrite, reportRows, type Load } from '../load.js';
import { inScope } from './known.js';

/**
 * Makes `renumberings`, the new code of each person whom `previous_code` moves. A file may be loaded again
 * after its old codes have gone to others, so a row whose new code already has its name has been done.
 * Without names that cannot be told, so such a row never takes a code that is in use.
 */
export async function planRenumberings(load: Load): Promise<void> {
  const { transaction, sheets, options } = load;
  if (!sheets.some(({ columns }) => 'previous_code' in columns))
    return createTempTable(load, 'renumberings', 'select id, employee_code from reachable_employees limit 0');
  await createTempTable(
    load,
    'asked_renumberings',
    `select m.place, m.employee_code, m.previous_code, nullif(m.name, '') as name, previous.id, previous.name as previous_name,
       holder.id as holder_id, holder.name as holder_name
     from merged_employees m
     left join reachable_employees previous on upper(previous.employee_code) = upper(m.previous_code)
     left join reachable_employees holder on upper(holder.employee_code) = m.key_code
     where upper(m.previous_code) <> m.key_code
       and (${Boolean(options.byForm)} or holder.id is null or same_name(previous.name, m.name)
         or not coalesce(same_name(holder.name, nullif(m.name, '')), previous.id is null))`,
  );
  await createTempTable(
    load,
    'renumberings',
    'select distinct on (id) id, employee_code from asked_renumberings where id is not null order by id, place',
  );
  const faultsBefore = load.faults.count;
  if (load.readInFull) {
    await reportRows(
      load,
      'previous_code',
      'select place, previous_code as value from asked_renumberings where id is null and holder_id is null',
      () => message('unknown-previous-code'),
    );
  }
  await reportRows<{ name: string }>(
    load,
    'employee_code',
    `select place, employee_code as value, holder_name as name from asked_renumberings a
     where same_name(holder_name, coalesce(a.name, holder_name))
       or (holder_id is not null and holder_id not in (select id from renumberings))`,
    ({ name }) => message('code-taken', { name }),
  );
  await reportRows(
    load,
    'previous_code',
    `select a.place, a.previous_code as value from asked_renumberings a
     join renumberings r using (id) left join merged_employees m on m.key_code = upper(a.previous_code)
     where r.employee_code <> a.employee_code or (m.previous_code is null and same_name(m.name, a.previous_name))`,
    () => message('previous-code-twice'),
  );
  // Two people under one code would only give further faults that say the same.
  if (load.faults.count > faultsBefore) return transaction.script('delete from renumberings');

  if (mayOverwrite(load)) return;
  await reportRows<{ name: string; code: string }>(
    load,
    'previous_code',
    `select a.place, a.previous_code as value, a.previous_name as name, min(e.employee_code) as code
     from asked_renumberings a join employees e on lower(e.name) = lower(a.name)
     where not same_name(a.previous_name, a.name) and ${inScope(load, 'e.id')} group by 1, 2, 3`,
    ({ name, code }) => message('previous-code-of-another', { name, code }),
  );
}
