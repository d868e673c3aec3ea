import { IMPORT_TABLES, type ImportTable } from '@employee-records/core/import-messages';
import { parseOpening, simplify } from '@employee-records/core/typed-values';
import type { Column as RecordColumn } from '../../personnel/columns.js';
import { KINDS } from '../../personnel/kinds.js';
import { HEADINGS, type Spellings } from './vocabulary.js';

/** A record's column, with the headings by which a sheet may name it. */
export interface Column extends RecordColumn {
  /** Its simplified headings. The lower the rank, the surer: its own name has 0. */
  ranks: Map<string, number>;
  /** Simplified headings that were probably meant as this column, and must not be passed over. */
  nearMiss?: RegExp;
}

export interface Table {
  id: ImportTable;
  /** The first is the one that says whose or which a row is. */
  columns: [Column, ...Column[]];
  /** After the employee and the year, each column is a leave type. */
  byType?: boolean;
}

export function headed(column: RecordColumn, spellings: Spellings = []): Column {
  const ranked = [[column.name], ...spellings].flatMap((group, rank) =>
    group.map((heading) => [simplify(heading), rank] as const),
  );
  return { ...column, ranks: new Map(ranked.reverse()), nearMiss: NEAR_MISSES[column.name] };
}

const NEAR_MISSES: Record<string, RegExp> = {
  reporting_officer_code: /^rep.*(off|to$)|^officer(code)?$/,
  active: /^(is|in)?activ/,
  auth_subject: /^auth.*sub/,
  previous_code: /^prev.*code/,
  max_days_per_application: /^max.*(days?$|appl)/,
  carries_forward: /^carr.*(forward|over)$/,
  carry_limit: /^carr.*(limit|max)|^max.*carr/,
  counts_holidays: /^(count|includ|exclud).*holiday/,
  needs_balance: /^need.*bal/,
  charged_to: /^charge.*to$/,
};

/** A column that is not here answers only to its own name. */
const SPELLINGS: Record<ImportTable, Record<string, Spellings>> = {
  employees: {
    name: HEADINGS.personName,
    designation: HEADINGS.designation,
    office: HEADINGS.office,
    department: HEADINGS.department,
    reporting_officer_code: HEADINGS.officerCode,
    active: HEADINGS.active,
    previous_code: HEADINGS.previousCode,
  },
  leave_types: {
    code: HEADINGS.typeCode,
    name: HEADINGS.typeName,
    allows_half_day: HEADINGS.halfDay,
    max_days_per_application: HEADINGS.maximum,
    carries_forward: HEADINGS.carriesForward,
    carry_limit: HEADINGS.carryLimit,
    name_hi: HEADINGS.hindiName,
  },
  holidays: {
    date: HEADINGS.date,
    name: [...HEADINGS.holidayName, ...HEADINGS.typeName],
    office: HEADINGS.office.slice(0, 2),
    name_hi: HEADINGS.hindiName,
  },
  openings: { leave_type: HEADINGS.leaveType, year: HEADINGS.year, opening: HEADINGS.opening },
  credits: {
    leave_type: HEADINGS.leaveType,
    date: HEADINGS.date,
    days: HEADINGS.creditDays,
    order_number: HEADINGS.orderNumber,
    note: HEADINGS.note,
  },
  entries: {
    section: HEADINGS.section,
    title: HEADINGS.title,
    from_date: HEADINGS.fromDate,
    to_date: HEADINGS.toDate,
  },
};

export const employeeCode = headed(KINDS.employees.columns[0], HEADINGS.employeeCode);

const tableOf = (id: ImportTable): Table => ({
  id,
  columns: KINDS[id].columns.map((column) =>
    column.name === employeeCode.name ? employeeCode : headed(column, SPELLINGS[id][column.name]),
  ) as Table['columns'],
});

export const TABLES = Object.fromEntries(IMPORT_TABLES.map((id) => [id, tableOf(id)])) as Record<
  ImportTable,
  Table
>;

const columnOf = (id: ImportTable, name: string) =>
  TABLES[id].columns.find((column) => column.name === name) as Column;

export const personName = columnOf('employees', 'name');
export const year = columnOf('openings', 'year');

/** In an export, `opening` includes credits and days brought forward, and only this column may be read back. */
export const statedOpening = headed({ name: 'stated_opening', parse: parseOpening });
export const STATED_OPENINGS: Table = {
  id: 'openings',
  columns: TABLES.openings.columns.map((column) =>
    column.name === 'opening' ? statedOpening : column,
  ) as Table['columns'],
};

/** An empty table as CSV, with the mark that makes a spreadsheet keep Hindi. Few offices need `auth_subject`. */
export function templateOf(id: ImportTable): string {
  const names = TABLES[id].columns.map(({ name }) => name).filter((name) => name !== 'auth_subject');
  return `\ufeff${names.join()}\r\n`;
}
