import { IMPORT_TABLES } from '@employee-records/core/import-messages';
import { beforeEach, expect, test } from 'vitest';
import { templateOf } from '../../src/import/import.js';
import { describeOnPostgres } from '../support/databases.js';
import { answering, BASE, cause, EMPLOYEES, lines, person, TYPES, useImports } from './files.js';
import { workbook } from './workbooks.js';

const TARA = '501,Tara Devi,Patwari,Theog,Revenue';
const tara = {
  code: '501',
  name: 'Tara Devi',
  designation: 'Patwari',
  office: 'Theog',
  department: 'Revenue',
};
const csv = (...rows: string[]) => ({ 'a.csv': lines(...rows) });
const grid = (...rows: string[]) => rows.map((row) => row.split(','));

describeOnPostgres('headings', (context) => {
  const { load, refuse, stored } = useImports(context);

  test.each([
    ['Emp. No.,Name of the Official (S/Shri),Post held,Present Place of Posting,Deptt.', TARA],
    ['eHRMS Code,Employee Name,Designation Name,Posting Office,Department Name', TARA],
    ['कार्मिक सं०,अधिकारी / कर्मचारी का नाम,पद का नाम,तैनाती स्थल,विभाग', TARA],
    ['कर्मचारी कोड / Employee Code,Name (नाम),"पदनाम\nDesignation",दफ़्तर / Office,Department विभाग', TARA],
    [
      'ID,Employee Number*,First Name,Middle Name,Last Name,Job Title,Branch,Department',
      '9,501,Tara,,Devi,Patwari,Theog,Revenue',
    ],
    ['Code,Name,Designation,Office,Department,Name (Father),Section,Title', `${TARA},Hari Ram,Accounts,Smt.`],
    [EMPLOYEES, `1,2,3,4,5\n${TARA}`],
    [EMPLOYEES, `-1,-2,-3,-4,-5\n${TARA}`],
    [EMPLOYEES, `(i),(ii),(iii),(iv),(v)\n${TARA}`],
    [EMPLOYEES, `परिचय अंक,नाम,पद,दफ़्तर,विभाग\n(१),(२),(३),(४),(५)\n${TARA}`],
    ['Employee,,Designation,Office,Department\nCode,Name,,,', TARA],
  ])('a staff list headed %j, above %j', async (header, rows) => {
    await load(csv(header, rows));
    expect((await stored()).employees).toMatchObject([tara]);
  });

  test('the report says how each heading was read', async () => {
    const { read, notes } = await load(
      csv('Sl. No.,Emp Code,नाम,Designation,Office,Department', `1,${TARA}`),
    );
    expect(read[0].headings.map(({ readAs }) => readAs)).toEqual(['ignore', ...EMPLOYEES.split(',')]);
    expect(notes.join()).toMatch(/"Emp Code" → employee_code, "नाम" → name\..*ignored: "Sl. No."/);
  });

  test('unknown headings are listed, and can be mapped', async () => {
    const files = csv('GPF No.;Name;Cadre;Unit;Office', TARA.replaceAll(',', ';'));
    expect(await refuse(files)).toMatchObject([
      cause(
        /Employees, but lacks employee_code, designation, department.*"GPF No.", "Cadre", "Unit".*--column/,
      ),
    ]);
    const columns = Object.entries({
      'gpf no': 'employee_code',
      Cadre: 'designation',
      Unit: 'office',
      Office: 'department',
    });
    await load(files, answering({ columns }));
    expect((await stored()).employees).toMatchObject([tara]);
    expect(await refuse(files, answering({ columns: [...columns, ['Name', 'nmae']] }))).toMatchObject([
      cause('"nmae" is neither'),
    ]);
  });

  test('two headings with an equal claim are refused until one is passed over', async () => {
    const files = csv('Emp Code,Name,Designation,Office,Department,Staff No', `${TARA},77`);
    expect(await refuse(files)).toMatchObject([
      cause('Both "Emp Code" and "Staff No" could be employee_code'),
    ]);
    await load(files, answering({ columns: [['Staff No', 'ignore']] }));
    expect((await stored()).employees).toMatchObject([tara]);
  });

  test.each([
    ['Name,Date,In,Out', 'Tara Devi,01/03/2027,9,5'],
    ['Emp Code,Name,Date', '501,Tara Devi,01/03/2027'],
    ['Date,Name,Venue', '14/01/2027,Review meeting,Theog'],
  ])('a sheet headed %s is not taken for holidays', async (header, row) => {
    expect(await refuse(csv(header, row))).toMatchObject([cause('--table', { row: 1 })]);
  });

  test('headings merged down two rows are one header', async () => {
    const merges = [...'BCDE'].map((column) => `${column}1:${column}2`);
    await load({ 'a.xlsx': workbook({ Staff: grid(EMPLOYEES, 'कोड', TARA) }, { merges }) });
    expect((await stored()).employees).toMatchObject([tara]);
  });

  const SPANNING = [
    'Pay register',
    'Code,Section,Title,अवधि,,Pay,',
    ',,,से,तक,Basic,Net',
    '007,salary,May,01/05/2026,31/05/2026,100,90',
  ];

  test.each([
    ['text', lines(...SPANNING)],
    [
      'a workbook',
      workbook({ Pay: grid(...SPANNING) }, { merges: ['A2:A3', 'B2:B3', 'C2:C3', 'D2:E2', 'F2:G2'] }),
    ],
  ])('in %s, a heading over two columns is part of both', async (_, file) => {
    await load({ ...BASE, 'a.csv': file });
    expect((await stored()).entries).toMatchObject([
      { from: '2026-05-01', to: '2026-05-31', details: '{"Pay Basic":"100","Pay Net":"90"}' },
    ]);
  });

  test.each([
    'From,To',
    'Start Date,End Date',
    'w.e.f.,Upto',
    'दिनांक से,दिनांक तक',
    'From (dd/mm/yyyy),To (dd/mm/yyyy)',
  ])("%s are an entry's dates", async (headings) => {
    await load({
      ...BASE,
      ...csv(`employee_code,section,title,${headings}`, '007,service,Clerk,01/07/2009,30/06/2019'),
    });
    expect((await stored()).entries).toMatchObject([{ from: '2009-07-01', to: '2019-06-30', details: '{}' }]);
  });

  test('From and To stay details when they hold places or amounts', async () => {
    const { notes } = await load({
      ...BASE,
      ...csv(
        'employee_code,section,title,From,To',
        '007,service,Transfer,Theog,Rohru',
        '007,service,Increment,25500,26300',
      ),
    });
    expect((await stored()).entries[0]).toMatchObject({
      from: null,
      details: '{"From":"Theog","To":"Rohru"}',
    });
    expect(notes).toContainEqual(expect.stringContaining('hold no dates: "From", "To"'));
  });

  test('entries once stored with their dates as details are not stored a second time', async () => {
    const files = csv('employee_code,section,title,From', '007,service,Clerk,01/07/2009');
    await load({ ...BASE, ...files }, answering({ columns: [['From', 'detail']] }));
    expect(await refuse(files)).toMatchObject([cause(/without dates.*--replace/)]);
    await load(files, { replace: true });
    expect((await stored()).entries).toMatchObject([{ from: '2009-07-01', details: '{}' }]);
  });

  test('each template is read as its own table', async () => {
    const { read, notes } = await load(
      Object.fromEntries(IMPORT_TABLES.map((id, index) => [`${index}.csv`, templateOf(id)])),
    );
    expect([read.map(({ tableId }) => tableId), notes]).toEqual([IMPORT_TABLES, []]);
  });
});

