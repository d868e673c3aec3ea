import { expect, test } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { useBooks } from './books.js';

describeOnBoth('reporting a mistake in a book', (context) => {
  const { office, ids, asha, omkar, book, write, correct, report } = useBooks(context);
  const waitingFor = async (clerk: typeof asha) =>
    (await clerk.get('book-queries')).items.map(({ person }: any) => person.employeeCode);

  test('reaches the clerk, whose correction closes it', async () => {
    const entry = await write('personal', 'Personal details', { Born: '1973' });
    const { status, body } = await report({ entryId: entry.id });
    expect([status, body.status]).toEqual([201, 'open']);
    expect((await asha.get('book-queries')).items).toMatchObject([
      { id: body.id, entryTitle: 'Personal details', note: 'My birth year is 1974' },
    ]);
    await correct(entry, { queryId: body.id });
    expect(await waitingFor(asha)).toEqual(['meera']);
    await correct(entry, { details: [['Born', '1974']], queryId: body.id });
    expect(await waitingFor(asha)).toEqual([]);
    expect((await book()).queries).toMatchObject([
      { status: 'corrected', answer: 'As certified', closedBy: { employeeCode: 'asha' } },
    ]);
  });

  test('is answered once, and a phone that holds the book is sent the answer', async () => {
    const { id } = (await report({})).body;
    const held = { 'if-none-match': (await office.meera.call('GET', '/service-book')).headers.etag };
    expect((await office.meera.call('GET', '/service-book', undefined, held)).status).toBe(304);
    await asha.post(`book-queries/${id}/answer`, { answer: 'Bring your certificate' });
    expect((await omkar.call('POST', `book-queries/${id}/answer`, { answer: 'No' })).status).toBe(409);
    expect((await office.meera.call('GET', '/service-book', undefined, held)).body.queries).toMatchObject([
      { status: 'answered', answer: 'Bring your certificate' },
    ]);
  });

  test('has one effect under one key, and at most 20 are open, however they race', async () => {
    const repeats = await Promise.all([report({}, 'key'), report({}, 'key')]);
    expect(repeats[0].body).toEqual(repeats[1].body);
    expect((await report({ note: 'Edited' }, 'key')).body.code).toBe('key-reused');
    const rest = await Promise.all(Array.from({ length: 21 }, () => report({})));
    expect(rest.filter(({ body }) => body.code === 'too-many-queries')).toHaveLength(2);
    await asha.post(`book-queries/${repeats[0].body.id}/answer`, { answer: 'Done', corrected: true });
    expect((await report({})).status).toBe(201);
  });

  test("is refused when it is too long, or about someone else's entry", async () => {
    const { id } = await write('personal', 'Personal details', {}, null, 'ravi');
    expect((await report({ entryId: id })).status).toBe(404);
    expect((await report({ note: 'क'.repeat(501) })).body.faults).toEqual({
      note: { code: 'too-long', limit: 500 },
    });
  });

  test('needs a clerk who keeps the book and is not its owner', async () => {
    const canReport = async (code: string) => (await office.as(code).read('/service-book')).canReport;
    await report({}, undefined, 'asha');
    await report({}, undefined, 'sunita');
    expect([await waitingFor(asha), await waitingFor(omkar)]).toEqual([[], ['asha', 'sunita']]);

    await office.sql('update clerks set books = false where employee_id = $1', ids.omkar);
    expect(await Promise.all(['meera', 'anil', 'asha', 'sunita'].map(canReport))).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect((await report({}, undefined, 'sunita')).body.code).toBe('no-book-clerk');
  });
});
