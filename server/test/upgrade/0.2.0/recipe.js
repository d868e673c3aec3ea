// Has release 0.2.0 write database.sql, and replies.json: what it answered, and the credentials to ask again.
//   git worktree add ../0.2.0 d0276cd && (cd ../0.2.0 && npm ci)
//   node --import tsx server/test/upgrade/0.2.0/recipe.js ../0.2.0
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startRecording } from '../recording.js';

const release = await startRecording(process.argv[2], 'server.ts', '2027-01-04T10:00:00+05:30');
const { database, records, sql, call, write, read, enrol, moveTo } = release;
const { leave, tour, decide, approve, cancel, remove } = release;
const { importFiles } = await release.source('import/import.ts');
const { appointClerk } = await release.source('office/clerks.ts');

/** The database dates these rows by its own clock. They are put on the server's, as in real use. */
async function onOneClock(change) {
  const start = new Date().toISOString();
  await change();
  const redate = (table, column) =>
    `update ${table} set ${column} = '${records.now().toISOString()}' where ${column} between '${start}' and now();`;
  await sql(`set local session_replication_role = replica;
    ${redate('opening_balances', 'stated_at')} ${redate('opening_history', 'replaced_at')}
    ${redate('leave_credits', 'recorded_at')} ${redate('service_book_entries', 'updated_at')}`);
  release.tick();
}

const load = (...tables) =>
  onOneClock(async () => {
    const folder = mkdtempSync(join(tmpdir(), 'recipe-'));
    tables.forEach((text, index) => writeFileSync(join(folder, `${index}.csv`), text.replace(/^ +/gm, '')));
    const { faults } = await importFiles(database, [folder], { overwrite: true, now: records.now() });
    assert.deepEqual(faults, []);
    rmSync(folder, { recursive: true });
  });
const openings = (...rows) => load(['employee_code,leave_type,year,opening', ...rows].join('\n'));

const [head, anil, sunita, clerk, stateClerk] = ['200', '201', '202', '203', '204'];
const [meera, ravi, strayed, colleague, wasPending, filedLate] = ['211', '212', '213', '214', '215', '216'];
const [lent, leaver, newcomer] = ['217', '218', '219'];

await load(
  `code,name,allows_half_day,max_days_per_application,carries_forward,carry_limit,counts_holidays,needs_balance,charged_to,charge_rate
  CL,Casual Leave,yes,5,,,no,,,
  EL,Earned Leave,no,180,yes,300,,,,
  HPL,Half Pay Leave,no,,yes,,,,,
  COM,Commuted Leave,no,,,,,,HPL,2
  MAT,Maternity Leave,no,180,,,,no,,`,
  `date,name,office
  2027-08-15,Independence Day,
  2027-11-12,Lavi fair,Rampur
  2nd Saturday,Second Saturday,`,
  `employee_code,name,designation,office,department,reporting_officer_code
  200,Kamla Verma,Deputy Commissioner,Shimla,Revenue,
  201,Anil Negi,Tehsildar,Theog,Revenue,200
  202,Sunita Devi,Tehsildar,Rampur,Revenue,200
  203,Prem Lal,Clerk,Theog,Revenue,201
  204,Usha Chauhan,Superintendent,Shimla,Revenue,200
  211,मीरा ठाकुर,Kanungo,Theog,Revenue,201
  212,Ravi Kumar,Patwari,Theog,Revenue,201
  213,Gopal Das,Patwari,Theog,Revenue,201
  214,Hem Raj,Patwari,Theog,Revenue,201
  215,Indu Bala,Patwari,Theog,Revenue,201
  216,Jagat Ram,Patwari,Theog,Revenue,201
  217,Tenzin Dolma,Patwari,Rampur,Revenue,202
  218,Lalit Mohan,Peon,Theog,Revenue,201
  219,Naina Sood,Patwari,Theog,Revenue,201`,
  `employee_code,year,CL,EL,HPL
  201,2027,8,120,60
  203,2027,8,45,20
  211,2027,8,290,40
  212,2027,7.5,30,20
  213,2027,8,300,20
  214,2027,8,300,20
  215,2027,8,30,20
  216,2027,8,30,20
  217,2027,8,60,20
  218,2027,8,10,20`,
  `employee_code,section,title,from_date,to_date,Office,Basic pay,Relation,Order number,Date of birth,Home district
  211,personal,Personal details,,,,,,,12 May 1989,शिमला
  211,education,B.Sc.,2008,2011,,,,,,
  211,family,Diya Thakur,,,,,Daughter,,,
  211,training,Land records,Feb 2016,Mar 2016,,,,,,
  211,joining,First appointment,2013-04-01,,Kullu,,,0412/2013,,
  211,leave,Earned Leave,2025-05-05,2025-05-09,,,,,,
  211,tour,Rohru,2025-09-01,2025-09-02,,,,,,
  211,salary,Level 4,2016-01-01,2021-12-31,,"₹25,500",,,,
  211,salary,Level 5,2022-01-01,,,"₹29,200",,,,
  211,service,Posted as Kanungo,2019-07-15,,Theog,,,0777/2019,,
  212,joining,First appointment,2020-08-03,,Theog,,,0090/2020,,`,
);
await appointClerk(database, clerk, anil);
await appointClerk(database, stateClerk, null);

const people = [head, anil, sunita, clerk, stateClerk, meera, ravi];
people.push(strayed, colleague, wasPending, filedLate, lent);
for (const who of [...people, leaver]) await enrol(who);
const ids = Object.fromEntries(
  (await database.query('select employee_code, id from employees')).map(Object.values),
);
const atDesk = (who, path, body) => write(who, 'POST', `/office${path}`, body);
const credit = (who, order) => onOneClock(() => atDesk(who, '/credits', order));

