import * as z from 'zod';
import { bookReport } from '../wire/office/book-report';
import { english } from './en';

export const IMPORT_TABLES = [
  'employees',
  'leave_types',
  'holidays',
  'openings',
  'credits',
  'entries',
] as const;
export type ImportTable = (typeof IMPORT_TABLES)[number];

const text = z.string();
const count = z.int();
const table = z.enum(IMPORT_TABLES);
const codeAmong = <Code extends string>(sentences: Record<Code, string>) =>
  z.enum(Object.keys(sentences) as [Code, ...Code[]]);
const values = z.record(text, z.union([text, z.number(), z.array(text)]));
const noteMessage = z.object({ code: codeAmong(english.notes), values });

/** A text file, or one sheet of a workbook. */
const origin = z.object({ file: text, sheet: text.nullable() });

const importFault = origin.extend({
  row: count
    .nullable()
    .describe('As a spreadsheet shows it: from 1, counting titles, the header and blank rows'),
  column: text.nullable(),
  heading: text.optional().describe('What the sheet itself calls that column'),
  value: text.nullable(),
  cause: text.describe('The sentence as the command line gives it'),
  code: codeAmong(english.faults),
  values,
});

const importNote = noteMessage.extend({
  file: text.nullable().describe('Null for a note about the whole import'),
  sheet: text.nullable(),
});

const counts = z.object({ added: count, changed: count, unchanged: count, removed: count });

/** The openings are whole ones, with credits and days brought forward. */
const changedOpening = z.object({
  employeeCode: text,
  leaveTypeCode: text,
  year: count,
  openingBefore: z.number(),
  openingAfter: z.number(),
  availableBefore: z.number(),
  availableAfter: z.number(),
});

const employeeValue = z.union([text, z.boolean()]).nullable();
const changedEmployee = z.object({
  employeeCode: text,
  name: text,
  isNew: z.boolean(),
  changes: z.array(z.object({ column: text, before: employeeValue, after: employeeValue })),
});

/** One line of a preview, which the log keeps. Values are text, as a file would give them. */
export const changeLine = z.object({
  table,
  change: z.enum(['added', 'changed', 'removed']),
  employeeCode: text.nullable().describe('Null for a holiday or a leave type'),
  name: text.describe('Of the person, the holiday or the leave type'),
  record: text.nullable().describe("Which of their records it is, such as `EL 2027`, or a holiday's date"),
  fields: z.array(
    z.object({
      field: text,
      before: text.nullable(),
      after: text.nullable(),
      beforeName: text.nullish().describe("Where the value is an employee's code"),
      afterName: text.nullish(),
    }),
  ),
  effect: noteMessage.nullable().describe('What it takes away. These lines come first'),
});

/** A preview, or what was saved. With any fault nothing was written, and every count is 0. */
export const changeReport = counts.extend({
  faults: z.array(importFault).describe('The first 100 of `faultCount`'),
  faultCount: count,
  dryRun: z.boolean(),
  read: z.array(
    origin.extend({
      table: text,
      tableId: table,
      rows: count,
      headings: z.array(
        z.object({
          heading: text,
          readAs: text.describe("A column, a leave type's code, `detail` or `ignore`"),
        }),
      ),
    }),
  ),
  tables: z.array(counts.extend({ table: text, tableId: table })),
  changes: z.array(changeLine).describe('The first 1,000 of `changeCount`'),
  changeCount: count,
  changedEmployees: z
    .array(changedEmployee)
    .describe('The first 100, beginning with those who are already stored'),
  changedOpenings: z
    .array(changedOpening)
    .describe('The first 100 of `changedOpeningCount`, beginning with any that leave a balance below zero'),
  changedOpeningCount: count,
  movableApplications: count.describe(
    'Live applications of those whose officer changes, which `moveApplications` moves',
  ),
  movedApplications: count.optional(),
  book: bookReport.optional(),
  leaveTypes: z
    .object({ carryForward: z.array(text), lapse: z.array(text) })
    .describe('The codes of the types that have a balance of their own, as the import leaves them'),
  notes: z.array(text).describe('`noteDetails` as the command line gives them'),
  noteDetails: z.array(importNote),
  fingerprint: text
    .nullable()
    .describe("Stands for what would change. A clerk's has one, unless it has faults"),
  stale: z
    .boolean()
    .describe('The expected fingerprint was another, so nothing was written and this is a fresh preview'),
});

export type Origin = z.infer<typeof origin>;
export type ImportFault = z.infer<typeof importFault>;
export type ImportNote = z.infer<typeof importNote>;
export type Counts = z.infer<typeof counts>;
export type ChangedOpening = z.infer<typeof changedOpening>;
export type ChangedEmployee = z.infer<typeof changedEmployee>;
export type Change = z.infer<typeof changeLine>;
export type ImportReport = z.infer<typeof changeReport>;

/** A column's name as a form's field, such as `employeeCode` for `employee_code`. */
export const wireName = (column: string): string =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** The field of a form that a fault belongs to. */
export const fieldAtFault = ({ heading, column }: ImportFault): string =>
  wireName(heading ?? column ?? 'row');
