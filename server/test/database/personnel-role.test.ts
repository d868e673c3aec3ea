import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { openPostgres } from '../../src/database/postgres.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';

const ROLE_SQL = readFileSync(new URL('../../../sql/personnel-role.sql', import.meta.url), 'utf8');
const OWN_TABLES = ['employees', 'leave_types', 'holidays', 'opening_balances', 'service_book_entries'];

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

  test('writes its tables, and the app shows what it wrote', async () => {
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

  test('sets a type to carry, lists holidays and adds credits', async () => {
    await system.transaction(({ script }) =>
      script(`
        update leave_types set carries_forward = true, carry_limit = 40 where code = 'EL';
        insert into holidays (date, name) values ('2027-03-22', 'Holi');
        insert into leave_credits select id, 'EL', '2027-07-01', 15, '7/2027' from employees`),
    );
    expect(await office.meera.balance('EL', 2028)).toMatchObject({ opening: 40 });
    expect((await office.meera.read('/leave-balances')).holidays).toMatchObject([{ name: 'Holi' }]);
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
       where schemaname = 'public' and tablename <> all($1) and has_table_privilege('pmis', tablename::text, privilege)
       order by 1`,
      OWN_TABLES,
    );
    expect(rights).toEqual([
      { granted: 'applications select' },
      { granted: 'leave_credits select' },
      { granted: 'schema_migrations select' },
    ]);
  });

  test.each([
    'update leave_usage set used = 0, pending = 0',
    'delete from balance_ledger',
    'update leave_credits set days = 1',
    'delete from opening_history',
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
