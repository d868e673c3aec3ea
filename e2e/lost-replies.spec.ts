import type { Office } from './support/office.js';
import type { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';
import { holdNextWrite, loseNextReply, prepare, type Team, TYPED } from './support/writes.js';

const DOUBT = 'We could not confirm';
const EDITED = 'On second thoughts';

async function tapAndLoseReply(phone: Phone, button: string) {
  const line = await loseNextReply(phone);
  await phone.tap(button);
  await phone.sees(DOUBT);
  await phone.settled();
  return line;
}

/** Something is done elsewhere to the one application that the phone has filed. */
async function meanwhile(office: Office, { employee, officer }: Team, action: string) {
  const [{ id, version }] = await office.leaveOf(employee);
  if (action === 'delete')
    return office.call(employee, 'DELETE', `/leave-applications/${id}?version=${version}`);
  return office.call(officer, 'POST', `/approvals/${id}/decision`, {
    version,
    decision: action,
    remarks: 'Noted',
  });
}

/** Files 15–19 March unknowingly, then retries with 24 March on the form. */
async function retryWithOtherDates(phone: Phone) {
  const line = await tapAndLoseReply(phone, 'Submit');
  await phone.pickDates('2027-03-24');
  await line.mend();
  await phone.tap('Retry');
  await phone.seesUncovered('Your earlier try had gone through');
  await phone.reads('Earned Leave Pending');
  await phone.seesUncovered('15–19 Mar 2027');
}

for (const [name, stored] of [
  ['submit', 'reason'],
  ['cancel', 'cancelReason'],
  ['decide', 'remarks'],
] as const) {
  test(`after a ${name} that never arrived, Retry sends the text as edited`, async ({ office, phone }) => {
    const write = await prepare(name, office, phone);
    await office.fault('500', write.path);
    await phone.tap(write.button);
    await phone.sees(DOUBT);
    await phone.field(write.field!).fill(EDITED);
    await phone.tap('Retry');
    await write.isDone();
    expect(await office.leaveOf(write.employee)).toMatchObject([{ [stored]: EDITED }]);
  });

  if (name === 'submit') continue;
  test(`after a ${name} that did arrive, the edited text is shown as not sent`, async ({ office, phone }) => {
    const write = await prepare(name, office, phone);
    const line = await tapAndLoseReply(phone, write.button);
    await phone.field(write.field!).fill(EDITED);
    await line.mend();
    await phone.tap('Retry');
    await phone.sees('Your earlier try had gone through', `: ${TYPED}`);
    await phone.settled();
    await phone.page.reload();
    await phone.seesUncovered(`Not sent: ${EDITED}`);
    await phone.tap('Discard my changes');
    await phone.seesNo(EDITED);
    expect(await office.leaveOf(write.employee)).toMatchObject([{ [stored]: TYPED }]);
  });
}

test("a tour's corrected cost is the one that is filed", async ({ office, phone }) => {
  const { employee } = await office.team();
  await phone.signIn(employee);
  await phone.fillTour('Rohru', ['2027-03-15']);
  await phone.field(/^Estimated cost/).fill('1200');
  (await holdNextWrite(phone))('fails');
  await phone.tap('Submit');
  await phone.sees(DOUBT);
  await phone.field(/^Estimated cost/).fill('12,000');
  await phone.tap('Retry');
  await phone.sees('Sent to Kavita Negi: Tour to Rohru');
  expect((await office.call(employee, 'GET', '/tour-applications')).items).toMatchObject([
    { estimatedCost: 12000 },
  ]);
});

for (const [choice, filed] of [
  ['Delete it and use my changes', ['2027-03-24']],
  ['Use my changes for a new application', ['2027-03-24', '2027-03-15']],
] as const) {
  test(`when the first dates were filed, “${choice}” leaves the new ones to submit`, async ({
    office,
    phone,
  }) => {
    const { employee } = await prepare('submit', office, phone);
    await retryWithOtherDates(phone);
    await phone.tap(choice);
    await phone.sees('This form has not been sent.');
    await phone.tap('Submit');
    await phone.sees('Sent to Kavita Negi: Earned Leave, 24 Mar 2027.');
    expect((await office.leaveOf(employee)).map(({ fromDate }) => fromDate)).toEqual(filed);
  });
}

test('the question about an earlier try waits on Home until it is answered', async ({ office, phone }) => {
  await prepare('submit', office, phone);
  await retryWithOtherDates(phone);
  await phone.tap('Decide later');
  await expect(phone.button('Submit')).toHaveCount(0);
  await phone.tap('Back', 'View', 'Discard my changes');
  await phone.isOn('My Leave');
  await phone.hasBalance('Earned', [30, 0, 5, 25]);
  await phone.tap('Back', 'Apply for leave');
  await expect(phone.field('Reason')).toHaveValue('');
});

for (const [action, told] of [
  ['approve', 'Status now: Approved.'],
  ['reject', 'Status now: Rejected.'],
  ['delete', 'It has since been deleted.'],
]) {
  test(`a doubt ends by itself after ${action} elsewhere, and the next application is filed`, async ({
    office,
    phone,
  }) => {
    const team = await prepare('submit', office, phone);
    const line = await tapAndLoseReply(phone, 'Submit');
    await phone.tap('Back');
    await phone.sees('We could not confirm that your leave application was sent.');
    await meanwhile(office, team, action);
    await line.mend();
    await phone.tap('Refresh');
    await phone.sees('Your leave application had gone through.', told);
    await phone.seesNo(DOUBT, 'Sent to');

    await phone.fillLeave('Casual', ['2027-03-24']);
    await phone.tap('Submit');
    await phone.sees('Sent to Kavita Negi: Casual Leave, 24 Mar 2027.');
  });
}

test('Retry reports the application as it now stands, not as it was first answered', async ({
  office,
  phone,
}) => {
  const team = await prepare('submit', office, phone);
  const line = await tapAndLoseReply(phone, 'Submit');
  await meanwhile(office, team, 'reject');
  await line.mend();
  await phone.tap('Retry');
  await phone.reads('Earned Leave Rejected');
  await phone.seesNo('Sent to');
});

test('after an approval fails, the officer may reject instead', async ({ office, phone }) => {
  const write = await prepare('decide', office, phone);
  await office.fault('500', write.path);
  await phone.tap(phone.radio('Approve'), 'Confirm');
  await phone.sees(DOUBT);
  await phone.settled();
  await phone.page.reload();
  await phone.tap(phone.radio('Reject'), 'Retry');
  await write.isDone();
});

test('a decision that fails after Back is told, and marked on its row and on Home', async ({
  office,
  phone,
}) => {
  const write = await prepare('decide', office, phone);
  const release = await holdNextWrite(phone);
  await phone.tap('Confirm', 'Back');
  await expect(phone.button(/^Meera Thakur/)).toContainText('Sending your decision…');
  release('fails');
  await expect(phone.page.getByRole('alert').first()).toContainText(`${DOUBT} that your decision was sent.`);
  await expect(phone.button(/^Meera Thakur/)).toContainText(DOUBT);
  await phone.tap('Back', 'View', 'Retry');
  await write.isDone();
});

test('word of a doubt is withdrawn when the doubt is given up', async ({ office, phone }) => {
  await prepare('decide', office, phone);
  const release = await holdNextWrite(phone);
  await phone.tap('Confirm', 'Back');
  await phone.sees('Sending your decision…');
  release('fails');
  await expect(phone.page.getByRole('alert').first()).toContainText(DOUBT);
  await phone.tap(/^Meera Thakur/, 'Do not try again');
  await phone.seesNo(DOUBT);
});

test('a failed cancellation can be tried again or given up from its record', async ({ office, phone }) => {
  const write = await prepare('cancel', office, phone);
  await office.fault('500', write.path);
  await phone.tap('Cancel leave');
  await phone.sees(DOUBT);
  await phone.tap('Keep leave');
  await phone.seesUncovered(`${DOUBT} that your cancellation was sent.`);
  await phone.tap('Retry');
  await write.isUndone();
  await phone.tap('Keep leave', 'Do not try again');
  await phone.goHome();
  await phone.seesNo(DOUBT);
});

test('the form is still while it is being sent', async ({ office, phone }) => {
  const write = await prepare('submit', office, phone);
  const release = await holdNextWrite(phone);
  await phone.tap('Submit');
  await expect(phone.field('Reason')).not.toBeEditable();
  await expect(phone.select('Leave type')).toBeDisabled();
  await expect(phone.button(/^Dates: /)).toBeDisabled();
  release('fails');
  await expect(phone.field('Reason')).toBeEditable();
  await write.isUndone();
});

test('a message covers nothing, and is gone from the next Review', async ({ office, phone }) => {
  const { employee, officer } = await office.team();
  for (const day of [15, 16]) await office.leave(employee, `2027-03-${day}`);
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /15 Mar 2027/, phone.radio('Approve'), 'Confirm');
  await phone.isOn('Approvals');
  const message = (await phone.page.getByRole('alert').boundingBox())!;
  const tabs = (await phone.page.getByRole('tablist').boundingBox())!;
  expect(message.y + message.height).toBeLessThanOrEqual(tabs.y);
  await phone.tap(/16 Mar 2027/);
  await phone.seesNo('Approved: ');
});
