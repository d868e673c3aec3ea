import type { ImportTable, Message, NoteCode, Origin } from '@employee-records/core/import-messages';
import type { FaultDetail, Unreadable } from './faults.js';
import type { NamedType } from './leave-types/names.js';

export interface Row {
  number: number;
  /** Each cell as a person sees it. */
  cells: string[];
  /** For a workbook's number and date cells, the value behind the format: `7.25`, `2020-01-05`. */
  exact?: (string | undefined)[];
}

export interface GivenRow extends Row {
  /** The headings of this row's columns, where they differ from those of the others. */
  headings?: Record<string, string>;
}

interface GivenColumn {
  index: number;
  heading: string;
  /** An empty cell says nothing, as if its row had no such column. */
  emptyIsAbsent?: boolean;
}

/** Rows of one kind of record, from a sheet, a form or a program. */
export interface GivenRows {
  table: ImportTable;
  /** The columns that the rows have: each one's place among the cells, and what its giver calls it. */
  columns: Record<string, GivenColumn>;
  /** The cells that are the details of a book's entry. */
  details?: { index: number; label: string }[];
  /** May throw `Unreadable`. */
  batches: AsyncIterable<GivenRow[]> | Iterable<GivenRow[]>;
  /** How each of a sheet's headings was read, for the report. */
  headings?: { heading: string; readAs: string }[];
  /** Text of unstated encoding, where question marks may stand for letters lost in saving. */
  mayHaveLostLetters?: boolean;
  /** Employees who may be added, but not changed. A file's rows for stored people are passed over, and a form's refused. */
  onlyNew?: boolean;
  /** Openings as an export gives them, with credits and days brought forward in them. */
  wholeOpenings?: boolean;
}

/** One file, sheet or form, to which faults and notes are ascribed. */
export interface Part {
  stage(rows: GivenRows): Promise<void>;
  fault(fault: FaultDetail): void;
  note(note: Message<NoteCode>): void;
  /** For a fault that keeps the rest from being read. */
  giveUp(unreadable: Unreadable): void;
}

/** All that a giver of rows knows of the records. */
export interface Intake {
  thisYear: number;
  open(origin: Origin): Part;
  /** Those stored, and those staged so far. */
  leaveTypes(): Promise<NamedType[]>;
  /** How much more text can be staged, and what to say when it is used up. */
  capacity: { bytes: number; refusal: Unreadable };
}

export type Supply = (intake: Intake) => Promise<void>;

/** A record by its columns. One that is undefined is absent, and null is an empty cell. */
export type Fields = Record<string, string | number | boolean | null | undefined>;

/** The rows of a form. Every record has the columns of the first, and the same labels among its details. */
export function formRows(
  table: ImportTable,
  records: Fields[],
  details: [label: string, text: string][] = [],
): GivenRows {
  const names = Object.entries(records[0] ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [name],
  );
  const cellsOf = (record: Fields) => [
    ...names.map((name) => String(record[name] ?? '')),
    ...details.map(([, text]) => text),
  ];
  return {
    table,
    columns: Object.fromEntries(names.map((name, index) => [name, { index, heading: name }])),
    details: details.map(([label], index) => ({ label, index: names.length + index })),
    batches: [records.map((record, index) => ({ number: index + 1, cells: cellsOf(record) }))],
  };
}

/** A form is an import of its rows. */
export const fromForm =
  (...sets: GivenRows[]): Supply =>
  async (intake) => {
    for (const rows of sets) await intake.open({ file: '', sheet: rows.table }).stage(rows);
  };
