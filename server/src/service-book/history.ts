import type { BookChange } from '@employee-records/core';
import { type Caller, callerRead } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import type { Queryable } from '../database/database.js';
import { isoInstant, jsonObject } from '../database/json.js';
import { entryFields } from './entry.js';
import { entryBytes, HISTORY_PAGE_BYTES } from './size.js';

export type Reader = 'owner' | 'clerk';

/** What is said of an entry holds for all that it said earlier, or an older correction would give it away. */
const changes = `
  select *, bool_or(misfiled) over later as was_misfiled, bool_or(change = 'removed') over later as was_removed
  from service_book_history where employee_id = caller.id
  window later as (partition by entry_id order by id desc)`;

const stored = { ...entryFields('h'), id: 'h.entry_id' };
const unlessMisfiled = (column: string, blank = 'null') =>
  `case when was_misfiled then ${blank} else ${column} end`;

const BEFORE: Record<Reader, typeof stored> = {
  clerk: stored,
  owner: {
    ...stored,
    title: unlessMisfiled('h.title', `''`),
    fromDate: unlessMisfiled('h.from_date'),
    toDate: unlessMisfiled('h.to_date'),
    details: `case when was_misfiled or was_removed then '{}' else h.details end`,
  },
};

const changeJson = (reader: Reader) =>
  jsonObject({
    id: 'h.id',
    entryId: 'h.entry_id',
    change: 'h.change',
    at: isoInstant('h.changed_at'),
    by: personWithId('h.changed_by'),
    reason: 'h.reason',
    misfiled: 'was_misfiled',
    before: jsonObject(BEFORE[reader]),
  } satisfies Record<keyof BookChange, string>);

/** SQL for one row: the caller's latest changes as the JSON text `items`, and whether there are `more`. */
export const historyPage = (reader: Reader, before = 'null'): string => `
  select coalesce(json_agg(${changeJson(reader)} order by id desc) filter (where fits), '[]')::text as items,
    coalesce(bool_or(not fits), false) as more
  from (
    select *, sum(${entryBytes('c')}) over (order by id desc) - ${entryBytes('c')} < ${HISTORY_PAGE_BYTES} as fits
    from (${changes}) c where (id < ${before}::bigint) is not false) h`;

/** SQL for a value that changes with the caller's history. The primary key holds all that it reads. */
export const historyDigest = `(
  select bit_xor(hash_record_extended((id, entry_id, misfiled), 0)) from service_book_history
  where employee_id = caller.id)`;

const readPage = callerRead<{ items: string; more: boolean }>(
  `select page.* from caller, lateral (${historyPage('owner', '$before')}) page`,
);

/** The reply as JSON text, in which details are as they were stored. */
export async function readHistory(database: Queryable, caller: Caller, before?: number): Promise<string> {
  const [{ items, more }] = await readPage(database, caller, { before: before ?? null });
  return `{"items":${items},"more":${more}}`;
}
