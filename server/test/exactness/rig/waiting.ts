import { get } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../../src/database/database.js';

const PATIENCE = 60_000;
const APP_TIMEOUT = 15_000;

export async function until(what: string, holds: () => unknown) {
  const deadline = Date.now() + PATIENCE;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(5);
  }
}

/** Holds a lock while `start` sets work going, and lets go once two connections are waiting behind it. */
export async function behindLock<Result>(database: Database, lock: string, start: () => Promise<Result>) {
  const { started } = await database.transaction(async (transaction) => {
    await transaction.script(lock);
    let ended = false;
    const started = start();
    started.finally(() => (ended = true)).catch(() => undefined);
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await until('two connections wait', async () => ended || (await database.query(waiting)).length >= 2);
    return { started };
  });
  return started;
}

/** Makes one new connection after another. Each must be answered or dropped, and the last is refused. */
export async function callUntilRefused(origin: string) {
  const call = () =>
    new Promise((resolve) => {
      get(`${origin}/health`, { agent: false, signal: AbortSignal.timeout(APP_TIMEOUT) })
        .on('response', (reply) => reply.resume().on('close', resolve))
        .on('error', ({ code }: any) => resolve(code));
    });
  for (let outcome; outcome !== 'ECONNREFUSED'; outcome = await call()) {
    if (outcome === 'ABORT_ERR') throw new Error('A connection was neither answered nor dropped.');
  }
}
