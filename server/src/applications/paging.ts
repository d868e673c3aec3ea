import { invalid, type Page, type Person } from '@employee-records/core';
import { callerRead, type Caller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { jsonObject } from '../database/json.js';
import { heldPolicy, policyUnless, type LeavePolicy } from '../leave-account/policy.js';
import { Refused } from '../refused.js';
import { peopleIn, peopleWithIds, storedColumns, type StoredRow } from './rows.js';

/** Which applications `a` are listed, and in what order. */
export interface Listing {
  /** SQL conditions, of which an application meets at most one. Each is read by its own index. */
  sources: string[];
  time: 'created_at' | 'status_since';
  direction: 'asc' | 'desc';
}

interface PageRow<More> extends StoredRow {
  shared: More & { total: number; people: Person[]; policy: LeavePolicy | null };
  cursor: string | null;
}

/** What the rows share, such as the people named in them, is read once, in the first row. */
function pageStatement({ sources, time, direction }: Listing, more: Record<string, string>): string {
  const shared = jsonObject({
    total: sources.map((source) => `(select count(*) from applications a where ${source})`).join(' + '),
    people: peopleWithIds(`array(select distinct unnest(${peopleIn('page')}) from page)`),
    policy: policyUnless('$policyVersion'),
    ...more,
  });
  const firstFew = `order by ${time} ${direction}, write_order ${direction} limit $limit::int + 1`;
  const afterCursor = `(${time}, write_order) ${direction === 'asc' ? '>' : '<'} ($afterTime, $afterOrder)`;
  const found = sources.map(
    (source) => `(select * from applications a where ${source} and ${afterCursor} ${firstFew})`,
  );
  return `,
    page as (
      select a.*, row_number() over () as place
      from caller cross join lateral (select * from (${found.join(' union all ')}) found ${firstFew}) a)
    select ${storedColumns},
      case when coalesce(place, 1) = 1 then ${shared} end as shared,
      case when place = $limit then (extract(epoch from ${time}) * 1000)::bigint || '.' || write_order end as cursor
    from caller left join page a on true order by place`;
}

/** The place after which a page starts: a row's time and write order, which no other write can move. */
function placeOf(cursor: string | undefined, { direction }: Listing) {
  if (cursor === undefined)
    return { afterTime: direction === 'asc' ? '-infinity' : 'infinity', afterOrder: 0 };
  const [, time, afterOrder] = /^(\d{1,14})\.(\d{1,16})$/.exec(cursor) ?? [];
  if (!time || !afterOrder) throw new Refused(invalid('cursor', { code: 'not-valid' }));
  return { afterTime: new Date(Number(time)).toISOString(), afterOrder };
}

/** Reads pages of any listing. `more` is SQL for what else a page's rows share, which may read the table `page`. */
export function pageReader<More>(more: Record<string, string> = {}) {
  const reads = new Map<string, ReturnType<typeof callerRead<PageRow<More>>>>();
  function readFor(listing: Listing) {
    const name = JSON.stringify(listing);
    const read = reads.get(name) ?? callerRead<PageRow<More>>(pageStatement(listing, more));
    reads.set(name, read);
    return read;
  }

  return async (
    context: Context,
    caller: Caller,
    listing: Listing,
    values: { cursor?: string; limit: number },
  ) => {
    const { cursor, limit } = values;
    const held = heldPolicy(context.cache);
    // An empty page is one row with only what is shared. A row past the limit only shows that there is more.
    const rows = await readFor(listing)(context.database, caller, {
      ...values,
      ...placeOf(cursor, listing),
      policyVersion: held.version,
    });
    const [{ id, shared }] = rows;
    const policy = held.current(shared.policy);
    const page: Page<StoredRow> = {
      items: id === null ? [] : rows.slice(0, limit),
      total: shared.total,
      nextCursor: (rows.length > limit && rows[limit - 1]?.cursor) || null,
    };
    return { page, shared, policy, names: { people: shared.people, types: policy.types } };
  };
}

/** The conditions that apply, as one. */
export const allOf = (...conditions: (string | false | undefined)[]): string =>
  conditions.filter(Boolean).join(' and ');
