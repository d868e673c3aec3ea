import { clippedText } from './support/inspect.js';
import { viewedAs } from './support/languages.js';
import { expect, test } from './support/test.js';

test('Extend opens on the next free working day, and keeps it as the first', async ({ office, phone }) => {
  await office.load([
    { code: 'SCL', name: 'Special Casual Leave', allows_half_day: 'no', counts_holidays: 'no' },
  ]);
  await office.load([{ date: '2027-03-25', name: 'Nalwari Fair', name_hi: 'नलवाड़ी मेला' }]);
  const { employee } = await office.team({ 'SCL 2027': 12 });
  await office.approve(office.leave(employee, '2027-03-19', '2027-03-20', { leaveTypeCode: 'SCL' }));
  await office.leave(employee, '2027-03-22', '2027-03-23', { leaveTypeCode: 'SCL' });
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /^Special Casual Leave Approved/, 'Extend');
  await phone.reads('24 Mar 2027 Extends Special Casual Leave, 19–20 Mar 2027. 1 day');

  await phone.tap(/^Dates: /, phone.checkbox(/^31 Mar 2027/), phone.checkbox(/^27 Mar 2027/));
  await phone.sees('24–27 Mar 2027', 'Tap the new last day.');
  await viewedAs(phone.page, { language: 'hi' }, () => phone.sees('25: नलवाड़ी मेला'));
  await phone.tap('Done');
  await phone.sees('Extends Special Casual Leave');

  await office.fault('500', '/leave-applications');
  await phone.tap('Submit');
  await phone.sees('We could not confirm');
  await phone.pickDates('2027-03-24');
  await phone.reads('1 day 7 left after this');

  await viewedAs(phone.page, { doubled: true }, async () => {
    await phone.sees('Special Casual Leave · 8 available');
    expect(await clippedText(phone.page)).toEqual([]);
  });
});
