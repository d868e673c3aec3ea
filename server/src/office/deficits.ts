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

const negativeBalancesOf = async ({ database, now }: Context, watched: Watched[]) => {
  const balances = await balancesOf(
    database,
    watched.map(({ id }) => id),
    yearAt(now()),
  );
  return (id: string) => balances.get(id)?.filter(({ available }) => available < 0) ?? [];
};

/**
 * Negative balances from this year on, by employee. Just after a change to a whole state's balances, there are too
 * many to derive while a clerk waits.
 */
export async function findDeficits(context: Context, inScope: string) {
  const watched = await listWatched(context, `e.active and ${inScope}`, BATCH);
  const negativeOf = await negativeBalancesOf(context, watched);
  const deficits = new Map<string, Balance[]>();
  for (const { id } of watched) {
    const present = negativeOf(id).filter(({ year }) => year >= yearAt(context.now()));
    if (present.length > 0) deficits.set(id, present);
  }
  return { deficits, unchecked: (watched[0]?.total ?? 0) - watched.length };
}

/** Stops watching whoever has no negative balance in any year, and keeps one row for each of the others. */
export async function reviewWatchedBalances(context: Context, signal?: AbortSignal): Promise<void> {
  const watched = await listWatched(context, 'true', null);
  for (let start = 0; start < watched.length && !signal?.aborted; start += BATCH) {
    const batch = watched.slice(start, start + BATCH);
    const negativeOf = await negativeBalancesOf(context, batch);
    const spent = batch.flatMap(({ id, rows }) =>
      negativeOf(id).length > 0 ? rows.filter((row) => row < Math.max(...rows)) : rows,
    );
    await context.database.query('delete from watched_balances where write_order = any($1::bigint[])', [
      spent,
    ]);
  }
}
