// Has release 0.1.0 write database.sql, and replies.json: what it answered, and the credentials to ask again.
//   git worktree add ../0.1.0 7736d42 && (cd ../0.1.0 && npm ci)
//   node --import tsx server/test/upgrade/0.1.0/recipe.js ../0.1.0
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { postgresPrograms, startCluster } from '../../support/cluster.js';

const released = (path) => import(resolve(process.argv[2], 'server/src', path));
const { storedAccounts } = await released('accounts/accounts.ts');
const { issueCodes, recipientsByCode } = await released('accounts/codes.ts');
const { migrate } = await released('database/migrate.ts');
const { openPostgres } = await released('database/postgres.ts');
const { buildServer } = await released('http/server.ts');

const personnel = `
  insert into leave_types values
    ('CL', 'Casual Leave', true, 5), ('EL', 'Earned Leave', false, 180), ('HPL', 'Half Pay Leave', false, null);
  insert into employees (employee_code, auth_subject, name, designation, office, department)
  select *, 'Theog', 'Revenue' from (values
    ('0101', null, 'Anil Negi', 'Tehsildar'), ('0102', null, 'मीरा ठाकुर', 'Clerk'),
    ('hp-103', 'sso-17', 'Ravi Kumar', 'Patwari'), ('0104', null, 'Tenzin Dolma', 'Clerk'),
    ('0105', null, 'Sunita Devi', 'Clerk'), ('0106', '0107', 'Asha Rani', 'Clerk')) staff;
  update employees set reporting_officer_id = (select id from employees where employee_code = '0101')
  where employee_code <> '0101';
  insert into opening_balances select id, openings.* from employees, (values
    ('EL', 2026, 40), ('EL', 2027, 30), ('EL', 2028, 15), ('CL', 2026, 8), ('CL', 2027, 7.5), ('HPL', 2027, 20)) openings;
  insert into service_book_entries (employee_id, section, title, from_date, to_date, details)
  select id, section, title, from_date::date, to_date::date, details::json from employees, (values
    ('personal', 'Personal details', null, null, '{"Home district": "शिमला", "2": "second", "1": "first"}'),
    ('education', 'B.Sc.', '2008-07-01', '2011-06-30', '{"Marks": 71.50}'),
    ('family', 'Diya Thakur', null, null, '{"Relation": "Daughter"}'),
    ('training', 'Land records', '2016-02-29', '2016-03-04', '{}'),
    ('joining', 'First appointment', '2013-04-01', null, '{"Order number": "0412/2013"}'),
    ('leave', 'Earned Leave', '2025-05-05', '2025-05-09', '{"Days": "5"}'),
    ('tour', 'Rohru', '2025-09-01', '2025-09-02', '{}'),
    ('salary', 'Level 4', '2016-01-01', '2021-12-31', '{"Basic pay": "₹25,500"}'),
    ('salary', 'Level 5', '2022-01-01', null, '{"Basic pay": "₹29,200"}'),
    ('service', 'Clerk', '2013-04-01', null, '{"Office": "Theog"}')) entries (section, title, from_date, to_date, details)
  where employee_code = '0102'`;

const cluster = await startCluster();
const database = openPostgres(cluster.url);
let time = '2026-12-20T10:00:00+05:30';
const records = { database, now: () => new Date(time) };
const sql = (statements) => database.transaction(({ script }) => script(statements));
await migrate(database);
await sql(personnel);
const app = await buildServer({ ...records, accounts: storedAccounts(records) }, { webRoot: '/none' });

const tokens = {};
const passwords = {};
const writes = [];

async function call(who, method, url, payload, headers) {
  const authorization = `Bearer ${tokens[who]?.accessToken}`;
  const reply = await app.inject({ method, url, payload, headers: { authorization, ...headers } });
  assert.ok(reply.statusCode < 300, reply.body);
  return reply.body ? reply.json() : undefined;
}

async function issueCode(employeeCode) {
  let code;
  await issueCodes(records, await recipientsByCode(records, [employeeCode]), async (issued) => {
    for await (const { one_time_code } of issued) code = one_time_code;
  });
  return code;
}

async function signIn(employeeCode, credential) {
  const { accessToken, refreshToken } = await call('', 'POST', '/auth/login', {
    employeeCode,
    ...credential,
  });
  tokens[employeeCode] = { accessToken, refreshToken };
}

const [anil, meera, ravi] = ['0101', '0102', 'hp-103'];

async function moveTo(instant) {
  time = instant;
  for (const who of [anil, meera, ravi]) await signIn(who, { password: passwords[who] });
}

