import { halfOf } from '../charges';
import { type IsoDate, yearOf } from '../dates';
import { type Tenths, toTenths } from '../days';
import type { LeaveType } from '../wire/replies';
import type { Approved, LeaveAccount, Opening, Usage } from './account';

export type Settings = Pick<LeaveType, 'carriesForward' | 'carryLimit' | 'credited'>;

/** Every part of one year's balance. */
export interface AccountYear {
  year: number;
  stated: Tenths | null;
  asOn: IsoDate | null;
  broughtForward: Tenths;
  /** What leave in earlier years has done to a stated figure, beyond the leave that it allowed for. */
  lateChange: Tenths;
  credited: Tenths;
  /** Null unless the year is kept as two halves. `limit` applies only once July's credit is given. */
  firstHalf: { available: Tenths; limit: Tenths; lapsed: Tenths } | null;
  /** The parts above, less what lapsed on 30 June. */
  opening: Tenths;
  used: Tenths;
  pending: Tenths;
  available: Tenths;
  /** What it leaves to the next year. */
  carried: Tenths;
}

/** What the office has given for a year. */
interface Entitlement {
  year: number;
  figure: Opening | null;
  credited: Tenths;
  creditedFromJuly: Tenths;
  hasJulyCredit: boolean;
}

/** The most that passes into the next year, or null if not even a deficit does. */
export const yearEndLimit = ({ carriesForward, carryLimit }: Settings): Tenths | null =>
  carriesForward ? toTenths(carryLimit ?? Infinity) : null;

export const carriedOver = (available: Tenths, limit: Tenths | null): Tenths =>
  limit === null ? 0 : Math.min(available, limit);

/** The years with something in them. A type that carries also has those between, and runs on to next year. */
function entitlements(type: Settings, { openings, credits, usage }: LeaveAccount, thisYear: number) {
  const years = new Map<number, Entitlement>();
  function listed(year: number): Entitlement {
    let entitlement = years.get(year);
    if (!entitlement) {
      entitlement = { year, figure: null, credited: 0, creditedFromJuly: 0, hasJulyCredit: false };
      years.set(year, entitlement);
    }
    return entitlement;
  }

  for (const figure of openings) {
    listed(figure.year).figure = figure;
    if (type.carriesForward) for (const { year } of figure.approvedBefore ?? []) listed(year);
  }
  for (const { date, days } of credits) {
    const entitlement = listed(yearOf(date));
    entitlement.credited += toTenths(days);
    if (halfOf(date) === 1) continue;
    entitlement.creditedFromJuly += toTenths(days);
    entitlement.hasJulyCredit ||= days > 0;
  }
  for (const { year, used, pending } of usage) if (used + pending > 0) listed(year);
  if (type.carriesForward) {
    const last = Math.max(thisYear + 1, ...years.keys());
    for (let year = Math.min(...years.keys()); year <= last; year++) listed(year);
  }
  return [...years.values()].sort((a, b) => a.year - b.year);
}

type Taken = Approved & Partial<Usage>;

/** A figure as on a later day than 1 July already allows for whatever lapsed on 30 June. */
const isSplit = (type: Settings, { year, figure }: Entitlement) =>
  type.credited === 'half-yearly' && (figure === null || figure.asOn <= `${year}-07-01`);

function firstHalfOf(type: Settings, entitlement: Entitlement, leftAtYearEnd: Tenths, taken?: Taken) {
  const takenFromJuly = toTenths(taken?.usedFromJuly ?? 0) + toTenths(taken?.pendingFromJuly ?? 0);
  const available = leftAtYearEnd - entitlement.creditedFromJuly + takenFromJuly;
  const limit = entitlement.hasJulyCredit ? toTenths(type.carryLimit ?? Infinity) : Infinity;
  return { available, limit, lapsed: available - carriedOver(available, limit) };
}

/** Takes some leave through the years. `allowedFor` is what reached each stated year when it was stated. */
function runYears(
  type: Settings,
  years: readonly Entitlement[],
  leave: readonly Taken[],
  allowedFor: ReadonlyMap<number, Tenths>,
): AccountYear[] {
  let carried = 0;
  return years.map((entitlement) => {
    const { year, figure, credited } = entitlement;
    const taken = leave.find((candidate) => candidate.year === year);
    const [used, pending] = [toTenths(taken?.used ?? 0), toTenths(taken?.pending ?? 0)];
    const stated = figure && toTenths(figure.opening);
    const broughtForward = figure ? 0 : carried;
    const lateChange = figure ? carried - (allowedFor.get(year) ?? 0) : 0;
    const given = (stated ?? 0) + broughtForward + lateChange + credited;
    const firstHalf = isSplit(type, entitlement)
      ? firstHalfOf(type, entitlement, given - used - pending, taken)
      : null;
    const opening = given - (firstHalf?.lapsed ?? 0);
    const available = opening - used - pending;
    carried = carriedOver(available, yearEndLimit(type));
    return {
      year,
      stated,
      asOn: figure?.asOn ?? null,
      broughtForward,
      lateChange,
      credited,
      firstHalf,
      opening,
      used,
      pending,
      available,
      carried,
    };
  });
}

/** One person's years of one type, earliest first. */
export function yearsOf(type: Settings, account: LeaveAccount, thisYear: number): AccountYear[] {
  const years = entitlements(type, account, thisYear);
  const allowedFor = new Map<number, Tenths>();
  for (const [index, { year, figure }] of years.entries()) {
    if (!figure || !type.carriesForward) continue;
    const whenStated = runYears(type, years.slice(0, index), figure.approvedBefore ?? [], allowedFor);
    allowedFor.set(year, whenStated.pop()?.carried ?? 0);
  }
  return runYears(type, years, account.usage, allowedFor);
}

/** True if a credit dated July to December would make days lapse, were the type credited half-yearly. */
export function aboveLimitInJune(year: number, type: Settings, account: LeaveAccount): boolean {
  const years = yearsOf({ ...type, credited: 'half-yearly' }, account, year);
  const firstHalf = years.find((candidate) => candidate.year === year)?.firstHalf;
  return firstHalf ? firstHalf.available > toTenths(type.carryLimit ?? Infinity) : false;
}
