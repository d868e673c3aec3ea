import { test as base, expect } from '@playwright/test';
import { workbook } from '../server/test/import/workbooks.js';
import { postgresPrograms } from '../server/test/support/cluster.js';
import { request } from '../server/test/support/program.js';
import { Desk, install, type Installation } from './support/desk.js';
import { printed } from './support/printing.js';

const PASSWORD = 'the clerk’s own password';
const HEADINGS = ['Employee Code', 'Name', 'Designation', 'Office', 'Department', 'Reporting Officer Code'];
const OFFICES = ['Theog', 'Rohru', 'Rampur', 'Chopal'];

/** With the head (1000) and the clerk (1001), 400 people: four officers from 2000, and their staff from 3000. */
const officers = OFFICES.map((office, n) => [
  `${2000 + n}`,
  `Officer of ${office}`,
  'Tehsildar',
  office,
  'Revenue',
  '1000',
]);
const staff = Array.from({ length: 394 }, (_, n) => [
  `${3000 + n}`,
  `${['मीरा', 'Ravi', 'Dolma'][n % 3]} ${['ठाकुर', 'Verma', 'Negi'][n % 3]}`,
  'Patwari',
  OFFICES[n % 4],
  'Revenue',
  `${2000 + (n % 4)}`,
]);

const test = base.extend<{ office: Installation }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async office({}, use) {
    const office = await install('2027-01-04');
    await use(office);
    await office.remove();
  },
});
test.skip(!postgresPrograms(), 'PostgreSQL is not installed.');
test.use({ viewport: { width: 1280, height: 800 } });

