import type { Application, Balance } from '@employee-records/core';
import {
  deskApplication,
  type changeKindRequest,
  type correctionRequest,
  type DeskApplication,
  type LeaveOutcome,
  type LogEntry,
  type recordRequest,
} from '@employee-records/core/office';
import type * as z from 'zod';
import { changeLeaveKind, correctApplication, recordLeave } from '../applications/office.js';
import { applicationColumns, toApplication, type ApplicationRow } from '../applications/rows.js';
import type { ClerkAtWork } from '../applications/write.js';
import type { Queryable } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { balancesOf, yearAt } from '../leave-account/balances.js';
import { readPolicy, typeOf } from '../leave-account/policy.js';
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

/** Neither a step's reply nor its refusal tells more than a clerk may see. */
async function seenOrRefused(
  { transaction, clerk }: Desk,
  taken: Promise<Application>,
): Promise<DeskApplication> {
  const seen = async (application: Application) =>
    (await asSeenBy(transaction, clerk, [application]))[0] as DeskApplication;
  return taken.then(seen, async (error: unknown) => {
    const refusal = error instanceof Refused ? error.refusal : undefined;
    if (refusal?.code === 'changed' && refusal.current)
      throw new Refused({ ...refusal, current: (await seen(refusal.current)) as Application });
    if (refusal?.code === 'overlap' && refusal.conflict.kind === 'tour')
      throw new Refused({ ...refusal, conflict: { ...refusal.conflict, label: '…', labelHi: null } });
    throw error;
  });
}

function changedBalances(before: Balance[], after: Balance[]): LeaveOutcome['balances'] {
  return after.flatMap(({ leaveTypeCode, year, available }) => {
    const earlier = before.find((other) => other.leaveTypeCode === leaveTypeCode && other.year === year);
    return earlier && earlier.available !== available
      ? [{ leaveTypeCode, year, before: earlier.available, after: available }]
      : [];
  });
}

interface Step {
  action: LogEntry['action'];
  employeeId: string;
  dryRun: boolean;
  take(office: ClerkAtWork): Promise<Application>;
}

/** Takes one step of the cycle, logs it, and tells what it did to the balances. */
async function step(desk: Desk, { action, employeeId, dryRun, take }: Step): Promise<LeaveOutcome> {
  const { transaction, clerk, now } = desk;
  const readBalances = async () =>
    (await balancesOf(transaction, [employeeId], yearAt(now))).get(employeeId) ?? [];
  await transaction.query(`select ${lockFor('applicant', '$1::uuid')}`, [employeeId]);
  const before = await readBalances();
  const application = await seenOrRefused(desk, take({ transaction, clerkId: clerk.id, now, dryRun }));
  const balances = changedBalances(before, await readBalances());

  const { number, restoredFrom, fromDate, toDate, days } = application;
  const { leaveTypeCode, orderNumber } = application.kind === 'leave' ? application : {};
  const details = { number, leaveTypeCode, fromDate: restoredFrom ?? fromDate, toDate };
  await addToLog(desk, { action, orderNumber, details }, [employeeId]);

  const type = typeOf(await readPolicy(transaction), leaveTypeCode ?? null);
  const maximum = (action !== 'correct' && type?.maxDaysPerApplication) || Infinity;
  return { ...application, balances, maximumPassed: days > maximum ? maximum : null };
}

async function ofOtherInScope({ transaction, clerk }: Desk, applicationId: string) {
  const id = knownId(applicationId);
  const [row] = await transaction.query<{ employee_id: string }>(
    'select employee_id from applications where id = $1',
    [id],
  );
  return { id, employeeId: (await findOther(transaction, clerk, row?.employee_id ?? '')).id };
}

export async function record(desk: Desk, employeeId: string, leave: z.output<typeof recordRequest>) {
  const { id } = await findOther(desk.transaction, desk.clerk, employeeId);
  return step(desk, {
    action: 'record',
    employeeId: id,
    dryRun: leave.dryRun,
    take: (office) => recordLeave(office, id, leave),
  });
}

export async function correct(
  desk: Desk,
  applicationId: string,
  correction: z.output<typeof correctionRequest>,
) {
  const { id, employeeId } = await ofOtherInScope(desk, applicationId);
  return step(desk, {
    action: 'correct',
    employeeId,
    dryRun: correction.dryRun,
    take: (office) => correctApplication(office, id, correction),
  });
}

export async function changeKind(
  desk: Desk,
  applicationId: string,
  change: z.output<typeof changeKindRequest>,
) {
  const { id, employeeId } = await ofOtherInScope(desk, applicationId);
  return step(desk, {
    action: 'change-kind',
    employeeId,
    dryRun: change.dryRun,
    take: (office) => changeLeaveKind(office, id, change),
  });
}
