import { expect, test } from './support/test.js';

test('Home, Leave Balance, the ledger, the form and Review give one figure', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await office.approve(office.leave(employee, '2027-03-15', '2027-03-18'));
  await office.leave(employee, '2027-03-22', '2027-03-23');
  await phone.signIn(employee);
  await phone.reads('24 of 30 left 2 pending');
  await phone.tap(/^Earned Leave/);
  await expect(phone.select('Leave type').locator(':checked')).toHaveText('Earned Leave · 24 available');
  await phone.hasBalance('Earned', [30, 4, 2, 24]);
  await phone.tap(/^Earned Leave/);
  await phone.reads('Earned Leave, 2027 Available 24');
  await phone.signOut();
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/);
  await phone.reads('Available in 2027, after this application 24');
});

test('the ledger explains every day, a deleted application included', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.withdraw(await office.leave(employee, '2027-03-15', '2027-03-16'));
  const approved = await office.approve(office.leave(employee, '2027-03-22', '2027-03-26'));
  await office.setClock('2027-03-24T10:00:00+05:30');
  await office.cancel(approved);
  await phone.signIn(employee);
  await phone.tap(/^Leave Balance/, /^Earned Leave/);
  await phone.reads(
    [
      'Available 28',
      '24 Mar 2027 Returned after cancelling Leave of 22–26 Mar 2027 +3',
      '10 Mar 2027 Leave approved Leave of 22–26 Mar 2027 −5',
      '10 Mar 2027 Hold released Leave of 22–26 Mar 2027 +5',
      '10 Mar 2027 Held for an application Leave of 22–26 Mar 2027 −5',
      '10 Mar 2027 Hold released Leave of 15–16 Mar 2027 +2',
      '10 Mar 2027 Held for an application Leave of 15–16 Mar 2027 −2',
      'Opening balance 30',
    ].join(' '),
  );
  await phone.tap('Back', /^Casual Leave/);
  await phone.sees('Nothing has been taken from this balance.');
});

test('with 3 days held by three applications, a fourth finds none', async ({ office, phone }) => {
  const { employee } = await office.team({ 'CL 2027': 3 });
  for (const day of [15, 16, 17])
    await office.leave(employee, `2027-03-${day}`, undefined, { leaveTypeCode: 'CL' });
  await phone.signIn(employee);
  await phone.fillLeave('Casual', ['2027-03-18']);
  await phone.tap('Submit');
  await phone.sees('Insufficient balance: 0 days available.');
  await phone.hasBalance('Casual', [3, 0, 3, 0]);
});

test('a year with no balance says so, and is not shown as zero', async ({ office, phone }) => {
  await office.setClock('2027-12-20T10:00:00+05:30');
  await phone.signIn((await office.team({ 'EL 2027': 30, 'CL 2026': 8 })).employee);
  await expect(phone.button('Casual Leave Not recorded for 2027')).toBeVisible();
  await phone.fillLeave('Earned', ['2027-12-30', '2028-01-02']);
  await phone.tap('Submit');
  await phone.reads(
    'Insufficient balance: 0 days available. The office has not recorded your leave for 2028 yet.',
  );
});

test('an opening cut below what is taken shows negative, and refuses more', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.leave(employee, '2027-03-15', '2027-03-19');
  await phone.signIn(employee);
  await phone.sees('25 of 30 left');
  await office.setOpenings(employee, { 'EL 2027': 3 });
  await phone.hasBalance('Earned', [3, 0, 5, '−2']);
  await phone.sees('More is used or pending than the opening balance.');

  await phone.goHome();
  await phone.fillLeave('Earned', ['2027-03-25']);
  await phone.tap('Submit');
  await phone.sees('Insufficient balance: 0 days available.');
  await phone.goHome();
  await phone.tap(/^My Leave/, /^Earned Leave Pending/, 'Delete', 'Delete');
  await phone.sees('No leave applications yet');
  await phone.hasBalance('Earned', [3, 0, 0, 3]);
});

test('someone with no records at all is told so on each screen', async ({ office, phone }) => {
  await phone.signIn(await office.hire('Meera Thakur', { openings: {} }));
  await phone.sees('No leave balances yet');
  await phone.seesNo('Pending approvals');
  for (const [tile, words] of [
    ['Leave Balance', 'The office has not recorded your leave for 2027 yet.'],
    ['My Leave', 'No leave applications yet'],
    ['My Tours', 'No tour applications yet'],
    ['Service Book', 'No records in this section.'],
    ['Apply for leave', 'No leave balances yet'],
  ]) {
    await phone.tap(new RegExp(`^${tile}`));
    await phone.sees(words);
    await phone.goHome();
  }
});
