import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { BASE, BOOK, cause, EMPLOYEES, OPENINGS, person, TYPES, useImports } from './files.js';
import { dateCell, declareSize, workbook, type Cell } from './workbooks.js';

const row = (text: string): Cell[] => text.split(',');
const SHEET = 'xl/worksheets/sheet0.xml';
const onePerson = () => workbook({ People: [row(EMPLOYEES), row(person('1'))] });
const withSheet = (xml: string) => workbook({ People: [] }, { parts: { [SHEET]: xml } });

describeOnBoth('workbooks', (context) => {
  const { load, refuse, stored } = useImports(context);

  test('each sheet is a table, with number, flag and date cells', async () => {
    const code = { value: 4512, format: '000000' };
    await load({
      'office.xlsx': workbook({
        Book: [
          ['Service book'],
          [],
          row(BOOK),
          [code, 'leave', 'Earned Leave', dateCell('2020-01-05'), dateCell('2020-02-01T18:00Z', 'mm/dd/yy')],
        ],
        Unused: [],
        People: [
          row(`${EMPLOYEES},active`),
          [code, ...row('रमेश,Clerk,Almora,R&D'), false],
          [123456789012345, ...row('Asha,Clerk,Almora,R&D'), true],
        ],
        Types: [row(TYPES), ['EL', 'Earned Leave', 0]],
        Openings: [
          row(OPENINGS),
          ['004512', 'EL', { value: 2027, format: 3 }, { value: 7.499999999999999, format: 1 }],
        ],
      }),
    });
    expect(await stored()).toMatchObject({
      employees: [
        { code: '004512', name: 'रमेश', department: 'R&D', active: false },
        { code: '123456789012345', active: true },
      ],
      openings: [{ code: '004512', year: 2027, opening: 7.5 }],
      entries: [{ from: '2020-01-05', to: '2020-02-01' }],
    });
  });

  test('titles and details are what the spreadsheet shows', async () => {
    const details: Record<string, [Cell, string]> = {
      Pay: [{ value: 138100, format: '[>=100000]"₹"##\\,##\\,##0;"₹"##,##0' }, '₹1,38,100'],
      Arrears: [{ value: 1234567.5, format: 7 }, '₹12,34,567.50'],
      Fund: [{ value: 4500, format: 44 }, '₹4,500.00'],
      Drawn: [{ value: 45092, format: 30 }, '15-06-2023'],
      Booked: [{ value: 45092, format: 57 }, '15-06-2023'],
      Rate: [{ value: 0.45, format: 9 }, '45%'],
      Sum: [{ xml: '<c><f>0.1+0.2</f><v>0.30000000000000004</v></c>' }, '0.3'],
      Account: [123456789012, '123456789012'],
      Paid: [dateCell('2026-12-01'), '01-12-2026'],
      Order: [{ xml: '<c t="inlineStr"><v>7</v><is><t>007</t></is></c>' }, '007'],
      Note: [
        {
          xml: '<c t="inlineStr"><is><r><t>One_x000D_\n</t></r><r><t>two</t></r><rPh><t>guide</t></rPh></is></c>',
        },
        'One\ntwo',
      ],
    };
    const cells = Object.values(details).map(([cell]) => cell);
    const title = dateCell('2026-11-01', 'mmmm yyyy');
    await load({
      ...BASE,
      'a.xlsx': workbook({
        Pay: [
          [...row(BOOK), ...Object.keys(details)],
          ['007', 'salary', title, null, null, ...cells],
        ],
      }),
    });
    const [entry] = (await stored()).entries;
    expect(entry.title).toBe('November 2026');
    expect(Object.values(JSON.parse(entry.details))).toEqual(
      Object.values(details).map(([, shown]) => shown),
    );
  });

  test('a sheet of remarks beside a table is passed over with a note, but another table is not', async () => {
    const People = [row(EMPLOYEES), row(person('1'))];
    const { notes } = await load({
      'a.xlsx': workbook({ Cover: [['Staff list'], [null, 'Ask the cashier']], People }),
    });
    expect(notes).toEqual([expect.stringContaining('sheet "Cover": not read')]);
    for (const Other of [[row('Vehicle,Driver')], [[OPENINGS], ['1,EL,2027,30']]]) {
      expect(await refuse({ 'a.xlsx': workbook({ People, Other }) })).toMatchObject([
        cause('not clear which', { sheet: 'Other' }),
      ]);
    }
  });

  test('a column that a month-first spreadsheet half converted is refused, and a merely mixed one is not', async () => {
    const swapped = [
      dateCell('2020-05-01'),
      '25/01/2020',
      dateCell('2021-02-03'),
      '13/03/2021',
      dateCell('2022-07-06'),
      '30/06/2022',
    ];
    const files = (dates: Cell[]) => ({
      ...BASE,
      'a.xlsx': workbook({ Book: [row(BOOK), ...dates.map((date) => ['007', 'leave', 'EL', date])] }),
    });
    expect(await refuse(files(swapped))).toMatchObject([
      cause('month-first', { row: 2, column: 'from_date' }),
    ]);
    expect(await load(files([...swapped, dateCell('2023-01-20')]))).toMatchObject({ added: 9 });
  });

  test('dates counted from 1904 are the same dates', async () => {
    await load({
      ...BASE,
      'a.xlsx': workbook(
        { Book: [row(BOOK), ['007', 'leave', 'EL', { value: 42373, format: 14 }]] },
        { date1904: true },
      ),
    });
    expect((await stored()).entries[0].from).toBe('2020-01-05');
  });

  test('a workbook is found wherever its archive says it is', async () => {
    const People = [row(EMPLOYEES), row(person('1'))];
    expect(await load({ 'a.xlsx': workbook({ People }, { main: 'book2.xml' }) })).toMatchObject({ added: 1 });
  });

  test.each([
    ['a figure', '<v>30<', '<v>80<'],
    ['a word', '>EL<', '>CL<'],
  ])('a workbook in which %s was corrupted is refused', async (_, saved, corrupted) => {
    const file = workbook({ Leave: [row(OPENINGS), ['007', 'EL', 2027, 30]] }, { uncompressed: true });
    file.write(corrupted, file.indexOf(saved));
    expect(await refuse({ ...BASE, 'a.xlsx': file })).toMatchObject([cause('damaged')]);
  });

  test('a cell merged down several rows belongs to each', async () => {
    const people = [
      row(`${EMPLOYEES},reporting_officer_code`),
      row(person('1', '3')),
      row(person('2')),
      row(person('3')),
    ];
    await load({ 'a.xlsx': workbook({ People: people }, { merges: ['F2:F3'] }) });
    expect((await stored()).employees.map(({ officer }) => officer)).toEqual(['3', '3', null]);
  });

  test.each<[string, Cell[], object]>([
    [
      'an opening that only looks round',
      ['007', 'EL', 2027, { value: 7.25, format: '0.0' }],
      cause('finer than a tenth of a day (7.25)'),
    ],
    ['a code too long for a number', [1234567890123456, 'EL', 2027, 1], cause('turned this code into')],
    [
      'a code turned into a date',
      [dateCell('2027-02-01', 16), 'EL', 2027, 1],
      cause('turned this code into'),
    ],
    ['a code that lost its zeros', [7, 'EL', 2027, 1], cause('differs from 007 only by leading zeros')],
    [
      'a failed formula',
      ['007', 'EL', 2027, { xml: '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>' }],
      cause('spreadsheet error'),
    ],
    [
      'a formula never worked out',
      ['007', 'EL', 2027, { xml: '<c><f>15+15</f></c>' }],
      cause('D3 has no stored result'),
    ],
  ])('%s is refused by sheet and row', async (_, cells, fault) => {
    expect(
      await refuse({ ...BASE, 'a.xlsx': workbook({ Leave: [[], row(OPENINGS), cells] }) }),
    ).toMatchObject([{ ...fault, sheet: 'Leave', row: 3 }]);
  });

  test.each([
    ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'save it as .xlsx'],
    ['another kind of archive', zipSync({ 'content.xml': new Uint8Array(1) }), 'not an .xlsx workbook'],
    [
      'a Word document',
      workbook({}, { parts: { 'xl/workbook.xml': '<document/>' } }),
      'not an .xlsx workbook',
    ],
    [
      'a binary workbook',
      workbook({}, { main: 'workbook.bin', parts: { 'xl/workbook.bin': '\0' } }),
      'not an .xlsx workbook',
    ],
    ['a workbook cut short', onePerson().subarray(0, 400), 'damaged'],
    [
      'a workbook that has lost its formats',
      workbook({ People: [[{ value: 7, format: '000' }]] }, { parts: { 'xl/styles.xml': '<styleSheet/>' } }),
      'damaged',
    ],
    ['a sheet cut short', withSheet('<worksheet><sheetData><row>'), 'damaged'],
    ['a workbook with no table', workbook({ Notes: [['Ask the cashier']] }), 'no table in it'],
    [
      'a workbook that unpacks past the limit',
      declareSize(onePerson(), SHEET, 600 * 2 ** 20),
      'more than 512 MB',
    ],
    ['a workbook that understates its size', declareSize(onePerson(), SHEET, 10), 'damaged'],
    [
      'too much distinct text',
      declareSize(onePerson(), 'xl/sharedStrings.xml', 65 * 2 ** 20),
      'more than 64 MB',
    ],
    [
      'an endless cell',
      withSheet(`<worksheet><row><c t="str"><v>${'x'.repeat(2 ** 21)}</v></c></row></worksheet>`),
      'longer than 10,000',
    ],
    ['endless nesting', withSheet('<a>'.repeat(1000)), 'damaged'],
    [
      'a cell in the far corner',
      withSheet('<worksheet><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></worksheet>'),
      'over 500 columns',
    ],
    [
      'an entity from outside',
      withSheet('<!DOCTYPE a [<!ENTITY b SYSTEM "people.csv">]><a>&b;</a>'),
      'damaged',
    ],
  ])('%s is refused', async (_, contents, words) => {
    expect(await refuse({ 'a.xls': contents })).toMatchObject([cause(words)]);
  });
});
