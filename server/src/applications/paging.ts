import { invalid, type Page, type Person } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { heldPolicy, policyUnless, type LeavePolicy } from '../leave-account/policy.js';
import type { Context } from '../context.js';
import type { Prepared } from '../database/database.js';
import { jsonObject } from '../database/json.js';
import { Refused } from '../refused.js';
import { peopleIn, peopleWithIds, storedColumns, type StoredRow } from './rows.js';

export interface Listing {
  statement: Prepared;
  start: 'infinity' | '-infinity';
}

/**
 * A statement for one page of the applications that meet a condition, whose own values start at $7. What the
 * rows share, such as the people named in them, is read once, in the first row. `more` adds to that, from `page`.
 */
export function listing(
  condition: string,
  time: 'created_at' | 'status_since',
  direction: 'asc' | 'desc',
  more: Record<string, string> = {},
): Listing {
  const shared = jsonObject({
    total: `(select count(*) from applications where ${condition})`,
    people: peopleWithIds(`array(select distinct unnest(${peopleIn('page')}) from page)`),
    policy: policyUnless('$6'),
    ...more,
  });
  const order = `${time} ${direction}, write_order ${direction}`;
  const statement = callerQuery(`,
    page as (
      select a.* from caller cross join lateral (
        select *, row_number() over (order by ${order} rows unbounded preceding) as place from applications
        where ${condition} and (${time}, write_order) ${direction === 'asc' ? '>' : '<'} ($3, $4)
        order by ${order} limit $5::int + 1
      ) a)
    select ${storedColumns},
      case when coalesce(place, 1) = 1 then ${shared} end as shared,
      case when place = $5 then (extract(epoch from ${time}) * 1000)::bigint || '.' || write_order end as cursor
    from caller left join page a on true order by place`);
  return { statement, start: direction === 'asc' ? '-infinity' : 'infinity' };
}

/** The place after which a page starts: a row's time and write order, which no other write can move. */
function placeOf(cursor: string | undefined, start: Listing['start']): [string, string] {
  if (cursor === undefined) return [start, '0'];
  const [, time, order] = /^(\d{1,14})\.(\d{1,16})$/.exec(cursor) ?? [];
  if (!time || !order) throw new Refused(invalid('cursor', { code: 'not-valid' }));
  return [new Date(Number(time)).toISOString(), order];
}

interface PageRow<More> extends StoredRow {
  shared: More & { total: number; people: Person[]; policy: LeavePolicy | null };
  cursor: string | null;
}

export async function readPage<More>(
  context: Context,
  accessToken: string,
  { statement, start }: Listing,
  values: unknown[],
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const held = heldPolicy();
  const own = [...placeOf(cursor, start), limit, held.version];
  // An empty page is one row with only what is shared. A row past the limit only shows that there is more.
  const rows = await readAsCaller<PageRow<More>>(context, accessToken, statement, [...own, ...values]);
  const [{ id, shared }] = rows;
  const policy = held.current(shared.policy);
  const page: Page<StoredRow> = {
    items: id === null ? [] : rows.slice(0, limit),
    total: shared.total,
    nextCursor: (rows.length > limit && rows[limit - 1]?.cursor) || null,
  };
  return { page, shared, policy, names: { people: shared.people, types: policy.types } };
}
