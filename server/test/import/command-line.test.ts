import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { dateInIndia, plusDays, yearOf } from '@employee-records/core';
import { parse } from 'csv-parse/sync';
import { expect, onTestFinished, test, vi } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { createPostgresDatabase, describeOnPostgres, hasPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { BOOK, EMPLOYEES, lines, OPENINGS, person, SAMPLES, useFolders } from './files.js';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const folderOf = useFolders();
const patiently = { timeout: 40_000, interval: 100 };

function start(url: string, ...args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { ...process.env, DATABASE_URL: url },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function run(url: string, ...args: string[]) {
  const child = start(url, ...args);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { status, stdout, stderr };
}

test('a dry run needs no database, and a real import does', async () => {
  const dry = await run('', 'import', SAMPLES, '--dry-run', '--json');
  expect(dry).toMatchObject({ status: 0, stderr: '' });
  expect(JSON.parse(dry.stdout)).toMatchObject({
    added: 38,
    changed: 0,
    unchanged: 0,
    removed: 0,
    faults: [],
  });
  expect(await run('', 'import', SAMPLES)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Set DATABASE_URL.*\n$/),
  });
});

test.each([
  ['import'],
  ['import', SAMPLES, '--encoding', 'hindi'],
  ['import', SAMPLES, '--column', 'Name'],
  ['import', SAMPLES, '--table', 'Sheet1=payroll'],
  ['export'],
  ['reassign'],
])('wrong usage %# of %s exits with 2', async (...args) => {
  expect(await run('', ...args)).toMatchObject({ status: 2, stdout: '' });
});

test.skipIf(!hasPostgres)(
  'from an empty PostgreSQL and files to an approved leave',
  { timeout: 120_000 },
  async () => {
    const url = await createPostgresDatabase();
    const day = plusDays(dateInIndia(new Date()), 7);
    const credit = folderOf({ 'credit.csv': lines(OPENINGS, `020417,EL,${yearOf(day)},30`) });
    expect(await run(url, 'import', SAMPLES, credit)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('Employees: 5 added'),
    });
    const codes: any[] = parse((await run(url, 'codes', '020417', '010236')).stdout, {
      columns: true,
      bom: true,
    });

    const [banner] = await once(start(url, 'serve', '--port', '0', '--workers', '1').stdout, 'data');
    const origin = /http:\S+/.exec(String(banner))![0];
    async function call(path: string, token: string, body?: object): Promise<any> {
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const reply = await fetch(origin + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
      });
      expect(reply.ok, path).toBe(true);
      return reply.json();
    }
    const signIn = (employeeCode: string) =>
      call('/auth/login', '', {
        employeeCode,
        oneTimeCode: codes.find((row) => row.employee_code === employeeCode).one_time_code,
      });

    const { accessToken: nirmala, employee } = await signIn('020417');
    expect(employee.name).toBe('Nirmala Rawat');
    expect((await call('/service-book?section=salary', nirmala)).items[0]).toMatchObject({
      title: 'November 2026',
      details: { 'Net pay': '₹41,854' },
    });
    const { id, version } = await call('/leave-applications', nirmala, leave(day));
    await call(`/approvals/${id}/decision`, (await signIn('010236')).accessToken, {
      version,
      decision: 'approve',
    });
    expect((await call('/leave-balances', nirmala)).items).toContainEqual(
      expect.objectContaining({ leaveTypeCode: 'EL', year: yearOf(day), used: 1, pending: 0, available: 29 }),
    );

    const out = folderOf();
    expect(await run(url, 'export', '--out', out)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('leave.csv: 1 row'),
    });
    expect(readFileSync(join(out, 'leave.csv'), 'utf8')).toContain(`${id},020417,010236,EL,${day}`);
    expect(await run(url, 'verify')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('0 differences'),
    });
  },
);

