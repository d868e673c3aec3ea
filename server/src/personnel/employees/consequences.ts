import { dateInIndia } from '@employee-records/core';
import type { ChangedEmployee, EmployeeColumn, EmployeeValue } from '@employee-records/core/import-messages';
import { LIMITS } from '../limits.js';
import { countRows, named, notePeople, withIndexLookups, type Load } from '../load.js';
import { employeesAfter } from './known.js';

const changed = 'planned_employees p join reachable_employees e using (id)';
const leavers = `(select p.* from ${changed} where e.active and not p.active) leaver`;

async function noteLiveApplications(load: Load): Promise<void> {
  const today = dateInIndia(load.options.now);
  const isLive = `(a.status = 'pending' or (a.status = 'approved' and a.to_date >= '${today}'))`;
  await notePeople(
    load,
    'leavers-applications',
    `select ${named('leaver')} from ${leavers} join applications a on a.employee_id = leaver.id and ${isLive}`,
  );
  await notePeople(
    load,
    'waiting-with-leaver',
    `select ${named('e')} from ${leavers} join applications a on a.approver_id = leaver.id and ${isLive}
     join reachable_employees e on e.id = a.employee_id`,
  );
}

/** Says who changes name or code, who can no longer apply, and whose applications are left open. */
export async function noteConsequences(load: Load): Promise<void> {
  await notePeople(
    load,
    'renamed',
    `select ${named('e')} || ' → ' || p.name from ${changed} where e.active and p.active and not same_name(e.name, p.name)`,
  );
  await notePeople(
    load,
    'renumbered',
    `select e.employee_code || ' → ' || ${named('p')} from ${changed} where e.employee_code <> p.employee_code`,
  );
  await notePeople(load, 'leavers', `select ${named('leaver')} from ${leavers}`);
  await notePeople(
    load,
    'reports-to-self',
    `select ${named('p')} from planned_employees p where active and reporting_officer_id = id`,
  );
  await notePeople(
    load,
    'officer-cleared',
    `select ${named('p')} from ${changed}
     where p.active and p.reporting_officer_id is null and e.reporting_officer_id is not null`,
  );
  await notePeople(
    load,
    'officer-left',
    `select ${named('staff')} from ${employeesAfter} staff join ${employeesAfter} officer on officer.id = staff.reporting_officer_id
     where staff.active and not officer.active and coalesce(staff.place, officer.place) is not null`,
  );
  if ((await countRows(load, leavers)) > 0) await withIndexLookups(load, () => noteLiveApplications(load));
}

type Fields = Record<EmployeeColumn, EmployeeValue>;

const fieldsOf = (row: string) => `json_build_object(
  ${['employee_code', 'name', 'designation', 'office', 'department'].map((field) => `'${field}', ${row}.${field}`)},
  'reporting_officer_code', ${row}_officer.employee_code, 'active', ${row}.active,
  'auth_subject', nullif(${row}.auth_subject, ${row}.employee_code))`;

export async function listChangedEmployees(load: Load): Promise<ChangedEmployee[]> {
  const rows = await load.transaction.query<{ isNew: boolean; before: Fields; after: Fields }>(
    `select p.is_new as "isNew", ${fieldsOf('e')} as before, ${fieldsOf('p')} as after
     from (select * from planned_employees order by is_new, place limit ${LIMITS.listed}) p
     left join reachable_employees e using (id)
     left join known_employees e_officer on e_officer.id = e.reporting_officer_id
     left join known_employees p_officer on p_officer.id = p.reporting_officer_id
     order by p.is_new, p.place`,
  );
  return rows.map(({ isNew, before, after }) => {
    const { employee_code, name } = after;
    const goesWithoutSaying = isNew ? { ...before, employee_code, name, active: true } : before;
    const columns = (Object.keys(after) as EmployeeColumn[]).filter(
      (column) => after[column] !== goesWithoutSaying[column],
    );
    const changes = columns.map((column) => ({ column, before: before[column], after: after[column] }));
    return { employeeCode: String(employee_code), name: String(name), isNew, changes };
  });
}
