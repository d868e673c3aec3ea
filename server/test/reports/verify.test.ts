import { expect, test } from 'vitest';
import { verifyRecords } from '../../src/reports/verify.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { useReports } from './support.js';

describeOnBoth('verify', (context) => {
  const { office, addKindsOfLeave, credit, record, correct } = useReports(context);
  const { meera, anil, sql } = office;

  async function findings() {
    const found: string[] = [];
    await verifyRecords(context.database, ({ level, text }) =>
      found.push(`${level}: ${text.replace(/ \([\w-]{36}\)/, '')}`),
    );
    return found;
  }
  const differences = async () => (await findings()).filter((text) => text.startsWith('difference'));

  test('finds nothing after every kind of step', async () => {
    await office.setOpening('meera', 'EL', 2028, 10);
    await meera.remove(await meera.submit(leave('2027-04-01')));
    await anil.decide(await meera.submit(leave('2027-04-02')), 'reject', 'Not then');
    await meera.cancel(await anil.approve(await meera.submit(leave('2027-03-08', '2027-03-12'))));
    await anil.approve(await meera.submit(leave('2027-12-30', '2028-01-02')));
    await meera.submit(leave('2027-05-01', '2027-05-01', { leaveTypeCode: 'CL', halfDay: true }));
    await meera.cancel(await anil.approve(await meera.submit(tour('2027-06-01'))));
    expect(await findings()).toEqual([]);
  });

  test.each([
    ['update leave_usage set used = 2.5', 'meera EL 2027: used is 2.5, but the ledger gives 3.'],
    ['update leave_usage set pending = 1', 'meera EL 2027: pending is 1, but the ledger gives 0.'],
    ['delete from leave_usage', 'meera EL 2027: used is 0, but the ledger gives 3.'],
    [
      'update applications set days = 2',
      'meera, leave 15–17 Mar 2027: it records 2 days, but its dates make 3.',
    ],
    ['update applications set days_restored = 1', 'it records 1 days restored, but 0 were due.'],
    [`update applications set leave_type_code = 'CL'`, 'charges it to another employee or leave type'],
    [
      `update applications set status = 'rejected'`,
      'being rejected calls for 0 used and 0 pending in 2027, but the ledger has 3 and 0.',
    ],
    [`update applications set status = 'cancelled'`, 'it is cancelled, but restores no date'],
    [`update applications set status = 'cancelled', cancelled_at = '2027-04-01'`, 'restores no date'],
    ['update applications set decided_at = null', 'it is approved, but records no decision'],
    [
      'update applications set blocked_until = null',
      'it blocks no date, but should block its dates up to 2027-03-17',
    ],
    ['update applications set blocked_until = from_date', 'it blocks its dates up to 2027-03-15'],
    [
      'update applications set (from_date, to_date, blocked_until) = (from_date + 7, to_date + 7, to_date + 7)',
      'the ledger has it on other dates',
    ],
    ['delete from feed_heads', 'anil: the change feed ends at event 0, but event 2 is stored.'],
    ['update feed_heads set position = 1', 'meera: the change feed ends at event 1, but event 2 is stored.'],
    ['truncate feed_heads, changes', 'meera: the change feed ends at event 0, but there are applications'],
    ['update applications set charge_rate = 2', 'being approved calls for 6 used and 0 pending in 2027,'],
    ['update applications set charged_to = null', 'being approved calls for 0 used and 0 pending in 2027,'],
    [
      'update leave_usage set used_from_july = 3',
      'meera EL 2027: used_from_july is 3, but its applications give 0.',
    ],
    [
      `set local session_replication_role = replica; update leave_types set carries_forward = true;
       insert into opening_balances (employee_id, leave_type_code, year, opening, as_on, approved_before)
       select employee_id, 'EL', 2028, 30, '2028-01-01', '[{"year": 2027, "used": 4}]' from applications`,
      'meera EL 2028: the opening allows for 4 days approved in 2027, but only 3 were ever applied for.',
    ],
    [`update applications set free_dates = '{2027-03-16}'`, 'it records 3 days, but its dates make 2.'],
  ])('names the difference planted by: %s', async (statement, words) => {
    await anil.approve(await meera.submit(leave('2027-03-15', '2027-03-17')));
    await context.database.transaction(({ script }) => script(statement));
    expect(await differences()).toContainEqual(expect.stringContaining(words));
  });

  test.each([
    ['update applications set blocked_until = to_date', 'should block its dates up to 2027-03-09'],
    [
      `update applications set cancelled_at = cancelled_at + '1 day'`,
      'its cancellation calls for 2027-03-11',
    ],
    [`update applications set status = 'approved'`, 'it is approved, but records a cancellation'],
  ])('names the difference planted in a tour that was cut short by: %s', async (statement, words) => {
    await meera.cancel(await anil.approve(await meera.submit(tour('2027-03-08', '2027-03-12'))));
    await sql(statement);
    expect(await differences()).toContainEqual(expect.stringContaining(words));
  });

  test('finds nothing after holidays, rates, late changes, recordings and repeated corrections', async () => {
    await addKindsOfLeave();
    await office.setOpening('meera', 'HPL', 2028, 60);
    await meera.submit(leave('2027-03-12', '2027-03-15', { leaveTypeCode: 'CL' }));
    await meera.submit(leave('2027-10-01', '2028-03-28', { leaveTypeCode: 'MAT' }));
    const commuted = await record('meera', leave('2027-01-04', '2027-01-13', { leaveTypeCode: 'COM' }));
    await correct(await correct(commuted, '2027-01-10'), '2027-01-07');
    expect(await meera.balance('HPL', 2028)).toMatchObject({ opening: 54 });
    expect(await findings()).toEqual([]);
  });

  test('counts what is brought forward, and warns once of a deficit that carries', async () => {
    await addKindsOfLeave();
    await meera.submit(leave('2028-01-01', '2028-01-20'));
    await credit('ravi', '2027-02-01', -32);
    expect(await findings()).toEqual([
      'warning: ravi EL 2027: the balance is negative, with -2 days available.',
    ]);
  });

  test('warns of a negative balance, and of an application with an inactive officer', async () => {
    await meera.submit(leave('2027-03-15', '2027-03-17'));
    await office.setOpening('meera', 'EL', 2027, 1.5);
    await office.setActive('anil', false);
    expect(await findings()).toEqual([
      'warning: meera EL 2027: the balance is negative, with -1.5 days available.',
      'warning: meera, leave 15–17 Mar 2027: pending with anil, who is inactive. Run "reassign anil".',
    ]);
  });
});
