import { expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { useFolders } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { BOOK, useBooks } from './books.js';

describeOnBoth("uploading a book's rows", (context) => {
  const { office, ids, as, asha, book, history, write, correct, strike, preview, upload } = useBooks(context);
  const folderOf = useFolders();
  const said = async () =>
    (await book()).items
      .map(({ title, fromDate, details }: any) =>
        [title, fromDate, ...Object.values(details)].filter(Boolean).join(' '),
      )
      .sort();

  const ROWS = [
    `${BOOK},Name,Order number`,
    'meera,family,Daughter,,Usha,',
    'meera,personal,Details,,Meera,',
    'meera,service,Transfer,11/04/2012,,E/1/2012',
  ];
  async function writeBook() {
    await write('family', 'Daughter', { Name: 'Asha' });
    await write('personal', 'Details', { Name: 'Mira', Height: '158' });
    await write('service', 'Transfer', { Office: 'Una', 'Order number': 'E/1/2012' }, '2012-04-01');
  }

  test('the desk shows both and asks, Overwrite or not, and takes an answer for each or for all', async () => {
    await writeBook();
    const asked = await preview(ROWS, {}, 'asha', 'overwrite=true');
    expect(asked.faults).toMatchObject([{ code: 'entry-questions', values: { count: 3 } }]);
    const [daughter] = asked.book.questions;
    expect(daughter).toMatchObject({
      name: 'Meera',
      stored: { details: '{"Name":"Asha"}' },
      given: { details: '{"Name":"Usha"}' },
    });

    const answers = { each: { [daughter.key]: 'another' }, all: 'correction', reason: 'Yearly check' };
    expect(await upload(ROWS, answers)).toMatchObject({ added: 1, changed: 2 });
    expect(await said()).toEqual([
      'Daughter Asha',
      'Daughter Usha',
      'Details Meera 158',
      'Transfer 2012-04-11 Una E/1/2012',
    ]);
    expect(await history()).toMatchObject(
      Array(2).fill({ by: { employeeCode: 'asha' }, reason: 'Yearly check', misfiled: false }),
    );
    expect(await upload(ROWS, {})).toMatchObject({ unchanged: 3, book: { questionCount: 0 } });
  });

  test("an answer can say that the stored entry was someone else's", async () => {
    await write('personal', 'Details', { Name: 'Ravi', Loan: '900' });
    await upload([ROWS[0], ROWS[2]], { all: 'misfiled' });
    expect(await history()).toMatchObject([{ misfiled: true, before: { title: '' } }]);
    expect(await said()).toEqual(['Details Meera']);
  });

  test('an answer for all does not choose between two entries', async () => {
    for (const Name of ['Asha', 'Nisha']) await write('family', 'Daughter', { Name });
    const rows = ROWS.slice(0, 2);
    const { book: asked } = await preview(rows, { all: 'correction' });
    expect(asked.questions).toMatchObject([{ several: true, answer: null }]);
    expect(await upload(rows, { each: { [asked.questions[0].key]: 'correction' } })).toMatchObject({
      changed: 1,
    });
  });

  test('a preview goes stale when the entry that it would correct changes', async () => {
    await writeBook();
    const { fingerprint } = await preview(ROWS, { all: 'correction' });
    await office.sql(
      `update service_book_entries set details = '{"Name": "Nisha"}' where title = 'Daughter'`,
    );
    expect(await preview(ROWS, { all: 'correction' }, 'asha', `confirm=${fingerprint}`)).toMatchObject({
      stale: true,
    });
  });

  test.each([{}, { overwrite: true }, { replace: true }, { addEntries: true }])(
    'an old file does not undo what a clerk corrected or struck out, with %o',
    async (options) => {
      const folder = folderOf({ 'book.csv': ROWS.join('\n') });
      await importFiles(context.database, [folder]);
      const entry = async (title: string) => (await book()).items.find((item: any) => item.title === title);
      await strike(await entry('Daughter'));
      await correct(await entry('Transfer'), { title: 'Transferred', fromDate: '2012-04-01' });
      const before = await said();

      const report = await importFiles(context.database, [folder], options);
      expect(report).toMatchObject({ faultCount: 0, unchanged: 3, removed: 0 });
      expect(report.noteDetails).toMatchObject([
        { code: 'superseded-entries', values: { rows: ['meera Daughter', 'meera Transfer'] } },
      ]);
      expect(await said()).toEqual(before);
    },
  );

  test.each(['asha', 'tenzin'])(
    "the desk's own export, uploaded by %s, enters leave and tours once",
    async (clerk) => {
      await office.sql('update clerks set under_id = $1 where employee_id = $2', ids.anil, ids.tenzin);
      await office.anil.approve(await office.meera.submit(tour('2027-03-01', '2027-03-02')));
      await office.anil.approve(await office.meera.submit(leave('2027-03-04')));
      const exported = (await as(clerk).get('exports/service-book.csv')).trim().split(/\r?\n/);
      const enter = () => as(clerk).post('book-entries', {});

      expect(await upload(exported, {}, clerk)).toMatchObject({ added: 2 });
      expect(await enter()).toMatchObject({ added: 0, changed: 0 });
      const [spell, journey] = (await book()).items;
      expect(journey.title).toBe('Tour to Rohru');

      await strike(spell);
      await correct(journey, { title: 'Inspection', fromDate: '2027-02-28', details: [['Days', '3']] });
      expect(await upload(exported, {}, clerk)).toMatchObject({ added: 0, changed: 0 });
      expect(await enter()).toMatchObject({ added: 0, changed: 0 });
      expect(await said()).toEqual([`Inspection 2027-02-28 3 ${journey.details['Application number']}`]);
      expect(await asha.get('exports/service-book.csv')).not.toContain('Inspection');
    },
  );
});
