import { LIMITS } from '@employee-records/core';
import type { ImportTable } from '@employee-records/core/import-messages';
import { parseDate, parseDay, parseEndDate, parseHolidayDate } from './dates.js';
import { simplify } from './matching.js';
import * as values from './values.js';
import { HEADINGS, type Spellings } from './vocabulary.js';

export interface Column {
  name: string;
  parse: values.Parser;
  /** Its simplified headings. The lower the rank, the surer: its own name has 0. */
  ranks: Map<string, number>;
  /** Its type while staged. Null there means that the file has no such column, or a fault in the cell. */
  type?: 'date' | 'integer' | 'numeric';
  optional?: boolean;
  /** What an empty cell is staged as. Without this, an empty cell is a fault. */
  whenEmpty?: string | null;
  /** Simplified headings that were probably meant as this column, and must not be passed over. */
  nearMiss?: RegExp;
  /** Cells whose reading the report shows. */
  unusual?: RegExp;
}

export interface Table {
  /** Also the name of its staging table, after `staged_`. */
  id: ImportTable;
  /** The first is the one that says whose or which a row is. */
  columns: [Column, ...Column[]];
  /** After the employee and the year, each column is a leave type. */
  byType?: boolean;
}

export function column(
  name: string,
  parse: values.Parser,
  spellings: Spellings = [],
  more: Partial<Column> = {},
): Column {
  const ranked = [[name], ...spellings].flatMap((group, rank) =>
    group.map((heading) => [simplify(heading), rank] as const),
  );
  return { name, parse, ranks: new Map(ranked.reverse()), ...more };
}

const optional = (whenEmpty: string | null, nearMiss?: RegExp) => ({ optional: true, whenEmpty, nearMiss });

const { orNothing, parseCode, parseFlag, parseText } = values;
const DATE = { type: 'date', unusual: /^\d\d?\D+(\d\d?\D+)?\d\d$/ } as const;
export const DAYS = { unusual: /[^\d.,+-]/ };

export const employeeCode = column('employee_code', values.parseEmployeeCode, HEADINGS.employeeCode);
export const personName = column('name', values.parseName, HEADINGS.personName);
export const year = column('year', values.parseYear, HEADINGS.year, { type: 'integer', optional: true });
const leaveType = column('leave_type', parseCode, HEADINGS.leaveType);

export const TABLES: Record<ImportTable, Table> = {
  employees: {
    id: 'employees',
    columns: [
      employeeCode,
      personName,
      column('designation', parseText, HEADINGS.designation),
      column('office', parseText, HEADINGS.office),
      column('department', parseText, HEADINGS.department),
      column(
        'reporting_officer_code',
        orNothing(parseCode),
        HEADINGS.officerCode,
        optional('', /^rep.*(off|to$)|^officer(code)?$/),
      ),
      column('active', values.parseActive, HEADINGS.active, optional('true', /^(is|in)?activ/)),
      column('auth_subject', orNothing(parseCode), [], optional('', /^auth.*sub/)),
      column('previous_code', orNothing(parseCode), HEADINGS.previousCode, optional(null, /^prev.*code/)),
    ],
  },
  leave_types: {
    id: 'leave_types',
    columns: [
      column('code', parseCode, HEADINGS.typeCode),
      column('name', parseText, HEADINGS.typeName),
      column('allows_half_day', parseFlag, HEADINGS.halfDay, { whenEmpty: 'false' }),
      column(
        'max_days_per_application',
        values.parseMaximum,
        HEADINGS.maximum,
        optional('', /^max.*(days?$|appl)/),
      ),
      column(
        'carries_forward',
        parseFlag,
        HEADINGS.carriesForward,
        optional('false', /^carr.*(forward|over)$/),
      ),
      column(
        'carry_limit',
        values.parseCarryLimit,
        HEADINGS.carryLimit,
        optional('', /^carr.*(limit|max)|^max.*carr/),
      ),
      column('counts_holidays', parseFlag, [], optional('true', /^(count|includ|exclud).*holiday/)),
      column('needs_balance', parseFlag, [], optional('true', /^need.*bal/)),
      column('charged_to', orNothing(parseCode), [], optional('', /^charge.*to$/)),
      column('charge_rate', values.parseRate, [], optional('1')),
      column('offered', parseFlag, [], optional('true')),
      column('name_hi', orNothing(parseText), HEADINGS.hindiName, optional('')),
    ],
  },
  holidays: {
    id: 'holidays',
    columns: [
      column('date', parseHolidayDate, HEADINGS.date),
      column('name', parseText, [...HEADINGS.holidayName, ...HEADINGS.typeName]),
      column('office', values.parseOfficeOrAll, HEADINGS.office.slice(0, 2), optional('')),
    ],
  },
  openings: {
    id: 'openings',
    columns: [employeeCode, leaveType, year, column('opening', values.parseOpening, HEADINGS.opening, DAYS)],
  },
  credits: {
    id: 'credits',
    columns: [
      employeeCode,
      leaveType,
      column('date', parseDay, HEADINGS.date, DATE),
      column('days', values.parseCredit, HEADINGS.creditDays, { ...DAYS, type: 'numeric' }),
      column('order_number', values.textOfAtMost(200), HEADINGS.orderNumber),
      column('note', orNothing(values.textOfAtMost(LIMITS.longText)), HEADINGS.note, optional(null)),
    ],
  },
  entries: {
    id: 'entries',
    columns: [
      employeeCode,
      column('section', values.parseSection, HEADINGS.section),
      column('title', values.parseAsWritten, HEADINGS.title),
      column('from_date', parseDate, HEADINGS.fromDate, { ...optional(null), ...DATE }),
      column('to_date', parseEndDate, HEADINGS.toDate, { ...optional(null), ...DATE }),
    ],
  },
};

/** In an export, `opening` includes credits and days brought forward, and only this column may be read back. */
export const STATED_OPENINGS: Table = {
  id: 'openings',
  columns: [
    employeeCode,
    leaveType,
    year,
    column('stated_opening', values.parseOpening, [], { ...DAYS, whenEmpty: '' }),
  ],
};

/** The columns of `staged_<table>`, with their types. */
export const stagedColumns = (id: ImportTable): [name: string, type: string][] => [
  ['place', 'bigint'],
  ...TABLES[id].columns.map(({ name, type = 'text' }): [string, string] => [name, type]),
  ...(id === 'entries' ? ['from_precision', 'to_precision', 'details'] : []).map((name): [string, string] => [
    name,
    'text',
  ]),
];

/** An empty table as CSV, with the mark that makes a spreadsheet keep Hindi. Few offices need `auth_subject`. */
export function templateOf(id: ImportTable): string {
  const names = TABLES[id].columns.map(({ name }) => name).filter((name) => name !== 'auth_subject');
  return `\ufeff${names.join()}\r\n`;
}
