import { message } from '@employee-records/core/import-messages';
import { firstFewOf, createTempTable, note, reportRows, type Load } from '../load.js';

export const withoutZeros = (code: string) => `ltrim(${code}, '0')`;

const AFTER = 'id, employee_code, name, reporting_officer_id, active, auth_subject';

/** Everyone within reach, as `planned_employees` would leave them. `place` is null for those it does not change. */
export const employeesAfter = `(
  select place, ${AFTER} from planned_employees
  union all
  select null, ${AFTER} from reachable_employees e where not exists (select from planned_employees p where p.id = e.id))`;

/** Makes `known_employees`: everyone within reach who will exist after the import, by upper-cased code. */
export async function listKnownEmployees(load: Load): Promise<void> {
  await createTempTable(
    load,
    'known_employees',
    `with stored as (
       select id, coalesce(r.employee_code, e.employee_code) as employee_code
       from reachable_employees e left join renumberings r using (id))
     select upper(employee_code) as key, id, employee_code, false as is_new from stored
     union all
     select key_code, gen_random_uuid(), employee_code, true from merged_employees m
     where not exists (select from stored where upper(employee_code) = m.key_code)`,
  );
  await reportRows<{ code: string }>(
    load,
    'employee_code',
    `select m.place, m.employee_code as value, min(stored.employee_code) as code
     from merged_employees m
     join known_employees k on k.key = m.key_code and k.is_new
     join known_employees stored on ${withoutZeros('stored.key')} = ${withoutZeros('k.key')} and not stored.is_new
     group by 1, 2`,
    ({ code }) => message('new-but-for-zeros', { code }),
  );
}

/** Reports the codes in a staged column that belong to nobody within reach. */
export async function reportUnknownEmployees(load: Load, table: string, column = 'employee_code') {
  if (!load.readInFull) return;
  await reportRows<{ code: string | null }>(
    load,
    column,
    `select distinct place, ${column} as value, alike.code
     from ${table} s
     left join (select ${withoutZeros('key')} as stem, min(employee_code) as code from known_employees group by 1) alike
       on alike.stem = ${withoutZeros(`upper(s.${column})`)}
     where s.${column} <> '' and not exists (select from known_employees k where k.key = upper(s.${column}))`,
    ({ code }) =>
      code === null
        ? message(column === 'employee_code' ? 'unknown-employee' : 'unknown-officer')
        : message('unknown-but-for-zeros', { code }),
  );
}

/** Not a fault, because some departments do number their staff 1, 2, … 100. */
export async function noteUnequalCodes(load: Load): Promise<void> {
  const codes = await firstFewOf(
    load,
    `select min(key) from known_employees
     where key ~ '^[0-9]+$' and exists (select from known_employees where is_new and key ~ '^[0-9]+$')
     group by length(key)`,
  );
  if (codes.length > 1) note(load, message('unequal-codes', { codes }));
}
