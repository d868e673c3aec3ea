import { countRows, keepAs, reportRows, type Load, type Plan } from './context.js';
import { listKnownEmployees, noteUnequalCodes, reportUnknownEmployees } from './known-employees.js';
import { mergeByKey } from './merge.js';

const FIELDS = [
  'name',
  'designation',
  'office',
  'department',
  'reporting_officer_id',
  'active',
  'auth_subject',
];
const fieldsOf = (row: string) => FIELDS.map((field) => `${row}.${field}`).join(', ');

/** Null is an absent column, which keeps the stored value. Empty text is an empty cell, which clears it. */
const employeesAfterImport = `
  select m.place, k.id, k.is_new, k.employee_code, m.name, m.designation, m.office, m.department,
    case when m.reporting_officer_code is null then e.reporting_officer_id else officer.id end as reporting_officer_id,
    coalesce(m.active::boolean, e.active, true) as active,
    case
      when upper(coalesce(nullif(m.auth_subject, ''), k.employee_code)) = upper(e.auth_subject) then e.auth_subject
      when m.auth_subject = '' then k.employee_code
      else coalesce(m.auth_subject, e.auth_subject, k.employee_code)
    end as auth_subject
  from merged_employees m
  join known_employees k on k.key = m.key_code
  left join employees e on e.id = k.id
  left join known_employees officer on officer.key = upper(m.reporting_officer_code)`;

function reportSharedSubjects(load: Load): Promise<void> {
  return reportRows<{ other: string }>(
    load,
    'auth_subject',
    `with subjects as (
       select place, employee_code, auth_subject from planned_employees
       union all
       select null, employee_code, auth_subject from employees e
       where not exists (select from planned_employees p where p.id = e.id)
     )
     select * from (
       select place, auth_subject as value, row_number() over same as turn,
         first_value(employee_code) over same as other
       from subjects
       where upper(auth_subject) in (select upper(auth_subject) from subjects group by 1 having count(*) > 1)
       window same as (partition by upper(auth_subject) order by place nulls first)
     ) sharing where turn > 1 and place is not null`,
    ({ other }) => `This auth_subject is used twice: employee ${other} has it too.`,
  );
}

export async function planEmployees(load: Load): Promise<Plan> {
  await mergeByKey(load, {
    table: 'employees',
    key: { code: 'upper(employee_code)' },
    values: [
      'name',
      'designation',
      'office',
      'department',
      'reporting_officer_code',
      'active',
      'auth_subject',
    ],
    codes: ['reporting_officer_code', 'auth_subject'],
    extra: ['min(employee_code collate "C") collate "default" as employee_code'],
    subject: 'employee',
  });
  await listKnownEmployees(load);
  await reportUnknownEmployees(load, 'staged_employees', 'reporting_officer_code', 'officer');
  await noteUnequalCodes(load);
  await keepAs(
    load,
    'planned_employees',
    `select p.* from (${employeesAfterImport}) p left join employees e on e.id = p.id
     where p.is_new or (${fieldsOf('p')}) is distinct from (${fieldsOf('e')})`,
  );
  await reportSharedSubjects(load);

  return {
    added: await countRows(load, 'planned_employees where is_new'),
    changed: await countRows(load, 'planned_employees where not is_new'),
    // Subjects are unique row by row, so those that move are first set aside, and two people can swap.
    apply: () =>
      load.transaction.script(`
        update employees e set auth_subject = e.id from planned_employees p
        where p.id = e.id and p.auth_subject <> e.auth_subject;
        update employees e set (${FIELDS.join(', ')}) = (${fieldsOf('p')}) from planned_employees p where p.id = e.id;
        insert into employees (id, employee_code, ${FIELDS.join(', ')})
        select id, employee_code, ${fieldsOf('p')} from planned_employees p where is_new order by id`),
  };
}
