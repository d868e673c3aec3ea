import { dateInIndia } from '@employee-records/core';
import type { CreditsToDo, EnteredOrder } from '@employee-records/core/office';
import type { Context } from '../context.js';
import { findExcessCredits } from '../personnel/credits/leavers.js';
import { readCreditsToDo } from '../personnel/credits/to-do.js';
import type { Clerk } from './clerks.js';
import { scan } from './lists.js';
import { findPerson, scopeFilter } from './scope.js';

const MOST_ORDERS = 1000;

/** A year's orders that reached anyone in scope, or one person, the latest first. */
export async function listOrders(
  { database }: Context,
  clerk: Clerk,
  query: { year: string; employeeId?: string },
) {
  const person = query.employeeId ? await findPerson(database, clerk, query.employeeId) : null;
  const items = await scan<EnteredOrder>(
    database,
    `with spellings as (
       select leave_type_code, date, order_number, coalesce(counted_days, days) as days, count(*) as entered,
         count(counted_days) as counted, min(recorded_at) as recorded_at
       from standing_credits join employees e on e.id = employee_id
       where date between make_date($1, 1, 1) and make_date($1, 12, 31)
         and ${person ? 'e.id = $2' : await scopeFilter(database, clerk)}
       group by 1, 2, 3, 4)
     select leave_type_code as "leaveTypeCode", date,
       (array_agg(order_number order by recorded_at, order_number collate "C"))[1] as "orderNumber",
       (array_agg(days order by counted desc, entered desc, abs(days) desc))[1] as days,
       sum(counted)::int as people, sum(entered - counted)::int as withdrawn
     from spellings group by 1, 2, order_key(order_number) order by date desc, 1, 3 limit ${MOST_ORDERS}`,
    person ? [query.year, person.id] : [query.year],
  );
  return { items };
}

export async function listExcessCredits({ database }: Context, clerk: Clerk, id: string) {
  const person = await findPerson(database, clerk, id);
  return { items: await findExcessCredits(database, person.id) };
}

export async function listCreditsToDo({ database, now }: Context, clerk: Clerk): Promise<CreditsToDo> {
  const inScope = await scopeFilter(database, clerk);
  return database.transaction(async (transaction) => {
    await transaction.script(`set local jit = off; set local work_mem = '64MB'`);
    return readCreditsToDo(transaction, inScope, dateInIndia(now()));
  });
}
