import { parseDay, parseOpening, parseYear } from '@employee-records/core/typed-values';
import { column, DATE, DAYS, employeeCode, leaveType, optional, type RecordKind } from '../columns.js';

export const openings: RecordKind = {
  columns: [
    employeeCode,
    leaveType,
    column('year', parseYear, { type: 'integer', optional: true }),
    column('opening', parseOpening, DAYS),
    column('as_on', parseDay, { ...DATE, ...optional(null) }),
  ],
};
