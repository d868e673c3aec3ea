import { expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { BASE, BOOK, cause, EMPLOYEES, lines, OPENINGS, person, TYPES, useImports } from './files.js';
import { dateCell, workbook } from './workbooks.js';

const numbered = (...rows: string[]) => ({
  'a.csv': lines(`S.No.,${EMPLOYEES}`, `1,${person('501')}`, ...rows, `9,${person('502')}`),
});

describeOnPostgres('rows as offices write them', (context) => {
  const { load, refuse, stored, sql } = useImports(context);

  test.each([
    [
      'vacant posts',
      [
        '2,-,Vacant,Driver,Theog,Revenue',
        '3,,(Post vacant),Peon,Theog,Revenue',
        '4,,पद रिक्त,Peon,,',
        '5,VACANT,,Peon,Theog,Revenue',
      ],
    ],
    [
      'a group heading',
      [
        'Group C,,,,,',
        ',Class-3,,,,',
        ',,Ministerial Staff,,,',
        ',Tehsil Rohru,,,,',
        ',,,,Rohru,',
        ',,समूह ग,,,',
      ],
    ],
    ['a group heading', ['2,,,,,', '3,-,-,-,-,-', ',Total,2,,,', ',,कुल योग,2,,']],
    ['a group heading', [',Date: 01/03/2027,Sd/-,,,', ',,(R. K. Verma),,,', ',,Tehsildar,,,', ',,,,ह०/-,']],
  ])('rows skipped as %s: %j', async (reason, rows) => {
    const { notes } = await load(numbered(...rows));
    expect((await stored()).employees.map(({ code }) => code)).toEqual(['501', '502']);
    const skipped = notes.find((note) => note.includes(`skipped as ${reason}`));
    expect(skipped?.match(/\d+(?= \(")/g)?.map(Number)).toEqual(rows.map((_, index) => index + 3));
  });

  test('a row that may be a person is never skipped', async () => {
    const rows = [
      '2,N.A.,Meena Thakur,Peon,Theog,Revenue',
      '3,Awaited,Meena Thakur (against vacant post),Peon,Theog,Revenue',
      ',,Meena Thakur,,,',
      ',,Meena Thakur (Staff Nurse),,,',
      ',503,,,,',
      ',503 Meena Thakur,,,,',
      ',,,Staff Nurse,Block Office,Revenue',
      '6,?,Meena Thakur,Peon,Theog,Revenue',
      '7,not yet given,Meena Thakur,Peon,Theog,Revenue',
      '8,504,-,Peon,Theog,Revenue',
    ];
    const faults = await refuse(numbered(...rows));
    expect([...new Set(faults.map(({ row }) => row))]).toEqual(rows.map((_, index) => index + 3));
    expect(faults[0]).toMatchObject(cause('no employee code', { value: 'N.A.' }));
  });

  test('a ditto mark is the cell above, through other marks', async () => {
    const marks = ['-do-', '--Do--', 'do', 'Ditto', '""""', '",,"', '-वही-', 'तदैव'];
    const rows = marks.map((mark, index) => `60${index},Do,${mark},${mark},${mark}`);
    const { notes } = await load({ 'a.csv': lines(EMPLOYEES, '599,Do,Patwari,Theog,Revenue', ...rows) });
    expect(
      await sql('select name, designation, office, department, count(*) from employees group by 1, 2, 3, 4'),
    ).toEqual([{ name: 'Do', designation: 'Patwari', office: 'Theog', department: 'Revenue', count: 9 }]);
    expect(notes).toEqual([expect.stringContaining('the cell above, in rows: 3, 4, 5')]);
  });

  test('a ditto mark under a vacant post repeats that post, and one under nothing is refused', async () => {
    await load({
      'a.csv': lines(EMPLOYEES, person('501'), '-,Vacant,Driver,-do-,Revenue', '502,Hari Ram,-do-,-do-,-do-'),
    });
    expect((await stored()).employees[1]).toMatchObject({
      designation: 'Driver',
      office: 'Almora',
      department: 'Revenue',
    });
    expect(await refuse({ 'a.csv': lines(EMPLOYEES, '503,Hari Ram,-do-,Theog,Revenue') })).toMatchObject([
      cause('cell above', { row: 2 }),
    ]);
  });

  test("ditto marks repeat a book's codes, dates and details", async () => {
    const rows = [
      [...BOOK.split(','), 'Office'],
      ['007', 'service', 'Clerk', dateCell('2020-01-05'), null, 'Theog'],
      ['"', '"', 'Cashier', '"', null, '-do-'],
    ];
    await load({ ...BASE, 'a.xlsx': workbook({ Book: rows }) });
    expect((await stored()).entries[1]).toMatchObject({
      title: 'Cashier',
      from: '2020-01-05',
      details: '{"Office":"Theog"}',
    });
  });

  test('everyday words give the active mark, and no officer', async () => {
    const cells = ['Active,NA', 'Inactive,-', 'Retired,Nil', 'कार्यरत,कोई नहीं', 'सेवानिवृत्त,500'];
    await load({
      'a.csv': lines(
        `${EMPLOYEES},Status,Reports To`,
        ...cells.map((more, index) => person(`50${index}`, more)),
      ),
    });
    expect((await stored()).employees.map(({ active, officer }) => `${active} ${officer}`)).toEqual([
      'true null',
      'false null',
      'false null',
      'true null',
      'false 500',
    ]);
  });

  test('a leave type answers to its names, unless two types share one', async () => {
    const types = lines(
      `${TYPES},name_hi`,
      'ML,Maternity Leave,no,प्रसव छुट्टी',
      'S1,Special,no,',
      'S2,Special,no,',
    );
    await load({
      ...BASE,
      'b.csv': types,
      'a.csv': lines(OPENINGS, '007,E.L.,2027,2', '007,अर्जित अवकाश,2027,2', '007,प्रसव छुट्टी,2027,3'),
    });
    expect((await stored()).openings.map(({ type }) => type)).toEqual(['EL', 'ML']);
    expect(
      await refuse({ 'a.csv': lines(OPENINGS, '007,Special,2027,1', '007,Medical Leave,2027,1') }),
    ).toMatchObject([cause('Unknown leave type'), cause('Unknown leave type')]);
  });

  const periods = async () =>
    (
      await sql(
        `select concat_ws(' ', from_date, from_precision, to_date, to_precision) as period from service_book_entries order by write_order`,
      )
    ).map(({ period }) => period);

  test.each([
    ['text', lines(BOOK, '007,education,B.A.,2006,2009', '007,salary,Pay,Feb 2024,02/2024')],
    [
      'date cells',
      workbook({
        Book: [
          BOOK.split(','),
          ['007', 'education', 'B.A.', { value: 2006, format: 14 }, 2009],
          ['007', 'salary', 'Pay', dateCell('2024-02-01', 17), dateCell('2024-02-01', 'mmmm yyyy')],
        ],
      }),
    ],
  ])('years and months in %s are kept as such', async (_, file) => {
    await load({ ...BASE, 'a.csv': file });
    expect(await periods()).toEqual(['2006-01-01 year 2009-12-31 year', '2024-02-01 month 2024-02-29 month']);
    expect(await load({ 'a.csv': file })).toMatchObject({ added: 0, unchanged: 2 });
  });

  test('learning the day of a date is a correction', async () => {
    await load({ ...BASE, 'a.csv': lines(BOOK, '007,education,B.A.,2006,2009') });
    const exact = { 'a.csv': lines(BOOK, '007,education,B.A.,01/01/2006,2009') };
    expect(await refuse(exact)).toMatchObject([cause('differs in from_date')]);
    await load(exact, { overwrite: true });
    expect(await periods()).toEqual(['2006-01-01 day 2009-12-31 year']);
  });
});
