import { plusDays } from '@employee-records/core';
import { expect, test } from './support/test.js';

test("Review shows the balance of the leave's own year, and who else is away", async ({ office, phone }) => {
  const { employee, officer } = await office.team({ 'EL 2027': 6, 'EL 2028': 15 });
  await office.leave(employee, '2028-01-10', '2028-01-12');
  await office.tour(await office.hire('रमेश चन्द', { officer }), '2028-01-12', '2028-01-13');
  await office.tour((await office.team()).employee, '2028-01-11');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals \(2\) 1 leave, 1 tour/, /Meera Thakur/);
  await phone.reads(
    'Available in 2028, after this application 12 ' +
      'Overlapping applications रमेश चन्द Pending Tour to Shimla · 12–13 Jan 2028 Decision',
  );
  await phone.seesNo('Available in 2027');
});

test('approving what was withdrawn while Review was open uses no days', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  const leave = await office.leave(employee, '2027-03-15', '2027-03-19');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/, phone.radio('Approve'));
  await phone.settled();
  await office.withdraw(leave);
  await phone.tap('Confirm');
  await phone.sees('This application has changed', 'The applicant has withdrawn this application.');
  await phone.tap('Back');
  await phone.sees('Nothing is waiting for you');
  const { items } = await office.call(employee, 'GET', '/leave-balances');
  expect(items).toMatchObject([{ used: 0 }, { used: 0 }]);
});

test('past decisions are listed by status, and cannot be decided again', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await office.leave(employee, '2027-03-15');
  await office.approve(office.leave(employee, '2027-03-22'));
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/, 'Confirm');
  await phone.sees('Choose Approve or Reject.');
  await phone.field('Remarks (optional)').fill('Audit week');
  await phone.tap(phone.radio('Reject'), 'Confirm');

  await phone.tap(phone.radio('Rejected'), /Meera Thakur .* Rejected 15 Mar 2027/);
  await phone.reads('Available in 2027 29');
  await phone.sees('Rejected by Kavita Negi', 'Remarks: Audit week');
  await expect(phone.button('Confirm')).toHaveCount(0);
  await phone.tap('Back', phone.radio('Approved'));
  await expect(phone.button(/Meera Thakur/)).toHaveText([/22 Mar 2027/]);
});

test('an officer cannot decide their own application, even by its address', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.hire('Anil Kumar', { officer: employee });
  const { id } = await office.leave(employee, '2027-03-15');
  await phone.signIn(employee);
  await phone.tap(/^Pending approvals \(0\)/);
  await phone.sees('New applications from your staff will appear here.');
  await phone.open(`approvals/leave/${id}`);
  await phone.sees('This application was withdrawn, or is now with another officer.');
  await expect(phone.radio('Approve')).toHaveCount(0);
});

test('a queue of 120 is paged oldest first, and stays in place after a decision', async ({
  office,
  phone,
}) => {
  const { employee, officer } = await office.team({ 'EL 2027': 120 });
  for (let day = 0; day < 120; day++) await office.leave(employee, plusDays('2027-04-01', day));
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals \(120\)/);
  await expect(phone.button(/Meera Thakur/).first()).toContainText('1 Apr 2027');

  const last = phone.button(/ 29 Jul 2027/);
  await phone.scrollTo(last);
  await phone.tap(last, phone.radio('Approve'), 'Confirm');
  await expect(phone.tab('Leave (119)')).toBeVisible();
  await expect(phone.button(/Meera Thakur.* 28 Jul 2027/)).toBeInViewport();
  await expect(phone.button(/Meera Thakur.* 29 Jul 2027/)).toHaveCount(0);
});

test('a decision in doubt cannot be swapped for the other before Retry', async ({ phone, office }) => {
  const { officer, employee } = await office.team();
  await office.leave(employee, '2027-03-18');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Meera/, phone.radio('Approve'));
  await office.fault('500', '/approvals/');
  await phone.tap('Confirm');
  await expect(phone.button('Retry')).toBeVisible();
  await expect(phone.radio('Reject')).toBeDisabled();
  await phone.tap('Retry');
  await phone.sees('Approved: Earned Leave, 18 Mar 2027.');
});
