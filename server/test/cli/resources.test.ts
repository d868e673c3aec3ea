import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { POOL_SIZES } from '../../src/database/postgres.js';
import { describeOnPostgres } from '../support/databases.js';
import { useOffice } from '../support/office.js';
import { bundleProgram } from '../support/program.js';

const program = bundleProgram();
const folder = mkdtempSync(join(tmpdir(), 'employee-records-export-'));
afterAll(() => program.remove().then(() => rmSync(folder, { recursive: true })));

describeOnPostgres('in a small office', (context) => {
  useOffice(context);
  const printPeak = `process.on('exit', () => console.error(process.resourceUsage().maxRSS))`;
  const NODE_OPTIONS = `--import="data:text/javascript,${encodeURIComponent(printPeak)}"`;

  it.each([[['verify']], [['export', '--out', folder]]])('%s takes under 200 MB', async (args) => {
    const { status, stderr } = await program.start(args, { DATABASE_URL: context.url, NODE_OPTIONS }).ended;
    expect(status, stderr).toBe(0);
    expect((Number(stderr) * 1024) / 1e6).toBeLessThan(200);
  });
});

it("the manual's size for PgBouncer's pool holds four workers and their supervisor", () => {
  const manual = readFileSync(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
  const { quick, writes, bulk } = POOL_SIZES;
  expect(Number(/default_pool_size = (\d+)/.exec(manual)?.[1])).toBeGreaterThanOrEqual(
    4 * (quick + writes + bulk) + bulk,
  );
});
