import { balancesFrom, toDays, toTenths, type AccountYear, type LeaveType } from '@employee-records/core';
import { message, type ChangedOpening } from '@employee-records/core/import-messages';
import type { Cause } from '../faults.js';

/** What is stored about a year, and what the import would do to it. */
export interface PlannedYear extends AccountYear {
  /** The row that states its opening anew, as `restated`, or removes it, if `restated` is null. */
  place: number | null;
  restated: number | null;
  newCredits: number | null;
  /** The stated opening before its last change. */
  earlier: number | null;
}

/** One person's years of one type, with that type as it is and as it would be. */
export interface PlannedAccount {
  employeeCode: string;
  typeBefore: LeaveType;
  typeAfter: LeaveType;
  years: PlannedYear[];
  thisYear: number;
}

function yearAfter(year: PlannedYear): AccountYear {
  const { place, restated, credited, newCredits } = year;
  return {
    ...year,
    ...(place !== null && { stated: restated, late: 0 }),
    credited: newCredits === null ? credited : toDays(toTenths(credited ?? 0) + toTenths(newCredits)),
  };
}

/** A year that lies further ahead than the listed ones still has what would be brought forward to it. */
const balanceIn = (year: number, type: LeaveType, years: AccountYear[]) =>
  balancesFrom(type, years, year).find((balance) => balance.year === year) ?? { opening: 0, available: 0 };

export function changeIn(
  { employeeCode, typeBefore, typeAfter, years }: PlannedAccount,
  year: number,
): ChangedOpening {
  const before = balanceIn(year, typeBefore, years);
  const after = balanceIn(year, typeAfter, years.map(yearAfter));
  return {
    employeeCode,
    leaveTypeCode: typeAfter.code,
    year,
    openingBefore: before.opening,
    openingAfter: after.opening,
    availableBefore: before.available,
    availableAfter: after.available,
  };
}

export const valuesOf = (change: ChangedOpening) => ({
  employee: change.employeeCode,
  type: change.leaveTypeCode,
  year: change.year,
  before: change.availableBefore,
  after: change.availableAfter,
});

/** This year, and the later ones that the person already sees, where the type's new settings alone alter them. */
export function yearsAlteredByType({ typeBefore, typeAfter, years, thisYear }: PlannedAccount): number[] {
  const later = balancesFrom(typeBefore, years, thisYear).flatMap(({ year }) =>
    year > thisYear ? [year] : [],
  );
  return [thisYear, ...later].filter(
    (year) => balanceIn(year, typeBefore, years).available !== balanceIn(year, typeAfter, years).available,
  );
}

type Guard = (year: PlannedYear, change: ChangedOpening, account: PlannedAccount) => Cause | false;

/** Above zero for a year that the import raises, and below zero for one that it lowers. */
const rise = ({ place, restated, stated }: PlannedYear) =>
  place === null ? 0 : (restated ?? 0) - (stated ?? 0);

const isRollover = (year: PlannedYear, { years }: PlannedAccount) =>
  rise(year) < 0 && years.some((next) => next.year === year.year + 1 && rise(next) > 0);

/** What the year opens with before its credits, when no opening is stated. */
function broughtForward({ year, credited }: PlannedYear, { typeAfter, years }: PlannedAccount): number {
  return toDays(toTenths(balanceIn(year, typeAfter, years).opening) - toTenths(credited ?? 0));
}

const rolloverOfSpentDays: Guard = (year, change, account) =>
  isRollover(year, account) && change.availableAfter < 0 && message('rollover-below-zero', valuesOf(change));

const rolloverWhilePending: Guard = (year, change, account) =>
  isRollover(year, account) &&
  year.pending > 0 &&
  !account.typeAfter.carriesForward &&
  message('rollover-while-pending', { ...valuesOf(change), pending: year.pending });

const lowerOrRemoved: Guard = ({ stated, restated }, change) =>
  stated !== null &&
  (restated === null || restated < stated) &&
  message(restated === null ? 'removes-opening' : 'lower-opening', { ...valuesOf(change), stored: stated });

const belowBroughtForward: Guard = (year, change, account) => {
  if (year.stated !== null) return false;
  const brought = broughtForward(year, account);
  return (
    brought > Math.max(rise(year), 0) && message('below-brought-forward', { ...valuesOf(change), brought })
  );
};

const raisedAfterLowering: Guard = (year, change, account) => {
  const { earlier, restated } = year;
  if (earlier === null || restated === null) return false;
  const present = year.stated ?? broughtForward(year, account);
  return (
    earlier > present &&
    restated > present &&
    message('raises-lowered-opening', { ...valuesOf(change), earlier })
  );
};

/** A higher figure starts the late changes from zero, and so can still leave fewer days. */
const raisedByLessThanLateChanges: Guard = (year, change, { typeAfter }) =>
  typeAfter.carriesForward &&
  toTenths(rise(year)) < toTenths(year.late) &&
  year.stated !== null &&
  message('lower-opening', {
    ...valuesOf(change),
    stored: toDays(toTenths(year.stated) + toTenths(year.late)),
  });

const REFUSALS = [rolloverOfSpentDays, rolloverWhilePending];
const STOPS = [lowerOrRemoved, belowBroughtForward, raisedAfterLowering, raisedByLessThanLateChanges];

/** Why a restated opening would make or lose days, if it would. */
export function openingFault(overwrite: boolean, ...restating: Parameters<Guard>): Cause | undefined {
  for (const guard of overwrite ? REFUSALS : [...REFUSALS, ...STOPS]) {
    const cause = guard(...restating);
    if (cause) return cause;
  }
  return undefined;
}
