import { expect, test } from './support/test.js';

test('My Leave filters by status, and each status offers only its own action', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.approve(office.leave(employee, '2027-03-08', '2027-03-09'));
  await office.leave(employee, '2027-03-15');
  await office.decide(office.leave(employee, '2027-03-16'), 'approve', 'Hand over the keys');
  await office.decide(office.leave(employee, '2027-03-17'), 'reject', 'Audit week');
  await office.cancel(await office.approve(office.leave(employee, '2027-03-18')));
  await phone.signIn(employee);
  await phone.tap(/^My Leave 1 pending/);
  const rows = phone.button(/^Earned Leave/);
  await expect(rows).toHaveText([/Cancelled/, /Rejected/, /Approved/, /Pending/, /Approved/]);

  for (const [status, dates, timeline, actions] of [
    ['Pending', '15', 'Waiting for Kavita Negi Since 10 Mar 2027', ['Delete']],
    ['Approved', '16', 'Remarks: Hand over the keys', ['Cancel leave']],
    ['Approved', '8–9', 'Approved by Kavita Negi 10 Mar 2027', []],
    ['Rejected', '17', 'Remarks: Audit week', []],
    ['Cancelled', '18', 'Reason: Plans changed', []],
  ] as const) {
    await phone.tap(phone.radio(status));
    await expect(rows).toHaveCount(status === 'Approved' ? 2 : 1);
    await phone.tap(new RegExp(`${status} ${dates} Mar`));
    await phone.reads(timeline);
    await expect(phone.button(/^(Delete|Cancel leave)$/)).toHaveText([...actions]);
    await phone.tap('Back');
  }
});

test('cancelling leave under way gives back only the days from today', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await office.approve(office.leave(employee, '2027-03-08', '2027-03-12'));
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave/, 'Cancel leave');
  await phone.sees('3 days return to your balance (10–12 Mar 2027).', '2 days already taken stay used.');
  await phone.tap('Cancel leave');
  await phone.sees('This is required.');
  await phone.field('Reason for cancelling').fill('Work finished early');
  await phone.tap('Cancel leave');
  await phone.sees('Leave cancelled. 3 days restored.');
  await phone.reads('Dates taken 8–9 Mar 2027 Dates restored 10–12 Mar 2027');
  await phone.tap('Back');
  await phone.reads('Cancelled Taken 8–9 Mar 2027 8–12 Mar 2027 5 days 2 taken, 3 restored');
  await phone.goHome();
  await phone.fillLeave('Earned', ['2027-03-09', '2027-03-11']);
  await phone.sees('(Earned Leave, 8–9 Mar 2027)');
  await phone.hasBalance('Earned', [30, 2, 0, 28]);

  await phone.signOut();
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, phone.radio('Cancelled'));
  await phone.sees('Cancelled on a day of the leave');
});

test('deleting what was approved meanwhile shows it as it now stands', async ({ office, phone }) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15', '2027-03-19');
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave/, 'Delete');
  await phone.settled();
  await office.approve(leave);
  await phone.tap('Delete');
  await phone.reads('This application has changed It is shown here as it now stands. Earned Leave Approved');
  await expect(phone.button(/^(Delete|Cancel leave)$/)).toHaveText(['Cancel leave']);
  await phone.hasBalance('Earned', [30, 5, 0, 25]);
});

test('leave that ended while its dialog was open can no longer be cancelled', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.approve(office.leave(employee, '2027-03-10'));
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave/, 'Cancel leave');
  await phone.field('Reason for cancelling').fill('Came to office');
  await phone.settled();
  await office.setClock('2027-03-11T00:01:00+05:30');
  await phone.tap('Cancel leave');
  await expect(phone.button('Cancel leave')).toHaveCount(0);
  await phone.sees('The last day has passed, so this can no longer be cancelled.');
});

test('Home leads to the leave under way, and Extend fills in the form for the day after', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  await office.approve(office.leave(employee, '2027-03-01'));
  await office.approve(office.leave(employee, '2027-04-05'));
  const { number } = await office.approve(
    office.leave(employee, '2027-03-08', '2027-03-11', { contact: '90000 00001' }),
  );
  await phone.signIn(employee);
  await phone.tap('On leave today 8–11 Mar 2027 · Earned Leave');
  await phone.reads(`Application number ${number} Applicant Meera Thakur · ${employee}`);
  await phone.tap('Extend');
  await expect(phone.field('Reason')).toHaveValue('Family function');
  await expect(phone.field('Contact number (optional)')).toHaveValue('90000 00001');
  await phone.tap('Submit');
  await phone.reads('Earned Leave Pending 12 Mar 2027 1 day');

  await office.setClock('2027-03-12T09:00:00+05:30');
  await phone.goHome();
  await phone.tap('Refresh');
  await phone.reads('Next leave 5 Apr 2027');
});

test('a rejected half day is applied for again as it was', async ({ office, phone }) => {
  const { employee } = await office.team();
  const half = { leaveTypeCode: 'CL', halfDay: true, half: 'forenoon' };
  await office.decide(office.leave(employee, '2027-03-15', '2027-03-15', half), 'reject', 'Ask next week');
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Casual Leave Rejected/, 'Apply again');
  await expect(phone.radio('Forenoon')).toBeChecked();
  await phone.tap('Submit');
  await phone.reads('Casual Leave Pending 15 Mar 2027 Half day, forenoon');
});
