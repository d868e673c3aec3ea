import { beforeEach, expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';

describeOnBoth('half-years and the statement', (context) => {
  const office = useOffice(context);
  const { meera, anil, sql } = office;
  const ofMeera = `from employees where employee_code = 'meera'`;
  const on = (date: string) => office.setTime(`${date}T10:00:00+05:30`);
  const state = (year: number, opening: number, asOn = `${year}-01-01`) =>
    sql(
      `insert into opening_balances (employee_id, leave_type_code, year, opening, as_on) select id, 'EL', $1, $2, $3 ${ofMeera}
       on conflict (employee_id, year, leave_type_code) do update set opening = $2, as_on = $3`,
      ...[year, opening, asOn],
    );
  const credit = (date: string, days: number, order = 'FIN/41/2027') =>
    sql(`insert into leave_credits select id, 'EL', $1, $2, $3 ${ofMeera}`, date, days, order);
  const revise = (days: number | null) =>
    sql(
      `insert into credit_revisions (employee_id, leave_type_code, date, order_number, days, reason)
       select employee_id, leave_type_code, date, order_number, $1, 'Issued in error' from leave_credits`,
      days,
    );
  const statement = () => meera.read('/leave-balances/EL/statement');
  const lines = async () =>
    (await statement()).items.map(
      ({ date, kind, days, balance }: any) => `${date} ${kind} ${days} ${balance}`,
    );
  const asOn = async () =>
    (
      await sql(
        `select as_on from opening_balances where leave_type_code = 'EL' and employee_id = (select id ${ofMeera}) order by year`,
      )
    ).map((row) => row.as_on);

  beforeEach(async () => {
    on('2027-07-10');
    await sql(
      `update leave_types set carries_forward = true, carry_limit = 300, credited = 'half-yearly' where code = 'EL'`,
    );
    await state(2027, 315);
  });

  it('lists the lapse of 30 June among the parts of the opening, which add up to it', async () => {
    await credit('2027-07-01', 15);
    await meera.submit(leave('2027-06-21', '2027-06-25'));
    expect(await meera.balance()).toMatchObject({ opening: 320, pending: 5, available: 315 });
    expect(await meera.read('/leave-balances/EL/ledger')).toMatchObject({
      opening: 320,
      openingParts: [
        { kind: 'stated' },
        { kind: 'stated' },
        { kind: 'late_change', days: -10, date: '2027-06-30', lapsedMidYear: true },
        { kind: 'credit', days: 15 },
      ],
    });
  });

  it('charges each day to its own half-year, and gives it back there', async () => {
    await credit('2027-07-01', 15);
    const approved = await anil.approve(await meera.submit(leave('2027-06-26', '2027-07-14')));
    expect((await meera.balance()).available).toBe(301);
    await meera.cancel(approved);
    expect(await meera.balance()).toMatchObject({
      available: 306,
      firstHalf: { available: 310, lapsed: 10 },
    });
  });

  it("keeps July's credit from June's leave", async () => {
    on('2027-06-28');
    await state(2027, 10);
    await credit('2027-07-01', 15);
    const { body } = await meera.apply(leave('2027-06-06', '2027-06-30'));
    expect(body.detail).toBe('Insufficient balance: 10 days available.');
    await meera.submit(leave('2027-07-01', '2027-07-25'));
  });

  it('shows a withdrawn order struck out, and counts it for nothing until it is entered again', async () => {
    const before = await meera.read('/leave-balances');
    await credit('2027-07-01', 15);
    await revise(null);
    await credit('2027-07-01', 15, 'fin / 41 / 2027');
    expect(await meera.read('/leave-balances')).toEqual(before);
    expect((await meera.read('/leave-balances/EL/ledger')).openingParts.at(-1)).toMatchObject({
      days: 0,
      withdrawn: 15,
      note: 'Issued in error',
    });
    await revise(8);
    expect(await lines()).toEqual([
      '2027-01-01 stated 315 315',
      '2027-06-30 lapsed -15 300',
      '2027-07-01 withdrawn 0 300',
      '2027-07-01 credit 8 308',
    ]);
    expect((await meera.balance()).available).toBe(308);
  });

  it('keeps the date of a figure that is corrected, or deleted and written again', async () => {
    await state(2027, 315, '2027-09-06');
    await office.setOpening('meera', 'EL', 2027, 316);
    await context.database.transaction(({ script }) =>
      script(`delete from opening_balances where leave_type_code = 'EL';
        insert into opening_balances select id, 'EL', year, 317 from employees, unnest('{1990, 2027, 2990}'::int[]) year`),
    );
    expect(await asOn()).toEqual(['1990-12-31', '2027-09-06', '2990-01-01']);
  });

  it('lets nobody write the leave that a figure allows for', async () => {
    await anil.approve(await meera.submit(leave('2027-08-01', '2027-08-30')));
    await state(2028, 300);
    await sql(`update opening_balances set approved_before = null`);
    expect((await meera.balance('EL', 2028)).available).toBe(300);
  });

  it('gives the statement with orders and numbers, and pending leave apart', async () => {
    await sql(
      `insert into leave_types (code, name, charged_to, charge_rate) values ('COM', 'Commuted', 'EL', 2)`,
    );
    await credit('2027-07-01', 15);
    const taken = await anil.approve(
      await meera.submit(leave('2027-07-08', '2027-07-12', { leaveTypeCode: 'COM' })),
    );
    await meera.cancel(taken);
    await anil.decide(await meera.submit(leave('2027-08-01')), 'reject', 'Audit');
    const pending = await meera.submit(leave('2027-09-01', '2027-09-03'));
    expect(await statement()).toMatchObject({
      employee: { employeeCode: 'meera' },
      items: [
        { kind: 'stated', figure: 315, asOn: '2027-01-01', half: 1 },
        { kind: 'lapsed', days: -15 },
        { kind: 'credit', orderNumber: 'FIN/41/2027', half: 2 },
        {
          kind: 'leave',
          days: -4,
          balance: 311,
          toDate: '2027-07-09',
          number: taken.number,
          takenAs: { chargeRate: 2 },
        },
      ],
      pending: [{ number: pending.number, days: 3 }],
      balances: [{ year: 2027, available: 308 }],
    });
  });

  it.each(['HPL', 'XX', '%00'])('has no statement of %s, which she does not hold', async (code) => {
    expect((await meera.call('GET', `/leave-balances/${code}/statement`)).status).toBe(404);
  });
});
