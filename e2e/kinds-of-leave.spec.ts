import { expect, test } from './support/test.js';

test('holidays are named on the calendar, offline too, and not charged to a type that skips them', async ({
  office,
  phone,
  context,
}) => {
  await office.load([
    { code: 'SCL', name: 'Special Casual Leave', allows_half_day: 'no', counts_holidays: 'no' },
  ]);
  const { employee } = await office.team({ 'CL 2027': 8, 'SCL 2027': 8 });
  await office.amend(employee, { office: 'Block Office, Bilaspur' });
  await office.load([{ date: '2027-03-17', name: 'Nalwari Fair', office: 'Block Office, Bilaspur' }]);
  await phone.signIn(employee);
  await context.setOffline(true);
  await phone.fillLeave('Special Casual', ['2027-03-12', '2027-03-15']);
  await phone.reads('2 days 6 left after this 4 days, 2 of them holidays: 2 charged.');
  await phone.tap(/^Dates/);
  await phone.sees('12–15 Mar 2027 · 2 days', '13: Second Saturday', '17: Nalwari Fair');
  await expect(phone.checkbox('17 Mar 2027, holiday: Nalwari Fair')).toBeVisible();
  await phone.tap('Close');
  await phone.select('Leave type').selectOption('CL');
  await phone.reads('4 days 4 left after this Sundays and holidays count.');

  await phone.select('Leave type').selectOption('SCL');
  await context.setOffline(false);
  await phone.tap('Submit', /^Special Casual Leave Pending 12–15 Mar 2027 2 days/);
  await phone.reads('Holidays not charged 13 Mar, 14 Mar');
  await phone.sees('2 days held from Special Casual Leave, 2027');
});

test('commuted leave says what it takes from, and gives back to, half-pay leave', async ({
  office,
  phone,
}) => {
  const { employee, officer } = await office.team({ 'HPL 2027': 120 });
  await phone.signIn(employee);
  await phone.fillLeave('Half Pay', ['2027-03-04', '2027-03-13']);
  await phone.select('Leave type').selectOption({ label: 'Commuted Leave · from Half Pay Leave' });
  await phone.reads('10 days 100 left after this');
  await phone.sees('This takes 20 days of Half Pay Leave.');
  await phone.tap('Submit');
  await phone.isOn('My Leave');

  const [{ id, version }] = await office.leaveOf(employee);
  await office.call(officer, 'POST', `/approvals/${id}/decision`, { version, decision: 'approve' });
  await office.call(employee, 'POST', `/leave-applications/${id}/cancel`, {
    version: 2,
    cancelReason: 'Well again',
  });
  await phone.tap(/^Commuted Leave/);
  await phone.reads('Dates taken 4–9 Mar 2027 Dates cancelled 10–13 Mar 2027 Days cancelled 4');
  await phone.reads('12 days charged to Half Pay Leave, 2027 4 days cancelled; 8 returned to Half Pay Leave');
});

test('maternity leave needs no balance, and Review says how much she has had', async ({ office, phone }) => {
  const { employee, officer } = await office.team({});
  await office.approve(office.leave(employee, '2027-02-15', '2027-03-31', { leaveTypeCode: 'MAT' }));
  await phone.signIn(employee);
  await phone.tap('Apply for leave');
  await phone.sees('The office has not recorded your leave for 2027 yet.');
  await phone.select('Leave type').selectOption({ label: 'Maternity Leave · needs no balance' });
  await phone.pickDates('2027-04-01', '2027-04-30');
  await phone.field('Reason').fill('On medical advice');
  await phone.sees('This leave takes nothing from any balance.', 'At most 180 days at a time.');
  await phone.seesNo('left after this', 'Insufficient');
  await phone.tap('Submit');
  await phone.reads('Maternity Leave Pending 1–30 Apr 2027 30 days');

  await phone.signOut();
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Meera/);
  await phone.reads('Days of Maternity Leave had before 45');
});

test("days spent from next year's brought-forward balance cannot be used again, and the screens say why", async ({
  office,
  phone,
}) => {
  await office.setClock('2027-12-20T10:00:00+05:30');
  const { employee } = await office.team({ 'EL 2027': 30 });
  await office.leave(employee, '2028-01-03', '2028-01-22');
  await phone.signIn(employee);
  await phone.reads('30 of 30 left Only 10 usable: a later year needs the rest');
  await phone.fillLeave('Earned', ['2027-12-21', '2027-12-31']);
  await phone.sees(
    'Only 10 of the 30 available in 2027 can be used',
    'Insufficient balance: 10 days available.',
  );
});

test('a retired type leaves Home and the form, even from a draft, and stays in history', async ({
  office,
  phone,
}) => {
  const type = { code: 'QL', name: 'Quarantine Leave', allows_half_day: 'no' };
  await office.load([{ ...type, offered: 'yes' }]);
  const { employee } = await office.team({ 'CL 2027': 8, 'QL 2027': 21 });
  await office.leave(employee, '2027-03-01', '2027-03-02', { leaveTypeCode: 'QL' });
  await phone.signIn(employee);
  await phone.fillLeave('Quarantine', ['2027-03-12']);
  await phone.goHome();

  await office.load([{ ...type, offered: 'no' }]);
  await phone.tap('Refresh');
  await phone.seesNo('Quarantine Leave');
  await phone.tap(/^Draft leave application/, 'Submit');
  await expect(phone.select('Leave type')).not.toContainText('Quarantine');
  await phone.reads('This is required. Dates 12 Mar 2027');
  await phone.tap('Back', /^My Leave/);
  await phone.reads('Quarantine Leave Pending 1–2 Mar 2027');
});

test('three types of leave leave no hole on Home, and one with nothing this year says so', async ({
  office,
  phone,
}) => {
  await phone.signIn((await office.team({ 'CL 2027': 8, 'EL 2027': 30, 'ML 2028': 15 })).employee);
  const third = await phone.button('Medical Leave Not recorded for 2027').boundingBox();
  expect(third!.width).toBe((await phone.button('Apply for leave').boundingBox())!.width);
});

test('with no type of leave to choose, the form says why and offers no Submit', async ({ office, phone }) => {
  // The demo offers maternity leave to everyone, and retiring it would disturb the other tests.
  await phone.page.route('**/leave-balances', (route) =>
    route.fulfill({ json: { items: [], leaveTypes: [], holidays: [] } }),
  );
  await phone.signIn((await office.team({})).employee);
  await phone.tap('Apply for leave');
  await phone.isOn('Apply Leave');
  await phone.sees('The office has not recorded your leave for 2027 yet.');
  await expect(phone.button('Submit')).toHaveCount(0);
});
