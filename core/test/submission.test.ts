import fc from 'fast-check';
import { expect, test } from 'vitest';
import { balancesFrom, bookingsOf, chargesByYear, checkSubmission, plusDays, toProblem } from '../src';
import { approvedLeave, earned, pendingLeave, step, TODAY } from './support';

const casual = { ...earned, allowsHalfDay: true, maxDaysPerApplication: 5 };

function refusalOf(
  fromDate,
  toDate,
  {
    halfDay = false,
    type = earned,
    days = { 2027: 25 },
    held = [],
    credits = [],
    hasOfficer = true,
  }: any = {},
) {
  const openings = Object.entries(days).map(([year, opening]) => ({
    year: Number(year),
    opening,
    asOn: `${year}-01-01`,
    approvedBefore: null,
  }));
  const leave = {
    type,
    balances: balancesFrom(type, { openings, credits, usage: [] }, 2027),
    holidays: [],
  };
  const facts = { today: TODAY, hasOfficer, bookings: bookingsOf(held, { name: 'Meera' }), leave };
  const refusal = checkSubmission({ fromDate, toDate, halfDay }, facts);
  return refusal && toProblem(refusal);
}

test('the whole balance can be taken, and not a day more', () => {
  expect(refusalOf('2027-04-01', '2027-04-25')).toBeNull();
  expect(refusalOf('2027-04-01', '2027-04-26').detail).toBe('Insufficient balance: 25 days available.');
});

test('a negative or missing balance is reported as 0, for the earliest year that falls short', () => {
  expect(refusalOf('2027-12-30', '2028-01-02', { days: { 2027: -3 } })).toMatchObject({
    available: 0,
    year: 2027,
  });
  expect(refusalOf('2027-12-30', '2028-01-02')).toMatchObject({ available: 0, year: 2028 });
});

test("a shortfall before July mentions July's credit only once there is one", () => {
  const type = { ...earned, carriesForward: true, carryLimit: 300, credited: 'half-yearly' };
  const inJune = (credits) => refusalOf('2027-06-01', '2027-06-30', { type, credits });
  expect(inJune([])).not.toHaveProperty('untilJune');
  expect(inJune([{ date: '2027-07-01', days: 15 }])).toMatchObject({ available: 25, untilJune: true });
});

test('30 days back passes, and 31 names the earliest date', () => {
  expect(refusalOf('2027-02-08', '2027-02-08')).toBeNull();
  expect(refusalOf('2027-02-07', '2027-02-08').fields).toEqual({
    fromDate: 'The first day cannot be earlier than 8 Feb 2027.',
  });
});

test('the checks report in order', () => {
  const held = [pendingLeave('2027-03-20', '2027-03-20').application];
  const wrong = { halfDay: true, type: casual, hasOfficer: false, days: {}, held };
  const codes = [
    refusalOf('2027-03-20', '2032-03-11', wrong).faults.toDate,
    refusalOf('2027-03-20', '2027-03-26', wrong).faults.halfDay,
    refusalOf('2027-03-20', '2027-03-26', { ...wrong, halfDay: false }),
    refusalOf('2027-03-20', '2027-03-20', wrong),
    refusalOf('2027-03-20', '2027-03-20', { ...wrong, hasOfficer: true }),
    refusalOf('2027-03-20', '2027-03-20', { ...wrong, hasOfficer: true, days: { 2027: 0.5 } }),
  ].map(({ code }) => code);
  expect(codes).toEqual([
    'too-late',
    'half-day-spans-dates',
    'exceeds-maximum',
    'no-reporting-officer',
    'insufficient-balance',
    'overlap',
  ]);
});

test('an overlap names the earliest conflict, and rejected dates are free', () => {
  const rejected = step(pendingLeave('2027-03-15', '2027-03-16').application, 'reject').application;
  const held = [
    pendingLeave('2027-03-25', '2027-03-25').application,
    approvedLeave('2027-03-22', '2027-03-23'),
    rejected,
  ];
  expect(refusalOf('2027-03-15', '2027-03-16', { held })).toBeNull();
  expect(refusalOf('2027-03-23', '2027-03-25', { held }).detail).toBe(
    'These dates overlap your approved leave (Earned Leave, 22–23 Mar 2027).',
  );
});

test('days taken before a cancellation stay blocked, and the restored days are free', () => {
  const held = [step(approvedLeave('2027-03-08', '2027-03-12'), 'cancel').application];
  expect(refusalOf('2027-03-09', '2027-03-10', { held }).code).toBe('overlap');
  expect(refusalOf('2027-03-10', '2027-03-12', { held })).toBeNull();
});

test('the split by year equals a count of the dates one by one', () => {
  const property = fc.property(fc.nat(1500), fc.nat(800), (start, extra) => {
    const dates = Array.from({ length: extra + 1 }, (_, day) => new Date(Date.UTC(2027, 0, 1 + start + day)));
    const years = [...new Set(dates.map((date) => date.getUTCFullYear()))];
    const fromDate = plusDays('2027-01-01', start);
    expect(chargesByYear({ fromDate, toDate: plusDays(fromDate, extra) })).toEqual(
      years.map((year) => ({
        year,
        tenths: 10 * dates.filter((date) => date.getUTCFullYear() === year).length,
      })),
    );
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});
