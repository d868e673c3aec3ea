import { beforeEach, expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { useOffice } from '../support/office.js';

const MEERA = `(select id from employees where employee_code = 'meera')`;
const insert = (...rows: string[]) => `
  insert into service_book_entries (employee_id, section, title, from_date, details)
  values ${rows.map((row) => `(${MEERA}, ${row})`).join(', ')};`;
const daughter = (name: string) => `'family', 'Daughter', null, '{"Name": "${name}", "Class": 5}'`;
const POSTING = `'service', 'Clerk', '2016-07-18', '{"Office": "Almora"}'`;
const BOOK = [POSTING, daughter('Asha'), daughter('Usha')];
const DELETE = 'delete from service_book_entries;';
const TRUNCATE = 'truncate service_book_entries restart identity;';
const moveTo = (office: string) =>
  `update service_book_entries set details = '{"Office": "${office}"}' where title = 'Clerk';`;

describeOnBoth('the history that the database keeps of a book', (context) => {
  const { sql } = useOffice(context);
  const commit = (statements: string) => context.database.transaction(({ script }) => script(statements));
  const history = async () =>
    (await sql(`select change, title, details::text from service_book_history order by id`)).map((row) =>
      Object.values(row).join(' '),
    );

  beforeEach(async () => {
    await commit(
      insert(...BOOK)
        .replace('details)', 'details, updated_at)')
        .replaceAll(`}')`, `}', '2020-01-01')`),
    );
  });

  it('keeps what a corrected or removed entry said, with the reason that the writer gives', async () => {
    await commit(`set local employee_records.reason = 'Order 41/2027'; ${moveTo('Ranikhet')}`);
    await commit(`delete from service_book_entries where details::text like '%Usha%'`);
    expect(await history()).toEqual([
      'corrected Clerk {"Office": "Almora"}',
      'removed Daughter {"Name": "Usha", "Class": 5}',
    ]);
    expect(await sql('select reason, changed_by from service_book_history order by id')).toEqual([
      { reason: 'Order 41/2027', changed_by: null },
      { reason: null, changed_by: null },
    ]);
  });

  it.each([
    ['deleting and writing again', DELETE + insert(...BOOK)],
    ['truncating and writing again, in another order', TRUNCATE + insert(...BOOK.toReversed())],
    ['an update to the same values', 'update service_book_entries set title = title'],
    ['a change that is undone', moveTo('Ranikhet') + moveTo('Almora')],
    [
      'details in another order',
      DELETE + insert(...BOOK).replace('"Name": "Asha", "Class": 5', '"Class":5,"Name":"Asha"'),
    ],
    ['filling details in afterwards', DELETE + insert(...BOOK).replace('Almora', '') + moveTo('Almora')],
    ['a change that is rolled back', `savepoint s; ${DELETE} rollback to s; ${moveTo('Almora')}`],
  ])('finds no change in %s', async (_, statements) => {
    await commit(statements);
    expect(await history()).toEqual([]);
    expect(await sql('select distinct updated_at::date as day from service_book_entries')).toEqual([
      { day: '2020-01-01' },
    ]);
  });

  it('finds the one correction and the one removal in a book that is written afresh', async () => {
    await commit(TRUNCATE + insert(daughter('Usha'), POSTING.replace('Almora', 'Ranikhet')));
    expect(await history()).toEqual([
      'corrected Clerk {"Office": "Almora"}',
      'removed Daughter {"Name": "Asha", "Class": 5}',
    ]);
  });

  it("ties an entry's history to the id that it has after each rewriting", async () => {
    await commit(moveTo('Ranikhet'));
    await commit(DELETE + insert(...BOOK).replace('Almora', 'Ranikhet'));
    await commit(DELETE + insert(...BOOK).replace('Almora', 'Kausani'));
    expect(
      await sql(`select h.details ->> 'Office' as was, b.details ->> 'Office' as "is"
        from service_book_history h join service_book_entries b on b.id = h.entry_id order by h.id`),
    ).toEqual([
      { was: 'Almora', is: 'Kausani' },
      { was: 'Ranikhet', is: 'Kausani' },
    ]);
  });

  it('keeps the removal of one of two equal entries', async () => {
    await commit(insert(POSTING));
    await commit(
      'delete from service_book_entries where write_order = (select max(write_order) from service_book_entries)',
    );
    expect(await history()).toEqual(['removed Clerk {"Office": "Almora"}']);
  });

  it.each([
    ['truncated', TRUNCATE],
    ['touched, then deleted', `update service_book_entries set title = title; ${DELETE}`],
    [
      'touched and deleted with constraints checked at once',
      `set constraints all immediate; update service_book_entries set title = title; ${DELETE}`,
    ],
    ['deleted under a savepoint', `savepoint s; ${DELETE} release s`],
  ])('keeps every entry of a book that is %s', async (_, statements) => {
    await commit(statements);
    expect((await history()).map((line) => line.split(' {')[0]).sort()).toEqual([
      'removed Clerk',
      'removed Daughter',
      'removed Daughter',
    ]);
  });

  it("takes an entry that is moved to another book to have been someone else's", async () => {
    await commit(`update service_book_entries set employee_id = (select id from employees where employee_code = 'ravi')
      where title = 'Clerk'`);
    expect(
      await sql(`select change, misfiled from service_book_history where employee_id = ${MEERA}`),
    ).toEqual([{ change: 'removed', misfiled: true }]);
  });

  it('keeps details that jsonb cannot hold', async () => {
    const details = String.raw`{"Pay": "\u0000", "Scale": 1e999999}`;
    await commit(insert(`'salary', 'Pay', null, '${details}'`));
    await commit(`delete from service_book_entries where section = 'salary'`);
    expect(await history()).toEqual([`removed Pay ${details}`]);
  });

  it.each([
    'delete from service_book_history',
    'truncate service_book_history',
    `update service_book_history set title = ''`,
  ])('refuses to %s', (statement) => expect(commit(statement)).rejects.toThrow('append-only'));
});
