import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { openPostgres } from '../../src/database/postgres.js';
import { startLoad } from '../exactness/rig/load.js';
import { listening } from '../exactness/rig/pair.js';
import { until } from '../exactness/rig/waiting.js';
import { startCluster } from '../support/cluster.js';
import { hasPostgres } from '../support/databases.js';
import { floatingAddress } from '../support/floating-address.js';
import { bundleProgram, childrenOf, request } from '../support/program.js';

describe.skipIf(!hasPostgres)('when the database machine fails', { timeout: 300_000 }, () => {
  let program: ReturnType<typeof bundleProgram>;
  beforeAll(() => void (program = bundleProgram()));
  afterAll(() => program.remove());

  const serve = (DATABASE_URL: string, workers = 1) =>
    listening(program.start(['serve', '--port', '0', '--workers', `${workers}`], { DATABASE_URL }));

  it('its synchronous standby has every acknowledged write, and the same servers go on there', async () => {
    const primary = await startCluster({ synchronous_standby_names: 'walreceiver' });
    onTestFinished(primary.remove);
    const standby = await startCluster({}, primary);
    onTestFinished(standby.remove);
    const address = await floatingAddress(primary.url);
    const database = openPostgres(primary.url);
    onTestFinished(database.close);
    const servers = await Promise.all([serve(address.url), serve(address.url)]);
    const load = await startLoad(database, servers);
    onTestFinished(load.abandon);
    await load.progress();

    // The primary dies holding commits that the standby never got. None of those may have been acknowledged.
    await standby.stop('immediate');
    const unconfirmed = () => database.query(`select from pg_stat_activity where wait_event = 'SyncRep'`);
    await until('a commit waits for the standby', async () => (await unconfirmed()).length > 0);
    address.fallSilent();
    await primary.stop('immediate');

    await standby.start();
    address.moveTo(standby.url);
    const health = () => request(`${servers[0].origin}/health`);
    await until(
      'a server has found the standby, still read-only',
      async () => (await health()).status === 200,
    );
    await standby.promote();
    await load.progress();

    await load.settle();
    expect(load.counts).toMatchObject({ cutOff: 0, unavailable: expect.toSatisfy((count) => count > 0) });
    expect(await program.start(['verify'], { DATABASE_URL: address.url }).ended).toMatchObject({ status: 0 });
  });

  it('SIGTERM still ends every process', async () => {
    const cluster = await startCluster({ fsync: 'off' });
    onTestFinished(cluster.remove);
    const address = await floatingAddress(cluster.url);
    const servers = await Promise.all([serve(address.url, 1), serve(address.url, 2)]);
    for (const { origin } of servers) await request(`${origin}/health`);
    expect(childrenOf(servers[1].pid)).toHaveLength(2);

    address.fallSilent();
    // Workers hold the same output open, so this waits for them too.
    for (const { stderr } of await Promise.all(servers.map(({ stop }) => stop()))) {
      expect(stderr).toContain('stopped-at-deadline');
    }
  });
});
