import { parseOpening, parseYear } from '@employee-records/core/typed-values';
import { column, DAYS, employeeCode, leaveType, type RecordKind } from '../columns.js';

export const openings: RecordKind = {
  columns: [
    employeeCode,
    leaveType,
    column('year', parseYear, { type: 'integer', optional: true }),
    column('opening', parseOpening, DAYS),
  ],
};
