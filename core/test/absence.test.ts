import { expect, test } from 'vitest';
import { firstFreeDate, prefixAndSuffix, wholeAbsence } from '../src';

// 12 March 2027 is a Friday, and the 13th a second Saturday.
const holidays: any = [
  { date: null, weekday: 6, week: 2 },
  { date: '2027-03-22', weekday: null, week: null },
];
const march = (from: number, to = from, more = {}): any => ({
  fromDate: `2027-03-${from}`,
  toDate: `2027-03-${to}`,
  ...more,
});
const half = (day: number, which: string | null) => march(day, day, { halfDay: true, half: which });

test('the days off on either side of a leave, up to a working day', () => {
  expect(prefixAndSuffix(march(15, 20), holidays, [])).toEqual({
    prefixed: ['2027-03-13', '2027-03-14'],
    suffixed: ['2027-03-21', '2027-03-22'],
  });
  expect(prefixAndSuffix(march(16, 19), holidays, [])).toEqual({ prefixed: [], suffixed: [] });
});

test('a day that other leave covers is not prefixed', () => {
  expect(prefixAndSuffix(march(15), holidays, [march(10, 13)]).prefixed).toEqual(['2027-03-14']);
});

test('a half day has days off only on its own side', () => {
  const suffixed = (which: string | null) => prefixAndSuffix(half(12, which), holidays, []).suffixed.length;
  expect(['afternoon', 'forenoon', null].map(suffixed)).toEqual([2, 0, 0]);
});

test('an office that never works does not search for ever', () => {
  const never: any = [1, 2, 3, 4, 5, 6].map((weekday) => ({ date: null, weekday, week: null }));
  expect(prefixAndSuffix(march(15), never, []).suffixed).toHaveLength(366);
});

test('the first free date passes over other leave, and over days off if asked to', () => {
  const bookings: any = [{ blocks: march(15, 20) }];
  expect(firstFreeDate('2027-03-12', bookings)).toBe('2027-03-13');
  expect(firstFreeDate('2027-03-12', bookings, holidays)).toBe('2027-03-23');
});

test('an absence runs through days off and further leave, and ends at a half day worked', () => {
  const others = [half(11, 'forenoon'), march(15, 20), half(23, 'forenoon'), march(24)];
  expect(wholeAbsence(march(12), others, holidays)).toEqual({
    fromDate: '2027-03-12',
    toDate: '2027-03-23',
    adjoining: [march(15, 20), march(23)],
    daysBetween: ['2027-03-13', '2027-03-14', '2027-03-21', '2027-03-22'],
  });
  expect(wholeAbsence(march(12), [march(16)], holidays)).toBeNull();
});