describeOnPostgres('the commands', (context) => {
  const office = useOffice(context);
  const waitsOnLock = () =>
    office.sql(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

  /** Holds an import at its last write, once it has written employees and openings. */
  function whileBooksAreLocked(work: () => Promise<void>) {
    return context.database.transaction(async ({ script }) => {
      await script('lock table service_book_entries in share mode');
      await work();
    });
  }
  const changes = () =>
    folderOf({
      'people.csv': lines(EMPLOYEES, person('meera'), person('anil'), person('N1')),
      'openings.csv': lines(OPENINGS, 'meera,EL,2027,45'),
      'book.csv': lines(BOOK, 'meera,training,Accounts,,'),
    });

  test('--year and --column make a sheet readable', async () => {
    const folder = folderOf({ 'a.csv': lines('GPF No.,Privilege', 'meera,45') });
    const flags = ['--year', '2027', '--column', 'GPF No.=employee_code', '--column', 'Privilege = EL'];
    expect(await run(context.url, 'import', folder, ...flags)).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Meera EL 2027 – Opening: 30 → 45.*"Privilege" → EL/s),
    });
  });

  test('each question of the desk has a flag', async () => {
    const folder = folderOf({
      'staff.csv': lines('Staff,list,2027', 'A,B,C', 'N1,Dolma Negi,Patwari'),
      'days.csv': lines('Date,Holiday,Remarks', '02/03/2027,Holi,Shimla district'),
      'phones.csv': lines('Room,Extension', 'Accounts,21'),
    });
    const flags = `--header-row staff.csv=2 --column staff.csv:#1=employee_code --column B=name --column C=designation
      --set staff.csv:office=Theog --set Deptt=Revenue --table phones.csv=ignore --mark shimla-district=closed`;
    expect(await run(context.url, 'import', folder, ...flags.split(/\s+/))).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/N1 Dolma Negi.*Revenue.*Imported: 2 added/s),
    });
  });

  test('a refusal or a difference exits with 1', async () => {
    const refused = await run(
      context.url,
      'import',
      folderOf({ 'a.csv': lines(OPENINGS, 'meera,EL,2027,20') }),
      '--json',
    );
    expect(refused).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/row 2, column opening.*--overwrite.*\n.*Nothing was written.\n$/),
    });
    expect(JSON.parse(refused.stdout).faults).toMatchObject([{ row: 2, column: 'opening', value: '20' }]);

    await office.meera.submit(leave('2027-03-15'));
    await office.sql('update leave_usage set pending = 2');
    expect(await run(context.url, 'verify')).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('pending is 2'),
    });
  });

  test.each(['SIGINT', 'SIGKILL'] as const)(
    'an import ended by %s while writing leaves nothing, and can be run again',
    async (signal) => {
      const folder = changes();
      await whileBooksAreLocked(async () => {
        const child = start(context.url, 'import', folder);
        await vi.waitFor(async () => expect(await waitsOnLock()).toHaveLength(1), patiently);
        child.kill(signal);
        await once(child, 'exit');
      });
      expect(await importFiles(context.database, [folder])).toMatchObject({
        added: 2,
        changed: 3,
        unchanged: 0,
      });
    },
  );

  test('the people whom an import is changing can apply and decide meanwhile, and a second import waits its turn', async () => {
    const folder = changes();
    let imports: Promise<any>[] = [];
    await office.meera.read('/me');
    await office.anil.read('/me');
    await whileBooksAreLocked(async () => {
      imports = [1, 2].map(() => importFiles(context.database, [folder]));
      await vi.waitFor(async () => expect(await waitsOnLock()).toHaveLength(2), patiently);
      await office.anil.approve(await office.meera.submit(leave('2027-03-15')));
      expect(await office.meera.balance()).toMatchObject({ opening: 30, used: 1 });
    });
    expect((await Promise.all(imports)).map(({ unchanged }) => unchanged).sort()).toEqual([0, 5]);
    expect(await office.meera.balance()).toMatchObject({ opening: 45, used: 1, available: 44 });
  });
});
