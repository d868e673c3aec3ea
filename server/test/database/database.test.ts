import { describe, expect, it } from 'vitest';
import { DatabaseUnavailable, forDriver, prepared } from '../../src/database/database.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { freePort } from '../support/cluster.js';
import { createPostgresDatabase, describeOnBoth, hasPostgres } from '../support/databases.js';

describeOnBoth('the database', (context) => {
  const types = async () =>
    (await context.database.query<any>('select code from leave_types order by code')).map((row) => row.code);

  it('reads dates as text, timestamps as ISO 8601 and numbers as numbers', async () => {
    const rows = await context.database.query(
      `select '2027-01-10'::date as day, $1::timestamptz as at, 7.5::numeric as days, count(*) as rows`,
      ['2027-01-10T00:15:00.120+05:30'],
    );
    expect(rows).toEqual([{ day: '2027-01-10', at: '2027-01-09T18:45:00.120Z', days: 7.5, rows: 1 }]);
  });

  it('copies rows inside a transaction, and keeps none when it fails', async () => {
    const copy = (rows: Iterable<string>) =>
      context.database.transaction((transaction) => transaction.copyFrom('leave_types (code, name)', rows));
    function* interrupted() {
      yield 'ML\tMedical Leave\n';
      throw new Error('interrupted');
    }
    await expect(copy(interrupted())).rejects.toThrow('interrupted');
    await expect(copy(['HPL\tHalf Pay\n', 'hpl\tAgain\n'])).rejects.toThrow('leave_types_code');
    await copy(['CL\tआकस्मिक\n', 'EL\tEarned Leave\n']);
    expect(await types()).toEqual(['CL', 'EL']);
  });

  it('reports a failed write instead of the commit that follows it', async () => {
    const nothing = [prepared('select 1'), []] as any;
    const write = [prepared(`insert into leave_types values ('XL', 'x'), ('XL', 'x')`), []] as any;
    const attempt = context.database.readThenWrite(nothing, nothing, () => ({ write, result: 'done' }));
    await expect(attempt).rejects.toMatchObject({ code: '23505' });
    expect(await types()).not.toContain('XL');
  });

  it('lets a personnel system insert an employee with plain SQL', async () => {
    const insert = (code: string) =>
      context.database.query(
        `insert into employees (employee_code, name, designation, office, department)
         values ($1, 'Meera', 'Clerk', 'Theog', 'Revenue') returning auth_subject, active`,
        [code],
      );
    expect(await insert('Hp007')).toEqual([{ auth_subject: 'Hp007', active: true }]);
    await expect(insert('HP007')).rejects.toMatchObject({ code: '23505' });
  });

  it.each(['update balance_ledger set change = 1', 'delete from balance_ledger', 'truncate balance_ledger'])(
    'refuses to %s',
    (statement) => expect(context.database.query(statement)).rejects.toThrow('append-only'),
  );
});

it('numbers named values, and refuses a statement that lacks one', () => {
  const text = 'select $days, $leaveAddress, $days';
  for (const statement of [text, prepared(text)]) {
    expect(forDriver(statement, { leaveAddress: null, days: 5, unused: 1 })).toMatchObject({
      text: 'select $1, $2, $1',
      values: [5, null],
    });
    expect(() => forDriver(statement, { days: 5 })).toThrow('No value was given for $leaveAddress.');
  }
});

describe.skipIf(!hasPostgres)('PostgreSQL', () => {
  it('is migrated once when several processes start together', async () => {
    const url = await createPostgresDatabase();
    const processes = [1, 2, 3, 4].map(() => openPostgres(url));
    await Promise.all(processes.map(migrate));
    expect(await processes[0].query('select * from employees')).toEqual([]);
    await Promise.all(processes.map((database) => database.close()));
  });

  it('is refused when its encoding would not hold Hindi', async () => {
    const url = await createPostgresDatabase();
    const admin = openPostgres(url);
    await admin.query(`create database legacy encoding 'LATIN1' template template0`);
    const legacy = openPostgres(new URL('legacy', url).href);
    await expect(migrate(legacy)).rejects.toThrow('UTF8');
    await Promise.all([admin.close(), legacy.close()]);
  });

  it('is unavailable where nothing listens', async () => {
    const database = openPostgres(`postgres://nobody@127.0.0.1:${await freePort()}/none`);
    await expect(database.query('select 1')).rejects.toBeInstanceOf(DatabaseUnavailable);
    await database.close();
  });
});
