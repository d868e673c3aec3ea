import type { LogEntry } from '@employee-records/core/office';
import type { Queryable } from '../database/database.js';

export interface Logged extends Pick<LogEntry, 'action'>, Partial<Pick<LogEntry, 'orderNumber' | 'details'>> {
  /** The officer that people or applications were sent to. */
  officerId?: string | null;
}

export interface Author {
  transaction: Queryable;
  /** Absent for the operator, at the command line. */
  clerk?: { id: string };
  now: Date;
}

/** Adds an entry to the office's log, and gives its id. `people` is their ids, or SQL for them. */
export async function addToLog(
  { transaction, clerk, now }: Author,
  done: Logged,
  people: string[] | { select: string },
): Promise<number> {
  const { action, orderNumber = null, officerId = null, details = {} } = done;
  const [select, ...ids] = Array.isArray(people) ? ['select unnest($6::uuid[])', people] : [people.select];
  const rows = await transaction.query<{ id: number }>(
    `with people as (select distinct id from (${select}) given (id)),
     entry as (
       insert into office_log (at, clerk_id, action, order_number, officer_id, details, people)
       values ($1, $2, $3, $4, $5, $${6 + ids.length}::text::json, (select count(*) from people)) returning id),
     named as (insert into office_log_people select entry.id, people.id from entry, people)
     select id from entry`,
    [now, clerk?.id ?? null, action, orderNumber, officerId, ...ids, JSON.stringify(details)],
  );
  return (rows[0] as { id: number }).id;
}
