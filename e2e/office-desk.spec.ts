import { Desk } from './support/desk.js';
import { expect, test } from './support/test.js';

const CLERK = '100007';

test("only a clerk's browser downloads the desk, and only on opening it", async ({ phone, otherPhone }) => {
  const scripts: string[] = [];
  for (const { page } of [phone, otherPhone]) page.on('request', (request) => scripts.push(request.url()));
  const fetchedDesk = async () => {
    const texts = scripts.filter((url) => url.endsWith('.js')).map(async (url) => (await fetch(url)).text());
    return (await Promise.all(texts)).some((text) => /Sign-in slips|never-signed-in/.test(text));
  };

  await Promise.all([phone.signIn(CLERK), otherPhone.signIn('100002')]);
  await otherPhone.seesNo('Office desk');
  await otherPhone.open('office');
  await otherPhone.settled();
  expect(await fetchedDesk()).toBe(false);
  await phone.tap(/^Office desk/);
  await expect(phone.heading('To do')).toBeVisible();
  expect(await fetchedDesk()).toBe(true);
});

test('a recording whose reply was lost is made once, however it is tried again', async ({
  phone,
  office,
}) => {
  const code = await office.hire('Meera Thakur');
  const desk = new Desk(phone.page, phone.origin);
  await phone.signIn(CLERK);
  await desk.tap(/^Office desk/);
  await desk.openPerson(code);
  await desk.tap('Record paper leave');
  await desk.fill({
    'Leave type': 'Earned Leave',
    'First day': '1/2/2027',
    'Last day': '2/2/2027',
    'Order number': '5/2027',
  });
  await desk.page.route(
    '**/office/people/*/leave',
    (route) => route.fetch().then(() => route.fulfill({ status: 502 })),
    { times: 1 },
  );
  await desk.tap('Confirm');
  await desk.sees('It is safe to try again.');
  await desk.fill({ 'First day': '8/2/2027', 'Last day': '9/2/2027' });
  await desk.tap('Confirm');
  await desk.sees('Your earlier try had gone through');
  await desk.tap('Close');
  await desk.reads('Earned Leave Opening 30 Used 2 ');
});

test("one person's record is put right at phone width, and Back and reload keep the place", async ({
  phone,
  office,
}) => {
  const code = await office.hire('Meera Thakur');
  const desk = new Desk(phone.page, phone.origin);
  await phone.signIn(CLERK);
  await desk.tap(/^Office desk/);
  await desk.openPerson(code);
  await desk.tap('Change officer');
  await desk.choosePerson('100002');
  await desk.tap('Preview');
  await desk.confirm('Saved.');
  await desk.sees('Rajinder Chauhan');

  await desk.tap('Record paper leave');
  await desk.fill({
    'Leave type': 'Earned Leave',
    'First day': '30/2/2027',
    'Last day': '3/2/2027',
    'Order number': '5',
  });
  await desk.tap('Confirm');
  await expect(desk.field('First day')).toHaveAttribute('aria-invalid', 'true');
  await desk.fill({ 'First day': '1.2.2027' });
  await desk.confirm('1–3 Feb 2027, 3 days');
  await desk.tap('Change type');
  await desk.fill({
    'New leave type': 'Casual Leave',
    'First day of the new type': '2/2/2027',
    'Order number': '6',
    'Reason, which the employee will see': 'Converted',
  });
  await desk.sees('2–3 Feb 2027 will become Casual Leave.');
  await desk.confirm('2–3 Feb 2027, 2 days');

  await desk.tap('Credit or deduct days');
  await desk.fill({
    'Leave type': 'Earned Leave',
    'Days (with a minus to deduct)': '-10',
    'Order number': '7',
  });
  await desk.tap('Preview');
  await desk.confirm('1 person lost 10 days of Earned Leave.');
  await desk.page.goBack();
  await desk.reads('Earned Leave Opening 20 Used 1 Pending 0 Available 19');
  await desk.page.goBack();
  await expect(desk.page.getByRole('searchbox')).toHaveValue(code);
  await desk.page.reload();
  await desk.sees('1–1 of 1');
});

test('a template, filled in and dropped on the page, is previewed', async ({ phone, phone: { page } }) => {
  const desk = new Desk(page, phone.origin);
  await desk.open('office/upload');
  await desk.enterCredentials(CLERK);
  const filled = `${await desk.download(desk.button('Holidays').nth(1))}2027-11-09,दीपावली\n`;
  const dataTransfer = await page.evaluateHandle((text) => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([text], 'holidays.csv'));
    return dragged;
  }, filled);
  await page.route('**/office/uploads*', async (route) => {
    await desk.sees('Working. Keep this page open.');
    await route.continue();
  });
  await desk.text('Drop Excel workbooks').dispatchEvent('drop', { dataTransfer });
  await desk.reads('Holidays 1 added');
});
