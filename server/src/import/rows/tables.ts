import { parseDate } from './dates.js';
import {
  parseCode,
  parseFlag,
  parseMaximum,
  parseOpening,
  parseSection,
  parseText,
  parseYear,
  type Parser,
} from './values.js';

export interface Column {
  name: string;
  parse: Parser;
  /** Its type while staged. Null there means that the file has no such column, or a fault in the cell. */
  type?: 'date' | 'integer' | 'numeric';
  optional?: boolean;
  /** What an empty cell is staged as. Without this, an empty cell is a fault. */
  whenEmpty?: string | null;
  /** Simplified headers that were probably meant as this column, and must not be passed over. */
  nearMiss?: RegExp;
}

export interface Table {
  /** Also the name of its staging table, after `staged_`. */
  id: 'employees' | 'leave_types' | 'openings' | 'entries';
  label: string;
  columns: Column[];
  /** Whether further columns are details, or are ignored. */
  hasDetails?: boolean;
}

const employeeCode: Column = { name: 'employee_code', parse: parseCode };
const text = (name: string): Column => ({ name, parse: parseText });
const optional = (name: string, parse: Parser, whenEmpty: string | null, nearMiss: RegExp): Column => ({
  name,
  parse,
  optional: true,
  whenEmpty,
  nearMiss,
});

export const TABLES: Table[] = [
  {
    id: 'employees',
    label: 'Employees',
    columns: [
      employeeCode,
      ...['name', 'designation', 'office', 'department'].map(text),
      optional('reporting_officer_code', parseCode, '', /^rep.*(off|to$)|^officer(code)?$/),
      optional('active', parseFlag, 'true', /^(is|in)?activ|^status$/),
      optional('auth_subject', parseCode, '', /^auth.*sub/),
    ],
  },
  {
    id: 'leave_types',
    label: 'Leave types',
    columns: [
      { name: 'code', parse: parseCode },
      text('name'),
      { name: 'allows_half_day', parse: parseFlag, whenEmpty: 'false' },
      optional('max_days_per_application', parseMaximum, '', /^max.*(days?$|appl)/),
    ],
  },
  {
    id: 'openings',
    label: 'Opening balances',
    columns: [
      employeeCode,
      { name: 'leave_type', parse: parseCode },
      { name: 'year', parse: parseYear, type: 'integer' },
      { name: 'opening', parse: parseOpening, type: 'numeric' },
    ],
  },
  {
    id: 'entries',
    label: 'Service book',
    hasDetails: true,
    columns: [
      employeeCode,
      { name: 'section', parse: parseSection },
      text('title'),
      { ...optional('from_date', parseDate, null, /^(datefrom|formdate|fromdt)$/), type: 'date' },
      { ...optional('to_date', parseDate, null, /^(dateto|todt)$/), type: 'date' },
    ],
  },
];

export const stagedColumnNames = (table: Table): string[] => [
  'place',
  ...table.columns.map(({ name }) => name),
  ...(table.hasDetails ? ['details'] : []),
];