describeOnPostgres('a column for each leave type', (context) => {
  const { load, refuse, stored } = useImports(context);
  const openings = async () => (await stored()).openings.map((row) => Object.values(row).join(' '));
  const types = { 'types-read-last.csv': lines(TYPES, 'CL,Casual Leave,yes', 'HPL,Half Pay Leave,no') };
  beforeEach(async () => void (await load(BASE)));

  test.each([
    'Code,Name,Year,CL,EL,HPL',
    'Code,Name,Year,C.L. (days),Earned Leave Balance as on 01.01.2027,Opening H.P.L.',
    'कोड,नाम,वर्ष,आकस्मिक अवकाश,उपार्जित अवकाश,अर्द्ध वेतन अवकाश',
    'Code,Name,Year,Leave balance,,\n,,,CL,EL,HPL',
  ])('%j gives an opening for each figure', async (header) => {
    await load({ ...types, ...csv(header, '007,Tara,2027,Nil,30,-', '-,Vacant,2027,,,', 'Total,,,0,30,') });
    expect(await openings()).toEqual(['007 CL 2027 0', '007 EL 2027 30']);
  });

  test.each([
    ['Code,Name,Designation,EL', '007,Tara,Patwari,30'],
    ['Code,Leave Type,Opening Balance', '007,earned,30'],
  ])('%s asks for the year', async (header, row) => {
    expect(await refuse(csv(header, row))).toMatchObject([cause('Add --year')]);
    await load(csv(header, row), answering({ values: { year: '2026' } }));
    expect(await openings()).toEqual(['007 EL 2026 30']);
  });

  test('a staff list that also has balances gives both, once its year is known', async () => {
    const files = csv(`${EMPLOYEES},EL`, person('008', '12'));
    expect(await refuse(files)).toMatchObject([cause('Add --year')]);
    expect(await load(files, answering({ values: { year: '2027' } }))).toMatchObject({ added: 2 });
    expect(await openings()).toEqual(['008 EL 2027 12']);
  });

  test.each([
    ['Code,Year,Leave availed,\n,,CL,EL', '007,2027,3,10'],
    ['Code,Year,Date,Order No.,EL', '007,2027,01/07/2027,12/2027,15'],
  ])('the figures under %j are no openings', async (header, row) => {
    expect(await refuse({ ...types, ...csv(header, row) })).toMatchObject([cause('--table')]);
  });

  test.each([
    [
      'Code,Year,Leave,Opening Balance,Credited,Availed,Balance',
      '007,2027,EL,30,15,5,40',
      ['Balance', 'opening'],
    ],
    ['Code,Year,EL,,\n,,Opening,Availed,Balance', '007,2027,45,5,40', ['EL Balance', 'EL']],
  ])('the office must say which figure of the register %j counts', async (header, row, mapping) => {
    expect(await refuse(csv(header, row))).toMatchObject([cause(/unclear which figure.*Availed.*--column/)]);
    await load(csv(header, row), answering({ columns: [mapping as [string, string]] }));
    expect(await openings()).toEqual(['007 EL 2027 40']);
  });
});
