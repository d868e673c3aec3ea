import { balancesFrom, checkSubmission, partOf } from '@employee-records/core';
import { explain } from '../src/screens/applications/explain';
import { startStrings } from '../src/strings';
import { cancelledText, chargeLines, debitedText, givingUpLines } from '../src/strings/days';
import { refusalText } from '../src/strings/format';

startStrings('en');

const typeOf = (code, name, more = {}) => ({
  ...{ code, name, needsBalance: true, chargedTo: null, chargeRate: 1, countsHolidays: true, offered: true },
  ...{ carriesForward: false, carryingSaid: true, carryLimit: null, maxDaysPerApplication: null, ...more },
});
const casual = typeOf('CL', 'Casual Leave');
const halfPay = typeOf('HPL', 'Half Pay Leave');
const commuted = typeOf('COM', 'Commuted Leave', { chargedTo: 'HPL', chargeRate: 2 });
const maternity = typeOf('MAT', 'Maternity Leave', { needsBalance: false });

function holding(type, opening, { pending = 0, thisYear = 2027 } = {}) {
  const openings = [{ year: 2027, opening, asOn: '2027-01-01', approvedBefore: null }];
  const usage = [{ year: 2027, used: 0, usedFromJuly: 0, pending, pendingFromJuly: pending }];
  return balancesFrom(type, { openings, credits: [], usage }, thisYear);
}

const leaveOf = (type, fromDate, toDate, status) => ({
  ...{ kind: 'leave', leaveTypeCode: type.code, leaveTypeName: type.name, fromDate, toDate, status },
  chargedTo: type.needsBalance ? (type.chargedTo ?? type.code) : null,
  chargeRate: type.chargeRate,
  restoredFrom: null,
});
const cancelled = (leave, daysRestored) => ({
  ...leave,
  status: 'cancelled',
  restoredFrom: leave.fromDate,
  daysRestored,
});

test('cancelling leave that needs no balance says the same before and after', () => {
  const leave = leaveOf(maternity, '2027-03-15', '2027-09-10', 'approved');
  expect(givingUpLines(leave, leave, [], 2027)).toEqual([
    '180 days will be cancelled (15 Mar – 10 Sep 2027); no balance changes.',
  ]);
  expect(chargeLines(cancelled(leave, 180), [])).toEqual(['180 days cancelled; no balance changes']);
});

test('commuted leave gives its length and the days of its balance apart', () => {
  const [leave, balances] = [leaveOf(commuted, '2027-03-15', '2027-03-20', 'approved'), holding(halfPay, 21)];
  expect(debitedText(leave, balances)).toBe('12 days of Half Pay Leave');
  expect(cancelledText(cancelled(leave, 6), balances)).toBe(
    '6 days cancelled; 12 returned to Half Pay Leave',
  );
  expect(givingUpLines(leave, partOf(leave, { fromDate: '2027-03-19' }), balances, 2027)[0]).toBe(
    '2 days will be cancelled (19–20 Mar 2027); 4 return to Half Pay Leave.',
  );
});

test('too much commuted leave is told what the half-pay days cover', () => {
  const facts = { today: '2027-03-10', hasOfficer: true, bookings: [] };
  const leave = { type: commuted, balances: holding(halfPay, 21), holidays: [] };
  const refusal = checkSubmission({ fromDate: '2027-03-15', toDate: '2027-03-25' }, { ...facts, leave });
  expect([refusalText(refusal), explain(refusal, { ...facts, leave }).detail]).toEqual([
    'Insufficient balance: 10 days available.',
    '21 days of Half Pay Leave cover 10 days of this leave.',
  ]);
});

test("deleting December's leave in January says which days have lapsed", () => {
  const leave = leaveOf(casual, '2027-12-29', '2027-12-30', 'pending');
  const said = (type, thisYear) =>
    givingUpLines(leave, leave, holding(type, 8, { pending: 2, thisYear }), thisYear);
  expect(said(casual, 2027)[0]).toBe('2 days return to your balance.');
  expect(said(casual, 2028)[0]).toBe('These 2 days have lapsed, so you cannot use them again.');
  expect(said({ ...casual, carryingSaid: false }, 2028)[0]).toBe('These 2 days stay unused in a past year.');
  expect(said({ ...casual, carriesForward: true, carryLimit: 7 }, 2028).at(-1)).toBe(
    '1 of them has lapsed, and cannot be used again.',
  );
});
