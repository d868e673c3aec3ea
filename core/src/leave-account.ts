import { type Charge, chargesByYear, type Span } from './charges';
import { type Tenths, toDays, toTenths } from './days';
import type { LedgerMove } from './ledger';
import type { Balance, LeaveType } from './wire/replies';

/** What is stored about one person's year of one type, in days. The rest of a balance follows from these. */
export interface AccountYear {
  year: number;
  stated: number | null;
  credited: number | null;
  late: number;
  used: number;
  pending: number;
}

type Carrying = Pick<LeaveType, 'carriesForward' | 'carryLimit'>;

/** The available days of each year, earliest first. A type that carries has no gaps. */
type Standing = readonly { year: number; available: Tenths }[];

export const hasOwnBalance = (type: LeaveType): boolean => type.needsBalance && type.chargedTo === null;

/** What a year leaves to the next. A deficit carries too. */
const carried = (available: Tenths, { carriesForward, carryLimit }: Carrying): Tenths =>
  carriesForward ? Math.min(available, toTenths(carryLimit ?? Infinity)) : 0;

const availableIn = (standing: Standing, year: number): Tenths | undefined =>
  standing.find((candidate) => candidate.year === year)?.available;

/** What each year can give without taking itself or a later year below zero. Days that would lapse go first. */
function usableDays(standing: Standing, type: Carrying): Map<number, Tenths> {
  const usable = new Map<number, Tenths>();
  let spareLater = Infinity;
  for (const { year, available } of [...standing].reverse()) {
    spareLater = Math.max(0, Math.min(available, available - carried(available, type) + spareLater));
    usable.set(year, spareLater);
  }
  return usable;
}

/** The standing once one year's available days have changed, and the later years have followed. */
function changed(standing: Standing, type: Carrying, move: { year: number; change: Tenths }): Standing {
  let arriving = 0;
  return standing.map(({ year, available }) => {
    const after = available + (year === move.year ? move.change : arriving);
    arriving = carried(after, type) - carried(available, type);
    return { year, available: after };
  });
}

const standingOf = (balances: readonly Balance[]) =>
  balances.map(({ year, available }) => ({ year, available: toTenths(available) }));

/** The years with something in them. A type that carries also has those between, and runs on to next year. */
function listedYears(type: LeaveType, stored: readonly AccountYear[], thisYear: number): AccountYear[] {
  const held = stored
    .filter(
      ({ stated, credited, used, pending }) => stated !== null || credited !== null || used + pending > 0,
    )
    .sort((a, b) => a.year - b.year);
  const [first] = held;
  if (!first || !type.carriesForward) return held;
  const length = Math.max(thisYear + 1, ...held.map(({ year }) => year)) - first.year + 1;
  const years = Array.from({ length }, (_, index): AccountYear => {
    return { year: first.year + index, stated: null, credited: null, late: 0, used: 0, pending: 0 };
  });
  for (const year of held) years[year.year - first.year] = year;
  return years;
}

/** One person's balances of one type, earliest year first. */
export function balancesFrom(type: LeaveType, stored: readonly AccountYear[], thisYear: number): Balance[] {
  if (!hasOwnBalance(type)) return [];
  let leaves = 0;
  const years = listedYears(type, stored, thisYear).map((facts) => {
    const { year, stated, credited, late, used, pending } = facts;
    const start = stated === null ? leaves : toTenths(stated) + (type.carriesForward ? toTenths(late) : 0);
    const opening = start + toTenths(credited ?? 0);
    const available = opening - toTenths(used) - toTenths(pending);
    leaves = carried(available, type);
    return { year, facts, opening, available, leaves };
  });
  const usable = usableDays(years, type);
  return years.map(({ year, facts, opening, available, leaves }) => ({
    leaveTypeCode: type.code,
    year,
    opening: toDays(opening),
    used: facts.used,
    pending: facts.pending,
    available: toDays(available),
    usable: toDays(usable.get(year) ?? 0),
    carriedForward: year < thisYear ? toDays(leaves) : null,
    lapsed: year < thisYear ? toDays(Math.max(available - leaves, 0)) : null,
    stated: facts.stated !== null,
    leaveType: type,
  }));
}

/**
 * A stated opening brings nothing forward, so it cannot follow the year before by itself. These are the
 * differences that ledger rows make to what reaches each stated year, which are added to it.
 */
export function lateChanges(balances: readonly Balance[], moves: readonly LedgerMove[]): Charge[] {
  const type = balances[0]?.leaveType;
  if (!type?.carriesForward) return [];
  const before: Standing = standingOf(balances);
  const after = moves.reduce((standing, move) => changed(standing, type, move), before);
  const reaching = (standing: Standing, year: number) => carried(availableIn(standing, year - 1) ?? 0, type);
  return balances
    .filter(({ stated }) => stated)
    .map(({ year }) => ({ year, tenths: reaching(after, year) - reaching(before, year) }))
    .filter(({ tenths }) => tenths !== 0);
}

/** A year as an application finds it, once its own days in earlier years have been taken. */
export interface YearAfter {
  year: number;
  charged: Tenths;
  available: Tenths;
  usable: Tenths;
  left: Tenths;
  /** False when the year has no opening, no credit and nothing brought forward. */
  recorded: boolean;
}

/** What a leave would take from, and leave in, each year of one type's balances. */
export function yearsAfter(span: Span, balances: readonly Balance[]): YearAfter[] {
  const type = balances[0]?.leaveType ?? { carriesForward: false, carryLimit: null };
  let standing: Standing = standingOf(balances);
  return chargesByYear(span).map(({ year, tenths }) => {
    const last = standing[standing.length - 1];
    if (type.carriesForward && last && last.year < year)
      standing = [...standing, { year, available: carried(last.available, type) }];
    const available = availableIn(standing, year);
    const usable = usableDays(standing, type).get(year) ?? 0;
    standing = changed(standing, type, { year, change: -tenths });
    return {
      year,
      charged: tenths,
      available: available ?? 0,
      usable,
      left: (available ?? 0) - tenths,
      recorded: available !== undefined,
    };
  });
}

/** The types that someone with these balances can apply for. */
export function typesOffered(types: readonly LeaveType[], balances: readonly Balance[]): LeaveType[] {
  const held = new Set(balances.map(({ leaveTypeCode }) => leaveTypeCode));
  return types.filter(
    (type) => type.offered && (!type.needsBalance || held.has(type.chargedTo ?? type.code)),
  );
}
