import { join } from 'node:path';
import { dateInIndia, plusDays, yearOf } from '@employee-records/core';
import pg from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { openPostgres } from '../../src/database/postgres.js';
import { differencesIn } from '../exactness/rig/personnel.js';
import { createPostgresDatabase, describeOnPostgres, hasPostgres, restore } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';
import { bundleProgram, request, startScript, type Started } from '../support/program.js';
import { writtenBy } from './fixtures.js';
import { bundleRelease, hasRelease } from './released-program.js';

const { dump, passwords, ids } = writtenBy('0.2.0');
const program = bundleProgram();
afterAll(() => program.remove());

async function olderDatabase() {
  const url = await createPostgresDatabase();
  const database = openPostgres(url);
  onTestFinished(database.close);
  await restore(database, dump);
  return { database, env: { DATABASE_URL: url } };
}

function untilTestEnds(server: Started) {
  onTestFinished(async () => void (await server.stop()));
  return server.origin;
}

describe.skipIf(!hasPostgres)('a database of 0.2.0', () => {
  it('is left as it is by every command but serve, and each says what to run', async () => {
    const { database, env } = await olderDatabase();
    const files = join(import.meta.dirname, '../../../examples/personnel-files');
    const commands = [
      ['import', files, '--dry-run'],
      ['import', files],
      ['verify'],
      ['export', '--out', '/none'],
      ['codes', '211'],
      ['clerk', '--list'],
      ['reassign', '201'],
    ];
    for (const ended of await Promise.all(commands.map((args) => program.start(args, env).ended))) {
      expect(ended).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining('employee-records serve'),
      });
    }
    expect(await database.query('select from schema_migrations')).toHaveLength(9);
  });

  it.skipIf(!hasRelease)(
    'takes nothing more from a 0.2.0 server that runs on through the upgrade',
    async () => {
      const { database, env } = await olderDatabase();
      const serve = ['serve', '--port', '0', '--workers', '1'];
      const old = await untilTestEnds(startScript([bundleRelease(), ...serve], env));
      const login = (employeeCode: string) =>
        request(`${old}/auth/login`, { body: { employeeCode, password: passwords[employeeCode] } });
      const [anil, clerk, gopal, hem] = await Promise.all(['201', '204', '213', '214'].map(login));
      const post = (origin: string, who: any, path: string, body: object) =>
        request(origin + path, { token: who.body.accessToken, body });
      const from = plusDays(dateInIndia(new Date()), 400);
      const apply = (origin: string, who: any) =>
        post(
          origin,
          who,
          '/leave-applications',
          leave(from, plusDays(from, 4), { reason: 'During the upgrade' }),
        );
      const reject = (origin: string, { id, version }: any) =>
        post(origin, anil, `/approvals/${id}/decision`, { version, decision: 'reject', remarks: 'No' });
      const { body: pending } = await apply(old, gopal);

      // Hem Raj keeps applying and being rejected, until the old server can do neither.
      const acknowledged = new Map<string, string>([[pending.id, 'pending']]);
      const writing = (async () => {
        for (let reply = await apply(old, hem); reply.status < 300;) {
          acknowledged.set(reply.body.id, reply.body.status);
          reply = await (reply.body.status === 'pending' ? reject(old, reply.body) : apply(old, hem));
        }
      })();
      const upgraded = await untilTestEnds(program.start(serve, env));
      await writing;

      const credit = { leaveTypeCode: 'HPL', date: `${yearOf(from)}-12-01`, days: 5, orderNumber: '9' };
      for (const reply of [
        await reject(old, pending),
        await apply(old, anil),
        await post(old, clerk, '/office/credits', credit),
        await post(old, clerk, '/office/codes', { employeeIds: [ids['200']] }),
        await post(old, clerk, '/office/handovers', { fromId: ids['201'], toId: ids['202'] }),
        await login('211'),
      ]) {
        expect(reply.status).toBeGreaterThanOrEqual(500);
      }
      const stored = await database.query<any>(
        `select id, status from applications where reason = 'During the upgrade'`,
      );
      expect(new Map(stored.map(({ id, status }) => [id, status]))).toEqual(acknowledged);
      expect(acknowledged.size).toBeGreaterThan(2);
      expect((await reject(upgraded, pending)).status).toBe(200);
      expect(await differencesIn(database)).toEqual([]);
    },
  );
});

describeOnPostgres('this release, once a later one has upgraded its database', (context) => {
  const office = useOffice(context);

  it('fails its health check and stores nothing, while the personnel system still writes', async () => {
    await office.meera.read('/me');
    await office.sql(`insert into schema_migrations values ('of a later release')`);
    expect((await office.signedOut.call('GET', '/health')).status).toBe(503);
    expect((await office.meera.apply(leave('2027-04-01'))).status).toBe(503);
    expect(await office.sql('select from applications')).toEqual([]);

    const personnelSystem = new pg.Client(context.url);
    await personnelSystem.connect();
    onTestFinished(() => personnelSystem.end());
    expect((await personnelSystem.query('update opening_balances set opening = 31')).rowCount).toBe(12);
  });
});
