import { TABS } from './support/books.js';
import type { Phone } from './support/phone.js';
import { SCREENS_OF, visitEach } from './support/screens.js';
import { expect, test } from './support/test.js';
import { prepare } from './support/writes.js';

const BANNER = /^The server cannot be reached\. Showing records from \d+ \w+ \d{4}, \d+:\d\d [ap]m\.$/;
const ALWAYS = 100_000;

/** Answers every API call with a page, until `unrouteAll`. */
const answerWithHtml = (phone: Phone, status: number) =>
  phone.page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.fulfill({ status, contentType: 'text/html', body: '<h1>Welcome to Free Wi-Fi</h1>' }),
  );

for (const [code, screens] of Object.entries(SCREENS_OF)) {
  test(`after a cold start with no server, ${code} reads screens never opened, each under the banner`, async ({
    office,
    phone,
  }) => {
    await phone.signIn(code);
    await office.fault('offline', '/', ALWAYS);
    await phone.page.reload();
    await phone.sees(BANNER);
    await visitEach(phone, screens, () => phone.sees(BANNER));

    await phone.tap(/^Service Book/);
    for (const name of TABS) {
      await phone.tap(phone.tab(new RegExp(`^${name} \\(\\d+\\)`)));
      await expect(phone.heading(name)).toBeVisible();
      await phone.seesNo('Not downloaded yet');
    }
    await phone.sees('Order number');
    await office.fault(null);
    await phone.seesNo(BANNER);
  });
}

test('Sign-in has the banner too, and it clears by itself', async ({ phone, context }) => {
  await phone.open();
  await phone.isOn('Sign in');
  await context.setOffline(true);
  await phone.sees('Offline. This device has no network.');
  await context.setOffline(false);
  await phone.seesNo('Offline.', 'cannot be reached');
});

test('what happened while offline shows as soon as the line is back', async ({ office, phone, context }) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15');
  await phone.signIn(employee);
  await phone.tap(/^My Leave/);
  await context.setOffline(true);
  await phone.sees('Offline. Showing records from');
  await office.approve(leave);
  await context.setOffline(false);
  await phone.reads('Earned Leave Approved');
  await phone.sees('Your leave was approved');
});

test('what never arrived says so, and is not shown as zero or as no records', async ({ office, phone }) => {
  for (const path of ['/service-book', '/leave-']) await office.fault('500', path, ALWAYS);
  await phone.signIn('100003');
  for (const tile of [/^Service Book/, /^My Leave/, /^Leave Balance/]) {
    await phone.goHome();
    await phone.tap(tile);
    await phone.reads('Not downloaded yet The server had a problem.');
    await phone.seesNo(/No records|No leave|\(0\)/);
  }
  await phone.settled();
  await office.fault(null);
  await phone.tap('Retry');
  await phone.sees('241 days available');
});

test('a slow first reply shows a spinner', async ({ office, phone }) => {
  await office.fault('timeout', '/leave-balances');
  await phone.open();
  await phone.enterCredentials('100003');
  await phone.sees('Sunita Sharma');
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test("a Wi-Fi login page or a proxy's error is named, and replaces nothing", async ({ phone }) => {
  await phone.signIn('100003');
  for (const [status, cause] of [
    [200, 'Something other than our server answered.'],
    [401, 'Something other than our server answered.'],
    [502, 'The server had a problem.'],
  ] as const) {
    await answerWithHtml(phone, status);
    await phone.page.reload();
    await phone.sees(`Could not refresh, so this may be out of date. ${cause}`, '241 of 246 left');
    await phone.settled();
    await phone.page.unrouteAll();
  }
  await phone.tap('Refresh');
  await phone.seesNo('Could not refresh');
});

test('a Wi-Fi login page that answers 200 to Delete is not taken for success', async ({ office, phone }) => {
  const write = await prepare('delete', office, phone);
  await answerWithHtml(phone, 200);
  await phone.tap('Delete');
  await phone.seesUncovered('Something other than our server answered.');
  await write.isUndone();
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await write.isDone();
});
