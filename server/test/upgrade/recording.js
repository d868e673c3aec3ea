// Drives a released version's own source on a throwaway PostgreSQL, and saves what it stored and answered.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { postgresPrograms, startCluster } from '../support/cluster.js';

export async function startRecording(checkout, serverFile, startTime) {
  const source = (path) => import(resolve(checkout, 'server/src', path));
  const { storedAccounts } = await source('accounts/accounts.ts');
  const { issueCodes, recipientsByCode } = await source('accounts/codes.ts');
  const { migrate } = await source('database/migrate.ts');
  const { openPostgres } = await source('database/postgres.ts');
  const { buildServer } = await source(serverFile);

  const cluster = await startCluster();
  const database = openPostgres(cluster.url);
  let time = new Date(startTime);
  const tick = () => (time = new Date(time.getTime() + 1000));
  const records = { database, now: () => time };
  await migrate(database);
  const app = await buildServer({ ...records, accounts: storedAccounts(records) }, { webRoot: '/none' });
  const [tokens, passwords, reads, writes] = [{}, {}, [], []];

  async function call(who, method, url, payload, headers) {
    const authorization = `Bearer ${tokens[who]?.accessToken}`;
    const reply = await app.inject({ method, url, payload, headers: { authorization, ...headers } });
    assert.ok(reply.statusCode < 300, `${url} ${reply.body}`);
    return reply.body ? reply.json() : undefined;
  }

  async function write(who, method, url, body) {
    const key = `key-${writes.length}`;
    const reply = await call(who, method, url, body, { 'idempotency-key': key });
    writes.push({ who, method, url, body, key, reply });
    tick();
    return reply;
  }

  async function issueCode(employeeCode) {
    let code;
    await issueCodes(records, await recipientsByCode(records, [employeeCode]), async (issued) => {
      for await (const { one_time_code } of issued) code = one_time_code;
    });
    return code;
  }

  async function signIn(employeeCode, credential) {
    const reply = await call('', 'POST', '/auth/login', { employeeCode, ...credential });
    tokens[employeeCode] = { accessToken: reply.accessToken, refreshToken: reply.refreshToken };
  }

  const decide = (officer, { id, version }, decision, remarks) =>
    write(officer, 'POST', `/approvals/${id}/decision`, { version, decision, remarks });

  return {
    source,
    database,
    records,
    tick,
    call,
    write,
    issueCode,
    decide,
    sql: (statements) => database.transaction(({ script }) => script(statements)),
    read: async (who, url) => reads.push({ who, url, reply: await call(who, 'GET', url) }),
    approve: (officer, application) => decide(officer, application, 'approve'),
    leave: (who, leaveTypeCode, fromDate, toDate, more) =>
      write(who, 'POST', '/leave-applications', {
        leaveTypeCode,
        fromDate,
        toDate,
        reason: 'घर का काम',
        ...more,
      }),
    tour: (who, fromDate, toDate) =>
      write(who, 'POST', '/tour-applications', {
        purpose: 'Inspection of works',
        destination: 'Rohru',
        fromDate,
        toDate,
        mode: 'road',
        estimatedCost: 1200,
      }),
    cancel: (who, { kind, id, version }) =>
      write(who, 'POST', `/${kind}-applications/${id}/cancel`, { version, cancelReason: 'Called back' }),
    remove: (who, { kind, id, version }) =>
      write(who, 'DELETE', `/${kind}-applications/${id}?version=${version}`),

    /** Signs in with a first code, and sets a password. */
    async enrol(who) {
      await signIn(who, { oneTimeCode: await issueCode(who) });
      passwords[who] = `पासवर्ड of ${who}`;
      await call(who, 'POST', '/auth/password', { newPassword: passwords[who] });
    },

    /** Sets the clock, and signs these people in again. */
    async moveTo(instant, people = Object.keys(passwords)) {
      time = new Date(instant);
      for (const who of people) await signIn(who, { password: passwords[who] });
    },

    async save(folder, more) {
      const dump = execFileSync(
        join(postgresPrograms(), 'pg_dump'),
        ['--rows-per-insert=100', '--no-owner', '--no-comments', cluster.url],
        { encoding: 'utf8' },
      );
      // Without psql's own commands, so that any driver can run it.
      writeFileSync(join(folder, 'database.sql'), dump.replace(/^(--.*|\\.*|)\n/gm, ''));
      const replies = JSON.stringify({ time, passwords, ...more, tokens, reads, writes });
      writeFileSync(join(folder, 'replies.json'), `${replies.replaceAll('{"who"', '\n{"who"')}\n`);
      await app.close();
      await database.close();
      await cluster.remove();
    },
  };
}
