import {
  orNothing,
  parseActive,
  parseCode,
  parseDay,
  parseName,
  parseOpening,
  parseText,
  REMOVE,
  type Parser,
} from '@employee-records/core/typed-values';
import { column, DATE, employeeCode, optional, type RecordKind } from '../columns.js';

/** An empty cell changes nothing for someone who is stored. */
const detail = { neededForNew: true, whenEmpty: '' };

const parseDayOrRemoval: Parser = (...cell) =>
  parseOpening(...cell) === REMOVE ? REMOVE : parseDay(...cell);
const dateOfService = (name: string) =>
  column(name, orNothing(parseDayOrRemoval), { ...optional(null), unusual: DATE.unusual });

export const employees: RecordKind = {
  columns: [
    employeeCode,
    column('name', parseName, detail),
    column('designation', parseText, detail),
    column('office', parseText, detail),
    column('department', parseText, detail),
    column('reporting_officer_code', orNothing(parseCode), optional('')),
    column('active', parseActive, optional('true')),
    column('auth_subject', orNothing(parseCode), optional('')),
    column('previous_code', orNothing(parseCode), optional(null)),
    dateOfService('joined_on'),
    dateOfService('left_on'),
  ],
};

export const DETAILS = employees.columns.flatMap(({ name, neededForNew }) => (neededForNew ? [name] : []));

/** The stored columns that rows can change. */
export const UNIQUE_FIELDS = ['employee_code', 'auth_subject'];
export const PLAIN_FIELDS = [...DETAILS, 'reporting_officer_id', 'active', 'joined_on', 'left_on'];
export const FIELDS = [...UNIQUE_FIELDS, ...PLAIN_FIELDS];

export const fieldsOf = (row: string, fields = FIELDS): string =>
  fields.map((field) => `${row}.${field}`).join(', ');
