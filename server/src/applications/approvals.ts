import {
  dateInIndia,
  type Approval,
  type Approvals,
  type ApprovalsQuery,
  type Person,
} from '@employee-records/core';
import type { Caller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { yearAt } from '../leave-account/balances.js';
import { backgroundsFrom, NO_BACKGROUND, pageBackground, type PageBackground } from './background.js';
import { allOf, pageReader, type Listing } from './paging.js';
import { AWAY_UNTIL, DECIDED_AND_MOVED, FORWARDED, FROM_OWN_STAFF, HELD, READABLE } from './readers.js';
import { inFull, whereItWent } from './review.js';
import { personIn, toApplication } from './rows.js';

const readRows = pageReader<{ near?: undefined }>();
const readWithBackground = pageReader<PageBackground>(pageBackground);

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
  const read = query.background === 'false' ? readRows : readWithBackground;
  const values = { ...query, today: dateInIndia(context.now()) };
  const { page, shared, policy, names } = await read(context, caller, listingFor(query), values);
  const backgroundOf = shared.near
    ? backgroundsFrom(shared, policy, yearAt(context.now()))
    : () => NO_BACKGROUND;
  const items = page.items.map((row): Approval => {
    const applicant = personIn(names, row.employeeId) as Person;
    const application = Object.assign(toApplication(row, names), { requestKey: null });
    return { application, applicant, absence: null, staffAway: null, ...backgroundOf(row, applicant) };
  });
  if (!query.id) return { ...page, items };

  const [one] = items;
  return one
    ? { ...page, items: [await inFull(context, caller, one, policy)] }
    : { ...page, items, gone: await whereItWent(context, caller, query.id) };
}
