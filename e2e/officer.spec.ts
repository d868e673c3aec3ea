import type { Office } from './support/office.js';
import { expect, test } from './support/test.js';
import { loseNextReply } from './support/writes.js';

/** The office's clerk hands an officer's staff to a stand-in, Rajesh Verma. */
async function handOver(office: Office, officer: string) {
  const [standIn, clerk] = [await office.hire('Rajesh Verma'), await office.hire('Asha Devi')];
  await office.call(clerk, 'POST', '/stand-in/clerk', { employeeCode: clerk });
  const idOf = async (code: string) => (await office.call(code, 'GET', '/me')).employee.id;
  await office.call(clerk, 'POST', '/office/handovers', {
    fromId: await idOf(officer),
    toId: await idOf(standIn),
  });
}

test('Review shows the whole absence, and how many of the school would be away', async ({
  office,
  phone,
}) => {
  const officer = await office.hire('Kavita Negi');
  const meera = await office.hire('Meera Thakur', { officer, office: 'GMS Fagu' });
  const ravi = await office.hire('Ravi Kumar', { officer, office: 'GMS FAGU' });
  await office.approve(office.leave(meera, '2027-03-12'));
  await office.leave(meera, '2027-03-15', '2027-03-17', { leaveTypeCode: 'CL' });
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/);
  await phone.reads(
    '1 of your 2 staff in this office would be away. Counted only from the applications sent to you.',
  );
  await phone.reads(
    'Adjoining leave Earned Leave Approved 12 Mar 2027 Whole absence 12–17 Mar 2027 · 6 days ' +
      'Days between, not charged 13 Mar, 14 Mar',
  );

  await office.approve(office.leave(ravi, '2027-03-16'));
  await phone.tap('Refresh');
  await phone.reads('2 of your 2 staff in this office would be away. That is on 16 Mar 2027.');

  await phone.tap('Back', 'Who is away');
  for (let day = 10; day < 16; day++) await phone.tap('The day after');
  await expect(phone.heading(/^GMS Fagu$/i)).toHaveCount(1);
  await phone.tap(/Meera Thakur/, phone.radio('Approve'), 'Confirm');
  await expect(phone.button('Date: 16 Mar 2027')).toBeVisible();
  await phone.sees('Of those who applied to you: 2 away');
});

test('after a handover he is told where they went, keeps his remarks, and reads his decisions', async ({
  office,
  phone,
}) => {
  const { officer, employee } = await office.team();
  await office.approve(office.leave(employee, '2027-04-01'));
  await office.approve(office.leave(await office.hire('Ravi Kumar', { officer }), '2027-03-01'));
  await office.leave(employee, '2027-05-03');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/, phone.radio('Reject'));
  await phone.field('Remarks').fill('Exams are on');
  await phone.settled();
  await handOver(office, officer);
  await phone.tap('Confirm');
  await phone.sees('Your decision was not recorded.', 'Not sent: Exams are on');
  await phone.sees('This application is now with Rajesh Verma.', '2 now with Rajesh Verma');

  await phone.goHome();
  await phone.tap(/^Latest news/);
  await expect(phone.button(/^The application of Meera Thakur is now with Rajesh Verma/)).toHaveCount(2);
  await phone.tap('Back', /^Pending approvals \(0\)/, phone.radio('Approved'));
  await expect(phone.tab('Leave')).toBeVisible();
  await expect(phone.button(/Approved by Kavita Negi/)).toHaveCount(2);
  await phone.page.getByRole('searchbox').fill('meera');
  await expect(phone.button(/Approved by Kavita Negi/)).toHaveText([/Meera Thakur/]);
});

test('an alert goes with its application, and the list says how a decision in doubt ended', async ({
  office,
  phone,
}) => {
  const { officer, employee } = await office.team();
  await phone.signIn(officer);
  await office.leave(employee, '2027-04-01');
  await phone.tap(/^Pending approvals/, /Meera Thakur/, phone.radio('Approve'));
  await phone.settled();
  const { mend } = await loseNextReply(phone);
  await phone.tap('Confirm');
  await phone.sees('We could not confirm');
  await phone.tap(phone.radio('Reject'));
  await phone.field('Remarks').fill('Exams are on');
  await phone.tap('Retry');
  await phone.settled();
  await phone.tap('Back');
  await mend();
  await phone.tap('Refresh');
  await phone.sees('Meera Thakur, Earned Leave, 1 Apr 2027. Status now: Approved.');

  const withdrawn = await office.tour(employee, '2027-05-03');
  await phone.tap('Refresh');
  await phone.sees('Meera Thakur applied for tour');
  await office.withdraw(withdrawn);
  await phone.tap('Refresh');
  await phone.seesNo('Meera Thakur applied for tour');
});
