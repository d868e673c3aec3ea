import type { LeaveType } from '@employee-records/core';
import type { WithdrawRequest } from '@employee-records/core/office';
import type { Queryable } from '../../database/database.js';
import { takeTurn } from '../load.js';
import { reviseCredits, type Reviser } from './revise.js';

/** Its ids are those of people in the clerk's scope. */
export interface Withdrawal extends Omit<WithdrawRequest, 'employeeIds'> {
  type: LeaveType;
  employeeIds: string[] | null;
  clerkId: string;
  /** SQL that holds for an employee `e` in the clerk's scope. */
  inScope: string;
}

/** Every row of the order within the scope, withdrawn or not. */
const rowsOfOrder = (inScope: string) => `
  select employee_id, c.order_number, counted_days as days, 0::numeric as kept, recorded_by, c.recorded_at,
    coalesce(employee_id = any($employeeIds::uuid[]), true) as is_asked,
    copy.employee_id is not null and c.order_number = $orderNumber as is_copy
  from standing_credits c join employees e on e.id = c.employee_id
  left join second_copies copy using (employee_id, leave_type_code, date, order_number)
  where (leave_type_code, date) = ($leaveTypeCode, $date) and order_key(c.order_number) = order_key($orderNumber)
    and ${inScope}`;

/** Where people have an order twice, its later spelling names the second copies, and leaves the first alone. */
async function narrowToSecondCopies(transaction: Queryable): Promise<boolean> {
  const copies = await transaction.query('select from revised_credits where is_copy and is_asked limit 1');
  if (copies.length > 0) await transaction.query('delete from revised_credits where not is_copy');
  return copies.length > 0;
}

const isDeductedAgain = `other.days > 0 and other.days <= (
  select -sum(counted_days) from standing_credits c
  where (c.employee_id, c.leave_type_code, c.recorded_by) = (other.employee_id, $leaveTypeCode, $clerkId)
    and c.days < 0 and c.recorded_at >= other.recorded_at)`;

/**
 * The clerk's own row goes exactly when most others' have gone, asked for or not. A deduction that someone else made
 * stays. Tells whether it was asked for in vain.
 */
async function settleOwnRow(transaction: Queryable, withdrawal: Withdrawal): Promise<boolean> {
  const [own] = await transaction.query<{ inVain: boolean }>(
    `update revised_credits own set is_asked = (own.days > 0 or own.recorded_by = $clerkId) is true and (
       select 2 * count(*) filter (where is_asked or days is null or ${isDeductedAgain}) > count(*)
       from revised_credits other where employee_id <> $clerkId)
     where employee_id = $clerkId and days is not null
     returning not is_asked and coalesce(employee_id = any($employeeIds::uuid[]), true) as "inVain"`,
    withdrawal,
  );
  return own?.inVain ?? false;
}

/** Withdraws an order, for everyone in scope who has it or for some. */
export async function withdrawOrder(at: Reviser, withdrawal: Withdrawal) {
  const { transaction } = at;
  if (!withdrawal.dryRun) await takeTurn(transaction);
  // The usual time limit is meant for the API, and this may be a whole state.
  await transaction.script('set local statement_timeout = 0');
  await transaction.query(
    `create temp table revised_credits on commit drop as ${rowsOfOrder(withdrawal.inScope)}`,
    withdrawal,
  );
  const secondCopies = await narrowToSecondCopies(transaction);
  const leavesOutClerk = await settleOwnRow(transaction, withdrawal);
  await transaction.query('delete from revised_credits where days is null or not is_asked');
  const { people, ...items } = await reviseCredits(at, { ...withdrawal, action: 'withdraw' });
  return { ...items, withdrawn: people, secondCopies, leavesOutClerk };
}
