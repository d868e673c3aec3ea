import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importWords } from '../src/import-messages/index.js';
import { parseDate, parseEndDate } from '../src/typed-values/dates.js';
import { parseCode, parseMaximum, parseOpening, parseYear } from '../src/typed-values/values.js';

const words = importWords('en', 'command-line');

const refusal = (result: any) => words.say(result);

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
  ...['2020-01-05T00:00:00.000Z', '5.1.20', '05-Jan-20', '5 जनवरी, 2020', 'Sunday, 5 January 2020'],
])('%s is 5 January 2020', (text) => {
  expect(parseDate(text, undefined, 2027)).toBe('2020-01-05');
});

test.each([
  ['05/01/29', 'two-digit year'],
  ['5-Jan-69', 'two-digit year'],
  ['01/25/2020', 'month-first'],
  ['29/02/2027', 'no such date'],
  ['2027-13-01', 'no such date'],
  ['5 Janvier 2020', 'no such date'],
  ['01/01/0202', 'from 1900'],
  ['43835', 'Format the column as Date'],
  ['Oct-26', 'ambiguous'],
  ['2006-09', 'ambiguous'],
  ['2019-20', 'ambiguous'],
  ['13/2020', 'no such date'],
  ['28/06/1905', 'shows a year as a day'],
  ['till date', 'Write a date'],
  ['2020-01-04T18:30:00Z', 'Write a date'],
])('the date %s is refused: %s', (text, cause) => {
  expect(refusal(parseDate(text, undefined, 2027))).toContain(cause);
});

test.each([
  ['17.8.86', '1986-08-17'],
  ['1/1/70', '1970-01-01'],
  ['31-12-28', '2028-12-31'],
  ['2006', '2006'],
  ...['Oct 2026', 'October, 2026', '10/2026', '2026-10', 'अक्तूबर 2026'].map((text) => [text, '2026-10']),
  ['फ़रवरी 2026', '2026-02'],
  ['Sept-86', '1986-09'],
])('in 2027, the date %s is %s', (text, date) => {
  expect(parseDate(text, undefined, 2027)).toBe(date);
});

test.each([
  ...['till date', 'TILL NOW', 'Continuing', 'Present', 'अब तक', 'वर्तमान'],
  ...[
    'N.A.',
    'n/a',
    '-',
    '—',
    'NULL',
    'लागू नहीं',
    '0000-00-00',
    '00/00/0000',
    '31/12/9999',
    '1900-01-01 00:00:00',
  ],
])('an end date of %s is none', (text) => {
  expect(parseEndDate(text, undefined, 2027)).toBe('');
});

test('every date is read day before month', () => {
  const anyDate = fc.date({ min: new Date('1906-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(anyDate, fc.constantFrom('2-digit', 'numeric', 'short', 'long'), (date, month) => {
      const written = date.toLocaleDateString('en-GB', {
        timeZone: 'UTC',
        day: 'numeric',
        month,
        year: 'numeric',
      });
      expect(parseDate(written, undefined, 2027)).toBe(date.toISOString().slice(0, 10));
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
  ['NIL', '0.0'],
  ['शून्य', '0.0'],
  ['7 ½', '7.5'],
  ['7 1/2 Days', '7.5'],
  ['½', '0.5'],
  ['1 day', '1.0'],
  ['२० दिन', '20.0'],
])('the opening %s is %s days', (text, days) => {
  expect(parseOpening(text, undefined, 2027)).toBe(days);
});

test.each(
  [
    [parseOpening, '7.25', 'finer than a tenth'],
    [parseOpening, '1,200', 'thousands or decimals'],
    [parseOpening, '3 months', 'Write a number'],
    [parseOpening, '71/2', 'Write a number'],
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
)('$text is refused: $words', ({ parse, text, words: cause }) => {
  expect(refusal(parse(text, undefined, 2027))).toContain(cause);
});

test.each(['004512', '12E345', 'HP/RD 12.4', 'क-12'])('the code %s is kept as written', (code) => {
  expect(parseCode(code, undefined, 2027)).toBe(code);
});
