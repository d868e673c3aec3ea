import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { storedAccounts } from '../../src/accounts/accounts.js';
import { buildServer } from '../../src/server.js';
import { describeOnBoth } from '../support/databases.js';
import { clientOf } from '../support/office.js';
import { writtenBy } from './fixtures.js';

const { dump, time, passwords, codes, tokens, ids, reads, writes } = writtenBy('0.2.0');

// These share one database, and those that change it come last.
describeOnBoth(
  'the accounts and clerks of release 0.2.0',
  (context) => {
    let app: FastifyInstance;
    const as = (code: string) => clientOf(app, () => tokens[code]?.accessToken);
    const post = (url: string, body: object) => as('').call('POST', url, body);

    beforeAll(async () => {
      const records = { database: context.database, now: () => new Date(time) };
      app = await buildServer({ ...records, accounts: storedAccounts(records) }, { webRoot: '/none' });
    });
    afterAll(() => app.close());

    it('give open sessions their profile, applications and feed as before', async () => {
      for (const { who, url, reply } of reads.filter(({ url }: any) =>
        /^\/me|-applications|changes|people/.test(url),
      )) {
        const { personnelTag, applicantsTag, ...unchanging } = reply;
        expect(await as(who).read(url), `${who} ${url}`).toMatchObject(unchanging);
      }
    });

    it('answer a repeat of a write made before the upgrade, and do nothing twice', async () => {
      const stored = () => context.database.query('select id, version from applications order by id');
      const before = await stored();
      for (const { who, method, url, body, key } of writes.filter(({ who }: any) => who !== '218')) {
        const repeat = await as(who).call(method, url, body, { 'idempotency-key': key });
        // A desk request that has gained a field no longer matches its receipt, and is told that it was done.
        if (url.startsWith('/office/') && repeat.body.code === 'key-reused') continue;
        expect(repeat.status, `${url} ${repeat.text}`).toBeLessThan(300);
      }
      expect(await stored()).toEqual(before);
    });

    it("keep each clerk's grant, and give none of them the books", async () => {
      expect(
        await context.database.query('select office, officer_id, books from clerks order by office'),
      ).toEqual([
        { office: 'Shimla', officer_id: ids['200'], books: false },
        { office: 'Theog', officer_id: ids['201'], books: false },
      ]);
    });

    it('take passwords, refresh tokens and an unused slip, whose issuer is known', async () => {
      expect((await post('/auth/login', { employeeCode: '211', password: passwords['211'] })).status).toBe(
        200,
      );
      expect((await post('/auth/refresh', tokens['211'])).status).toBe(200);
      const { body } = await post('/auth/login', { employeeCode: '219', oneTimeCode: codes['219'] });
      expect((await clientOf(app, () => body.accessToken).read('/me')).signInCodes).toMatchObject([
        { issuedBy: { name: 'Prem Lal' }, usedAt: time },
      ]);
    });

    it('end a handover that was open at the upgrade', async () => {
      const { reply: handover } = writes.findLast(({ url }: any) => url === '/office/handovers');
      const { body } = await as('204').call('POST', `/office/handovers/${handover.id}/back`);
      expect(body).toMatchObject({ people: 1, applications: 1 });
    });
  },
  dump,
);
