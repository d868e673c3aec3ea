import { newTab, storedNames } from './support/devices.js';
import { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';

const OWN = { ownPhone: true };
const DATES = ['2027-03-15', '2027-03-19'];

test('a ticked session and its draft outlast the tab, until signing out removes them', async ({ phone }) => {
  await phone.open();
  await expect(phone.checkbox('This is my own phone')).not.toBeChecked();
  await phone.signIn('100001', OWN);
  await phone.fillLeave('Earned', DATES, 'Apple harvest');
  await phone.page.close();

  const later = await newTab(phone, 'apply/leave');
  await expect(later.field('Reason')).toHaveValue('Apple harvest');
  await later.signOut();
  await expect.poll(() => storedNames(later)).toEqual([]);
});

test('a reload of a shared computer does not ask for the password, and a reopened tab does', async ({
  phone,
  context,
}) => {
  const login = phone.page.waitForRequest('**/auth/login');
  await phone.signIn('100003');
  expect((await login).postDataJSON().sharedDevice).toBe(true);
  await phone.open('service-book/salary');
  await phone.page.reload();
  await phone.sees('February 2027');

  // What the browser keeps of a closed tab, and gives to the tab that reopens it.
  await phone.page.goto(`${phone.origin}/health`);
  const kept = await phone.page.evaluate(() => ({ ...sessionStorage }));
  expect(Object.keys(kept)).toContain('session');
  await phone.page.close();
  const reopened = new Phone(await context.newPage(), phone.origin);
  await reopened.page.goto(`${phone.origin}/health`);
  await reopened.page.evaluate((entries) => void Object.assign(sessionStorage, entries), kept);
  await reopened.open('service-book/salary');
  await reopened.isOn('Sign in');
  expect(await storedNames(reopened)).toEqual([]);
});

test("a shared computer's calls count as activity only while the person is there", async ({ phone }) => {
  await phone.page.clock.install();
  await phone.signIn('100001');
  const nextProfile = async () => (await phone.page.waitForRequest('**/me')).headers()['x-background'];
  const whileReading = nextProfile();
  await phone.page.keyboard.press('ArrowDown');
  await phone.page.clock.fastForward(60_000);
  expect(await whileReading).toBeUndefined();

  await phone.page.clock.fastForward(600_000);
  await phone.settled();
  const whileAway = nextProfile();
  await phone.setHidden(true);
  await phone.setHidden(false);
  expect(await whileAway).toBe('1');
});

test('a draft waits for its owner after an expiry, whichever way the box is then left', async ({
  office,
  phone,
}) => {
  await phone.signIn('100001', OWN);
  await phone.fillLeave('Earned', DATES, 'Apple harvest');
  await office.fault('401', '/', 1000);
  await phone.page.reload();
  await phone.sees('Your session has ended.');
  await phone.settled();
  await office.fault(null);
  await phone.signIn('100001');
  await phone.tap('Apply for leave');
  await expect(phone.field('Reason')).toHaveValue('Apple harvest');
  expect(await phone.page.evaluate(() => localStorage.length)).toBe(0);
});

test('two tabs keep both their drafts, and a write is sent by one of them alone', async ({
  office,
  phone,
}) => {
  const { employee } = await office.team();
  await phone.signIn(employee, OWN);
  const second = await newTab(phone);
  await second.fillTour('Rohru', ['2027-03-22']);
  await phone.fillLeave('Earned', DATES);

  const submissions: string[] = [];
  let release!: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  await phone.page.context().route('**/leave-applications', async (route) => {
    submissions.push(route.request().method());
    await held;
    await route.continue();
  });
  await phone.tap('Submit');
  await second.open('home');
  await second.sees('Sending your leave application…');
  release();
  await phone.sees('Sent to Kavita Negi');
  await second.seesNo('Sending your leave application…');
  expect(submissions).toEqual(['POST']);

  await phone.open('apply/tour');
  await expect(phone.field('Destination')).toHaveValue('Rohru');
  await phone.signOut();
  await second.isOn('Sign in');
  await expect.poll(() => storedNames(second)).toEqual([]);
});

test.describe('with real accounts', () => {
  test.use({ backend: 'open database' });

  test('two tabs take turns to renew the tokens, and neither is signed out', async ({ office, phone }) => {
    await phone.signIn('100001', OWN);
    const second = await newTab(phone);
    await second.settled();
    for (const tab of [phone, phone, phone, second]) {
      await office.server.records!.database.query('delete from access_tokens');
      await tab.tap('Refresh');
      await tab.settled();
    }
    expect([phone.callsTo('/auth/refresh'), second.callsTo('/auth/refresh')]).toEqual([3, 1]);
    for (const tab of [phone, second]) await tab.isOn('Home');
  });

  test("one person's tab never turns into another's", async ({ phone }) => {
    await phone.open();
    const [shared, own] = [await newTab(phone), await newTab(phone)];
    await phone.signIn('100001', OWN);
    await shared.signIn('100003');
    await shared.page.reload();
    await shared.sees('Sunita Sharma');
    await shared.signOut();
    await phone.tap('Refresh');
    await phone.isOn('Home');

    await own.signIn('100003', OWN);
    await phone.isOn('Sign in');
    await own.page.reload();
    await own.sees('Sunita Sharma');
  });
});
