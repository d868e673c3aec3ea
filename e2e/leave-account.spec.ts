import { Desk } from './support/desk.js';
import { setPhoneLanguage } from './support/languages.js';
import { printed } from './support/printing.js';
import { expect, test } from './support/test.js';

test('at the ceiling, she reads why 315 stayed 315, and prints the account that her clerk sees', async ({
  office,
  phone,
  otherPhone,
}) => {
  await office.setClock('2027-07-10T10:00:00+05:30');
  const { employee } = await office.team({});
  const earned = { employee_code: employee, leave_type: 'EL' };
  await office.load([{ ...earned, year: 2027, opening: 315, as_on: '2027-01-01' }]);
  await office.load([
    { ...earned, date: '2027-07-01', days: 15, order_number: 'FIN/41/2027', note: '<b>July</b>' },
  ]);
  await phone.signIn(employee);
  await phone.hasBalance('Earned', [315, 0, 0, 315]);
  await phone.sees('On 30 June you had 315 days. The 15 above the limit of 300 lapsed');
  await setPhoneLanguage(phone.page, 'hi');
  await phone.sees('300 की सीमा से ऊपर के 15 दिन व्यपगत');
  await setPhoneLanguage(phone.page, 'en');

  const taken = await office.approve(office.leave(employee, '2027-06-26', '2027-07-05'));
  const pending = await office.leave(employee, '2027-09-01', '2027-09-03');
  const paper = await printed(phone.page, () => phone.tap('Print leave account'));
  expect(paper).toMatchObject({ title: `Leave account: Earned Leave ${employee}`, pages: 1 });
  expect(paper.text).toContain(
    [
      '1 Jan 2027 Set by the office at 315 As on 1 Jan 2027 315 315',
      `26 Jun 2027 Leave of 26–30 Jun 2027 ${taken.number} 5 310`,
      '30 Jun 2027 Lapsed: above the limit of 300 10 300',
      '1 Jul – 31 Dec 2027 Brought forward 300',
      '1 Jul 2027 Credited <b>July</b> FIN/41/2027 15 315',
      `1 Jul 2027 Leave of 1–5 Jul 2027 ${taken.number} 5 310`,
      `Pending leave, not counted above ${pending.number} Leave of 1–3 Sep 2027 3`,
      'Days available in 2027, with pending leave counted: 307',
    ].join(' '),
  );

  const desk = new Desk(otherPhone.page, otherPhone.origin);
  await desk.page.setViewportSize({ width: 1366, height: 768 });
  await desk.signIn('100007');
  await desk.tap(/^Office desk/);
  await desk.openPerson(employee);
  await desk.tap('See and print');
  await expect(desk.page.getByText('Lapsed: above the limit of 300')).toBeInViewport();
  await desk.reads('30 Jun 2027 Lapsed: above the limit of 300 10 300');
  expect((await printed(desk.page, () => desk.tap('Print leave account'))).text).toBe(paper.text);
});

test("a past year's days are unused, not lapsed, until the office says whether they carry", async ({
  office,
  phone,
}) => {
  await office.load([{ code: 'RH', name: 'Restricted Holiday', allows_half_day: 'no' }]);
  await phone.signIn((await office.team({ 'RH 2026': 2 })).employee);
  await phone.tap(/^Leave Balance/, phone.tab('2026'));
  await phone.reads('Restricted Holiday 2 days unused');
});
