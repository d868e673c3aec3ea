import * as z from 'zod';
import { EVENTS, KINDS, TRAVEL_MODES } from '../../vocabulary';
import { person } from './accounts';
import { balance } from './balances';
import { count, date, days, id, status, text, timestamp } from './common';

const cycleFields = z.object({
  id,
  employeeId: id,
  approverId: id,
  approver: person,
  fromDate: date,
  toDate: date,
  days,
  status,
  version: count,
  remarks: text.nullable(),
  cancelReason: text.nullable(),
  createdAt: timestamp,
  decidedAt: timestamp.nullable(),
  cancelledAt: timestamp.nullable(),
});

export const leaveApplication = cycleFields.extend({
  kind: z.literal('leave'),
  leaveTypeCode: text,
  leaveTypeName: text,
  halfDay: z.boolean(),
  reason: text,
  leaveAddress: text.nullable(),
  contact: text.nullable(),
  daysRestored: days.nullable(),
});

export const tourApplication = cycleFields.extend({
  kind: z.literal('tour'),
  purpose: text,
  destination: text,
  mode: z.enum(TRAVEL_MODES),
  estimatedCost: count.nullable(),
});

export const application = z.discriminatedUnion('kind', [leaveApplication, tourApplication]);

export const brief = z.object({
  id,
  kind: z.enum(KINDS),
  applicantName: text,
  label: text,
  fromDate: date,
  toDate: date,
  status,
});

export const approval = z.object({
  application,
  applicant: person,
  balances: z.array(balance),
  overlaps: z.array(brief),
  overlapTotal: count,
});

export const change = z.object({
  event: z.enum(EVENTS),
  application: brief,
  at: timestamp,
  mine: z.boolean().meta({ description: 'True for the applicant, false for the approver' }),
});

export const changes = z.object({
  items: z.array(change),
  cursor: text,
  more: z.boolean(),
  reset: z.boolean(),
  today: date,
});

export type LeaveApplication = z.infer<typeof leaveApplication>;
export type TourApplication = z.infer<typeof tourApplication>;
export type Application = z.infer<typeof application>;
export type Brief = z.infer<typeof brief>;
export type Approval = z.infer<typeof approval>;
export type Change = z.infer<typeof change>;
export type Changes = z.infer<typeof changes>;
