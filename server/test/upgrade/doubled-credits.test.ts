import { expect, it, onTestFinished } from 'vitest';
import { storedAccounts } from '../../src/accounts/accounts.js';
import { buildServer } from '../../src/server.js';
import { describeOnBoth } from '../support/databases.js';
import { clientOf } from '../support/office.js';
import { writtenBy } from './fixtures.js';

const { dump, time, tokens } = writtenBy('0.2.0');

describeOnBoth(
  'credits that release 0.2.0 doubled',
  (context) => {
    it('stay, are listed in To do, and are withdrawn without their first entries', async () => {
      const records = { database: context.database, now: () => new Date(time) };
      const app = await buildServer({ ...records, accounts: storedAccounts(records) }, { webRoot: '/none' });
      onTestFinished(() => app.close());
      const clerk = clientOf(app, () => tokens['203'].accessToken);
      const order = { leaveTypeCode: 'EL', date: '2027-07-01', orderNumber: 'Fin/41/2027' };
      const people = [{ employeeCode: '211' }, { employeeCode: '212' }];
      const withdraw = async (more = {}) =>
        (await clerk.call('POST', '/office/credits/withdraw', { ...order, reason: 'Entered twice', ...more }))
          .body;

      expect((await clerk.read('/office/credits/to-do')).doubled).toMatchObject([
        { ...order, firstNumber: 'FIN/41/2027', people },
      ]);
      const whole = await withdraw({ orderNumber: 'FIN/41/2027', dryRun: true });
      expect(whole.items.map(({ days }: any) => days)).toEqual([-15, -30, -30]);

      expect(await withdraw()).toMatchObject({
        secondCopies: true,
        items: people.map((one) => ({ ...one, days: -15 })),
      });
      expect((await clerk.read('/office/credits/to-do')).doubled).toEqual([]);
      expect((await clerk.read('/office/credits?year=2027')).items).toContainEqual(
        expect.objectContaining({ orderNumber: 'FIN/41/2027', people: 3, withdrawn: 2 }),
      );
    });
  },
  dump,
);
