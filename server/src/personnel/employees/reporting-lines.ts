import { message } from '@employee-records/core/import-messages';
import { reassignApplications } from '../../applications/reassign.js';
import { mayOverwrite, reportAt, reportRows, withIndexLookups, type Load } from '../load.js';
import { changedEmployees, employeesAfter } from './known.js';

const MOVES = 'p.reporting_officer_id is distinct from e.reporting_officer_id';

export const isLive = ({ options }: Load): string =>
  `(a.status = 'pending' or a.status = 'approved' and a.to_date >= '${options.today}')`;

interface Officer {
  id: string;
  officerId: string;
  officerCode: string;
  /** The row that changes their line, if one does. */
  place: number | null;
}

/** Only someone who has staff can be in a loop. Reporting to oneself has a rule of its own. */
const officersAfter = `
  select p.id, p.reporting_officer_id as "officerId", officer.employee_code as "officerCode",
    case when ${MOVES} then p.place end as place
  from ${employeesAfter} p join known_employees officer on officer.id = p.reporting_officer_id
  left join reachable_employees e on e.id = p.id
  where p.reporting_officer_id <> p.id and p.id in (select reporting_officer_id from ${employeesAfter} staff)`;

function loopsAmong(officers: Officer[]): Officer[][] {
  const unvisited = new Map(officers.map((officer) => [officer.id, officer]));
  return officers.flatMap(({ id: start }) => {
    const path: Officer[] = [];
    for (let next = unvisited.get(start); next; next = unvisited.get(next.officerId)) {
      unvisited.delete(next.id);
      path.push(next);
    }
    const closesAt = path.findIndex(({ id }) => id === path.at(-1)?.officerId);
    return closesAt < 0 ? [] : [path.slice(closesAt)];
  });
}

/** Everyone in a loop is below everyone else in it, so a scope headed by one of them gains the others. */
async function widensAScope({ transaction }: Load, loop: Officer[]): Promise<boolean> {
  const widened = await transaction.query(
    `with recursive below (head, id) as (
       select under_id, under_id from clerks where under_id = any($1::uuid[])
       union select head, e.id from below join reachable_employees e on e.reporting_officer_id = below.id)
     select head from below where id = any($1) group by head
     having count(*) < (select count(*) from reachable_employees where id = any($1))`,
    [loop.map(({ id }) => id)],
  );
  return widened.length > 0;
}

/** The desk refuses any new loop. A personnel system's file may have one, and is stopped only where it does harm. */
async function reportLoops(load: Load): Promise<void> {
  const { clerk } = load.options;
  if (!clerk && mayOverwrite(load)) return;
  for (const loop of loopsAmong(await load.transaction.query<Officer>(officersAfter))) {
    const closer = loop.find(({ place }) => place !== null);
    if (!closer?.place || !(clerk || (await widensAScope(load, loop)))) continue;
    const cause = message(clerk ? 'line-loops' : 'loop-widens-scope');
    reportAt(load, closer.place, 'reporting_officer_code', closer.officerCode, cause);
  }
}

export async function checkReportingLines(load: Load): Promise<void> {
  await reportLoops(load);
  if (!load.options.clerk) return;
  await reportRows<{ own: boolean }>(
    load,
    'reporting_officer_code',
    `select p.place, officer.employee_code as value, officer.id = p.id as own
     from ${changedEmployees} join reachable_employees officer on officer.id = p.reporting_officer_id
     where ${MOVES} and p.active and (officer.id = p.id
       or not officer.active and officer.id not in (select id from planned_employees where active))`,
    ({ own }) => message(own ? 'own-officer' : 'officer-has-left'),
  );
}

const withNewOfficer = `${changedEmployees} where (${MOVES} or p.ends_loan) and p.reporting_officer_id <> p.id`;

/** An application follows the line of whoever sent it on last: its forwarder, or else its applicant. */
const sentOnBy = (id: string) =>
  `(a.employee_id = ${id} and a.forwarded_by is null or a.forwarded_by = ${id})`;

export const countMovableApplications = (load: Load): Promise<void> =>
  withIndexLookups(load, async () => {
    const [row] = await load.transaction.query<{ count: number }>(
      `select count(*) from (select p.* from ${withNewOfficer}) moved
       join applications a on ${sentOnBy('moved.id')} and a.approver_id <> moved.reporting_officer_id
       where ${isLive(load)}`,
    );
    load.report.movableApplications = row?.count ?? 0;
  });

export const moveApplications = (load: Load): Promise<void> =>
  withIndexLookups(load, async () => {
    const { transaction, options } = load;
    // Each applicant takes a lock, of which a database has only some thousands. So of many people, only those with
    // something to move are given. A single one is given anyway, which waits for a submission that is under way.
    const people = await transaction.query<{ id: string }>(
      `select p.id from ${withNewOfficer} and (${Boolean(options.byForm)}
         or exists (select from applications a where ${sentOnBy('p.id')} and ${isLive(load)}))`,
    );
    const { moved } = await reassignApplications(transaction, {
      employeeIds: people.map(({ id }) => id),
      clerkId: options.clerk?.id,
      now: options.now,
    });
    load.report.movedApplications = moved.length;
  });
