// Whom a clerk may not act on, even inside the clerk's scope. Every form, upload and bulk action asks here.
import { dateInIndia } from '@employee-records/core';
import type { Queryable } from '../database/database.js';
import { idLiteral } from './scope.js';

/**
 * What a clerk would change about someone:
 * - `records`: their details, balances, leave or service book
 * - `officer`: whom they report to
 * - `account`: their sign-in code, employee code, subject, active mark or last day of service
 */
export type Act = 'records' | 'officer' | 'account';

/**
 * SQL for the clerk and everyone who could come to decide the clerk's leave: whoever holds or has forwarded a live
 * application, and all above any of these, now or before a handover. `union` ends the walk where lines loop.
 */
const clerkAndDeciders = (clerk: string, now: Date) => `
  with recursive line (id) as (
    (select ${clerk}
     union
     select unnest(approver_id || array(select by_id from forwards where application_id = a.id)) from applications a
     where employee_id = ${clerk} and (status = 'pending' or status = 'approved' and to_date >= '${dateInIndia(now)}'))
    union
    select unnest(array(
      select reporting_officer_id from employees where id = line.id
      union all select officer_before from handover_lines where employee_id = line.id))
    from line)
  select id from line`;

/** SQL for the ids of those to whom the clerk may not do that. */
export function beyondReach(clerkId: string, act: Act, now: Date): string {
  const clerk = idLiteral(clerkId);
  const ids = {
    records: `select ${clerk}`,
    // The line above the head of a scope decides which other clerks hold the whole of it.
    officer: `(${clerkAndDeciders(clerk, now)}) union select under_id from clerks where employee_id = ${clerk}`,
    // Another clerk's account may open a wider scope.
    account: `(${clerkAndDeciders(clerk, now)}) union select employee_id from clerks`,
  }[act];
  return `select id from (${ids}) beyond (id) where id is not null`;
}

export async function readBeyondReach(
  database: Queryable,
  clerkId: string,
  act: Act,
  now: Date,
): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>(beyondReach(clerkId, act, now));
  return new Set(rows.map(({ id }) => id));
}
