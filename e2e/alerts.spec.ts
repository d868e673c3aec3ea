import type { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';

async function wait(phone: Phone, seconds: number) {
  await phone.page.clock.fastForward(seconds * 1000);
  await phone.settled();
}

test.beforeEach(({ phone }) => phone.page.clock.install());

test('a decision is told once, without its remarks, and opens its record', async ({ office, phone }) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15', '2027-03-19');
  await phone.signIn(employee);
  await office.decide(leave, 'reject', 'Audit week');
  await wait(phone, 60);
  await phone.sees('30 of 30 left');
  await phone.tap('Your leave was rejected 15–19 Mar 2027');
  await phone.sees('Remarks: Audit week');

  await wait(phone, 60);
  await phone.seesNo('Your leave was');
  await phone.page.reload();
  await phone.settled();
  await phone.seesNo('Your leave was');
});

test('an officer hears of an application and a cancellation, but not of their own decision', async ({
  office,
  phone,
}) => {
  const { employee, officer } = await office.team();
  await phone.signIn(officer);
  await office.leave(employee, '2027-03-15');
  await wait(phone, 60);
  await phone.sees('Pending approvals (1)');
  await phone.tap(/^Meera Thakur applied for leave/, phone.radio('Approve'), 'Confirm');
  await phone.sees('Approved: Earned Leave');
  await phone.isOn('Approvals');
  await phone.tap('Close');
  await wait(phone, 60);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await office.cancel((await office.leaveOf(employee))[0]);
  await wait(phone, 60);
  await phone.tap(/^Meera Thakur cancelled leave/);
  await phone.sees('Reason: Plans changed');
});

test('a first sign-in raises nothing, and a backlog raises one summary', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await office.leave(employee, '2027-03-15');
  await phone.signIn(officer);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.page.goto('about:blank');
  for (const day of [16, 17, 18]) await office.leave(employee, `2027-03-${day}`);
  await office.withdraw(await office.leave(employee, '2027-03-19'));
  await phone.open();
  await expect(phone.page.getByRole('alert')).toHaveCount(1);
  await phone.tap(/^3 new/);
  await expect(phone.button(/Meera Thakur/)).toHaveCount(4);
});

test('mixed news is counted by its kind, and a tap reaches each application', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  const approved = [];
  for (const day of [15, 16]) approved.push(await office.approve(office.leave(employee, `2027-03-${day}`)));
  await phone.signIn(officer);
  for (const leave of approved) await office.cancel(leave);
  for (const day of [22, 23]) await office.leave(employee, `2027-03-${day}`);
  await office.tour(employee, '2027-03-24');
  await wait(phone, 60);
  await phone.tap(/^3 new, 2 cancelled/);
  await expect(phone.button(/^Meera Thakur/)).toHaveCount(5);
  await phone.tap(/cancelled leave .* 15 Mar/);
  await phone.sees('Reason: Plans changed');
  await phone.tap('Back', /applied for tour/);
  await phone.sees('Budget meeting');
});

test('news from while the session was expired is told once, after signing in again', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15');
  await phone.signIn(employee);
  await office.fault('401', '/', 1000);
  await wait(phone, 60);
  await phone.sees('Your session has ended.');
  await office.fault(null);
  await office.approve(leave);
  await phone.signIn(employee);
  await phone.sees('Your leave was approved');
  await phone.page.reload();
  await phone.settled();
  await phone.seesNo('Your leave was');
});

test('an alert speaks the chosen language', async ({ office, phone }) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15');
  await phone.signIn(employee);
  await phone.tap('Profile', phone.radio('हिन्दी'));
  await office.approve(leave);
  await wait(phone, 60);
  await phone.reads('आपका अवकाश स्वीकृत हुआ 15 मार्च 2027');
});

test('the feed is polled each minute and on coming back, and never while hidden', async ({
  office,
  phone,
}) => {
  await phone.signIn((await office.team()).employee);
  // Stopped, so that only the test moves the clock. Coming back starts a whole minute.
  await phone.setHidden(true);
  await phone.page.clock.pauseAt(Date.now() + 600_000);
  const polled = () => phone.callsTo('/changes');
  const before = polled();
  await phone.page.clock.runFor(300_000);
  expect(polled()).toBe(before);

  await phone.setHidden(false);
  await expect.poll(polled).toBe(before + 1);
  await phone.page.clock.runFor(59_000);
  expect(polled()).toBe(before + 1);
  await phone.page.clock.runFor(1_000);
  await expect.poll(polled).toBe(before + 2);
});

test('an idle minute costs one call, and New Year shows without a refresh', async ({ office, phone }) => {
  await office.setClock('2027-12-31T23:30:00+05:30');
  await phone.signIn((await office.team({ 'EL 2027': 30, 'EL 2028': 15 })).employee);
  const before = phone.calls.length;
  await wait(phone, 60);
  expect(phone.calls.slice(before)).toEqual(['/changes']);

  await office.setClock('2028-01-01T00:01:00+05:30');
  await wait(phone, 60);
  await phone.sees('15 of 15 left');
});
