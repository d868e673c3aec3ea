import { expect, test } from 'vitest';
import { CREDITS, OPENINGS, TYPES } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';
import { byCode, codesOf, JANUARY, JULY, useCredits, withdrawalOf } from './credits-support.js';

const named = ({ people }: any) => people.map(({ employeeCode }: any) => employeeCode);

describeOnBoth('a period without its credit', (context) => {
  const { office, asha, hire, serve, state } = useCredits(context);
  const due = async () => (await asha.get('credits/to-do')).due;

  test('is in To do from its first day, until the order is given', async () => {
    expect(await due()).toMatchObject([{ leaveTypeCode: 'EL', date: '2027-01-01', peopleTotal: 4 }]);
    await asha.post('credits', JANUARY);
    office.setTime('2027-06-30T18:00:00Z');
    expect(await due()).toEqual([]);
    office.setTime('2027-06-30T19:00:00Z');
    expect(await due()).toMatchObject([{ date: '2027-07-01', peopleTotal: 4 }]);
    await asha.post('credits', JULY);
    expect(await due()).toEqual([]);
    await asha.post('credits/withdraw', withdrawalOf(JULY));
    expect(await due()).toHaveLength(1);
  });

  test('names a joiner, but nobody whose figure holds it, who earns none, or who never has this leave', async () => {
    await state('meera', 45, '2027-03-01');
    await serve('ravi', null, '2027-01-20');
    for (const code of ['nisha', 'daily']) await hire(code, 'anil');
    await serve('nisha', '2027-02-10');
    await state('nisha', 0, '2027-03-10');
    expect((await due()).map(named)).toEqual([['anil', 'asha', 'nisha']]);
  });
});

