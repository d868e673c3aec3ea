import { message } from '@employee-records/core/import-messages';
import { employees } from './columns.js';
import {
  CLERK_ID,
  keepLinesOutOfScope,
  leaveOutOwnRows,
  protectClerks,
  reportMovesToClerk,
  reportRowsOutOfScope,
} from '../clerk-limits.js';
import { createTempTable, mayOverwrite, reportRows, type Load, type Plan } from '../load.js';
import { noteConsequences } from './consequences.js';
import { employeesAfter, listKnownEmployees, noteUnequalCodes, reportUnknownEmployees } from './known.js';
import { mergeByKey } from '../merge.js';
import { planRenumberings } from './renumbering.js';

const UNIQUE_FIELDS = ['employee_code', 'auth_subject'];
const PLAIN_FIELDS = ['name', 'designation', 'office', 'department', 'reporting_officer_id', 'active'];
const FIELDS = [...UNIQUE_FIELDS, ...PLAIN_FIELDS];
const fieldsOf = (row: string, fields = FIELDS) => fields.map((field) => `${row}.${field}`).join(', ');

/**
 * Null is an absent column, which keeps the stored value. Empty text is an empty cell, which clears it.
 * A subject that was the code follows a renumbering, and takes the password with it.
 */
const rowsAsEmployees = `
  select m.place, k.id, k.is_new, k.employee_code, m.name, m.designation, m.office, m.department,
    officer.key as officer_key,
    case when m.reporting_officer_code = '' then null else coalesce(officer.id, e.reporting_officer_id) end as reporting_officer_id,
    coalesce(m.active::boolean, e.active, true) as active,
    case
      when upper(coalesce(nullif(m.auth_subject, ''), k.employee_code)) = upper(e.auth_subject) then e.auth_subject
      when m.auth_subject <> '' then m.auth_subject
      when m.auth_subject is null and upper(e.auth_subject) <> upper(e.employee_code) then e.auth_subject
      else k.employee_code
    end as auth_subject
  from merged_employees m
  join known_employees k on k.key = m.key_code
  left join reachable_employees e on e.id = k.id
  left join known_employees officer on officer.key = upper(m.reporting_officer_code)`;

function reportSharedSubjects(load: Load): Promise<void> {
  return reportRows<{ code: string }>(
    load,
    'auth_subject',
    `with subjects as (select place, employee_code, auth_subject from ${employeesAfter} e)
     select * from (
       select place, auth_subject as value, row_number() over same as turn,
         first_value(employee_code) over same as code
       from subjects
       where upper(auth_subject) in (select upper(auth_subject) from subjects group by 1 having count(*) > 1)
       window same as (partition by upper(auth_subject) order by place nulls first)
     ) sharing where turn > 1 and place is not null`,
    ({ code }) => message('shared-subject', { code }),
  );
}

/** Also while the record stays inactive, or the newcomer could take it over in two steps. */
function reportLeaversCodes(load: Load): Promise<void> {
  return reportRows<{ name: string; newName: string }>(
    load,
    'employee_code',
    `select p.place, e.employee_code as value, e.name, p.name as "newName"
     from planned_employees p join reachable_employees e using (id) where not e.active and not same_name(e.name, p.name)`,
    ({ name, newName }) => message('leavers-code', { name, newName }),
  );
}

/** Someone whose code or subject is still another's has their id in its place, until that is given up. */
const addEmployees = `
  insert into employees (id, employee_code, auth_subject, ${PLAIN_FIELDS})
  select p.id, ${UNIQUE_FIELDS.map((field) => `case when ${field}_holder.id is null then p.${field} else p.id::text end`)},
    ${fieldsOf('p', PLAIN_FIELDS)}
  from planned_employees p
  ${UNIQUE_FIELDS.map((field) => `left join employees ${field}_holder on upper(${field}_holder.${field}) = upper(p.${field})`).join(' ')}
  where p.is_new order by p.id`;

const moves = `(${fieldsOf('p', UNIQUE_FIELDS)}) <> (${fieldsOf('e', UNIQUE_FIELDS)})`;

/** Codes and subjects are unique row by row, so those that move are first set aside, and two people can swap. */
const changeEmployees = `
  update employees e
  set ${UNIQUE_FIELDS.map((field) => `${field} = case when p.${field} = e.${field} then e.${field} else e.id::text end`)}
  from planned_employees p where p.id = e.id and ${moves};
  update employees e set (${FIELDS}) = (${fieldsOf('p')})
  from planned_employees p where p.id = e.id and (not p.is_new or ${moves})`;

export async function planEmployees(load: Load): Promise<Plan> {
  await mergeByKey(load, {
    table: 'employees',
    key: { code: 'upper(employee_code)' },
    keyNames: ['employee_code'],
    values: employees.columns.slice(1).map(({ name }) => name),
    codes: ['reporting_officer_code', 'auth_subject', 'previous_code'],
    extra: ['min(employee_code collate "C") collate "default" as employee_code'],
  });
  await planRenumberings(load);
  await listKnownEmployees(load);
  await keepLinesOutOfScope(load);
  await reportUnknownEmployees(load, 'staged_employees', 'reporting_officer_code');
  await noteUnequalCodes(load);
  await createTempTable(load, 'planned_employees', rowsAsEmployees);
  await protectClerks(load);
  await load.transaction.script(`
    delete from planned_employees p using reachable_employees e
    where e.id = p.id and (${fieldsOf('p')}) is not distinct from (${fieldsOf('e')});
    analyze planned_employees (id, is_new)`);
  await leaveOutOwnRows(load, 'employees', `planned_employees where id = ${CLERK_ID}`);
  await reportSharedSubjects(load);
  await reportRowsOutOfScope(load);
  await reportMovesToClerk(load);
  if (!mayOverwrite(load)) await reportLeaversCodes(load);
  await noteConsequences(load);

  return {
    added: 'planned_employees where is_new',
    changed: 'planned_employees where not is_new',
    previewed: `(
      select to_jsonb(p) - '{id, reporting_officer_id}'::text[], (${fieldsOf('e')})
      from planned_employees p left join reachable_employees e using (id))`,
    touched: '(select id as employee_id from planned_employees)',
    apply: () => load.transaction.script(addEmployees),
    finish: () => load.transaction.script(changeEmployees),
  };
}
