import { dateInIndia, reassign, type Application, type Person } from '@employee-records/core';
import { personJson, readPerson, reportingOfficerOf } from '../accounts/employee.js';
import { lockFeeds } from '../changes/record.js';
import type { Queryable } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { applicationColumns, toApplication, type ApplicationRow } from './rows.js';
import { storeStep } from './store.js';

export interface Reassignment {
  /** Only from these officers. */
  fromIds?: string[];
  /** Only these applicants. One whose submission is under way is waited for, so that it moves too. */
  employeeIds?: string[];
  clerkId?: string;
  now: Date;
}

export interface HeldApplication {
  application: Application;
  applicant: Person;
}

/** Pending, or approved and not yet ended, and held by an officer whom the applicant no longer reports to. */
const misplaced = `
  from applications a join employees applicant on applicant.id = a.employee_id
  join employees holder on holder.id = a.approver_id
  where ($1::uuid[] is null or a.approver_id = any($1))
    and (a.status = 'pending' or (a.status = 'approved' and a.blocked_until >= $2))
    and (applicant.reporting_officer_id is distinct from holder.id or not holder.active)`;

/**
 * Moves live applications to each applicant's present reporting officer. `left` are the pending ones
 * that have nobody to go to.
 */
export async function reassignApplications(
  transaction: Queryable,
  { fromIds, employeeIds, clerkId, now }: Reassignment,
): Promise<{ moved: HeldApplication[]; left: HeldApplication[] }> {
  const values = [fromIds ?? null, dateInIndia(now)];
  const applicantIds =
    employeeIds ??
    (await transaction.query<{ id: string }>(`select distinct applicant.id ${misplaced}`, values)).map(
      ({ id }) => id,
    );
  // In the order of the locks' own keys, so that two reassignments cannot wait for each other.
  await transaction.query(
    `select ${lockFor('applicant', 'id')} from (select id from unnest($1::uuid[]) id order by hashtext(id::text)) ids`,
    [applicantIds],
  );
  const rows = await transaction.query<
    ApplicationRow & { officerId: string; applicant: Person; officer: Person | null }
  >(
    `select ${applicationColumns}, ${personJson('applicant')} as applicant, ${reportingOfficerOf('applicant')} as officer
     ${misplaced} and a.employee_id = any($3::uuid[]) order by a.created_at, a.write_order`,
    [...values, applicantIds],
  );
  await lockFeeds(
    transaction,
    rows.flatMap(({ employeeId, officerId, officer }) =>
      officer ? [officerId, employeeId, officer.id] : [],
    ),
  );
  const clerk = clerkId ? await readPerson(transaction, clerkId) : null;

  const moved: HeldApplication[] = [];
  const left: HeldApplication[] = [];
  for (const { applicant, officer, ...row } of rows) {
    const application = toApplication(row);
    if (officer) {
      const step = reassign(application, officer, now, clerk);
      await transaction.query(
        ...storeStep({ step, officerId: officer.id, formerOfficerId: row.officerId }, now),
      );
      moved.push({ application: step.application, applicant });
    } else if (application.status === 'pending') left.push({ application, applicant });
  }
  return { moved, left };
}
