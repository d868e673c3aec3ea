import { REMOVE } from '@employee-records/core/typed-values';
import {
  CLERK_ID,
  keepLinesOutOfScope,
  leaveOutOwnRows,
  noteEndedGrants,
  protectClerks,
  reportMovesToClerk,
  reportRowsOutOfScope,
} from '../clerk-limits.js';
import { createTempTable, hasRows, mayOverwrite, type Load, type Plan } from '../load.js';
import { mergeByKey } from '../merge.js';
import { checkPlannedEmployees, leaveOutStoredPeople } from './checks.js';
import { DETAILS, employees, FIELDS, fieldsOf, PLAIN_FIELDS, UNIQUE_FIELDS } from './columns.js';
import { noteConsequences } from './consequences.js';
import { firstLoans, listKnownEmployees, noteUnequalCodes, reportUnknownEmployees } from './known.js';
import { employeeLines } from './lines.js';
import { keepLaterWork, leaveOutFormerCodes, rememberDeskEdits } from './old-files.js';
import { planRenumberings } from './renumbering.js';
import { checkReportingLines, countMovableApplications, moveApplications } from './reporting-lines.js';

/** A download puts an apostrophe before text that a spreadsheet would take for a formula. */
const givenDetail = (name: string) =>
  `case when coalesce(m.${name}, '') in ('', '''' || e.${name}) then e.${name} else m.${name} end as ${name}`;

const givenDate = (name: string, otherwise: string) =>
  `case when m.${name} is null then ${otherwise} else nullif(m.${name}, '${REMOVE}')::date end as ${name}`;

/**
 * Null is an absent column, which keeps the stored value. An empty officer or subject clears it.
 * A subject that was the code follows a renumbering, and takes the password with it.
 * A file that names the usual officer of someone handed over knows nothing of that, while a form ends the loan.
 */
const rowsAsEmployees = ({ options: { today, byForm = false } }: Load) => `
  select m.place, k.id, k.is_new, k.employee_code, ${DETAILS.map(givenDetail)}, officer.key as officer_key,
    case
      when m.reporting_officer_code = '' then null
      when officer.id is null or officer.id = loan.officer_before and not ${byForm} then e.reporting_officer_id
      else officer.id
    end as reporting_officer_id,
    coalesce(loan.officer_before, e.reporting_officer_id) as usual_officer_id,
    ${byForm} and (m.reporting_officer_code, loan.officer_before) is not null as ends_loan,
    coalesce(m.active::boolean, e.active, true) as active,
    ${givenDate('joined_on', 'e.joined_on')},
    ${givenDate('left_on', `case when m.active::boolean and not e.active and e.left_on < '${today}' then null else e.left_on end`)},
    case
      when upper(coalesce(nullif(m.auth_subject, ''), k.employee_code)) = upper(e.auth_subject) then e.auth_subject
      when m.auth_subject <> '' then m.auth_subject
      when m.auth_subject is null and upper(e.auth_subject) <> upper(e.employee_code) then e.auth_subject
      else k.employee_code
    end as auth_subject
  from merged_employees m
  join known_employees k on k.key = m.key_code
  left join reachable_employees e on e.id = k.id
  left join known_employees officer on officer.key = upper(m.reporting_officer_code)
  left join ${firstLoans} loan on loan.employee_id = k.id`;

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
  delete from handover_lines where employee_id in (select id from planned_employees where ends_loan);
  update employees e
  set ${UNIQUE_FIELDS.map((field) => `${field} = case when p.${field} = e.${field} then e.${field} else e.id::text end`)}
  from planned_employees p where p.id = e.id and ${moves};
  update employees e set (${FIELDS}) = (${fieldsOf('p')})
  from planned_employees p where p.id = e.id and (not p.is_new or ${moves})`;

/** Leaves in `planned_employees` only what is to be written, and reports what is wrong with that. */
async function settle(load: Load): Promise<void> {
  const { transaction, options } = load;
  if (!mayOverwrite(load)) await keepLaterWork(load);
  await transaction.script(
    `update planned_employees set active = false where active and left_on < '${options.today}'`,
  );
  await protectClerks(load);
  await transaction.script(`
    delete from planned_employees p using reachable_employees e
    where e.id = p.id and not p.ends_loan and (${fieldsOf('p')}) is not distinct from (${fieldsOf('e')});
    analyze planned_employees (id, is_new)`);
  await leaveOutOwnRows(load, 'employees', `planned_employees where id = ${CLERK_ID}`);
  await checkPlannedEmployees(load);
  await reportRowsOutOfScope(load);
  await reportMovesToClerk(load);
  await checkReportingLines(load);
  await noteConsequences(load);
  await noteEndedGrants(load);
  await countMovableApplications(load);
}

/** Makes `known_employees` and `planned_employees`, which the other plans read. */
export async function planEmployees(load: Load): Promise<Plan> {
  const given = hasRows(load, 'employees');
  await leaveOutStoredPeople(load);
  if (given && !mayOverwrite(load)) await leaveOutFormerCodes(load);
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
  if (load.sheets.some(({ columns }) => 'reporting_officer_code' in columns)) {
    await keepLinesOutOfScope(load);
    await reportUnknownEmployees(load, 'staged_employees', 'reporting_officer_code');
  }
  if (given) await noteUnequalCodes(load);
  await createTempTable(load, 'planned_employees', rowsAsEmployees(load));
  if (given) await settle(load);

  return {
    added: 'planned_employees where is_new',
    changed: 'planned_employees where not is_new',
    previewed: `(
      select to_jsonb(p) - '{id, reporting_officer_id}'::text[], (${fieldsOf('e')})
      from planned_employees p left join reachable_employees e using (id))`,
    changes: employeeLines,
    touched: '(select id as employee_id from planned_employees)',
    apply: () => load.transaction.script(addEmployees),
    async finish() {
      await load.transaction.script(changeEmployees);
      await rememberDeskEdits(load);
      if (load.options.moveApplications) await moveApplications(load);
    },
  };
}
