import { LIMITS, type Approval, type ApprovalsQuery, type Brief, type Page } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { personJson } from '../accounts/employee.js';
import { balancesTouched, toBalance, type BalanceRow } from '../balances/balances.js';
import type { Records } from '../services.js';
import { placeOf, toPage, type PageRow } from './paging.js';
import { applicationColumns, briefJson, toApplication, withApprover, type ApplicationRow } from './rows.js';

/** The others that the same officer holds on the dates of application `a`, from the index alone. */
const overlapping = `
  select count(*) as total, (array_agg(id order by from_date, write_order))[1:${LIMITS.overlapsShown}] as ids
  from applications
  where approver_id = a.approver_id and status in ('pending', 'approved')
    and to_date >= a.from_date and from_date <= a.to_date and id <> a.id`;

/** The items of a page mostly overlap the same applications, so only its first row describes those, by id. */
function approvalsStatement(condition: string, direction: 'asc' | 'desc') {
  const sentToCaller = `approver_id = caller.id and kind = $3 and ${condition}`;
  const inOrder = `order by "placeTime" ${direction}, "placeOrder" ${direction}`;
  return callerQuery(`, page as (
      select counted.total, a.status_since as "placeTime", a.write_order as "placeOrder", ${applicationColumns},
        (select ${personJson('applicant')} from employees applicant where id = a.employee_id) as applicant,
        ${balancesTouched('a.employee_id', 'a.leave_type_code', 'a.from_date', 'a.to_date')} as balances,
        overlap.total as "overlapTotal", to_json(overlap.ids) as "overlapIds"
      from caller
      cross join lateral (select count(*) as total from applications where ${sentToCaller}) counted
      left join lateral (
        select * from applications
        where ${sentToCaller} and (status_since, write_order) ${direction === 'asc' ? '>' : '<'} ($5, $6)
        order by status_since ${direction}, write_order ${direction} limit $7
      ) a on true
      cross join lateral (${overlapping}) overlap
      ${withApprover}
    )
    select *, case when row_number() over (${inOrder}) = 1 then (
      select json_object_agg(other.id, ${briefJson('other')}) from applications other
      where other.id = any(array(select json_array_elements_text("overlapIds")::uuid from page))
    ) end as briefs
    from page ${inOrder}`);
}

const earliestFirst = approvalsStatement('status = $4', 'asc');
const latestFirst = approvalsStatement('status = $4', 'desc');
const byId = approvalsStatement(`id = $4 and status <> 'deleted'`, 'desc');

interface ApprovalRow extends ApplicationRow, PageRow, Pick<Approval, 'applicant' | 'overlapTotal'> {
  balances: BalanceRow[];
  overlapIds: string[] | null;
  briefs: Record<string, Brief> | null;
}

/** What was sent to the caller: pending ones earliest submitted first, others latest changed first. */
export async function listApprovals(
  records: Records,
  accessToken: string,
  { kind, status = 'pending', id, cursor, limit }: ApprovalsQuery,
): Promise<Page<Approval>> {
  const statement = id ? byId : status === 'pending' ? earliestFirst : latestFirst;
  const place = placeOf(cursor, statement === earliestFirst ? '-infinity' : 'infinity');
  const values = [kind, id ?? status, ...place, limit + 1];
  const rows = await readAsCaller<ApprovalRow>(records, accessToken, statement, values);
  return toPage(rows, limit, (row) => ({
    application: toApplication(row),
    applicant: row.applicant,
    balances: row.balances.map(toBalance),
    overlaps: (row.overlapIds ?? []).flatMap((other) => rows[0].briefs?.[other] ?? []),
    overlapTotal: row.overlapTotal,
  }));
}
