import { invalid, type LeaveType } from '@employee-records/core';
import type { CreditRequest } from '@employee-records/core/office';
import type { Transaction } from '../../database/database.js';
import { Refused } from '../../refused.js';
import { formRows, fromForm, type Supply } from '../rows.js';
import { servesIn } from './entitlement.js';

/** An order as the desk gives it. Its ids are those of people in the clerk's scope. */
export interface Order extends CreditRequest {
  type: LeaveType;
  clerkId: string;
  /** SQL that holds for an employee `e` in the clerk's scope. */
  inScope: string;
  /** Only an order for many proposes parts, and leaves out those for whom it cannot be given. */
  forMany: boolean;
}

declare module '../load.js' {
  interface LoadOptions {
    /** The rows are those that `proposeOrder` gave. */
    order?: Order;
  }
}

const PERIOD = 'credit_period($date::date, $credited::text)';

/**
 * `days` is what each person's row will say, and 0 if they have none. Someone who has the order already keeps what it
 * gave them, unless nobody has the days now ordered, which are then probably a slip.
 */
const proposal = (inScope: string) => `
  with covered as (
    select e.id as employee_id, e.employee_code, e.name, e.joined_on, e.left_on,
      case when e.id <> $clerkId or $days::numeric > 0 then chosen.days end as chosen,
      case when $proposesParts then credit_part($days, ${PERIOD}, e.joined_on, e.left_on) else $days end as part,
      (select max(counted_days) from standing_credits c
       where (c.employee_id, c.leave_type_code, c.date) = (e.id, $leaveTypeCode, $date)
         and order_key(c.order_number) = order_key($orderNumber)) as stored
    from employees e
    left join json_to_recordset($overrides::text::json) chosen ("employeeId" uuid, days numeric) on "employeeId" = e.id
    where coalesce(e.id = any($employeeIds::uuid[]), ${servesIn(PERIOD)}) and ${inScope}
      and ($designation::text is null or lower(e.designation) = lower($designation)))
  select *, coalesce(chosen, stored, $days) as before_part, employee_id = $clerkId and not $forEveryone as is_own,
    case when employee_id = $clerkId and not $forEveryone then 0 when chosen is not null then chosen
      when $forMany and stored is not null and (part = 0 or bool_or(stored = $days) over ()) then stored
      else part end as days
  from covered`;

const ROWS_AT_A_TIME = 2000;

/** Makes `proposed_credits`, with everyone whom an order covers, and gives their rows. */
export async function proposeOrder(transaction: Transaction, order: Order): Promise<Supply> {
  const { leaveTypeCode, date, orderNumber, note, type, employeeIds = null, designation = null } = order;
  // The usual time limit is meant for the API, and this may be a whole state.
  await transaction.script('set local statement_timeout = 0');
  await transaction.query(`create temp table proposed_credits on commit drop as ${proposal(order.inScope)}`, {
    ...order,
    employeeIds,
    designation,
    credited: type.credited,
    overrides: JSON.stringify(order.overrides ?? []),
    proposesParts: order.forMany && type.credited !== null && order.days > 0,
    forEveryone: employeeIds === null && designation === null,
  });
  await transaction.script('analyze proposed_credits');
  const strangers = await transaction.query(
    'select unnest($1::uuid[]) except select employee_id from proposed_credits',
    [order.overrides?.flatMap(({ employeeId, days }) => (days === 0 ? [] : [employeeId])) ?? []],
  );
  if (strangers.length > 0) throw new Refused(invalid('overrides', { code: 'not-valid' }));
  const people = await transaction.query<{ code: string; days: number }>(
    'select employee_code as code, days from proposed_credits where days <> 0 order by 1',
  );

  const shared = { leave_type: leaveTypeCode, date, order_number: orderNumber, note };
  const cells = Object.values(shared).map((value) => value ?? '');
  function* batches() {
    for (let start = 0; start < people.length; start += ROWS_AT_A_TIME) {
      yield people.slice(start, start + ROWS_AT_A_TIME).map(({ code, days }, index) => ({
        number: start + index + 1,
        cells: [code, String(days), ...cells],
      }));
    }
  }
  return fromForm({
    ...formRows('credits', [{ employee_code: '', days: '', ...shared }]),
    batches: batches(),
  });
}
