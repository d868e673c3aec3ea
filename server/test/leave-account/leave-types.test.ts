import { beforeEach, expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';

describeOnBoth('kinds of leave', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil, sql } = office;
  const on = (date: string) => office.setTime(`${date}T10:00:00+05:30`);
  const of = (leaveTypeCode: string, fromDate: string, toDate = fromDate, more = {}) =>
    leave(fromDate, toDate, { leaveTypeCode, ...more });
  const offeredTo = async (person: typeof meera) =>
    (await person.read('/leave-balances')).leaveTypes.map(({ code }: any) => code);

  beforeEach(async () => {
    await sql(`update leave_types set counts_holidays = false where code = 'CL'`);
    await sql(`insert into leave_types (code, name, max_days_per_application, needs_balance, charged_to, charge_rate)
      values ('COM', 'Commuted Leave', null, true, 'HPL', 2), ('MAT', 'Maternity Leave', 180, false, null, 1)`);
    await sql(`insert into holidays (weekday, week, name) values (6, 2, 'Second Saturday')`);
    await office.setOpening('meera', 'HPL', 2027, 120);
  });

  it('leaves out Sundays and holidays, as they were at submission', async () => {
    const approved = await anil.approve(await meera.submit(of('CL', '2027-03-12', '2027-03-15')));
    expect(approved).toMatchObject({ days: 2, freeDates: ['2027-03-13', '2027-03-14'] });
    expect((await meera.apply(leave('2027-03-14'))).body.code).toBe('overlap');
    await sql(`update leave_types set counts_holidays = true`);
    on('2027-03-14');
    expect((await meera.cancel(approved)).body.daysRestored).toBe(1);
    expect(await meera.balance('CL')).toMatchObject({ used: 1, available: 7 });
  });

  it('applies the maximum to the days charged, and refuses leave made only of free dates', async () => {
    expect((await meera.submit(of('CL', '2027-03-10', '2027-03-16'))).days).toBe(5);
    for (const request of [
      of('CL', '2027-04-10', '2027-04-11'),
      of('CL', '2027-04-11', undefined, { halfDay: true }),
    ])
      expect((await meera.apply(request)).body.faults).toEqual({ fromDate: { code: 'only-holidays' } });
  });

  it("keeps an office's own holiday to that office", async () => {
    await sql(`update employees set office = 'Rohru' where employee_code = 'ravi'`);
    await sql(`insert into holidays values ('2027-04-20', 'Rohru fair', 'ROHRU')`);
    const request = of('CL', '2027-04-19', '2027-04-21');
    expect([(await meera.submit(request)).days, (await ravi.submit(request)).days]).toEqual([3, 2]);
    expect((await meera.read('/leave-balances')).holidays).toEqual([
      { date: null, weekday: 6, week: 2, name: 'Second Saturday', nameHi: null },
    ]);
  });

  it('charges commuted leave twice to half-pay leave, at the rate of its submission', async () => {
    const approved = await anil.approve(await meera.submit(of('COM', '2027-04-01', '2027-04-10')));
    expect((await meera.balance('HPL')).available).toBe(100);
    await sql(`update leave_types set charged_to = 'EL', charge_rate = 3 where code = 'COM'`);
    on('2027-04-07');
    expect((await meera.cancel(approved)).body).toMatchObject({ daysRestored: 4, chargedTo: 'HPL' });
    expect((await meera.balance('HPL')).available).toBe(108);
    const [restore] = (await meera.read('/leave-balances/HPL/ledger')).items;
    expect(restore).toMatchObject({ change: 8, takenAs: { name: 'Commuted Leave', chargeRate: 2 } });
  });

  it('counts a refusal of commuted leave in its own days', async () => {
    await office.setOpening('meera', 'HPL', 2027, 3);
    expect((await meera.apply(of('COM', '2027-04-01', '2027-04-02'))).body.detail).toBe(
      'Insufficient balance: 1 day available.',
    );
  });

  it('moves no balance for maternity leave, and tells the officer how much came before', async () => {
    const before = await meera.read('/leave-balances');
    await anil.approve(await meera.submit(of('MAT', '2027-10-01', '2028-03-28')));
    expect((await meera.apply(of('MAT', '2029-10-01', '2030-03-30'))).body.code).toBe('exceeds-maximum');
    await meera.submit(of('MAT', '2029-10-01', '2029-12-31'));
    expect(await meera.read('/leave-balances')).toEqual(before);
    expect(await sql('select from balance_ledger')).toEqual([]);
    expect((await anil.read('/approvals?kind=leave')).items).toMatchObject([
      { balances: [], takenBefore: 180 },
    ]);
  });

  it('offers each person the types they can take, and keeps a retired one in history', async () => {
    expect([await offeredTo(meera), await offeredTo(ravi)]).toEqual([
      ['CL', 'COM', 'EL', 'HPL', 'MAT'],
      ['CL', 'EL', 'MAT'],
    ]);
    const pending = await meera.submit(leave('2027-04-01'));
    await sql(`update leave_types set offered = false where code = 'EL'`);
    expect(await offeredTo(ravi)).toEqual(['CL', 'MAT']);
    expect((await meera.apply(leave('2027-04-02'))).body.faults.leaveTypeCode.code).toBe(
      'unknown-leave-type',
    );
    await anil.approve(pending);
    expect(await meera.balance()).toMatchObject({ used: 1, leaveType: { offered: false } });
  });

  it.each([
    [`carry_limit = 300 where code = 'EL'`, 'limit_needs_carrying'],
    [`carries_forward = true where code = 'COM'`, 'carrying_needs_own_balance'],
    [`charged_to = 'EL' where code = 'MAT'`, 'charging_needs_balance'],
    [`charge_rate = 2 where code = 'EL'`, 'rate_needs_charged_to'],
    [`charged_to = 'EL' where code = 'HPL'`, 'charged_to_has_own_balance'],
    [`charged_to = 'EL' where code = 'EL'`, 'charged_to_has_own_balance'],
  ])('refuses the contradictory setting %s', (change, constraint) =>
    expect(sql(`update leave_types set ${change}`)).rejects.toMatchObject({ constraint }),
  );

  it('keeps which half of the day was asked for, and only for a half day', async () => {
    await meera.submit(of('CL', '2027-03-11', undefined, { halfDay: true, half: 'afternoon' }));
    expect((await meera.read('/leave-applications')).items).toMatchObject([{ days: 0.5, half: 'afternoon' }]);
    expect((await meera.apply(of('CL', '2027-03-12', undefined, { half: 'forenoon' }))).body.faults).toEqual({
      half: { code: 'not-valid' },
    });
  });
});
