import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { BASE, BOOK, cause, EMPLOYEES, lines, OPENINGS, person, SAMPLES, useImports } from './files.js';
import { workbook } from './workbooks.js';

type Grid = string[][];
const samples = readdirSync(SAMPLES).map((name): [string, Grid] => [
  name,
  parse(readFileSync(join(SAMPLES, name)), { bom: true }),
]);

const respell = (change: (cell: string, heading: string) => string) => (grid: Grid) =>
  stringify([grid[0], ...grid.slice(1).map((row) => row.map((cell, index) => change(cell, grid[0][index])))]);
const reheaded = (change: (heading: string) => string) => (grid: Grid) =>
  stringify([
    grid[0].map((heading) => (/^[a-z_]+$/.test(heading) ? change(heading) : heading)),
    ...grid.slice(1),
  ]);
const dates = (pattern: string) => respell((cell) => cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, pattern));

const FORMS: Record<string, (grid: Grid) => string | Buffer> = {
  semicolons: (grid) => stringify(grid, { delimiter: ';' }),
  tabs: (grid) => stringify(grid, { delimiter: '\t' }),
  "Excel's sep= line": (grid) => `sep=;\r\n${stringify(grid, { delimiter: ';' })}`,
  'UTF-8 with a mark, CRLF and every cell quoted': (grid) =>
    stringify(grid, { bom: true, record_delimiter: 'windows', quoted: true }),
  'CR line ends, and none after the last row': (grid) =>
    stringify(grid, { record_delimiter: 'mac', eof: false }),
  'UTF-16 LE': (grid) => iconv.encode(stringify(grid, { delimiter: '\t' }), 'utf-16le', { addBOM: true }),
  'UTF-16 BE': (grid) => iconv.encode(stringify(grid), 'utf-16be', { addBOM: true }),
  'headings in capitals, with spaces': reheaded(
    (heading) => ` ${heading.toUpperCase().replaceAll('_', ' ')} `,
  ),
  'title rows': (grid) => `Department of Agriculture; Almora\n"Staff list, 2027",,\n\n${stringify(grid)}`,
  'blank rows and empty columns': (grid) =>
    stringify(grid.flatMap((row) => [['', ...row, '', ''], [], ['', ' ', '']])),
  'a repeated header': (grid) => stringify([grid[0], grid[1], grid[0], ...grid.slice(2)]),
  'spaces around cells': respell((cell) => `\u00a0 ${cell} `),
  'no-break spaces in names and offices': respell((cell, heading) =>
    /^(name|office)$/.test(heading) ? cell.replaceAll(' ', '\u00a0') : cell,
  ),
  'spaces around quoted cells': (grid) => stringify(grid, { quoted: true, delimiter: ' , ' }),
  'codes and sections in another case': respell((cell, heading) =>
    heading === 'section'
      ? cell.toUpperCase()
      : /^(code|leave_type)$/.test(heading)
        ? cell.toLowerCase()
        : cell,
  ),
  'sections by their tab names': respell((cell) => (cell === 'service' ? 'Service history' : cell)),
  'codes guarded against a spreadsheet': respell((cell, heading) =>
    heading === 'employee_code' ? `="${cell}"` : cell,
  ),
  'Y and N': respell((cell) => ({ yes: 'Y', no: 'n' })[cell] ?? cell),
  'TRUE and FALSE': respell((cell) => ({ yes: 'TRUE', no: 'False' })[cell] ?? cell),
  '1 and 0': respell((cell) => ({ yes: '1', no: '0' })[cell] ?? cell),
  'a decimal comma': respell((cell, heading) =>
    heading === 'opening' ? Number(cell).toFixed(2).replace('.', ',') : cell,
  ),
  'dates with slashes': dates('$3/$2/$1'),
  'dates with dots': dates('$3.$2.$1'),
  'a workbook under any name': (grid) => workbook({ Sheet1: grid }),
};

