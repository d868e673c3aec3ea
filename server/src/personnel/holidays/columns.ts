import {
  orNothing,
  parseHolidayDate,
  parseOfficeOrAll,
  parseOpening,
  parseText,
  REMOVE,
  type Parser,
} from '@employee-records/core/typed-values';
import { column, optional, type RecordKind } from '../columns.js';

/** As with an opening, the word `remove` in place of the name takes the holiday off the list. */
const parseName: Parser = (shown, exact, thisYear) =>
  parseOpening(shown, exact, thisYear) === REMOVE ? REMOVE : parseText(shown);

export const holidays: RecordKind = {
  columns: [
    column('date', parseHolidayDate),
    column('name', parseName),
    column('office', parseOfficeOrAll, optional('')),
    column('name_hi', orNothing(parseText), optional('')),
  ],
};
