import type { Page } from '@employee-records/core';
import type { Change } from '@employee-records/core/import-messages';
import { LOG_LINES_SHOWN, type LogEntry, type LogQuery } from '@employee-records/core/office';
import { personWithId, personJson } from '../accounts/employee.js';
import type { Context } from '../context.js';
import type { Database } from '../database/database.js';
import { changeJson, LINE_ORDER } from '../personnel/preview.js';
import { Refused } from '../refused.js';
import type { Clerk } from './clerks.js';
import { readPage } from './lists.js';
import { findPerson, oneInScope, personInScope, scopeFilter } from './scope.js';

const PEOPLE_NAMED = 5;
const HANDED_OVER_BY = `(l.details ->> 'fromId')::uuid`;

/** SQL for what the clerk may read of a log entry `l`. It takes the values `$clerkId` and `$personId`. */
async function readerOf(database: Database, clerk: Clerk, { employeeId }: LogQuery) {
  const person = employeeId === undefined ? null : await findPerson(database, clerk, employeeId);
  const everyone = clerk.underId === null;
  const inScope = await scopeFilter(database, clerk);
  const people = `office_log_people p join employees e on e.id = p.employee_id where p.log_id = l.id and ${inScope}`;
  return {
    values: { clerkId: clerk.id, personId: person?.id ?? null },
    people,
    peopleTotal: everyone ? 'l.people' : `(select count(*) from ${people})`,
    mayRead: `(l.clerk_id = $clerkId or ${everyone} or exists (select from ${people}))`,
    lines: `office_log_changes line left join employees e on e.id = line.employee_id
      where line.log_id = l.id and (line.employee_id is null or ${inScope})
        and ($personId::uuid is null or $personId = l.clerk_id or $personId = line.employee_id)`,
  };
}

/** A line may name an officer outside the scope, whose code becomes empty text. */
async function hideOutsiders(database: Database, clerk: Clerk, lines: Change[]): Promise<void> {
  const officers = lines.flatMap(({ fields }) =>
    fields.filter(({ field }) => field === 'reporting_officer_code'),
  );
  if (clerk.underId === null || officers.length === 0) return;
  const rows = await database.query<{ code: string }>(
    `select code from unnest($1::text[]) code join employees e on upper(e.employee_code) = upper(code)
     where ${oneInScope(clerk, 'e.id')}`,
    [officers.flatMap(({ before, after }) => [before, after])],
  );
  const isOutsider = (value: string | null) => value !== null && !rows.some(({ code }) => code === value);
  for (const officer of officers) {
    if (isOutsider(officer.before)) Object.assign(officer, { before: '', beforeName: null });
    if (isOutsider(officer.after)) Object.assign(officer, { after: '', afterName: null });
  }
}

/** What the clerk did, and what anyone else did for people in this clerk's scope, newest first. */
export async function readLog({ database }: Context, clerk: Clerk, query: LogQuery): Promise<Page<LogEntry>> {
  const { values, people, peopleTotal, mayRead, lines } = await readerOf(database, clerk, query);
  const found = `
    select id, -id as rank from office_log l
    where ($date::date is null or (at at time zone interval '+05:30')::date = $date)
      and ($personId::uuid is null or $personId in (clerk_id, officer_id, ${HANDED_OVER_BY})
        or id in (select log_id from office_log_people where employee_id = $personId))
      and ${mayRead}`;
  const item = `
    select json_build_object(
      'id', l.id, 'at', l.at, 'clerk', ${personWithId('l.clerk_id')}, 'action', action, 'orderNumber', order_number,
      'officer', ${personInScope(clerk, 'l.officer_id')}, 'from', ${personInScope(clerk, HANDED_OVER_BY)},
      'details', details,
      'people', array(select ${personJson('e')} from ${people} limit ${PEOPLE_NAMED}), 'peopleTotal', ${peopleTotal},
      'changes', array(select ${changeJson('line')} from ${lines} limit ${LOG_LINES_SHOWN + 1}))
    from office_log l where l.id = found.id`;
  const page = await readPage<LogEntry>(
    database,
    { found, item, values: { ...values, date: query.date ?? null } },
    query,
  );
  await hideOutsiders(
    database,
    clerk,
    page.items.flatMap(({ changes }) => changes),
  );
  return page;
}

/** What one entry changed for people in the clerk's scope, in the order of its preview. */
export async function readLoggedChanges(
  { database }: Context,
  clerk: Clerk,
  id: string,
  query: LogQuery,
): Promise<Page<Change>> {
  const reader = await readerOf(database, clerk, query);
  const values = { ...reader.values, id };
  const entry = `office_log l where l.id = $id and ${reader.mayRead}`;
  if (!/^\d{1,15}$/.test(id) || (await database.query(`select from ${entry}`, values)).length === 0)
    throw new Refused({ code: 'not-found' });
  const found = `
    select row_id as id, row_number() over (order by ${LINE_ORDER}) as rank
    from (select line.ctid as row_id, line.* from office_log l, ${reader.lines} and l.id = $id) line`;
  const item = `select ${changeJson('line')} from office_log_changes line where line.ctid = found.id`;
  const page = await readPage<Change>(database, { found, item, values }, query);
  await hideOutsiders(database, clerk, page.items);
  return page;
}
