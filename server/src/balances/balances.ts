import { availableDays, dateInIndia, yearOf, type Balance, type LeaveType } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import type { Context } from '../context.js';

export interface BalanceRow extends LeaveType {
  year: number;
  opening: number;
  used: number;
  pending: number;
}

/** SQL for the `BalanceRow`s whose opening, `o`, meets a condition. */
export const balancesWhere = (condition: string): string => `
  select o.year, o.opening, coalesce(u.used, 0) as used, coalesce(u.pending, 0) as pending, t.code, t.name,
    t.allows_half_day as "allowsHalfDay", t.max_days_per_application as "maxDaysPerApplication"
  from opening_balances o
  join leave_types t on t.code = o.leave_type_code
  left join leave_usage u using (employee_id, year, leave_type_code)
  where ${condition}`;

/** SQL for a JSON list of the `BalanceRow`s of one type, in the years that some dates touch. */
export function balancesTouched(employeeId: string, type: string, fromDate: string, toDate: string): string {
  const rows = balancesWhere(`o.employee_id = ${employeeId} and o.leave_type_code = ${type}
    and o.year between extract(year from ${fromDate})::int and extract(year from ${toDate})::int`);
  return `(select coalesce(json_agg(balance order by year), '[]') from (${rows}) balance)`;
}

export function toBalance(row: BalanceRow): Balance {
  const { year, opening, used, pending, code, name, allowsHalfDay, maxDaysPerApplication } = row;
  return {
    leaveTypeCode: code,
    year,
    opening,
    used,
    pending,
    available: availableDays(row),
    leaveType: { code, name, allowsHalfDay, maxDaysPerApplication },
  };
}

const listStatement = callerQuery(`
  select balance.* from caller
  left join lateral (${balancesWhere('o.employee_id = caller.id and o.year >= $3')} offset 0) balance on true
  order by year, code`);

/** From last year on, by year and then by type. */
export async function listBalances(context: Context, accessToken: string): Promise<Balance[]> {
  const lastYear = yearOf(dateInIndia(context.now())) - 1;
  const rows = await readAsCaller<BalanceRow>(context, accessToken, listStatement, [lastYear]);
  return rows[0].code === null ? [] : rows.map(toBalance);
}
