import { LIMITS, yearOf, type Approval, type ApprovalsQuery, type Page } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import { personJson } from '../accounts/employee.js';
import { accountOf, toBalances, yearAt, type Account } from '../balances/balances.js';
import { heldPolicy, policyUnless, type LeavePolicy } from '../balances/policy.js';
import type { Context } from '../context.js';
import { placeOf, toPage, type PageRow } from './paging.js';
import { applicationColumns, briefJson, toApplication, type ApplicationRow } from './rows.js';

/** The others that the same officer holds, and that block a date of application `a`. */
const overlapping = `
  select count(*) as total,
    (array_agg(o.id order by e.office <> applicant.office, o.from_date, o.write_order))[1:${LIMITS.overlapsShown}] as ids,
    count(distinct e.id) filter (where e.office = applicant.office and e.id <> applicant.id) as colleagues,
    count(distinct e.id) filter (where e.office = applicant.office and e.id <> applicant.id and o.status <> 'pending') as away
  from applications o join employees e on e.id = o.employee_id
  where o.approver_id = a.approver_id and o.blocked_until >= a.from_date and o.from_date <= a.to_date and o.id <> a.id`;

const takenBefore = `
  case when a.kind = 'leave' and a.charged_to is null then (
    select coalesce(sum(days - coalesce(days_restored, 0)), 0) from applications
    where employee_id = a.employee_id and kind = 'leave' and leave_type_code = a.leave_type_code
      and status in ('approved', 'cancelled') and id <> a.id
  ) end`;

function approvalsStatement(condition: string, direction: 'asc' | 'desc') {
  const sentToCaller = `approver_id = caller.id and ${condition}`;
  return callerQuery(`
    select counted.total, a.status_since as "placeTime", a.write_order as "placeOrder", ${applicationColumns},
      ${personJson('applicant')} as applicant, ${policyUnless('$6')} as policy,
      ${accountOf('a.employee_id', 'a.charged_to')} as account, ${takenBefore} as "takenBefore",
      overlap.total as "overlapTotal",
      json_build_object('approved', overlap.away, 'pending', overlap.colleagues - overlap.away) as "sameOffice",
      array_to_json(array(
        select ${briefJson('other', 'e', 'blocked_until')}
        from unnest(overlap.ids) with ordinality shown (id, place)
        join applications other using (id) join employees e on e.id = other.employee_id order by place
      )) as overlaps
    from caller
    cross join lateral (select count(*) as total from applications where ${sentToCaller}) counted
    left join lateral (
      select * from applications
      where ${sentToCaller} and (status_since, write_order) ${direction === 'asc' ? '>' : '<'} ($3, $4)
      order by status_since ${direction}, write_order ${direction} limit $5
    ) a on true
    left join employees applicant on applicant.id = a.employee_id
    cross join lateral (${overlapping}) overlap
    order by a.status_since ${direction}, a.write_order ${direction}`);
}

const earliestFirst = approvalsStatement('kind = $7 and status = $8', 'asc');
const latestFirst = approvalsStatement('kind = $7 and status = $8', 'desc');
const ofAnyKindOr = '($7::text is null or kind = $7)';
const byId = approvalsStatement(`${ofAnyKindOr} and id = $8 and status <> 'deleted'`, 'desc');
const onDate = approvalsStatement(
  `${ofAnyKindOr} and ($8::text is null or status = $8) and blocked_until >= $9 and from_date <= $9`,
  'desc',
);

function chosenBy({ kind, status, id, on }: ApprovalsQuery) {
  if (id) return { statement: byId, values: [kind ?? null, id] };
  if (on) return { statement: onDate, values: [kind ?? null, status ?? null, on] };
  const listed = status ?? 'pending';
  return { statement: listed === 'pending' ? earliestFirst : latestFirst, values: [kind, listed] };
}

interface ApprovalRow extends ApplicationRow, PageRow, Omit<Approval, 'application' | 'balances'> {
  policy: LeavePolicy | null;
  account: Account;
}

/** What was sent to the caller: pending ones earliest submitted first, others latest changed first. */
export async function listApprovals(
  context: Context,
  accessToken: string,
  query: ApprovalsQuery,
): Promise<Page<Approval>> {
  const { statement, values } = chosenBy(query);
  const place = placeOf(query.cursor, statement === earliestFirst ? '-infinity' : 'infinity');
  const held = heldPolicy();
  const rows = await readAsCaller<ApprovalRow>(context, accessToken, statement, [
    ...place,
    query.limit + 1,
    held.version,
    ...values,
  ]);
  const policy = held.current(rows[0].policy);
  const thisYear = yearAt(context.now());
  return toPage(rows, query.limit, (row) => ({
    application: toApplication({ ...row, requestKey: null }),
    applicant: row.applicant,
    balances: toBalances(row.account, policy, thisYear).filter(
      ({ year }) => year >= yearOf(row.fromDate) && year <= yearOf(row.toDate),
    ),
    overlaps: row.overlaps,
    overlapTotal: row.overlapTotal,
    sameOffice: row.sameOffice,
    takenBefore: row.takenBefore,
  }));
}
