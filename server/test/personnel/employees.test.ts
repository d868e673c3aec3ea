import { expect, test, vi } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { BOOK, cause, EMPLOYEES, lines, useFolders } from '../import/files.js';

const row = (code: string, name: string, ...more: string[]) =>
  [code, name, 'Clerk,Theog,Revenue', ...more].join();

describeOnPostgres('changing who is who', (context) => {
  const office = useOffice(context);
  const { login, session, refresh, issueCode } = accountCalls(office);
  const folderOf = useFolders();
  const run = (files: Record<string, string>, options = {}) =>
    importFiles(context.database, [folderOf(files)], { now: office.records().now(), ...options });
  const people = (columns: string, rows: string[], options = {}) =>
    run({ 'a.csv': lines(`${EMPLOYEES},${columns}`, ...rows) }, options);
  const opens = async (code: string) => (await login(undefined, code)).body.employee?.name;

  test.each(['yes', 'no'])(
    "a leaver's code under another name, with active = %s, takes --overwrite and voids the password",
    async (active) => {
      await office.setActive('meera', false);
      const newcomer = [row('meera', 'Nisha Rana', active)];
      expect((await people('active', newcomer)).faults).toMatchObject([
        cause(/Meera, who has left.*--overwrite/, { row: 2 }),
      ]);
      expect(await people('active', newcomer, { overwrite: true })).toMatchObject({ changed: 1 });
      await people('active', [row('meera', 'Nisha Rana', 'yes')], { overwrite: true });
      expect((await login()).status).toBe(401);
    },
  );

  test('a leaver who returns, and someone whose name changes in service, keep their passwords', async () => {
    await office.setActive('meera', false);
    const { notes } = await people(
      'active',
      [row('meera', 'MEERA.', 'yes'), row('ravi', 'Ravi Kumar', 'yes')],
      { overwrite: true },
    );
    expect([await opens('meera'), await opens('ravi')]).toEqual(['MEERA.', 'Ravi Kumar']);
    expect(notes).toEqual([expect.stringMatching(/change name.*: ravi Ravi → Ravi Kumar\.$/)]);
  });

  test('a subject that is cleared, reused or swapped lets no password open another record', async () => {
    const rows = [
      row('meera', 'Meera', 'm2'),
      row('N1', 'Nisha', 'meera'),
      row('ravi', 'Ravi', 'anil'),
      row('anil', 'Anil', 'ravi'),
    ];
    expect(await people('auth_subject', rows)).toMatchObject({ added: 1, changed: 3 });
    for (const code of ['N1', 'meera', 'ravi', 'anil']) expect(await opens(code), code).toBeUndefined();
  });

  test('a renumbered person keeps everything, and the file can be loaded again after her old code is reused', async () => {
    const { id } = await office.meera.submit(leave('2027-03-15'));
    const rows = [row('M9', 'Meera', 'meera'), row('meera', 'Nisha Rana', '')];
    expect(await people('previous_code', rows)).toMatchObject({
      added: 1,
      changed: 1,
      notes: [expect.stringContaining('meera → M9')],
    });
    const meera = office.withToken((await login(undefined, 'M9')).body.accessToken);
    expect((await meera.read('/leave-applications')).items).toMatchObject([{ id }]);
    expect(await meera.balance()).toMatchObject({ opening: 30, pending: 1 });
    expect(await opens('meera')).toBeUndefined();
    expect(await people('previous_code', rows)).toMatchObject({ unchanged: 2 });
  });

  test('two people swap codes once, however often the file is loaded', async () => {
    await office.sql(`delete from accounts where subject = 'RAVI'`);
    const rows = [row('ravi', 'Meera', 'meera'), row('meera', 'Ravi', 'ravi')];
    expect(await people('previous_code', rows)).toMatchObject({ changed: 2 });
    expect(await people('previous_code', rows)).toMatchObject({ unchanged: 2 });
    expect([await opens('ravi'), await opens('meera')]).toEqual(['Meera', undefined]);
  });

  test('a subject of her own stays through a renumbering', async () => {
    await people('auth_subject', [row('meera', 'Meera', 'm@example.org')]);
    await people('previous_code', [row('M9', 'Meera', 'meera')]);
    expect(await office.sql(`select auth_subject from employees where employee_code = 'M9'`)).toEqual([
      { auth_subject: 'm@example.org' },
    ]);
  });

  test.each([
    [[row('M9', 'Meera', 'mira')], 'No employee has this code'],
    [[row('ravi', 'Meera', 'meera')], 'already belongs to Ravi'],
    [[row('M8', 'Meera', 'meera'), row('M9', 'Meera', 'meera')], 'Another row renumbers'],
    [[row('M9', 'Meera', 'meera'), row('meera', 'Meera', '')], 'still lists them'],
    [[row('M9', 'Meera', 'ravi')], 'belongs to Ravi, but the row has the name of employee meera'],
  ])('the renumbering %j is refused', async (rows, words) => {
    expect((await people('previous_code', rows)).faults).toMatchObject([cause(words)]);
  });

  test("a newcomer cannot be renumbered into a leaver's record unasked", async () => {
    await office.setActive('meera', false);
    expect((await people('previous_code,active', [row('N1', 'Nisha', 'meera,yes')])).faults).toMatchObject([
      cause('who has left'),
    ]);
  });

  test('the report says who can no longer apply, and whose applications are still live', async () => {
    await office.meera.submit(leave('2027-03-15'));
    await office.anil.approve(await office.ravi.submit(leave('2027-03-01')));
    await office.sunita.approve(await office.tenzin.submit(leave('2027-03-15')));
    const rows = [
      row('anil', 'Anil', 'no,kavita'),
      row('tenzin', 'Tenzin', 'no,sunita'),
      row('sunita', 'Sunita', 'yes,sunita'),
    ];
    const { noteDetails } = await people('active,reporting_officer_code', rows);
    expect(Object.fromEntries(noteDetails.map(({ code, values }) => [code, values.people]))).toEqual({
      leavers: ['anil Anil', 'tenzin Tenzin'],
      'officer-left': ['meera Meera', 'ravi Ravi'],
      'reports-to-self': ['sunita Sunita'],
      'leavers-applications': ['tenzin Tenzin'],
      'waiting-with-leaver': ['meera Meera'],
    });
  });

  test('while an import writes books, its leavers refresh and those it renumbers sign in, without waiting for it', async () => {
    let tokens = await session();
    const code = await issueCode('ravi');
    let importing;
    await context.database.transaction(async ({ script }) => {
      await script('lock table service_book_entries in share mode');
      importing = run({
        'a.csv': lines(
          `${EMPLOYEES},active,previous_code`,
          row('meera', 'Meera', 'no,'),
          row('R9', 'Ravi', 'yes,ravi'),
        ),
        'b.csv': lines(BOOK, 'meera,service,Retired,,'),
      });
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await vi.waitFor(async () => expect(await office.sql(waiting)).toHaveLength(1), { timeout: 40_000 });
      const reply = await refresh(tokens);
      expect(reply.status).toBe(200);
      tokens = reply.body;
      expect((await login(code, 'ravi')).status).toBe(200);
    });
    await importing;
    expect((await refresh(tokens)).status).toBe(401);
  });

  test('a book cannot grow past 10 MB, in one import or in several, but can be cut down', async () => {
    const cells = Array.from({ length: 60 }, (_, index) => index);
    const pages = (...titles: number[]) => ({
      'a.csv': lines(
        `${BOOK},${cells}`,
        ...titles.map((title) => `meera,salary,Page ${title},,,${cells.map(() => 'क'.repeat(10_000))}`),
      ),
    });
    const tooLarge = { faults: [cause('larger than 10 MB', { value: 'meera' })] };
    expect(await run(pages(1, 2, 3, 4, 5, 6))).toMatchObject(tooLarge);
    expect(await run(pages(1, 2, 3, 4, 5))).toMatchObject({ added: 5 });
    expect(await run(pages(6))).toMatchObject(tooLarge);
    expect(await run(pages(6), { replace: true })).toMatchObject({ added: 1, removed: 5 });
  });
});
