import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type Locator } from '@playwright/test';
import { storedAccounts } from '../../server/src/accounts/accounts.js';
import { openPostgres } from '../../server/src/database/postgres.js';
import { webRoot } from '../../server/src/package.js';
import { buildServer } from '../../server/src/server.js';
import { startCluster } from '../../server/test/support/cluster.js';
import { bundleProgram, request } from '../../server/test/support/program.js';
import { sessionFor } from '../../server/test/support/sessions.js';
import { Phone } from './phone.js';

/** An installation on PostgreSQL, with nothing in it yet, and a clock that the test moves. */
export async function install(start: string) {
  const cluster = await startCluster({ fsync: 'off' });
  const program = bundleProgram();
  const folder = await mkdtemp(join(tmpdir(), 'desk-'));
  const database = openPostgres(cluster.url);
  let date = start;
  const context = { database, now: () => new Date(`${date}T10:00:00+05:30`) };
  const app = await buildServer({ ...context, accounts: storedAccounts(context) }, { webRoot });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  async function run(...args: string[]) {
    const { status, stdout, stderr } = await program.start(args, { DATABASE_URL: cluster.url }).ended;
    expect(status, stdout + stderr).toBe(0);
    return stdout;
  }

  return {
    origin,
    run,
    setDate: (to: string) => void (date = to),
    async import(files: Record<string, string>) {
      for (const [name, text] of Object.entries(files)) await writeFile(join(folder, name), text);
      await run('import', folder);
    },
    /** A call from this employee's phone. */
    async as(code: string, path: string, body?: object) {
      const [{ id }] = await database.query<any>('select id from employees where employee_code = $1', [code]);
      const { accessToken } = await sessionFor(database, id, context.now());
      const reply = await request(origin + path, { token: accessToken, body });
      expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
      return reply.body;
    },
    async remove() {
      app.server.closeAllConnections();
      await app.close();
      await database.close();
      await Promise.all([cluster.remove(), program.remove(), rm(folder, { recursive: true })]);
    },
  };
}

export type Installation = Awaited<ReturnType<typeof install>>;

/** The desk as a clerk sees it. */
export class Desk extends Phone {
  goTo = (name: string) =>
    this.tap(this.page.getByRole('navigation').getByRole('button', { name, exact: true }));

  async openPerson(code: string) {
    await this.goTo('People');
    await expect(this.page.getByRole('searchbox')).toBeFocused();
    await this.page.keyboard.type(code);
    await this.sees('1–1 of 1');
    await this.tap(new RegExp(`${code} · `));
    await expect(this.heading('Leave balance')).toBeVisible();
  }

  /** A click into each field, and two for a list. */
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await expect(this.select(label).or(this.field(label))).toBeVisible();
      const isList = await this.select(label).isVisible();
      await (isList ? this.select(label).selectOption({ label: value }) : this.field(label).fill(value));
      this.taps += isList ? 2 : 1;
    }
  }

  async choosePerson(code: string) {
    await this.page.getByRole('searchbox').last().fill(code);
    await this.tap(this.radio(new RegExp(`\\(${code}\\)`)));
  }

  async chooseFile(name: string, content: Uint8Array) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose files');
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async download(button: string | Locator): Promise<string> {
    const saved = this.page.waitForEvent('download');
    await this.tap(button);
    return Buffer.concat(await (await (await saved).createReadStream()).toArray()).toString();
  }

  async confirm(outcome: string | RegExp) {
    await this.tap('Confirm');
    await this.sees(outcome);
    await this.tap('Done');
  }
}
