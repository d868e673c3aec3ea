import * as z from 'zod';
import { KINDS } from '../../vocabulary';
import { balance, employee, leaveApplication, leaveType, pageOf, person, tourApplication } from '../replies';
import { count, date, days, id, text, timestamp } from '../replies/common';

/** Null also for someone outside the clerk's scope. */
const personInScope = person.nullable();

export const overview = z.object({
  under: person.nullable().describe("The head of the clerk's scope, or null when that is everyone"),
  leaveTypes: z.array(leaveType),
  offices: z.array(text),
  designations: z.array(text),
});

const seenByClerk = {
  id: true,
  kind: true,
  number: true,
  employeeId: true,
  approverId: true,
  fromDate: true,
  toDate: true,
  days: true,
  status: true,
  version: true,
  restoredFrom: true,
  createdAt: true,
  decidedAt: true,
  cancelledAt: true,
} as const;
const officers = { approver: personInScope, decidedBy: personInScope, cancelledBy: personInScope };

/** The dates and state of an application. Fields are picked, so one added later stays hidden from clerks. */
export const deskApplication = z.discriminatedUnion('kind', [
  leaveApplication
    .pick({
      ...seenByClerk,
      leaveTypeCode: true,
      leaveTypeName: true,
      leaveTypeNameHi: true,
      halfDay: true,
      half: true,
      freeDates: true,
      chargedTo: true,
      chargeRate: true,
      daysRestored: true,
      orderNumber: true,
    })
    .extend(officers),
  tourApplication.pick(seenByClerk).extend(officers),
]);

export const personFile = z.object({
  employee,
  officer: personInScope,
  isClerk: z.boolean(),
  neverSignedIn: z.boolean(),
  staff: count,
  handovers: z.array(z.object({ id, to: personInScope, at: timestamp, people: count })),
  balances: z.array(balance),
  applications: z.array(deskApplication),
});

export const TO_DO_LISTS = [
  'waiting',
  'officer-away',
  'no-officer',
  'leavers',
  'negative',
  'no-balance',
  'never-signed-in',
] as const;

export const toDoItem = z.object({
  person,
  application: z.object({ number: text, fromDate: date, toDate: date, createdAt: timestamp }).optional(),
  officer: personInScope.optional(),
  deficits: z.array(balance).optional(),
});
export const toDo = z.record(
  z.enum(TO_DO_LISTS),
  pageOf(toDoItem).extend({
    unchecked: count.optional().describe('People whose balances are yet to be checked'),
  }),
);

/** Those whom an action for many people passed over, as the clerk may not do it for them. */
const leftOut = z.array(person);

export const slip = z.object({
  employeeCode: text,
  name: text,
  office: text,
  oneTimeCode: text,
  expiresAt: timestamp,
});
export const codesReply = z.object({ items: z.array(slip), remaining: count, leftOut });

export const creditReply = z.object({
  added: count,
  unchanged: count,
  leftOut,
  similar: z
    .array(z.object({ orderNumber: text, date, days, people: count }))
    .describe('Other credits of this type that the same people have in the same half-year'),
});

/** Added to the refusal of a credit: the first few of the people for whom it cannot be given. */
export const refusedFor = z.object({ people: z.array(person), peopleTotal: count });

export const movedReply = z.object({ people: count, applications: count, leftOut });
export const handoverReply = movedReply.extend({ id });
export const bookEntriesReply = z.object({
  added: count,
  changed: count,
  unchanged: count,
  tooLarge: count.describe('Not added, because the book would pass its limit'),
  leftOut,
});
export const progressReply = z.object({ percent: count });

export const registerRow = z.object({
  employeeCode: text,
  name: text,
  designation: text,
  office: text,
  kind: z.enum(KINDS),
  leaveTypeCode: text.nullable(),
  leaveTypeName: text.nullable(),
  leaveTypeNameHi: text.nullable(),
  fromDate: date,
  toDate: date,
  days,
  number: text,
});

const logDetails = z
  .object({
    number: text,
    leaveTypeCode: text,
    fromDate: date,
    toDate: date,
    date,
    days,
    tables: z.array(text),
  })
  .partial();

export const logEntry = z.object({
  id: count,
  at: timestamp,
  clerk: person,
  action: z.enum([
    'codes',
    'credit',
    'record',
    'correct',
    'change-kind',
    'officer',
    'reassign',
    'hand-over',
    'hand-back',
    'upload',
    'book-entries',
  ]),
  orderNumber: text.nullable(),
  officer: personInScope,
  details: logDetails,
  people: z.array(person).describe('The first few of those in scope for whom it was done'),
  peopleTotal: count,
});

export type Overview = z.infer<typeof overview>;
export type DeskApplication = z.infer<typeof deskApplication>;
export type PersonFile = z.infer<typeof personFile>;
export type ToDoList = (typeof TO_DO_LISTS)[number];
export type ToDoItem = z.infer<typeof toDoItem>;
export type ToDo = z.infer<typeof toDo>;
export type Slip = z.infer<typeof slip>;
export type CodesReply = z.infer<typeof codesReply>;
export type CreditReply = z.infer<typeof creditReply>;
export type RefusedFor = z.infer<typeof refusedFor>;
export type MovedReply = z.infer<typeof movedReply>;
export type BookEntriesReply = z.infer<typeof bookEntriesReply>;
export type RegisterRow = z.infer<typeof registerRow>;
export type LogEntry = z.infer<typeof logEntry>;
