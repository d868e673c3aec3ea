import { describe, expect, test } from 'vitest';
import {
  aboveLimitInJune,
  balanceIn,
  lapsingIfGivenBack,
  shortfallOf,
  statementOf,
  yearsAfter,
} from '../src';
import { book, halfYearly } from './account-book';

describe('half-years, with a limit of 300 and 2027 stated at 315', () => {
  const atCeiling = () => book().state(2027, 315);
  const credited = () => atCeiling().credit('2027-07-01', 15);

  test("July's credit replaces what lapses on 30 June", () => {
    expect(credited().balance(2027)).toMatchObject({
      opening: 315,
      available: 315,
      firstHalf: { available: 315, limit: 300, lapsed: 15 },
    });
  });

  test('September leave comes out of what July left', () => {
    const account = credited().approve('2027-09-01', '2027-09-20').credit('2028-01-01', 15);
    expect([account.available(2027), account.available(2028)]).toEqual([295, 310]);
  });

  test.each([
    ['2027-06-21', '2027-06-25', 315],
    ['2027-06-01', '2027-06-20', 310],
    ['2027-06-26', '2027-07-05', 310],
  ])(
    'leave from %s to %s first spends the days that would lapse, and leaves %i',
    (fromDate, toDate, left) => {
      expect(yearsAfter({ fromDate, toDate }, credited().balances())).toMatchObject([{ left: left * 10 }]);
      expect(credited().approve(fromDate, toDate).available(2027)).toBe(left);
    },
  );

  test('nothing lapses until July has a credit, and a deduction is none', () => {
    expect([atCeiling().available(2027), atCeiling().available(2028)]).toEqual([315, 300]);
    expect(atCeiling().credit('2027-09-10', -10).available(2027)).toBe(305);
  });

  test('a figure as on a day after 1 July is not split', () => {
    expect(book().state(2027, 315, '2027-09-06').credit('2027-10-01', 2).available(2027)).toBe(317);
    expect(book().state(2027, 315, '2027-07-01').credit('2027-07-01', 15).available(2027)).toBe(315);
  });

  test('a type that is yearly, or not said, counts as whole years', () => {
    for (const credited of ['yearly', null]) {
      const type = { ...halfYearly, credited };
      const { account } = book(type).state(2027, 315).credit('2027-07-01', 15);
      expect(balanceIn(2027, type, account)).toMatchObject({ available: 330, firstHalf: null });
      expect([aboveLimitInJune(2027, type, account), aboveLimitInJune(2028, type, account)]).toEqual([
        true,
        false,
      ]);
    }
  });
});

describe("July's credit, entered in June on a balance of 10", () => {
  const account = () => book().state(2027, 10).credit('2027-07-01', 15);
  const shortfall = (fromDate, toDate, from = account()) =>
    shortfallOf({ fromDate, toDate }, from.balances());

  test('cannot be spent before July', () => {
    expect(shortfall('2027-06-06', '2027-06-30')).toEqual({ year: 2027, half: 1, tenths: 100 });
    expect(shortfall('2027-07-01', '2027-07-25')).toBeNull();
    expect(shortfall('2027-06-21', '2027-07-15')).toBeNull();
    expect(shortfall('2027-06-26', '2027-07-21')).toEqual({ year: 2027, half: 2, tenths: 250 });
  });

  test('June cannot spend the days that July has been promised', () => {
    const promised = account().apply('2027-08-01', '2027-08-22');
    expect(shortfall('2027-06-01', '2027-06-04', promised)).toMatchObject({ half: 1, tenths: 30 });
  });

  test('a recount is met from the days that it gives back', () => {
    const before = { fromDate: '2027-06-01', toDate: '2027-06-11' };
    const held = account().approve('2027-06-01', '2027-06-10').balances();
    const skipping = { ...before, freeDates: ['2027-06-11'] };
    expect(shortfallOf(skipping, held, skipping)).toBeNull();
    expect(shortfallOf(before, held, skipping)).toMatchObject({ tenths: 100 });
  });
});

