import { beforeEach, describe, expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';

describeOnBoth('the leave account', (context) => {
  const office = useOffice(context);
  const { meera, anil, sql } = office;
  const on = (date: string) => office.setTime(`${date}T10:00:00+05:30`);
  const state = (year: number, opening: number, type = 'EL') =>
    office.setOpening('meera', type, year, opening);
  const credit = (date: string, days: number, order = '1/2028', type = 'EL') =>
    sql(
      `insert into leave_credits (employee_id, leave_type_code, date, days, order_number)
       select id, $1, $2, $3, $4 from employees where employee_code = 'meera'`,
      ...[type, date, days, order],
    );
  const available = async (year: number, type = 'EL') => (await meera.balance(type, year))?.available;
  const partsOf = async (year: number) =>
    (await meera.read(`/leave-balances/EL/ledger?year=${year}`)).openingParts.map(({ kind, days }: any) => [
      kind,
      days,
    ]);

  beforeEach(async () => {
    on('2027-12-20');
    await sql(`update leave_types set carries_forward = true, carry_limit = 300 where code = 'EL'`);
  });

  describe('carrying forward', () => {
    it("opens next year with what this one leaves, and January's credit", async () => {
      await credit('2028-01-01', 15);
      expect(await meera.balance('EL', 2028)).toMatchObject({ opening: 45, stated: false });
      expect(await partsOf(2028)).toEqual([
        ['brought_forward', 30],
        ['credit', 15],
      ]);
    });

    it("gives a January rejection's days to the new year, and takes December leave filed late", async () => {
      await credit('2028-01-01', 15);
      const pending = await meera.submit(leave('2027-12-21', '2027-12-30'));
      expect(await available(2028)).toBe(35);
      on('2028-01-05');
      await anil.decide(pending, 'reject', 'Audit');
      expect(await available(2028)).toBe(45);
      on('2028-01-06');
      await meera.submit(leave('2027-12-27', '2027-12-31'));
      expect(await meera.balance()).toMatchObject({ available: 25, carriedForward: 25, lapsed: 0 });
      expect([await available(2028), await available(2029)]).toEqual([40, 40]);
    });

    it('never lets December spend the days that January has been promised', async () => {
      await meera.submit(leave('2028-01-03', '2028-01-22'));
      expect(await meera.balance()).toMatchObject({ available: 30, usable: 10 });
      expect((await meera.apply(leave('2027-12-20', '2027-12-30'))).body).toMatchObject({
        detail: 'Insufficient balance: 10 days available.',
        year: 2027,
      });
      await meera.submit(leave('2027-12-20', '2027-12-29'));
      expect(await available(2028)).toBe(0);
    });

    it('counts the days met in both years when leave across New Year falls short', async () => {
      await state(2027, 5);
      expect((await meera.apply(leave('2027-12-30', '2028-01-10'))).body).toMatchObject({
        available: 5,
        year: 2028,
      });
      await meera.submit(leave('2027-12-30', '2028-01-03'));
    });

    it('reaches a year beyond those listed', async () => {
      await meera.submit(leave('2031-01-01', '2031-01-25'));
      expect(await meera.balance('EL', 2030)).toMatchObject({ available: 30, usable: 5 });
    });

    it('spends first the days that would lapse', async () => {
      await state(2027, 310);
      await credit('2028-01-01', 15);
      expect(await available(2028)).toBe(315);
      await meera.submit(leave('2027-12-01', '2027-12-04'));
      expect(await available(2028)).toBe(315);
      on('2028-01-01');
      expect(await meera.balance()).toMatchObject({ carriedForward: 300, lapsed: 6 });
      await meera.submit(leave('2027-12-21', '2027-12-30'));
      expect(await available(2028)).toBe(311);
    });

    it('carries a deficit', async () => {
      await meera.submit(leave('2027-12-21', '2027-12-30'));
      await state(2027, 4);
      await credit('2028-01-01', 15);
      expect(await meera.balance()).toMatchObject({ available: -6, usable: 0 });
      expect(await available(2028)).toBe(9);
    });

    it('lets casual leave lapse, though its year can still be filed for', async () => {
      on('2028-01-01');
      expect(await meera.balance('CL')).toMatchObject({ available: 8, carriedForward: 0, lapsed: 8 });
      expect(await meera.balance('CL', 2028)).toBeUndefined();
      await credit('2028-01-01', 14, '2/2028', 'CL');
      await meera.submit(leave('2027-12-30', '2027-12-30', { leaveTypeCode: 'CL' }));
      expect([await available(2027, 'CL'), await available(2028, 'CL')]).toEqual([7, 14]);
    });
  });

  describe('a stated opening', () => {
    async function cancelledAfterStating() {
      const approved = await anil.approve(await meera.submit(leave('2027-12-21', '2027-12-30')));
      await state(2028, 35);
      await meera.cancel(approved);
    }

    it('follows leave that changes afterwards in the year before', async () => {
      await cancelledAfterStating();
      expect(await available(2028)).toBe(45);
      await anil.approve(await meera.submit(leave('2027-12-21', '2027-12-23')));
      expect(await available(2028)).toBe(42);
      expect(await partsOf(2028)).toEqual([
        ['stated', 35],
        ['late_change', 7],
      ]);
    });

    it('is unchanged by the same figure, even when its row is deleted and written again', async () => {
      await cancelledAfterStating();
      await state(2028, 35);
      await context.database.transaction(({ script }) =>
        script(`delete from opening_balances where year = 2028;
          insert into opening_balances select id, 'EL', 2028, 35 from employees where employee_code = 'meera'`),
      );
      expect(await partsOf(2028)).toEqual([
        ['stated', 35],
        ['late_change', 10],
      ]);
    });

    it('starts afresh from a different figure, and keeps each change', async () => {
      await cancelledAfterStating();
      await state(2028, 50);
      await state(2028, 35);
      expect(await partsOf(2028)).toEqual([
        ['stated', 35],
        ['stated', 15],
        ['stated', -15],
      ]);
      expect(await available(2028)).toBe(35);
    });

    it('takes nothing from the openings or credits of earlier years, until it is removed', async () => {
      await cancelledAfterStating();
      await state(2027, 100);
      expect(await available(2028)).toBe(45);
      await expect(credit('2027-07-01', 15)).rejects.toMatchObject({
        constraint: 'credit_before_stated_opening',
      });
      await sql('delete from opening_balances where year = 2028');
      expect(await partsOf(2028)).toEqual([['brought_forward', 100]]);
    });
  });

  it('takes a credit once, refuses other days under its order, and never changes one', async () => {
    await credit('2027-07-01', 15);
    await credit('2027-07-01', 15);
    await credit('2027-08-01', -10, 'Encashment 7');
    await expect(credit('2027-07-01', 10)).rejects.toMatchObject({ constraint: 'credit_differs' });
    await expect(sql('delete from leave_credits')).rejects.toThrow('append-only');
    expect(await available(2027)).toBe(35);
  });

  it('says why each hold was released', async () => {
    await meera.remove(await meera.submit(leave('2027-12-21')));
    await anil.decide(await meera.submit(leave('2027-12-21')), 'reject', 'Audit');
    await anil.approve(await meera.submit(leave('2027-12-21')));
    const { items } = await meera.read('/leave-balances/EL/ledger');
    const releases = items.filter(({ kind }: any) => kind === 'release');
    expect(releases.map(({ event }: any) => event)).toEqual(['approved', 'rejected', 'deleted']);
  });

  it('answers 304 for balances until anything in them changes', async () => {
    const headers = { 'if-none-match': (await meera.call('GET', '/leave-balances')).headers.etag };
    const status = async () => (await meera.call('GET', '/leave-balances', undefined, headers)).status;
    expect(await status()).toBe(304);
    await sql(`insert into holidays values ('2028-01-26', 'Republic Day')`);
    expect(await status()).toBe(200);
  });
});
