import { expect, test } from 'vitest';
import { HOUR } from '../../src/durations.js';
import { removeClerk } from '../../src/office/clerks.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnBoth } from '../support/databases.js';
import { filesOf, useDesk } from './desk.js';

describeOnBoth("a clerk's grant", (context) => {
  const { office, ids, asha, omkar } = useDesk(context);
  const { login, issueCode } = accountCalls(office);
  const hasDesk = async () => (await asha.call('GET', 'overview')).status === 200;
  const moveOffice = (name: string) =>
    office.sql(`update employees set office = $1 where name = 'asha'`, name);
  const slipFor = async (code: string, clerk = asha) => {
    const [{ oneTimeCode }] = (await clerk.post('codes', { employeeIds: [ids[code]] })).items;
    return { oneTimeCode };
  };

  test('outlasts a new officer or a new office, and ends with both', async () => {
    await office.setOfficer('asha', 'sunita');
    await moveOffice(' ROHRU');
    expect(await hasDesk()).toBe(true);
    await office.setOfficer('asha', 'anil');
    await moveOffice('Kullu');
    expect(await hasDesk()).toBe(true);
    await office.setOfficer('asha', 'sunita');
    expect(await hasDesk()).toBe(false);
  });

  test('does not count a stand-in as a new officer', async () => {
    const { id } = await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    await moveOffice('Kullu');
    await omkar.post(`handovers/${id}/back`);
    await omkar.post('handovers', { fromId: ids.anil, toId: ids.sunita });
    expect(await hasDesk()).toBe(true);
    await office.setOfficer('asha', 'kavita');
    expect(await hasDesk()).toBe(false);
  });

  test('is said to end by the upload that transfers her', async () => {
    const files = filesOf({
      'staff.csv':
        'employee_code,name,designation,office,department,reporting_officer_code\nasha,asha,Assistant,Kullu,Revenue,sunita',
    });
    const preview = await omkar.post('uploads', files);
    expect(preview.noteDetails).toContainEqual(
      expect.objectContaining({ code: 'grant-ends', values: { people: ['asha asha'] } }),
    );
    expect(await hasDesk()).toBe(true);
    await omkar.post(`uploads?confirm=${preview.fingerprint}`, files);
    expect(await hasDesk()).toBe(false);
  });

  test.each([
    ['removed', () => removeClerk(context.database, 'asha')],
    ['marked inactive', () => office.setActive('asha', false)],
  ])("takes her unused slips with it when she is %s, and no one else's", async (_, end) => {
    const [hers, his] = [await slipFor('meera'), await slipFor('ravi', omkar)];
    await end();
    expect([(await login(hers)).status, (await login(his, 'ravi')).status]).toEqual([401, 200]);
    const { items } = await omkar.post('codes', { new: true });
    expect(items.map(({ employeeCode }: any) => employeeCode)).toContain('meera');
  });

  test('leaves a trace that the owner of the account sees: who issued each code, and when it was used', async () => {
    const slip = await slipFor('meera');
    office.wait(HOUR);
    await login(slip);
    office.wait(HOUR);
    await issueCode();
    expect((await office.meera.read('/me')).signInCodes).toMatchObject([
      { issuedAt: '2027-03-10T06:30:00.000Z', issuedBy: null, usedAt: null },
      {
        issuedAt: '2027-03-10T04:30:00.000Z',
        issuedBy: { name: 'asha' },
        usedAt: '2027-03-10T05:30:00.000Z',
      },
    ]);
    expect((await office.ravi.read('/me')).signInCodes).toEqual([]);
  });
});
