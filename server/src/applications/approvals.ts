import { LIMITS, type Approval, type ApprovalsQuery, type Page } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { personJson } from '../accounts/employee.js';
import { balancesTouched, toBalance, type BalanceRow } from '../balances/balances.js';
import type { Context } from '../context.js';
import { placeOf, toPage, type PageRow } from './paging.js';
import { applicationColumns, briefJson, toApplication, withApprover, type ApplicationRow } from './rows.js';

/** The others that the same officer holds on the dates of application `a`, from the index alone. */
const overlapping = `
  select count(*) as total, (array_agg(id order by from_date, write_order))[1:${LIMITS.overlapsShown}] as ids
  from applications
  where approver_id = a.approver_id and status in ('pending', 'approved')
    and to_date >= a.from_date and from_date <= a.to_date and id <> a.id`;

function approvalsStatement(condition: string, direction: 'asc' | 'desc') {
  const sentToCaller = `approver_id = caller.id and kind = $3 and ${condition}`;
  return callerQuery(`
    select counted.total, a.status_since as "placeTime", a.write_order as "placeOrder", ${applicationColumns},
      (select ${personJson('applicant')} from employees applicant where id = a.employee_id) as applicant,
      ${balancesTouched('a.employee_id', 'a.leave_type_code', 'a.from_date', 'a.to_date')} as balances,
      overlap.total as "overlapTotal",
      array_to_json(array(
        select ${briefJson('other')} from applications other
        where other.id = any(overlap.ids) order by from_date, write_order
      )) as overlaps
    from caller
    cross join lateral (select count(*) as total from applications where ${sentToCaller}) counted
    left join lateral (
      select * from applications
      where ${sentToCaller} and (status_since, write_order) ${direction === 'asc' ? '>' : '<'} ($5, $6)
      order by status_since ${direction}, write_order ${direction} limit $7
    ) a on true
    cross join lateral (${overlapping}) overlap
    ${withApprover}
    order by a.status_since ${direction}, a.write_order ${direction}`);
}

const earliestFirst = approvalsStatement('status = $4', 'asc');
const latestFirst = approvalsStatement('status = $4', 'desc');
const byId = approvalsStatement(`id = $4 and status <> 'deleted'`, 'desc');

interface ApprovalRow extends ApplicationRow, PageRow, Omit<Approval, 'application' | 'balances'> {
  balances: BalanceRow[];
}

/** What was sent to the caller: pending ones earliest submitted first, others latest changed first. */
export async function listApprovals(
  context: Context,
  accessToken: string,
  { kind, status = 'pending', id, cursor, limit }: ApprovalsQuery,
): Promise<Page<Approval>> {
  const statement = id ? byId : status === 'pending' ? earliestFirst : latestFirst;
  const place = placeOf(cursor, statement === earliestFirst ? '-infinity' : 'infinity');
  const values = [kind, id ?? status, ...place, limit + 1];
  const rows = await readAsCaller<ApprovalRow>(context, accessToken, statement, values);
  return toPage(rows, limit, (row) => ({
    application: toApplication(row),
    applicant: row.applicant,
    balances: row.balances.map(toBalance),
    overlaps: row.overlaps,
    overlapTotal: row.overlapTotal,
  }));
}
