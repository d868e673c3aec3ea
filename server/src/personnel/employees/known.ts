import { message } from '@employee-records/core/import-messages';
import { idLiteral, scopesHolding } from '../../accounts/scope.js';
import { firstFewOf, createTempTable, hasRows, note, reportRows, type Load } from '../load.js';

export const withoutZeros = (code: string) => `ltrim(${code}, '0')`;

const NAMED_CODES = [
  ...['employee_code', 'reporting_officer_code', 'previous_code', 'auth_subject'].map(
    (column) => `select ${column} from staged_employees`,
  ),
  ...['openings', 'credits', 'entries'].map((table) => `select distinct employee_code from staged_${table}`),
].join(' union ');

/**
 * Makes `named_employees`: the clerk, the stored people whom the rows may mean, and everyone above those, which
 * is all it takes to tell a scope or a loop. `reachable_employees` has those of them who are in scope. Later steps
 * read it in place of `employees`, so that someone outside the scope is the same as a code that nobody has.
 */
export async function findNamedEmployees(load: Load): Promise<void> {
  const { clerk } = load.options;
  await createTempTable(load, 'named_codes', `select upper(code) as key from (${NAMED_CODES}) given (code)`);
  await createTempTable(
    load,
    'named_employees',
    `with recursive meant as (
       select id from employees
       where ${withoutZeros('upper(employee_code)')} in (select ${withoutZeros('key')} from named_codes)
       union select id from employees where upper(auth_subject) in (table named_codes)
       ${clerk ? `union select ${idLiteral(clerk.id)}` : ''}),
     above (id) as (
       (table meant union select officer_before from handover_lines where employee_id in (table meant))
       union select (select reporting_officer_id from employees where id = above.id) from above)
     select * from employees where id = any(array(table above))`,
  );
  await createTempTable(
    load,
    'reachable_employees',
    `select * from named_employees ${clerk?.scope ? `where id in (${clerk.scope('named_employees')})` : ''}`,
  );
}

/** SQL that holds for the id of a stored person in scope, for the few whom the rows do not name. */
export const inScope = ({ options: { clerk } }: Load, id: string): string =>
  clerk?.scope
    ? `(select under_id from clerks where employee_id = ${idLiteral(clerk.id)}) = any(${scopesHolding(id)})`
    : 'true';

const AFTER = 'id, employee_code, name, reporting_officer_id, active, auth_subject';

/** One row for each person who is handed over, whose `officer_before` is their usual officer. */
export const firstLoans =
  '(select distinct on (employee_id) * from handover_lines order by employee_id, write_order)';

/** The planned rows `p` of people who are stored, as `e`. */
export const changedEmployees = 'planned_employees p join reachable_employees e using (id)';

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
       select id, coalesce(r.employee_code, e.employee_code) as employee_code, e.name
       from reachable_employees e left join renumberings r using (id))
     select upper(employee_code) as key, id, employee_code, name, false as is_new from stored
     union all
     select key_code, gen_random_uuid(), employee_code, name, true from merged_employees m
     where not exists (select from stored where upper(employee_code) = m.key_code)`,
  );
  if (!hasRows(load, 'employees')) return;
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
  const { byForm, clerk } = load.options;
  if (byForm) return;
  const stored = clerk?.scope
    ? ''
    : 'union all select employee_code from employees e where not exists (select from renumberings r where r.id = e.id)';
  const codes = await firstFewOf(
    load,
    `select min(key) from (select key from known_employees ${stored}) code
     where key ~ '^[0-9]+$' and exists (select from known_employees where is_new and key ~ '^[0-9]+$')
     group by length(key)`,
  );
  if (codes.length > 1) note(load, message('unequal-codes', { codes }));
}
