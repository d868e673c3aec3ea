import { isSameOffice, officeKey } from '@employee-records/core';
import { expect, it } from 'vitest';
import { describeOnBoth } from '../support/databases.js';

const SAME = ['GMS Fagu', 'GMS FAGU', ' gms  fagu ', 'GMS\u00a0Fagu\n', 'GMS\tFagu'];
const OTHERS = ['GMSFagu', 'GHS Fagu', 'रा. मा. पा.  फागू', 'ÉCOLE', ''];

describeOnBoth('the same office', (context) => {
  it('is the same whatever its case and spacing, in the database as in the rules', async () => {
    const names = [...SAME, ...OTHERS];
    expect(names.filter((name) => isSameOffice(name, 'GMS Fagu'))).toEqual(SAME);
    const rows = await context.database.query<{ key: string }>(
      'select office_key(name) as key from unnest($1::text[]) name',
      [names],
    );
    expect(rows.map(({ key }) => key)).toEqual(names.map(officeKey));
  });
});
