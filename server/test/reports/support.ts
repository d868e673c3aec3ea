import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { correctApplication, recordLeave } from '../../src/applications/office.js';
import { exportFiles } from '../../src/reports/export.js';
import { useFolders } from '../import/files.js';
import type { TestDatabase } from '../support/databases.js';
import { useOffice } from '../support/office.js';

export const parseCsv = (csv: string | Buffer): any[] => parse(csv, { columns: true, bom: true });

export const scopeOf = (...codes: string[]) => ({
  select: 'select id from employees where employee_code = any($1)',
  values: [codes],
});

/** The usual office, with Kavita as its clerk. */
export function useReports(context: TestDatabase) {
  const office = useOffice(context);
  const folderOf = useFolders();

  async function asClerk(work: (clerk: any) => Promise<any>) {
    const [{ id }] = await office.sql(`select id from employees where employee_code = 'kavita'`);
    const now = office.records().now();
    return context.database.transaction((transaction) => work({ transaction, clerkId: id, now }));
  }

  return {
    office,
    folderOf,
    /** EL and HPL carry, CL skips second Saturdays and Sundays, COM takes two of HPL, and MAT has no balance. */
    async addKindsOfLeave() {
      await office.sql(
        `update leave_types set carries_forward = code <> 'CL', counts_holidays = code <> 'CL'`,
      );
      await office.sql(`insert into leave_types (code, name, charged_to, charge_rate, needs_balance)
        values ('COM', 'Commuted Leave', 'HPL', 2, true), ('MAT', 'Maternity Leave', null, 1, false)`);
      await office.sql(`insert into holidays (weekday, week, name) values (6, 2, 'Second Saturday')`);
      await office.setOpening('meera', 'HPL', 2027, 40);
    },
    credit: (code: string, date: string, days: number) =>
      office.sql(
        `insert into leave_credits select id, 'EL', $2, $3, '7/2027' from employees where employee_code = $1`,
        ...[code, date, days],
      ),
    async record(code: string, { leaveTypeCode, fromDate, toDate }: any) {
      const [{ id }] = await office.sql('select id from employees where employee_code = $1', code);
      const leave = { leaveTypeCode, fromDate, toDate, halfDay: false, orderNumber: '41/2027' };
      return asClerk((clerk) => recordLeave(clerk, id, leave));
    },
    correct: ({ id, version }: any, restoreFrom: string) =>
      asClerk((clerk) => correctApplication(clerk, id, { version, restoreFrom, reason: 'Rejoined early' })),
    /** The rows of each file, under its name without `.csv`. */
    async exported(month?: string, folder = join(folderOf(), 'new')): Promise<any> {
      await exportFiles(office.records(), folder, month);
      const files = readdirSync(folder).map((name) => [
        name.slice(0, -4),
        parseCsv(readFileSync(join(folder, name))),
      ]);
      return { ...Object.fromEntries(files), folder };
    },
  };
}

/** The named cells of each row, on one line. */
export const cellsOf = (rows: any[], columns: string) =>
  rows.map((row) =>
    columns
      .split(' ')
      .map((column) => row[column])
      .join(),
  );
