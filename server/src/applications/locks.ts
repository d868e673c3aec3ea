import { followersOf, lockFeeds } from '../changes/record.js';
import type { Queryable } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { applicationColumns, toApplication, type ApplicationRow } from './rows.js';

/** In the order of the locks' own keys, so that two transactions cannot wait for each other. */
export async function lockApplicants(transaction: Queryable, employeeIds: string[]): Promise<void> {
  await transaction.query(
    `select ${lockFor('applicant', 'id')} from (select id from unnest($1::uuid[]) id order by hashtext(id::text)) ids`,
    [employeeIds],
  );
}

/** Takes at once, and so in a safe order, every lock that a clerk's steps on these applications will need. */
export async function lockApplications(transaction: Queryable, ids: string[]): Promise<void> {
  const applicants = await transaction.query<{ id: string }>(
    'select distinct employee_id as id from applications where id = any($1::uuid[])',
    [ids],
  );
  await lockApplicants(
    transaction,
    applicants.map(({ id }) => id),
  );
  const rows = await transaction.query<ApplicationRow & { presentOfficerId: string | null }>(
    `select ${applicationColumns}, e.reporting_officer_id as "presentOfficerId"
     from applications a join employees e on e.id = a.employee_id where a.id = any($1::uuid[])`,
    [ids],
  );
  await lockFeeds(
    transaction,
    rows.flatMap((row) => [...followersOf(toApplication(row)), row.officerId, row.presentOfficerId]),
  );
}
