import { describe, expect } from 'vitest';
import type { Phone } from './support/phone';
import { isDisabled } from './support/screen';
import { PLATFORMS, testOn } from './support/test';

/** From Home, and back to it. */
async function hasEarnedLeave(phone: Phone, { used = 0, pending = 0, available }) {
  await phone.tap(/^Leave Balance/);
  await phone.control(
    new RegExp(`^Earned Leave.* 30 Opening ${used} Used ${pending} Pending ${available} Available`),
  );
  await phone.goHome();
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const test = testOn(platform);

  test('shows a balance, reserves from it, refuses too much, and releases what is deleted', async ({
    phone,
    otherPhone,
    office,
  }) => {
    const { employee, officer } = await office.team();
    await phone.signIn(employee);
    await hasEarnedLeave(phone, { available: 30 });

    await phone.fillEarnedLeave('15 Mar 2027', '19 Mar 2027');
    await phone.tap('Submit');
    await phone.control(/^Earned Leave Pending 15–19 Mar 2027/);
    await phone.goHome();
    await hasEarnedLeave(phone, { pending: 5, available: 25 });
    await otherPhone.signIn(officer);
    await otherPhone.tap(/^Pending approvals \(1\)/, /^Meera Thakur.*15–19 Mar 2027/);
    await otherPhone.sees('Review', 'सेब की फ़सल 🍎');

    await phone.tap(/^Earned Leave/, /^Dates: /, 'Next month', /^1 Apr 2027/, /^26 Apr 2027/, 'Done');
    await phone.type('Reason', 'Building a house');
    await phone.tap('Submit');
    await phone.sees('Insufficient balance: 25 days available.');
    expect(await office.leaveOf(employee)).toHaveLength(1);

    await phone.goHome();
    await phone.tap(/^My Leave/, /^Earned Leave Pending/, 'Delete');
    await phone.sees('Delete this application?');
    await phone.tap('Delete');
    await phone.sees('No leave applications yet');
    await phone.goHome();
    await hasEarnedLeave(phone, { available: 30 });
  });

  test('approves without remarks, tells the employee, and restores what is cancelled', async ({
    phone,
    otherPhone,
    office,
  }) => {
    const { employee, officer } = await office.team();
    await office.leave(employee, '2027-03-11', '2027-03-15');
    await phone.signIn(employee);
    await otherPhone.signIn(officer);
    await otherPhone.tap(/^Pending approvals/, /^Meera Thakur/, 'Approve', 'Confirm');
    await otherPhone.control('Leave (0)');

    await phone.leaveAndReturn();
    await phone.eventually(() =>
      expect(phone.device.tray).toMatchObject([
        { banner: true, request: { content: { title: 'Your leave was approved' } } },
      ]),
    );
    await hasEarnedLeave(phone, { used: 5, available: 25 });

    await phone.tap(/^My Leave/, /^Earned Leave Approved/, 'Cancel leave');
    await phone.type(/^Reason/, 'The wedding was put off');
    await phone.tap('Cancel leave');
    await phone.sees('Cancelled', '5 days restored');
    expect(phone.words).not.toContain('Delete');
    await phone.goHome();
    await hasEarnedLeave(phone, { available: 30 });
  });

  test("lists only an officer's own staff, and rejects only with remarks", async ({
    phone,
    otherPhone,
    office,
  }) => {
    const { employee, officer } = await office.team();
    const stranger = await office.hire('Anil Verma', { officer: await office.hire('Another Officer') });
    await office.leave(employee, '2027-03-15', '2027-03-19');
    await office.leave(stranger, '2027-03-15', '2027-03-19');
    await phone.signIn(officer);
    await phone.tap(/^Pending approvals \(1\)/);
    await phone.sees('Meera Thakur');
    expect(phone.words).not.toContain('Anil Verma');

    await phone.tap(/^Meera Thakur/, 'Reject', 'Confirm');
    await phone.sees('Say why you are rejecting this application.');
    expect(await office.leaveOf(employee)).toMatchObject([{ status: 'pending' }]);
    await phone.type(/^Remarks/, 'The audit is that week');
    await phone.tap('Confirm');
    await phone.control('Leave (0)');
    await otherPhone.signIn(employee);
    await hasEarnedLeave(otherPhone, { available: 30 });
  });

  test('refuses a tour during approved leave, and names the leave', async ({ phone, office }) => {
    const { employee } = await office.team();
    await office.approve(office.leave(employee, '2027-03-10', '2027-03-12'));
    await phone.signIn(employee);
    await phone.fillTour('11 Mar 2027', '13 Mar 2027');
    await phone.choose('Mode of travel', 'Road');
    await phone.tap('Submit');
    await phone.sees('These dates overlap your approved leave (Earned Leave, 10–12 Mar 2027).');
    expect((await office.call(employee, 'GET', '/tour-applications')).items).toEqual([]);
  });

  test('says so of an empty section of the book', async ({ phone, office }) => {
    await phone.signIn((await office.team()).employee);
    await phone.tap(/^Service Book/, /^Training/);
    await phone.sees('No records in this section.');
  });

  test('shows the book in airplane mode, and will not submit until back on the network', async ({
    phone,
  }) => {
    await phone.signIn('100003');
    phone.setAirplaneMode(true);
    await phone.tap(/^Service Book/);
    await phone.sees('Offline', 'Late Shri Hari Ram Sharma');
    await phone.goHome();
    await phone.tap('Apply for leave');
    await phone.sees('Connect to the internet to do this.');
    expect(isDisabled(await phone.control('Submit'))).toBe(true);

    phone.setAirplaneMode(false);
    await phone.eventually(async () => expect(isDisabled(await phone.control('Submit'))).toBe(false));
  });
});
