import { LIMITS } from '@employee-records/core';
import { orNothing, parseCredit, parseDay, textOfAtMost } from '@employee-records/core/typed-values';
import { column, DATE, DAYS, employeeCode, leaveType, optional, type RecordKind } from '../columns.js';

export const credits: RecordKind = {
  columns: [
    employeeCode,
    leaveType,
    column('date', parseDay, DATE),
    column('days', parseCredit, { ...DAYS, type: 'numeric' }),
    column('order_number', textOfAtMost(200)),
    column('note', orNothing(textOfAtMost(LIMITS.longText)), optional(null)),
  ],
};
