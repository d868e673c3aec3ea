import { reopen } from './support/reopening.js';
import { expect, test } from './support/test.js';

const training = (employee_code: string, title: string) => [{ employee_code, section: 'training', title }];

for (const code of ['100003', '100002']) {
  test(`reopening the next day with nothing changed costs ${code} four calls and under 3 KB`, async ({
    office,
    phone,
  }) => {
    await phone.signIn(code);
    await office.setClock('2027-03-11T10:00:00+05:30');
    const { calls, bytes } = await reopen(phone);
    expect(calls.sort()).toEqual(['/changes', '/leave-balances', '/me', '/service-book']);
    expect(bytes).toBeLessThan(3000);
  });
}

test('what the personnel system changed is fetched on reopening, and can be read offline', async ({
  office,
  phone,
  context,
}) => {
  const { employee, officer } = await office.team();
  await office.leave(employee, '2027-03-15');
  await phone.signIn(employee);
  await office.amend(officer, { name: 'Kavita Rana' });
  await office.setOpenings(employee, { 'EL 2027': 45 });
  await office.load(training(employee, 'Disaster drill'));
  await reopen(phone);
  await context.setOffline(true);
  await phone.tap(/^My Leave/);
  await phone.sees('With Kavita Rana');
  await phone.tap('Back', /^Leave Balance/, /^Earned Leave/);
  await phone.sees('+15');
  await phone.goHome();
  await phone.tap(/^Service Book/, phone.tab(/^Training/));
  await phone.sees('Disaster drill');
});

test("a decision fetches only the lists that it moves, and an applicant's new balance is held offline", async ({
  office,
  phone,
  context,
}) => {
  const { employee, officer } = await office.team();
  await office.leave(await office.hire('Anil Kumar', { officer }), '2027-03-15');
  await office.leave(employee, '2027-03-22');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Anil Kumar/, phone.radio('Approve'));
  await phone.settled();
  const before = phone.calls.length;
  await phone.tap('Confirm');
  await phone.isOn('Approvals');
  await phone.settled();
  expect(phone.calls.slice(before).filter((call) => /approvals$|applications|ledger/.test(call))).toEqual(
    Array(3).fill('/approvals'),
  );

  await office.setOpenings(employee, { 'EL 2027': 45 });
  await reopen(phone);
  await context.setOffline(true);
  await phone.tap(/^Pending approvals/, /^Meera Thakur/);
  await phone.reads('after this application 44');
});

test('the book is checked when it is opened, and on coming back to the app', async ({ office, phone }) => {
  const { employee } = await office.team();
  await phone.signIn(employee);
  await office.load(training(employee, 'Disaster drill'));
  await phone.tap(/^Service Book/, phone.tab(/^Training/));
  await phone.sees('Disaster drill');
  await phone.setHidden(true);
  await office.load(training(employee, 'Census duty'));
  await phone.setHidden(false);
  await phone.sees('Census duty');
});

test("each screen gives its own data's age", async ({ office, phone, context }) => {
  await office.setClock('2027-03-10T10:00:00+05:30');
  await phone.signIn((await office.team()).employee);
  await office.setClock('2027-03-10T15:30:00+05:30');
  await office.fault('500', '/service-book', 1000);
  await phone.tap('Refresh');
  await phone.settled();
  await context.setOffline(true);
  await phone.sees(/records from 10 Mar 2027, 3:3\d pm/);
  await phone.tap(/^Service Book/);
  await phone.sees(/records from 10 Mar 2027, 10:0\d am/);
});

test("between polls, an officer's counts move with the list", async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  const withdrawn = await office.tour(employee, '2027-03-22');
  await phone.signIn(officer);
  await office.withdraw(withdrawn);
  const leave = await office.leave(employee, '2027-03-15');
  await phone.tap(/^Pending approvals/, phone.tab('Tour (0)'));
  await expect(phone.button(/^Meera Thakur T/)).toHaveCount(0);
  await phone.tap(phone.tab('Leave (1)'));
  await phone.settled();

  await office.withdraw(leave);
  await phone.tap(/^Meera Thakur T/);
  await phone.sees('The applicant has withdrawn this application.');
  await phone.tap('Back');
  await expect(phone.tab('Leave (0)')).toBeVisible();
  await expect(phone.button(/^Meera Thakur T/)).toHaveCount(0);
});

test('between polls, a rejection and its released days show together', async ({ office, phone, context }) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15', '2027-03-19');
  await phone.signIn(employee);
  await office.decide(leave, 'reject', 'Audit week');
  await phone.tap(/^My Leave/);
  await phone.reads('Earned Leave Rejected');
  await phone.settled();
  await context.setOffline(true);
  await phone.hasBalance('Earned', [30, 0, 0, 30]);
});

test('Cancel promises by the date as it is, and sends nothing if midnight passes meanwhile', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  await office.approve(office.leave(employee, '2027-03-10', '2027-03-13'));
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave/);
  await phone.settled();
  await office.setClock('2027-03-11T00:00:05+05:30');
  await phone.tap('Cancel leave');
  await phone.sees('3 days return to your balance (11–13 Mar 2027).');
  await phone.field('Reason for cancelling').fill('Called back');

  await office.setClock('2027-03-12T00:00:05+05:30');
  await phone.tap('Cancel leave');
  await phone.sees('The date has just changed', '2 days return to your balance (12–13 Mar 2027).');
  expect(await office.leaveOf(employee)).toMatchObject([{ status: 'approved' }]);
  await phone.tap('Cancel leave');
  await phone.sees('Leave cancelled. 2 days restored.');
});

test('Delete and Cancel name each year that gets days back', async ({ office, phone }) => {
  const { employee } = await office.team({ 'EL 2027': 30, 'EL 2028': 30 });
  const leave = await office.leave(employee, '2027-12-29', '2028-01-02');
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave/, 'Delete');
  await phone.reads(
    '5 days return to your balance. Earned Leave for 2027 gets 3 days. Earned Leave for 2028 gets 2 days.',
  );

  await office.approve(leave);
  await office.setClock('2027-12-31T09:00:00+05:30');
  await phone.tap('Keep it', 'Refresh', 'Cancel leave');
  await phone.reads(
    'Earned Leave for 2027 gets 1 day. Earned Leave for 2028 gets 2 days. 2 days already taken stay used.',
  );
});
