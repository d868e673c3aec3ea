// Has release 0.1.0 write database.sql, and replies.json: what it answered, and the credentials to ask again.
//   git worktree add ../0.1.0 7736d42 && (cd ../0.1.0 && npm ci)
//   node --import tsx server/test/upgrade/0.1.0/recipe.js ../0.1.0
import { startRecording } from '../recording.js';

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

const release = await startRecording(process.argv[2], 'http/server.ts', '2026-12-20T10:00:00+05:30');
const { sql, call, read, issueCode, enrol, leave, cancel, remove } = release;
const [anil, meera, ravi] = ['0101', '0102', 'hp-103'];
const moveTo = (instant) => release.moveTo(instant, [anil, meera, ravi]);
const tour = (...dates) => release.tour(ravi, ...dates);
const decide = (...decision) => release.decide(anil, ...decision);
const approve = (application) => release.approve(anil, application);

await sql(personnel);
for (const who of [anil, meera, ravi, '0105', '0106']) await enrol(who);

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
  for (const url of urls) await read(who, url);
}

await release.save(import.meta.dirname, { codes });
