import { afterEach, expect, test, vi } from 'vitest';
import { countDates, dateInIndia, formatRange, isIsoDate, plusDays, plusYears, toDays } from '../src';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Toronto', 'Asia/Kolkata', 'Pacific/Apia', 'Pacific/Kiritimati'])(
  'the time zone %s moves no date',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(countDates({ fromDate: '2027-03-13', toDate: '2027-03-15' })).toBe(3);
    expect(plusDays('2011-12-29', 1)).toBe('2011-12-30');
    expect(plusYears('2028-02-29', 5)).toBe('2033-02-28');
    expect(dateInIndia('2027-12-31T18:29:59.999Z')).toBe('2027-12-31');
    expect(dateInIndia('2027-12-31T18:30:00.000Z')).toBe('2028-01-01');
  },
);

test('only real dates pass', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-01-00',
    '2027-1-5',
    '0000-01-01',
    '2027-01-05\n',
  ];
  expect(texts.filter(isIsoDate)).toEqual(['2028-02-29']);
});

test.each([
  ['2027-03-18', '2027-03-18', '18 Mar 2027'],
  ['2027-03-08', '2027-03-22', '8–22 Mar 2027'],
  ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr 2027'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
])('%s to %s reads %s', (fromDate, toDate, text) => {
  expect(formatRange({ fromDate, toDate })).toBe(text);
});

test('no days print as 0, never as −0', () => {
  expect(toDays(-0)).toBe(0);
});
