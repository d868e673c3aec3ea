import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Database } from '../src/database/database.js';
import { openPostgres } from '../src/database/postgres.js';
import { describeOnPostgres } from './support/databases.js';
import { leave, useOffice } from './support/office.js';

const ROLE_SQL = readFileSync(new URL('../../sql/personnel-role.sql', import.meta.url), 'utf8');
const OWN_TABLES = ['employees', 'leave_types', 'opening_balances', 'service_book_entries'];

describeOnPostgres("the personnel system's role", (context) => {
  const office = useOffice(context);
  let system: Database;

  beforeAll(async () => {
    const runTwice = ROLE_SQL + ROLE_SQL;
    await context.database.transaction(({ script }) =>
      script(`${runTwice} create role pmis login in role personnel_system`),
    );
    system = openPostgres(Object.assign(new URL(context.url), { username: 'pmis' }).href);
  });
  afterAll(() => system.close());

  test('writes the four tables, and the app shows what it wrote', async () => {
    await system.transaction(({ script }) =>
      script(`
        insert into employees (employee_code, name, designation, office, department) values ('N1', 'New', 'Officer', 'Theog', 'Revenue');
        update employees set reporting_officer_id = (select id from employees where employee_code = 'N1') where employee_code = 'meera';
        insert into leave_types (code, name) values ('SL', 'Study Leave');
        insert into opening_balances select id, 'SL', 2027, 10 from employees;
        update opening_balances set opening = 45 where leave_type_code = 'EL';
        insert into service_book_entries (employee_id, section, title, details)
        select id, 'training', title, '{"Days": 5}' from employees, unnest(array['Accounts', 'Mistake']) title;
        delete from service_book_entries where title = 'Mistake'`),
    );
    expect((await office.meera.read('/me')).reportingOfficer.name).toBe('New');
    expect(await office.meera.balance()).toMatchObject({ available: 45 });
    expect((await office.meera.read('/service-book')).items).toMatchObject([
      { title: 'Accounts', details: { Days: 5 } },
    ]);
  });

  test('reads applications, and ends the sessions of someone whom it marks inactive', async () => {
    await office.meera.submit(leave('2027-03-15'));
    expect(await system.query('select status, days from applications')).toEqual([
      { status: 'pending', days: 1 },
    ]);
    await system.query(`update employees set active = false where employee_code = 'meera'`);
    expect((await office.meera.call('GET', '/me')).status).toBe(401);
  });

  test('has no other right on any table', async () => {
    const rights = await office.sql(
      `select tablename || ' ' || privilege as granted
       from pg_tables, unnest(array['select', 'insert', 'update', 'delete', 'truncate', 'trigger']) privilege
       where schemaname = 'public' and tablename <> all($1) and has_table_privilege('pmis', tablename::text, privilege)`,
      OWN_TABLES,
    );
    expect(rights).toEqual([{ granted: 'applications select' }]);
  });

  test.each([
    'update leave_usage set used = 0, pending = 0',
    'delete from balance_ledger',
    'select password_hash from accounts',
    `update applications set status = 'approved'`,
    'delete from employees',
    'update employees set id = gen_random_uuid()',
    `update leave_types set code = 'XX'`,
    'truncate opening_balances',
  ])('is denied: %s', async (statement) => {
    await expect(system.query(statement)).rejects.toThrow('permission denied');
  });
});
