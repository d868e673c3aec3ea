import {
  type Application,
  type BookQueryRequest,
  type Kind,
  type LeaveSubmission,
  type TourSubmission,
} from '@employee-records/core';
import * as z from 'zod';
import {
  cancelApplication,
  type Cancellation,
  deleteApplication,
  submitApplication,
} from '../../services/applications';
import { decideApplication, type Decision } from '../../services/approvals';
import type { Call } from '../../services/http';
import { reportMistake } from '../../services/serviceBook';

/** A write as plain data, so that it can be stored before it is sent. */
export type Write = ApplicationWrite | ReportWrite;

/** A report of a mistake in the service book. */
type ReportWrite = { type: 'report'; body: BookQueryRequest };

export type ApplicationWrite =
  | { type: 'submit'; kind: 'leave'; body: LeaveSubmission }
  | { type: 'submit'; kind: 'tour'; body: TourSubmission }
  | { type: 'delete'; kind: Kind; id: string; body: { version: number } }
  | { type: 'cancel'; kind: Kind; id: string; body: Cancellation }
  | { type: 'decide'; kind: Kind; id: string; body: Decision };

/** A stored body is left exactly as it was sent, whichever release wrote it. The server is its judge. */
export const storedWrite = z.looseObject({ type: z.string() }).transform((write) => write as Write);

/** Names the draft that the write is made from. */
export function slotOf(write: Write): string {
  if (write.type === 'report') return `report/${write.body.entryId ?? write.body.section}`;
  return write.type === 'submit' ? write.kind : write.id;
}

/** Whether the write changes an application that is already there, and so names its version. */
export const isAction = (write: Write) => write.type !== 'submit' && write.type !== 'report';

/** Names the sentences about one sort of write. */
export const sortOf = (write: Write) => (write.type === 'submit' ? write.kind : write.type);

/** The reply is the application as the write left it, or `null` if there is none. */
export function callFor(write: Write): Call<Application | null> {
  if (write.type === 'submit') return submitApplication(write.kind, write.body);
  if (write.type === 'report') {
    const call = reportMistake(write.body);
    return { ...call, read: (reply) => call.read(reply) && null };
  }
  if (write.type === 'delete') return deleteApplication(write.kind, write.id, write.body);
  if (write.type === 'cancel') return cancelApplication(write.kind, write.id, write.body);
  return decideApplication(write.id, write.body);
}
