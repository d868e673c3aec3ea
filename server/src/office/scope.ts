import type { Employee, Person } from '@employee-records/core';
import * as z from 'zod';
import { employeeJson, personJson } from '../accounts/employee.js';
import { readBeyondReach, type Act } from '../accounts/reach.js';
import { idLiteral, scopeSql, scopesHolding } from '../accounts/scope.js';
import type { Queryable } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Clerk } from './clerks.js';
import type { Desk } from './write.js';

const uuid = z.guid().toLowerCase();

/** An id from an address or a body. One that is malformed names nothing. */
export function knownId(text: string): string {
  const id = uuid.safeParse(text).data;
  if (!id) throw new Refused({ code: 'not-found' });
  return id;
}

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
  underId === null ? 'true' : `${idLiteral(underId)} = any(${scopesHolding(id)})`;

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

/** Someone whose records the clerk may change. That does not depend on the date. */
export const findOther = (transaction: Queryable, clerk: Clerk, id: string): Promise<Employee> =>
  findInReach({ transaction, clerk, now: new Date() }, id, 'records');

type ClerkAt = Pick<Desk, 'clerk' | 'now'> & { transaction: Queryable };

/** Someone in scope to whom the clerk may do that. */
export async function findInReach(
  { transaction, clerk, now }: ClerkAt,
  id: string,
  act: Act,
): Promise<Employee> {
  // A clerk's own record may lie outside the scope, and is no secret from them.
  const person = knownId(id) === clerk.id ? null : await findPerson(transaction, clerk, id);
  if (!person || (await readBeyondReach(transaction, clerk.id, act, now)).has(person.id)) {
    throw new Refused({ code: 'not-allowed' });
  }
  return person;
}

/** For an action on many: the ids of those to whom the clerk may do that, and who is left out. */
export async function splitByReach({ transaction, clerk, now }: ClerkAt, ids: string[], act: Act) {
  const beyond = await readBeyondReach(transaction, clerk.id, act, now);
  return {
    allowed: ids.filter((id) => !beyond.has(id)),
    leftOut: await peopleWithIds(
      transaction,
      ids.filter((id) => beyond.has(id)),
    ),
  };
}

/** What the clerk may do to one person in scope, so that a page offers nothing else. */
export async function reachOver(
  database: Queryable,
  clerk: Clerk,
  id: string,
  now: Date,
): Promise<Record<Act, boolean>> {
  const may = async (act: Act) => !(await readBeyondReach(database, clerk.id, act, now)).has(id);
  return { records: await may('records'), officer: await may('officer'), account: await may('account') };
}
