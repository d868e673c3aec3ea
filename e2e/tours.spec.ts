import { expect, test } from './support/test.js';

test('a tour is applied for, approved and cancelled, and touches no balance', async ({
  office,
  phone,
  otherPhone,
}) => {
  const { employee, officer } = await office.team();
  await phone.signIn(employee);
  await phone.fillTour('नालदेहरा', ['2027-03-15', '2027-03-17']);
  await phone.field('Estimated cost in rupees (optional)').fill('12.5');
  await phone.tap('Submit');
  await phone.sees('Give whole rupees, from 0 to 1,00,00,000.');
  await phone.field('Estimated cost in rupees (optional)').fill('1,25,000');
  await phone.tap('Submit');
  await phone.reads('Tour to नालदेहरा Pending 15–17 Mar 2027 3 days');
  await phone.goHome();
  await expect(phone.button('My Tours 1 pending')).toBeVisible();

  await otherPhone.signIn(officer);
  await otherPhone.tap(/^Pending approvals \(1\) 0 leave, 1 tour/, /Meera Thakur .* Tour to नालदेहरा/);
  await otherPhone.reads(
    'Purpose Inspection of works Mode of travel Official vehicle Estimated cost ₹1,25,000',
  );
  await otherPhone.tap(otherPhone.radio('Approve'), 'Confirm');
  await expect(otherPhone.tab('Tour (0)')).toBeVisible();

  await phone.tap(/^My Tours/, /^Tour to नालदेहरा Approved/, 'Cancel tour');
  await phone.field('Reason for cancelling').fill('Road closed');
  await phone.tap('Cancel tour');
  await phone.sees('Tour cancelled.', 'Reason: Road closed');
  await phone.hasBalance('Earned', [30, 0, 0, 30]);
});

test('a pending tour blocks leave until it is deleted', async ({ office, phone }) => {
  const { employee } = await office.team();
  await office.tour(employee, '2027-03-15', '2027-03-17');
  await phone.signIn(employee);
  await phone.fillLeave('Earned', ['2027-03-17']);
  await phone.tap('Submit');
  await phone.sees('These dates overlap your pending tour (Shimla, 15–17 Mar 2027).');
  await phone.settled();
  await phone.tap('View that application', 'Delete', 'Delete');
  await phone.isOn('Apply Leave');
  await phone.seesNo('These dates overlap');
  await phone.tap('Submit');
  await phone.reads('Earned Leave Pending 17 Mar 2027');
});

test("a rejected tour shows the officer's remarks, and can be applied for again", async ({
  office,
  phone,
}) => {
  const { employee, officer } = await office.team();
  await office.tour(employee, '2027-03-15');
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /Meera Thakur/, phone.radio('Reject'));
  await phone.field('Remarks').fill('Join by video');
  await phone.tap('Confirm');
  await phone.isOn('Approvals');
  await phone.signOut();
  await phone.signIn(employee);
  await phone.tap(/^My Tours None pending/, /^Tour to Shimla Rejected/);
  await phone.sees('Rejected by Kavita Negi', 'Remarks: Join by video');
  await phone.seesNo('Estimated cost');
  await phone.tap('Apply again', 'Submit');
  await phone.reads('Tour to Shimla Pending 15 Mar 2027');
});
