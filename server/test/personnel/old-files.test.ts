import { expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { EMPLOYEES, lines, OPENINGS, useFolders } from '../import/files.js';
import { filesOf, useDesk } from '../office/desk.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave } from '../support/office.js';

describeOnPostgres('a file changes only what it says', (context) => {
  const { office, ids, omkar, lines: officers } = useDesk(context);
  const folderOf = useFolders();
  const run = (rows: string[], options = {}, more = {}) =>
    importFiles(context.database, [folderOf({ 'a.csv': lines(...rows), ...more })], {
      now: office.records().now(),
      ...options,
    });
  const edit = async (code: string, fields: object) =>
    expect((await omkar.call('PATCH', `people/${ids[code]}`, fields)).status).toBe(200);
  const stored = async (code: string) =>
    (await office.sql('select * from employees where id = $1', ids[code]))[0];
  const codesOf = (messages: { code: string }[]) => messages.map(({ code }) => code);
  const OFFICER = 'employee_code,reporting_officer_code';

  test('a stored person needs only a code, and an empty cell keeps the value', async () => {
    const before = await stored('meera');
    const report = await run(['employee_code,name,office,left_on', 'meera,,Kotkhai,', 'ravi,Ravi Negi,,']);
    expect(report).toMatchObject({ changed: 2, faults: [] });
    expect(await stored('meera')).toEqual({ ...before, office: 'Kotkhai' });
    expect(report.changes.map(({ fields }) => fields)).toEqual([
      [{ field: 'office', before: before.office, after: 'Kotkhai' }],
      [{ field: 'name', before: 'Ravi', after: 'Ravi Negi' }],
    ]);
  });

  test('a new person needs every detail: one fault for a missing column, and one for each empty cell', async () => {
    const { faults } = await run([
      'employee_code,name,designation,office',
      'meera,,,',
      'N1,Nisha,Clerk,',
      'N2,Uma,Clerk,Theog',
    ]);
    expect(faults).toMatchObject([
      { code: 'empty-cell', column: 'office', row: 3 },
      { code: 'new-people-lack', column: 'department', values: { people: ['N1', 'N2'] } },
    ]);
  });

  test('an officer is not removed, nor a leaver made active, without overwrite, and the rest loads', async () => {
    await edit('ravi', { leftOn: '2027-01-31' });
    const rows = [`${OFFICER},active,office`, 'meera,,yes,Kotkhai', 'ravi,anil,yes,Kotkhai'];
    expect(codesOf((await run(rows)).noteDetails)).toEqual(
      expect.arrayContaining(['leaver-kept', 'officer-not-removed']),
    );
    expect(await stored('meera')).toMatchObject({ office: 'Kotkhai', reporting_officer_id: ids.anil });
    expect(await stored('ravi')).toMatchObject({ office: 'Kotkhai', active: false, left_on: '2027-01-31' });

    const { changes } = await run(rows, { overwrite: true });
    expect(changes[0]).toMatchObject({ employeeCode: 'meera', effect: { code: 'cannot-apply' } });
    expect(await stored('meera')).toMatchObject({ reporting_officer_id: null });
    expect(await stored('ravi')).toMatchObject({ active: true, left_on: null });
  });

  test('a value that the desk has changed is not put back, until a newer file has changed it again', async () => {
    await edit('meera', { name: 'Mira' });
    await edit('meera', { name: 'Mira Devi', reportingOfficerId: ids.sunita });
    const old = [`${OFFICER},name,office`, 'meera,anil,Meera,Kotkhai'];
    expect((await run(old)).noteDetails).toContainEqual(
      expect.objectContaining({ code: 'desk-edit-kept', values: { people: ['meera Mira Devi'] } }),
    );
    expect(await stored('meera')).toMatchObject({
      name: 'Mira Devi',
      reporting_officer_id: ids.sunita,
      office: 'Kotkhai',
    });

    await run([OFFICER, 'meera,kavita']);
    await run(old);
    expect(await stored('meera')).toMatchObject({ name: 'Mira Devi', reporting_officer_id: ids.anil });
    await run(old, { overwrite: true });
    expect(await stored('meera')).toMatchObject({ name: 'Meera' });
  });

  test('an old last day that has passed does not end a service that the desk has extended', async () => {
    await office.sql(`update employees set left_on = '2027-03-31' where id = $1`, ids.meera);
    await edit('meera', { leftOn: '2027-12-31' });
    await run(['employee_code,left_on', 'meera,31/03/2027'], { now: new Date('2027-05-01') });
    expect(await stored('meera')).toMatchObject({ active: true, left_on: '2027-12-31' });
  });

  test('a code that someone was renumbered from makes no second person, in any table', async () => {
    await edit('meera', { employeeCode: 'M9' });
    const rows = [EMPLOYEES, 'meera,Meera,Clerk,Theog,Revenue', 'N1,Nisha,Clerk,Theog,Revenue'];
    const openings = { 'b.csv': lines(OPENINGS, 'meera,EL,2027,1', 'N1,EL,2027,2') };
    const report = await run(rows, {}, openings);
    expect(report).toMatchObject({ added: 2, faults: [] });
    expect(report.notes.join()).toContain('left out: meera Meera');
    expect(await run(rows, { overwrite: true }, openings)).toMatchObject({ added: 2, faults: [] });
  });

  test('a renumbering without names can be loaded twice, and never takes a code in use', async () => {
    const rows = ['employee_code,previous_code', 'M9,meera'];
    expect(await run(rows)).toMatchObject({ changed: 1, faults: [] });
    expect(await run(rows)).toMatchObject({ changed: 0, faults: [] });
    expect(codesOf((await run(['employee_code,previous_code', 'ravi,M9', 'M9,ravi'])).faults)).toContain(
      'code-taken',
    );
  });

  test('a new code that is shorter than those stored is pointed out', async () => {
    await run([EMPLOYEES, '004513,Uma,Clerk,Theog,Revenue']);
    const { noteDetails } = await run([EMPLOYEES, '4512,Nisha,Clerk,Theog,Revenue']);
    expect(noteDetails).toContainEqual(expect.objectContaining({ values: { codes: ['004513', '4512'] } }));
  });

  test('a list that names the usual officer leaves a handover alone, even with overwrite', async () => {
    const { id } = await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    expect(await run([OFFICER, 'meera,anil', 'ravi,kavita'], { overwrite: true })).toMatchObject({
      changed: 1,
    });
    expect(await officers()).toMatchObject({ meera: 'sunita', ravi: 'kavita' });
    await omkar.post(`handovers/${id}/back`);
    expect(await officers()).toMatchObject({ meera: 'anil', ravi: 'kavita' });
  });

  test('live applications follow a new officer only when that is asked for', async () => {
    const { id } = await office.meera.submit(leave('2027-03-15'));
    const holder = async () =>
      (await office.sql('select approver_id from applications where id = $1', id))[0].approver_id;
    expect(await run([OFFICER, 'meera,sunita'])).toMatchObject({ movableApplications: 1 });
    expect(await holder()).toBe(ids.anil);
    expect(await run([OFFICER, 'meera,kavita'], { moveApplications: true })).toMatchObject({
      movedApplications: 1,
    });
    expect(await holder()).toBe(ids.kavita);
  });

  test("a command stops at a loop only if it widens a clerk's scope, and the desk at any", async () => {
    const widening = [OFFICER, 'kavita,meera'];
    expect((await run(widening)).faults).toMatchObject([
      { code: 'loop-widens-scope', row: 2, value: 'meera' },
    ]);
    expect((await run(widening, { overwrite: true, dryRun: true })).faults).toEqual([]);
    const harmless = [OFFICER, 'meera,ravi', 'ravi,meera'];
    const upload = await omkar.post('uploads?overwrite=true', filesOf({ 'a.csv': lines(...harmless) }));
    expect(codesOf(upload.faults)).toEqual(['line-loops']);
    expect(await run([OFFICER, 'anil,meera'])).toMatchObject({ changed: 1, faults: [] });
  });
});
