import { LIMITS, type Approval, type ApprovalsQuery, type Page } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { personJson } from '../accounts/employee.js';
import { balancesTouched, toBalance, type BalanceRow } from '../balances/balances.js';
import type { Records } from '../services.js';
import { placeOf, toPage, type PageRow } from './paging.js';
import { applicationColumns, briefJson, toApplication, withApprover, type ApplicationRow } from './rows.js';

const overlapping = `
  from applications other
  where other.approver_id = a.approver_id and other.status in ('pending', 'approved')
    and other.to_date >= a.from_date and other.from_date <= a.to_date and other.id <> a.id`;

function approvalsStatement(condition: string, direction: 'asc' | 'desc') {
  const sentToCaller = `approver_id = caller.id and kind = $3 and ${condition}`;
  return callerQuery(`
    select counted.total, a.status_since as "placeTime", a.write_order as "placeOrder", ${applicationColumns},
      (select ${personJson('applicant')} from employees applicant where id = a.employee_id) as applicant,
      ${balancesTouched('a.employee_id', 'a.leave_type_code', 'a.from_date', 'a.to_date')} as balances,
      (select count(*) ${overlapping}) as "overlapTotal",
      array_to_json(array(
        select ${briefJson('shown')}
        from (select * ${overlapping} order by from_date, write_order limit ${LIMITS.overlapsShown}) shown
      )) as overlaps
    from caller
    cross join lateral (select count(*) as total from applications where ${sentToCaller}) counted
    left join lateral (
      select * from applications
      where ${sentToCaller} and (status_since, write_order) ${direction === 'asc' ? '>' : '<'} ($5, $6)
      order by status_since ${direction}, write_order ${direction} limit $7
    ) a on true
    ${withApprover}
    order by a.status_since ${direction}, a.write_order ${direction}`);
}

const earliestFirst = approvalsStatement('status = $4', 'asc');
const latestFirst = approvalsStatement('status = $4', 'desc');
const byId = approvalsStatement(`id = $4 and status <> 'deleted'`, 'desc');

type ApprovalRow = ApplicationRow &
  PageRow &
  Omit<Approval, 'application' | 'balances'> & { balances: BalanceRow[] };

const toApproval = (row: ApprovalRow): Approval => ({
  application: toApplication(row),
  applicant: row.applicant,
  balances: row.balances.map(toBalance),
  overlaps: row.overlaps,
  overlapTotal: row.overlapTotal,
});

/** What was sent to the caller: pending ones earliest submitted first, others latest changed first. */
export async function listApprovals(
  records: Records,
  accessToken: string,
  { kind, status = 'pending', id, cursor, limit }: ApprovalsQuery,
): Promise<Page<Approval>> {
  const statement = id ? byId : status === 'pending' ? earliestFirst : latestFirst;
  const place = placeOf(cursor, statement === earliestFirst ? '-infinity' : 'infinity');
  const values = [kind, id ?? status, ...place, limit + 1];
  return toPage(await readAsCaller<ApprovalRow>(records, accessToken, statement, values), limit, toApproval);
}
