import { expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { useBooks } from './books.js';

const PERSONAL = {
  Name: 'Meera',
  'Date of birth': '12 Apr 1973',
  Height: 158,
  Nominees: ['Asha'],
  Caste: null,
};

describeOnBoth("the desk's forms for a book", (context) => {
  const { office, ids, asha, book, history, write, correct, strike, stored } = useBooks(context);

  test('a correction changes what it gives, and the owner sees what was said, when, by whom and why', async () => {
    const entry = await write('personal', 'Personal details', PERSONAL);
    const form = {
      details: [['Date of birth', '12 Apr 1974']],
      removeDetails: ['Name'],
      fromDate: 'Oct 1996',
    };
    const before = await stored();
    const { report } = (await correct(entry, { ...form, dryRun: true })).body;
    expect(report.book.changes).toMatchObject([
      { name: 'Meera', before: { fromDate: null }, after: { fromPrecision: 'month' } },
    ]);
    expect(await stored()).toEqual(before);

    expect((await correct(entry, { ...form, confirm: report.fingerprint })).body.report).toMatchObject({
      changed: 1,
      stale: false,
    });
    const { Name, ...kept } = PERSONAL;
    const { items, history: changes } = await book();
    expect(items).toMatchObject([{ id: entry.id, fromDate: '1996-10-01' }]);
    expect(items[0].details).toEqual({ ...kept, 'Date of birth': '12 Apr 1974' });
    expect(changes).toMatchObject([
      {
        entryId: entry.id,
        change: 'corrected',
        at: '2027-03-10T04:30:00.000Z',
        by: { employeeCode: 'asha' },
        reason: 'As certified',
        before: entry,
      },
    ]);
    expect(await history()).toEqual(changes);
  });

  test('an entry that has changed or gone since it was seen is refused, and a reason is needed', async () => {
    const entry = await write('family', 'Son');
    expect((await correct(entry, { reason: ' ' })).body.faults).toEqual({ reason: { code: 'required' } });
    expect((await correct(entry, { fromDate: '31/02/2020' })).body.faults).toHaveProperty('fromDate');
    expect((await correct(entry, {})).body.report).toMatchObject({ changed: 0, unchanged: 1 });
    await correct(entry, { title: 'Elder son' });
    expect((await correct(entry, { title: 'Younger son' })).status).toBe(409);
    expect((await strike(entry)).status).toBe(409);

    const [corrected] = (await book()).items;
    expect((await strike(corrected)).body.report).toMatchObject({ removed: 1, unchanged: 0 });
    expect((await strike(corrected)).status).toBe(409);
    expect((await strike({ ...entry, id: ids.meera })).status).toBe(404);
  });

  test('of a removed entry the owner gets no details, not even through an earlier correction', async () => {
    await correct(await write('salary', 'May', { Pay: 100 }, '2026-05-01'), { details: [['Pay', '200']] });
    await strike((await book()).items[0]);
    expect(
      (await history()).map(({ change, reason, before }: any) => [
        change,
        reason,
        before.title,
        before.fromDate,
        before.details,
      ]),
    ).toEqual([
      ['removed', 'Entered twice', 'May', '2026-05-01', {}],
      ['corrected', 'As certified', 'May', '2026-05-01', {}],
    ]);
    const kept = (await asha.get(`people/${ids.meera}/book`)).history;
    expect(kept.map(({ before }: any) => before.details)).toEqual([{ Pay: '200' }, { Pay: 100 }]);
  });

  test.each([
    [
      'a correction',
      (entry: any) => correct(entry, { title: 'Own', details: [['Loan', 'None']], misfiled: true }),
    ],
    ['striking out', (entry: any) => strike(entry, { misfiled: true })],
    [
      'saying so afterwards',
      async (entry: any) => {
        await strike(entry);
        expect((await office.meera.call('GET', '/service-book')).text).toContain('Ravi');
        await asha.post(`people/${ids.meera}/book/misfiled`, { changeId: (await history())[0].id });
      },
    ],
  ])("what was someone else's is hidden from the owner by %s", async (_, hide) => {
    await correct(await write('salary', "Ravi's pay", { Loan: 'Ravi owes 9' }), {
      details: [['Loan', 'Ravi owes 8']],
    });
    await hide((await book()).items[0]);
    expect((await history()).map(({ misfiled }: any) => misfiled)).toEqual([true, true]);
    for (const url of ['/service-book', '/service-book/history'])
      expect((await office.meera.call('GET', url)).text).not.toContain('Ravi');
    expect((await asha.call('GET', `people/${ids.meera}/book`)).text).toContain('Ravi owes 9');
  });

  test('a new entry is another entry, goes in once, and is offered the usual labels', async () => {
    await write('family', 'Daughter', { Name: 'Asha', Born: '2019' });
    await write('family', 'Wife', { name: 'Rekha', Secret: 'x' }, null, 'sunita');
    expect(await asha.get('book-labels?section=family')).toEqual({ labels: ['Name', 'Born'] });
    const usha = { section: 'family', title: 'Daughter', details: [['Name', 'Usha']] };
    for (const added of [1, 0])
      expect((await asha.post(`people/${ids.meera}/book`, usha)).report).toMatchObject({ added, changed: 0 });
    expect((await book()).items.map(({ details }: any) => details.Name).sort()).toEqual(['Asha', 'Usha']);
  });

  test('a history too long for one reply comes in pages', async () => {
    await write('personal', 'Scan');
    for (const letter of 'abcd')
      await office.sql(
        `update service_book_entries set details = json_build_object('Image', repeat('${letter}', 600000))`,
      );
    const first = await office.meera.read('/service-book/history');
    const rest = await office.meera.read(`/service-book/history?before=${first.items.at(-1).id}`);
    expect([first.more, rest.more]).toEqual([true, false]);
    expect([...first.items, ...rest.items].map(({ before }: any) => before.details.Image?.[0])).toEqual([
      'c',
      'b',
      'a',
      undefined,
    ]);
  });
});
