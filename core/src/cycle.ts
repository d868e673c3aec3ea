import { blockedDates } from './bookings';
import { lengthOf, partOf, type Span, termsOf } from './charges';
import { dateInIndia, type IsoDate } from './dates';
import { toDays } from './days';
import { officerToForwardTo, wasForwardedBy } from './forwarding';
import { type LedgerMove, movesFor } from './ledger';
import { invalid, type Refusal } from './refusals';
import type { ChangeEvent, LedgerKind } from './vocabulary';
import type { Application, Holiday, LeaveApplication, LeaveType, Person } from './wire/replies';
import type { LeaveSubmission, TourSubmission } from './wire/requests';

export type LeaveOfType = { kind: 'leave'; type: LeaveType; holidays: readonly Holiday[] } & LeaveSubmission;
export type Submission = LeaveOfType | ({ kind: 'tour' } & TourSubmission);

export type Action = { version: number } & (
  | { type: 'delete' }
  | { type: 'cancel'; cancelReason: string }
  | { type: 'approve' | 'reject' | 'forward'; remarks: string | null }
);

/** Everything that one step of the cycle writes. After `deleted`, the application keeps its last status. */
export interface Step {
  event: ChangeEvent;
  application: Application;
  moves: LedgerMove[];
}

const ledgerMoves = (application: Application, kinds: LedgerKind[], span: Span = application) =>
  application.kind === 'leave' ? movesFor(span, kinds) : [];

export type Filing = Pick<Application, 'id' | 'employeeId' | 'approver' | 'requestKey'> & {
  now: Date;
};

function leaveDetails({ type, holidays, half, ...leave }: LeaveOfType) {
  return {
    leaveTypeName: type.name,
    leaveTypeNameHi: type.nameHi,
    half: half ?? null,
    daysRestored: null,
    orderNumber: null,
    ...leave,
    ...termsOf(leave, type, holidays),
  };
}

/** The first step, for a submission that has passed `checkSubmission`. It gets its number when it is stored. */
export function submit(submission: Submission, { now, ...filing }: Filing): Step {
  const details = submission.kind === 'leave' ? leaveDetails(submission) : submission;
  const application: Application = {
    number: '',
    approverId: filing.approver.id,
    days: toDays(lengthOf(details)),
    status: 'pending',
    version: 1,
    remarks: null,
    cancelReason: null,
    createdAt: now.toISOString(),
    decidedAt: null,
    decidedBy: null,
    cancelledAt: null,
    cancelledBy: null,
    restoredFrom: null,
    reassignedAt: null,
    reassignedBy: null,
    forwards: [],
    ...filing,
    ...details,
  };
  return { event: 'submitted', application, moves: ledgerMoves(application, ['reserve']) };
}

/** The first step for leave sanctioned on paper, which has passed `checkRecording`. It starts approved. */
export function record(leave: LeaveOfType, filing: Filing, orderNumber: string, clerk: Person): Step {
  const submitted = submit(leave, filing).application as LeaveApplication;
  return {
    event: 'approved',
    application: {
      ...submitted,
      status: 'approved',
      orderNumber,
      decidedAt: submitted.createdAt,
      decidedBy: clerk,
    },
    moves: ledgerMoves(submitted, ['reserve', 'release', 'debit']),
  };
}

/** The part of an approved application that cancelling today gives back, or `null` once it has ended. */
export const spanRestored = (span: Span, today: IsoDate): Span | null =>
  today > span.toDate ? null : partOf(span, { fromDate: today });

/** True when the applicant's own cancellation gave back a day which may already have been spent away. */
export function cancelledOnceStarted({
  cancelledAt,
  cancelledBy,
  employeeId,
  fromDate,
}: Application): boolean {
  return cancelledAt !== null && cancelledBy?.id === employeeId && dateInIndia(cancelledAt) >= fromDate;
}

/** The one thing that the applicant can do to an application today, if any. */
export function applicantAction(application: Application, today: IsoDate): 'delete' | 'cancel' | null {
  if (application.status === 'pending') return 'delete';
  return application.status === 'approved' && spanRestored(application, today) ? 'cancel' : null;
}

export interface Circumstances {
  actor: Person;
  /** Whom the actor reports to, if anyone active. Only a forwarding needs it. */
  actorsOfficer?: Person | null;
  now: Date;
  /** A deleted application is kept, unlisted, so that whoever still has it open learns why. */
  deleted: boolean;
}

