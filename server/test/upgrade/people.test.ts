import { expect, it, onTestFinished } from 'vitest';
import { storedAccounts } from '../../src/accounts/accounts.js';
import { importFiles } from '../../src/import/import.js';
import { buildServer } from '../../src/server.js';
import { lines, useFolders } from '../import/files.js';
import { describeOnBoth } from '../support/databases.js';
import { clientOf } from '../support/office.js';
import { writtenBy } from './fixtures.js';

const { dump, time, tokens } = writtenBy('0.2.0');

describeOnBoth(
  'the people of release 0.2.0',
  (context) => {
    const folderOf = useFolders();

    it('keep their handover and their leaver under an old staff list, and their log can be read', async () => {
      const records = { database: context.database, now: () => new Date(time) };
      const app = await buildServer({ ...records, accounts: storedAccounts(records) }, { webRoot: '/none' });
      onTestFinished(() => app.close());
      const clerk = clientOf(app, () => tokens['204'].accessToken);
      const earlier = await clerk.read('/office/log');
      expect(earlier.items).toContainEqual(expect.objectContaining({ action: 'hand-over', changes: [] }));

      const list = lines(
        'employee_code,reporting_officer_code,active,designation',
        '217,202,yes,Kanungo',
        '218,,yes,',
      );
      const report = await importFiles(context.database, [folderOf({ 'a.csv': list })], {
        now: records.now(),
      });
      expect(report.noteDetails).toContainEqual(expect.objectContaining({ code: 'leaver-kept' }));
      expect((await clerk.read('/office/log')).items[0].changes).toMatchObject([
        { employeeCode: '217', fields: [{ field: 'designation', after: 'Kanungo' }] },
      ]);
    });
  },
  dump,
);