// The cycle, with every ending.
await moveTo('2027-03-05T10:00:00+05:30');
await cancel(meera, await approve(anil, await leave(meera, 'EL', '2027-03-02', '2027-03-07')));
await approve(anil, await leave(meera, 'CL', '2027-03-12', '2027-03-15'));
await approve(anil, await leave(meera, 'COM', '2027-04-05', '2027-04-10'));
await decide(anil, await leave(meera, 'CL', '2027-04-19', '2027-04-20'), 'reject', 'Audit week');
await remove(meera, await leave(meera, 'EL', '2027-05-03', '2027-05-07'));
await approve(anil, await leave(meera, 'MAT', '2027-06-01', '2027-08-29'));
await approve(anil, await tour(ravi, '2027-04-01', '2027-04-02'));
await approve(anil, await leave(wasPending, 'EL', '2027-04-05', '2027-04-08'));
const shortened = await approve(anil, await leave(ravi, 'EL', '2027-05-03', '2027-05-14'));
const retyped = await approve(anil, await leave(ravi, 'EL', '2027-06-07', '2027-06-09'));

// July's credit. The desk tells order numbers apart by case, so Meera and Ravi get it twice.
await moveTo('2027-07-02T10:00:00+05:30');
const july = { leaveTypeCode: 'EL', date: '2027-07-01', days: 15 };
await credit(clerk, { ...july, orderNumber: 'FIN/41/2027', employeeIds: [ids[meera], ids[ravi], ids[anil]] });
await credit(clerk, { ...july, orderNumber: 'Fin/41/2027', employeeIds: [ids[meera], ids[ravi]] });
await credit(stateClerk, { leaveTypeCode: 'HPL', date: '2027-07-01', days: 10, orderNumber: 'FIN/42/2027' });
await load(`employee_code,leave_type,date,days,order_number,note
  201,EL,2027-07-02,-10,FIN/57/2027,Encashed`);

// Corrections: leave shortened, leave of another type, paper leave, and an opening and an entry put right.
const correction = ({ version }, restoreFrom) => ({ version, restoreFrom, reason: 'As the register shows' });
await atDesk(clerk, `/applications/${shortened.id}/correct`, correction(shortened, '2027-05-12'));
await atDesk(clerk, `/applications/${retyped.id}/change-kind`, {
  ...correction(retyped, '2027-06-07'),
  leaveTypeCode: 'HPL',
  orderNumber: 'EST/9/2027',
});
await atDesk(clerk, `/people/${ids[anil]}/leave`, {
  leaveTypeCode: 'EL',
  fromDate: '2027-02-01',
  toDate: '2027-02-05',
  orderNumber: 'EST/2/2027',
});
await openings('212,EL,2027,28');
await load(`employee_code,section,title,from_date,Basic pay
  211,salary,Level 5,2022-01-01,"₹30,100"`);
await onOneClock(() => atDesk(clerk, '/book-entries', {}));

// One handover that has ended.
const { id: ended } = await atDesk(stateClerk, '/handovers', { fromId: ids[anil], toId: ids[sunita] });
await atDesk(stateClerk, `/handovers/${ended}/back`);

// Late changes. Gopal's rejected leave leaves him 305 in 2028, where Hem Raj has 315.
await moveTo('2027-11-25T10:00:00+05:30');
await leave(wasPending, 'EL', '2027-12-20', '2027-12-24');
await openings('213,EL,2028,315', '214,EL,2028,315', '215,EL,2028,41', '216,EL,2028,45');
const stray = await leave(strayed, 'EL', '2027-12-06', '2027-12-15');
await openings('213,EL,2027,315', '214,EL,2027,315');
await decide(anil, stray, 'reject', 'Mutation camp');
await approve(anil, await leave(filedLate, 'EL', '2027-12-13', '2027-12-16'));

// What is still open at the dump: pending applications, a handover, a leaver and unused codes.
await moveTo('2027-12-01T10:00:00+05:30');
await leave(meera, 'EL', '2027-12-30', '2028-01-03');
await leave(ravi, 'CL', '2027-12-09', '2027-12-09', { halfDay: true, half: 'forenoon' });
await tour(ravi, '2027-12-21', '2027-12-22');
await leave(clerk, 'EL', '2027-12-27', '2027-12-28');
await leave(lent, 'EL', '2027-12-06', '2027-12-10');
await atDesk(stateClerk, '/handovers', { fromId: ids[sunita], toId: ids[head] });
await approve(anil, await leave(leaver, 'EL', '2027-12-20', '2027-12-22'));
await sql(`update employees set active = false where employee_code = '${leaver}'`);
const [slip] = (await atDesk(clerk, '/codes', { employeeIds: [ids[newcomer]] })).items;

for (const who of people) {
  const lists = ['/leave-applications', '/tour-applications', '/changes?since=0.0'];
  for (const url of ['/me', '/service-book', '/leave-balances', ...lists]) await read(who, url);
  for (const { leaveTypeCode, year } of (await call(who, 'GET', '/leave-balances')).items) {
    await read(who, `/leave-balances/${leaveTypeCode}/ledger?year=${year}`);
  }
}
for (const who of [head, anil])
  for (const kind of ['leave', 'tour']) await read(who, `/approvals?kind=${kind}`);
for (const url of ['/office/log', '/office/people', '/office/register?month=2027-05']) await read(clerk, url);

await release.save(import.meta.dirname, { ids, codes: { [newcomer]: slip.oneTimeCode } });
