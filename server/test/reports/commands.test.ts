import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { exportFiles } from '../../src/reports/export.js';
import { verifyRecords } from '../../src/reports/verify.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';
import { useFolders } from '../import/files.js';

describeOnBoth('office commands', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil, sql } = office;
  const folderOf = useFolders();

  async function findings() {
    const found: string[] = [];
    await verifyRecords(context.database, ({ level, text }) =>
      found.push(`${level}: ${text.replace(/ \([\w-]{36}\)/, '')}`),
    );
    return found;
  }

  async function exported(folder = join(folderOf(), 'new')) {
    await exportFiles(context.database, folder);
    const read = (name: string): any[] =>
      parse(readFileSync(join(folder, name)), { columns: true, bom: true });
    return { leave: read('leave.csv'), tours: read('tours.csv'), balances: read('balances.csv') };
  }

  test('verify finds nothing after every kind of step', async () => {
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
      'being rejected calls for 2027 release 3, 2027 reserve -3, but the ledger has 2027 debit -3,',
    ],
  ])('verify names the difference planted by: %s', async (statement, words) => {
    await anil.approve(await meera.submit(leave('2027-03-15', '2027-03-17')));
    await sql(statement);
    const found = await findings();
    expect(found).toEqual([expect.stringContaining(words)]);
    expect(found[0]).toMatch(/^difference/);
  });

  test('verify warns of a negative balance, and of an application with an inactive officer', async () => {
    await meera.submit(leave('2027-03-15', '2027-03-17'));
    await office.setOpening('meera', 'EL', 2027, 1.5);
    await office.setActive('anil', false);
    expect(await findings()).toEqual([
      'warning: meera EL 2027: the balance is negative, with -1.5 days available.',
      'warning: meera, leave 15–17 Mar 2027: pending with anil, who is inactive. Run "reassign anil".',
    ]);
  });

  test('export writes applications and balances under employee codes, without deleted ones', async () => {
    const applied = await meera.submit(
      leave('2027-03-15', '2027-03-17', { reason: 'विवाह, "घर" पर\nदो दिन' }),
    );
    await anil.approve(applied);
    await meera.remove(await meera.submit(leave('2027-04-01')));
    await ravi.submit(tour('2027-03-16', '2027-03-17', { estimatedCost: 0 }));
    await office.setOpening('meera', 'EL', 2027, 0.5);

    const { leave: leaves, tours, balances } = await exported();
    const at = '2027-03-10T04:30:00.000Z';
    expect(leaves).toEqual([
      {
        ...{ id: applied.id, employee_code: 'meera', approver_code: 'anil', leave_type_code: 'EL' },
        ...{
          from_date: '2027-03-15',
          to_date: '2027-03-17',
          half_day: 'false',
          days: '3',
          reason: applied.reason,
        },
        ...{
          leave_address: '',
          contact: '',
          status: 'approved',
          remarks: '',
          cancel_reason: '',
          days_restored: '',
        },
        ...{ created_at: at, decided_at: at, cancelled_at: '' },
      },
    ]);
    expect(tours).toMatchObject([
      { employee_code: 'ravi', destination: 'Rohru', mode: 'road', estimated_cost: '0', days: '2' },
    ]);
    expect(balances).toHaveLength(12);
    expect(balances).toContainEqual({
      employee_code: 'meera',
      leave_type_code: 'EL',
      year: '2027',
      opening: '0.5',
      used: '3',
      pending: '0',
      available: '-2.5',
    });
  });

  test('no exported cell can run as a formula, wherever a spreadsheet splits the row', async () => {
    await meera.submit(
      leave('2027-03-15', '2027-03-15', {
        reason: '=SUM(1+1)',
        leaveAddress: '@home;=1+1',
        contact: '+91 90000 00001',
      }),
    );
    await ravi.submit(tour('2027-03-16', '2027-03-16', { purpose: '-2+3' }));
    const folder = folderOf({ 'leave.csv': 'from last month' });
    const { leave: leaves, tours } = await exported(folder);
    expect(leaves).toMatchObject([{ reason: "'=SUM(1+1)", contact: "'+91 90000 00001" }]);
    expect(tours).toMatchObject([{ purpose: "'-2+3" }]);
    expect(readFileSync(join(folder, 'leave.csv'), 'utf8')).toContain(`"'@home;=1+1"`);
    expect(readdirSync(folder)).toEqual(['balances.csv', 'leave.csv', 'tours.csv']);
    expect(statSync(join(folder, 'leave.csv')).mode & 0o077).toBe(0);
  });

  test('export gives headers when there are no rows, every row when there are many, and a plain refusal', async () => {
    await sql(
      `insert into opening_balances select id, 'HPL', year, 1 from employees, generate_series(2000, 2999) year`,
    );
    const folder = folderOf({ taken: '' });
    expect((await exported(folder)).balances).toHaveLength(6012);
    expect(readFileSync(join(folder, 'tours.csv'), 'utf8')).toMatch(
      /^\ufeffid,employee_code,approver_code,purpose,.*\n$/,
    );
    await expect(exportFiles(context.database, join(folder, 'taken'))).rejects.toThrow(
      'Cannot write to the folder',
    );
  });
});
