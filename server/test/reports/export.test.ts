import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { EXPORT_FILES, exportFiles, streamExport } from '../../src/reports/export.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { cellsOf, parseCsv, scopeOf, useReports } from './support.js';

describeOnBoth('the export', (context) => {
  const { office, folderOf, exported, addKindsOfLeave, credit } = useReports(context);
  const { meera, ravi, anil, sql } = office;

  test('writes applications and balances under employee codes, without deleted ones', async () => {
    const applied = await meera.submit(
      leave('2027-03-15', '2027-03-17', { reason: 'विवाह, "घर" पर\nदो दिन' }),
    );
    await anil.approve(applied);
    await meera.remove(await meera.submit(leave('2027-04-01')));
    await ravi.submit(tour('2027-03-16', '2027-03-17', { estimatedCost: 0 }));
    await office.setOpening('meera', 'EL', 2027, 0.5);

    const { leave: leaves, tours, balances } = await exported();
    const at = '2027-03-10T04:30:00.000Z';
    expect(leaves).toMatchObject([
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
        ...{ application_number: applied.number, name: 'Meera', office: 'Theog', decided_by_code: 'anil' },
      },
    ]);
    expect(tours).toMatchObject([
      { employee_code: 'ravi', destination: 'Rohru', mode: 'road', estimated_cost: '0', days: '2' },
    ]);
    expect(balances).toHaveLength(12);
    expect(balances[5]).toMatchObject({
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
    const { leave: leaves, tours } = await exported(undefined, folder);
    expect(leaves).toMatchObject([{ reason: "'=SUM(1+1)", contact: "'+91 90000 00001" }]);
    expect(tours).toMatchObject([{ purpose: "'-2+3" }]);
    expect(readFileSync(join(folder, 'leave.csv'), 'utf8')).toContain(`"'@home;=1+1"`);
    expect(readdirSync(folder)).toEqual(['balances.csv', 'leave.csv', 'service-book.csv', 'tours.csv']);
    expect(statSync(join(folder, 'leave.csv')).mode & 0o077).toBe(0);
  });

  test('gives headers when there are no rows, every row when there are many, and a plain refusal', async () => {
    await sql(
      `insert into opening_balances select id, 'HPL', year, 1 from employees, generate_series(2000, 2999) year`,
    );
    const folder = folderOf({ taken: '' });
    expect((await exported(undefined, folder)).balances).toHaveLength(6012);
    expect(readFileSync(join(folder, 'tours.csv'), 'utf8')).toMatch(
      /^\ufeffid,employee_code,approver_code,purpose,.*\n$/,
    );
    await expect(exportFiles(office.records(), join(folder, 'taken'))).rejects.toThrow(
      'Cannot write to the folder',
    );
  });

  test('gives the dates and days that were taken of leave cut short', async () => {
    await addKindsOfLeave();
    const casual = leave('2027-03-06', '2027-03-11', { leaveTypeCode: 'CL' });
    await meera.cancel(await anil.approve(await meera.submit(casual)));
    await meera.cancel(await anil.approve(await meera.submit(leave('2027-04-01', '2027-04-02'))));
    await meera.submit(leave('2027-05-01'));
    await ravi.cancel(await anil.approve(await ravi.submit(tour('2027-03-06', '2027-03-11'))));
    const files = await exported();
    expect(cellsOf([...files.leave, ...files.tours], 'status days taken_from taken_to days_taken')).toEqual([
      'cancelled,5,2027-03-06,2027-03-09,3',
      'cancelled,2,,,0',
      'pending,1,,,0',
      'cancelled,6,2027-03-06,2027-03-09,4',
    ]);
  });

  async function fillLeaveAccount() {
    await addKindsOfLeave();
    await credit('meera', '2028-01-01', 15);
    await office.setOpening('meera', 'EL', 2029, 50);
    await anil.approve(await meera.submit(leave('2027-03-01', '2027-03-04')));
  }

  test('gives the parts of each opening', async () => {
    await fillLeaveAccount();
    const { balances } = await exported();
    const earned = balances.filter((row: any) => row.name === 'Meera' && row.leave_type_code === 'EL');
    expect(
      cellsOf(earned, 'year opening stated_opening brought_forward credited late_changes available'),
    ).toEqual(['2027,30,30,0,0,0,26', '2028,41,,26,15,0,41', '2029,46,50,0,0,-4,46']);
  });

  test('reads back as an import, and changes no balance, even with --overwrite', async () => {
    await fillLeaveAccount();
    await credit('ravi', '2027-07-01', -2.5);
    await anil.approve(await ravi.submit(tour('2027-03-02')));
    const { folder, ...before } = await exported('2027-03');
    const readBack = (options = {}) =>
      importFiles(context.database, [folder], { now: office.records().now(), ...options });

    expect(await readBack()).toMatchObject({ faults: [], added: 2, changed: 0, removed: 0 });
    expect(await sql('select from service_book_entries')).toHaveLength(2);
    expect(await readBack({ overwrite: true })).toMatchObject({
      faults: [],
      added: 0,
      changed: 0,
      removed: 0,
    });
    expect(await exported('2027-03')).toMatchObject(before);
  });

  test('shows a clerk nobody outside the scope, and nothing that anyone wrote', async () => {
    const written = { reason: 'Secret reason', leaveAddress: 'Secret address', contact: '90000 00001' };
    const { body } = await anil.decide(
      await meera.submit(leave('2027-03-08', '2027-03-12', written)),
      'approve',
      'Secret',
    );
    await meera.cancel(body);
    await anil.approve(await meera.submit(tour('2027-03-01', '2027-03-02', { purpose: 'Secret purpose' })));
    await anil.approve(await ravi.submit(leave('2027-03-01')));
    await anil.approve(await ravi.submit(tour('2027-03-02')));

    for (const file of EXPORT_FILES) {
      const options = { scope: scopeOf('meera'), forClerk: true, month: '2027-03' };
      const csv = await text(streamExport(office.records(), file, options));
      expect(new Set(cellsOf(parseCsv(csv), 'employee_code')), file).toEqual(new Set(['meera']));
      expect(csv).not.toMatch(/Secret|Rohru|90000 0|Plans changed|ravi|anil/i);
    }
  });

  test('gives what lapsed on 30 June a column, and counts it among the late changes', async () => {
    await sql(
      `update leave_types set carries_forward = true, carry_limit = 20, credited = 'half-yearly' where code = 'EL'`,
    );
    await sql(`update opening_balances set as_on = '2027-01-01'`);
    await sql(`insert into leave_credits select id, 'EL', '2027-07-01', 15, '7/2027' from employees`);
    const columns =
      'leave_type_code opening stated_opening brought_forward credited late_changes lapsed_mid_year as_on';
    expect(cellsOf((await exported()).balances.slice(1, 3), columns)).toEqual([
      'EL,35,30,0,15,-10,10,2027-01-01',
      'EL,20,,20,0,0,0,',
    ]);
  });

  test('lets go of the database when a download is abandoned', async () => {
    await sql(
      `insert into opening_balances select id, 'HPL', year, 1 from employees, generate_series(2000, 2999) year`,
    );
    for (let downloads = 0; downloads < 6; downloads++) {
      const download = streamExport(office.records(), 'balances.csv', {});
      await once(download, 'readable');
      download.destroy();
    }
    expect(parseCsv(await text(streamExport(office.records(), 'balances.csv', {})))).toHaveLength(6012);
  });
});
