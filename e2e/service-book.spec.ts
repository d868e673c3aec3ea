import { TABS, thousandEntries, writeEntries } from './support/books.js';
import { expect, test } from './support/test.js';

test.use({ backend: 'open database' });

const NEWEST = [
  'Personal details Name Sunita Sharma नाम (हिन्दी में) सुनीता शर्मा',
  'Master of Arts (Public Administration) 1 Jul 2004 – 31 May 2006',
  'Vinod Kumar Sharma Relation Husband',
  'Supervisory skills for superintendents 11–20 Mar 2024',
  '2022 Joined as Superintendent Grade II 19 Aug 2022',
  'Open My Leave 2025 Earned Leave',
  'Open My Tours 2025',
  '2027 February 2027 1–28 Feb 2027 Basic pay ₹66,900',
  '2026 Annual increment',
];

test('each of the nine tabs opens on its newest entry, and stays in view', async ({ phone }) => {
  await phone.signIn('100003');
  await phone.tap(/^Service Book/);
  for (const [index, name] of TABS.entries()) {
    const tab = phone.tab(new RegExp(`^${name} \\([1-9]\\d*\\)$`));
    await phone.tap(tab);
    await expect(phone.heading(name)).toBeVisible();
    await phone.sees(/^Updated \d+ \w+ \d{4}$/);
    await phone.reads(NEWEST[index]);
    await expect(tab).toBeInViewport({ ratio: 0.95 });
  }
  await phone.tap(phone.tab(/^Family/));
  await phone.sees('Found a mistake? Ask the Establishment Branch of your office.');
  await phone.text('School lecturer').dblclick({ position: { x: 8, y: 8 } });
  expect(await phone.page.evaluate(() => String(getSelection()).trim())).toBe('School');
  await phone.tap(phone.tab(/^Leave history/), 'Open My Leave');
  await phone.isOn('My Leave');
});

test("the tab bar's arrows bring other tabs into view, and open none", async ({ phone }) => {
  await phone.signIn('100003');
  await phone.tap(/^Service Book/);
  await expect(phone.tab(/^Leave history/)).not.toBeInViewport();
  await phone.tap('More sections');
  await expect(phone.tab(/^Leave history/)).toBeInViewport({ ratio: 1 });
  await phone.tap('Earlier sections');
  await expect(phone.tab(/^Personal/)).toBeInViewport();
  await expect(phone.tab(/^Personal/)).toHaveAttribute('aria-selected', 'true');
});

test('a slip from 2009 among 420 is two taps away', async ({ office, phone }) => {
  const code = await office.hire('Meera Thakur');
  await writeEntries(office, code, thousandEntries());
  await phone.signIn(code);
  await phone.tap(/^Service Book/, phone.tab('Salary (420)'));
  await phone.tap('Go to year');
  await expect(phone.button('2009')).toBeInViewport({ ratio: 1 });
  await phone.tap('2009');
  await phone.seesUncovered('1 Dec 2009');

  await phone.scrollTo(phone.heading('2008'));
  await expect(phone.button('Go to year')).toBeInViewport();
  await phone.tap('Go to year', '2009');
  await phone.seesUncovered('1 Dec 2009');
  await phone.tap('Show 206 newer records');
  await phone.seesUncovered('1 Feb 2027');
});

test('an entry added meanwhile is there when the book opens, and when the app is returned to', async ({
  office,
  phone,
}) => {
  const code = await office.hire('Meera Thakur');
  await phone.signIn(code);
  await writeEntries(office, code, [{ section: 'personal', title: 'Home town' }]);
  await phone.tap(/^Service Book/);
  await phone.sees('Home town');

  await phone.setHidden(true);
  await phone.settled();
  await writeEntries(office, code, [{ section: 'personal', title: 'Blood group' }]);
  await phone.setHidden(false);
  await phone.sees('Blood group');
});

