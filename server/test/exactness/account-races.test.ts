import { describe, expect, it } from 'vitest';
import { hasPostgres } from '../support/databases.js';
import { actions, applyForLeave, desk, succeed } from './rig/client.js';
import { personnelSystem, type Employee } from './rig/personnel.js';
import { march, tally, usePair } from './rig/racing.js';
import { behindLock } from './rig/waiting.js';
import { createWriter } from './rig/writer.js';

const NOW = new Date(march(10));

describe.skipIf(!hasPostgres)('races over leave that carries forward', () => {
  const { pair, done, hire, hireTwo, hireClerk, race, balanceOf } = usePair();
  const personnel = () => personnelSystem(pair.database);
  const carry = (limit: number | null) =>
    pair.database.query(`update leave_types set carries_forward = true, carry_limit = $1 where code = 'EL'`, [
      limit,
    ]);
  const creditOf = (employee: Employee, orderNumber: string) => ({
    employee,
    type: 'EL',
    date: '2028-01-01',
    days: 15,
    orderNumber,
  });
  const creditRow = ({ code }: Employee, order_number: string) => ({
    employee_code: code,
    leave_type: 'EL',
    date: '2028-01-01',
    days: 15,
    order_number,
  });

  it('gives the same days to December or to January, and not to both', async () => {
    const { applicant } = await hireTwo();
    await carry(null);
    const replies = await race([
      applyForLeave(applicant, '2027-12-01', '2027-12-15'),
      applyForLeave(applicant, '2028-01-01', '2028-01-15'),
    ]);
    expect(tally(replies)).toEqual({ 201: 1, '422 insufficient-balance': 1 });
    expect(await balanceOf(applicant, 2028)).toMatchObject({ available: 5 });
  });

  it('leaves a stated year at its figure, however many rejections come at once', async () => {
    const { applicant, officer } = await hireTwo();
    await carry(10);
    const pending = await Promise.all(
      [10, 11, 12].map((month) => done(applyForLeave(applicant, `2027-${month}-01`, `2027-${month}-05`))),
    );
    await personnel().setOpening(applicant, 'EL', 2028, 35);
    expect(tally(await race(pending.map((one) => actions.reject(officer, one))))).toEqual({ 200: 3 });
    expect(await balanceOf(applicant, 2028)).toMatchObject({ opening: 35 });
  });

  it('gives the same days to June or to July, and not to both', async () => {
    const { applicant } = await hireTwo();
    await carry(null);
    await pair.database.query(`update leave_types set credited = 'half-yearly' where code = 'EL'`);
    await pair.database.query(`update opening_balances set as_on = '2027-01-01' where year = 2027`);
    await personnel().credit({ ...creditOf(applicant, '7/2027'), date: '2027-07-01' });
    const replies = await race([
      applyForLeave(applicant, '2027-06-01', '2027-06-15'),
      applyForLeave(applicant, '2027-07-01', '2027-07-25'),
    ]);
    expect(tally(replies)).toEqual({ 201: 1, '422 insufficient-balance': 1 });
    const { available, firstHalf } = await balanceOf(applicant);
    expect([
      [20, 5],
      [10, 20],
    ]).toContainEqual([available, firstHalf.available]);
  });

  it('takes off leave that is approved while a figure is being stated, and not leave approved before', async () => {
    const { applicant, officer } = await hireTwo();
    await carry(null);
    const [before, meanwhile] = [
      await done(applyForLeave(applicant, '2027-11-01', '2027-11-02')),
      await done(applyForLeave(applicant, '2027-12-01', '2027-12-05')),
    ];
    await done(actions.approve(officer, before));
    await pair.database.transaction(async (transaction) => {
      await transaction.query(`insert into opening_balances values ($1, 'EL', 2028, 33)`, [applicant.id]);
      await done(actions.approve(officer, meanwhile));
    });
    expect(await balanceOf(applicant, 2028)).toMatchObject({ available: 28 });
  });

  it('counts an approval as before every figure of one statement, or after them all', async () => {
    await carry(null);
    for (let round = 0; round < 4; round++) {
      const { applicant, officer } = await hireTwo();
      const pending = await done(applyForLeave(applicant, '2027-12-01', '2027-12-05'));
      await behindLock(pair.database, 'lock table leave_usage, opening_balances in exclusive mode', () =>
        Promise.all([
          done(actions.approve(officer, pending)),
          pair.database.query(
            `insert into opening_balances select $1, 'EL', year, 40 from generate_series(2028, 2029) year,
               lateral pg_sleep(0.02 + 0 * year)`,
            [applicant.id],
          ),
        ]),
      );
      const years = [await balanceOf(applicant, 2028), await balanceOf(applicant, 2029)];
      expect([
        [40, 40],
        [35, 35],
      ]).toContainEqual(years.map(({ available }) => available));
    }
  });

  it('counts an order once when two clerks, an import and plain SQL all enter it', async () => {
    const [{ applicant }, one, other] = [await hireTwo(), await hireClerk(), await hireClerk()];
    await carry(null);
    const credit = creditOf(applicant, '1/2028');
    await behindLock(pair.database, 'lock table leave_credits in exclusive mode', () =>
      Promise.all([
        succeed(pair.servers[0], desk.credit(one, credit)),
        succeed(pair.servers[1], desk.credit(other, credit)),
        personnel().load([creditRow(applicant, '1/2028')], NOW),
        personnel().credit(credit),
      ]),
    );
    expect(await balanceOf(applicant, 2028)).toMatchObject({ opening: 35 });
  });

  it('makes and loses no day while credits and imports commit among leave that spans New Year', async () => {
    const [officer, clerk] = [await hire(), await hireClerk()];
    await carry(null);
    const applicants = await Promise.all(Array.from({ length: 4 }, () => hire(officer)));
    // Two have next year stated, so their December leave reaches it as late changes.
    const openings = applicants.flatMap(({ code }, index) =>
      (index < 2 ? [2027] : [2027, 2028]).map((year) => ({
        employee_code: code,
        leave_type: 'EL',
        year,
        opening: 300,
      })),
    );
    await personnel().load(openings, NOW);
    const writers = applicants.map((applicant, index) =>
      createWriter(applicant, officer, '2027-12-25', (call) => succeed(pair.servers[index % 2], call)),
    );

    const ROUNDS = 6;
    let crediting = true;
    async function credits() {
      for (let round = 0; round < ROUNDS; round++) {
        await Promise.all([
          personnel().load([...openings, ...applicants.map((who) => creditRow(who, `Import ${round}`))], NOW),
          ...applicants.map((who) => personnel().credit({ ...creditOf(who, `SQL ${round}`), days: -4 })),
          ...applicants.map((who) =>
            succeed(pair.servers[round % 2], desk.credit(clerk, creditOf(who, `Desk ${round}`))),
          ),
        ]);
      }
    }
    const writes = writers.map(async ({ cycle, daysUsed }) => {
      while (crediting || daysUsed() < 10) await cycle();
    });
    await Promise.all([credits().finally(() => (crediting = false)), ...writes]);

    for (const { applicant, daysUsed } of writers) {
      const december = await balanceOf(applicant, 2027);
      expect(december.used).toBeGreaterThan(0);
      expect(await balanceOf(applicant, 2028)).toMatchObject({
        used: daysUsed() - december.used,
        available: 300 + ROUNDS * (15 - 4 + 15) - daysUsed(),
      });
    }
  });
});
