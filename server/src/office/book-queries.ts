import type { BookQuery, Page } from '@employee-records/core';
import type { AnswerQueryRequest, OpenQuery, PageQuery } from '@employee-records/core/office';
import { personJson } from '../accounts/employee.js';
import type { Context } from '../context.js';
import { addToLog } from '../personnel/log.js';
import { Refused } from '../refused.js';
import { queryJson } from '../service-book/queries.js';
import type { Clerk } from './clerks.js';
import { readPage } from './lists.js';
import { findOther, knownId, scopeFilter } from './scope.js';
import type { Desk } from './write.js';

/** A clerk's own reports go to another clerk. */
export async function listOpenQueries(
  { database }: Context,
  clerk: Clerk,
  page: PageQuery,
): Promise<Page<OpenQuery>> {
  const found = `
    select q.id, q.write_order as rank from service_book_queries q join employees e on e.id = q.employee_id
    where q.outcome is null and e.id <> $1 and ${await scopeFilter(database, clerk)}`;
  const item = `
    select ${queryJson}::jsonb || jsonb_build_object('person', ${personJson('e')}, 'entryTitle', (
      select title from service_book_entries where (employee_id, id) = (q.employee_id, q.entry_id) limit 1))
    from service_book_queries q join employees e on e.id = q.employee_id where q.id = found.id`;
  return readPage(database, { found, item, values: [clerk.id] }, page);
}

/** Gives nothing if that person has no such report open. */
export async function closeQuery(
  { transaction, clerk, now }: Desk,
  employeeId: string,
  queryId: string,
  outcome: 'corrected' | 'answered',
  answer: string | null,
): Promise<BookQuery | undefined> {
  const [closed] = await transaction.query<{ query: BookQuery }>(
    `update service_book_queries q set outcome = $outcome, answer = $answer, closed_by = $clerkId, closed_at = $now
     where id = $id and employee_id = $employeeId and outcome is null returning ${queryJson} as query`,
    { id: knownId(queryId), employeeId, outcome, answer, clerkId: clerk.id, now: now.toISOString() },
  );
  return closed?.query;
}

export async function answerQuery(desk: Desk, id: string, form: AnswerQueryRequest): Promise<BookQuery> {
  const [found] = await desk.transaction.query<{ employeeId: string; query: BookQuery }>(
    `select employee_id as "employeeId", ${queryJson} as query from service_book_queries q where id = $id`,
    { id: knownId(id) },
  );
  if (!found) throw new Refused({ code: 'not-found' });
  const owner = await findOther(desk.transaction, desk.clerk, found.employeeId);
  if (form.dryRun) return found.query;
  const closed = await closeQuery(desk, owner.id, id, form.corrected ? 'corrected' : 'answered', form.answer);
  if (!closed) throw new Refused({ code: 'entry-changed' });
  await addToLog(desk, { action: 'book-answer' }, [owner.id]);
  return closed;
}
