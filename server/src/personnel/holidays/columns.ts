import { parseHolidayDate, parseOfficeOrAll, parseText } from '@employee-records/core/typed-values';
import { column, optional, type RecordKind } from '../columns.js';

export const holidays: RecordKind = {
  columns: [
    column('date', parseHolidayDate),
    column('name', parseText),
    column('office', parseOfficeOrAll, optional('')),
  ],
};
