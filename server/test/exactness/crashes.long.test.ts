import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { advisoryLocks } from '../../src/database/locks.js';
import { openPostgres } from '../../src/database/postgres.js';
import { startCluster, type Cluster } from '../support/cluster.js';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import { bundleProgram, childrenOf } from '../support/program.js';
import { dateAt } from './model/calendar.js';
import { applyForTour, finish, get, open, send } from './rig/client.js';
import { startLoad } from './rig/load.js';
import { listening, type Server } from './rig/pair.js';
import { differencesIn, personnelSystem } from './rig/personnel.js';
import { outcomeOf } from './rig/racing.js';
import { behindLock, callUntilRefused, until } from './rig/waiting.js';

const ROUNDS = 20;
const health = { method: 'GET', path: '/health' };

/** In one snapshot, each step of each application has its receipt and its two events. */
async function expectNothingHalfDone(database: Database) {
  const [{ steps, ...counted }] = await database.query<any>(`select
    (select sum(version) from applications) as steps, (select count(*) from idempotency_records) as receipts,
    (select count(*) from changes) as events, (select sum(position) from feed_heads) as positions`);
  expect(counted).toEqual({ receipts: steps, events: 2 * steps, positions: 2 * steps });
  expect(await differencesIn(database)).toEqual([]);
}

describe.skipIf(!hasPostgres)('the installed program', { timeout: 600_000 }, () => {
  let cluster: Cluster;
  let program: ReturnType<typeof bundleProgram>;
  beforeAll(async () => {
    program = bundleProgram();
    cluster = await startCluster();
  });
  afterAll(async () => {
    await program.remove();
    await cluster.remove();
  });

  async function newService() {
    const DATABASE_URL = await createPostgresDatabase(cluster.url);
    const database = openPostgres(DATABASE_URL);
    onTestFinished(() => database.close());
    async function serve(workers = 1) {
      const started = program.start(['serve', '--port', '0', '--workers', `${workers}`], { DATABASE_URL });
      onTestFinished(async () => void (await started.stop()));
      return listening(started);
    }
    return { database, serve, verify: () => program.start(['verify'], { DATABASE_URL }).ended };
  }

  it('starts and migrates in two processes at once', async () => {
    const { database, serve } = await newService();
    const migrationLock = `select pg_advisory_xact_lock(${advisoryLocks.migration}, 0)`;
    const servers = await behindLock(database, migrationLock, () => Promise.all([serve(), serve()]));
    const employee = await personnelSystem(database).hire();
    for (const server of servers) {
      expect(await send(server, get(employee, '/leave-balances'))).toMatchObject({
        status: 200,
        body: { items: [] },
      });
      expect(server.output.stderr).toBe('');
    }
  });

  it.each([
    { workers: 1, wholeGroup: false },
    { workers: 2, wholeGroup: false },
    { workers: 4, wholeGroup: false },
    { workers: 4, wholeGroup: true },
  ])('finishes the writes in flight at SIGTERM, and keeps no new caller waiting: %o', async (how) => {
    const { database, serve } = await newService();
    const server = await serve(how.workers);
    const { hire } = personnelSystem(database);
    const [officer, today] = [await hire(), dateAt(Date.now())];
    const begun = Array.from({ length: 6 }, async () => {
      const call = applyForTour(await hire(officer), today, today);
      const outgoing = open(server.origin, call, { expect: '100-continue' });
      await new Promise((resolve) => outgoing.on('continue', resolve));
      return () => finish(outgoing, call.body);
    });
    const inFlight = await Promise.all(begun);

    const callers = Array.from({ length: 8 }, () => callUntilRefused(server.origin));
    if (how.wholeGroup) for (const { pid } of childrenOf(server.pid)) process.kill(pid, 'SIGTERM');
    const ended = server.stop('SIGTERM');
    await Promise.all(callers);
    const replies = await Promise.all(inFlight.map((sendBody) => sendBody()));

    expect(replies.map(outcomeOf)).toEqual(Array(6).fill(201));
    expect(await ended).toMatchObject({ status: 0, stderr: '' });
    expect(await database.query('select from applications')).toHaveLength(6);
  });

  /** Ends every process of the cluster with no checkpoint, and keeps it down until the API has said so. */
  async function crashCluster(servers: Server[]) {
    await cluster.stop('immediate');
    const anyone = { token: 'any' };
    for (const call of [
      health,
      get(anyone, '/leave-balances'),
      applyForTour(anyone, '2027-03-15', '2027-03-16'),
    ]) {
      for (const server of servers) expect(outcomeOf(await send(server, call))).toBe('503 unavailable');
    }
    await cluster.start();
  }

  /** PostgreSQL answers the loss of the process that writes its log by dropping the rest, and recovering. */
  async function killLogWriter(database: Database) {
    const logWriter = () =>
      database.query<{ pid: number }>(`select pid from pg_stat_activity where backend_type = 'walwriter'`);
    await until('the log writer runs', async () => (await logWriter()).length > 0);
    const [{ pid }] = await logWriter();
    process.kill(pid, 'SIGKILL');
    await until('PostgreSQL has recovered', async () =>
      (await logWriter().catch(() => [])).some((successor) => successor.pid !== pid),
    );
  }

  it(`loses nothing when a server and then PostgreSQL are killed in mid-load, ${ROUNDS} times`, async () => {
    const { database, serve, verify } = await newService();
    const servers = await Promise.all([serve(), serve()]);
    const load = await startLoad(database, servers);
    onTestFinished(load.abandon);

    for (let round = 0; round < ROUNDS; round++) {
      await load.progress();
      const [doomed, survivor] = servers;
      servers[0] = survivor;
      await doomed.stop('SIGKILL');
      servers[1] = await serve();
      await load.progress();
      await (round % 4 === 3 ? killLogWriter(database) : crashCluster(servers));
      for (const server of servers) {
        await until('the same process is healthy', async () => (await send(server, health)).status === 200);
      }
      await expectNothingHalfDone(database);
    }

    await load.settle();
    expect(load.counts.cutOff).toBeGreaterThan(0);
    expect(load.counts.unavailable).toBeGreaterThan(0);
    expect(await verify()).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/0 differences, 0 warnings/),
    });
  });
});
