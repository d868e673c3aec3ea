import { expect, test } from './support/test.js';

test('a one-day leave takes six taps at most, and its approval four', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await phone.signIn(employee);
  await phone.tap(/^Casual Leave/);
  await phone.reads('Goes to Kavita Negi Leave type');
  await phone.pickDates('2027-03-12');
  await phone.tap(phone.field('Reason'));
  await phone.page.keyboard.type('Bank work');
  await phone.tap('Submit');
  await phone.reads('Casual Leave Pending 12 Mar 2027 1 day With Kavita Negi since 10 Mar 2027');
  expect(phone.taps).toBeLessThanOrEqual(6);

  await phone.goHome();
  await phone.sees('7 of 8 left');
  await expect(phone.button('My Leave 1 pending')).toBeVisible();
  await phone.signOut();

  await phone.signIn(officer);
  await phone.tap(/^Pending approvals \(1\)/, /Meera Thakur/, phone.radio('Approve'), 'Confirm');
  await phone.sees('Approved: Casual Leave, 12 Mar 2027.', 'Nothing is waiting for you');
  expect(phone.taps).toBeLessThanOrEqual(4);
  await phone.goHome();
  await phone.sees('Pending approvals (0)');
});

test('a half day counts 0.5, and clears itself when it is no longer allowed', async ({ office, phone }) => {
  await phone.signIn((await office.team()).employee);
  const halfDay = phone.checkbox('Half day');
  await phone.fillLeave('Casual', ['2027-03-12']);
  await phone.tap(halfDay);
  await phone.reads('0.5 days 7.5 left after this');
  await phone.tap(/^Dates/);
  await phone.seesUncovered('12 Mar 2027 · Half day');
  await phone.tap('Close');

  await phone.pickDates('2027-03-12', '2027-03-13');
  await phone.reads('2 days 6 left after this');
  await expect(halfDay).toHaveCount(0);
  await phone.pickDates('2027-03-12');
  await expect(halfDay).not.toBeChecked();

  await phone.tap(halfDay);
  await phone.select('Leave type').selectOption('EL');
  await phone.reads('1 day 29 left after this');
  await expect(halfDay).toHaveCount(0);

  await phone.select('Leave type').selectOption('CL');
  await phone.tap(halfDay, phone.radio('Afternoon'), 'Submit');
  await phone.reads('Casual Leave Pending 12 Mar 2027 Half day, afternoon');
  await phone.hasBalance('Casual', [8, 0, 0.5, 7.5]);
});

test('leave across New Year is charged to each year', async ({ office, phone }) => {
  await office.setClock('2027-12-20T10:00:00+05:30');
  await phone.signIn((await office.team({ 'ML 2027': 30, 'ML 2028': 15 })).employee);
  await phone.fillLeave('Medical', ['2027-12-29', '2028-01-02']);
  await phone.reads('5 days 27 left in 2027, after 3 days 13 left in 2028, after 2 days');
  await phone.tap('Submit');
  await phone.reads('Pending 29 Dec 2027 – 2 Jan 2028 5 days');
  await phone.tap(/^Medical Leave Pending/);
  await phone.reads('3 days held from Medical Leave, 2027 2 days held from Medical Leave, 2028');
  await phone.hasBalance('Medical', [30, 0, 3, 27]);
  await phone.tap(phone.tab('2028'));
  await phone.reads('15 Opening 0 Used 2 Pending 13 Available');
});

test('approved dates are marked and refused with a link; rejected ones are free', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  await office.decide(office.leave(employee, '2027-03-15', '2027-03-16'), 'reject', 'Audit week');
  await office.approve(office.leave(employee, '2027-03-22', '2027-03-23'));
  await phone.signIn(employee);
  await phone.fillLeave('Earned', ['2027-03-23', '2027-03-24']);
  await phone.tap(/^Dates: /);
  await expect(phone.checkbox(/already applied for/)).toHaveText(['22', '23']);
  await phone.tap('Close', 'Submit');
  await phone.sees('These dates overlap your approved leave (Earned Leave, 22–23 Mar 2027).');

  await phone.tap('View that application');
  await phone.reads('Earned Leave Approved Dates 22–23 Mar 2027');
  await phone.tap('Back');
  await expect(phone.field('Reason')).toHaveValue("Sister's wedding");
  await phone.pickDates('2027-03-15', '2027-03-16');
  await phone.tap('Submit');
  await phone.reads('Earned Leave Pending 15–16 Mar 2027');
});

test('each mistake is named beside its field, and nothing typed is lost', async ({ office, phone }) => {
  const { employee } = await office.team();
  await phone.signIn(employee);
  await phone.tap('Apply for leave', 'Submit');
  await phone.sees('Some fields above need correcting.');
  await expect(phone.text('This is required.')).toHaveCount(3);

  await phone.select('Leave type').selectOption('CL');
  await phone.pickDates('2027-03-11', '2027-03-16');
  await phone.field('Reason').fill('  ok  ');
  await phone.field('Contact number (optional)').fill('call me');
  await phone.reads('Use at least 5 characters. Leave address');
  await phone.reads('Contact number (optional) Give a phone number of 6 to 15 digits.');

  const reason = '<b>बहन की शादी</b> {{name}} $t(appName) 🎉';
  await phone.field('Reason').fill(reason);
  await phone.field('Leave address (optional)').fill('Village Naggar, Kullu');
  await phone.field('Contact number (optional)').fill('+91 90000 00001');
  await phone.tap('Submit');
  await expect(phone.text('This type of leave allows at most 5 days in one application.')).toBeInViewport();

  await phone.pickDates('2027-03-11', '2027-03-15');
  await phone.tap('Submit', /^Casual Leave Pending/);
  await phone.reads(`Reason ${reason} Leave address Village Naggar, Kullu Contact number +91 90000 00001`);
});

test('the calendar goes back 30 days and no further', async ({ office, phone }) => {
  await phone.signIn((await office.team()).employee);
  await phone.tap(/^Earned Leave/, /^Dates: /, 'Previous month');
  await expect(phone.checkbox('8 Feb 2027')).toBeEnabled();
  await expect(phone.checkbox('7 Feb 2027')).toBeDisabled();
  await expect(phone.button('Previous month')).toBeDisabled();
});

test('someone with no reporting officer is told before and after Submit', async ({ office, phone }) => {
  await phone.signIn(await office.hire('Meera Thakur'));
  await phone.fillLeave('Earned', ['2027-03-12']);
  await expect(phone.text('No reporting officer assigned.')).toHaveCount(1);
  await phone.tap('Submit');
  await expect(phone.text('No reporting officer assigned.')).toHaveCount(2);
});

test.describe('on a phone set to Toronto time', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('18 March is 18 March on every screen', async ({ office, phone }) => {
    const { employee, officer } = await office.team();
    await phone.signIn(employee);
    await phone.fillLeave('Earned', ['2027-03-18']);
    await expect(phone.button('Dates: 18 Mar 2027')).toBeVisible();
    await phone.tap('Submit', /^Earned Leave Pending 18 Mar 2027/);
    await phone.reads('Dates 18 Mar 2027');
    await phone.reads('Submitted 10 Mar 2027, 9:0');
    await phone.hasBalance('Earned', [30, 0, 1, 29]);
    await phone.tap(/^Earned Leave/);
    await phone.reads('10 Mar 2027 Held for an application Leave of 18 Mar 2027');
    await phone.signOut();
    await phone.signIn(officer);
    await phone.tap(/^Pending approvals/, /Sent 10 Mar 2027 18 Mar 2027/);
    await phone.reads('Earned Leave Pending 18 Mar 2027');
  });
});
