import type { FaultCode, Message, NoteCode, Sentences } from './message';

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

export type EmployeeColumn = keyof Sentences['employeeColumns'];
export type EmployeeValue = string | boolean | null;

export interface ChangedEmployee {
  employeeCode: string;
  name: string;
  isNew: boolean;
  changes: { column: EmployeeColumn; before: EmployeeValue; after: EmployeeValue }[];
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
