import { message } from '@employee-records/core/import-messages';
import {
  firstDayOf,
  lastDayOf,
  parseAsWritten,
  parseDate,
  parseEndDate,
  parseSection,
  precisionOf,
} from '@employee-records/core/typed-values';
import { column, DATE, employeeCode, optional, type RecordKind, type Reshape } from '../columns.js';

/** The detail by which an exported leave or tour is known again. */
export const APPLICATION_NUMBER = 'Application number';

/** A date may be a year or a month. It is staged as that period's first or last day, with its precision. */
const reshape: Reshape = (
  [code = null, section = null, title = null, from = null, to = null],
  details,
  refuse,
) => {
  const [first, last] = [from && firstDayOf(from), to && lastDayOf(to)];
  if (from && first && last && last < first) refuse('to_date', message('ends-before-start', { date: from }));
  return [code, section, title, first, last, precisionOf(from ?? ''), precisionOf(to ?? ''), details];
};

export const entries: RecordKind = {
  columns: [
    employeeCode,
    column('section', parseSection),
    column('title', parseAsWritten),
    column('from_date', parseDate, { ...optional(null), ...DATE }),
    column('to_date', parseEndDate, { ...optional(null), ...DATE }),
  ],
  reshaped: { columns: ['from_precision', 'to_precision', 'details'], reshape },
};
