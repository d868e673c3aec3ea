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
  await phone.sees('Earned Leave, 2027');
  await phone.reads('−2 Available 24');
  await phone.signOut();
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/);
  await phone.reads('Available in 2027, after this application 24');
});

test('the ledger explains every day, a deleted application included', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.withdraw(await office.leave(employee, '2027-03-15', '2027-03-16'));
  await office.decide(office.leave(employee, '2027-03-17'), 'reject', 'Audit that day');
  const approved = await office.approve(office.leave(employee, '2027-03-22', '2027-03-26'));
  await office.setClock('2027-03-24T10:00:00+05:30');
  await office.cancel(approved);
  await phone.signIn(employee);
  await phone.tap(/^Leave Balance/, /^Earned Leave/);
  await phone.reads(
    [
      'Set by the office +30 Opening balance 30',
      '10 Mar 2027 Held for an application Leave of 15–16 Mar 2027 −2',
      '10 Mar 2027 Hold released: deleted Leave of 15–16 Mar 2027 +2',
      '10 Mar 2027 Held for an application Leave of 17 Mar 2027 −1',
      '10 Mar 2027 Hold released: rejected Leave of 17 Mar 2027 +1',
      '10 Mar 2027 Held for an application Leave of 22–26 Mar 2027 −5',
      '10 Mar 2027 Hold released: approved Leave of 22–26 Mar 2027 +5',
      '10 Mar 2027 Leave approved Leave of 22–26 Mar 2027 −5',
      '24 Mar 2027 Returned after cancelling Leave of 22–26 Mar 2027 +3',
      'Available 28',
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
  await phone.signIn((await office.team({ 'ML 2027': 15, 'CL 2026': 8 })).employee);
  await expect(phone.button('Casual Leave Not recorded for 2027')).toBeVisible();
  await phone.fillLeave('Medical', ['2027-12-30', '2028-01-02']);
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
  ]) {
    await phone.tap(new RegExp(`^${tile}`));
    await phone.sees(words);
    await phone.goHome();
  }
});

// Types of their own, which nobody in another test holds.
const PRIVILEGE = {
  code: 'PL',
  name: 'Privilege Leave',
  allows_half_day: 'no',
  carries_forward: 'yes',
  carry_limit: 300,
};
const onPrivilege = { leaveTypeCode: 'PL' };

test("next year's ledger reads from brought forward, and this year says what that has taken up", async ({
  office,
  phone,
}) => {
  await office.setClock('2027-12-20T10:00:00+05:30');
  await office.load([PRIVILEGE]);
  const { employee } = await office.team({ 'PL 2027': 30 });
  const credit = { employee_code: employee, leave_type: 'PL' };
  await office.load([
    { ...credit, date: '2028-01-01', days: 15, order_number: 'RD/1/2028', note: 'First half year' },
    { ...credit, date: '2028-01-02', days: -10, order_number: 'RD/2/2028', note: 'Encashment' },
  ]);
  await office.leave(employee, '2028-01-10', '2028-01-29', onPrivilege);
  await phone.signIn(employee);
  await phone.hasBalance('Privilege', [30, 0, 0, 30]);
  await phone.sees('You can apply for 15 of these in 2027. 15 days are already taken up in a later year.');

  await phone.tap(phone.tab('2028'), /^Privilege Leave/);
  await phone.reads(
    [
      'Brought forward from 2027 +30',
      '1 Jan 2028 Credited First half year Order RD/1/2028 +15',
      '2 Jan 2028 Deducted Encashment Order RD/2/2028 −10',
      'Opening balance 35',
      '20 Dec 2027 Held for an application Leave of 10–29 Jan 2028 −20',
      'Available 15',
    ].join(' '),
  );
});

test("a past year's days are carried forward or lapsed, and never available", async ({ office, phone }) => {
  await office.load([PRIVILEGE]);
  await phone.signIn((await office.team({ 'PL 2026': 310, 'CL 2026': 8 })).employee);
  await phone.tap(/^Leave Balance/, /^Privilege Leave/);
  await phone.reads('Brought forward from 2026 10 days over the limit of 300 are not brought forward. +300');
  await phone.tap('Back', phone.tab('2026'));
  await phone.reads('Casual Leave 8 days lapsed');
  await phone.seesNo(/available/i);
  await phone.tap(/^Privilege Leave/);
  await phone.reads('300 days carried forward to 2027 10 days lapsed At year end 310');
});

test("cancelling December's leave reaches an opening that the office has already set", async ({
  office,
  phone,
}) => {
  await office.setClock('2027-12-20T10:00:00+05:30');
  await office.load([PRIVILEGE]);
  const { employee } = await office.team({ 'PL 2027': 30 });
  const december = await office.approve(office.leave(employee, '2027-12-21', '2027-12-30', onPrivilege));
  await office.setOpenings(employee, { 'PL 2028': 33 });
  await office.setOpenings(employee, { 'PL 2028': 35 });
  await office.cancel(december);
  await phone.signIn(employee);
  await phone.tap(/^Leave Balance/, phone.tab('2028'), /^Privilege Leave/);
  await phone.reads('Set by the office This figure includes any days from 2027. +33');
  await phone.reads('Changed by the office +2');
  await phone.sees("Change to an earlier year's leave");
  await phone.reads('+10 Opening balance 45');
});

test('leave charged at a rate is explained on both types, and stays in the ledger once they are retired', async ({
  office,
  phone,
}) => {
  const types = (offered: string) =>
    office.load([
      { code: 'SHP', name: 'Sick Leave', allows_half_day: 'no', charged_to: '', charge_rate: '', offered },
      {
        code: 'SFP',
        name: 'Full Pay Leave',
        allows_half_day: 'no',
        charged_to: 'SHP',
        charge_rate: 2,
        offered,
      },
    ]);
  await types('yes');
  const { employee } = await office.team({ 'SHP 2027': 120 });
  await office.leave(employee, '2027-03-11', '2027-03-20', { leaveTypeCode: 'SFP' });
  await phone.signIn(employee);
  await phone.hasBalance('Sick', [120, 0, 20, 100]);
  await phone.sees('Each day of Full Pay Leave takes 2 days from this balance.');
  await phone.reads('Full Pay Leave Each day takes 2 days of Sick Leave.');

  await types('no');
  await phone.tap('Refresh');
  await phone.sees('This leave can no longer be applied for.');
  await phone.seesNo('Full Pay Leave');
  await phone.tap(/^Sick Leave/);
  await phone.reads('Leave of 11–20 Mar 2027 Full Pay Leave: each day takes 2 days −20');
});
