import type { Balance } from '@employee-records/core';
import { balancesOf, yearAt } from '../leave-account/balances.js';
import type { Context } from '../context.js';
import { scan } from './lists.js';

const BATCH = 1000;

interface Watched {
  id: string;
  rows: number[];
}

const listWatched = ({ database }: Context, condition: string, limit: number | null) =>
  scan<Watched & { total: number }>(
    database,
    `select e.id, json_agg(w.write_order) as rows, count(*) over () as total
     from watched_balances w join employees e on e.id = w.employee_id
     where ${condition} group by e.id order by e.id limit $1`,
    [limit],
  );

/** These people's negative balances from this year on. Whoever has none in any year is no longer watched. */
async function review({ database, now }: Context, watched: Watched[]): Promise<Map<string, Balance[]>> {
  const thisYear = yearAt(now());
  const balances = await balancesOf(
    database,
    watched.map(({ id }) => id),
    thisYear,
  );
  const deficits = new Map<string, Balance[]>();
  const spent = watched.flatMap(({ id, rows }) => {
    const negative = balances.get(id)?.filter(({ available }) => available < 0) ?? [];
    const present = negative.filter(({ year }) => year >= thisYear);
    if (present.length > 0) deficits.set(id, present);
    return negative.length > 0 ? rows.filter((row) => row < Math.max(...rows)) : rows;
  });
  await database.query('delete from watched_balances where write_order = any($1::bigint[])', [spent]);
  return deficits;
}

/** Just after a change to a whole state's balances, there are too many to derive while a clerk waits. */
export async function findDeficits(context: Context, inScope: string) {
  const watched = await listWatched(context, `e.active and ${inScope}`, BATCH);
  return { deficits: await review(context, watched), unchecked: (watched[0]?.total ?? 0) - watched.length };
}

export async function reviewWatchedBalances(context: Context, signal?: AbortSignal): Promise<void> {
  const watched = await listWatched(context, 'true', null);
  for (let start = 0; start < watched.length && !signal?.aborted; start += BATCH)
    await review(context, watched.slice(start, start + BATCH));
}
