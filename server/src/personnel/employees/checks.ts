import { message } from '@employee-records/core/import-messages';
import { firstFew } from '../faults.js';
import { LIMITS } from '../limits.js';
import { mayOverwrite, reportRows, ROWS_PER_PART, type Load } from '../load.js';
import { DETAILS } from './columns.js';
import { changedEmployees, employeesAfter } from './known.js';

/** An empty cell is a fault of its row. A column that the sheet lacks is one fault, at its first new person. */
async function reportMissingDetails(load: Load): Promise<void> {
  const [lacking] = await load.transaction.query<Record<string, boolean>>(
    `select ${DETAILS.map((name) => `bool_or(${name} is null) as ${name}`)} from planned_employees where is_new`,
  );
  // A row whose old code is at fault is not meant to be a new person.
  const newRows = `planned_employees p join merged_employees m using (place) where p.is_new and m.previous_code is null`;
  for (const column of DETAILS.filter((name) => lacking?.[name])) {
    const without = load.sheets.flatMap(({ part, columns }) => (column in columns ? [] : [part]));
    await reportRows(load, column, `select place, '' as value from ${newRows} and m.${column} = ''`, () =>
      message('empty-cell'),
    );
    await reportRows<{ codes: string[]; count: number }>(
      load,
      column,
      `select min(place) as place, null as value, count(*),
         (array_agg(p.employee_code order by place))[:${LIMITS.named}] as codes
       from ${newRows} and m.${column} is null and place / ${ROWS_PER_PART} = any('{${without}}')
       group by place / ${ROWS_PER_PART}`,
      ({ codes, count }) => message('new-people-lack', { column, people: firstFew(codes, count) }),
    );
  }
}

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
     from ${changedEmployees} where not e.active and not same_name(e.name, p.name)`,
    ({ name, newName }) => message('leavers-code', { name, newName }),
  );
}

async function reportLeavingBeforeJoining(load: Load): Promise<void> {
  const givesLastDay = load.sheets.some(({ columns }) => 'left_on' in columns);
  await reportRows(
    load,
    givesLastDay ? 'left_on' : 'joined_on',
    'select place, null as value from planned_employees where left_on < joined_on',
    () => message('left-before-joining'),
  );
}

/** For the rows that may only add people. */
export async function leaveOutStoredPeople(load: Load): Promise<void> {
  const parts = load.sheets.flatMap(({ part, onlyNew }) => (onlyNew ? [part] : []));
  if (parts.length === 0) return;
  const isStored = `s.place / ${ROWS_PER_PART} in (${parts}) and upper(e.employee_code) = upper(s.employee_code)`;
  if (load.options.byForm) {
    await reportRows<{ name: string }>(
      load,
      'employee_code',
      `select s.place, e.employee_code as value, e.name from staged_employees s, reachable_employees e where ${isStored}`,
      ({ name }) => message('code-in-use', { name }),
    );
  }
  await load.transaction.script(
    `delete from staged_employees s using reachable_employees e where ${isStored}`,
  );
}

export async function checkPlannedEmployees(load: Load): Promise<void> {
  await reportMissingDetails(load);
  await reportSharedSubjects(load);
  await reportLeavingBeforeJoining(load);
  if (!mayOverwrite(load)) await reportLeaversCodes(load);
}
