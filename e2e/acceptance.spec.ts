import { expect, test } from './support/test.js';

const FIVE_DAYS = ['2027-03-11', '2027-03-15'];

test.describe('with the demo command and real accounts', () => {
  test.use({ backend: 'demo' });

  test('checks 1 to 7: a leave is applied for, deleted, rejected, approved and cancelled', async ({
    phone: asha,
    otherPhone: officer,
  }) => {
    test.slow();
    async function apply() {
      await asha.goHome();
      await asha.fillLeave('Earned', FIVE_DAYS);
      await asha.tap('Submit');
      await asha.reads('Earned Leave Pending 11–15 Mar 2027 5 days');
    }
    async function review() {
      await officer.goHome();
      await officer.tap(/^Pending approvals/, /^Asha Verma 100001 .* Earned Leave .* 11–15 Mar 2027 5 days/);
    }
    async function lookAgain() {
      await asha.setHidden(true);
      await asha.setHidden(false);
    }

    await test.step('1. Balance shown', async () => {
      await asha.signIn('100001');
      await asha.hasBalance('Earned', [30, 0, 0, 30]);
    });

    await test.step('2. Leave applied', async () => {
      await apply();
      await asha.isOn('My Leave');
      await asha.hasBalance('Earned', [30, 0, 5, 25]);
      await officer.signIn('100002');
      await review();
    });

    await test.step('3. Insufficient balance', async () => {
      await asha.goHome();
      await asha.fillLeave('Earned', ['2027-04-01', '2027-04-26']);
      const refused = asha.page.waitForResponse((reply) => reply.status() === 422);
      await asha.tap('Submit');
      await refused;
      await expect(asha.text('Insufficient balance: 25 days available.')).toBeInViewport();
      await asha.tap('Discard draft', 'Discard');
      await asha.hasBalance('Earned', [30, 0, 5, 25]);
    });

    await test.step('4. Pending deleted', async () => {
      await asha.goHome();
      await asha.tap(/^My Leave/, /^Earned Leave Pending/, 'Delete');
      await asha.sees('5 days return to your balance.');
      await asha.tap('Delete');
      await asha.sees('No leave applications yet');
      await asha.hasBalance('Earned', [30, 0, 0, 30]);
    });

    await test.step('6. Rejection needs remarks', async () => {
      await apply();
      await officer.page.reload();
      await review();
      await officer.tap(officer.radio('Reject'), 'Confirm');
      await officer.sees('Say why you are rejecting this application.');
      await officer.field('Remarks').fill('Audit week');
      await officer.tap('Confirm');
      await officer.isOn('Approvals');
      await lookAgain();
      await asha.reads('Earned Leave Rejected 11–15 Mar 2027 5 days Audit week');
      await asha.tap('Close');
      await asha.hasBalance('Earned', [30, 0, 0, 30]);
    });

    await test.step('5. Approved', async () => {
      await apply();
      await review();
      await officer.tap(officer.radio('Approve'), 'Confirm');
      await officer.isOn('Approvals');
      await lookAgain();
      await asha.sees('Your leave was approved');
      await asha.reads('Earned Leave Approved 11–15 Mar 2027');
      await asha.tap('Close');
      await asha.hasBalance('Earned', [30, 5, 0, 25]);
    });

    await test.step('7. Approved leave cancelled', async () => {
      await asha.goHome();
      await asha.tap(/^My Leave/, /^Earned Leave Approved/, 'Cancel leave');
      await asha.sees('5 days return to your balance (11–15 Mar 2027).');
      await asha.field('Reason for cancelling').fill('The wedding is postponed');
      await asha.tap('Cancel leave');
      await asha.reads('Earned Leave Cancelled Dates 11–15 Mar 2027 Length 5 days Days restored 5');
      await expect(asha.button(/^(Delete|Cancel leave)$/)).toHaveCount(0);
      await asha.hasBalance('Earned', [30, 0, 0, 30]);
    });
  });

  test('check 8: a tour over approved leave is refused, naming the leave', async ({ phone }) => {
    await phone.signIn('100003');
    await phone.fillTour('Kufri', ['2027-03-25', '2027-03-27']);
    const refused = phone.page.waitForResponse((reply) => reply.status() === 422);
    await phone.tap('Submit');
    await refused;
    await expect(
      phone.text('These dates overlap your approved leave (Earned Leave, 22–26 Mar 2027).'),
    ).toBeInViewport();
  });

  test('check 9: an officer sees only what their own staff have sent', async ({ phone, office }) => {
    expect(await office.leaveOf('100004')).toContainEqual(expect.objectContaining({ status: 'pending' }));
    await phone.signIn('100002');
    await phone.tap(/^Pending approvals/);
    await phone.sees('Sunita Sharma', 'देवेन्द्र सिंह ठाकुर');
    await phone.seesNo('Imran Qureshi');
  });

  test('check 10: a section with no entries says so', async ({ phone }) => {
    await phone.signIn('100001');
    await phone.tap(/^Service Book/, phone.tab('Training (0)'));
    await phone.sees('No records in this section.');
  });

  test('check 11: in airplane mode the book is readable and Submit is off', async ({ phone, context }) => {
    await phone.signIn('100003');
    await phone.tap(/^Service Book/);
    await phone.sees('Late Shri Hari Ram Sharma');
    await context.setOffline(true);
    await phone.sees('Offline. Showing records from');
    await phone.tap(phone.tab(/^Family/));
    await phone.sees('Vinod Kumar Sharma');
    await phone.goHome();
    await phone.fillLeave('Casual', ['2027-03-12']);
    await expect(phone.button('Submit')).toBeDisabled();
    await phone.sees('Connect to the internet to do this.');
  });
});
