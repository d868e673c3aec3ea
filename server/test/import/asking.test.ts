import { beforeEach, describe, expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { answering, BOOK, cause, CREDITS, EMPLOYEES, lines, person, TYPES, useImports } from './files.js';
import { workbook, type Cell } from './workbooks.js';

const csv = (...rows: string[]) => ({ 'a.csv': lines(...rows) });
const grid = (...rows: string[]) => rows.map((row) => row.split(','));

describeOnPostgres('an import that asks', (context) => {
  const { load, refuse, stored, sql } = useImports(context);
  const column = async (query: string) => (await sql(query)).map((row) => Object.values(row).join(' '));
  const openings = async () => (await stored()).openings.map((row) => Object.values(row).join(' '));
  beforeEach(async () => {
    await load({
      'people.csv': lines(EMPLOYEES, person('007')),
      'types.csv': lines(`${TYPES},carries_forward`, 'EL,Earned Leave,no,yes', 'CL,Casual Leave,yes,no'),
    });
  });

  describe('leave taken', () => {
    test.each([
      [
        'Emp No,Type of Leave,Date,Leave From,Leave To,Number of days,Sanction Order',
        '007,EL,02/01/2027,04/01/2027,08/01/2027,5,9/27',
      ],
      ['Code,Leave Type,Date,Days availed,Order No', '007,EL,02/01/2027,5,9/27'],
      ['Code,Leave Type,Date,Days,Order No,Period', '007,EL,02/01/2027,5,9/27,4 to 8 January'],
      [
        'कर्मचारी कोड,अवकाश का प्रकार,दिनांक,दिनांक से,दिनांक तक,दिन,आदेश संख्या',
        '007,EL,02/01/2027,04/01/2027,08/01/2027,5,9/27',
      ],
      [`${CREDITS},Start Date,End Date`, '007,EL,02/01/2027,5,9/27,04/01/2027,08/01/2027'],
      ['Code,Leave Type,From,To,Days', '007,EL,04/01/2027,08/01/2027,5'],
      [`Register of leave availed\n${CREDITS}`, '007,EL,02/01/2027,5,9/27'],
      ['वर्ष में उपभोग किया गया अवकाश\nकोड,वर्ष,CL,EL', '007,2027,3,10'],
      ['Code,Leave Type,Date,Days,Order No,Reason', '007,EL,02/01/2027,5,9/27,Marriage'],
      ['Code,Leave Type,Date,Days,Order No,Remarks', '007,EL,02/01/2027,5,9/27,Availed for a marriage'],
    ])('under %j is not credited', async (header, row) => {
      expect(await refuse(csv(header, row))).toMatchObject([
        cause(/leave taken.*Record paper leave.*--table/),
      ]);
    });

    test.each([
      ['Emp Code,Name,Leave Type,Date,No. of Days,Order No', '007,Tara,EL,01/01/2027,15,9/27'],
      [
        'Code,Leave Type,Date,Days credited,Order No,From,To',
        '007,EL,01/01/2027,15,9/27,01/01/2027,30/06/2027',
      ],
      [`${CREDITS},Voucher`, '007,EL,01/01/2027,15,9/27,41'],
    ])('is not what %j holds', async (header, row) => {
      await load(csv(header, row));
      expect((await stored()).credits).toMatchObject([{ days: 15 }]);
    });

    test('is credits if the office says so', async () => {
      await load(
        csv('Code,Leave Type,Date,Days,Order No,Reason', '007,EL,02/01/2027,5,9/27,Joining time'),
        answering({ table: 'credits' }),
      );
      expect((await stored()).credits).toMatchObject([{ days: 5 }]);
    });
  });

  describe('holidays', () => {
    const names = () => column('select name from holidays order by date');

    test.each([
      ['Date,Holiday,Type', '02/03/2027,Holi,Gazetted', '03/03/2027,Other,Optional'],
      ['Date,Holiday,Remarks', '02/03/2027,Holi,', '03/03/2027,Other,R.H.', '04/03/2027,Other,½ day'],
      ['Date,Holiday,Day', '02/03/2027,Holi,Tuesday', '03/03/2027,Other (half-day),Wednesday'],
      ['दिनांक,अवकाश का नाम,टिप्पणी', '02/03/2027,Holi,सार्वजनिक अवकाश', '03/03/2027,Other,ऐच्छिक अवकाश'],
      ['Holiday,Date', 'Holi,02/03/2027', 'Optional holidays,', 'Other,03/03/2027'],
      [
        'क्र.,पर्व,दिनांक',
        'निर्बंधित अवकाश,,',
        'मार्च,,',
        '1,Other,03/03/2027',
        'राजपत्रित अवकाश,,',
        '1,Holi,02/03/2027',
      ],
      [
        'Gazetted and restricted holidays',
        'Date,Holiday,Category',
        '02/03/2027,Holi,GH',
        '03/03/2027,Other,RH',
      ],
      ['No,Holiday,Date', '1,Holi,02/03/2027', 'Part II,Restricted,', '1,Other,03/03/2027'],
      ['No,Holiday,Date', '1,Holi,02/03/2027', 'No,Restricted Holiday,Date', '1,Other,03/03/2027'],
    ])('that are not closed days are left out and named: %s %s %s', async (...rows) => {
      const { notes } = await load(csv(...rows));
      expect(await names()).toEqual(['Holi']);
      expect(notes).toContainEqual(expect.stringMatching(/left out.*Other/));
    });

    test("are left out by a sheet's name or title", async () => {
      const [header, holi, other] = grid('Date,Holiday', '02/03/2027,Holi', '03/03/2027,Other');
      await load({
        'a.xlsx': workbook({
          One: [header, holi],
          RH: [header, other],
          Three: [['वैकल्पिक अवकाश 2027'], header, other],
        }),
      });
      expect(await names()).toEqual(['Holi']);
    });

    test.each([
      ['For women employees', 'Date,Holiday,Remarks', '03/03/2027,Other,For women employees'],
      ['B', 'Date,Holiday,Category', '03/03/2027,Other,B'],
      ['0.5', 'Date,Holiday,Days', '03/03/2027,Other,0.5'],
      ['Other*', 'Date,Holiday', '03/03/2027,Other*'],
      ['Annexure II', 'No,Date,Holiday', 'Annexure II,,', '1,03/03/2027,Other'],
      ['Public and optional holidays', 'Public and optional holidays', 'Date,Holiday', '03/03/2027,Other'],
    ])('marked %j are asked about', async (mark, ...rows) => {
      expect(await refuse(csv(...rows))).toMatchObject([cause(`--mark "${mark}=closed"`)]);
      await load(csv(...rows), answering({ marks: { [mark]: 'open' } }));
      expect(await names()).toEqual([]);
      await load(csv(...rows), answering({ marks: { [mark]: 'closed' } }));
      expect(await names()).toHaveLength(1);
    });

    test('load beside a serial number that has no heading', async () => {
      await load(csv(',Date,Festival', "1.,08/03/2027,Women's Day", '2.,10/03/2027,Id-ul-Fitr (Ramzan)'));
      expect(await names()).toHaveLength(2);
    });

    test('with no header lose no row, whatever is mapped', async () => {
      const files = csv('List for the year', '02/03/2027,Holi', '10/03/2027,Id');
      const byFirstRow = answering({
        columns: [
          ['02/03/2027', 'date'],
          ['Holi', 'name'],
        ],
      });
      for (const options of [{}, byFirstRow])
        expect(await refuse(files, options)).toMatchObject([cause('header row is missing')]);
      await load(
        files,
        answering({
          columns: [
            ['#1', 'date'],
            ['#2', 'name'],
          ],
        }),
      );
      expect(await names()).toEqual(['Holi', 'Id']);
    });
  });

  describe('people who have left', () => {
    const active = () =>
      column(`select employee_code from employees where active and employee_code <> '007'`);
    const staff = (headings: string, leaver: string, serving: string) =>
      csv(`${EMPLOYEES},${headings}`, person('501', leaver), person('502', serving));

    test.each([
      ['Whether retired', 'Yes', 'No'],
      ['सेवानिवृत्त', 'हाँ', ''],
      ['Exit Date', '30/06/2019', '-'],
      ['Resigned,Last working day', '0,30/06/2019', '0,'],
    ])('are known by %s', async (...cells) => {
      await load(staff(...(cells as [string, string, string])));
      expect(await active()).toEqual(['502']);
    });

    test.each(['Date of Retirement', 'Retired', 'सेवानिवृत्ति तिथि', 'DOR', 'End of service'])(
      'are asked about when %s has passed',
      async (heading) => {
        const files = staff(heading, '30/06/2019', '30/06/2040');
        expect(await refuse(files)).toMatchObject([cause(`--column "${heading}=left_on"`, { row: 2 })]);
        await load(files, answering({ columns: [[heading, 'left_on']] }));
        expect(await active()).toEqual(['502']);
      },
    );

    test('are asked about when a remark says so, and the others stay as they are', async () => {
      await load(csv(`${EMPLOYEES},active`, person('502', 'no')));
      const files = staff('Remarks', 'Expired on 3.4.2021', 'On deputation');
      expect(await refuse(files)).toMatchObject([cause('--mark "Expired=left"')]);
      await load(files, { ...answering({ marks: { expired: 'left' } }), overwrite: true });
      expect(await active()).toEqual([]);
    });

    test.each([
      ['Currently working', 'No', 'Yes'],
      ['Ex-employee', 'Y', 'N'],
      ['Year of retirement', '2015', '2040'],
    ])('are not left active under %s', async (...cells) => {
      expect(await refuse(staff(...(cells as [string, string, string])))).toMatchObject([
        cause(`--column "${cells[0]}=`),
      ]);
    });

    test('a date of joining, and of a retirement to come, are passed over and named', async () => {
      const { notes } = await load(staff('Date of Joining,Date of Retirement', '01/07/2009,30/06/2040', ','));
      expect(await column('select count(joined_on) + count(left_on) from employees')).toEqual(['0']);
      expect(notes.join()).toMatch(/"Date of Joining=joined_on".*"Date of Retirement=left_on"/);
    });
  });

  describe('a staff list', () => {
    test.each(['Code,Name\n007,Tara Devi', 'क्र.,कर्मचारी कोड,नाम\n1,007,Tara Devi'])(
      'needs only the code and what changes: %j',
      async (text) => {
        await load(csv(text));
        expect((await stored()).employees).toMatchObject([{ name: 'Tara Devi', designation: 'Clerk' }]);
      },
    );

    test('of codes and last days retires people', async () => {
      await load(csv('employee_code,left_on', '007,31/01/2027'));
      expect((await stored()).employees).toMatchObject([{ active: false }]);
    });

    test('is not assumed of any sheet with codes and names', async () => {
      expect(await refuse(csv('Code,Name,Basic Pay', '007,T. Devi,25500'))).toMatchObject([cause('--table')]);
    });

    test.each([
      ['Position', '3'],
      ['Rank', '2nd'],
      ['पद', '१'],
    ])('has no designation under %s if it holds %s', async (heading, cell) => {
      const files = csv(`Code,Name,Office,Department,${heading}`, `501,Tara,Theog,Revenue,${cell}`);
      expect(await refuse(files)).toMatchObject([cause('--set "designation=')]);
      await load(csv(`Code,Name,Office,Department,${heading}`, '501,Tara,Theog,Police,Constable'));
    });

    test('with balances asks for what new people lack and for the year, together', async () => {
      const files = csv('कोड,नाम,पदनाम,कार्यालय,अर्जित अवकाश,CL', '501,Tara,Patwari,Theog,120,8');
      expect((await refuse(files)).map(({ code }) => code).sort()).toEqual(['needs-year', 'new-people-lack']);
      await load(files, answering({ values: { department: 'Revenue', year: '2027' } }));
      expect(await openings()).toEqual(['501 CL 2027 8', '501 EL 2027 120']);
    });

    test('that is there for its balances renames nobody', async () => {
      await load(csv('Code,Name,Designation,Year,EL', '007,Smt. P.,Clk.,2027,30'));
      expect((await stored()).employees).toMatchObject([{ name: 'Person 007' }]);
    });
  });

  describe('answers', () => {
    test('say which table a sheet is, and which column is the opening', async () => {
      const files = csv('Code,Leave Type,Allotted,Valid From,Valid To', '007,CL,12,01/01/2027,31/12/2027');
      expect(await refuse(files)).toMatchObject([cause(/not clear which.*--table.*--column/)]);
      expect(await refuse(files, answering({ table: 'openings' }))).toMatchObject([
        cause(/lacks opening, year.*"Allotted"/),
      ]);
      await load(
        files,
        answering({ table: 'openings', columns: [['Allotted', 'opening']], values: { year: '2027' } }),
      );
      expect(await openings()).toEqual(['007 CL 2027 12']);
    });

    test('leave out a sheet that is about something else', async () => {
      const files = {
        'a.xlsx': workbook({
          Staff: grid(EMPLOYEES, person('501')),
          Phones: grid('Room,Extension', 'Accounts,21'),
        }),
      };
      expect(await refuse(files)).toMatchObject([cause('--table "a.xlsx:Phones=ignore"')]);
      for (const of of ['a.xlsx:Phones', 'Phones']) await load(files, answering({ of, table: 'ignore' }));
      expect(await refuse(files, answering({ of: 'Fones', table: 'ignore' }))).toContainEqual(
        expect.objectContaining(cause('named "Fones"')),
      );
    });

    test('name the header among titles, and columns by their places', async () => {
      const files = csv('Staff,of,the,tehsil', 'A,B,C,D', '501,Tara,Patwari,Theog');
      const columns = ['employee_code', 'name', 'designation', 'office'].map(
        (name, at) => [`#${at + 1}`, name] as [string, string],
      );
      await load(files, answering({ headerRow: 2, columns, values: { department: 'Revenue' } }));
      expect((await stored()).employees).toMatchObject([{}, { code: '501', office: 'Theog' }]);
    });

    test('a value is checked once, and must be for one table', async () => {
      expect(
        await refuse(csv('Code,CL', '007,1', '007,1'), answering({ values: { year: 'this' } })),
      ).toMatchObject([cause('four digits', { value: 'this' })]);
      const files = {
        'a.csv': lines('Code,Name,Designation,Department', '501,Tara,Patwari,Revenue'),
        'b.csv': lines('Date,Holiday', '02/03/2027,Holi'),
      };
      expect(await refuse(files, answering({ values: { office: 'Theog' } }))).toMatchObject([
        cause('--set "SHEET:office='),
      ]);
      await load(files, answering({ of: 'a.csv', values: { office: 'Theog' } }));
      expect((await stored()).holidays).toMatchObject([{ office: null }]);
    });
  });

  describe('a legacy font', () => {
    const withName = (name: Cell, code: Cell = '501', more: Cell = null) => ({
      'a.xlsx': workbook({
        Staff: [
          [...EMPLOYEES.split(','), 'Village'],
          [code, name, 'Clerk', 'Theog', 'Revenue', more],
        ],
      }),
    });
    const runs = (font: string) => ({
      xml: `<c t="inlineStr"><is><r><t>1. </t></r><r><rPr><rFont val="${font}"/></rPr><t>lhrk nsoh</t></r></is></c>`,
    });

    test.each(['Kruti Dev 016', 'DevLys 010', 'Walkman-Chanakya-905', 'Shusha02', 'DV-TTSurekh'])(
      '%s is refused by name',
      async (font) => {
        for (const name of [{ text: 'lhrk nsoh', font }, runs(font)])
          expect(await refuse(withName(name))).toMatchObject([cause(font, { row: 2, column: 'name' })]);
      },
    );

    test('is harmless for digits, for Unicode, and in a column that is not read', async () => {
      const inFont = (text: string) => ({ text, font: 'Kruti Dev 010' });
      await load(withName(inFont('सीता देवी'), inFont('501'), inFont('fBvksx')));
    });

    test('is named when the headings are in it', async () => {
      const Staff = grid('dksM,uke,in', '501,lhrk,fyfid').map((row) =>
        row.map((text) => ({ text, font: 'DevLys 020' })),
      );
      expect(await refuse({ 'a.xlsx': workbook({ Staff }) })).toMatchObject([cause('DevLys 020')]);
    });
  });

  describe('what a row expands to', () => {
    const labels = Array.from({ length: 90 }, (_, index) => `Detail ${index}`);
    const long = labels.map(() => 'x'.repeat(10_000));
    const rows = (cells: string[]) =>
      Array.from({ length: 700 }, (_, index) => ['007', 'salary', `Pay ${index}`, '', '', ...cells]);
    const header = [...BOOK.split(','), ...labels];
    const first = ['007', 'salary', 'Pay', '', '', ...long];
    const letters = [...'FGHIJKLMNOPQRSTUVWXYZ'];

    test.each([
      ['ditto marks', () => lines(...[header, first, ...rows(labels.map(() => 'do'))].map(String))],
      ['shared strings', () => workbook({ Book: [header, ...rows(long.slice(0, 20))] })],
      [
        'merged cells',
        () =>
          workbook(
            { Book: [header, first, ...rows([])] },
            { merges: letters.map((at) => `${at}2:${at}702`) },
          ),
      ],
    ])('is limited for %s', async (_, file) => {
      expect(await refuse({ 'a.csv': file() })).toContainEqual(
        expect.objectContaining({ code: 'large-expansion' }),
      );
    });
  });
});
