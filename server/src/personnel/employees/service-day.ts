import { dateInIndia, type IsoDate } from '@employee-records/core';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/database.js';

declare module '../../context.js' {
  interface Cache {
    serviceDay?: { date: IsoDate; reached: Promise<unknown> };
  }
}

const ENDED = 'from employees where left_on < $1 and active';

/**
 * Tells the database the date, and makes inactive those whose last day has passed. A row that another transaction
 * holds is passed over rather than waited for, and then the result is false.
 */
export async function advanceDay(database: Queryable, now: Date): Promise<boolean> {
  const [ended] = await database.query<{ all: boolean }>(
    `with day as (
       insert into service_day (today) select $1 where not exists (select from service_day where today = $1::date)
       on conflict (only_row) do update set today = excluded.today),
     leavers as (
       update employees set active = false where id = any(array(select id ${ENDED} for no key update skip locked))
       returning id)
     select (select count(*) from leavers) = (select count(*) ${ENDED}) as "all"`,
    [dateInIndia(now)],
  );
  return Boolean(ended?.all);
}

/** Comes before every request, and asks the database only for the first of each date. */
export async function passDays({ database, now, cache = {} }: Context): Promise<void> {
  const date = dateInIndia(now());
  if (cache.serviceDay?.date !== date) {
    let done = false;
    const reached = advanceDay(database, now())
      .then((all) => (done = all))
      .finally(() => done || delete cache.serviceDay);
    cache.serviceDay = { date, reached };
  }
  await cache.serviceDay.reached;
}
