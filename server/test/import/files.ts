import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeEach, expect } from 'vitest';
import { importFiles, type ImportOptions } from '../../src/import/import.js';
import { emptyDatabase, type TestDatabase } from '../support/databases.js';

export const SAMPLES = fileURLToPath(new URL('../../../examples/personnel-files', import.meta.url));

const NOW = new Date('2027-03-10T06:00:00Z');

export const EMPLOYEES = 'employee_code,name,designation,office,department';
export const TYPES = 'code,name,allows_half_day';
export const OPENINGS = 'employee_code,leave_type,year,opening';
export const CREDITS = 'employee_code,leave_type,date,days,order_number';
export const BOOK = 'employee_code,section,title,from_date,to_date';

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

/** A row of an employees file, followed by any optional cells. */
export const person = (code: string, ...more: string[]) =>
  [code, `Person ${code}`, 'Clerk', 'Almora', 'Agriculture', ...more].join();

export const answering = (...sheets: ImportOptions['sheets'] & {}) => ({ sheets });

/** One employee, 007, and one leave type, EL. */
export const BASE = {
  'base-people.csv': lines(EMPLOYEES, person('007')),
  'base-types.csv': lines(TYPES, 'EL,Earned Leave,no'),
};

export type Files = Record<string, string | Uint8Array>;

/** Gives a function that writes files into a new folder. All are removed after the suite. */
export function useFolders() {
  let root: string | undefined;
  afterAll(() => root && rmSync(root, { recursive: true, force: true }));
  return (files: Files = {}) => {
    root ??= mkdtempSync(join(tmpdir(), 'personnel-'));
    const folder = mkdtempSync(join(root, 'files-'));
    for (const [name, contents] of Object.entries(files)) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), contents);
    }
    return folder;
  };
}

/** Imports into the suite's database, which is emptied before each test. */
export function useImports(context: TestDatabase) {
  const folderOf = useFolders();
  const sql = (text: string, ...values: unknown[]) => context.database.query<any>(text, values);
  const clear = () => emptyDatabase(context.database);
  beforeEach(clear);

  const attempt = (files: Files | string, options?: ImportOptions) =>
    importFiles(context.database, [typeof files === 'string' ? files : folderOf(files)], {
      now: NOW,
      ...options,
    });

  /** The personnel tables, without ids. */
  const stored = async () => ({
    employees: await sql(`
      select e.employee_code as code, e.name, e.designation, e.office, e.department, o.employee_code as officer,
        e.active, e.auth_subject as subject
      from employees e left join employees o on o.id = e.reporting_officer_id order by 1`),
    types: await sql('select * from leave_types order by 1'),
    openings: await sql(`
      select employee_code as code, leave_type_code as type, year, opening
      from opening_balances join employees e on e.id = employee_id order by 1, 2, 3`),
    holidays: await sql('select * from holidays order by date, weekday, week, office'),
    credits: await sql(`
      select employee_code as code, leave_type_code as type, date, days, order_number as "order", note
      from leave_credits join employees e on e.id = employee_id order by 1, 2, 3, 5`),
    entries: await sql(`
      select employee_code as code, section, title, from_date as "from", to_date as "to", details::text
      from service_book_entries join employees e on e.id = employee_id order by 1, 2, write_order`),
  });

  return {
    sql,
    clear,
    folderOf,
    attempt,
    stored,
    async load(files: Files | string, options?: ImportOptions) {
      const report = await attempt(files, options);
      expect(report.faults).toEqual([]);
      return report;
    },
    /** The faults, once it is shown that nothing was written. */
    async refuse(files: Files | string, options?: ImportOptions) {
      const before = await stored();
      const report = await attempt(files, options);
      expect(report).toMatchObject({ added: 0, changed: 0, removed: 0 });
      expect(report.faults).not.toEqual([]);
      expect(await stored()).toEqual(before);
      return report.faults.map((fault) => ({ ...fault, file: basename(fault.file) }));
    },
  };
}

export const cause = (words: string | RegExp, more = {}) => ({
  cause: typeof words === 'string' ? expect.stringContaining(words) : expect.stringMatching(words),
  ...more,
});
