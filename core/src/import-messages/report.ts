import type { employees } from './en/employees';
import type { FaultCode, Message, NoteCode } from './message';

export const IMPORT_TABLES = [
  'employees',
  'leave_types',
  'holidays',
  'openings',
  'credits',
  'entries',
] as const;
export type ImportTable = (typeof IMPORT_TABLES)[number];

/** A text file, or one sheet of a workbook. */
export interface Origin {
  file: string;
  sheet: string | null;
}

/** Rows are numbered as a spreadsheet shows them: from 1, counting titles, the header and blank rows. */
export interface ImportFault extends Origin, Message<FaultCode> {
  row: number | null;
  column: string | null;
  /** What the sheet itself calls that column. */
  heading?: string;
  value: string | null;
  /** The sentence as the command line gives it. */
  cause: string;
}

/** `file` is null for a note about the whole import. */
export interface ImportNote extends Message<NoteCode> {
  file: string | null;
  sheet: string | null;
}

export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
}

/** The openings are whole ones, with credits and days brought forward. */
export interface ChangedOpening {
  employeeCode: string;
  leaveTypeCode: string;
  year: number;
  openingBefore: number;
  openingAfter: number;
  availableBefore: number;
  availableAfter: number;
}

export type EmployeeColumn = keyof (typeof employees)['fields'];
export type EmployeeValue = string | boolean | null;

export interface ChangedEmployee {
  employeeCode: string;
  name: string;
  isNew: boolean;
  changes: { column: EmployeeColumn; before: EmployeeValue; after: EmployeeValue }[];
}

/** One line of a preview, which the log keeps. Values are text, as a file would give them. */
export interface Change {
  table: ImportTable;
  change: 'added' | 'changed' | 'removed';
  /** Null for a holiday or a leave type. */
  employeeCode: string | null;
  /** Of the person, the holiday or the leave type. */
  name: string;
  /** Which of their records it is, such as `EL 2027`, or a holiday's date. */
  record: string | null;
  fields: { field: string; before: string | null; after: string | null }[];
  /** What it takes away. These lines come first. */
  effect: Message<NoteCode> | null;
}

/** With any fault nothing was written, and every count is 0. */
export interface ImportReport extends Counts {
  /** The first 100 of `faultCount`. */
  faults: ImportFault[];
  faultCount: number;
  dryRun: boolean;
  /** `readAs` is a column, a leave type's code, `detail` or `ignore`. */
  read: (Origin & {
    table: string;
    tableId: ImportTable;
    rows: number;
    headings: { heading: string; readAs: string }[];
  })[];
  tables: (Counts & { table: string; tableId: ImportTable })[];
  /** The first 1,000 of `changeCount`. */
  changes: Change[];
  changeCount: number;
  /** The first 100, beginning with those who are already stored. */
  changedEmployees: ChangedEmployee[];
  /** The first 100 of `changedOpeningCount`, beginning with any that leave a balance below zero. */
  changedOpenings: ChangedOpening[];
  changedOpeningCount: number;
  /** The codes of the types that have a balance of their own, as the import leaves them. */
  leaveTypes: { carryForward: string[]; lapse: string[] };
  /** `noteDetails` as the command line gives them. */
  notes: string[];
  noteDetails: ImportNote[];
  /** Stands for what would change. A clerk's import has one, unless it has faults. */
  fingerprint: string | null;
  /** The expected fingerprint was another, so nothing was written and this is a fresh preview. */
  stale: boolean;
}

/** A column's name as a form's field, such as `employeeCode` for `employee_code`. */
export const wireName = (column: string): string =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
