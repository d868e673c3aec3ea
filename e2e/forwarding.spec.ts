import { printed } from './support/printing.js';
import { expect, test } from './support/test.js';
import { loseNextReply } from './support/writes.js';

test('maternity leave goes from application through forwarding to the slip, with one reply lost', async ({
  office,
  phone,
  otherPhone,
}) => {
  const director = await office.hire('Sunita Rana', { designation: 'Block Education Officer' });
  const head = await office.hire('Kavita Negi', { officer: director, designation: 'Head Teacher' });
  const teacher = await office.hire('Meera Thakur', { officer: head });

  await phone.signIn(teacher);
  await phone.fillLeave('Earned', ['2027-03-15', '2027-09-10'], 'Expecting a child');
  await phone.select('Leave type').selectOption({ label: 'Maternity Leave · needs no balance' });
  await phone.tap('Submit');
  await phone.sees('With Kavita Negi since 10 Mar 2027');

  await otherPhone.signIn(head);
  await otherPhone.tap(/^Pending approvals/, /Meera Thakur/, 'Forward to Sunita Rana', 'Close', 'Confirm');
  await otherPhone.sees('Choose Approve or Reject.');
  await otherPhone.tap('Forward to Sunita Rana');
  await otherPhone.field(/^Remarks/).fill('Recommended. Beyond my powers.');
  await otherPhone.settled();
  const { mend } = await loseNextReply(otherPhone);
  await otherPhone.tap('Forward');
  await otherPhone.sees('We could not confirm');
  await mend();
  await otherPhone.setHidden(true);
  await otherPhone.setHidden(false);
  await otherPhone.sees('Forwarded to Sunita Rana: Maternity Leave', 'Nothing is waiting for you');
  expect(await office.leaveOf(teacher)).toMatchObject([{ status: 'pending', version: 2, forwards: [{}] }]);
  await otherPhone.tap(otherPhone.radio('Forwarded'), /Meera Thakur.*With Sunita Rana since/);
  await otherPhone.sees('Waiting for Sunita Rana');
  await expect(otherPhone.button('Confirm')).toHaveCount(0);
  await otherPhone.signOut();
  await phone.tap('Refresh');
  await phone.sees('Your application was forwarded to Sunita Rana', 'With Sunita Rana since');

  await otherPhone.signIn(director);
  await otherPhone.tap(/^Pending approvals \(1\)/, /Meera Thakur.*Forwarded by Kavita Negi/);
  await otherPhone.sees('Remarks: Recommended. Beyond my powers.');
  await expect(otherPhone.button(/^Forward/)).toHaveCount(0);
  await otherPhone.tap(otherPhone.radio('Approve'), 'Confirm');
  await otherPhone.sees('Approved: Maternity Leave');

  await phone.tap('Refresh', /^Maternity Leave Approved/);
  await phone.sees(
    'Forwarded by Kavita Negi to Sunita Rana',
    'Remarks: Recommended.',
    'Approved by Sunita Rana',
  );
  const slip = await printed(phone.page, () => phone.tap('Print sanction slip'));
  expect(slip.pages).toBe(1);
  expect(slip.text).toContain(
    'Days 180 days Prefixed, not charged 13 Mar 2027 (Second Saturday), 14 Mar 2027 (Sunday) ' +
      'Suffixed, not charged 11 Sep 2027 (Second Saturday), 12 Sep 2027 (Sunday) ' +
      'Forwarded by Kavita Negi, Head Teacher Forwarded on 10 Mar 2027',
  );
  expect(slip.text).toContain(
    'Recommended. Beyond my powers. Approved by Sunita Rana, Block Education Officer',
  );
  expect(slip.text).not.toContain('Expecting a child');
});
