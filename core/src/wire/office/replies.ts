import * as z from 'zod';
import { changeLine } from '../../import-messages/report';
import { KINDS } from '../../vocabulary';
import { balance, employee, leaveType, pageOf, person } from '../replies';
import { count, date, days, id, text, timestamp } from '../replies/common';
import { deskApplication } from './applications';
import { personInScope } from './common';

export const overview = z.object({
  under: person.nullable().describe("The head of the clerk's scope, or null when that is everyone"),
  books: z.boolean().describe('Whether the clerk keeps service books'),
  leaveTypes: z.array(leaveType),
  offices: z.array(text),
  designations: z.array(text),
  departments: z.array(text),
});

export const personFile = z.object({
  employee,
  officer: personInScope,
  isClerk: z.boolean(),
  reach: z
    .object({ records: z.boolean(), officer: z.boolean(), account: z.boolean() })
    .describe('What this clerk may change of the person'),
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
  leaveTypeCodes: z.array(text).optional().describe('The types of which the person has no balance'),
});
export const toDo = z.record(
  z.enum(TO_DO_LISTS),
  pageOf(toDoItem).extend({
    unchecked: count.optional().describe('People whose balances are yet to be checked'),
  }),
);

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
    reason: text,
    books: z.boolean(),
    fromId: id,
  })
  .partial();

export const LOG_LINES_SHOWN = 4;

export const logEntry = z.object({
  id: count,
  at: timestamp,
  clerk: person.nullable().describe('Null for a command of the operator'),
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
    'add-person',
    'edit-person',
    'holidays',
    'recount',
    'clerk-appointed',
    'clerk-removed',
    'withdraw',
    'reduce-credit',
    'leave-type',
    'book-open',
    'book-add',
    'book-correct',
    'book-strike',
    'book-misfiled',
    'book-answer',
  ]),
  orderNumber: text.nullable(),
  officer: personInScope,
  details: logDetails,
  people: z.array(person).describe('The first few of those in scope for whom it was done'),
  peopleTotal: count,
  from: personInScope.describe('The officer whose staff were handed over or back'),
  changes: z
    .array(changeLine)
    .describe(`Some of its lines. If there are more than ${LOG_LINES_SHOWN}, others may follow`),
});

export type Overview = z.infer<typeof overview>;
export type PersonFile = z.infer<typeof personFile>;
export type ToDoList = (typeof TO_DO_LISTS)[number];
export type ToDoItem = z.infer<typeof toDoItem>;
export type ToDo = z.infer<typeof toDo>;
export type RegisterRow = z.infer<typeof registerRow>;
export type LogEntry = z.infer<typeof logEntry>;
