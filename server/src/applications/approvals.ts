import { yearOf, type Approval, type ApprovalsQuery, type Page, type Person } from '@employee-records/core';
import { accountOf, toBalances, yearAt, type Account } from '../leave-account/balances.js';
import type { Context } from '../context.js';
import { nearPage, overlapsAmong, type Near } from './overlaps.js';
import { listing, readPage } from './paging.js';
import { personIn, toApplication } from './rows.js';

interface Background {
  /** By employee id and type. */
  accounts: Record<string, Account> | null;
  /** By application id. */
  takenBefore: Record<string, number> | null;
  near: Near;
}

const background: Record<keyof Background, string> = {
  accounts: `(
    select json_object_agg(employee_id || charged_to, ${accountOf('a.employee_id', 'a.charged_to')})
    from (select distinct employee_id, charged_to from page where charged_to is not null) a)`,
  takenBefore: `(
    select json_object_agg(a.id, (
      select coalesce(sum(days - coalesce(days_restored, 0)), 0) from applications
      where employee_id = a.employee_id and kind = 'leave' and leave_type_code = a.leave_type_code
        and status in ('approved', 'cancelled') and id <> a.id))
    from page a where a.kind = 'leave' and a.charged_to is null)`,
  near: nearPage,
};

const held = (condition: string, direction: 'asc' | 'desc' = 'desc') =>
  listing(`approver_id = caller.id and ${condition}`, 'status_since', direction, background);

const earliestFirst = held('kind = $7 and status = $8', 'asc');
const latestFirst = held('kind = $7 and status = $8');
const ofKindIfGiven = '($7::text is null or kind = $7)';
const byId = held(`${ofKindIfGiven} and id = $8 and status <> 'deleted'`);
const onDate = held(
  `${ofKindIfGiven} and ($8::text is null or status = $8) and blocked_until >= $9 and from_date <= $9`,
);

function chosenBy({ kind, status, id, on }: ApprovalsQuery) {
  if (id) return { list: byId, values: [kind ?? null, id] };
  if (on) return { list: onDate, values: [kind ?? null, status ?? null, on] };
  const listed = status ?? 'pending';
  return { list: listed === 'pending' ? earliestFirst : latestFirst, values: [kind, listed] };
}

/** What the caller holds: pending ones earliest submitted first, others latest changed first. */
export async function listApprovals(
  context: Context,
  accessToken: string,
  query: ApprovalsQuery,
): Promise<Page<Approval>> {
  const { list, values } = chosenBy(query);
  const { page, shared, policy, names } = await readPage<Background>(
    context,
    accessToken,
    list,
    values,
    query,
  );
  const overlapsOf = overlapsAmong(shared.near, policy);
  const thisYear = yearAt(context.now());
  const accounts = new Map(
    Object.entries(shared.accounts ?? {}).map(([key, account]) => [
      key,
      toBalances(account, policy, thisYear),
    ]),
  );
  const items = page.items.map((row): Approval => {
    const applicant = personIn(names, row.employeeId) as Person;
    const balances = accounts.get(row.employeeId + row.chargedTo) ?? [];
    return {
      application: Object.assign(toApplication(row, names), { requestKey: null }),
      applicant,
      balances: balances.filter(({ year }) => year >= yearOf(row.fromDate) && year <= yearOf(row.toDate)),
      takenBefore: shared.takenBefore?.[row.id] ?? null,
      ...overlapsOf(row, applicant),
    };
  });
  return { ...page, items };
}
