import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { dateInIndia } from '@employee-records/core';
import { parse } from 'csv-parse/sync';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { lockFor } from '../../src/database/locks.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { postgresPrograms, startCluster, type Cluster } from '../support/cluster.js';
import { createPostgresDatabase, hasPostgres } from '../support/databases.js';
import { addOffice, PASSWORD, tour } from '../support/office.js';
import { bundleProgram, childrenOf, request } from '../support/program.js';

const today = dateInIndia(new Date());
const patiently = { timeout: 30_000 };

describe.skipIf(!hasPostgres)('serve', () => {
  let program: ReturnType<typeof bundleProgram>;
  let cluster: Cluster;
  beforeAll(async () => {
    program = bundleProgram();
    cluster = await startCluster({ fsync: 'off' });
  });
  afterAll(() => program.remove().then(cluster.remove));

  async function serve(DATABASE_URL: string, workers = 1) {
    const server = program.start(['serve', '--port', '0', '--workers', String(workers)], { DATABASE_URL });
    onTestFinished(async () => void (await server.stop()));
    return { ...server, origin: await server.origin };
  }

  async function serveOffice(workers?: number) {
    const url = await createPostgresDatabase(cluster.url);
    const database = openPostgres(url);
    onTestFinished(database.close);
    await migrate(database);
    await addOffice(database);
    const server = await serve(url, workers);
    const login = { employeeCode: 'meera', password: PASSWORD };
    const { accessToken: token, employee } = (await request(`${server.origin}/auth/login`, { body: login }))
      .body;
    const call = (path: string, body?: object) => request(server.origin + path, { token, body });

    /** Keeps Meera's writes waiting until the returned function is called. */
    async function holdWrites() {
      const holder = new pg.Client(url);
      await holder.connect();
      await holder.query('begin');
      await holder.query(`select ${lockFor('applicant', '$1::uuid')}`, [employee.id]);
      return () => holder.end();
    }
    const waiting = async () => (await database.query('select from pg_locks where not granted')).length;
    return { ...server, url, database, token, call, holdWrites, waiting };
  }

  it('prints one-time codes as CSV that no spreadsheet runs, and signs their holders in', async () => {
    const { url, database, origin } = await serveOffice();
    await database.query(`delete from accounts where subject = 'RAVI'`);
    await database.query(`update employees set name = '=1+1', office = 'Block, Theog' where name = 'Ravi'`);
    const codes = async (...args: string[]) =>
      (await program.start(['codes', ...args], { DATABASE_URL: url }).ended).stdout;
    const [header, ...rows] = parse(await codes('--new'));
    expect(header.join()).toBe('employee_code,one_time_code,expires_at,name,office');
    expect(rows).toEqual([
      ['ravi', expect.any(String), expect.stringMatching(/Z$/), "'=1+1", 'Block, Theog'],
    ]);
    expect(parse(await codes('--new'))).toEqual([header]);
    expect(parse(await codes('MEERA', 'anil', 'meera')).map(([code]) => code)).toEqual([
      header[0],
      'meera',
      'anil',
    ]);
    const { body } = await request(`${origin}/auth/login`, {
      body: { employeeCode: 'ravi', oneTimeCode: rows[0][1] },
    });
    expect(body.mustSetPassword).toBe(true);
  });

  it('answers 503 while the database is down, and recovers by itself', async () => {
    const { call, output } = await serveOffice();
    await cluster.stop('immediate');
    for (const reply of [
      await call('/health'),
      await call('/me'),
      await call('/tour-applications', tour(today)),
    ]) {
      expect(reply.body).toMatchObject({ status: 503, code: 'unavailable' });
    }
    await cluster.start();
    expect((await call('/health')).body).toEqual({ status: 'ok' });
    expect((await call('/tour-applications', tour(today))).status).toBe(201);
    expect(JSON.parse(output.stderr.split('\n')[0]).event).toBe('database-unavailable');
  });

  it('keeps reading while writers wait for a lock, and gives up on those with 503', async () => {
    const { call, holdWrites, waiting } = await serveOffice();
    const release = await holdWrites();
    const writes = Promise.all([1, 2, 3, 4, 5].map(() => call('/tour-applications', tour(today))));
    await expect.poll(waiting, patiently).toBe(5);
    expect((await call('/leave-balances')).status).toBe(200);
    expect((await writes).map(({ status }) => status)).toEqual(Array(5).fill(503));
    await release();
    expect((await call('/tour-applications', tour(today))).status).toBe(201);
  });

  it('replaces a worker that dies', async () => {
    const { pid, call, stop } = await serveOffice(2);
    const workers = () => childrenOf(pid).map((child) => child.pid);
    const [victim] = workers();
    process.kill(victim, 'SIGKILL');
    await expect.poll(() => workers().filter((worker) => worker !== victim).length, patiently).toBe(2);
    expect((await call('/me')).status).toBe(200);
    expect((await stop()).status).toBe(0);
  });

  it.each([1, 2])('says in one line that its port is taken, with --workers %i', async (workers) => {
    const { url, origin } = await serveOffice();
    const { port } = new URL(origin);
    const second = program.start(['serve', '--port', port, '--workers', String(workers)], {
      DATABASE_URL: url,
    });
    const { status, stderr } = await second.ended;
    expect([status, stderr]).toEqual([1, expect.stringMatching(`^Port ${port} is already in use\\..*\n$`)]);
  });

  it('refuses oversized headers as a problem document', async () => {
    const { origin } = await serveOffice();
    expect((await request(`${origin}/me`, { token: 'x'.repeat(20_000) })).body.code).toBe('too-large');
  });

  it('serves a pg_dump backup once restored, and resets cursors from after it', async () => {
    const { url, call, token } = await serveOffice();
    const { body: application } = await call('/tour-applications', tour(today));
    const backup = execFileSync(join(postgresPrograms()!, 'pg_dump'), ['--format=custom', url]);
    await call('/tour-applications', tour(dateInIndia(new Date(Date.now() + 2 * 86_400_000))));
    const { cursor } = (await call('/changes')).body;

    const restored = await createPostgresDatabase(cluster.url);
    const restore = ['--single-transaction', '--no-owner', `--dbname=${restored}`];
    execFileSync(join(postgresPrograms()!, 'pg_restore'), restore, { input: backup });
    const { origin } = await serve(restored);
    expect((await request(`${origin}/tour-applications`, { token })).body.items).toEqual([application]);
    expect((await request(`${origin}/changes?since=${cursor}`, { token })).body.reset).toBe(true);
    expect((await program.start(['verify'], { DATABASE_URL: restored }).ended).status).toBe(0);
  });
});
