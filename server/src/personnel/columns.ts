import type { Cause } from '@employee-records/core/import-messages';
import { parseCode, parseEmployeeCode, type Parser } from '@employee-records/core/typed-values';

/** One value of a record, as a form or a file gives it in text. */
export interface Column {
  name: string;
  parse: Parser;
  /** Its type while staged. Null there means that the rows have no such column, or a fault in the cell. */
  type?: 'date' | 'integer' | 'numeric';
  optional?: boolean;
  /** Only a new record needs it, so the rows may lack the column if all of them are stored. */
  neededForNew?: boolean;
  /** What an empty cell is staged as. Without this, an empty cell is a fault. */
  whenEmpty?: string | null;
  /** Cells whose reading the report shows. */
  unusual?: RegExp;
}

/** A kind of record. The first column is the one that says whose or which a row is. */
export interface RecordKind {
  columns: [Column, ...Column[]];
  /** Further staged columns, of text, for a kind that stages a row otherwise than as its parsed cells. */
  reshaped?: { columns: string[]; reshape: Reshape };
}

/** Takes a row's parsed cells in the order of the columns, and its details as JSON. Gives the staged values. */
export type Reshape = (
  cells: (string | null)[],
  details: string,
  refuse: (column: string, cause: Cause) => void,
) => (string | null)[];

export const column = (name: string, parse: Parser, more: Partial<Column> = {}): Column => ({
  name,
  parse,
  ...more,
});

export const optional = (whenEmpty: string | null) => ({ optional: true, whenEmpty });

export const DATE = { type: 'date', unusual: /^\d\d?\D+(\d\d?\D+)?\d\d$/ } as const;
export const DAYS = { unusual: /[^\d.,+-]/ };

export const employeeCode = column('employee_code', parseEmployeeCode);
export const leaveType = column('leave_type', parseCode);
