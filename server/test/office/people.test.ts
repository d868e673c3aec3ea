import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { takeTurn } from '../../src/personnel/load.js';
import { EMPLOYEES, lines, useFolders } from '../import/files.js';
import { describeOnPostgres } from '../support/databases.js';
import { filesOf, useDesk } from './desk.js';

describeOnPostgres("the desk's forms for people", (context) => {
  const { office, ids, asha, omkar, as, stored, lines: officers } = useDesk(context);
  const folderOf = useFolders();
  const nisha = (more = {}) => ({
    employeeCode: 'N1',
    name: 'Nisha',
    designation: 'Clerk',
    office: 'Theog',
    department: 'Revenue',
    reportingOfficerId: ids.anil,
    ...more,
  });

  test('a joiner is previewed, then added once with her balances and her slip', async () => {
    const openings = [
      { leaveTypeCode: 'EL', opening: '१२½' },
      { leaveTypeCode: 'CL', opening: '' },
    ];
    const request = nisha({ joinedOn: '1/3/27', openings, asOn: '01/03/2027', slip: true });
    const before = await stored();
    const preview = await asha.call('POST', 'people', { ...request, dryRun: true });
    expect(preview).toMatchObject({ status: 200, body: { employee: null, report: { added: 2 } } });
    expect(await stored()).toEqual(before);

    const save = () =>
      asha.call('POST', 'people', { ...request, confirm: preview.body.report.fingerprint }, 'key');
    const saved = await save();
    expect(saved).toMatchObject({
      status: 201,
      body: { employee: { joinedOn: '2027-03-01' }, slip: { employeeCode: 'N1' } },
    });
    expect(await save()).toEqual(saved);
    expect(
      await office.sql(
        'select year, opening, as_on from opening_balances where employee_id = $1',
        saved.body.employee.id,
      ),
    ).toEqual([{ year: 2027, opening: 12.5, as_on: '2027-03-01' }]);
  });

  test.each([
    ['a code in use', { employeeCode: 'MEERA' }, 'employeeCode'],
    ['a date that is none', { joinedOn: '31/02/2027' }, 'joinedOn'],
    [
      'days that are none',
      {
        openings: [
          { leaveTypeCode: 'EL', opening: 1 },
          { leaveTypeCode: 'CL', opening: 'x' },
        ],
      },
      'opening1',
    ],
  ])('%s is refused under its field, and saves nothing', async (_, more, field) => {
    const before = await stored();
    const { status, body } = await asha.call('POST', 'people', nisha(more));
    expect([status, Object.keys(body.faults)]).toEqual([422, [field]]);
    expect(await stored()).toEqual(before);
  });

  test('what an upload would leave out, a form refuses whole', async () => {
    const before = await stored();
    const status = async (code: string, fields: object) =>
      (await asha.call('PATCH', `people/${ids[code]}`, fields)).status;
    expect(await status('asha', { name: 'Asha Devi' })).toBe(403);
    expect(await status('anil', { name: 'Anil Negi', leftOn: '2027-12-31' })).toBe(403);
    expect(await status('anil', { employeeCode: 'A2' })).toBe(403);
    expect(await status('sunita', { name: 'X' })).toBe(404);
    expect(await status('meera', { employeeCode: 'ravi', name: 'Ravi' })).toBe(422);
    expect(await stored()).toEqual(before);
    expect(await status('anil', { name: 'Anil Negi' })).toBe(200);
  });

  test('an officer is not oneself, a leaver or someone below, and can be nobody', async () => {
    const choose = (code: string, officerId: string | null) =>
      omkar.call('POST', `people/${ids[code]}/officer`, { officerId });
    await office.setActive('ravi', false);
    for (const [code, officer] of [
      ['meera', 'meera'],
      ['meera', 'ravi'],
      ['anil', 'meera'],
    ])
      expect((await choose(code, ids[officer])).body).toMatchObject({
        status: 422,
        faults: { officerId: {} },
      });
    expect((await choose('meera', null)).body.report.changes).toMatchObject([
      { effect: { code: 'cannot-apply' } },
    ]);
    expect(await officers()).not.toHaveProperty('meera');
  });

  test('choosing the stand-in as officer ends the loan', async () => {
    const { id } = await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    const { report } = await omkar.post(`people/${ids.meera}/officer`, { officerId: ids.sunita });
    expect(report.changes[0].fields).toMatchObject([{ before: 'anil', after: 'sunita' }]);
    await omkar.post(`handovers/${id}/back`);
    expect(await officers()).toMatchObject({ meera: 'sunita', ravi: 'anil' });
  });

  test('a confirmation after someone else has changed the record saves nothing', async () => {
    const edit = (clerk: typeof asha, more: object) =>
      clerk.call('PATCH', `people/${ids.meera}`, { name: 'Mira', ...more });
    const { fingerprint } = (await edit(asha, { dryRun: true })).body.report;
    await edit(omkar, { name: 'Meena' });
    expect((await edit(asha, { confirm: fingerprint })).body).toMatchObject({
      report: { stale: true },
      employee: { name: 'Meena' },
    });
  });

  test('a preview does not wait for a change that is being written', async () => {
    await context.database.transaction(async (transaction) => {
      await takeTurn(transaction);
      expect((await asha.post('people', nisha({ dryRun: true }))).report.added).toBe(1);
    });
  });

  test('the staff list holds her people, and uploads again unchanged, also after a handover has ended', async () => {
    await office.sql(
      `update employees set designation = '=1+1', joined_on = '2020-01-06', name = 'मीरा, "M"' where id = $1`,
      ids.meera,
    );
    await asha.call('PATCH', `people/${ids.ravi}`, { leftOn: '2027-01-31' });
    const { id } = await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    const [hers, whole] = [await asha.get('staff-list'), await omkar.get('staff-list')];
    expect(hers).toContain("'=1+1");
    expect(hers).not.toMatch(/sunita|kavita/);
    for (const afterwards of [() => omkar.post(`handovers/${id}/back`), () => undefined]) {
      for (const [clerk, text] of [
        [asha, hers],
        [omkar, whole],
      ])
        expect(await clerk.post('uploads?overwrite=true', filesOf({ 'a.csv': text }))).toMatchObject({
          faults: [],
          added: 0,
          changed: 0,
        });
      await afterwards();
    }
  });

  test('a preview is saved whole for a spreadsheet, with text kept as text, and never saves', async () => {
    const before = await stored();
    const rows = Array.from({ length: 1200 }, (_, n) => `N${n},@Name ${n},Clerk,Theog,Revenue`);
    const files = filesOf({ 'a.csv': lines(EMPLOYEES, ...rows) });
    const sheet = parse(await omkar.post('uploads?sheet=en', files), { bom: true, columns: true });
    expect(sheet).toHaveLength(3 * 1200);
    expect(sheet.at(-1)).toMatchObject({ Name: "'@Name 1199", Field: 'Department', After: 'Revenue' });
    expect((await asha.call('POST', 'people?sheet=hi', nisha())).status).toBe(400);
    expect(await stored()).toEqual(before);
  });

  test("the log shows a command's changes, before and after, of each reader's own people only", async () => {
    const rows = ['employee_code,office,reporting_officer_code', 'meera,Kotkhai,sunita', 'ravi,Jubbal,anil'];
    await importFiles(context.database, [folderOf({ 'a.csv': lines(...rows) })], {
      now: office.records().now(),
    });
    const [entry] = (await asha.get('log')).items;
    expect(entry).toMatchObject({
      clerk: null,
      changes: [{ employeeCode: 'ravi', fields: [{ before: 'Theog', after: 'Jubbal' }] }],
    });
    expect(await omkar.get(`log/${entry.id}/changes?limit=1`)).toMatchObject({
      total: 2,
      items: [{ employeeCode: 'meera' }],
    });
    expect((await omkar.get(`log?employeeId=${ids.ravi}`)).items[0].changes).toHaveLength(1);

    const theirs = await as('tenzin').call('GET', `log/${entry.id}/changes`);
    expect(theirs.body.items).toMatchObject([{ fields: [{}, { before: '', after: 'sunita' }] }]);
    expect(theirs.text).not.toMatch(/anil|ravi/i);
    await asha.call('PATCH', `people/${ids.ravi}`, { name: 'Ravi Negi' });
    expect((await as('tenzin').call('GET', `log/${entry.id + 1}/changes`)).status).toBe(404);
  });

  test('To do names each type of which someone has no balance', async () => {
    const { employee } = await asha.post(
      'people',
      nisha({ openings: [{ leaveTypeCode: 'EL', opening: 0 }] }),
    );
    const lacking = async () =>
      (await asha.get('to-do/no-balance')).items.find(({ person }: any) => person.id === employee.id)
        ?.leaveTypeCodes;
    expect(await lacking()).toContain('CL');
    expect(await lacking()).not.toContain('EL');
    await asha.post('credits', {
      leaveTypeCode: 'CL',
      date: '2027-03-01',
      days: 4,
      orderNumber: '1',
      employeeIds: [employee.id],
    });
    expect((await lacking()) ?? []).not.toContain('CL');
  });
});
