import { IMPORT_TABLES, type ImportTable } from '@employee-records/core/import-messages';
import { parseOpening, parseRetired, simplify } from '@employee-records/core/typed-values';
import type { Column as RecordColumn } from '../../personnel/columns.js';
import { KINDS } from '../../personnel/kinds.js';
import { codesByName, type NamedType } from '../../personnel/leave-types/names.js';
import { BESIDE_A_TYPE, HEADINGS, type Spellings } from './vocabulary.js';

/** A record's column, with the headings by which a sheet may name it. */
export interface Column extends RecordColumn {
  /** Its simplified headings. The lower the rank, the surer: its own name has 0. */
  ranks: Map<string, number>;
  isDate: boolean;
  /** It holds the openings of the leave type that it is named for. */
  isType?: boolean;
}

export interface Table {
  id: ImportTable;
  /** The first is the one that says whose or which a row is. */
  columns: [Column, ...Column[]];
  /** It has a column for each leave type. */
  byType?: boolean;
}

export function headed(column: RecordColumn, spellings: Spellings = []): Column {
  const ranked = [[column.name], ...spellings].flatMap((group, rank) =>
    group.map((heading) => [simplify(heading), rank] as const),
  );
  return { ...column, ranks: new Map(ranked.reverse()), isDate: /(date|_on)$/.test(column.name) };
}

/** A column that is not here answers only to its own name. */
const SPELLINGS: Record<ImportTable, Record<string, Spellings>> = {
  employees: {
    name: HEADINGS.personName,
    designation: HEADINGS.designation,
    office: HEADINGS.office,
    department: HEADINGS.department,
    reporting_officer_code: HEADINGS.officerCode,
    active: HEADINGS.active,
    joined_on: HEADINGS.joinedOn,
    left_on: HEADINGS.leftOn,
    previous_code: HEADINGS.previousCode,
  },
  leave_types: {
    code: HEADINGS.typeCode,
    name: HEADINGS.typeName,
    allows_half_day: HEADINGS.halfDay,
    max_days_per_application: HEADINGS.maximum,
    carries_forward: HEADINGS.carriesForward,
    carry_limit: HEADINGS.carryLimit,
    credited: HEADINGS.credited,
    credit_days: HEADINGS.usualCredit,
    enters_book: HEADINGS.entersBook,
    name_hi: HEADINGS.hindiName,
  },
  holidays: {
    date: HEADINGS.date,
    name: [...HEADINGS.holidayName, ...HEADINGS.typeName],
    office: HEADINGS.office.slice(0, 2),
    name_hi: HEADINGS.hindiName,
  },
  openings: {
    leave_type: HEADINGS.leaveType,
    year: HEADINGS.year,
    opening: HEADINGS.opening,
    as_on: HEADINGS.asOn,
  },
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

/** The opposite of `active`, which it is turned into. */
export const retired = headed({ name: 'retired', parse: parseRetired, optional: true }, HEADINGS.retired);

const tableOf = (id: ImportTable): Table => ({
  id,
  columns: [
    ...KINDS[id].columns.map((column) =>
      column.name === employeeCode.name ? employeeCode : headed(column, SPELLINGS[id][column.name]),
    ),
    ...(id === 'employees' ? [retired] : []),
  ] as Table['columns'],
});

export const TABLES = Object.fromEntries(IMPORT_TABLES.map((id) => [id, tableOf(id)])) as Record<
  ImportTable,
  Table
>;

export const columnOf = (id: ImportTable, name: string) =>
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

/** Opening balances with a column for each leave type, which is named by its code. */
export function openingsByType(types: NamedType[]): Table {
  const names = [...codesByName(types)];
  const [opening = [], balance = []] = HEADINGS.opening;
  const columns = types.map(({ code }) => {
    const own = names.flatMap(([name, owner]) => (owner === code ? [name] : []));
    const spellings = [[...BESIDE_A_TYPE, ...opening, code], balance].map((words) =>
      words.flatMap((word) => own.flatMap((name) => [name + word, word + name])),
    );
    return { ...headed({ name: code, parse: parseOpening, optional: true }, spellings), isType: true };
  });
  const shared = TABLES.openings.columns.filter(({ name }) => name === 'year' || name === 'as_on');
  return { id: 'openings', columns: [employeeCode, ...shared, ...columns], byType: true };
}

/** An empty table as CSV, with the mark that makes a spreadsheet keep Hindi. Few offices need `auth_subject`. */
export function templateOf(id: ImportTable): string {
  const names = KINDS[id].columns.map(({ name }) => name).filter((name) => name !== 'auth_subject');
  return `\ufeff${names.join()}\r\n`;
}
