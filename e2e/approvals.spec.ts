import { plusDays } from '@employee-records/core';
import { expect, test } from './support/test.js';

test("Review shows the balance of the leave's own year, and names other pending days", async ({
  office,
  phone,
}) => {
  const { employee, officer } = await office.team({ 'EL 2027': 6, 'EL 2028': 15 });
  await office.leave(employee, '2028-01-10', '2028-01-12');
  await office.leave(employee, '2028-02-01', '2028-02-02');
  await office.tour((await office.team()).employee, '2028-01-11');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals \(2\) 2 leave, 0 tours/, /10–12 Jan 2028/);
  await phone.reads('Available in 2028, after this application and 2 other pending days 10');
  await phone.sees('1 of your 1 staff in this office would be away', 'Nothing else sent to you');
  await phone.seesNo('Available in 2027');
});

test('rows give the code, office and reason, and mark what cannot wait', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  const leaver = await office.hire('Meera Thakur', { officer, office: 'Primary School, Kufri' });
  await office.leave(employee, '2027-03-10');
  await office.leave(leaver, '2027-03-08', '2027-03-09', { reason: 'Fever since Monday' });
  await office.leave(employee, '2027-03-15');
  await office.amend(leaver, { active: 'no' });
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/);
  await expect(phone.button(/^Meera Thakur/)).toHaveText([
    new RegExp(`${employee} · Block Office, Theog.*Family functionStarts today$`),
    new RegExp(`${leaver} · Primary School, Kufri.*Fever since MondayAlready startedHas left$`),
    /15 Mar 2027.*Family function$/,
  ]);
});

test('an officer clears 30 applications, leave and tours, at three taps each', async ({ office, phone }) => {
  test.slow();
  const { employee, officer } = await office.team();
  for (let day = 0; day < 30; day++)
    await office[day < 26 ? 'leave' : 'tour'](employee, plusDays('2027-04-01', day));
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals \(30\)/);
  phone.taps = 0;
  for (let day = 1; day <= 30; day++) {
    const next = phone.button(new RegExp(`^Meera Thakur .* ${day} Apr 2027`));
    await expect(next).toBeInViewport();
    await phone.tap(next, phone.radio('Approve'), 'Confirm');
  }
  await phone.sees('Nothing is waiting for you');
  expect(phone.taps).toBeLessThanOrEqual(3 * 30);
  expect((await office.call(officer, 'GET', '/me')).counts.pendingApprovals).toBe(0);
});

test('between polls, the count on a tab moves with the rows beneath it', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await phone.signIn(officer);
  const leave = await office.leave(employee, '2027-03-15');
  await phone.tap(/^Pending approvals \(0\)/);
  await phone.sees('Family function');
  expect(await phone.tab(/^Leave/).innerText()).toBe('Leave (1)');

  await phone.tap('Back');
  await office.withdraw(leave);
  await phone.tap(/^Pending approvals \(1\)/);
  await phone.sees('New applications from your staff will appear here.');
  expect(await phone.tab(/^Leave/).innerText()).toBe('Leave (0)');
});

test('approving what was withdrawn while Review was open uses no days', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  const leave = await office.leave(employee, '2027-03-15', '2027-03-19');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Meera Thakur/, phone.radio('Approve'));
  await phone.settled();
  await office.withdraw(leave);
  await phone.tap('Confirm');
  await phone.sees('This application has changed', 'The applicant has withdrawn this application.');
  await phone.tap('Back');
  await phone.sees('Nothing is waiting for you');
  const { items } = await office.call(employee, 'GET', '/leave-balances');
  expect(items).toContainEqual(expect.objectContaining({ leaveTypeCode: 'EL', year: 2027, available: 30 }));
});

test('past decisions are listed by status, and cannot be decided again', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await office.leave(employee, '2027-03-15');
  await office.approve(office.leave(employee, '2027-03-22'));
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Meera Thakur/, 'Confirm');
  await phone.sees('Choose Approve or Reject.');
  await phone.field('Remarks (optional)').fill('Audit week');
  await phone.tap(phone.radio('Reject'), 'Confirm');

  await phone.tap(phone.radio('Rejected'), /^Meera Thakur .* Rejected 10 Mar 2027 15 Mar 2027/);
  await phone.reads('Available in 2027 29');
  await phone.sees('Rejected by Kavita Negi', 'Remarks: Audit week');
  await expect(phone.button('Confirm')).toHaveCount(0);
  await phone.tap('Back', phone.radio('Approved'));
  await expect(phone.button(/^Meera Thakur/)).toHaveText([/22 Mar 2027/]);
});

test('an officer cannot decide their own application, even by its address', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.hire('Anil Kumar', { officer: employee });
  const { id } = await office.leave(employee, '2027-03-15');
  await phone.signIn(employee);
  await phone.tap(/^Pending approvals \(0\)/);
  await phone.sees('New applications from your staff will appear here.');
  await phone.open(`approvals/leave/${id}`);
  await phone.sees('This application is not with you.');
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
  await expect(phone.button(/^Meera Thakur/).first()).toContainText('1 Apr 2027');

  const last = phone.button(/ 29 Jul 2027/);
  await phone.scrollTo(last);
  await phone.tap(last, phone.radio('Approve'), 'Confirm');
  await expect(phone.tab('Leave (119)')).toBeVisible();
  await expect(phone.button(/^Meera Thakur.* 28 Jul 2027/)).toBeInViewport();
  await expect(phone.button(/^Meera Thakur.* 29 Jul 2027/)).toHaveCount(0);
});

test('after an approval that failed, the officer may still reject', async ({ phone, office }) => {
  const { officer, employee } = await office.team();
  await office.leave(employee, '2027-03-18');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Meera/, phone.radio('Approve'));
  await office.fault('500', '/approvals/');
  await phone.tap('Confirm');
  await expect(phone.button('Retry')).toBeVisible();
  await phone.page.reload();
  await phone.tap(phone.radio('Reject'));
  await expect(phone.field('Remarks')).toBeFocused();
  await phone.page.keyboard.type('Audit week');
  await phone.tap(/^(Confirm|Retry)$/);
  await phone.isOn('Approvals');
  expect(await office.leaveOf(employee)).toMatchObject([{ status: 'rejected', remarks: 'Audit week' }]);
});
