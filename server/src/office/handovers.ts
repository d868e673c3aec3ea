import { invalid, type Employee } from '@employee-records/core';
import type { HandoverRequest, MovedReply } from '@employee-records/core/office';
import { scopesHolding } from '../accounts/scope.js';
import { reassignApplications, type Reassignment } from '../applications/reassign.js';
import { takeTurn } from '../personnel/load.js';
import { addToLog, type Logged } from '../personnel/log.js';
import { Refused } from '../refused.js';
import { findInReach, findPerson, knownId, oneInScope, splitByReach } from './scope.js';
import type { Desk } from './write.js';

async function selectIds({ transaction }: Desk, statement: string, values: object): Promise<string[]> {
  return (await transaction.query<{ id: string }>(statement, values)).map(({ id }) => id);
}

interface Move {
  logged: Logged;
  /** Changes the lines of `$staff`, and gives the officer that each one who moved was with. */
  changeLines: string;
  values: object;
  /** Where the applications that were forwarded to the officer go. */
  forwarded: Pick<Reassignment, 'handover' | 'handBackTo'>;
}

async function moveStaff(desk: Desk, staff: string[], move: Move): Promise<MovedReply> {
  const { transaction, clerk, now } = desk;
  const { allowed, leftOut } = await splitByReach(desk, staff, 'officer');
  const formerOfficers = await selectIds(desk, move.changeLines, { ...move.values, staff: allowed });
  const { moved } = await reassignApplications(transaction, {
    ...move.forwarded,
    fromIds: formerOfficers,
    employeeIds: allowed,
    clerkId: clerk.id,
    now,
  });
  if (allowed.length + moved.length > 0) await addToLog(desk, move.logged, allowed);
  return { people: formerOfficers.length, applications: moved.length, leftOut };
}

/** Anyone in scope, or the absent officer's own. An officer reads applications' reasons, so never the clerk. */
async function checkStandIn(desk: Desk, from: Employee, toId: string): Promise<void> {
  if (toId !== from.reportingOfficerId || toId === desk.clerk.id) await findInReach(desk, toId, 'records');
  const active = await selectIds(desk, 'select id from employees where id = $toId and active', { toId });
  if (active.length === 0 || toId === from.id) throw new Refused(invalid('toId', { code: 'not-valid' }));
}

const standInAndAbove = `
  with recursive line (id) as (
    select $toId::uuid union select reporting_officer_id from line join employees using (id) where id <> $fromId)
  select id from line where id is not null`;

const lendLines = `
  with line as (
    insert into handover_lines (employee_id, handover_id, officer_before, officer_after, scopes)
    select moved.id, $id, $fromId, case when moved.id = any($overStandIn::uuid[]) then $aboveId::uuid else $toId end,
      ${scopesHolding('moved.id')}
    from unnest($staff::uuid[]) moved (id) returning *)
  update employees set reporting_officer_id = officer_after from line where id = employee_id
  returning officer_before as id`;

export async function handOver(desk: Desk, request: HandoverRequest): Promise<MovedReply & { id: string }> {
  const { transaction, clerk, now } = desk;
  await takeTurn(transaction);
  const from = await findPerson(transaction, clerk, request.fromId);
  const handover = { fromId: from.id, toId: knownId(request.toId) };
  await checkStandIn(desk, from, handover.toId);

  // Whoever of the staff is the stand-in, or is above them, would make a loop by reporting to them. That person
  // reports to the absent officer's own officer, or with none, stays as they are.
  const overStandIn = await selectIds(desk, standInAndAbove, handover);
  const aboveId = overStandIn.some((id) => id === from.reportingOfficerId) ? null : from.reportingOfficerId;
  const values = { ...handover, overStandIn, aboveId, now };
  const staff = await selectIds(
    desk,
    `select id from employees e where reporting_officer_id = $fromId and active and id <> $fromId
       and (id <> all($overStandIn::uuid[]) or $aboveId::uuid is not null) and ${oneInScope(clerk, 'e.id')}`,
    values,
  );
  const insert = 'insert into handovers (from_id, to_id, at) values ($fromId, $toId, $now) returning id';
  const [id] = (await selectIds(desk, insert, values)) as [string];
  const moved = await moveStaff(desk, staff, {
    logged: { action: 'hand-over', officerId: handover.toId, details: { fromId: from.id } },
    changeLines: lendLines,
    values: { ...values, id },
    forwarded: { handover },
  });
  return { id, ...moved };
}

/** Someone whom a later handover has moved on stays there, and comes straight home when that one ends. */
const returnLines = `
  with line as (delete from handover_lines where handover_id = $id and employee_id = any($staff::uuid[]) returning *),
  moved_on as (
    update handover_lines later set officer_before = line.officer_before from line
    where later.employee_id = line.employee_id and later.write_order = (
      select min(write_order) from handover_lines where employee_id = line.employee_id and write_order > line.write_order)
    returning later.employee_id)
  update employees set reporting_officer_id = officer_before from line
  where id = employee_id and id not in (select employee_id from moved_on) returning officer_after as id`;

export async function handBack(desk: Desk, handoverId: string): Promise<MovedReply> {
  const { transaction, clerk } = desk;
  const id = knownId(handoverId);
  await takeTurn(transaction);
  const [handover] = await transaction.query<{ fromId: string; toId: string }>(
    'select from_id as "fromId", to_id as "toId" from handovers where id = $id',
    { id },
  );
  if (!handover) throw new Refused({ code: 'not-found' });
  const owner = await findPerson(transaction, clerk, handover.fromId);
  if (!owner.active) throw new Refused({ code: 'no-reporting-officer' });

  const staff = await selectIds(
    desk,
    `select employee_id as id from handover_lines line where handover_id = $id and ${oneInScope(clerk, 'line.employee_id')}`,
    { id },
  );
  return moveStaff(desk, staff, {
    logged: { action: 'hand-back', officerId: owner.id, details: { fromId: handover.toId } },
    changeLines: returnLines,
    values: { id },
    forwarded: { handBackTo: owner.id },
  });
}
