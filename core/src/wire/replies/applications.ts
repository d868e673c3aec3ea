import * as z from 'zod';
import { CAUSES, EVENTS, HALVES, KINDS, TRAVEL_MODES } from '../../vocabulary';
import { person } from './accounts';
import { balance } from './balances';
import { count, date, days, id, pageOf, status, text, timestamp } from './common';

const requestKey = text
  .nullable()
  .meta({ description: "The submission's Idempotency-Key, for the applicant" });

const forward = z.object({ by: person, to: person, remarks: text.nullable(), at: timestamp });

const cycleFields = z.object({
  id,
  number: text,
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
  decidedBy: person.nullable(),
  cancelledAt: timestamp.nullable(),
  cancelledBy: person.nullable(),
  restoredFrom: date.nullable().meta({ description: 'The first date that a cancellation gave back' }),
  reassignedAt: timestamp.nullable(),
  reassignedBy: person.nullable(),
  forwards: z.array(forward).meta({ description: 'Earliest first' }),
  requestKey,
});

export const leaveApplication = cycleFields.extend({
  kind: z.literal('leave'),
  leaveTypeCode: text,
  leaveTypeName: text,
  leaveTypeNameHi: text.nullable(),
  halfDay: z.boolean(),
  half: z.enum(HALVES).nullable(),
  freeDates: z.array(date),
  chargedTo: text.nullable().meta({ description: 'The type whose balance gives the days, if any does' }),
  chargeRate: count,
  orderNumber: text.nullable().meta({ description: 'Set when the office recorded the leave' }),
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
  applicantCode: text,
  office: text,
  label: text,
  labelHi: text.nullable(),
  fromDate: date,
  toDate: date,
  status,
});

const absence = z.object({
  fromDate: date,
  toDate: date,
  adjoining: z.array(brief),
  daysBetween: z.array(date).meta({ description: 'Sundays and holidays between its parts, charged to none' }),
});

const staffAway = z.object({
  away: count.meta({ description: 'The most who are away on one date, with the applicant' }),
  on: date.meta({ description: 'The first such date' }),
  of: count,
});

export const approval = z.object({
  application,
  applicant: person,
  balances: z.array(balance),
  overlaps: z.array(brief),
  overlapTotal: count,
  sameOffice: z
    .object({ approved: count, pending: count })
    .meta({ description: "Other people of the applicant's office who are away then, or have only asked" }),
  takenBefore: days.nullable().meta({ description: 'For a type with no balance, the days granted before' }),
  withoutBackground: z
    .literal(true)
    .optional()
    .meta({ description: 'Asked for so: the five above are blank' }),
  absence: absence.nullable().meta({ description: 'Asked for by id: this leave with any that adjoins it' }),
  staffAway: staffAway
    .nullable()
    .meta({ description: "Asked for by id: the staff of the applicant's office" }),
});

export const approvals = pageOf(approval).extend({
  gone: z
    .object({ movedTo: person.nullable() })
    .optional()
    .meta({ description: 'Asked for by id, when the caller had it before. With no officer, it was deleted' }),
});

export const change = z.object({
  event: z.enum(EVENTS),
  cause: z.enum(CAUSES).nullable(),
  application: brief,
  requestKey,
  at: timestamp,
  mine: z.boolean().meta({ description: 'True for the applicant, false for the approver' }),
  movedTo: person.nullable().meta({ description: 'For a reassignment or a forwarding, the new officer' }),
  forwardedBy: person.nullable(),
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
export type Approvals = z.infer<typeof approvals>;
export type Absence = z.infer<typeof absence>;
export type Forward = z.infer<typeof forward>;
export type Change = z.infer<typeof change>;
export type Changes = z.infer<typeof changes>;
