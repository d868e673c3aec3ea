import type { FaultCode, ImportFault } from '@employee-records/core/import-messages';
import { sheetId, type SheetAnswers, type ShownSheet } from '@employee-records/core/office';

/** The faults that an answer on the sheet's card settles, with no change to the file. */
const ANSWERABLE: FaultCode[] = [
  'no-header-row',
  'unknown-table',
  'two-tables',
  'leave-taken',
  'unclear-credits',
  'unclear-holidays',
  'unclear-opening',
  'missing-columns',
  'unknown-headings',
  'heading-twice',
  'column-twice',
  'near-miss',
  'needs-year',
  'new-people-lack',
  'may-be-open',
  'may-have-left',
  'past-last-day',
];

export const questionsAbout = (sheet: ShownSheet, faults: ImportFault[]): ImportFault[] =>
  faults.filter((fault) => sheetId(fault) === sheetId(sheet) && ANSWERABLE.includes(fault.code));

export const AS_ON = 'as_on';

/** A staff list lacks it only if it has balances too. */
export const lacksAsOn = ({ lacks }: ShownSheet): boolean => lacks.some(({ column }) => column === AS_ON);

/** What the desk asks before it saves, though the command line would go on without. */
export const hasOpenQuestion = (sheet: ShownSheet, { values }: SheetAnswers, asOnMatters: boolean): boolean =>
  sheet.columns.some(({ mayBe }) => mayBe) ||
  (asOnMatters && lacksAsOn(sheet) && values?.[AS_ON] === undefined);
