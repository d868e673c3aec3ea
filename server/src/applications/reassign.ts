import { dateInIndia, reassign, type Application, type Person } from '@employee-records/core';
import { personJson, personWithId, readPerson } from '../accounts/employee.js';
import { followersOf, lockFeeds } from '../changes/record.js';
import type { Queryable } from '../database/database.js';
import { advisoryLocks } from '../database/locks.js';
import { lockApplicants } from './locks.js';
import { applicationColumns, toApplication, type ApplicationRow } from './rows.js';
import { storeStep } from './store.js';

export interface Reassignment {
  /** Only from these officers. */
  fromIds?: string[];
  /** Only what these people sent, or forwarded last. A submission that is under way is waited for, and moves too. */
  employeeIds?: string[];
  /** Besides, what was forwarded to this officer goes to their stand-in, whoever its forwarder now reports to. */
  handover?: { fromId: string; toId: string };
  /** Besides, what went to a stand-in in that way comes back to this officer. */
  handBackTo?: string;
  clerkId?: string;
  now: Date;
}

export interface HeldApplication {
  application: Application;
  applicant: Person;
}

/**
 * SQL for who should hold an application `a`: the officer of whoever forwarded it last, or else that forwarder,
 * and so on back to the applicant's own officer.
 */
const rightfulOfficerId = `(
  select e.id from (
    select f.place, 1 as rank, nullif(forwarder.reporting_officer_id, forwarder.id) as id
    from forwards f join employees forwarder on forwarder.id = f.by_id where f.application_id = a.id
    union all select place, 2, by_id from forwards where application_id = a.id
    union all select 0, 1, applicant.reporting_officer_id
  ) candidate join employees e using (id)
  where e.active and e.id <> a.employee_id order by place desc, rank limit 1)`;

/** Pending, or approved and not yet ended, and due to move. A clerk never chooses who decides her own. */
const dueToMove = `
  from applications a join employees applicant on applicant.id = a.employee_id
  where (a.status = 'pending' or (a.status = 'approved' and a.blocked_until >= $today))
    and a.approver_id is not null and a.employee_id is distinct from $clerkId::uuid
    and (
      a.forwarded_by is not null and (a.approver_id = $handedOver::uuid or $handBackTo::uuid = any(a.lent_by))
      or ($fromIds::uuid[] is null or a.approver_id = any($fromIds))
        and ($employeeIds::uuid[] is null or a.employee_id = any($employeeIds) or a.forwarded_by = any($employeeIds))
        and a.approver_id is distinct from ${rightfulOfficerId})`;

interface Row extends ApplicationRow {
  officerId: string;
  applicant: Person;
  rightful: Person | null;
  lentBy: string[];
}

/** Where an application goes, and the officers whom it must go back to afterwards. */
function destinationOf(row: Row, { handover, handBackTo }: Reassignment, named: Person | null) {
  const { officerId, employeeId, rightful, lentBy } = row;
  const lentBefore = (officer: Person | null, lenders: string[]) => {
    const place = lenders.indexOf(officer?.id ?? '');
    return { officer, lentBy: place === -1 ? lenders : lenders.slice(0, place) };
  };
  if (handBackTo && lentBy.includes(handBackTo)) return lentBefore(named, lentBy);
  if (row.forwards?.length && officerId === handover?.fromId)
    return lentBefore(handover.toId === employeeId ? rightful : named, [...lentBy, officerId]);
  return { officer: rightful, lentBy: undefined };
}

/** Moves live applications to the officers who should now hold them. `left` are pending, with nobody to go to. */
export async function reassignApplications(
  transaction: Queryable,
  reassignment: Reassignment,
): Promise<{ moved: HeldApplication[]; left: HeldApplication[] }> {
  const { fromIds, employeeIds, handover, handBackTo, clerkId, now } = reassignment;
  const values = {
    fromIds,
    employeeIds,
    handBackTo,
    clerkId,
    handedOver: handover?.fromId,
    today: dateInIndia(now),
  };
  // Waits for any forwarding that is under way, and holds back the next.
  await transaction.query(`select pg_advisory_xact_lock(${advisoryLocks.forwarding}, 0)`);
  const found = await transaction.query<{ id: string }>(`select distinct applicant.id ${dueToMove}`, values);
  const applicantIds = [...(employeeIds ?? []), ...found.map(({ id }) => id)];
  await lockApplicants(transaction, applicantIds);
  const rows = await transaction.query<Row>(
    `select ${applicationColumns}, ${personJson('applicant')} as applicant,
       ${personWithId(rightfulOfficerId)} as rightful, to_json(coalesce(a.lent_by, '{}')) as "lentBy"
     ${dueToMove} and a.employee_id = any($applicantIds::uuid[]) order by a.created_at, a.write_order`,
    { ...values, applicantIds },
  );

  const personWith = async (id?: string) => (id ? readPerson(transaction, id) : null);
  const [clerk, named] = [await personWith(clerkId), await personWith(handover?.toId ?? handBackTo)];
  const plans = rows.map((row) => ({
    ...destinationOf(row, reassignment, named),
    fromId: row.officerId,
    application: toApplication(row),
    applicant: row.applicant,
  }));
  await lockFeeds(
    transaction,
    plans.flatMap(({ application, fromId, officer }) =>
      officer ? [...followersOf(application), fromId, officer.id] : [],
    ),
  );

  const moved: HeldApplication[] = [];
  const left: HeldApplication[] = [];
  for (const { application, applicant, fromId, officer, lentBy } of plans) {
    if (officer && officer.id !== fromId) {
      const step = reassign(application, officer, now, clerk);
      const move = { fromId, forwarded: false };
      await transaction.query(...storeStep({ step, officerId: officer.id, move, lentBy }, now));
      moved.push({ application: step.application, applicant });
    } else if (!officer && application.status === 'pending') left.push({ application, applicant });
  }
  return { moved, left };
}
