// The mistakes that employees report in their books.
import { hash } from 'node:crypto';
import type { BookQuery, BookQueryRequest } from '@employee-records/core';
import { type Caller, idOf } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import { scopesHolding } from '../accounts/scope.js';
import type { Context } from '../context.js';
import { isoInstant, jsonObject } from '../database/json.js';
import { lockFor } from '../database/locks.js';
import { Refused } from '../refused.js';

const MOST_OPEN = 20;
const MOST_SHOWN = 100;

/** SQL for the wire's `BookQuery`, from the row `q`. */
export const queryJson = jsonObject({
  id: 'q.id',
  requestKey: 'q.request_key',
  section: 'q.section',
  entryId: 'q.entry_id',
  note: 'q.note',
  createdAt: isoInstant('q.created_at'),
  status: `coalesce(q.outcome, 'open')`,
  answer: 'q.answer',
  closedBy: personWithId('q.closed_by'),
  closedAt: isoInstant('q.closed_at'),
} satisfies Record<keyof BookQuery, string>);

/** SQL for the caller's reports as JSON text: the open ones, and then the latest. */
export const ownQueries = `array_to_json(array(
  select ${queryJson} from service_book_queries q where employee_id = caller.id
  order by outcome is null desc, write_order desc limit ${MOST_SHOWN}))::text`;

export const queriesDigest = `(
  select bit_xor(hash_record_extended((id, entry_id, outcome), 0)) from service_book_queries
  where employee_id = caller.id)`;

/** SQL that holds when a clerk other than its owner keeps someone's book. */
export function hasBookClerk(employeeId: string): string {
  const clerkWhere = (condition: string) =>
    `exists (select from clerks c where c.books and c.employee_id <> ${employeeId} and ${condition})`;
  return `(${clerkWhere('c.under_id is null')} or ${clerkWhere(`c.under_id = any(${scopesHolding(employeeId)})`)})`;
}

interface Standing {
  earlier: BookQuery | null;
  sameRequest: boolean | null;
  hasClerk: boolean;
  entryExists: boolean;
  open: number;
}

const readStanding = `
  select (select ${queryJson} where q.id is not null) as earlier, q.request_hash = $requestHash as "sameRequest",
    ${hasBookClerk('owner.id')} as "hasClerk",
    exists (select from service_book_entries b where (b.employee_id, b.id, b.section) = (owner.id, $entryId, $section))
      as "entryExists",
    (select count(*) from service_book_queries where employee_id = owner.id and outcome is null) as open
  from employees owner left join service_book_queries q on (q.employee_id, q.request_key) = (owner.id, $requestKey)
  where owner.id = $employeeId`;

const store = `
  insert into service_book_queries as q (employee_id, request_key, request_hash, section, entry_id, note, created_at)
  values ($employeeId, $requestKey, $requestHash, $section, $entryId, $note, $now)
  returning ${queryJson} as query`;

/** A repeat under the same key stores nothing, and gets the report as it now stands. */
export async function reportMistake(
  { database, now }: Context,
  caller: Caller,
  request: BookQueryRequest,
  requestKey: string | null,
): Promise<BookQuery> {
  const values = {
    ...request,
    employeeId: await idOf(database, caller),
    requestKey,
    requestHash: hash('sha256', JSON.stringify(request)),
    now: now().toISOString(),
  };
  return database.transaction(async (transaction) => {
    await transaction.query(`select ${lockFor('applicant', '$employeeId')}`, values);
    const [standing] = await transaction.query<Standing>(readStanding, values);
    const { earlier, sameRequest, hasClerk, entryExists, open } = standing as Standing;
    if (earlier && !sameRequest) throw new Refused({ code: 'key-reused', first: null });
    if (earlier) return earlier;
    if (!hasClerk) throw new Refused({ code: 'no-book-clerk' });
    if (request.entryId !== null && !entryExists) throw new Refused({ code: 'not-found' });
    if (open >= MOST_OPEN) throw new Refused({ code: 'too-many-queries', limit: MOST_OPEN });
    const [stored] = await transaction.query<{ query: BookQuery }>(store, values);
    return stored?.query as BookQuery;
  });
}
