import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays, shortfallOf, statementOf, yearsAfter } from '../src';
import { book, halfYearly } from './account-book';

const RUNS = { seed: 2027, numRuns: 400 };

const types = fc
  .record({
    credited: fc.constantFrom('half-yearly', 'half-yearly', 'yearly', null),
    carryLimit: fc.constantFrom(null, 0, 20, 45),
    carriesForward: fc.constantFrom(true, true, true, false),
  })
  .map((type) => ({ ...halfYearly, ...type, carryLimit: type.carriesForward ? type.carryLimit : null }));

/** Dates gather round 30 June and New Year. */
const dates = fc
  .tuple(
    fc.integer({ min: 2026, max: 2028 }),
    fc.constantFrom('01-01', '07-01'),
    fc.integer({ min: -20, max: 20 }),
  )
  .map(([year, day, offset]) => plusDays(`${year}-${day}`, offset));
const spans = fc
  .tuple(dates, fc.nat(30))
  .map(([fromDate, more]) => ({ fromDate, toDate: plusDays(fromDate, more) }));

const steps = fc.array(
  fc.oneof(
    fc.tuple(dates, fc.nat(60)).map(([asOn, days]) => ['state', Number(asOn.slice(0, 4)), days, asOn]),
    fc.tuple(dates, fc.constantFrom(15, 15, 2.5, -4)).map((credit) => ['credit', ...credit]),
    fc
      .tuple(fc.constantFrom('apply', 'approve'), spans)
      .map(([step, span]) => [step, span.fromDate, span.toDate]),
  ),
  { maxLength: 14 },
);

const after = (type, taken) =>
  taken.reduce((account, [step, ...values]) => account[step](...values), book(type));

const periodsOf = (balances) =>
  new Map<string, number>(
    balances.flatMap(({ year, available, firstHalf }) => [
      [`${year}`, available],
      ...(firstHalf ? [[`${year} June`, firstHalf.available]] : []),
    ]),
  );

test('a leave is accepted just when it takes no period below zero, or further below', () => {
  fc.assert(
    fc.property(types, steps, spans, (type, taken, span) => {
      const account = after(type, taken);
      const balances = account.balances();
      const before = periodsOf(balances);
      const overdrawn = [...periodsOf(account.apply(span.fromDate, span.toDate).balances())].filter(
        ([period, available]) => available < Math.min(0, before.get(period) ?? 0),
      );
      expect(shortfallOf(span, balances) === null).toBe(overdrawn.length === 0);
    }),
    RUNS,
  );
});

test("the form's preview of an accepted leave is the balance that follows", () => {
  fc.assert(
    fc.property(types, steps, spans, (type, taken, span) => {
      const account = after(type, taken);
      if (shortfallOf(span, account.balances())) return;
      const preview = yearsAfter(span, account.balances());
      account.apply(span.fromDate, span.toDate);
      for (const { year, left } of preview) expect(left / 10).toBe(account.available(year));
    }),
    RUNS,
  );
});

test('leave that is rejected or deleted leaves no trace, whatever happened meanwhile', () => {
  fc.assert(
    fc.property(types, steps, steps, (type, before, meanwhile) => {
      const dropped = [['apply', '2026-12-05', '2027-01-03'], ...meanwhile, ['drop', '2026-12-05']];
      expect(after(type, [...before, ...dropped]).balances()).toEqual(
        after(type, [...before, ...meanwhile]).balances(),
      );
    }),
    RUNS,
  );
});

test('the statement adds up to each balance', () => {
  fc.assert(
    fc.property(types, steps, (type, taken) => {
      const account = after(
        type,
        taken.filter(([step]) => step !== 'apply'),
      );
      const lines = statementOf(type, account.inFull(), 2028);
      for (const [index, { balance, days }] of lines.entries())
        expect(balance).toBe((lines[index - 1]?.balance ?? 0) + days);
      for (const { year, available } of account.balances().filter(({ year }) => year <= 2028)) {
        const isYearEnd = ({ date, kind }) => date === `${year}-12-31` && /lapsed|not_carried/.test(kind);
        const upToIt = lines.filter((line) => line.date <= `${year}-12-31` && !isYearEnd(line));
        expect(upToIt.at(-1)?.balance ?? 0).toBe(available);
      }
    }),
    RUNS,
  );
});
