import { TABS, thousandEntries, writeEntries } from './support/books.js';
import { setPhoneLanguage } from './support/languages.js';
import { printed } from './support/printing.js';
import { expect, test } from './support/test.js';

test.describe('the service book', () => {
  test.use({ backend: 'open database' });

  test('prints whole on A4 while offline, with its owner and date on each page', async ({
    context,
    office,
    phone,
  }) => {
    const code = await office.hire('मीरा ठाकुर');
    const entries = thousandEntries().filter((_, index) => index % 10 === 0);
    await writeEntries(office, code, entries);
    await phone.signIn(code);
    await context.setOffline(true);
    await phone.tap(/^Service Book/, 'Print or save as PDF');
    const { title, text, pdf, pages } = await printed(phone.page, () => phone.tap('Whole book'));

    expect(title).toBe(`Service Book ${code}`);
    expect(pdf.toString('latin1')).toMatch(/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/);
    expect(pages).toBeGreaterThan(5);
    expect(text.split(`मीरा ठाकुर · Employee code ${code} Records as of `)).toHaveLength(pages + 1);
    for (const words of [...TABS, ...entries.map((entry) => `${entry.title} `)])
      expect(text).toContain(words);
    expect(text).toContain('Education No records in this section.');
    expect(text).not.toContain('Whole book');
  });

  test('prints one section with its records as text, and leaves nothing behind', async ({
    office,
    phone,
  }) => {
    const markup = `</td></table><img src="x"><style>*{display:none}</style> &amp; 'आदेश'`;
    const code = await office.hire('<b>Meera</b>');
    await writeEntries(office, code, [
      { section: 'personal', title: markup, details: JSON.stringify({ [markup]: markup }) },
      { section: 'salary', title: 'Arrears' },
    ]);
    await phone.signIn(code);
    await phone.tap(/^Service Book/, 'Print or save as PDF');
    const { text, pages } = await printed(phone.page, () => phone.tap('Only Personal'));
    expect(text).toContain('<b>Meera</b>');
    expect(text).toContain(`${markup} ${markup}: ${markup}`);
    expect(text).not.toContain('Arrears');
    expect(pages).toBe(1);

    await phone.tap('Close');
    expect(await phone.page.content()).not.toContain('Records as of');
  });
});

test('a sanction slip proves an approval offline without its reason, and then shows the cancellation', async ({
  context,
  office,
  phone,
}) => {
  const { employee } = await office.team();
  const leave = await office.leave(employee, '2027-03-15', '2027-03-21');
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Earned Leave Pending/);
  await expect(phone.button('Delete')).toBeVisible();
  await expect(phone.button('Print sanction slip')).toHaveCount(0);

  const approved = await office.decide(leave, 'approve', 'Get well soon');
  await phone.tap('Refresh');
  await phone.sees('Get well soon');
  await phone.settled();
  await context.setOffline(true);
  const slip = await printed(phone.page, () => phone.tap('Print sanction slip'));
  expect(slip.pages).toBe(1);
  expect(slip.text).toContain(
    `Leave sanction slip Application number ${leave.number} Name Meera Thakur Employee code ${employee} ` +
      'Designation Clerk Office Block Office, Theog Department Rural Development Kind of leave Earned Leave ' +
      'Dates 15–21 Mar 2027 Days 7 days Prefixed, not charged 13 Mar 2027 (Second Saturday), 14 Mar 2027 (Sunday) ' +
      'Approved by Kavita Negi, Clerk Approved on 10 Mar 2027',
  );
  expect(slip.text).toContain("Last checked with the department's records on 10 Mar 2027");
  expect(slip.text).not.toMatch(/Family function|Get well soon/);

  await office.setClock('2027-03-18T10:00:00+05:30');
  await office.cancel(approved);
  await context.setOffline(false);
  await phone.tap('Refresh');
  await phone.sees('Plans changed');
  const cancelled = await printed(phone.page, () => phone.tap('Print sanction slip'));
  expect(cancelled.pages).toBe(1);
  expect(cancelled.text).toContain(
    'Leave sanction slip CANCELLED IN PART Dates cancelled 18–21 Mar 2027 Dates taken 15–17 Mar 2027 (3 days)',
  );
  expect(cancelled.text).toContain("Last checked with the department's records on 18 Mar 2027");
  expect(cancelled.text).not.toContain('Plans changed');
});

test("a cancelled tour's slip prints in Hindi, without its purpose", async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.cancel(await office.approve(office.tour(employee, '2027-03-15', '2027-03-16')));
  await phone.signIn(employee);
  await phone.tap(/^My Tours/, /Shimla/);
  await setPhoneLanguage(phone.page, 'hi');
  const { text } = await printed(phone.page, () => phone.tap('स्वीकृति पर्ची प्रिंट करें'));
  expect(text).toContain('दौरा स्वीकृति पर्ची रद्द रद्द की गई तारीखें 15–16 मार्च 2027 किसने रद्द किया');
  expect(text).toContain('गंतव्य Shimla');
  expect(text).not.toContain('Budget meeting');
});