async function write(who, method, url, body) {
  const key = `key-${writes.length}`;
  const reply = await call(who, method, url, body, { 'idempotency-key': key });
  writes.push({ who, method, url, body, key, reply });
  return reply;
}

const leave = (who, leaveTypeCode, fromDate, toDate, more) =>
  write(who, 'POST', '/leave-applications', {
    leaveTypeCode,
    fromDate,
    toDate,
    reason: 'घर का काम',
    ...more,
  });
const tour = (fromDate, toDate) =>
  write(ravi, 'POST', '/tour-applications', {
    purpose: 'Inspection of works',
    destination: 'Rohru',
    fromDate,
    toDate,
    mode: 'road',
    estimatedCost: 1200,
  });
const decide = ({ id, version }, decision, remarks) =>
  write(anil, 'POST', `/approvals/${id}/decision`, { version, decision, remarks });
const approve = (application) => decide(application, 'approve');
const cancel = (who, { kind, id, version }) =>
  write(who, 'POST', `/${kind}-applications/${id}/cancel`, { version, cancelReason: 'Called back' });
const remove = (who, { kind, id, version }) =>
  write(who, 'DELETE', `/${kind}-applications/${id}?version=${version}`);

for (const who of [anil, meera, ravi, '0105', '0106']) {
  await signIn(who, { oneTimeCode: await issueCode(who) });
  passwords[who] = `पासवर्ड of ${who}`;
  await call(who, 'POST', '/auth/password', { newPassword: passwords[who] });
}

await approve(
  await leave(meera, 'EL', '2026-12-30', '2027-01-02', { leaveAddress: 'Kullu', contact: '01902 222333' }),
);
await leave(ravi, 'EL', '2026-12-29', '2027-01-03');

await moveTo('2027-03-05T10:00:00+05:30');
await cancel(meera, await approve(await leave(meera, 'EL', '2027-03-02', '2027-03-07')));
await approve(await leave(meera, 'EL', '2027-03-08', '2027-03-12'));
await cancel(meera, await approve(await leave(meera, 'CL', '2027-04-05', '2027-04-06')));
await decide(await leave(meera, 'CL', '2027-04-12', '2027-04-13'), 'reject', 'Audit week');
await remove(meera, await leave(meera, 'EL', '2027-05-03', '2027-05-07', { reason: 'Since deleted' }));
await leave(meera, 'CL', '2027-06-01', '2027-06-01', { halfDay: true });
await leave(meera, 'EL', '2027-12-30', '2028-01-03');
await approve(await leave(ravi, 'HPL', '2027-07-01', '2027-07-10'));
await cancel(ravi, await approve(await tour('2027-03-03', '2027-03-06')));
await approve(await tour('2027-04-01', '2027-04-02'));
await decide(await tour('2027-04-08', '2027-04-09'), 'reject', 'No funds');
await remove(ravi, await tour('2027-04-15', '2027-04-15'));
await tour('2027-04-22', '2027-04-23');

await moveTo('2027-03-10T10:00:00+05:30');
const codes = { '0104': await issueCode('0104') };
// Ravi's half-pay leave goes negative, Sunita leaves, and Asha's account 0107 is left without a record.
await sql(`
  update opening_balances set opening = 6 where leave_type_code = 'HPL';
  update employees set active = false where employee_code = '0105';
  update employees set auth_subject = null where employee_code = '0106'`);

const reads = [];
for (const who of [anil, meera, ravi]) {
  const urls = [
    '/me',
    '/service-book',
    '/leave-balances',
    '/leave-applications',
    '/tour-applications',
    '/changes?since=0.0',
  ];
  for (const { leaveTypeCode, year } of (await call(who, 'GET', '/leave-balances')).items) {
    urls.push(`/leave-balances/${leaveTypeCode}/ledger?year=${year}`);
  }
  if (who === anil) urls.push('/approvals?kind=leave', '/approvals?kind=tour');
  for (const url of urls) reads.push({ who, url, reply: await call(who, 'GET', url) });
}

const dump = execFileSync(
  join(postgresPrograms(), 'pg_dump'),
  ['--rows-per-insert=100', '--no-owner', '--no-comments', cluster.url],
  { encoding: 'utf8' },
);
const save = (name, text) => writeFileSync(join(import.meta.dirname, name), text);
// Without psql's own commands, so that any driver can run it.
save('database.sql', dump.replace(/^(--.*|\\.*|)\n/gm, ''));
const replies = JSON.stringify({ time, passwords, codes, tokens, reads, writes });
save('replies.json', `${replies.replaceAll('{"who"', '\n{"who"')}\n`);

await app.close();
await database.close();
await cluster.remove();
