import type { Page } from '@employee-records/core';
import type { LogEntry, LogQuery } from '@employee-records/core/office';
import { personJson } from '../accounts/employee.js';
import type { Context } from '../context.js';
import type { Clerk } from './clerks.js';
import { readPage } from './lists.js';
import { findPerson, personInScope, scopeFilter } from './scope.js';

const PEOPLE_NAMED = 3;

/** What the clerk did, and what any other did for people in this clerk's scope, newest first. */
export async function readLog({ database }: Context, clerk: Clerk, query: LogQuery): Promise<Page<LogEntry>> {
  const person = query.employeeId === undefined ? null : await findPerson(database, clerk, query.employeeId);
  const everyone = clerk.underId === null;
  const people = `office_log_people p join employees e on e.id = p.employee_id
    where p.log_id = l.id and ${await scopeFilter(database, clerk)}`;
  const found = `
    select id, -id as rank from office_log l
    where ($2::date is null or (at at time zone interval '+05:30')::date = $2)
      and ($3::uuid is null or $3 in (clerk_id, officer_id)
        or id in (select log_id from office_log_people where employee_id = $3))
      and (clerk_id = $1 or ${everyone} or exists (select from ${people}))`;
  const item = `
    select json_build_object(
      'id', l.id, 'at', l.at, 'clerk', case when clerk.id is not null then ${personJson('clerk')} end, 'action', action, 'orderNumber', order_number,
      'officer', ${personInScope(clerk, 'l.officer_id')}, 'details', details,
      'people', array(select ${personJson('e')} from ${people} limit ${PEOPLE_NAMED}),
      'peopleTotal', ${everyone ? 'l.people' : `(select count(*) from ${people})`})
    from office_log l left join employees clerk on clerk.id = l.clerk_id where l.id = found.id`;
  return readPage(
    database,
    { found, item, values: [clerk.id, query.date ?? null, person?.id ?? null] },
    query,
  );
}