test('a search in Latin or Devanagari leads to its entry', async ({ phone }) => {
  await phone.signIn('100003');
  await phone.tap(/^Service Book/, 'Search the service book');
  const box = phone.page.getByLabel('Search the service book').filter({ visible: true });
  for (const [typed, title, section] of [
    ['PROMOTED junior', 'Promoted to Junior Assistant', 'Service history'],
    ['सामाजिक अङ्केक्षण', 'ग्राम पंचायत लेखा एवं सामाजिक अंकेक्षण', 'Training'],
    ['sundernagar 2003', 'Transferred to Sundernagar', 'Service history'],
    ['018427', 'Personal details', 'Personal'],
  ]) {
    await box.fill(typed);
    await phone.sees('1 record found');
    await phone.tap(new RegExp(`^${title} ${section}`));
    await phone.reads(`From your search ${title}`);
    await expect(phone.heading(title)).toBeInViewport();
    await expect(phone.tab(new RegExp(`^${section}`))).toBeInViewport();
    await phone.tap('Back');
    await expect(box).toHaveValue(typed);
  }
  await box.fill('Sundernagar 2020');
  await phone.reads('match the date. Transferred to Shimla');
  await box.fill('(.*');
  await phone.sees('Nothing matches “(.*”');
});

test('odd entries are shown whole, in order and as written', async ({ office, phone }) => {
  const code = await office.hire('Meera Thakur');
  const forty = Array.from({ length: 40 }, (_, index) => [`Item ${40 - index}`, `value ${index}`]);
  const long = `${'x'.repeat(1000)} ${'आदेश '.repeat(199)}end.`;
  await writeEntries(office, code, [
    { section: 'personal', title: 'Forty', details: JSON.stringify(Object.fromEntries(forty)) },
    { section: 'education', title: 'Long', details: JSON.stringify({ Order: long }) },
    { section: 'family', title: 'Bare' },
    { section: 'family', title: 'Ended', to_date: '2001-02-03', details: 'null' },
    { section: 'family', title: 'Listed', details: '["one", 2]' },
    {
      section: 'salary',
      title: 'Undated',
      details: `{"Rate": 1.50, "2019": 12345678901234567890, "Paid": false, "Note": null,
        "Bank": {"Branch": "<i>Theog</i>", "Codes": [7, 8]}}`,
    },
    { section: 'salary', title: 'Dated', from_date: '1995-01-01' },
  ]);
  await phone.signIn(code);
  await phone.tap(/^Service Book/);
  await phone.reads(`Forty ${forty.flat().join(' ')}`);

  await phone.tap(phone.tab('Education (1)'));
  await phone.reads(long);
  const box = (await phone.text(long).boundingBox())!;
  expect(box.x + box.width).toBeLessThan(360);

  await phone.tap(phone.tab('Family (3)'));
  await phone.reads('Ended Until 3 Feb 2001 Bare Listed Details one 2');
  await phone.tap(phone.tab('Salary (2)'));
  await phone.reads(
    '1995 Dated 1 Jan 1995 No date Undated Rate 1.50 2019 12345678901234567890 Paid false Note — ' +
      'Bank Branch: <i>Theog</i> Codes: 7 8',
  );

  await writeEntries(office, code, [{ section: 'salary', title: 'Arrears', from_date: '2027-03-01' }]);
  await phone.tap('Refresh');
  await phone.reads('2027 Arrears');
});

test('a book of 1,000 entries comes in one compressed reply, and few rows are drawn', async ({
  office,
  phone,
}) => {
  const code = await office.hire('Meera Thakur');
  await writeEntries(office, code, thousandEntries());
  const statuses: number[] = [];
  phone.page.on(
    'response',
    (response) => response.url().endsWith('/service-book') && statuses.push(response.status()),
  );
  const reply = phone.page.waitForResponse('**/service-book');
  await phone.signIn(code);
  expect((await reply).headers()['content-encoding']).toMatch(/^(br|gzip)$/);

  await phone.tap(/^Service Book/, phone.tab('Salary (420)'));
  const drawn = phone.heading(/^Salary record/);
  await phone.scrollTo(phone.heading('Salary record 40'));
  await expect.poll(() => drawn.count()).toBeLessThan(30);

  await phone.tap('Search the service book');
  await phone.page.getByPlaceholder('Search the service book').fill('rd/7/419');
  await phone.tap(/^Salary record 420/);
  await expect(drawn).toHaveText(['Salary record 420']);
  await phone.tap('Show 419 newer records');
  await expect(drawn.first()).toHaveText('Salary record 1');
  expect(statuses.filter((status) => status !== 304)).toEqual([200]);
});

test('a book past the size limit says so, and is not shown as empty', async ({ office, phone }) => {
  const code = await office.hire('Meera Thakur');
  const details = JSON.stringify({ Image: 'x'.repeat(11_000_000) });
  await writeEntries(office, code, [{ section: 'personal', title: 'Scan', details }]);
  await phone.signIn(code);
  await phone.tap(/^Service Book/);
  await phone.sees('Your service book is too large to show.');
  await phone.seesNo('No records in this section.');
});