describe('late changes', () => {
  const DECEMBER = ['2027-12-01', '2027-12-05'];
  const statedWhilePending = () =>
    book()
      .state(2027, 30)
      .approve('2027-03-01', '2027-03-04')
      .apply(...DECEMBER)
      .state(2028, 41);

  test('pending days are held on top of a stated figure, until they are decided', () => {
    expect(statedWhilePending().available(2028)).toBe(36);
    expect(
      statedWhilePending()
        .drop(...DECEMBER)
        .available(2028),
    ).toBe(41);
    expect(
      statedWhilePending()
        .drop(...DECEMBER)
        .approve(...DECEMBER)
        .available(2028),
    ).toBe(36);
  });

  test('leave filed afterwards is taken off', () => {
    expect(book().state(2027, 30).state(2028, 45).apply('2027-12-01', '2027-12-04').available(2028)).toBe(41);
  });

  test('a correction between applying and rejecting leaves no stray days', () => {
    const account = book().state(2027, 300).state(2028, 315).apply('2027-12-01', '2027-12-10');
    expect(account.available(2028)).toBe(305);
    expect(account.state(2027, 315).drop('2027-12-01', '2027-12-10').available(2028)).toBe(315);
  });

  test('they pass through one stated year into the next, once', () => {
    const account = book()
      .state(2026, 30)
      .state(2027, 60)
      .approve('2026-12-01', '2026-12-02')
      .state(2028, 90);
    account.approve('2026-12-10', '2026-12-14');
    expect([account.available(2027), account.available(2028)]).toEqual([53, 85]);
  });
});

test('days that are given back lapse where their period has ended, or is above the limit', () => {
  const lapsing = (account, fromDate, toDate, thisYear) =>
    lapsingIfGivenBack({ fromDate, toDate }, account.apply(fromDate, toDate).balances(), thisYear) / 10;
  const casual = () =>
    book({ ...halfYearly, carriesForward: false, carryLimit: null })
      .state(2027, 8)
      .state(2028, 8);
  expect(lapsing(casual(), '2027-12-30', '2028-01-03', 2028)).toBe(2);
  expect(lapsing(casual(), '2027-12-30', '2028-01-03', 2027)).toBe(0);
  expect(lapsing(book().state(2027, 303), '2027-12-01', '2027-12-10', 2028)).toBe(3);
  expect(lapsing(book().state(2027, 304).credit('2027-07-01', 15), '2027-06-21', '2027-07-05', 2027)).toBe(4);
});

describe('the statement', () => {
  const linesOf = (account, thisYear, type = halfYearly) =>
    statementOf(type, account.inFull(), thisYear).map(
      (line) => `${line.date} ${line.kind} ${line.days} ${line.balance}`,
    );

  test('splits leave at 30 June, and shows what lapsed and what a stated figure replaced', () => {
    const account = book().state(2027, 315).credit('2027-07-01', 15).approve('2027-06-26', '2027-07-05');
    account.state(2028, 15).approve('2027-12-01', '2027-12-12').apply('2028-02-01', '2028-02-03');
    expect(linesOf(account, 2028)).toEqual([
      '2027-01-01 stated 315 315',
      '2027-06-26 leave -5 310',
      '2027-06-30 lapsed -10 300',
      '2027-07-01 credit 15 315',
      '2027-07-01 leave -5 310',
      '2027-12-01 leave -12 298',
      '2028-01-01 stated -283 15',
      '2028-01-01 late_change -2 13',
    ]);
  });

  test("calls a past year's days unused, until the office says that they lapse", () => {
    const unsaid = { ...halfYearly, carriesForward: false, carryLimit: null, carryingSaid: false };
    const account = book(unsaid).state(2027, 100);
    expect(linesOf(account, 2027, unsaid)).toEqual(['2027-01-01 stated 100 100']);
    expect(linesOf(account, 2028, unsaid)[1]).toBe('2027-12-31 unused -100 0');
    expect(linesOf(account, 2028, { ...unsaid, carryingSaid: true })[1]).toBe('2027-12-31 lapsed -100 0');
  });
});

test('days stay exact where floating point would drift', () => {
  expect(book().state(2027, 0.1).credit('2027-02-01', 0.2).available(2027)).toBe(0.3);
});