describeOnBoth('a setting that is not said', (context) => {
  const { office, ids, asha, omkar, hire, state, setType, importing, available } = useCredits(context);
  const notSaid = async () => (await asha.get('credits/to-do')).notSaid;
  const NEXT_YEAR = { leaveTypeCode: 'CL', date: '2028-01-01', days: 8, orderNumber: '1/2028' };

  test('carrying: a second year is refused by file, whatever is overwritten, until the same import says', async () => {
    await setType('carries_forward = null', 'CL');
    const refused = async (...sheets: string[][]) =>
      codesOf(await importing(sheets, { overwrite: true, dryRun: true }));
    const [opening, credit] = [
      [OPENINGS, 'meera,CL,2028,8'],
      [CREDITS, 'ravi,CL,01/01/2026,8,A'],
    ];
    expect(await refused(opening, credit)).toEqual(['carrying-not-said', 'carrying-not-said']);
    expect(await refused([OPENINGS, 'asha,CL,2027,8'], [CREDITS, 'asha,CL,01/01/2028,8,A'])).toHaveLength(1);
    expect(
      await refused([OPENINGS, 'asha,CL,2028,8', 'meera,CL,2027,9'], [CREDITS, 'ravi,CL,01/07/2027,2,A']),
    ).toEqual([]);
    expect(await refused([...opening, 'meera,CL,2027,remove'])).toEqual([]);
    expect(await refused(opening, credit, [`${TYPES},carries_forward`, 'CL,Casual Leave,yes,no'])).toEqual(
      [],
    );
  });

  test('carrying: what SQL wrote is never refused, and To do asks', async () => {
    await setType('carries_forward = null', 'CL');
    expect(await notSaid()).toEqual([]);
    await office.setOpening('meera', 'CL', 2028, 8);
    expect(codesOf(await importing([[OPENINGS, 'meera,CL,2028,8', 'meera,CL,2027,9']]))).toEqual([]);
    expect(await notSaid()).toMatchObject([
      { leaveTypeCode: 'CL', setting: 'carriesForward', peopleTotal: 1 },
    ]);
    office.setTime('2028-01-02');
    expect((await notSaid()).map(named)).toEqual([['anil', 'meera', 'ravi']]);
  });

  test('carrying: an order leaves out just those affected, until the clerk for everyone answers', async () => {
    await setType('carries_forward = null', 'CL');
    await hire('nisha', 'anil');
    expect(byCode(await asha.post('credits', NEXT_YEAR), 'basis')).toMatchObject({
      nisha: 'full',
      meera: 'carrying-not-said',
    });
    expect((await asha.call('PATCH', 'leave-types/CL', { carriesForward: false })).status).toBe(403);
    expect((await omkar.call('PATCH', 'leave-types/CL', { carriesForward: false })).status).toBe(200);
    expect(byCode(await asha.post('credits', NEXT_YEAR))).toMatchObject({ nisha: 0, meera: 8 });
  });

  test("credited: July's credit waits only for those who were above the limit on 30 June", async () => {
    await setType('credited = null');
    await state('meera', 300.5);
    await state('ravi', 300);
    await state('anil', 315, '2027-09-01');
    const row = (date: string, days = 15) =>
      importing([[CREDITS, `meera,EL,${date},${days},A`]], { overwrite: true, dryRun: true });
    expect(codesOf(await row('01/07/2027'))).toEqual(['credited-not-said']);
    expect([codesOf(await row('30/06/2027')), codesOf(await row('01/07/2027', -10))]).toEqual([[], []]);
    expect((await asha.call('POST', 'credits', { ...JULY, employeeIds: [ids.meera] })).status).toBe(422);
    expect(byCode(await asha.post('credits', JULY))).toEqual({ meera: 0, ravi: 15, anil: 15, asha: 15 });
    expect(await notSaid()).toEqual([]);

    await office.sql(`insert into leave_credits values ($1, 'EL', '2027-07-01', 15, 'A')`, ids.meera);
    expect(codesOf(await row('01/07/2027'))).toEqual([]);
    expect(await notSaid()).toMatchObject([{ setting: 'credited', people: [{ employeeCode: 'meera' }] }]);
    await omkar.call('PATCH', 'leave-types/EL', { credited: 'half-yearly' });
    expect([await notSaid(), await available('meera')]).toEqual([[], 315]);
  });

  test('a changed limit applies to every year, unless the figures that its preview supplies are stated first', async () => {
    await state('meera', 320);
    await office.meera.submit({
      leaveTypeCode: 'EL',
      fromDate: '2027-12-01',
      toDate: '2027-12-25',
      reason: 'Travel abroad',
    });
    office.setTime('2028-03-01');
    const { report } = (await omkar.call('PATCH', 'leave-types/EL', { carryLimit: 240, dryRun: true })).body;
    expect(report.noteDetails).toMatchObject([{ code: 'changed-for-every-year', values: { type: 'EL' } }]);
    expect(report.changedOpenings[0]).toMatchObject({
      employeeCode: 'meera',
      availableBefore: 295,
      availableAfter: 240,
    });

    expect((await asha.call('GET', 'leave-types/EL/brought-forward')).status).toBe(403);
    const file = await omkar.get('leave-types/EL/brought-forward');
    expect(file).toContain('meera,EL,2028,300,2028-01-01');
    expect(codesOf(await importing([file.trim().split('\n')]))).toEqual([]);
    expect(await available('meera', 2028)).toBe(295);
    await omkar.call('PATCH', 'leave-types/EL', { carryLimit: 240 });
    expect([await available('meera', 2028), await available('meera', 2029)]).toEqual([300, 240]);
  });

  test('an old file neither undoes what the desk has since changed in a type, nor is stopped by it', async () => {
    await setType('carries_forward = null, carry_limit = null');
    const file = (days: number) => [
      [
        `${TYPES},carries_forward,carry_limit,max_days_per_application`,
        'HPL,Half Pay Leave,no,no,,',
        `EL,Earned Leave,no,,,${days}`,
      ],
    ];
    for (const carryLimit of [240, 300])
      await omkar.call('PATCH', 'leave-types/EL', { carriesForward: true, carryLimit });
    const earned = async () => (await omkar.get('leave-types')).items[1];
    expect(await importing(file(120))).toMatchObject({
      changed: 1,
      noteDetails: [{ code: 'desk-setting-kept' }],
    });
    expect(await earned()).toMatchObject({
      carriesForward: true,
      carryLimit: 300,
      maxDaysPerApplication: 120,
    });
    await importing(file(180), { overwrite: true });
    expect(await earned()).toMatchObject({ carriesForward: false, carryLimit: null });
    const limited = [[`${TYPES},carries_forward,carry_limit`, 'EL,Earned Leave,no,yes,240']];
    await office.sql('delete from opening_balances');
    expect(await importing(limited)).toMatchObject({ changed: 1, noteDetails: [] });
  });

  test('a leave type is added, edited and retired by form, under the rules of its file', async () => {
    const commuted = {
      code: 'com',
      name: 'Commuted Leave',
      chargedTo: 'HPL',
      chargeRate: '२',
      entersBook: null,
    };
    await omkar.post('leave-types', commuted);
    expect((await omkar.call('POST', 'leave-types', commuted)).body.report.faults).toMatchObject([
      { code: 'type-exists' },
    ]);
    expect(
      (await omkar.call('PATCH', 'leave-types/COM', { carriesForward: true })).body.faults,
    ).toHaveProperty('carriesForward');
    expect((await omkar.call('PATCH', 'leave-types/XL', { name: 'Extra' })).status).toBe(404);
    await omkar.call('PATCH', 'leave-types/COM', { offered: false });
    expect((await asha.get('leave-types')).items.at(-1)).toMatchObject({
      code: 'COM',
      chargeRate: 2,
      offered: false,
    });
    expect((await omkar.get('log')).items).toMatchObject([
      { action: 'leave-type' },
      { action: 'leave-type' },
    ]);
  });
});
