import { beforeEach, expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { BASE, BOOK, cause, EMPLOYEES, lines, OPENINGS, person, TYPES, useImports } from './files.js';

const SUBJECTS = `${EMPLOYEES},auth_subject`;

/** The rows of a file, and its one fault: row, column, value and words of the cause. */
const REFUSALS: Record<string, [string[], number, string, string, string]> = {
  'an ambiguous two-digit year': [
    [BOOK, '007,leave,EL,05/01/45,'],
    2,
    'from_date',
    '05/01/45',
    'two-digit year',
  ],
  'a month-first column': [
    [BOOK, '007,leave,EL,01/05/2020,', '007,leave,EL,01/25/2020,'],
    3,
    'from_date',
    '01/25/2020',
    'month-first',
  ],
  'an end before its start': [
    [BOOK, '007,leave,EL,05/01/2020,04/01/2020'],
    2,
    'to_date',
    '04/01/2020',
    'before from_date',
  ],
  'a code in scientific notation': [
    [EMPLOYEES, person('1.23457E+15')],
    2,
    'employee_code',
    '1.23457E+15',
    'spreadsheet',
  ],
  'a new code that lost its zeros': [
    [EMPLOYEES, person('7')],
    2,
    'employee_code',
    '7',
    'stored 007 only by leading zeros',
  ],
  'a new code with more zeros': [[EMPLOYEES, person('0007')], 2, 'employee_code', '0007', 'leading zeros'],
  'employees that disagree': [
    [EMPLOYEES, person('A1'), '', 'a1,Person A1,Driver,Almora,Agriculture'],
    4,
    'designation',
    'Driver',
    'row 2, which has "Clerk"',
  ],
  'leave types that disagree': [
    [TYPES, 'CL,Casual,yes', 'cl,Casual,no'],
    3,
    'allows_half_day',
    'false',
    'disagrees with row 2',
  ],
  'openings that disagree': [
    [OPENINGS, '007,EL,2027,30', '007,el,2027,"30,0"', '007,EL,2027,31.5'],
    4,
    'opening',
    '31.5',
    'disagrees with row 2',
  ],
  'an auth_subject used twice': [
    [SUBJECTS, person('A1', 'same'), person('B2', 'SAME')],
    3,
    'auth_subject',
    'SAME',
    'employee A1 has it too',
  ],
  "a stored employee's auth_subject": [
    [SUBJECTS, person('A1', '007')],
    2,
    'auth_subject',
    '007',
    'employee 007 has it too',
  ],
  'an unknown officer': [
    [`${EMPLOYEES},reporting_officer_code`, person('A1', 'B2')],
    2,
    'reporting_officer_code',
    'B2',
    'Unknown officer',
  ],
  'an opening of an unknown employee': [
    [OPENINGS, '008,EL,2027,30'],
    2,
    'employee_code',
    '008',
    'Unknown employee',
  ],
  'an entry of an unknown employee': [
    [BOOK, '7,leave,EL,,'],
    2,
    'employee_code',
    '7',
    'differs from 007 only by leading zeros',
  ],
  'an unknown type': [[OPENINGS, '007,PL,2027,30'], 2, 'leave_type', 'PL', 'known codes are EL'],
  'an unknown section': [[BOOK, '007,awards,Medal,,'], 2, 'section', 'awards', 'Unknown section'],
  'an opening finer than a tenth': [
    [OPENINGS, '007,EL,2027,7.25'],
    2,
    'opening',
    '7.25',
    'finer than a tenth',
  ],
  'an empty opening, which is not 0': [[OPENINGS, '007,EL,2027,'], 2, 'opening', '', 'empty'],
  'a negative opening': [[OPENINGS, '007,EL,2027,-3'], 2, 'opening', '-3', 'negative'],
  'an empty code': [[EMPLOYEES, person('')], 2, 'employee_code', '', 'empty'],
  'an empty title': [[BOOK, '007,leave, ,,'], 2, 'title', '', 'empty'],
  'a failed look-up': [[`${BOOK},Pay`, '007,salary,May,,,#N/A'], 2, 'Pay', '#N/A', 'spreadsheet error'],
};

describeOnBoth('refusing', (context) => {
  const { load, refuse } = useImports(context);
  beforeEach(async () => void (await load(BASE)));

  test.each(Object.entries(REFUSALS))('%s', async (_, [rows, row, column, value, words]) => {
    const files = { 'a.csv': lines(...rows), 'sound.csv': lines(EMPLOYEES, person('Z9')) };
    expect(await refuse(files, { replace: true })).toMatchObject([
      cause(words, { file: 'a.csv', sheet: null, row, column, value }),
    ]);
  });

  test('a disagreement between files names both', async () => {
    expect(
      await refuse({
        'a.csv': lines(OPENINGS, '007,EL,2027,30'),
        'b.csv': lines(OPENINGS, '007,EL,2027,45'),
      }),
    ).toMatchObject([cause(/row 2 of .*a\.csv/, { file: 'b.csv', row: 2 })]);
  });
});
