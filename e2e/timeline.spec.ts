import { appointClerk } from '../server/src/office/clerks.js';
import type { Office } from './support/office.js';
import { printed } from './support/printing.js';
import { expect, test } from './support/test.js';

test.use({ backend: 'open database' });

/** Anil Kumar's calls at the desk. */
async function openDesk(office: Office) {
  const clerk = await office.hire('Anil Kumar');
  await appointClerk(office.server.records!.database, clerk, null);
  return (path: string, body: object) => office.call(clerk, 'POST', `/office/${path}`, body);
}

const idOf = async (office: Office, code: string) => (await office.call(code, 'GET', '/me')).employee.id;

test('leave that the office recorded and then corrected names the order and the clerk', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  const desk = await openDesk(office);
  const leave = { leaveTypeCode: 'EL', fromDate: '2027-01-04', toDate: '2027-01-08', orderNumber: '41/2027' };
  const { id, version } = await desk(`people/${await idOf(office, employee)}/leave`, leave);
  await desk(`applications/${id}/correct`, { version, restoreFrom: '2027-01-07', reason: 'Joined early' });

  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave Cancelled Taken 4–6 Jan 2027/);
  await phone.reads('Dates restored 7–8 Jan 2027 Days restored 2 Order number 41/2027');
  await phone.reads('Status Recorded by the office (Anil Kumar) 10 Mar 2027');
  await phone.reads('Order 41/2027 Corrected by the office (Anil Kumar) 10 Mar 2027');
  await phone.sees('Reason: Joined early');
  const slip = await printed(phone.page, () => phone.tap('Print sanction slip'));
  expect(slip.text).toMatch(/CANCELLED IN PART .* Anil Kumar.* 41\/2027/);

  await phone.goHome();
  await phone.tap(/^Leave Balance/, /^Earned Leave/);
  await phone.sees("Returned by the office's correction", 'Order 41/2027', 'Entered by Anil Kumar');
});

test('the ledger names the clerk of a deduction, and carries its shortfall into next year', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  const desk = await openDesk(office);
  const employeeIds = [await idOf(office, employee)];
  await desk('credits', {
    leaveTypeCode: 'EL',
    date: '2027-02-01',
    days: -35,
    orderNumber: '7/2027',
    employeeIds,
  });

  await phone.signIn(employee);
  await phone.open('balances/EL/2027');
  await phone.reads('Deducted Order 7/2027 Entered by Anil Kumar −35');
  await phone.open('balances/EL/2028');
  await phone.reads('Brought forward from 2027 −5');
});

test('after a handover the timeline names the new officer, and still who approved', async ({
  office,
  phone,
}) => {
  const { employee, officer } = await office.team();
  await office.approve(office.leave(employee, '2027-03-15'));
  await office.leave(employee, '2027-03-22');
  const desk = await openDesk(office);
  const standIn = await office.hire('Tara Chand');
  await desk('handovers', { fromId: await idOf(office, officer), toId: await idOf(office, standIn) });

  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave Pending .* With Tara Chand/);
  await phone.reads('Done by Anil Kumar Waiting for Tara Chand');
  await phone.tap('Back', /^Earned Leave Approved/);
  await phone.sees('Approved by Kavita Negi', 'Passed to Tara Chand by the office');
});
