import { orNothing, parseActive, parseCode, parseName, parseText } from '@employee-records/core/typed-values';
import { column, employeeCode, optional, type RecordKind } from '../columns.js';

export const employees: RecordKind = {
  columns: [
    employeeCode,
    column('name', parseName),
    column('designation', parseText),
    column('office', parseText),
    column('department', parseText),
    column('reporting_officer_code', orNothing(parseCode), optional('')),
    column('active', parseActive, optional('true')),
    column('auth_subject', orNothing(parseCode), optional('')),
    column('previous_code', orNothing(parseCode), optional(null)),
  ],
};
