import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { FastifyInstance } from 'fastify';
import { storedAccounts } from '../../server/src/accounts/accounts.js';
import { DEMO_PASSWORD, demoSettings, openInMemory } from '../../server/src/demo/database.js';
import { buildServer } from '../../server/src/server.js';
import { readSettings } from '../../server/src/http/settings.js';
import { webRoot } from '../../server/src/package.js';
import { importFiles } from '../../server/src/import/import.js';
import type { Context } from '../../server/src/context.js';
import { buildStandIn } from '../../stand-in/src/stand-in.js';
import { START } from './calendar.js';

export const PASSWORD = DEMO_PASSWORD;

/** Each holds the demo department. */
export interface Server {
  origin: string;
  /** Imports a folder of personnel files, and gives the faults. */
  load?(path: string): Promise<unknown[]>;
  records?: Context;
  stop(): Promise<unknown>;
}

async function listening(app: FastifyInstance): Promise<Server> {
  return {
    origin: await app.listen({ host: '127.0.0.1', port: 0 }),
    stop() {
      app.server.closeAllConnections();
      return app.close();
    },
  };
}

export const starters = {
  /** Has a clock and fault switches, and takes any password. */
  async 'stand-in'(): Promise<Server> {
    const app = await buildStandIn({ now: new Date(START) });
    const load = async (path: string) =>
      (await app.inject().post('/stand-in/import').body({ path, overwrite: true })).json().faults;
    return { ...(await listening(app)), load };
  },

  /** The real server and accounts, with its database open to the test as it is to the personnel system. */
  async 'open database'(): Promise<Server> {
    const offset = Date.parse(START) - Date.now();
    const database = await openInMemory(undefined, new Date(START));
    const records = { database, now: () => new Date(Date.now() + offset) };
    const app = await buildServer(
      { ...records, accounts: storedAccounts(records) },
      readSettings(demoSettings),
      (api) =>
        api.addHook('onRequest', async (_, reply) => void reply.header('date', records.now().toUTCString())),
    );
    app.addHook('onClose', () => database.close());
    async function load(path: string) {
      const { faults } = await importFiles(database, [path], { overwrite: true });
      await database.query(
        `insert into accounts (subject, password_hash)
         select upper(auth_subject), (select password_hash from accounts where subject = '100009')
         from employees on conflict do nothing`,
      );
      return faults;
    }
    return { ...(await listening(app)), load, records };
  },

  /** The `demo` command itself, on an empty folder. */
  async demo(): Promise<Server> {
    const folder = await mkdtemp(join(tmpdir(), 'demo-'));
    const preloads = ['--import', 'tsx', '--import', './e2e/support/set-date.js'];
    const child = spawn(
      process.execPath,
      [...preloads, 'server/src/cli/main.ts', 'demo', '--port', '0', '--data-dir', folder],
      { cwd: new URL('../..', import.meta.url), stdio: ['ignore', 'pipe', 'inherit'] },
    );
    const exited = once(child, 'exit');
    async function stop() {
      child.kill();
      await exited;
      await rm(folder, { recursive: true });
    }
    for await (const line of createInterface(child.stdout)) {
      const origin = /http:\/\/[\d.]+:\d+/.exec(line)?.[0];
      if (origin) return { origin, stop };
    }
    throw new Error('The demo ended without giving its address.');
  },
};

export type Backend = keyof typeof starters;

export function startServer(backend: Backend): Promise<Server> {
  if (!existsSync(join(webRoot, 'index.html'))) throw new Error('Run "npm run build" first.');
  return starters[backend]();
}
