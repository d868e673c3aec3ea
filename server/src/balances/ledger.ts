import { isStorable, type Ledger, type LedgerItem } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';

const ledgerStatement = callerQuery(`
  select o.opening, l.id, l.employee_id as "employeeId", l.leave_type_code as "leaveTypeCode",
    l.application_id as "applicationId", l.change, l.kind, l.at, l.year,
    l.from_date as "fromDate", l.to_date as "toDate"
  from caller
  left join opening_balances o on o.employee_id = caller.id and o.leave_type_code = $3 and o.year = $4
  left join balance_ledger l on l.employee_id = caller.id and l.leave_type_code = $3 and l.year = $4
  order by l.write_order desc`);

export async function readLedger(
  context: Context,
  accessToken: string,
  leaveTypeCode: string,
  year: number,
): Promise<Ledger> {
  const rows = await readAsCaller<LedgerItem & { opening: number | null }>(
    context,
    accessToken,
    ledgerStatement,
    [isStorable(leaveTypeCode) ? leaveTypeCode : null, year],
  );
  const [{ opening, id }] = rows;
  if (opening === null) throw new Refused({ code: 'not-found' });
  return { opening, items: id === null ? [] : rows.map(({ opening, ...item }) => item) };
}
