import type { Employee, Person } from '@employee-records/core';
import * as z from 'zod';
import { employeeJson, personJson } from '../accounts/employee.js';
import type { Queryable } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Clerk } from './clerks.js';

const uuid = z.guid().toLowerCase();

/** An id from an address or a body. One that is malformed names nothing. */
export function knownId(text: string): string {
  const id = uuid.safeParse(text).data;
  if (!id) throw new Refused({ code: 'not-found' });
  return id;
}

/**
 * SQL for the ids of an officer and everyone below. Someone handed over counts where they were before, so a
 * handover changes no scope. `union` ends the walk where lines loop.
 */
export function scopeSql(underId: string, employees = 'employees'): string {
  const head = `'${uuid.parse(underId)}'::uuid`;
  return `with recursive below (id) as (
      (select ${head} union select employee_id from handover_lines where ${head} = any(scopes))
      union
      select staff.id from below join ${employees} staff on staff.reporting_officer_id = below.id
      where staff.id not in (select employee_id from handover_lines))
    select id from below`;
}

/** The same walk upwards: SQL for an array of the officers whose scope holds a person, that person included. */
export const scopesHolding = (id: string): string => `array(
  with recursive above (id, onward) as (
    select ${id}, true
    union
    select unnest(coalesce(loan.scopes, array[staff.reporting_officer_id])), loan.scopes is null
    from above join employees staff using (id) left join handover_lines loan on loan.employee_id = staff.id
    where onward)
  select distinct id from above where id is not null)`;

/** Arrays of ids, as PostgreSQL writes them. */
type ScopeLists = Record<'heads' | 'officers' | 'lent', string>;

/** A short list is looked up by index. Planning that for a long one takes longer than reading every row. */
const among = (id: string, list: string) =>
  list.length < 100_000 ? `${id} = any('${list}')` : `${id} in (select * from unnest('${list}'::uuid[]))`;

/**
 * SQL that holds for an employee `e` in the clerk's scope, for statements that ask it of many. It names only the
 * scope's officers, who are far fewer than its people.
 */
export async function scopeFilter(database: Queryable, { underId }: Clerk): Promise<string> {
  if (underId === null) return 'true';
  const rows = await database.query<ScopeLists>(
    `with officers as materialized (
       select id, (select reporting_officer_id from employees where id = officer.id)
       from (select distinct reporting_officer_id as id from employees) officer)
     select array(${scopeSql(underId, 'officers')})::text as officers,
       array(select $1::uuid union select employee_id from handover_lines where $1 = any(scopes))::text as heads,
       array(select employee_id from handover_lines)::text as lent`,
    [underId],
  );
  const { heads, officers, lent } = rows[0] as ScopeLists;
  return `(${among('e.id', heads)} or ${among('e.reporting_officer_id', officers)} and not ${among('e.id', lent)})`;
}

/** SQL that holds for an id in the clerk's scope, for a statement that asks it of a few. */
export const oneInScope = ({ underId }: Clerk, id: string): string =>
  underId === null ? 'true' : `'${uuid.parse(underId)}' = any(${scopesHolding(id)})`;

/** SQL for the `Person` with an id, or null for someone outside the scope. */
export const personInScope = (clerk: Clerk, id: string): string =>
  `(select ${personJson('named')} from employees named where named.id = ${id} and ${oneInScope(clerk, 'named.id')})`;

export async function peopleWithIds(database: Queryable, ids: string[]): Promise<Person[]> {
  const rows = await database.query<{ person: Person }>(
    `select ${personJson('e')} as person from employees e where id = any($1::uuid[]) order by name`,
    [ids],
  );
  return rows.map(({ person }) => person);
}

/** The people with these ids. Anyone outside the scope is refused just as an id that nobody has. */
export async function findPeople(database: Queryable, clerk: Clerk, given: string[]): Promise<Employee[]> {
  const ids = [...new Set(given.map(knownId))];
  const rows = await database.query<{ employee: Employee }>(
    `select ${employeeJson('e')} as employee from employees e
     where e.id = any($1::uuid[]) and ${oneInScope(clerk, 'e.id')}`,
    [ids],
  );
  if (rows.length < ids.length) throw new Refused({ code: 'not-found' });
  return rows.map(({ employee }) => employee);
}

export const findPerson = async (database: Queryable, clerk: Clerk, id: string): Promise<Employee> =>
  (await findPeople(database, clerk, [id]))[0] as Employee;

/** Someone whose record, balance and leave the clerk may change: anyone in scope but themselves. */
export async function findOther(database: Queryable, clerk: Clerk, id: string): Promise<Employee> {
  if (knownId(id) === clerk.id) throw new Refused({ code: 'not-allowed' });
  return findPerson(database, clerk, id);
}
