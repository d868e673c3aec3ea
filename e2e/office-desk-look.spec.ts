import { join } from 'node:path';
import { workbook } from '../server/test/import/workbooks.js';
import { Desk } from './support/desk.js';
import { axeFindings, clippedText } from './support/inspect.js';
import { type View, viewedAs } from './support/languages.js';
import { expect, test } from './support/test.js';

const CLERK = '100007';
const VIEWS: Record<string, View> = {
  desktop: { width: 1280, height: 900 },
  phone: { width: 360, height: 1400 },
  hindi: { language: 'hi', width: 320, height: 2400, doubled: true },
};

test.use({ viewport: { width: 1280, height: 900 } });

test('every page of the desk passes axe and clips no word, wide, narrow and in large Hindi', async ({
  phone,
  office,
}) => {
  test.slow();
  const { page } = phone;
  const desk = new Desk(page, phone.origin);
  async function inspect(name: string) {
    await desk.settled();
    for (const [size, view] of Object.entries(VIEWS)) {
      await viewedAs(page, view, async () => {
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: join(process.env.SCREENSHOTS, `${size} ${name}.png`) });
        expect
          .soft([...(await axeFindings(page)), ...(await clippedText(page))], `${name}, ${size}`)
          .toEqual([]);
      });
    }
  }

  const employee = await office.hire('मीरा ठाकुर');
  await phone.signIn(CLERK);
  await desk.tap(/^Office desk/);
  await desk.openPerson(employee);
  await desk.tap('Issue a sign-in code', 'Confirm');
  await inspect('Code');
  await desk.tap('Done');

  await desk.openPerson('100003');
  await inspect('Person');
  await desk.tap('Record paper leave');
  await desk.fill({
    'Leave type': 'Earned Leave',
    'First day': '1/3/2027',
    'Last day': '2/3/2027',
    'Order number': '55/2027',
  });
  await inspect('Record');
  await desk.tap('Close');
  for (const action of ['Correct', 'Change type']) {
    await desk.tap(desk.button(action).first());
    await inspect(action);
    await desk.tap('Close');
  }
  await desk.tap('Change officer');
  await desk.choosePerson('100001');
  await inspect('Change officer');
  await desk.tap('Close', 'Close without saving', /100002 · /, 'Hand over staff');
  await inspect('Hand over');
  await desk.tap('Close');

  for (const name of ['People', 'Sign-in slips', 'Reports', 'Log', 'Credit']) {
    await desk.goTo(name);
    await inspect(name);
  }
  await desk.fill({
    'Leave type': 'Earned Leave',
    'Days (with a minus to deduct)': '15',
    'Order number': '1/2027',
  });
  await desk.tap('Preview');
  await inspect('Credit preview');

  await desk.goTo('People');
  await desk.tap('Add person');
  await inspect('Add person');
  await desk.tap('Close');

  await desk.goTo('Upload');
  const Balances = [
    ['employee_code', 'leave_type', 'year', 'opening', 'as_on'],
    [employee, 'EL', 2027, 10, '2027-01-01'],
  ];
  const Encashed = [
    ['employee_code', 'leave_type', 'date', 'days', 'order_number'],
    [employee, 'EL', '2027-03-01', -15, 'E-2'],
  ];
  await desk.chooseFile('leave.xlsx', workbook({ Balances, Encashed }));
  await desk.sees('Nothing was saved.');
  await inspect('Upload faults');
  await desk.tap(desk.checkbox('Overwrite what is stored'));
  await desk.sees('Nothing is saved yet.');
  await inspect('Upload preview');
  await desk.tap('Confirm');
  await desk.sees(/^Saved/);
  await desk.goTo('To do');
  await desk.sees('Earned Leave 2027: −5');
  await inspect('To do');
});
