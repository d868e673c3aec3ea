import type { Office } from './support/office.js';
import type { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';
import { prepare, TYPED } from './support/writes.js';

const stored = (phone: Phone) => phone.page.evaluate(() => ({ ...localStorage, ...sessionStorage }));

async function expireOn(button: string, office: Office, phone: Phone) {
  await office.fault('401', '/', 1000);
  await phone.tap(button);
  await phone.sees('Your session has ended. Sign in again.');
  await phone.settled();
  await office.fault(null);
}

test('after expiry a colleague sees nothing of a draft, and its owner gets it back', async ({
  office,
  phone,
}) => {
  const write = await prepare('submit', office, phone);
  await expireOn('Submit', office, phone);
  expect(phone.callsTo('/auth/refresh')).toBe(1);
  await expect(phone.field('Employee code')).toHaveValue(write.actor);

  await phone.signIn('100001');
  await phone.seesNo('Meera Thakur');
  await phone.tap('Apply for leave');
  await expect(phone.field('Reason')).toHaveValue('');
  await expect(phone.button('Dates: Choose dates')).toBeVisible();
  await phone.signOut();

  await phone.signIn(write.actor);
  await phone.tap('Apply for leave');
  await write.isUndone();
  await phone.tap('Submit');
  await write.isDone();
});

test("an officer's remarks outlast an expiry", async ({ office, phone }) => {
  const write = await prepare('decide', office, phone);
  await expireOn('Confirm', office, phone);
  await phone.signIn(write.actor);
  await phone.tap(/^Pending approvals/, /Meera Thakur/);
  await write.isUndone();
  await phone.tap('Confirm');
  await write.isDone();
});

test('a failing renewal does not sign the person out', async ({ office, phone }) => {
  const write = await prepare('submit', office, phone);
  await office.fault('401', write.path);
  await office.fault('500', '/auth/refresh');
  await phone.tap('Submit');
  await phone.sees('The server had a problem.');
  await phone.tap('Retry');
  await write.isDone();
});

test('a draft outlasts leaving and a reload, until it is discarded', async ({ office, phone }) => {
  await prepare('submit', office, phone);
  await phone.select('Leave type').selectOption('CL');
  await phone.page.reload();
  await phone.sees('This is the draft that you started earlier.');
  await expect(phone.select('Leave type')).toHaveValue('CL');
  await phone.goHome();
  await phone.tap('Apply for leave');
  await expect(phone.field('Reason')).toHaveValue(TYPED);
  await phone.reads('15–19 Mar 2027 5 days 3 left after this');

  await phone.tap('Discard draft', 'Discard');
  await expect(phone.field('Reason')).toHaveValue('');
  await phone.page.reload();
  await expect(phone.field('Reason')).toHaveValue('');
  await phone.seesNo('This is the draft');
});

test('a card of another type asks before it touches a draft', async ({ office, phone }) => {
  await phone.signIn((await office.team()).employee);
  await phone.fillLeave('Casual', ['2027-03-15'], TYPED);
  await phone.tap(phone.checkbox('Half day'), 'Back', /^Earned Leave/, 'Go on with draft');
  await expect(phone.select('Leave type')).toHaveValue('CL');
  await expect(phone.checkbox('Half day')).toBeChecked();
  await expect(phone.field('Reason')).toHaveValue(TYPED);

  await phone.tap('Back', /^Earned Leave/, 'Start anew');
  await expect(phone.select('Leave type')).toHaveValue('EL');
  await expect(phone.field('Reason')).toHaveValue('');
});

test('the language changes offline, keeps a draft, and is remembered after signing out', async ({
  office,
  phone,
  context,
}) => {
  const write = await prepare('submit', office, phone);
  await context.setOffline(true);
  await phone.tap('Back', 'Profile', phone.radio('हिन्दी'));
  await phone.sees('रिपोर्टिंग अधिकारी', 'ऑफ़लाइन।');
  await phone.tap(phone.radio('English'), 'Back', 'Apply for leave');
  await write.isUndone();

  await context.setOffline(false);
  await phone.tap('Back', 'Profile', phone.radio('हिन्दी'), 'साइन आउट करें', 'साइन आउट करें');
  await expect(phone.field('कर्मचारी कोड')).toBeVisible();
  await phone.page.reload();
  await expect(phone.field('कर्मचारी कोड')).toBeVisible();
});

test('signing out offline leaves nothing on the device, and Back shows nothing', async ({
  office,
  phone,
  context,
}) => {
  await prepare('submit', office, phone);
  expect(JSON.stringify(await stored(phone))).not.toMatch(/Meera|Kavita|Earned|thumb/);
  await context.setOffline(true);
  await phone.signOut();
  await expect.poll(() => stored(phone)).toEqual({});
  await phone.sees('Offline. This device has no network.');
  await context.setOffline(false);
  await phone.open('profile');
  await phone.isOn('Sign in');
});

test('a damaged cache is dropped and fetched again', async ({ phone }) => {
  await phone.signIn('100003');
  const damaged = await phone.page.evaluate(() => {
    const names = Object.keys(sessionStorage).filter((name) => name.startsWith('vault/'));
    for (const name of names) sessionStorage[name] = sessionStorage[name].slice(8);
    return names.length;
  });
  expect(damaged).toBeGreaterThan(5);
  await phone.page.reload();
  await phone.sees('241 of 246 left');
  await phone.tap(/^Service Book/);
  await phone.sees('Late Shri Hari Ram Sharma');
});

test('another tab of a shared computer is not signed in', async ({ phone, context }) => {
  await phone.signIn('100003');
  const other = await context.newPage();
  await other.goto(phone.page.url());
  await expect(other).toHaveTitle(/^Sign in/);
});

test('a screen that cannot be drawn gives way to a plain one, and the draft outlasts it', async ({
  office,
  phone,
}) => {
  const { employee } = await prepare('submit', office, phone);
  const tour = await office.tour(employee, '2027-03-22');
  const json = { items: [{ ...tour, createdAt: 'some day' }], total: 1, nextCursor: null };
  await phone.page.route('**/tour-applications?*', (route) => route.fulfill({ json }));
  await phone.tap('Back', /^My Tours/);
  await phone.sees('This screen could not be shown');
  await phone.page.unrouteAll();
  await phone.tap('Start again', /^My Tours/);
  await phone.sees('Tour to Shimla');
  await phone.tap('Back', 'Apply for leave');
  await expect(phone.field('Reason')).toHaveValue(TYPED);
});
