import type { LeaveType } from '@employee-records/core';
import type { ExcessCredit, ReduceRequest } from '@employee-records/core/office';
import type { Queryable } from '../../database/database.js';
import { takeTurn } from '../load.js';
import { reviseCredits, type Reviser } from './revise.js';

/** A row may be a part already, so the days of the whole period are what its order first gave most people. */
const wholeCredit = `(
  select case when count(*) = 1 then greatest(min(days), t.credit_days) else mode() within group (order by days desc) end
  from leave_credits other
  where (other.leave_type_code, other.date, other.order_number) = (c.leave_type_code, c.date, c.order_number))`;

const excessCredits = `
  select * from (
    select c.employee_id, c.leave_type_code, c.date, c.order_number, c.counted_days as days,
      credit_part(greatest(${wholeCredit}, c.days), credit_period(c.date, t.credited), e.joined_on, e.left_on) as kept
    from standing_credits c join employees e on e.id = c.employee_id join leave_types t on t.code = c.leave_type_code
    where e.id = $employeeId and t.credited is not null and c.counted_days > 0
      and e.left_on + 1 < upper(credit_period(c.date, t.credited))
      and (c.date = lower(credit_period(c.date, t.credited)) or c.days = coalesce(t.credit_days, c.days))
  ) credit where kept < days`;

/** A leaver's credits that are more than their months of service earn. */
export const findExcessCredits = (database: Queryable, employeeId: string): Promise<ExcessCredit[]> =>
  database.query(
    `select leave_type_code as "leaveTypeCode", date, order_number as "orderNumber", days, kept as part
     from (${excessCredits}) credit order by date, 1, 3`,
    { employeeId },
  );

/** Strikes out one of those, and enters the part in its place. */
export async function reduceCredit(
  at: Reviser,
  reduction: ReduceRequest & { employeeId: string; type: LeaveType },
) {
  if (!reduction.dryRun) await takeTurn(at.transaction);
  await at.transaction.query(
    `create temp table revised_credits on commit drop as select * from (${excessCredits}) credit
     where (leave_type_code, date, order_key(order_number)) = ($leaveTypeCode, $date, order_key($orderNumber))`,
    reduction,
  );
  const { people, ...items } = await reviseCredits(at, { ...reduction, action: 'reduce-credit' });
  return { ...items, withdrawn: people, secondCopies: false, leftOut: [] };
}
