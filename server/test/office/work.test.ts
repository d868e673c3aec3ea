import { expect, test } from 'vitest';
import { reviewWatchedBalances } from '../../src/office/deficits.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { JULY_CREDIT, PAPER_LEAVE, useDesk } from './desk.js';

describeOnBoth("a clerk's work", (context) => {
  const { office, ids, asha, omkar, hire, stored } = useDesk(context);
  const toDo = async (list: string) =>
    (await omkar.get('to-do'))[list].items.map(({ person }: any) => person.employeeCode);

  test('people are found by part of a name in either script, by code and by office', async () => {
    await hire('0042', 'anil', 'लक्ष्मी सिंह ठाकुर');
    await hire('00421', 'anil', 'Deepak Kumar Sharma');
    for (const q of ['सिंह', 'laxmi', 'Lakshmi Singh', 'thakur'])
      expect(await asha.find(q), q).toEqual(['0042']);
    for (const q of ['SHARM', 'दीपक', 'शर्मा कुमार', '421']) expect(await asha.find(q), q).toEqual(['00421']);
    expect(await asha.find('००४२')).toEqual(['0042', '00421']);
    expect(await asha.find('theog')).toEqual(['anil', 'meera', 'ravi']);
    for (const q of ['%', '_', "'", '\\', '(', '््']) expect(await asha.find(q), q).toEqual([]);
  });

  test('pages of people leave nobody out', async () => {
    const first = await omkar.get('people?limit=5');
    const second = await omkar.get(`people?limit=5&cursor=${first.nextCursor}`);
    expect([first.total, second.nextCursor]).toEqual([8, null]);
    expect([...first.items, ...second.items].map(({ employeeCode }) => employeeCode)).toEqual(
      await omkar.find(),
    );
  });

  test("a half-year's credit is previewed, given once, and pointed out under another number", async () => {
    const before = await stored();
    expect(await asha.post('credits', { ...JULY_CREDIT, dryRun: true })).toMatchObject({
      added: 4,
      similar: [],
    });
    expect(await stored()).toEqual(before);
    expect(await asha.post('credits', JULY_CREDIT)).toMatchObject({ added: 4, unchanged: 0, leftOut: [] });
    expect(await asha.post('credits', JULY_CREDIT)).toMatchObject({ added: 0, unchanged: 4 });
    expect([(await office.meera.balance()).available, (await office.sunita.balance()).available]).toEqual([
      45, 30,
    ]);
    expect((await office.meera.read('/leave-balances/EL/ledger')).openingParts[1]).toMatchObject({
      orderNumber: '41/2027',
      by: { employeeCode: 'asha' },
    });

    const again = await omkar.post('credits', {
      ...JULY_CREDIT,
      date: '2027-07-02',
      orderNumber: '41-2027',
      dryRun: true,
    });
    expect(again.similar).toEqual([{ orderNumber: '41/2027', date: '2027-07-01', days: 15, people: 4 }]);
  });

  test.each([
    [{ days: 16 }, 'days'],
    [{ days: 0 }, 'days'],
    [{ days: 0.25 }, 'days'],
    [{ leaveTypeCode: 'XL' }, 'leaveTypeCode'],
    [{ date: '2072-07-01' }, 'date'],
    [{ employeeIds: [] }, 'employeeIds'],
    [{ designation: ' ' }, 'designation'],
    [{ employeeId: 'misspelt' }, 'body'],
  ])('a credit with %j is refused whole', async (wrong, field) => {
    await asha.post('credits', { ...JULY_CREDIT, employeeIds: [ids.meera] });
    const before = await stored();
    const { body } = await asha.call('POST', 'credits', { ...JULY_CREDIT, ...wrong });
    expect(Object.keys(body.faults)).toEqual([field]);
    expect(await stored()).toEqual(before);
  });

  test('a credit that one stated opening would swallow is refused, naming whose it is', async () => {
    await office.sql(`update leave_types set carries_forward = true where code = 'EL'`);
    await office.setOpening('ravi', 'EL', 2028, 45);
    expect((await asha.call('POST', 'credits', { ...JULY_CREDIT, dryRun: true })).body).toMatchObject({
      faults: { date: { code: 'credit-before-opening' } },
      people: [{ employeeCode: 'ravi' }],
      peopleTotal: 1,
    });
  });

  test('a repeated request gets the same codes, which are stored in no readable form', async () => {
    await hire('0042', 'anil');
    const [first, second] = await Promise.all([1, 2].map(() => asha.post('codes', { new: true }, 'one key')));
    expect(second).toEqual(first);
    expect(first).toMatchObject({ items: [{ employeeCode: '0042' }], leftOut: [{ employeeCode: 'asha' }] });
    expect((await asha.call('POST', 'codes', { employeeIds: [ids.ravi] }, 'one key')).body.code).toBe(
      'key-reused',
    );
    const [{ text }] = await office.sql(`select encode(sealed_reply, 'escape') as text from office_receipts`);
    expect(text).not.toContain(first.items[0].oneTimeCode);

    expect((await asha.post('codes', { new: true })).items).toEqual([]);
    const [{ employeeCode, oneTimeCode }] = (await asha.post('codes', { new: true, unused: true })).items;
    expect((await office.signedOut.call('POST', '/auth/login', { employeeCode, oneTimeCode })).status).toBe(
      200,
    );
  });

  test('paper leave is recorded, shortened and changed in kind, and each step is logged', async () => {
    const recorded = await omkar.post(`people/${ids.kavita}/leave`, PAPER_LEAVE, 'one key');
    expect(await omkar.post(`people/${ids.kavita}/leave`, PAPER_LEAVE, 'one key')).toEqual(recorded);
    const path = `applications/${recorded.id}`;
    const { version } = await omkar.post(`${path}/correct`, {
      version: 1,
      restoreFrom: '2027-01-07',
      reason: 'Recalled',
    });
    const change = { version, restoreFrom: '2027-01-05', reason: 'Converted', orderNumber: '8/2027' };
    expect(
      (await omkar.call('POST', `${path}/change-kind`, { ...change, leaveTypeCode: 'HPL' })).body.code,
    ).toBe('insufficient-balance');
    expect((await office.kavita.balance()).used).toBe(3);
    await omkar.post(`${path}/change-kind`, { ...change, leaveTypeCode: 'CL' });

    expect((await omkar.get(`people/${ids.kavita}`)).balances).toMatchObject([{ used: 2 }, { used: 1 }]);
    expect((await omkar.get('log')).items).toMatchObject([
      { action: 'change-kind', orderNumber: '8/2027' },
      { action: 'correct', details: { fromDate: '2027-01-07', toDate: '2027-01-08' } },
      {
        action: 'record',
        orderNumber: '7/2027',
        clerk: { employeeCode: 'omkar' },
        people: [{ name: 'Kavita' }],
      },
    ]);
  });

  test('the log is read by person and by Indian date, counts only the scope, and cannot be altered', async () => {
    await omkar.post('credits', JULY_CREDIT);
    office.setTime('2027-03-11T00:10:00+05:30');
    await omkar.post('codes', { employeeIds: [ids.meera] });
    const actions = async (query: string) =>
      (await asha.get(`log?${query}`)).items.map(({ action }: any) => action);
    expect(await actions(`employeeId=${ids.ravi}`)).toEqual(['credit']);
    expect(await actions('date=2027-03-11')).toEqual(['codes']);
    expect((await asha.get('log')).items).toMatchObject([{ peopleTotal: 1 }, { peopleTotal: 4 }]);
    for (const table of ['office_log', 'office_log_people'])
      await expect(office.sql(`delete from ${table}`)).rejects.toThrow('append-only');
  });

  test('To do lists what is stuck', async () => {
    await office.meera.submit(leave('2027-04-01'));
    await office.kavita.approve(await office.sunita.submit(tour('2027-03-15', '2027-03-25')));
    await office.anil.approve(await office.ravi.submit(leave('2027-04-01')));
    office.setTime('2027-03-18T10:00:00+05:30');
    await office.tenzin.submit(leave('2027-04-01'));
    await hire('0042', 'ravi');
    await office.setActive('ravi', false);
    expect(await toDo('waiting')).toEqual(['meera']);
    expect(await toDo('officer-away')).toEqual(['tenzin']);
    expect(await toDo('no-officer')).toEqual(['0042', 'kavita']);
    expect(await toDo('leavers')).toEqual(['ravi']);
    expect(await toDo('no-balance')).toContain('0042');
    expect(await toDo('never-signed-in')).toContain('0042');
    expect(await toDo('never-signed-in')).not.toContain('meera');
  });

  test('days brought forward count as something for the new year', async () => {
    office.setTime('2028-01-02T10:00:00+05:30');
    const withoutEarnedLeave = async () =>
      (await asha.get('to-do/no-balance')).items.filter(({ leaveTypeCodes }: any) =>
        leaveTypeCodes.includes('EL'),
      );
    expect(await withoutEarnedLeave()).toHaveLength(4);
    await office.sql(`update leave_types set carries_forward = true where code = 'EL'`);
    expect(await withoutEarnedLeave()).toMatchObject([{ person: { employeeCode: 'asha' } }]);
  });

  test.each([
    ['a lowered opening', () => office.setOpening('meera', 'EL', 2027, 5)],
    ['a removed opening', () => office.sql('delete from opening_balances')],
    ['a first opening below what was taken', () => office.setOpening('meera', 'EL', 2028, 5)],
    ['a deduction', () => omkar.post('credits', { ...JULY_CREDIT, days: -25, designation: 'Clerk' })],
    ['a new limit', () => office.sql(`update leave_types set carry_limit = 5 where code = 'EL'`)],
    ['an end to carrying', () => office.sql('update leave_types set carries_forward = false')],
  ])('a deficit from %s is on To do until it is made good', async (_, lower) => {
    await office.sql(`update leave_types set carries_forward = true where code = 'EL'`);
    await office.meera.submit(leave('2028-01-01', '2028-01-10'));
    expect(await toDo('negative')).toEqual([]);
    await lower();
    expect(await toDo('negative')).toEqual(['meera']);
    expect(await toDo('negative')).toEqual(['meera']);
    await omkar.post('credits', { ...JULY_CREDIT, date: '2028-01-01' });
    expect(await toDo('negative')).toEqual([]);
  });

  test('after a change to many balances, To do says how many are unchecked until they have been reviewed', async () => {
    await office.sql(`insert into employees (employee_code, name, designation, office, department)
      select n, n, 'Peon', 'Theog', 'Revenue' from generate_series(1, 2100) n`);
    await office.sql(
      `insert into opening_balances select id, 'HPL', 2027, 20 from employees where designation = 'Peon'`,
    );
    await office.sql(`update opening_balances set opening = 10 where leave_type_code = 'HPL'`);
    await office.setOpening('7', 'HPL', 2027, -1);
    expect((await omkar.get('to-do')).negative.unchecked).toBe(1100);
    await reviewWatchedBalances(office.records());
    expect((await omkar.get('to-do')).negative).toMatchObject({ total: 1, unchecked: 0 });
    expect(await office.sql('select from watched_balances')).toHaveLength(1);
  });
});
