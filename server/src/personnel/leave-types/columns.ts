import { message } from '@employee-records/core/import-messages';
import {
  isOneOf,
  list,
  orNothing,
  parseCarryLimit,
  parseCode,
  parseDays,
  parseFlag,
  parseMaximum,
  parseOpening,
  parseRate,
  parseText,
  REMOVE,
  type Parser,
} from '@employee-records/core/typed-values';
import { column, optional, type RecordKind } from '../columns.js';

const isYearly = isOneOf(list('yearly, annual, annually, वार्षिक, सालाना'));
const isHalfYearly = isOneOf(list('half-yearly, six-monthly, छमाही, अर्धवार्षिक, अर्द्धवार्षिक'));

const parseCredited: Parser = (shown, exact, thisYear) => {
  if (isYearly(shown)) return 'yearly';
  if (isHalfYearly(shown)) return 'half-yearly';
  return parseOpening(shown, exact, thisYear) === REMOVE ? REMOVE : message('not-a-period');
};

const parseUsualCredit: Parser = (shown, exact, thisYear) => {
  const days = parseDays(shown, exact, thisYear);
  return typeof days === 'string' && Number(days) <= 0 ? message('not-a-usual-credit') : days;
};

export const leaveTypes: RecordKind = {
  columns: [
    column('code', parseCode),
    column('name', parseText),
    column('allows_half_day', parseFlag, { whenEmpty: 'false' }),
    column('max_days_per_application', parseMaximum, optional('')),
    column('carries_forward', parseFlag, optional('')),
    column('carry_limit', parseCarryLimit, optional('')),
    column('counts_holidays', parseFlag, optional('true')),
    column('needs_balance', parseFlag, optional('true')),
    column('charged_to', orNothing(parseCode), optional('')),
    column('charge_rate', parseRate, optional('1')),
    column('offered', parseFlag, optional('true')),
    column('name_hi', orNothing(parseText), optional('')),
    column('credited', orNothing(parseCredited), optional(null)),
    column('credit_days', orNothing(parseUsualCredit), optional('')),
    column('enters_book', parseFlag, optional('')),
  ],
};
