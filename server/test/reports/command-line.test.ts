import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { until } from '../exactness/rig/waiting.js';
import { useFolders } from '../import/files.js';
import { postgresPrograms } from '../support/cluster.js';
import { createPostgresDatabase, describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { bundleProgram } from '../support/program.js';

const postgres = (program: string, args: string[], input?: Buffer) =>
  spawnSync(join(postgresPrograms()!, program), args, { input });

describeOnPostgres('the verify and export commands', (context) => {
  const { meera, anil } = useOffice(context);
  const folderOf = useFolders();
  let program: ReturnType<typeof bundleProgram>;
  beforeAll(() => void (program = bundleProgram()));
  afterAll(() => program.remove());
  const start = (args: string[], DATABASE_URL = context.url) => program.start(args, { DATABASE_URL });

  test('fail after a restore that failed, and leave the database fit for another', async () => {
    await meera.submit(leave('2027-03-15'));
    const [restored, out] = [await createPostgresDatabase(), folderOf()];
    const dump = postgres('pg_dump', ['--format=custom', context.url]).stdout;
    const restore = (bytes: Buffer) =>
      postgres('pg_restore', ['--single-transaction', '-d', restored], bytes).status;

    expect(restore(dump.subarray(0, -500))).toBe(1);
    expect(await start(['verify'], restored).ended).toMatchObject({ status: 1, stdout: '' });
    expect(await start(['export', '--out', out], restored).ended).toMatchObject({ status: 1, stdout: '' });
    expect(readdirSync(out)).toEqual([]);

    expect(restore(dump)).toBe(0);
    expect(await start(['verify'], restored).ended).toMatchObject({
      status: 0,
      stdout: 'Checked every balance and 1 application: 0 differences, 0 warnings.\n',
    });
  });

  test('fail after a restore that stopped between the rows and the indexes', async () => {
    const restored = await createPostgresDatabase();
    const dump = postgres('pg_dump', [context.url]).stdout;
    postgres('psql', [restored], dump.subarray(0, dump.indexOf('CREATE INDEX')));
    for (const args of [['verify'], ['export', '--out', folderOf()]]) {
      expect(await start(args, restored).ended).toMatchObject({ status: 1, stdout: '' });
    }
  });

  /** Signals an export that has written the leave and is held up at the balances. */
  const interruptExport = (out: string, signal: NodeJS.Signals) =>
    context.database.transaction(async (transaction) => {
      await transaction.script('lock table leave_usage');
      const running = start(['export', '--out', out]);
      await until('the leave is written', () =>
        readdirSync(out, { recursive: true }).some((name) => /.tours\.csv$/.test(String(name))),
      );
      expect((await running.stop(signal)).status).not.toBe(0);
    });

  test.each(['SIGINT', 'SIGTERM'] as const)('leave only the earlier export after %s', async (signal) => {
    const out = folderOf({ 'leave.csv': 'from last month' });
    await interruptExport(out, signal);
    expect(readdirSync(out)).toEqual(['leave.csv']);
  });

  test('clear what a killed export left, and add the register of a month', async () => {
    await anil.approve(await meera.submit(leave('2027-03-15')));
    const out = folderOf({ '.export-notes.txt': 'not ours' });
    await interruptExport(out, 'SIGKILL');
    const { stdout } = await start(['export', '--out', out, '--month', '2027-03']).ended;
    expect(stdout).toContain('register.csv: 1 row');
    expect(readdirSync(out).filter((name) => name.startsWith('.'))).toEqual(['.export-notes.txt']);
    expect(await start(['export', '--out', out, '--month', '03/2027']).ended).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('such as 2027-03'),
    });
  });
});
