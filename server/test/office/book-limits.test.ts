import { expect, test } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { leave } from '../support/office.js';
import { BOOK, useBooks } from './books.js';

describeOnPostgres("who gets a book's text", (context) => {
  const { office, ids, as, asha, omkar, write, book, correct, strike, report, preview, upload, stored } =
    useBooks(context);

  async function callsAbout(code: string): Promise<['GET' | 'POST', string, object?][]> {
    const entry = await write('salary', 'May', {}, null, code);
    await office.sql(`update service_book_entries set details = '{"Pay": 1}', updated_at = '2027-01-01'`);
    const [{ id: changeId }] = await office.sql(
      'select id from service_book_history where entry_id = $1',
      entry.id,
    );
    const query = (await report({}, undefined, code)).body;
    const form = { section: 'salary', title: 'June', updatedAt: '2027-01-01T00:00:00Z', reason: 'Why not' };
    return [
      ['POST', `people/${ids[code]}/book`, form],
      ['POST', `book/${entry.id}/correct`, form],
      ['POST', `book/${entry.id}/strike`, form],
      ['POST', `people/${ids[code]}/book/misfiled`, { changeId }],
      ['POST', `book-queries/${query.id}/answer`, { answer: 'No' }],
    ];
  }

  test.each([
    ['a clerk without --books', 'tenzin', 'sunita', 403, 403],
    ['a clerk of another scope', 'asha', 'sunita', 404, 404],
    ['a clerk on her own book', 'asha', 'asha', 200, 403],
    ['a reporting officer', 'anil', 'meera', 403, 403],
  ])('%s changes nothing', async (_, clerk, owner, reading, writing) => {
    const calls = await callsAbout(owner);
    expect((await as(clerk).call('GET', `people/${ids[owner]}/book`)).status).toBe(reading);
    const before = await stored();
    for (const call of calls) expect((await as(clerk).call(...call)).status, call[1]).toBe(writing);
    expect(await stored()).toEqual(before);
    expect(await office.sql('select from service_book_history where misfiled')).toEqual([]);
    expect(await office.sql('select from service_book_queries where outcome is not null')).toEqual([]);
  });

  test('a clerk without --books finds none of it in a preview, a fault, the log, To do or an export', async () => {
    await office.anil.approve(await office.meera.submit(leave('2027-03-04')));
    await asha.post('book-entries', {});
    const [spell] = (await book()).items;
    await correct(spell, {
      title: 'SECRET title',
      details: [['SECRET label', 'SECRET value']],
      reason: 'SECRET reason',
    });
    await strike(await write('salary', 'SECRET pay'), { reason: 'SECRET reason' });
    await write('salary', 'May', { 'SECRET loan': 'SECRET' });
    await upload([`${BOOK},Pay`, 'meera,salary,May,,SECRET'], { all: 'correction', reason: 'SECRET' });
    await asha.post(`book-queries/${(await report({ note: 'SECRET note' })).body.id}/answer`, {
      answer: 'SECRET',
    });
    await report({ note: 'SECRET note' });
    await office.sql('update clerks set books = false where employee_id = $1', ids.omkar);

    const log = await omkar.get('log');
    expect(log.items.map(({ action }: any) => action)).toEqual(
      expect.arrayContaining(['book-open', 'book-correct', 'book-strike', 'book-answer']),
    );
    const exported = await omkar.get('exports/service-book.csv');
    const guess = await preview(
      [`${BOOK},Pay`, 'meera,salary,May,,100'],
      undefined,
      'omkar',
      'overwrite=true',
    );
    expect(guess.faults).toMatchObject([{ code: 'needs-books' }]);
    const reads = ['to-do', `people/${ids.meera}`, 'book-queries', 'book-labels?section=salary'];
    const seen = [
      log,
      exported,
      guess,
      await preview(exported.trim().split(/\r?\n/), {}, 'omkar'),
      await Promise.all(reads.map((path) => omkar.call('GET', path))),
      await office.sql('select * from office_log l left join office_log_changes c on c.log_id = l.id'),
    ];
    expect(JSON.stringify(seen)).not.toContain('SECRET');
  });

  test('a clerk without --books can put no words of her own in finished leave', async () => {
    const { number } = await office.kavita.approve(await office.sunita.submit(leave('2027-03-04')));
    await upload(
      [`${BOOK},Application number,Remark`, `sunita,leave,Absent,01/01/2027,${number},Unruly`],
      {},
      'tenzin',
    );
    const [entry] = (await office.sunita.read('/service-book')).items;
    expect([entry.title, entry.fromDate, entry.details]).toEqual([
      'Earned Leave',
      '2027-03-04',
      { Days: '1', 'Application number': number },
    ]);
  });
});
