import { recount, type Application } from '@employee-records/core';
import { toBalances, yearAt } from '../leave-account/balances.js';
import { accountOf, type StoredAccounts } from '../leave-account/stored.js';
import { holidaysAt, readPolicy, typeOf } from '../leave-account/policy.js';
import { Refused } from '../refused.js';
import { lockApplications } from './locks.js';
import { applicationColumns, seenBy, toApplication, type ApplicationRow } from './rows.js';
import { storeStep } from './store.js';
import type { ClerkAtWork } from './write.js';

export interface Recount {
  application: Application;
  daysBefore: number;
  daysAfter: number;
}

/** A year in which the leave fell only on holidays has no row for its days to be added to. */
const addUsageRows = `
  insert into leave_usage (employee_id, leave_type_code, year, used, pending)
  select employee_id, charged_to, unnest($years::int[]), 0, 0 from applications where id = $id
  on conflict do nothing`;

/**
 * Counts a live leave's days again, by the holidays as this transaction sees them. Gives `null` if that changes
 * nothing, and throws `Refused` if the balance cannot give the extra days. A dry run locks and writes nothing.
 */
export async function recountApplication(
  { transaction, clerkId, now, dryRun }: ClerkAtWork,
  id: string,
): Promise<Recount | null> {
  if (!dryRun) await lockApplications(transaction, [id]);
  const [row] = await transaction.query<ApplicationRow & { office: string; account: StoredAccounts }>(
    `select ${applicationColumns}, applicant.office, ${accountOf('a.employee_id', 'a.charged_to')} as account
     from applications a join employees applicant on applicant.id = a.employee_id
     where a.id = $id and a.status <> 'deleted'`,
    { id },
  );
  const leave = row && toApplication(row);
  if (!row || leave?.kind !== 'leave') return null;

  const policy = await readPolicy(transaction);
  const step = recount(leave, {
    type: typeOf(policy, leave.leaveTypeCode) ?? null,
    balances: toBalances(row.account, policy, yearAt(now)),
    holidays: holidaysAt(policy, row.office),
  });
  if (step === null) return null;
  if ('code' in step) throw new Refused(step);
  if (!dryRun) {
    await transaction.query(addUsageRows, { id, years: step.moves.map(({ year }) => year) });
    await transaction.query(...storeStep({ step, officerId: row.officerId, clerkId, recount: true }, now));
  }
  const application = seenBy(clerkId, step.application);
  return { application, daysBefore: leave.days, daysAfter: application.days };
}