test('a clerk takes an office of 400 through a year with no terminal', async ({ office, page }) => {
  test.slow();
  const desk = new Desk(page, office.origin);
  const signInByCode = async (employeeCode: string, oneTimeCode: string) =>
    (await request(`${office.origin}/auth/login`, { body: { employeeCode, oneTimeCode } })).status;
  async function comeBackOn(date: string) {
    office.setDate(date);
    await desk.open();
    await desk.enterCredentials('1001', PASSWORD);
    await desk.tap(/^Office desk/);
    await expect(desk.heading('To do')).toBeVisible();
    desk.taps = 0;
  }
  async function previewCredit(orderNumber: string) {
    await desk.goTo('Credit');
    await desk.fill({
      'Leave type': 'Earned Leave',
      'Days (with a minus to deduct)': '15',
      'Order number': orderNumber,
    });
    await desk.tap('Preview');
  }

  await test.step('the operator sets up one clerk', async () => {
    await office.import({
      'people.csv': `${HEADINGS}\n1000,Kavita Negi,Collector,Shimla,Revenue,\n1001,Asha Devi,Assistant,Shimla,Revenue,1000`,
      'types.csv':
        'code,name,allows_half_day,carries_forward\nEL,Earned Leave,no,yes\nCL,Casual Leave,yes,no',
    });
    await office.run('clerk', '1001', '--under', '1000');
    const oneTimeCode = /1001,(\w+)/.exec(await office.run('codes', '1001'))![1];
    await desk.open();
    await desk.tap('Use a one-time code');
    await desk.fill({ 'Employee code': '1001', 'One-time code': oneTimeCode });
    await desk.tap('Sign in');
    await desk.fill({ 'New password': PASSWORD, 'New password again': PASSWORD });
    await desk.tap('Save password', /^Office desk/);
  });

  await test.step('a workbook is uploaded, fixed and confirmed', async () => {
    await desk.goTo('Upload');
    const mistyped = staff.map((row, n) => (n === 7 ? [...row.slice(0, 5), '2O03'] : row));
    await desk.chooseFile('staff.xlsx', workbook({ Staff: [HEADINGS, ...officers, ...mistyped] }));
    await desk.sees('1 fault. Nothing was saved.');
    await expect(page.getByRole('table', { name: 'What is wrong' }).getByRole('row').nth(1)).toHaveText(
      /^staff\.xlsx · Staff13.*2O03/,
    );
    await desk.chooseFile('staff.xlsx', workbook({ Staff: [HEADINGS, ...officers, ...staff] }));
    await desk.sees('398 added', 'Nothing is saved yet.');
    const preview = await desk.download('Save the whole preview for Excel');
    expect(preview).toContain('3393,मीरा ठाकुर,,new,Office,,Rohru');
    await desk.tap('Confirm');
    await desk.sees(/^Saved\.$/);
  });

  await test.step('slips are printed, and one signs in', async () => {
    await desk.goTo('To do');
    await desk.sees('Never signed in (399)', 'No leave balance for this year (400)');
    await desk.tap(desk.button('Show all').last(), 'Next');
    await desk.sees('31–60 of 399');
    await desk.tap('Go to Sign-in slips', 'Issue 398 slips');
    const { text } = await printed(page, () => desk.tap('Print the slips'));
    const slips = [
      ...text.matchAll(/· (\w+) Address.*?कर्मचारी कोड: (\d+) .*?कोड: (\w{5} \w{5}) .*?: 10\/01\/2027/g),
    ];
    expect(slips).toHaveLength(398);
    expect([...new Set(slips.map(([, place]) => place))]).toEqual(['Chopal', 'Rampur', 'Rohru', 'Theog']);
    expect(await signInByCode(slips[0][2], slips[0][3])).toBe(200);
  });

  await test.step('a forgotten password takes four clicks', async () => {
    await desk.goTo('To do');
    desk.taps = 0;
    await desk.openPerson('3000');
    await desk.tap('Issue a sign-in code', 'Confirm');
    expect(await signInByCode('3000', await desk.text(/^[A-Z\d]{5} [A-Z\d]{5}$/).innerText())).toBe(200);
    expect(desk.taps).toBeLessThanOrEqual(4);
    await desk.tap('Done');
  });

  await test.step('January is credited, and only once', async () => {
    await previewCredit('1/2027');
    await desk.sees('400 people will get 15 days of Earned Leave, dated 1 Jan 2027, under order 1/2027.');
    await desk.confirm('400 people got 15 days');
    await previewCredit('1/2027');
    await desk.sees('There is nothing to add.');
    await desk.tap('Go back and edit');
    await previewCredit('01/2027');
    await desk.sees('already has an entry of 15 days for 400 people, under order 1/2027');
  });

  await test.step('a paper leave is recorded and shortened', async () => {
    await comeBackOn('2027-05-10');
    await desk.openPerson('3000');
    await desk.tap('Record paper leave');
    await desk.fill({
      'Leave type': 'Earned Leave',
      'First day': '22/3/2027',
      'Last day': '12/04/2027',
      'Order number': '55/2027',
    });
    await desk.tap('Confirm');
    await desk.sees('Insufficient balance: 15 days available.');
    await desk.fill({ 'Last day': '02/04/2027' });
    await desk.confirm(/Recorded as L-\d+: .*12 days/);
    await desk.tap('Correct');
    await desk.fill({
      'First day that was not taken': '29/03/2027',
      'Reason, which the employee will see': 'Recalled',
    });
    await desk.sees('The leave will be cancelled for 29 Mar');
    await desk.confirm('The dates taken are now 22–28 Mar 2027.');
    await desk.reads('Earned Leave 15 7 0 8');
  });

  await test.step("an officer's staff are handed over and back", async () => {
    const leave = { leaveTypeCode: 'EL', fromDate: '2027-05-30', toDate: '2027-06-02', reason: 'A wedding' };
    await office.as('3004', '/leave-applications', leave);
    await desk.openPerson('2000');
    await desk.tap('Hand over staff');
    await desk.choosePerson('2001');
    await desk.confirm('People moved: 99. Applications moved: 1.');
    const [{ application }] = (await office.as('2001', '/approvals?kind=leave')).items;
    await office.as('2001', `/approvals/${application.id}/decision`, {
      version: application.version,
      decision: 'approve',
    });
    await desk.tap('Hand back');
    await desk.confirm('People moved: 99.');
    expect((await office.as('3004', '/me')).reportingOfficer.employeeCode).toBe('2000');
  });

  await test.step("July's credit takes at most eight clicks", async () => {
    await comeBackOn('2027-06-28');
    await previewCredit('90/2027');
    await desk.sees('dated 1 Jul 2027');
    await desk.confirm('400 people got 15 days');
    expect(desk.taps).toBeLessThanOrEqual(8);
  });

  await test.step('New Year needs nothing of the clerk', async () => {
    await comeBackOn('2028-01-03');
    await desk.sees('No reporting officer (1)');
    await desk.reads('Kavita Negi Casual Leave 1000');
    await desk.openPerson('3000');
    await desk.reads('Earned Leave 23 0 0 23');
    await desk.tap(desk.radio('2027'));
    await desk.reads('Earned Leave 30 7 0 23 carried forward, 0 lapsed');
  });

  await test.step("a month's register is shown, printed and saved", async () => {
    const row = '3000 मीरा ठाकुर Patwari Theog Earned Leave 22–28 Mar 2027 7 L-';
    await desk.goTo('Reports');
    await desk.fill({ Month: 'March 2027' });
    await desk.reads(row);
    expect((await printed(page, () => desk.tap('Print the register'))).text).toContain(row);
    expect(await desk.download('Save for Excel')).toMatch(
      /^\uFEFFemployee_code.*मीरा ठाकुर.*2027-03-22,2027-03-28,7,/s,
    );
  });

  await test.step('finished leave goes into the books', async () => {
    await desk.tap('Enter finished leave and tours');
    await desk.confirm('Entries added: 2.');
    const { items } = await office.as('3000', '/service-book?section=leave');
    expect(items).toMatchObject([{ fromDate: '2027-03-22', toDate: '2027-03-28' }]);
  });

  await test.step('the log has it all, the records add up, and a removed clerk is shut out', async () => {
    await desk.goTo('Log');
    await desk.sees('Handed over staff · from Officer of Theog · to Officer of Rohru');
    await desk.fill({ Date: '28/06/2027' });
    await desk.reads('Asha Devi (1001) Credited or deducted days · Earned Leave · +15 · 1 Jul 2027');
    await desk.reads('and 395 more 90/2027 1–1 of 1');
    await desk.tap('Show what changed');
    await desk.sees('1–30 of 400');
    await desk.tap('Close');
    expect(await office.run('verify')).toContain(' 0 differences');
    await office.run('clerk', '1001', '--remove');
    await desk.goTo('People');
    await desk.sees('Only an office clerk can do this.');
  });
});
