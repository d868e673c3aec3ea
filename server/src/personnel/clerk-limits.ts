import { message } from '@employee-records/core/import-messages';
import { beyondReach } from '../accounts/reach.js';
import { countRows, createTempTable, named, note, notePeople, reportRows, type Load } from './load.js';
import { employeesAfter, withoutZeros } from './employees/known.js';

/** The database records this setting as who stated an opening. It is empty for the command line. */
export const CLERK_ID = `nullif(current_setting('employee_records.clerk_id'), '')::uuid`;

function reportDepartmentWide(load: Load): void {
  for (const { part, table, columns } of load.sheets) {
    if (table === 'leave_types' || table === 'holidays')
      load.faults.add(part, message('table-needs-all', { table }));
    if ('auth_subject' in columns) {
      load.faults.add(part, { column: 'auth_subject', ...message('column-needs-all') });
    }
  }
}

/**
 * The line from the head of a scope upwards is not this clerk's to change. Nor, by a file that may know nothing of
 * it, is that of someone handed over to an outsider. A form may take such a person back.
 */
export async function keepLinesOutOfScope(load: Load): Promise<void> {
  if (!load.options.clerk?.scope) return;
  const takenBack = load.options.byForm
    ? `s.reporting_officer_code <> '' and e.id in (select employee_id from handover_lines)`
    : 'false';
  const heads = `known_employees k join reachable_employees e using (id)
    left join named_employees officer on officer.id = e.reporting_officer_id
    where k.key = s.key_code and not exists (select from reachable_employees inside where inside.id = officer.id)
      and not (${takenBack})`;
  await notePeople(
    load,
    'officer-kept',
    `select ${named('e')} from merged_employees s, ${heads}
       and upper(s.reporting_officer_code) <> upper(coalesce(officer.employee_code, ''))`,
  );
  await load.transaction.script(`
    with kept as (update merged_employees s set reporting_officer_code = null from ${heads} returning key_code)
    update staged_employees set reporting_officer_code = null where upper(employee_code) in (table kept)`);
}

/** Leaves out of the staged rows a renumbering of someone whose account is beyond the clerk's reach. */
async function keepGuardedCodes(load: Load, clerkId: string): Promise<void> {
  const renumbers = `upper(e.employee_code) = upper(s.previous_code)
    and upper(s.employee_code) <> upper(s.previous_code) and e.id in (${beyondReach(clerkId, 'account', load.options.now)})`;
  await notePeople(
    load,
    'clerks-kept',
    `select ${named('e')} from staged_employees s, reachable_employees e where ${renumbers}`,
  );
  await load.transaction.script(
    `delete from staged_employees s using reachable_employees e where ${renumbers}`,
  );
}

/** Tells the database who is writing, and takes out of the staged rows what is not this clerk's to give. */
export async function limitToScope(load: Load): Promise<void> {
  const { transaction } = load;
  const { clerk } = load.options;
  await transaction.query(`select set_config('employee_records.clerk_id', $id, true)`, {
    id: clerk?.id ?? '',
  });
  if (!clerk) return;
  if (clerk.scope) {
    reportDepartmentWide(load);
    await transaction.script(`
      delete from staged_leave_types; delete from staged_holidays;
      update staged_employees set auth_subject = null where auth_subject is not null`);
  }
  if (load.sheets.some(({ columns }) => 'previous_code' in columns)) await keepGuardedCodes(load, clerk.id);
}

/** Removes the rows that would change the clerk's own records, and says so. */
export async function leaveOutOwnRows(
  load: Load,
  table: 'employees' | 'openings' | 'credits' | 'entries',
  rows: string,
) {
  if (!load.options.clerk || (await countRows(load, rows)) === 0) return;
  await load.transaction.script(`delete from ${rows}`);
  note(load, message('own-rows', { table }));
}

/** For each act, the columns of `planned_employees` that it covers, with SQL for their unchanged values. */
const GUARDED_COLUMNS = [
  {
    act: 'account',
    unchanged: { active: 'e.active', auth_subject: 'e.auth_subject', left_on: 'e.left_on' },
    code: 'clerks-kept',
  },
  {
    act: 'officer',
    unchanged: { reporting_officer_id: 'e.reporting_officer_id', ends_loan: 'false' },
    code: 'line-above-kept',
  },
] as const;

/** Puts back in `planned_employees` what the clerk may not change of others. The clerk's own row goes whole, later. */
export async function protectClerks(load: Load): Promise<void> {
  const { clerk, now } = load.options;
  if (!clerk) return;
  for (const { act, unchanged, code } of GUARDED_COLUMNS) {
    const [columns, values] = [Object.keys(unchanged), Object.values(unchanged)];
    const changes = `e.id = p.id and e.id <> ${CLERK_ID} and e.id in (${beyondReach(clerk.id, act, now)})
      and (${columns.map((column) => `p.${column}`)}) is distinct from (${values})`;
    await notePeople(
      load,
      code,
      `select ${named('e')} from planned_employees p, reachable_employees e where ${changes}`,
    );
    await load.transaction.script(
      `update planned_employees p set (${columns}) = (${values}) from reachable_employees e where ${changes}`,
    );
  }
}

/** The database ends these grants when the rows are written. */
export function noteEndedGrants(load: Load): Promise<void> {
  return notePeople(
    load,
    'grant-ends',
    `select ${named('p')} from planned_employees p join clerks c on c.employee_id = p.id
     where not p.active or is_transferred(c, p.office, p.reporting_officer_id)`,
  );
}

/** An officer reads reasons and decides, so a clerk does not move anyone under themselves. */
export async function reportMovesToClerk(load: Load): Promise<void> {
  if (!load.options.clerk) return;
  await reportRows(
    load,
    'reporting_officer_code',
    `select p.place, p.officer_key as value from planned_employees p join reachable_employees e using (id)
     where p.reporting_officer_id = ${CLERK_ID} and e.reporting_officer_id is distinct from ${CLERK_ID}`,
    () => message('clerk-as-officer'),
  );
}

/**
 * One fault for taking an outsider's code and for landing outside, so that it tells nothing of who is there.
 * A row with an unknown officer has its fault already.
 */
export async function reportRowsOutOfScope(load: Load): Promise<void> {
  const scope = load.options.clerk?.scope;
  if (!scope || !load.readInFull) return;
  await createTempTable(load, 'lines_after', `select id, reporting_officer_id from ${employeesAfter} e`);
  await reportRows(
    load,
    'employee_code',
    `with outsiders as (select * from named_employees e where not exists (select from reachable_employees r where r.id = e.id)),
     placed as (
       select p.* from planned_employees p join merged_employees m using (place)
       where p.officer_key is not null or coalesce(m.reporting_officer_code, '') = '')
     select place, employee_code as value from placed p
     where not exists (select from (${scope('lines_after')}) inside (id) where inside.id = p.id)
     union
     select p.place, p.employee_code from placed p left join reachable_employees e using (id)
     where p.employee_code is distinct from e.employee_code and ${withoutZeros('upper(p.employee_code)')} in (
       select ${withoutZeros('upper(unnest(array[employee_code, auth_subject]))')} from outsiders)`,
    () => message('outside-scope'),
  );
}