describeOnBoth('text files', (context) => {
  const { load, refuse, stored, clear, folderOf } = useImports(context);
  let clean: unknown;

  test.each(Object.entries(FORMS))('saved with %s give the clean result', async (_, save) => {
    clean ??= await load(SAMPLES).then(stored);
    await clear();
    await load(Object.fromEntries(samples.map(([name, grid]) => [name, save(grid)])));
    expect(await stored()).toEqual(clean);
  });

  test('any text survives quoting, whatever the delimiter and wherever a read ends', async () => {
    const text = fc
      .string({ unit: fc.constantFrom(...',;\t"\'\\\n aNक्ष₹😀'), maxLength: 300, size: 'max' })
      .map((cell) => `<${cell}>`);
    for (const [seed, delimiter] of [',', ';', '\t'].entries()) {
      const values = fc.sample(text, { seed, numRuns: 400 });
      const rows = values.map((value, index) => ['007', 'salary', index + value, '', '', value]);
      await clear();
      await load({
        ...BASE,
        'book.csv': stringify([[...BOOK.split(','), 'Note'], ...rows], {
          delimiter,
          record_delimiter: ['\r\n', '\r', '\n'][seed],
          quoted_match: /\n/,
        }),
      });
      expect((await stored()).entries.map(({ title, details }) => [title, JSON.parse(details).Note])).toEqual(
        values.map((value, index) => [index + value, value]),
      );
    }
  });

  test('rows keep their numbers when a read ends between a CR and its LF', async () => {
    for (const offset of ['', ' ']) {
      const contents = `${offset}${EMPLOYEES}${'\r\n'.repeat(40_000)}${person('')}`;
      expect(await refuse({ 'a.csv': contents })).toMatchObject([{ row: 40_001 }]);
    }
  });

  test('a legacy code page is refused until it is named, which spares the files with a byte-order mark', async () => {
    const files = {
      'new.csv': lines(`\ufeff${EMPLOYEES}`, '008,रमेश,Clerk,Almora,Agriculture'),
      'old.csv': iconv.encode(
        lines(EMPLOYEES, '009,Anil D’Souza,Clerk – II,Almora,Agriculture'),
        'windows-1252',
      ),
    };
    expect(await refuse(files)).toMatchObject(
      ['name', 'designation'].map((column) =>
        cause(/lost its Hindi.*--encoding/, { file: 'old.csv', row: 2, column }),
      ),
    );
    expect(
      await refuse({ 'new.csv': files['new.csv'].slice(1) }, { encoding: 'windows-1252' }),
    ).toMatchObject([cause('read in an older code page', { column: 'name' })]);
    await load(files, { encoding: 'windows-1252' });
    expect((await stored()).employees).toMatchObject([
      { name: 'रमेश' },
      { name: 'Anil D’Souza', designation: 'Clerk – II' },
    ]);
  });

  test('Hindi and ₹ that a code page turned into question marks are noticed', async () => {
    const files = {
      ...BASE,
      'book.csv': iconv.encode(
        lines(`${BOOK},Pay`, '007,salary,वेतन पर्ची,,,₹100', '007,salary,Paid?,,,?'),
        'windows-1252',
      ),
    };
    expect(await refuse(files)).toMatchObject([
      cause('was lost', { column: 'title' }),
      cause('was lost', { column: 'Pay' }),
    ]);
    expect(await load(files, { encoding: 'utf-8' })).toMatchObject({ added: 4 });
  });

  test.each([
    ['UTF-16 without its mark', iconv.encode(lines(EMPLOYEES), 'utf-16le'), cause('without its mark')],
    ['nothing', '', cause('empty')],
    ['only blank rows', ',,\n\n', cause('empty')],
    [
      'another table',
      'Vehicle,Driver\nJeep,Ramu\n',
      cause(/not clear which.*"Vehicle", "Driver".*--table "a.csv=ignore"/),
    ],
    [
      'a column missing',
      'Title\nemployee_code,leave_type,year\n',
      cause(/Opening balances, but lacks opening/, { row: 2 }),
    ],
    ['a column twice', lines(`${OPENINGS},Opening`), cause('Two columns are headed "Opening"')],
    ['a detail twice', lines(`${BOOK},Pay,Pay`), cause('Two columns are headed "Pay"')],
    [
      'two tables in one',
      lines(`${EMPLOYEES},leave_type,year,opening`),
      cause('both Employees and Opening balances'),
    ],
    [
      'a misnamed optional column',
      lines(`${EMPLOYEES},Reporting officer name`),
      cause('may be meant as reporting_officer_code'),
    ],
    [
      'a comma outside quotation marks',
      lines(EMPLOYEES, '1,Asha,Clerk,Block Office, Theog,Revenue'),
      cause('no heading', { row: 2, value: 'Revenue' }),
    ],
    [
      'a quotation mark never closed',
      lines(EMPLOYEES, person('1'), '2,"Asha,Clerk,Theog,Revenue', person('3')),
      cause('never closed', { row: 3 }),
    ],
    [
      'a quotation mark that runs on to the next one',
      lines(EMPLOYEES, '1,Asha,Clerk,"Theog,Revenue', '2,Ravi,Clerk,"Rohru",Revenue'),
      cause('does not end with one', { row: 2 }),
    ],
    [
      'a NUL',
      lines(EMPLOYEES, '1,As\0ha,Clerk,Theog,Revenue'),
      cause('damaged character', { column: 'name' }),
    ],
    [
      'a cell past the limit',
      lines(EMPLOYEES, `1,${'क'.repeat(10_001)},Clerk,Theog,Revenue`),
      cause('10,000 characters', { value: `${'क'.repeat(80)}…` }),
    ],
    ['a row past the limit', lines(EMPLOYEES, 'x'.repeat(3_000_000)), cause('longer than 1 MB', { row: 2 })],
    [
      'a row of nothing but commas, past the limit',
      lines(EMPLOYEES, ','.repeat(3_000_000)),
      cause('longer than 1 MB'),
    ],
    [
      'too many columns',
      lines(`${BOOK},${Array.from({ length: 500 }, (_, index) => index)}`),
      cause('over 500 columns'),
    ],
    ['a web page in it', '<html><table><tr><td>employee_code', cause('save it as .xlsx')],
  ])('a file with %s is refused', async (_, contents, fault) => {
    expect(await refuse({ 'a.csv': contents })).toMatchObject([fault]);
  });

  test('a quotation mark inside a cell is text', async () => {
    await load({ 'a.csv': lines(EMPLOYEES, `1,Asha "Ashu" Rani,Clerk,5'2",Revenue`) });
    expect((await stored()).employees).toMatchObject([{ name: 'Asha "Ashu" Rani', office: `5'2"` }]);
  });

  test('a missing path, an empty folder and a file past the limit are named', async () => {
    expect(await refuse(join(folderOf(), 'gone.csv'))).toMatchObject([
      cause('no such file', { file: 'gone.csv' }),
    ]);
    expect(await refuse({})).toMatchObject([cause('The folder has no')]);
    const folder = folderOf({ 'a.csv': lines(EMPLOYEES) });
    truncateSync(join(folder, 'a.csv'), 2 ** 31 + 1);
    expect(await refuse(folder)).toMatchObject([
      cause(context.engine === 'PGlite' ? 'more than 64 MB' : 'larger than 2,048 MB'),
    ]);
  });
});
