import { LEDGER_EFFECT } from '@employee-records/core';
import {
  describeApplication,
  namedApplication,
  type NamedApplication,
} from '../applications/reassign-from.js';
import type { Database } from '../database/database.js';
import { scanBalances } from './balances.js';
import { inSnapshot } from './snapshot.js';
import { applicationsWithLedger, differencesOf, type Recorded } from './verify-application.js';

export type Finding = { level: 'difference' | 'warning'; text: string };

const replayOf = (figure: 'used' | 'pending') => {
  const kinds = Object.entries(LEDGER_EFFECT).filter(([, effect]) => effect.figure === figure);
  return `-coalesce(sum(change) filter (where kind in (${kinds.map(([kind]) => `'${kind}'`).join(', ')})), 0)`;
};

const codeOf = (id: string) =>
  `coalesce((select employee_code from employees where id = ${id}), ${id}::text)`;

const balanceName = (row: string) =>
  `concat_ws(' ', ${codeOf(`${row}.employee_id`)}, ${row}.leave_type_code, ${row}.year)`;

const balancesUnlikeTheirLedger = `
  select format('%s: %s is %s, but the ledger gives %s.', ${balanceName('balance')}, figure,
    trim_scale(stored), trim_scale(replayed))
  from leave_usage u
  full join (
    select employee_id, leave_type_code, year, ${replayOf('used')} as used, ${replayOf('pending')} as pending
    from balance_ledger group by 1, 2, 3
  ) ledger using (employee_id, leave_type_code, year) as balance
  cross join lateral (values
    ('used', coalesce(u.used, 0), coalesce(ledger.used, 0)),
    ('pending', coalesce(u.pending, 0), coalesce(ledger.pending, 0))
  ) compared (figure, stored, replayed)
  where stored <> replayed`;

/** The next write for such a person would fail, or their app would never hear of it. */
const feedsBehindTheirEvents = `
  select format('%s: the change feed ends at event %s, but %s.', ${codeOf('recipient_id')}, coalesce(head.position, 0),
    coalesce('event ' || latest || ' is stored', 'there are applications to tell of'))
  from (select recipient_id, max(position) as latest from changes group by 1) events
  full join (select distinct employee_id as recipient_id from applications) applicants using (recipient_id)
  left join feed_heads head using (recipient_id)
  where coalesce(head.position, 0) < coalesce(latest, 1)`;

/** Nothing but the office's own changes takes a balance below zero, and the database notes whose they touch. */
const mayBeOverdrawn = { select: 'select employee_id from watched_balances', values: [] };

const strandedApplications = `
  select ${namedApplication}, officer.employee_code as officer
  from applications a join employees e on e.id = a.employee_id join employees officer on officer.id = a.approver_id
  where a.status = 'pending' and not officer.active order by officer.employee_code, a.created_at`;

/** Replays the ledger against every balance and application. Gives the number of applications checked. */
export function verifyRecords(
  database: Database,
  tell: (finding: Finding) => void,
  now = new Date(),
): Promise<number> {
  const differ = (text: string) => tell({ level: 'difference', text });
  const warn = (text: string) => tell({ level: 'warning', text });
  return inSnapshot(database, async (snapshot) => {
    const { scan } = snapshot;
    for (const query of [balancesUnlikeTheirLedger, feedsBehindTheirEvents]) {
      for await (const { format } of scan<{ format: string }>(`${query} order by 1`)) differ(format);
    }
    let checked = 0;
    for await (const application of scan<Recorded>(applicationsWithLedger)) {
      checked += 1;
      for (const text of differencesOf(application)) {
        differ(`${describeApplication(application)} (${application.id}): ${text}.`);
      }
    }
    for await (const balance of scanBalances(snapshot, now, mayBeOverdrawn)) {
      const { employeeCode, leaveTypeCode, year, available, broughtForward } = balance;
      // A deficit is named in the year that it arises, and not again in each year that it is carried to.
      if (available < Math.min(0, broughtForward))
        warn(
          `${employeeCode} ${leaveTypeCode} ${year}: the balance is negative, with ${available} days available.`,
        );
    }
    for await (const stranded of scan<NamedApplication & { officer: string }>(strandedApplications)) {
      warn(
        `${describeApplication(stranded)}: pending with ${stranded.officer}, who is inactive. Run "reassign ${stranded.officer}".`,
      );
    }
    return checked;
  });
}
