import type { Office } from './support/office.js';
import { expect, test } from './support/test.js';

const SCHOOL = 'Primary School, Kufri';

/** Three teachers of one school and a clerk, all out on 10 March. Two of them share a name. */
async function blockWithASchool(office: Office) {
  const officer = await office.hire('Kavita Negi');
  const clerk = await office.hire('Sunita Devi', { officer });
  const teachers: string[] = [];
  for (const name of ['Sunita Devi', 'Anil Kumar', 'रमेश चन्द'])
    teachers.push(await office.hire(name, { officer, office: SCHOOL, designation: 'Teacher' }));
  await office.approve(office.tour(clerk, '2027-03-08', '2027-03-10'));
  await office.leave(teachers[0], '2027-03-10', '2027-03-11');
  await office.approve(office.leave(teachers[1], '2027-03-10'));
  await office.leave(teachers[2], '2027-03-09', '2027-03-10');
  return { officer, clerk, teachers };
}

test("Review leads with the applicant's own office, and folds the other offices", async ({
  office,
  phone,
}) => {
  const { officer, clerk, teachers } = await blockWithASchool(office);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, new RegExp(`^Sunita Devi ${teachers[0]} · ${SCHOOL}`));
  await phone.seesUncovered('2 of your 3 staff in this office would be away.');
  await phone.seesUncovered('1 other has applied for these dates.');
  for (const control of [phone.radio('Approve'), phone.radio('Reject'), phone.button('Confirm')])
    await expect(control).toBeInViewport({ ratio: 0.99 });

  await phone.sees('Anil Kumar', 'रमेश चन्द');
  await phone.seesNo('Tour to Shimla');
  await phone.tap('From other offices (1)');
  await phone.reads(`Sunita Devi Approved ${clerk} · Block Office, Theog Tour to Shimla · 8–10 Mar 2027`);
});

test('who is away is listed by office, for today or a chosen date', async ({ office, phone }) => {
  await phone.signIn((await blockWithASchool(office)).officer);
  await phone.tap(/^Pending approvals/, 'Who is away');
  await phone.reads(
    `Today, 10 Mar 2027 Of those who applied to you: 2 away, 2 pending ${SCHOOL} 1 away, 2 pending`,
  );
  await phone.reads('Block Office, Theog 1 away');

  await phone.tap('The day after');
  await phone.reads('11 Mar 2027 Of those who applied to you: 0 away, 1 pending');
  await phone.tap(/^Date: /, phone.checkbox(/^19 Mar 2027/));
  await phone.sees('No leave or tour sent to you falls on this date');
  await phone.tap(/^Date: /, 'Today', /^Anil Kumar/);
  await phone.sees('Approved by Kavita Negi');
});

test('leave cut short counts as away only on the dates taken', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  await office.cancel(await office.approve(office.leave(employee, '2027-03-07', '2027-03-13')));
  await office.leave(await office.hire('Anil Kumar', { officer }), '2027-03-09', '2027-03-11');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Anil/);
  await phone.sees('2 of your 2 staff in this office would be away', 'Earned Leave · Taken 7–9 Mar 2027');
  await phone.tap('Back', 'Who is away');
  await phone.sees('Of those who applied to you: 0 away, 1 pending');
  await phone.tap('The day before');
  await phone.sees('Of those who applied to you: 1 away, 1 pending', 'Meera Thakur');
});
