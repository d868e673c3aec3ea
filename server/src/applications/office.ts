import {
  blockedDates,
  checkRecording,
  correct,
  invalid,
  record,
  type Application,
  type Correction,
  type DateRange,
  type LeaveOfType,
  type Person,
} from '@employee-records/core';
import { readPerson } from '../accounts/employee.js';
import { yearAt } from '../leave-account/balances.js';
import { Refused } from '../refused.js';
import { laterStep } from './act.js';
import { lockApplications } from './locks.js';
import { storedColumns, type StoredRow } from './rows.js';
import { firstStep } from './submit.js';
import { takeClerksStep, type ClerkAtWork } from './write.js';

export interface PaperLeave extends Pick<
  LeaveOfType,
  'leaveTypeCode' | 'fromDate' | 'toDate' | 'halfDay' | 'half'
> {
  orderNumber: string;
}

/** Records leave that was sanctioned on paper. Its order number stands as its reason. */
export async function recordLeave(
  at: ClerkAtWork,
  employeeId: string,
  leave: PaperLeave,
): Promise<Application> {
  const { leaveTypeCode, fromDate, toDate, halfDay, half, orderNumber } = leave;
  const request = {
    kind: 'leave',
    leaveTypeCode,
    fromDate,
    toDate,
    halfDay,
    half,
    reason: orderNumber,
    leaveAddress: null,
    contact: null,
  } as const;
  const clerk = (await readPerson(at.transaction, at.clerkId)) as Person;
  return takeClerksStep(
    at,
    firstStep(
      employeeId,
      request,
      yearAt(at.now),
      ({ officer, facts, submission, filing }) =>
        checkRecording(request, facts) ??
        record(
          submission as LeaveOfType,
          { ...filing, approver: officer ?? clerk, requestKey: null },
          orderNumber,
          clerk,
        ),
    ),
  );
}

/** Cancels an approved leave or tour from one of its dates, or moves an earlier cancellation's date back. */
export async function correctApplication(
  at: ClerkAtWork,
  id: string,
  correction: Correction,
): Promise<Application> {
  return takeClerksStep(
    at,
    laterStep(id, (application, circumstances) => correct(application, correction, circumstances)),
  );
}

/** Corrects a leave, and records the dates given back as another kind. Gives the new application. */
export async function changeLeaveKind(
  at: ClerkAtWork,
  id: string,
  {
    leaveTypeCode,
    orderNumber,
    ...correction
  }: Correction & Pick<PaperLeave, 'leaveTypeCode' | 'orderNumber'>,
): Promise<Application> {
  await lockApplications(at.transaction, [id]);
  const [before] = await at.transaction.query<StoredRow>(
    `select ${storedColumns} from applications a where a.id = $id`,
    { id },
  );
  if (!before) throw new Refused({ code: 'not-found' });
  if (before.kind === 'tour') throw new Refused(invalid('leaveTypeCode', { code: 'not-valid' }));
  const { employeeId, halfDay, half } = before;

  await correctApplication(at, id, correction);
  const { toDate } = blockedDates({ ...before, status: 'approved' }) as DateRange;
  const dates = { fromDate: correction.restoreFrom, toDate, halfDay, half: half ?? undefined };
  return recordLeave(at, employeeId, { leaveTypeCode, orderNumber, ...dates });
}
