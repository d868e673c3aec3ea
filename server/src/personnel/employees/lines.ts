import type { Change, ChangedEmployee } from '@employee-records/core/import-messages';
import { LIMITS } from '../limits.js';
import { changedFields } from '../preview.js';
import { DETAILS } from './columns.js';
import { EFFECTS } from './consequences.js';

const plain = (names: string[]) =>
  Object.fromEntries(names.map((name): [string, [string, string]] => [name, [`e.${name}`, `p.${name}`]]));

/** Empty for an officer outside the scope. */
const officerCode = (row: string, officer: string) =>
  `case when ${row}.reporting_officer_id is not null then coalesce(${officer}.employee_code, '') end`;

/** A new person's line already bears their code and name, and that they are active goes without saying. */
const fields = changedFields({
  employee_code: ['coalesce(e.employee_code, p.employee_code)', 'p.employee_code'],
  name: ['coalesce(e.name, p.name)', 'p.name'],
  ...plain(DETAILS.filter((name) => name !== 'name')),
  reporting_officer_code: [
    officerCode('e', 'former'),
    officerCode('p', 'officer'),
    'former.name',
    'officer.name',
  ],
  active: ['coalesce(e.active, true)', 'p.active'],
  auth_subject: ['nullif(e.auth_subject, e.employee_code)', 'nullif(p.auth_subject, p.employee_code)'],
  ...plain(['joined_on', 'left_on']),
});

const effect = Object.entries(EFFECTS).map(
  ([code, condition]) =>
    `when ${condition} then json_build_object('code', '${code}', 'values', json_build_object('name', p.name))`,
);

export const employeeLines = `
  select p.place, case when p.is_new then 'added' else 'changed' end, p.id, p.employee_code, p.name, null,
    ${fields}, case ${effect.join(' ')} end
  from planned_employees p left join reachable_employees e using (id)
  left join known_employees former
    on former.id = case when p.ends_loan and p.reporting_officer_id <> p.usual_officer_id
      then p.usual_officer_id else e.reporting_officer_id end
  left join known_employees officer on officer.id = p.reporting_officer_id`;

/** The lines in the shape that `import --json` documents. */
export function asChangedEmployees(lines: Change[]): ChangedEmployee[] {
  const people = lines
    .filter(({ table }) => table === 'employees')
    .map(({ employeeCode, name, change, fields }) => ({
      employeeCode: employeeCode ?? '',
      name,
      isNew: change === 'added',
      changes: fields.map(({ field: column, before, after }) =>
        column === 'active'
          ? { column, before: change === 'added' ? null : before === 'true', after: after === 'true' }
          : { column, before, after },
      ),
    }));
  return people.sort((one, other) => Number(one.isNew) - Number(other.isNew)).slice(0, LIMITS.listed);
}
