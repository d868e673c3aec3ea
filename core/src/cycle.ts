import { lengthOf, type Span } from './charges';
import { dateInIndia, type IsoDate, laterOf } from './dates';
import { toDays } from './days';
import { type LedgerMove, movesFor } from './ledger';
import type { Refusal } from './refusals';
import type { ChangeEvent, LedgerKind } from './vocabulary';
import type { Application, Person } from './wire/replies';
import type { LeaveSubmission, TourSubmission } from './wire/requests';

export type Submission =
  ({ kind: 'leave'; leaveTypeName: string } & LeaveSubmission) | ({ kind: 'tour' } & TourSubmission);

export type Action = { version: number } & (
  | { type: 'delete' }
  | { type: 'cancel'; cancelReason: string }
  | { type: 'approve' | 'reject'; remarks: string | null }
);

/** Everything that one step of the cycle writes. After `deleted`, the application keeps its last status. */
export interface Step {
  event: ChangeEvent;
  application: Application;
  moves: LedgerMove[];
}

const ledgerMoves = (application: Application, kinds: LedgerKind[], span: Span = application) =>
  application.kind === 'leave' ? movesFor(span, kinds) : [];

/** The first step, for a submission that has passed `checkSubmission`. */
export function submit(
  submission: Submission,
  { id, employeeId, approver, now }: { id: string; employeeId: string; approver: Person; now: Date },
): Step {
  const start = {
    id,
    employeeId,
    approverId: approver.id,
    approver,
    days: toDays(lengthOf(submission)),
    status: 'pending',
    version: 1,
    remarks: null,
    cancelReason: null,
    createdAt: now.toISOString(),
    decidedAt: null,
    cancelledAt: null,
  } as const;
  const application: Application =
    submission.kind === 'leave'
      ? { ...start, ...submission, daysRestored: null }
      : { ...start, ...submission };
  return { event: 'submitted', application, moves: ledgerMoves(application, ['reserve']) };
}

/** The part of an approved application that cancelling today gives back, or `null` once it has ended. */
export function spanRestored(span: Span, today: IsoDate): Span | null {
  if (today > span.toDate) return null;
  return { fromDate: laterOf(today, span.fromDate), toDate: span.toDate, halfDay: span.halfDay };
}

/** True for a cancellation that gave back a day which may already have been spent away. */
export function cancelledOnceStarted({ cancelledAt, fromDate }: Application): boolean {
  return cancelledAt !== null && dateInIndia(cancelledAt) >= fromDate;
}

/** The one thing that the applicant can do to an application today, if any. */
export function applicantAction(application: Application, today: IsoDate): 'delete' | 'cancel' | null {
  if (application.status === 'pending') return 'delete';
  return application.status === 'approved' && spanRestored(application, today) ? 'cancel' : null;
}

export interface Circumstances {
  actorId: string;
  now: Date;
  /** A deleted application is kept, unlisted, so that whoever still has it open learns why. */
  deleted: boolean;
}

function checkAction(
  application: Application,
  action: Action,
  { actorId, deleted }: Circumstances,
): Refusal | null {
  const isApplicant = actorId === application.employeeId;
  const isDecision = action.type === 'approve' || action.type === 'reject';
  if (isDecision && isApplicant) return { code: 'own-application' };
  if (isDecision ? actorId !== application.approverId : !isApplicant) return { code: 'not-found' };
  if (deleted) return { code: 'changed', current: null };
  const statusNeeded = action.type === 'cancel' ? 'approved' : 'pending';
  if (action.version !== application.version || application.status !== statusNeeded) {
    return { code: 'changed', current: application };
  }
  return null;
}

/** Every later step. Checks who is asking, then version and status, then the end date. */
export function act(application: Application, action: Action, circumstances: Circumstances): Step | Refusal {
  const refusal = checkAction(application, action, circumstances);
  if (refusal) return refusal;

  const at = circumstances.now.toISOString();
  const next = { ...application, version: application.version + 1 };
  switch (action.type) {
    case 'delete':
      return { event: 'deleted', application: next, moves: ledgerMoves(next, ['release']) };
    case 'approve':
    case 'reject': {
      const status = action.type === 'approve' ? 'approved' : 'rejected';
      return {
        event: status,
        application: { ...next, status, remarks: action.remarks, decidedAt: at },
        moves: ledgerMoves(next, status === 'approved' ? ['release', 'debit'] : ['release']),
      };
    }
    case 'cancel': {
      const restored = spanRestored(application, dateInIndia(circumstances.now));
      if (!restored) return { code: 'already-ended' };
      if (next.kind === 'leave') next.daysRestored = toDays(lengthOf(restored));
      return {
        event: 'cancelled',
        application: { ...next, status: 'cancelled', cancelReason: action.cancelReason, cancelledAt: at },
        moves: ledgerMoves(next, ['restore'], restored),
      };
    }
  }
}
