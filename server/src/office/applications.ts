import type { Application } from '@employee-records/core';
import {
  deskApplication,
  type changeKindRequest,
  type correctionRequest,
  type DeskApplication,
  type LogEntry,
  type recordRequest,
} from '@employee-records/core/office';
import type * as z from 'zod';
import { changeLeaveKind, correctApplication, recordLeave } from '../applications/office.js';
import { applicationColumns, toApplication, type ApplicationRow } from '../applications/rows.js';
import type { Queryable } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Clerk } from './clerks.js';
import { addToLog } from '../personnel/log.js';
import { findOther, knownId, oneInScope } from './scope.js';
import type { Desk } from './write.js';

const ROLES = ['approver', 'decidedBy', 'cancelledBy'] as const;

/** Leaves out what an applicant or officer wrote, and any officer who is outside the scope. */
async function asSeenBy(
  database: Queryable,
  clerk: Clerk,
  applications: Application[],
): Promise<DeskApplication[]> {
  const named = new Set(
    applications.flatMap((application) => ROLES.flatMap((role) => application[role]?.id ?? [])),
  );
  const outsiders = await database.query<{ id: string }>(
    `select id from unnest($1::uuid[]) named (id) where id <> $2 and not ${oneInScope(clerk, 'named.id')}`,
    [[...named], clerk.id],
  );
  return applications.map((application) => {
    const seen = deskApplication.parse(application);
    for (const role of ROLES) if (outsiders.some(({ id }) => id === seen[role]?.id)) seen[role] = null;
    return seen;
  });
}

export async function applicationsOf(database: Queryable, clerk: Clerk, employeeId: string) {
  const rows = await database.query<ApplicationRow>(
    `select ${applicationColumns} from applications a
     where a.employee_id = $1 and a.status <> 'deleted' order by a.from_date desc, a.write_order desc`,
    [employeeId],
  );
  return asSeenBy(
    database,
    clerk,
    rows.map((row) => toApplication(row)),
  );
}

/** Takes one step of the cycle and logs it. Neither its reply nor its refusal tells more than a clerk may see. */
async function step(
  desk: Desk,
  action: LogEntry['action'],
  take: (office: Parameters<typeof recordLeave>[0]) => Promise<Application>,
): Promise<DeskApplication> {
  const { transaction, clerk, now } = desk;
  const seen = async (application: Application) =>
    (await asSeenBy(transaction, clerk, [application]))[0] as DeskApplication;

  const application = await take({ transaction, clerkId: clerk.id, now }).catch(async (error: unknown) => {
    const refusal = error instanceof Refused ? error.refusal : undefined;
    if (refusal?.code === 'changed' && refusal.current)
      throw new Refused({ ...refusal, current: (await seen(refusal.current)) as Application });
    if (refusal?.code === 'overlap' && refusal.conflict.kind === 'tour')
      throw new Refused({ ...refusal, conflict: { ...refusal.conflict, label: '…', labelHi: null } });
    throw error;
  });

  const { number, restoredFrom, fromDate, toDate } = application;
  const { leaveTypeCode, orderNumber } = application.kind === 'leave' ? application : {};
  const details = { number, leaveTypeCode, fromDate: restoredFrom ?? fromDate, toDate };
  await addToLog(desk, { action, orderNumber, details }, [application.employeeId]);
  return seen(application);
}

async function ofOtherInScope({ transaction, clerk }: Desk, applicationId: string): Promise<string> {
  const id = knownId(applicationId);
  const [row] = await transaction.query<{ employee_id: string }>(
    'select employee_id from applications where id = $1',
    [id],
  );
  await findOther(transaction, clerk, row?.employee_id ?? '');
  return id;
}

export async function record(desk: Desk, employeeId: string, leave: z.output<typeof recordRequest>) {
  const { id } = await findOther(desk.transaction, desk.clerk, employeeId);
  return step(desk, 'record', (office) => recordLeave(office, id, leave));
}

export async function correct(
  desk: Desk,
  applicationId: string,
  correction: z.output<typeof correctionRequest>,
) {
  const id = await ofOtherInScope(desk, applicationId);
  return step(desk, 'correct', (office) => correctApplication(office, id, correction));
}

export async function changeKind(
  desk: Desk,
  applicationId: string,
  change: z.output<typeof changeKindRequest>,
) {
  const id = await ofOtherInScope(desk, applicationId);
  return step(desk, 'change-kind', (office) => changeLeaveKind(office, id, change));
}
