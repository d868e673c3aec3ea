import { beforeEach, expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { BASE, BOOK, cause, EMPLOYEES, lines, person, useImports } from '../import/files.js';

const book = (...rows: string[]) => ({ 'book.csv': lines(`${BOOK},Office,Pay`, ...rows) });
const CLERK = '007,service,Clerk,2016-07-18,2021-08-31,Almora,100';
const ASSISTANT = '007,service,Assistant,2021-09-01,,Almora,200';

describeOnBoth('service-book rows', (context) => {
  const { load, refuse, stored, sql } = useImports(context);
  const entries = async () => (await stored()).entries.map(({ title, to, details }) => [title, to, details]);
  beforeEach(
    async () => void (await load({ ...BASE, ...book(CLERK, ASSISTANT) }, { now: new Date('2027-01-01') })),
  );

  test('a title that differs only by a no-break space is the same entry', async () => {
    await load(book('007,service,Senior Clerk,2023-01-01,,Almora,300'));
    expect(await load(book('007,service,Senior\u00a0Clerk,2023-01-01,,Almora,300'))).toMatchObject({
      added: 0,
      changed: 0,
    });
  });

  test('new rows are added, and identical ones skipped, within the files too', async () => {
    const course = '007,training,Accounts,,,Shimla,';
    expect(await load(book(CLERK, course, course))).toMatchObject({
      added: 1,
      changed: 0,
      unchanged: 2,
      removed: 0,
    });
    expect(await entries()).toHaveLength(3);
  });

  test('details in another order, or spaced by another writer, are the same entry', async () => {
    await sql(
      `update service_book_entries set details = '{ "Office": "Almora", "Pay": "200" }' where title = 'Assistant'`,
    );
    const swapped = lines(`${BOOK},Pay,Office`, '007,service,Clerk,2016-07-18,2021-08-31,100,Almora');
    expect(await load({ 'swapped.csv': swapped, ...book(ASSISTANT) })).toMatchObject({
      added: 0,
      unchanged: 2,
    });
  });

  test('details keep their order and spelling, even under labels that are numbers', async () => {
    await load({
      'a.csv': lines(
        `${BOOK},Total,2026,"Say ""no""",__proto__`,
        '007,salary,Arrears,,,0450.50,1E3,"a\r\nb",05/01/20',
      ),
    });
    expect((await stored()).entries[0].details).toBe(
      '{"Total":"0450.50","2026":"1E3","Say \\"no\\"":"a\\nb","__proto__":"05/01/20"}',
    );
  });

  test('a correction stops the import, and --overwrite applies just that', async () => {
    const corrected = book('007,service,Assistant,2021-09-01,2026-12-31,Almora,250');
    expect(await refuse(corrected)).toMatchObject([
      cause(/differs in to_date, Pay\. Add --overwrite/, { row: 2, value: 'Assistant' }),
    ]);
    expect(await load(corrected, { overwrite: true, now: new Date('2027-02-01') })).toMatchObject({
      added: 0,
      changed: 1,
      removed: 0,
    });
    expect(await entries()).toEqual([
      ['Clerk', '2021-08-31', '{"Office":"Almora","Pay":"100"}'],
      ['Assistant', '2026-12-31', '{"Office":"Almora","Pay":"250"}'],
    ]);
    expect(
      await sql('select updated_at::date as day from service_book_entries order by write_order'),
    ).toEqual([{ day: '2027-01-01' }, { day: '2027-02-01' }]);
  });

  test('a correction changes the details that it gives, whatever their case, and keeps the rest as stored', async () => {
    await sql(
      `update service_book_entries set details = '{"Pay": 100.50, "2019": [1], "Office": "Almora"}' where title = 'Clerk'`,
    );
    const row = (cells: string) => ({
      'a.csv': lines(`${BOOK},OFFICE,Pay,Order`, `007,service,Clerk,2016-07-18,,${cells}`),
    });
    expect(await load(row('Almora,100.50,'))).toMatchObject({ changed: 0, unchanged: 1 });
    expect(await load(row('Ranikhet,,4/2016'), { overwrite: true })).toMatchObject({ changed: 1 });
    expect((await entries())[0]).toEqual([
      'Clerk',
      '2021-08-31',
      '{"Pay":100.50,"2019":[1],"Office":"Ranikhet","Order":"4/2016"}',
    ]);
    await load({ ...row('Ranikhet,,'), ...book(ASSISTANT) }, { replace: true });
    expect((await entries())[0]).toEqual(['Clerk', null, '{"OFFICE":"Ranikhet"}']);
  });

  test('a second daughter stops the import, and --add-entries adds her once', async () => {
    await load(book('007,family,Daughter,,,Asha,'));
    const second = book('007,family,Daughter,,,Usha,');
    expect(await refuse(second)).toMatchObject([cause(/--overwrite.*--add-entries/)]);
    expect(await load(second, { addEntries: true, overwrite: true })).toMatchObject({ added: 1, changed: 0 });
    expect(await load(second, { addEntries: true })).toMatchObject({ added: 0, unchanged: 1 });
    expect(await sql('select from service_book_history')).toEqual([]);
  });

  test('each row corrects the entry that it is most like, in whatever order', async () => {
    await load(book('007,family,Daughter,,,Asha,1', '007,family,Daughter,,,Usha,2'));
    const rows = book(
      '007,family,Daughter,,,Nisha,5',
      '007,family,Daughter,,,Usha,4',
      '007,family,Daughter,,,Asha,3',
    );
    expect(await load(rows, { overwrite: true })).toMatchObject({ added: 1, changed: 2 });
    expect((await entries()).slice(0, 3).map((entry) => entry[2])).toEqual([
      '{"Office":"Asha","Pay":"3"}',
      '{"Office":"Usha","Pay":"4"}',
      '{"Office":"Nisha","Pay":"5"}',
    ]);
  });

  test("a row with a stored entry's order number, and its title or its date, is added and named", async () => {
    const orders = (...rows: string[]) => ({
      'a.csv': lines(`${BOOK},Order No.`, ...rows.map((row) => `007,joining,${row}`)),
    });
    await load(
      orders(
        'Transfer,2012-04-01,,E/1/2012',
        'Joined,2016-07-18,,E/2/2016',
        'Confirmed,2018-07-18,,E/3/2018',
      ),
    );
    const report = await load(
      orders(
        'Transfer,2012-04-11,,e/1/2012',
        'Joining,2016-07-18,,E/2/2016',
        'Pay fixed,2018-08-01,,E/3/2018',
      ),
    );
    expect(report.added).toBe(3);
    expect(report.noteDetails).toMatchObject([
      { code: 'alike-entries', values: { rows: ['007 Joining', '007 Transfer'] } },
    ]);
  });

  test('a row is no correction when the files also repeat the stored entry', async () => {
    expect(await load(book(CLERK, CLERK.replace('100', '150')))).toMatchObject({
      added: 1,
      changed: 0,
      unchanged: 1,
    });
  });

  test('--overwrite does not guess between two entries that one row could correct', async () => {
    await load(book('007,family,Son,,,Elder,', '007,family,Son,,,Younger,'));
    expect(await refuse(book('007,family,Son,,,Twin,'), { overwrite: true })).toMatchObject([
      cause('cannot tell which'),
    ]);
    expect(
      await load(book('007,family,Son,,,Elder,', '007,family,Son,,,Twin,'), { overwrite: true }),
    ).toMatchObject({ changed: 1 });
    expect((await entries()).slice(0, 2).map((entry) => entry[2])).toEqual([
      '{"Office":"Elder"}',
      '{"Office":"Twin"}',
    ]);
  });

  test('an absent date column leaves stored dates alone', async () => {
    const before = await entries();
    expect(
      await load({
        'a.csv': lines('employee_code,section,title,Office,Pay', '007,service,Clerk,Almora,100'),
      }),
    ).toMatchObject({ added: 0, unchanged: 1 });
    expect(await entries()).toEqual(before);

    const withoutEnd = lines(
      'employee_code,section,title,from_date,Office',
      '007,service,Clerk,2016-07-18,Ranikhet',
    );
    await load({ 'a.csv': withoutEnd }, { overwrite: true });
    expect((await entries())[0]).toEqual(['Clerk', '2021-08-31', '{"Office":"Ranikhet","Pay":"100"}']);
  });

  test("--replace makes the named sections equal to the files, and leaves others' and other sections", async () => {
    await load({
      'people.csv': lines(EMPLOYEES, person('008')),
      ...book('008,service,Driver,,,,', '007,training,Accounts,,,,'),
    });
    const report = await load(
      book(CLERK.replace('100', '110'), '007,Service history,Superintendent,2026-01-01,,,'),
      { replace: true },
    );
    expect(report).toMatchObject({ added: 1, changed: 1, unchanged: 0, removed: 1 });
    expect((await entries()).map(([title]) => title)).toEqual([
      'Clerk',
      'Superintendent',
      'Accounts',
      'Driver',
    ]);
  });

  test('--replace also removes a second copy that was written directly', async () => {
    await sql(`insert into service_book_entries (employee_id, section, title, from_date, to_date, details)
      select employee_id, section, title, from_date, to_date, details from service_book_entries where title = 'Clerk'`);
    expect(await load(book(CLERK, CLERK, ASSISTANT), { replace: true })).toMatchObject({
      added: 0,
      removed: 1,
    });
    expect((await entries()).map(([title]) => title)).toEqual(['Clerk', 'Assistant']);
  });

  test.each([
    'null',
    '[1]',
    '{"Pay": {"basic": 100}}',
    '{"Pay": "\\u0000"}',
    '{"Pay": "\\ud800"}',
    '{"Pay": 1e999999}',
  ])('stored details of %s can be corrected', async (details) => {
    await sql(`update service_book_entries set details = $1::text::json where title = 'Clerk'`, details);
    expect(await refuse(book(CLERK))).toMatchObject([cause('--overwrite')]);
    expect(await load(book(CLERK), { overwrite: true })).toMatchObject({ changed: 1 });
  });

  test('a book holds at most 5,000 entries, counting those already stored', async () => {
    const months = (count: number) =>
      book(...Array.from({ length: count }, (_, month) => `007,salary,Pay,,,,${month}`));
    expect(await refuse(months(5001))).toMatchObject([cause('would have 5,001 entries', { value: '007' })]);
    expect(await refuse(months(4999))).toMatchObject([cause('would have 5,001 entries')]);
    expect(await load(months(4998))).toMatchObject({ added: 4998 });
    expect(await load(months(4998))).toMatchObject({ unchanged: 4998 });
  });
});
