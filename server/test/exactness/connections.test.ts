import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { advisoryLocks } from '../../src/database/locks.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { DatabaseUnavailable, prepared, type Call } from '../../src/database/database.js';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import { behindLock } from './rig/waiting.js';

function openForTest(url: string) {
  const database = openPostgres(url);
  onTestFinished(() => database.close());
  return database;
}

/** A way to the database whose open connections can fall silent, as when its host loses power. */
async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => undefined)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String((relay.address() as AddressInfo).port);
  const database = openForTest(url.href);
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  return { database, fallSilent: () => sockets.forEach((socket) => socket.unpipe()) };
}

describe.skipIf(!hasPostgres)('connections to PostgreSQL', () => {
  it('are given up when they fall silent, and replaced', async () => {
    const { database, fallSilent } = await relayTo(await createPostgresDatabase());
    const one: Call = [prepared('select 1 as one'), []];
    const readAndWrite = () => [
      database.query(...one),
      database.readThenWrite(one, one, (result) => ({ write: one, result })),
    ];
    await Promise.all(readAndWrite());

    fallSilent();

    await Promise.all(readAndWrite().map((call) => expect(call).rejects.toThrow(DatabaseUnavailable)));
    expect(await Promise.all(readAndWrite())).toEqual([[{ one: 1 }], [{ one: 1 }]]);
  });

  it("see what the lock's last holder wrote, whatever the database's default isolation", async () => {
    const url = await createPostgresDatabase();
    const office = openForTest(url);
    await office.query(
      `alter database ${new URL(url).pathname.slice(1)} set default_transaction_isolation = 'repeatable read'`,
    );
    const migrationLock = `select pg_advisory_xact_lock(${advisoryLocks.migration}, 0)`;
    const outcomes = await behindLock(office, migrationLock, () =>
      Promise.allSettled([migrate(openForTest(url)), migrate(openForTest(url))]),
    );
    expect(outcomes).toEqual(Array(2).fill({ status: 'fulfilled', value: [] }));
  });
});
