import { datesOfHalf, halfOf, yearOf } from '@employee-records/core';
import type { CreditBasis, CreditReply } from '@employee-records/core/office';
import type { Queryable } from '../../database/database.js';
import { readItems } from './items.js';
import type { Order } from './order.js';

/** The clerk has a row that was not proposed when a deduction reaches them too. */
const people = (order: Order) => `
  select employee_id, coalesce(p.days, 0) as days,
    case when p.days is not null and p.days is distinct from c.days or is_own then 'own'
      when gone.reason is not null then gone.reason
      when p.days is null and c.stored is not null then 'given'
      when c.chosen = 0 then 'left-out' when c.chosen is not null then 'chosen'
      when c.part <> ${order.days} then 'part' else 'full' end as basis,
    coalesce(c.part = ${order.days} and gone.reason is null and c.stored is null and not is_own, false) as is_usual
  from proposed_credits c full join planned_credits p using (employee_id)
  left join set_aside_credits gone using (employee_id)`;

async function countBases(transaction: Queryable, order: Order) {
  const rows = await transaction.query<{ basis: CreditBasis; count: number }>(
    `select basis, count(*) from (${people(order)}) p group by 1`,
  );
  return Object.fromEntries(rows.map(({ basis, count }) => [basis, count])) as CreditReply['bases'];
}

/**
 * The dates are subqueries to keep them from the planner. A new half-year is not in its statistics, so it would
 * expect one credit in the whole state, and compare each that it finds with every person of the order.
 */
function findSimilar(transaction: Queryable, order: Order) {
  return transaction.query<CreditReply['similar'][number]>(
    `select order_number as "orderNumber", date, counted_days as days, count(*) as people from standing_credits
     where employee_id in (select employee_id from proposed_credits where not is_own)
       and leave_type_code = $leaveTypeCode and date between (select $fromDate::date) and (select $toDate::date)
       and sign(counted_days) = sign($days::numeric)
     group by 1, 2, 3 having (date, order_key(order_number)) <> ($date, order_key($orderNumber))
     order by people desc, date limit 10`,
    { ...order, ...datesOfHalf(yearOf(order.date), halfOf(order.date)) },
  );
}

/** What an order does to each person, once its rows have been through `changeRecords` in this transaction. */
export async function readOutcome(transaction: Queryable, order: Order) {
  const listing = { people: people(order), type: order.type, year: yearOf(order.date) };
  const [own] = await transaction.query<{ basis: CreditBasis; days: number }>(
    `select * from (${listing.people}) p where employee_id = $clerkId`,
    order,
  );
  return {
    ...(await readItems(transaction, listing, order)),
    bases: await countBases(transaction, order),
    similar: await findSimilar(transaction, order),
    leavesOutClerk: own?.basis === 'own' && own.days === 0,
  };
}

/** The ids of those for whom an order was refused with this fault. */
export async function refusedPeople(transaction: Queryable, code: string): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    'select employee_id as id from set_aside_credits where reason = $1 order by employee_code',
    [code],
  );
  return rows.map(({ id }) => id);
}