function checkFresh(application: Application, version: number, deleted: boolean, statusAllows: boolean) {
  if (!deleted && statusAllows && version === application.version) return null;
  return { code: 'changed', current: deleted ? null : application } satisfies Refusal;
}

function checkAction(
  application: Application,
  action: Action,
  { actor, deleted }: Circumstances,
): Refusal | null {
  const isApplicant = actor.id === application.employeeId;
  const statusNeeded = action.type === 'cancel' ? 'approved' : 'pending';
  const stale = checkFresh(application, action.version, deleted, application.status === statusNeeded);
  if (action.type === 'delete' || action.type === 'cancel')
    return isApplicant ? stale : { code: 'not-found' };
  if (isApplicant) return { code: 'own-application' };
  if (actor.id === application.approverId) return stale;
  // Whoever forwarded it may have it open on a second screen, and can be shown what became of it.
  return (wasForwardedBy(application, actor.id) && stale) || { code: 'not-found' };
}

/** Gives back `restored`, which runs to the last date that the application still held. */
function cancel(
  application: Application,
  restored: Span,
  cancelReason: string,
  { actor, now }: Circumstances,
): Step {
  const cancelled: Application = {
    ...application,
    version: application.version + 1,
    status: 'cancelled',
    cancelReason,
    cancelledAt: now.toISOString(),
    cancelledBy: actor,
    restoredFrom: restored.fromDate,
  };
  if (cancelled.kind === 'leave')
    cancelled.daysRestored = toDays(lengthOf(partOf(application, { fromDate: restored.fromDate })));
  return {
    event: 'cancelled',
    application: cancelled,
    moves: ledgerMoves(application, ['restore'], restored),
  };
}

/** Gives a pending or approved application to another officer, who hears of it by its last event. */
const moveTo = (officer: Person, application: Application): Step => ({
  event: application.status === 'pending' ? 'submitted' : application.status,
  application: {
    ...application,
    version: application.version + 1,
    approverId: officer.id,
    approver: officer,
  },
  moves: [],
});

/** The applicant's and the approver's steps. Checks who is asking, then version and status, then the end date. */
export function act(application: Application, action: Action, circumstances: Circumstances): Step | Refusal {
  const refusal = checkAction(application, action, circumstances);
  if (refusal) return refusal;

  const { actor, now } = circumstances;
  const version = application.version + 1;
  switch (action.type) {
    case 'delete':
      return {
        event: 'deleted',
        application: { ...application, version },
        moves: ledgerMoves(application, ['release']),
      };
    case 'approve':
    case 'reject': {
      const status = action.type === 'approve' ? 'approved' : 'rejected';
      const decidedAt = now.toISOString();
      return {
        event: status,
        application: {
          ...application,
          version,
          status,
          remarks: action.remarks,
          decidedAt,
          decidedBy: actor,
        },
        moves: ledgerMoves(application, status === 'approved' ? ['release', 'debit'] : ['release']),
      };
    }
    case 'forward': {
      const to = officerToForwardTo(application, circumstances.actorsOfficer ?? null);
      if (!to) return { code: 'no-reporting-officer' };
      const forwards = [
        ...application.forwards,
        { by: actor, to, remarks: action.remarks, at: now.toISOString() },
      ];
      return moveTo(to, { ...application, forwards });
    }
    case 'cancel': {
      const restored = spanRestored(application, dateInIndia(now));
      return restored
        ? cancel(application, restored, action.cancelReason, circumstances)
        : { code: 'already-ended' };
    }
  }
}

export interface Correction {
  version: number;
  restoreFrom: IsoDate;
  reason: string;
}

/** The office's cancellation, from any date that the application still holds, however long ago. */
export function correct(
  application: Application,
  { version, restoreFrom, reason }: Correction,
  circumstances: Circumstances,
): Step | Refusal {
  const granted = application.status === 'approved' || application.status === 'cancelled';
  const refusal = checkFresh(application, version, circumstances.deleted, granted);
  if (refusal) return refusal;
  const taken = blockedDates(application);
  if (!taken || restoreFrom < taken.fromDate || restoreFrom > taken.toDate)
    return invalid('restoreFrom', { code: 'not-a-date-taken' });
  const restored = partOf(application, { fromDate: restoreFrom, toDate: taken.toDate });
  return cancel(application, restored, reason, circumstances);
}

export const reassign = (application: Application, officer: Person, now: Date, clerk: Person | null): Step =>
  moveTo(officer, { ...application, reassignedAt: now.toISOString(), reassignedBy: clerk });
