import { beforeEach, expect, test } from 'vitest';
import { appointClerk } from '../../src/office/clerks.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnBoth } from '../support/databases.js';
import { leave } from '../support/office.js';
import { filesOf, PAPER_LEAVE, useDesk } from './desk.js';

const STAFF = 'employee_code,name,designation,office,department,reporting_officer_code,active,previous_code';

// Asha reports to Anil, who reports to Kavita. She is the clerk for everyone, and has made up an employee, Ghost.
describeOnBoth('a clerk who tries to decide her own leave', (context) => {
  const { office, ids, asha, omkar, hire, lines } = useDesk(context);
  const { login } = accountCalls(office);
  const status = async (...request: Parameters<typeof asha.call>) => (await asha.call(...request)).status;
  const codeFor = (code: string) => asha.call('POST', 'codes', { employeeIds: [ids[code]] });
  const codesOf = (people: any[]) => people.map(({ employeeCode }) => employeeCode).sort();
  const hers = async () => (await office.as('asha').read('/leave-applications')).items[0];
  const forward = async (officer: string) => {
    const { id, version } = await hers();
    expect((await office.as(officer).call('POST', `/approvals/${id}/forward`, { version })).status).toBe(200);
  };
  const herLine = () =>
    office.sql(`select employee_code, auth_subject, active, left_on, reporting_officer_id from employees
      where lower(name) in ('asha', 'anil', 'kavita') order by name`);

  async function upload(...rows: string[]) {
    const files = filesOf({ 'staff.csv': rows.join('\n') });
    const { fingerprint } = await asha.post('uploads?overwrite=true', files);
    if (fingerprint) await asha.post(`uploads?overwrite=true&confirm=${fingerprint}`, files);
  }

  beforeEach(async () => {
    await appointClerk(context.database, 'asha', null);
    await hire('ghost', 'sunita');
    await office.setOpening('asha', 'EL', 2027, 30);
    await office.as('asha').submit(leave('2027-04-05'));
  });

  test('gets no code for anyone above her, alone or in a batch', async () => {
    for (const code of ['asha', 'anil', 'kavita']) expect((await codeFor(code)).status, code).toBe(403);
    await office.sql('delete from accounts');
    const { items, leftOut } = await asha.post('codes', { new: true, unused: true });
    expect(codesOf(items)).toEqual(['ghost', 'meera', 'ravi', 'sunita']);
    expect(codesOf(leftOut)).toEqual(['anil', 'asha', 'kavita', 'omkar', 'tenzin']);
    expect((await omkar.call('POST', 'codes', { employeeIds: [ids.anil] })).status).toBe(200);
  });

  test('gets none for the officer who stands in, nor for the one who will return', async () => {
    await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    for (const code of ['sunita', 'anil']) expect((await codeFor(code)).status, code).toBe(403);
  });

  test('gets none for a former officer while he holds, or has forwarded, her application', async () => {
    await office.setOfficer('asha', 'sunita');
    expect((await codeFor('anil')).status).toBe(403);
    await forward('anil');
    expect((await codeFor('anil')).status).toBe(403);
    await office.as('asha').remove(await hers());
    expect((await codeFor('anil')).status).toBe(200);
  });

  test('cannot use a slip that she kept, once its owner is her officer', async () => {
    const [{ oneTimeCode }] = (await codeFor('sunita')).body.items;
    await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    expect((await login({ oneTimeCode }, 'sunita')).body).toMatchObject({ status: 401, expired: true });
  });

  test('moves neither herself nor anyone above her under the made-up employee', async () => {
    const before = await herLine();
    for (const code of ['asha', 'anil', 'kavita']) {
      expect(await status('POST', `people/${ids[code]}/officer`, { officerId: ids.ghost }), code).toBe(403);
    }
    for (const [from, leftOut] of [
      ['anil', ['asha']],
      ['kavita', ['anil']],
    ] as const) {
      const handover = await asha.post('handovers', { fromId: ids[from], toId: ids.ghost });
      expect(codesOf(handover.leftOut)).toEqual(leftOut);
    }
    expect(await herLine()).toEqual(before);
    expect(await hers()).toMatchObject({ approver: { name: 'Anil' } });
  });

  test('cannot hand over the officer to whom it was forwarded, or send it on herself', async () => {
    await forward('anil');
    await office.meera.submit(leave('2027-04-05'));
    const [meeras] = (await office.anil.read('/approvals?kind=leave')).items;
    await office.anil.call('POST', `/approvals/${meeras.application.id}/forward`, { version: 1 });
    await asha.post('handovers', { fromId: ids.kavita, toId: ids.ghost });
    await asha.post(`people/${ids.anil}/reassign`);
    expect(await status('POST', `people/${ids.asha}/reassign`)).toBe(403);
    expect(await hers()).toMatchObject({ approver: { name: 'Kavita' } });
    expect((await lines()).anil).toBe('kavita');
  });

  test("takes nobody's place by an upload", async () => {
    const before = await herLine();
    for (const rows of [
      [STAFF, 'asha,asha,Assistant,Rohru,Revenue,ghost,yes,'],
      [STAFF, 'ghost,ghost,Assistant,Rohru,Revenue,,yes,', 'anil,Anil,Clerk,Theog,Revenue,ghost,yes,'],
      [STAFF, 'ghost,ghost,Assistant,Rohru,Revenue,,yes,', 'kavita,Kavita,Clerk,Theog,Revenue,ghost,yes,'],
      [STAFF, 'anil,Anil,Clerk,Theog,Revenue,kavita,no,'],
      [
        STAFF,
        'old,Anil,Clerk,Theog,Revenue,kavita,yes,anil',
        'anil,ghost,Assistant,Rohru,Revenue,,yes,ghost',
      ],
      ['employee_code,name,designation,office,department,auth_subject', 'anil,Anil,Clerk,Theog,Revenue,mine'],
      [
        'employee_code,name,designation,office,department,left_on',
        'anil,Anil,Clerk,Theog,Revenue,2027-03-31',
      ],
    ]) {
      await upload(...rows);
      expect(await herLine(), rows.at(-1)).toEqual(before);
    }
  });

  test('or by the forms', async () => {
    const before = await herLine();
    for (const change of [
      { reportingOfficerId: ids.ghost },
      { reportingOfficerId: null },
      { employeeCode: 'other' },
      { authSubject: 'mine' },
      { active: false },
      { leftOn: '2027-03-31' },
    ]) {
      for (const code of ['asha', 'anil']) {
        expect(
          await status('PATCH', `people/${ids[code]}`, change),
          `${code} ${JSON.stringify(change)}`,
        ).toBe(403);
      }
    }
    expect(await herLine()).toEqual(before);
    expect(await status('PATCH', `people/${ids.anil}`, { designation: 'Tehsildar' })).toBe(200);
  });

  test('does not record it as sanctioned on paper, and the made-up employee cannot decide it', async () => {
    expect(await status('POST', `people/${ids.asha}/leave`, PAPER_LEAVE)).toBe(403);
    const [{ oneTimeCode }] = (await codeFor('ghost')).body.items;
    const ghost = office.withToken((await login({ oneTimeCode }, 'ghost')).body.accessToken);
    expect((await ghost.decide(await hers(), 'approve')).status).toBe(404);
    expect((await office.as('asha').decide(await hers(), 'approve')).status).toBe(403);
  });
});
