import { SCREENS_OF, visitEach } from './support/screens.js';
import { expect, test } from './support/test.js';
import { prepare } from './support/writes.js';

test.use({ viewport: { width: 1280, height: 800 } });

for (const [code, screens] of Object.entries(SCREENS_OF)) {
  test(`the browser's Back, Forward and reload work on each screen of ${code}`, async ({ phone }) => {
    test.slow();
    const { page } = phone;
    await phone.signIn(code);
    await visitEach(phone, screens, async ([title, taps, shows]) => {
      const above = screens.find((other) => String(other[1]) === String(taps.slice(0, -1)));
      await page.goBack();
      await phone.isOn(above?.[0] ?? 'Home');
      await page.goForward();
      await phone.isOn(title);
      await page.reload();
      await phone.isOn(title);
      await phone.sees(shows);
      await page.goBack();
      await phone.isOn(above?.[0] ?? 'Home');
    });
  });
}

test('the app is a centred column, and a reload keeps the tab of the book', async ({ phone }) => {
  await phone.signIn('100003');
  const { x, width } = (await phone.page.getByRole('main').boundingBox())!;
  expect(width).toBeLessThan(800);
  expect(x + width / 2).toBe(640);
  await phone.tap(/^Service Book/, phone.tab(/^Salary/));
  await expect(phone.page).toHaveURL(/salary$/);
  await phone.page.reload();
  await expect(phone.heading('Salary')).toBeVisible();
  await phone.page.goBack();
  await phone.isOn('Home');
});

test('Back after submitting does not return to the form that was sent', async ({ office, phone }) => {
  const write = await prepare('submit', office, phone);
  await phone.tap('Submit');
  await write.isDone();
  await phone.page.goBack();
  await phone.isOn('Home');
});

test("the browser's Back closes an open dialog, and then leaves its screen", async ({ office, phone }) => {
  await prepare('delete', office, phone);
  await phone.page.goBack();
  await phone.seesNo('Delete this application?');
  await phone.isOn('Leave Detail');
  await phone.page.goBack();
  await phone.isOn('My Leave');
});

test('after signing out, Back shows no record', async ({ phone }) => {
  await phone.signIn('100003');
  await phone.signOut();
  await phone.page.goBack();
  await phone.open('profile');
  await phone.page.goBack();
  await phone.seesNo('Sunita Sharma');
});

test('odd and stale addresses each end somewhere sensible', async ({ office, phone }) => {
  const { employee } = await office.team();
  const deleted = await office.leave(employee, '2027-03-15');
  await office.withdraw(deleted);
  await phone.signIn(employee);
  for (const [path, title, shows] of [
    ['no/such/page', 'Home', 'Meera Thakur'],
    ['sign-in', 'Home', 'Meera Thakur'],
    ['first-password', 'Home', 'Meera Thakur'],
    [`my/leave/${deleted.id}`, 'Leave Detail', 'This application has been deleted'],
    ['my/holiday', 'My Leave', 'No leave applications yet'],
    ['approvals?kind=holiday', 'Approvals', 'Nothing is waiting for you'],
    ['approvals/leave/12', 'Review', 'This record was not found.'],
    ['balances/EL/1999', 'Ledger', 'This record was not found.'],
    ['balances/EL/soon', 'Ledger', 'This record was not found.'],
    ['apply/leave?type=XX', 'Apply Leave', 'Kavita Negi'],
    ['service-book/hobbies', 'Home', 'Meera Thakur'],
    ['service-book/salary?entry=gone', 'Service Book', 'No records in this section.'],
    ['service-book?screen=hobbies', 'Service Book', 'No records in this section.'],
  ]) {
    await test.step(path, async () => {
      await phone.open(path);
      await phone.isOn(title);
      await phone.sees(shows);
      await phone.seesNo('Not downloaded yet');
      await phone.goHome();
    });
  }
});
