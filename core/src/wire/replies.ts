import * as z from 'zod';
import { EVENTS, KINDS, LEDGER_KINDS, SECTIONS, STATUSES, TRAVEL_MODES } from '../vocabulary';

const id = z.string().meta({ format: 'uuid' });
const date = z.string().meta({ format: 'date' });
const timestamp = z.string().meta({ format: 'date-time' });
const text = z.string();
const days = z.number();
const count = z.int();
const status = z.enum(STATUSES);

export const person = z.object({ id, name: text, designation: text });

export const employee = person.extend({
  employeeCode: text,
  authSubject: text,
  office: text,
  department: text,
  reportingOfficerId: id.nullable(),
  active: z.boolean(),
});

export const tokens = z.object({ accessToken: text, refreshToken: text });
export const loginReply = tokens.extend({ employee, mustSetPassword: z.boolean() });

export const me = z.object({
  employee,
  reportingOfficer: person.nullable(),
  isOfficer: z.boolean(),
  today: date,
  counts: z.object({
    pendingLeave: count,
    pendingTours: count,
    pendingApprovals: count,
    pendingLeaveApprovals: count,
    pendingTourApprovals: count,
  }),
});

export const serviceBookEntry = z.object({
  id,
  employeeId: id,
  section: z.enum(SECTIONS),
  title: text,
  fromDate: date.nullable(),
  toDate: date.nullable(),
  details: z.unknown().meta({ description: 'Labels and values, exactly as the personnel system wrote them' }),
  updatedAt: timestamp,
});
export const serviceBook = z.object({ items: z.array(serviceBookEntry) });

export const leaveType = z.object({
  code: text,
  name: text,
  allowsHalfDay: z.boolean(),
  maxDaysPerApplication: count.nullable(),
});

export const balance = z.object({
  leaveTypeCode: text,
  year: count,
  opening: days,
  used: days,
  pending: days,
  available: days,
  leaveType,
});
export const balances = z.object({ items: z.array(balance) });

export const ledgerItem = z.object({
  id,
  employeeId: id,
  leaveTypeCode: text,
  applicationId: id,
  change: days,
  kind: z.enum(LEDGER_KINDS),
  at: timestamp,
  year: count,
  fromDate: date,
  toDate: date,
});
export const ledger = z.object({ opening: days, items: z.array(ledgerItem) });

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

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: count, nextCursor: text.nullable() });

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

export const problem = z.looseObject({ status: count, code: text, detail: text });

export type Person = z.infer<typeof person>;
export type Employee = z.infer<typeof employee>;
export type Tokens = z.infer<typeof tokens>;
export type LoginReply = z.infer<typeof loginReply>;
export type Me = z.infer<typeof me>;
export type ServiceBookEntry = z.infer<typeof serviceBookEntry>;
export type LeaveType = z.infer<typeof leaveType>;
export type Balance = z.infer<typeof balance>;
export type LedgerItem = z.infer<typeof ledgerItem>;
export type Ledger = z.infer<typeof ledger>;
export type LeaveApplication = z.infer<typeof leaveApplication>;
export type TourApplication = z.infer<typeof tourApplication>;
export type Application = z.infer<typeof application>;
export type Brief = z.infer<typeof brief>;
export type Approval = z.infer<typeof approval>;
export type Change = z.infer<typeof change>;
export type Changes = z.infer<typeof changes>;
export interface Page<Item> {
  items: Item[];
  total: number;
  nextCursor: string | null;
}
