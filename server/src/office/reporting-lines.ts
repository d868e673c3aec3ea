import type { MovedReply } from '@employee-records/core/office';
import { reassignApplications } from '../applications/reassign.js';
import { addToLog } from '../personnel/log.js';
import { findInReach } from './scope.js';
import type { Desk } from './write.js';

export async function sendToPresentOfficer(desk: Desk, employeeId: string): Promise<MovedReply> {
  const { transaction, clerk, now } = desk;
  const { id, reportingOfficerId } = await findInReach(desk, employeeId, 'records');
  const { moved } = await reassignApplications(transaction, { employeeIds: [id], clerkId: clerk.id, now });
  if (moved.length > 0) await addToLog(desk, { action: 'reassign', officerId: reportingOfficerId }, [id]);
  return { people: 0, applications: moved.length, leftOut: [] };
}
