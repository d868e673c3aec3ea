import { chargesByHalfYear, type Half, type Span } from '../charges';
import { type Tenths, toTenths } from '../days';
import type { Balance } from '../wire/replies';
import { carriedOver, yearEndLimit } from './years';

/** A year, or half of one, that leave is taken from. */
interface Period {
  year: number;
  half: Half | null;
  available: Tenths;
  /** The most that passes into the next period, or null if nothing does. */
  limit: Tenths | null;
}

/** One type's balances as periods, earliest first. One that carries runs on to `lastYear`. */
function periodsOf(balances: readonly Balance[], lastYear = 0): Period[] {
  const periods: Period[] = [];
  for (const { year, available, firstHalf, leaveType } of balances) {
    if (firstHalf) {
      const limit = toTenths(firstHalf.limit ?? Infinity);
      periods.push({ year, half: 1, available: toTenths(firstHalf.available), limit });
    }
    periods.push({
      year,
      half: firstHalf ? 2 : null,
      available: toTenths(available),
      limit: yearEndLimit(leaveType),
    });
  }
  const last = periods[periods.length - 1];
  if (last && last.limit !== null) {
    const available = carriedOver(last.available, last.limit);
    for (let year = last.year + 1; year <= lastYear; year++)
      periods.push({ year, half: null, available, limit: last.limit });
  }
  return periods;
}

/** What a period can give without taking itself or a later one below zero. Days that would lapse go first. */
function usableIn(periods: readonly Period[], index: number): Tenths {
  if (index < 0) return 0;
  return periods.slice(index).reduceRight((spareLater, { available, limit }) => {
    const lapsing = available - carriedOver(available, limit);
    return Math.max(0, Math.min(available, lapsing + spareLater));
  }, Infinity);
}

/** What each of one type's years can give. Of a year in two halves, this is what July to December can. */
export function usableByYear(balances: readonly Balance[]): Tenths[] {
  const periods = periodsOf(balances);
  return periods.flatMap(({ half }, index) => (half === 1 ? [] : [usableIn(periods, index)]));
}

/** The periods once one has gained or lost days, and the later ones have followed. */
function changed(periods: readonly Period[], at: number, change: Tenths): Period[] {
  let arriving = 0;
  return periods.map((period, index) => {
    const available = period.available + (index === at ? change : arriving);
    arriving = carriedOver(available, period.limit) - carriedOver(period.available, period.limit);
    return { ...period, available };
  });
}

const indexOf = (periods: readonly Period[], year: number, half: Half) =>
  periods.findIndex((period) => period.year === year && (period.half ?? half) === half);

/** Takes a leave's days half-year by half-year, and tells how each found the periods and left them. */
function take(span: Span, balances: readonly Balance[], givenBack?: Span) {
  const charges = chargesByHalfYear(span);
  let periods = periodsOf(balances, charges[charges.length - 1]?.year);
  for (const { year, half, tenths } of givenBack ? chargesByHalfYear(givenBack) : [])
    periods = changed(periods, indexOf(periods, year, half), tenths);
  return charges.map(({ year, half, tenths }) => {
    const [index, yearEnd] = [indexOf(periods, year, half), indexOf(periods, year, 2)];
    const before = periods;
    periods = changed(before, index, -tenths);
    return {
      year,
      half: before[index]?.half ?? null,
      charged: tenths,
      usable: usableIn(before, index),
      available: before[yearEnd]?.available,
      left: periods[yearEnd]?.available,
    };
  });
}

/** A year as an application finds it, once its own days in earlier years have been taken. */
export interface YearAfter {
  year: number;
  charged: Tenths;
  available: Tenths;
  usable: Tenths;
  /** More than `available − charged` where the leave spends days that would have lapsed on 30 June. */
  left: Tenths;
  /** False when the year has no opening, no credit and nothing brought forward. */
  recorded: boolean;
}

/** What a leave would take from, and leave in, each year of one type's balances. */
export function yearsAfter(span: Span, balances: readonly Balance[]): YearAfter[] {
  const years = new Map<number, YearAfter>();
  for (const { year, charged, usable, available, left } of take(span, balances)) {
    const after = years.get(year) ?? {
      year,
      charged: 0,
      available: available ?? 0,
      usable,
      left: 0,
      recorded: available !== undefined,
    };
    after.charged += charged;
    after.left = left ?? -after.charged;
    years.set(year, after);
  }
  return [...years.values()];
}

/** The first period that cannot meet a leave. `half` is null for a year that is not kept as two halves. */
export interface Shortfall {
  year: number;
  half: Half | null;
  /** The days that could be met, in the units of the balance charged. */
  tenths: Tenths;
}

/** Null if one type's balances can meet the leave, once any span that it replaces has been given back. */
export function shortfallOf(span: Span, balances: readonly Balance[], givenBack?: Span): Shortfall | null {
  // Periods that carry are one stock of days, so what the earlier ones gave counts among the days met.
  const carries = balances[0]?.leaveType.carriesForward;
  const steps = take(span, balances, givenBack);
  const short = steps.find(({ charged, usable }) => charged > usable);
  if (!short) return null;
  const given = steps
    .slice(0, steps.indexOf(short))
    .filter(({ year }) => carries || year === short.year)
    .reduce((sum, { charged }) => sum + charged, 0);
  return { year: short.year, half: short.half, tenths: given + short.usable };
}

/** How many of the days that a leave gives back would lapse at once, and so add nothing to this year or a later one. */
export function lapsingIfGivenBack(span: Span, balances: readonly Balance[], thisYear: number): Tenths {
  let periods = periodsOf(balances, thisYear);
  let lapsing = 0;
  for (const { year, half, tenths } of chargesByHalfYear(span)) {
    const [before, index] = [periods, indexOf(periods, year, half)];
    // A phone holds no year before last, and cannot tell what such a year would carry.
    if (index === -1 && balances[0]?.leaveType.carriesForward) continue;
    periods = changed(before, index, tenths);
    const present = indexOf(periods, Math.max(year, thisYear), 2);
    lapsing += tenths - ((periods[present]?.available ?? 0) - (before[present]?.available ?? 0));
  }
  return lapsing;
}
