import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDate } from '../../src/import/rows/dates.js';
import { parseCode, parseMaximum, parseOpening, parseYear } from '../../src/import/rows/values.js';
import { cause } from './files.js';

test.each([
  ...['2020-01-05', '05/01/2020', '5-1-2020', '05.01.2020', '5 Jan 2020', '05-Jan-2020', '2020/1/5'],
  ...[
    '5th January, 2020',
    'Jan 5, 2020',
    '05JAN2020',
    '०५/०१/२०२०',
    '2020-01-05 00:00:00',
    '05/01/2020 11:30 PM',
  ],
  '2020-01-05T00:00:00.000Z',
])('%s is 5 January 2020', (text) => {
  expect(parseDate(text, undefined)).toBe('2020-01-05');
});

test.each([
  ['05/01/20', 'two-digit year'],
  ['5-Jan-20', 'two-digit year'],
  ['01/25/2020', 'month-first'],
  ['29/02/2027', 'no such date'],
  ['2027-13-01', 'no such date'],
  ['5 Janvier 2020', 'no such date'],
  ['01/01/0202', 'from 1900'],
  ['43835', 'Format the column as Date'],
  ['January 2020', 'Write a date'],
  ['2020-01-04T18:30:00Z', 'Write a date'],
])('the date %s is refused: %s', (text, words) => {
  expect(parseDate(text, undefined)).toMatchObject(cause(words));
});

test('every date is read day before month', () => {
  const anyDate = fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(anyDate, fc.constantFrom('2-digit', 'numeric', 'short', 'long'), (date, month) => {
      const written = date.toLocaleDateString('en-GB', {
        timeZone: 'UTC',
        day: 'numeric',
        month,
        year: 'numeric',
      });
      expect(parseDate(written, undefined)).toBe(date.toISOString().slice(0, 10));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['30', '30.0'],
  ['7,5', '7.5'],
  ['7.50', '7.5'],
  ['.5', '0.5'],
  ['0', '0.0'],
  ['१२', '12.0'],
])('the opening %s is %s days', (text, days) => {
  expect(parseOpening(text, undefined)).toBe(days);
});

test.each(
  [
    [parseOpening, '7.25', 'finer than a tenth'],
    [parseOpening, '1,200', 'thousands or decimals'],
    [parseOpening, '-3', 'negative'],
    [parseOpening, '10000', 'at most'],
    [parseOpening, '1e2', 'Write a number'],
    [parseOpening, '-', 'Write a number'],
    [parseYear, '27', 'four digits'],
    [parseYear, '2026-27', 'one calendar year'],
    [parseMaximum, '0', 'empty for no limit'],
    [parseMaximum, '2.5', 'whole number'],
    [parseCode, '1.23457E+15', 'spreadsheet'],
    [parseCode, '1,23457E+15', 'spreadsheet'],
    [parseCode, '4512.0', 'spreadsheet'],
    [parseCode, '1,04,512', 'spreadsheet'],
    [parseCode, '\u200b', 'visible text'],
    [parseCode, 'A'.repeat(65), 'at most 64'],
  ].map(([parse, text, words]) => ({ parse: parse as any, text, words: words as string })),
)('$text is refused: $words', ({ parse, text, words }) => {
  expect(parse(text, undefined)).toMatchObject(cause(words));
});

test.each(['004512', '12E345', 'HP/RD 12.4', 'क-12'])('the code %s is kept as written', (code) => {
  expect(parseCode(code, undefined)).toBe(code);
});
