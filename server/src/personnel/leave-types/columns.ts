import {
  orNothing,
  parseCarryLimit,
  parseCode,
  parseFlag,
  parseMaximum,
  parseRate,
  parseText,
} from '@employee-records/core/typed-values';
import { column, optional, type RecordKind } from '../columns.js';

export const leaveTypes: RecordKind = {
  columns: [
    column('code', parseCode),
    column('name', parseText),
    column('allows_half_day', parseFlag, { whenEmpty: 'false' }),
    column('max_days_per_application', parseMaximum, optional('')),
    column('carries_forward', parseFlag, optional('false')),
    column('carry_limit', parseCarryLimit, optional('')),
    column('counts_holidays', parseFlag, optional('true')),
    column('needs_balance', parseFlag, optional('true')),
    column('charged_to', orNothing(parseCode), optional('')),
    column('charge_rate', parseRate, optional('1')),
    column('offered', parseFlag, optional('true')),
    column('name_hi', orNothing(parseText), optional('')),
  ],
};
