import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { storedAccounts } from '../../src/accounts/accounts.js';
import { buildServer } from '../../src/server.js';
import { differencesIn } from '../exactness/rig/personnel.js';
import { describeOnBoth } from '../support/databases.js';
import { clientOf, leave } from '../support/office.js';
import { writtenBy } from './fixtures.js';

const { dump, time, passwords, codes, tokens, reads, writes } = writtenBy('0.1.0');

// These share one database, and those that change it come last.
describeOnBoth(
  'a database of release 0.1.0',
  (context) => {
    let app: FastifyInstance;
    const as = (code: string) => clientOf(app, () => tokens[code]?.accessToken);
    const post = (url: string, body: object) => as('').call('POST', url, body);
    const login = (employeeCode: string, password = passwords[employeeCode]) =>
      post('/auth/login', { employeeCode, password });

    beforeAll(async () => {
      const records = { database: context.database, now: () => new Date(time) };
      app = await buildServer({ ...records, accounts: storedAccounts(records) }, { webRoot: '/none' });
    });
    afterAll(() => app.close());

    it('gives its open sessions every balance, ledger, application, book and event as before', async () => {
      for (const { who, url, reply } of reads) {
        expect(await as(who).read(url), `${who} ${url}`).toMatchObject(reply);
      }
      expect((await as('0102').call('GET', '/service-book')).text).toMatch(/"second".*"first"/);
      expect(await differencesIn(context.database)).toEqual([]);
    });

    if (context.engine === 'PGlite') {
      it('runs on the major version that wrote its demo folders, since no other can open them', async () => {
        expect(await context.database.query('show server_version')).toEqual([
          { server_version: expect.stringMatching(/^19\./) },
        ]);
      });
    }

    it('takes its passwords, one-time codes and refresh tokens', async () => {
      for (const code of ['0101', '0102', 'hp-103']) {
        expect((await login(code)).body.employee.employeeCode).toBe(code);
        expect((await post('/auth/refresh', tokens[code])).status).toBe(200);
      }
      expect((await post('/auth/login', { employeeCode: '0104', oneTimeCode: codes['0104'] })).status).toBe(
        200,
      );
      expect((await login('0105')).body.code).toBe('no-service-record');
      await context.database.query('update employees set active = true');
      expect((await login('0105')).status).toBe(200);
    });

    it('does not open a new hire with an account that it left without a record', async () => {
      await context.database
        .query(`insert into employees (employee_code, name, designation, office, department)
        values ('0107', 'New Hire', 'Clerk', 'Theog', 'Revenue')`);
      expect((await login('0107', passwords['0106'])).status).toBe(401);
    });

    it('answers a repeat of a write made before the upgrade, and does nothing twice', async () => {
      const stored = () => context.database.query('select id, version from applications order by id');
      const before = await stored();
      const sinceDeleted = ({ id }: any) =>
        writes.some(({ method, url }: any) => method === 'DELETE' && url.includes(id));
      for (const { who, method, url, body, key, reply } of writes) {
        const repeat = await as(who).call(method, url, body, { 'idempotency-key': key });
        expect(repeat.status, `${key} ${repeat.text}`).toBeLessThan(300);
        if (reply) expect(repeat.body).toMatchObject(sinceDeleted(reply) ? { id: reply.id } : reply);
      }
      expect(await stored()).toEqual(before);
    });

    it('still blocks the days taken before a cancellation', async () => {
      expect((await as('0102').apply(leave('2027-03-04', '2027-03-05'))).body.code).toBe('overlap');
    });

    it('settles its old applications into the years that they were charged to', async () => {
      const [anil, meera, ravi] = ['0101', '0102', 'hp-103'].map(as);
      const from = (date: string) =>
        reads
          .filter(({ url }: any) => url.endsWith('-applications'))
          .flatMap(({ reply }: any) => reply.items)
          .find(({ fromDate }: any) => fromDate === date);
      const figures = async (person: typeof meera) =>
        (await person.read('/leave-balances')).items
          .map(
            (item: any) =>
              `${item.leaveTypeCode} ${item.year}: ${item.used} used, ${item.pending} pending, ${item.available} left`,
          )
          .sort();

      await anil.approve(from('2027-12-30'));
      await anil.approve(from('2027-04-22'));
      expect((await anil.decide(from('2026-12-29'), 'reject', 'Too late')).status).toBe(200);
      expect((await meera.remove(from('2027-06-01'))).status).toBe(204);
      expect((await meera.cancel(from('2027-03-08'))).body.daysRestored).toBe(3);
      expect((await ravi.cancel(from('2027-07-01'))).body.daysRestored).toBe(10);
      expect((await ravi.cancel(from('2027-04-01'))).body.status).toBe('cancelled');
      await meera.submit(leave('2027-03-05', '2027-03-07'));

      expect(await figures(meera)).toEqual([
        'CL 2026: 0 used, 0 pending, 8 left',
        'CL 2027: 0 used, 0 pending, 7.5 left',
        'EL 2026: 2 used, 0 pending, 38 left',
        'EL 2027: 9 used, 3 pending, 18 left',
        'EL 2028: 3 used, 0 pending, 12 left',
        'HPL 2027: 0 used, 0 pending, 6 left',
      ]);
      expect(await figures(ravi)).toEqual(await figures(anil));
      expect(await differencesIn(context.database)).toEqual([]);
    });
  },
  dump,
);
