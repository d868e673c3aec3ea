import { balanceIn } from '@employee-records/core';
import { afterEach, expect, it } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { openEmbedded } from '../../src/database/embedded.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { balancesOf } from '../../src/leave-account/balances.js';
import { readPolicy, typeOf } from '../../src/leave-account/policy.js';
import { accountsOf } from '../../src/leave-account/stored.js';
import { createPostgresDatabase, hasPostgres, restore } from '../support/databases.js';
import { writtenBy } from './fixtures.js';

const { dump, ids, reads } = writtenBy('0.2.0');
let database: Database;
afterEach(() => database.close());

/** Upgrades what a release wrote, after some more writes in that release's tables. Gives what the operator is told. */
async function upgrade(writes = '', from = dump) {
  database = hasPostgres ? openPostgres(await createPostgresDatabase()) : await openEmbedded();
  await restore(database, `${from}; set search_path = public; ${writes}`);
  return migrate(database);
}

it('changes no balance of 0.2.0 but for stray days, and names those', async () => {
  expect(await upgrade()).toEqual([expect.stringMatching(/^213 EL 2028: .* from 305 to 315\./)]);
  const balances = await balancesOf(database, Object.values(ids), 2027);
  for (const { who, reply } of reads.filter(({ url }: any) => url === '/leave-balances')) {
    const items = who === '213' ? reply.items.filter(({ year }: any) => year < 2028) : reply.items;
    for (const { leaveTypeCode, year, opening, used, pending, available } of items) {
      expect(balances.get(ids[who])).toContainEqual(
        expect.objectContaining({ leaveTypeCode, year, opening, used, pending, available }),
      );
    }
  }
});

it('gives back the days of leave that was pending when 0.2.0 stored a figure, if it is rejected', async () => {
  await upgrade();
  const type = typeOf(await readPolicy(database), 'EL')!;
  const accounts = await accountsOf(database, [ids[215], ids[216]], 'EL');
  const withNothingPending = [...accounts.values()].map((account) => {
    const usage = account.usage.map((year) => ({ ...year, pending: 0, pendingFromJuly: 0 }));
    return balanceIn(2028, type, { ...account, usage })!.available;
  });
  expect(withNothingPending).toEqual([46, 41]);
});

it('dates each figure by when it was first stated, or 1 January under an earlier credit', async () => {
  await upgrade(`insert into leave_credits values ('${ids[217]}', 'HPL', '2027-01-01', 10, '1/2027')`);
  const rows = await database.query<any>(
    `select concat_ws(' ', employee_code, leave_type_code, as_on) as line from opening_balances join employees on id = employee_id`,
  );
  expect(rows.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      '213 EL 2027-01-04',
      '213 EL 2028-01-01',
      '217 EL 2027-01-04',
      '217 HPL 2027-01-01',
    ]),
  );
});

it('takes carrying as not said only where no type carries', async () => {
  const said = async () =>
    new Set((await readPolicy(database)).types.map(({ carryingSaid }) => carryingSaid));
  await upgrade();
  expect(await said()).toEqual(new Set([true]));
  await database.close();
  expect(await upgrade('', writtenBy('0.1.0').dump)).toEqual([]);
  expect(await said()).toEqual(new Set([false]));
});
