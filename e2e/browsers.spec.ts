import { likeChrome80 } from './support/devices.js';
import { Phone } from './support/phone.js';
import { SCREENS_OF, visitEach } from './support/screens.js';
import { expect, test } from './support/test.js';

test('the first reply names the app and shows progress, and says so if the rest does not come', async ({
  phone,
}) => {
  const asked = new Promise<any>((resolve) => void phone.page.route('**/index-*.js', resolve));
  await phone.page.goto(`${phone.origin}/app/`, { waitUntil: 'commit' });
  await phone.sees('Employee Records');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.page.route('**/index-*.js', (route) => route.abort());
  await (await asked).abort();
  await phone.sees('The app could not be loaded.');
  await phone.page.unrouteAll();
  await phone.page.getByRole('link', { name: /^Try again/ }).click();
  await phone.isOn('Sign in');
});

test('with no more built in than Chrome 80 has, an officer reaches every screen and decides', async ({
  office,
  phone,
  context,
}) => {
  await likeChrome80(context);
  await phone.signIn('100002');
  await visitEach(phone, SCREENS_OF['100002'], () => phone.seesNo('This screen could not be shown'));
  await phone.signOut();

  const { employee, officer } = await office.team();
  await office.leave(employee, '2027-03-15');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/, phone.radio('Approve'), 'Confirm');
  await phone.sees('Meera Thakur will be told.');
});

test('an older Chrome is told so', async ({ browser, office }) => {
  const page = await browser.newPage({
    userAgent: 'Mozilla/5.0 (Linux; Android 7.0) Chrome/79.0.3945.93 Mobile',
  });
  const phone = new Phone(page, office.server.origin);
  await phone.open();
  await phone.sees('This browser is too old for the app.');
  await page.close();
});

test('blocked site data is named as the cause', async ({ phone, context }) => {
  await context.addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage'])
      Object.defineProperty(window, name, {
        get() {
          throw new DOMException('Access is denied for this document.', 'SecurityError');
        },
      });
  });
  await phone.open();
  await phone.enterCredentials('100001');
  await phone.sees('Allow cookies and site data for this site');
});

test("the browser's Back closes the calendar, and only then leaves the form", async ({ phone }) => {
  await phone.signIn('100001');
  await phone.tap('Apply for leave');
  await phone.field('Reason').fill('Apple harvest');
  await phone.tap(/^Dates: /);
  await phone.page.evaluate(() => history.back());
  await expect(phone.field('Reason')).toHaveValue('Apple harvest');
  await expect(phone.page).toHaveURL(/apply\/leave/);
  await phone.page.evaluate(() => history.back());
  await phone.isOn('Home');
});

test('a desk that failed to download loads on starting again, and a draft is kept', async ({
  office,
  context,
}) => {
  // The failure is thrown, which the usual phone would hold against the test.
  const phone = new Phone(await context.newPage(), office.server.origin);
  await phone.signIn('100007');
  await phone.tap('Apply for leave');
  await phone.field('Reason').fill('Apple harvest');
  await phone.page.route('**/Desk-*.js', (route) => route.abort(), { times: 1 });
  await phone.open('office');
  await phone.tap('Start again');
  await expect(phone.heading('To do')).toBeVisible();
  await phone.open('apply/leave');
  await expect(phone.field('Reason')).toHaveValue('Apple harvest');
});

test('a confirmation goes by itself', async ({ office, phone }) => {
  const { employee } = await office.team();
  await phone.page.clock.install();
  await phone.signIn(employee);
  await phone.fillLeave('Earned', ['2027-03-15']);
  await phone.tap('Submit');
  await phone.isOn('My Leave');
  await phone.sees('Sent to Kavita Negi');
  await phone.page.clock.fastForward(15_000);
  await expect(phone.text('Sent to Kavita Negi')).toHaveCount(0, { timeout: 2000 });
});
