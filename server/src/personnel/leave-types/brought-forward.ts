import { toDays, yearsOf, type LeaveType } from '@employee-records/core';
import { accountOf, accountOfType, type StoredAccounts } from '../../leave-account/stored.js';

export const BROUGHT_FORWARD_COLUMNS = ['employee_code', 'leave_type', 'year', 'opening', 'as_on'];

type Scan = <Row>(query: string, values: unknown[]) => AsyncIterable<Row>;

/** Those with a year before `$2`, and no figure for that one. */
const holders = `
  select e.employee_code as code, ${accountOf('e.id', '$1')} as stored from employees e
  where e.id in (
      select employee_id from opening_balances where leave_type_code = $1 and year < $2
      union select employee_id from leave_credits where leave_type_code = $1 and date < make_date($2, 1, 1))
    and not exists (select from opening_balances o where (o.employee_id, o.leave_type_code, o.year) = (e.id, $1, $2))
  order by 1`;

/**
 * Rows of openings that state what each person brings into a year under a type's present settings. Pending leave is
 * held on top of a stated figure, so it is not taken off here. A deficit cannot be stated, and has no row.
 */
export async function* broughtForwardRows(scan: Scan, type: LeaveType, year: number) {
  for await (const { code, stored } of scan<{ code: string; stored: StoredAccounts }>(holders, [
    type.code,
    year,
  ])) {
    const account = accountOfType(stored, type.code);
    const usage = account.usage.map((taken) => ({ ...taken, pending: 0, pendingFromJuly: 0 }));
    const brought =
      yearsOf(type, { ...account, usage }, year).find((found) => found.year === year)?.broughtForward ?? 0;
    if (brought >= 0)
      yield {
        employee_code: code,
        leave_type: type.code,
        year,
        opening: toDays(brought),
        as_on: `${year}-01-01`,
      };
  }
}
