import type { HandoverRequest, LogEntry, MovedReply } from '@employee-records/core/office';
import { scopesHolding } from '../accounts/scope.js';
import { addToLog } from '../personnel/log.js';
import { Refused } from '../refused.js';
import { checkOfficer, reassign, selectIds, takeTurn } from './reporting-lines.js';
import { findPerson, knownId, oneInScope, splitByReach } from './scope.js';
import type { Desk } from './write.js';

interface Move {
  action: LogEntry['action'];
  /** The officer whose staff these are, and the one who has them from now on. */
  ownerId: string;
  officerId: string;
  /** Changes these people's lines, and gives the officer that each one who moved was with. */
  changeLines(employeeIds: string[]): Promise<string[]>;
}

async function moveStaff(desk: Desk, staff: string[], { action, ownerId, officerId, changeLines }: Move) {
  const { allowed, leftOut } = await splitByReach(desk, staff, 'officer');
  const formerOfficers = await changeLines(allowed);
  if (allowed.length > 0) await addToLog(desk, { action, officerId, details: { fromId: ownerId } }, allowed);
  return {
    people: formerOfficers.length,
    leftOut,
    applications: await reassign(desk, allowed, formerOfficers),
  };
}

export async function handOver(desk: Desk, request: HandoverRequest): Promise<MovedReply & { id: string }> {
  const { transaction, clerk, now } = desk;
  await takeTurn(desk);
  const from = await findPerson(transaction, clerk, request.fromId);
  const toId = knownId(request.toId);
  await checkOfficer(desk, 'toId', toId, from);

  // A stand-in from among the staff reports to the absent officer's own, or with none, stays as they are.
  const above = [from.id, toId].includes(from.reportingOfficerId ?? from.id) ? null : from.reportingOfficerId;
  const staff = await selectIds(
    desk,
    `select id from employees e where reporting_officer_id = $1 and active and id <> $1
       and (id <> $2 or $3::uuid is not null) and ${oneInScope(clerk, 'e.id')}`,
    [from.id, toId, above],
  );
  const [id] = (await selectIds(
    desk,
    'insert into handovers (from_id, to_id, at) values ($1, $2, $3) returning id',
    [from.id, toId, now],
  )) as [string];

  const changeLines = (employeeIds: string[]) =>
    selectIds(
      desk,
      `with line as (
         insert into handover_lines (employee_id, handover_id, officer_before, officer_after, scopes)
         select moved.id, $2, $3, case moved.id when $4 then $5::uuid else $4 end, ${scopesHolding('moved.id')}
         from unnest($1::uuid[]) moved (id) returning *)
       update employees set reporting_officer_id = officer_after from line where id = employee_id
       returning officer_before as id`,
      [employeeIds, id, from.id, toId, above],
    );
  return {
    id,
    ...(await moveStaff(desk, staff, {
      action: 'hand-over',
      ownerId: from.id,
      officerId: toId,
      changeLines,
    })),
  };
}

/** Someone whom a later handover has moved on stays there, and comes straight home when that one ends. */
const returnLines = `
  with line as (delete from handover_lines where handover_id = $1 and employee_id = any($2::uuid[]) returning *),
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
  await takeTurn(desk);
  const [fromId = ''] = await selectIds(desk, 'select from_id as id from handovers where id = $1', [id]);
  const { active } = await findPerson(transaction, clerk, fromId);
  if (!active) throw new Refused({ code: 'no-reporting-officer' });

  const staff = await selectIds(
    desk,
    `select employee_id as id from handover_lines line where handover_id = $1 and ${oneInScope(clerk, 'line.employee_id')}`,
    [id],
  );
  const changeLines = (employeeIds: string[]) => selectIds(desk, returnLines, [id, employeeIds]);
  return moveStaff(desk, staff, { action: 'hand-back', ownerId: fromId, officerId: fromId, changeLines });
}
