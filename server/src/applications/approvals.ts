import {
  dateInIndia,
  yearOf,
  type Approval,
  type Approvals,
  type ApprovalsQuery,
  type Person,
} from '@employee-records/core';
import type { Caller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { toBalances, yearAt } from '../leave-account/balances.js';
import { accountOf, type StoredAccounts } from '../leave-account/stored.js';
import { nearPage, overlapsAmong, type Near } from './overlaps.js';
import { allOf, pageReader, type Listing } from './paging.js';
import { AWAY_UNTIL, DECIDED_AND_MOVED, FORWARDED, FROM_OWN_STAFF, HELD, READABLE } from './readers.js';
import { inFull, whereItWent } from './review.js';
import { personIn, toApplication } from './rows.js';

/** What an officer reads beside a page. Only whoever holds an application reads its applicant's leave account. */
interface Background {
  callerId: string;
  /** By employee id and type. */
  accounts: Record<string, StoredAccounts> | null;
  /** By application id. */
  takenBefore: Record<string, number> | null;
  near: Near;
}

const readPage = pageReader<Background>({
  callerId: 'caller.id',
  accounts: `(
    select json_object_agg(employee_id || charged_to, ${accountOf('a.employee_id', 'a.charged_to')})
    from (select distinct employee_id, charged_to from page a where charged_to is not null and ${HELD}) a)`,
  takenBefore: `(
    select json_object_agg(a.id, (
      select coalesce(sum(days - coalesce(days_restored, 0)), 0) from applications
      where employee_id = a.employee_id and kind = 'leave' and leave_type_code = a.leave_type_code
        and status in ('approved', 'cancelled') and id <> a.id))
    from page a where a.kind = 'leave' and a.charged_to is null and ${HELD})`,
  near: nearPage,
} satisfies Record<keyof Background, string>);

const applicantWho = (condition: string) =>
  `exists (select from employees e where e.id = a.employee_id and ${condition})`;

function listingFor({ kind, status, id, on, forwarded, name }: ApprovalsQuery): Listing {
  const among = (sources: string[], condition: string) =>
    sources.map((source) =>
      allOf(
        source,
        condition,
        kind && 'a.kind = $kind',
        name && applicantWho(`strpos(lower(e.name || ' ' || e.employee_code), lower($name)) > 0`),
      ),
    );
  const ofStatus = status ? 'a.status = $status' : `a.status <> 'deleted'`;
  const latestChanged = { time: 'status_since', direction: 'desc' } as const;

  if (id) return { sources: among([READABLE], `a.id = $id and a.status <> 'deleted'`), ...latestChanged };
  if (on) {
    const away = `a.blocked_until >= $on and a.from_date <= $on and ${applicantWho(`${AWAY_UNTIL} >= $on`)}`;
    return { sources: among(FROM_OWN_STAFF, allOf(ofStatus, away)), ...latestChanged };
  }
  if (forwarded) return { sources: among([FORWARDED], ofStatus), time: 'created_at', direction: 'desc' };
  if (status && status !== 'pending')
    return { sources: among([HELD, DECIDED_AND_MOVED], ofStatus), ...latestChanged };
  return { sources: among([HELD], `a.status = 'pending'`), time: 'status_since', direction: 'asc' };
}

/** What was sent to the caller: pending ones earliest submitted first, others latest changed first. */
export async function listApprovals(
  context: Context,
  caller: Caller,
  query: ApprovalsQuery,
): Promise<Approvals> {
  const values = { ...query, today: dateInIndia(context.now()) };
  const { page, shared, policy, names } = await readPage(context, caller, listingFor(query), values);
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
    const balances =
      (row.officerId === shared.callerId && accounts.get(row.employeeId + row.chargedTo)) || [];
    return {
      application: Object.assign(toApplication(row, names), { requestKey: null }),
      applicant,
      balances: balances.filter(({ year }) => year >= yearOf(row.fromDate) && year <= yearOf(row.toDate)),
      takenBefore: shared.takenBefore?.[row.id] ?? null,
      ...overlapsOf(row, applicant),
      absence: null,
      staffAway: null,
    };
  });
  if (!query.id) return { ...page, items };

  const [one] = items;
  return one
    ? { ...page, items: [await inFull(context, caller, one, policy)] }
    : { ...page, items, gone: await whereItWent(context, caller, query.id) };
}
