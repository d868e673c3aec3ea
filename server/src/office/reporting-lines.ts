import { invalid, type Employee } from '@employee-records/core';
import type { MovedReply, OfficerRequest } from '@employee-records/core/office';
import { reassignApplications } from '../applications/reassign.js';
import { advisoryLocks } from '../database/locks.js';
import { Refused } from '../refused.js';
import { addToLog } from '../personnel/log.js';
import { findOther, findPerson } from './scope.js';
import type { Desk } from './write.js';

/** Changes to reporting lines take turns with each other and with imports, so that each sees true scopes. */
export const takeTurn = ({ transaction }: Desk) =>
  transaction.query(`select pg_advisory_xact_lock(${advisoryLocks.import}, 0)`);

export async function selectIds(
  { transaction }: Desk,
  statement: string,
  values: unknown[],
): Promise<string[]> {
  return (await transaction.query<{ id: string }>(statement, values)).map(({ id }) => id);
}

/** An officer reads the reasons on applications, so no clerk makes themselves one. */
export async function checkOfficer(
  desk: Desk,
  field: string,
  officerId: string,
  person: Employee,
): Promise<void> {
  if (officerId !== person.reportingOfficerId || officerId === desk.clerk.id)
    await findOther(desk.transaction, desk.clerk, officerId);
  const usable = 'select id from employees where id = $1 and id <> $2 and active';
  if ((await selectIds(desk, usable, [officerId, person.id])).length === 0)
    throw new Refused(invalid(field, { code: 'not-valid' }));
}

/** Sends these people's live applications to their present officer: all, or those that some officers hold. */
export async function reassign({ transaction, clerk, now }: Desk, employeeIds: string[], fromIds?: string[]) {
  return (await reassignApplications(transaction, { fromIds, employeeIds, clerkId: clerk.id, now })).moved
    .length;
}

export async function sendToPresentOfficer(desk: Desk, employeeId: string): Promise<MovedReply> {
  const { id, reportingOfficerId } = await findOther(desk.transaction, desk.clerk, employeeId);
  const applications = await reassign(desk, [id]);
  if (applications > 0) await addToLog(desk, { action: 'reassign', officerId: reportingOfficerId }, [id]);
  return { people: 0, applications, leftOut: [] };
}

export async function changeOfficer(
  desk: Desk,
  employeeId: string,
  request: OfficerRequest,
): Promise<MovedReply> {
  const { transaction, clerk } = desk;
  await takeTurn(desk);
  const person = await findOther(transaction, clerk, employeeId);
  // The line above the head of a scope decides which other clerks hold the whole of it.
  if (person.id === clerk.underId) throw new Refused({ code: 'not-allowed' });
  const officerId = (await findPerson(transaction, clerk, request.officerId)).id;
  await checkOfficer(desk, 'officerId', officerId, person);

  await transaction.query('delete from handover_lines where employee_id = $1', [person.id]);
  await transaction.query('update employees set reporting_officer_id = $2 where id = $1', [
    person.id,
    officerId,
  ]);
  await addToLog(desk, { action: 'officer', officerId }, [person.id]);
  return { people: 1, applications: request.reassign ? await reassign(desk, [person.id]) : 0, leftOut: [] };
}
