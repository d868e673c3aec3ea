import {
  balanceIn,
  balancesFrom,
  daysBetween,
  toDays,
  yearOf,
  yearsOf,
  type Balance,
  type LeaveAccount,
  type LeaveType,
} from '@employee-records/core';
import { message, type ChangedOpening } from '@employee-records/core/import-messages';
import type { Cause } from '../faults.js';
import { accountAfter, withPlanned, type PlannedAccount, type PlannedOpening } from './planned-accounts.js';

const availableIn = (year: number, type: LeaveType, account: LeaveAccount) =>
  balanceIn(year, type, account)?.available ?? 0;

export interface BalanceChange extends ChangedOpening {
  /** How many more days would then have lapsed on 30 June. */
  lapsing: number;
}

export function changeIn(account: PlannedAccount, year: number): BalanceChange {
  const before = balanceIn(year, account.typeBefore, account.stored);
  const after = balanceIn(year, account.typeAfter, accountAfter(account));
  return {
    employeeCode: account.employeeCode,
    leaveTypeCode: account.typeAfter.code,
    year,
    openingBefore: before?.opening ?? 0,
    openingAfter: after?.opening ?? 0,
    availableBefore: before?.available ?? 0,
    availableAfter: after?.available ?? 0,
    lapsing: daysBetween(after?.firstHalf?.lapsed ?? 0, before?.firstHalf?.lapsed ?? 0),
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
export function yearsAlteredByType(
  { typeBefore, typeAfter, stored }: PlannedAccount,
  thisYear: number,
): number[] {
  const later = balancesFrom(typeBefore, stored, thisYear).flatMap(({ year }) =>
    year > thisYear ? [year] : [],
  );
  return [thisYear, ...later].filter(
    (year) => availableIn(year, typeBefore, stored) !== availableIn(year, typeAfter, stored),
  );
}

/** What the poorer of a year's periods has. */
const leastOf = (balance?: Balance) =>
  Math.min(balance?.available ?? 0, balance?.firstHalf?.available ?? Infinity);

/** Why a deduction may not be made without Overwrite: it takes its period, or a later one, below zero. */
export function deductionFault(date: string, account: PlannedAccount): Cause | undefined {
  const { typeAfter, employeeCode } = account;
  const after = accountAfter(account);
  const undeducted = {
    ...after,
    credits: [...account.stored.credits, ...account.credits.filter(({ days }) => days > 0)],
  };
  for (const balance of balancesFrom(typeAfter, after, yearOf(date))) {
    const { year } = balance;
    const without = leastOf(balanceIn(year, typeAfter, undeducted));
    if (year >= yearOf(date) && leastOf(balance) < Math.min(0, without)) {
      const values = {
        employee: employeeCode,
        type: typeAfter.code,
        year,
        before: without,
        after: leastOf(balance),
      };
      return message('deduction-below-zero', values);
    }
  }
  return undefined;
}

/** A row of openings, beside its year as it is stored. */
interface Restating {
  row: PlannedOpening;
  stated: number | null;
  change: ChangedOpening;
  account: PlannedAccount;
}

type Guard = (restating: Restating) => Cause | false;

const statedIn = (year: number, { stored }: PlannedAccount) =>
  stored.openings.find((opening) => opening.year === year)?.opening ?? null;

/** Above zero for a row that raises its year, and below zero for one that lowers it. */
const rise = (row: PlannedOpening, account: PlannedAccount) =>
  (row.opening ?? 0) - (statedIn(row.year, account) ?? 0);

const isRollover = ({ row, account }: Restating) =>
  rise(row, account) < 0 &&
  account.openings.some((next) => next.year === row.year + 1 && rise(next, account) > 0);

/** A part of the row's year as it is stored, in days. */
function storedPart(part: 'broughtForward' | 'lateChange' | 'pending', { row, account }: Restating): number {
  const years = yearsOf(account.typeAfter, account.stored, row.year);
  return toDays(years.find(({ year }) => year === row.year)?.[part] ?? 0);
}

const rolloverOfSpentDays: Guard = (restating) =>
  isRollover(restating) &&
  restating.change.availableAfter < 0 &&
  message('rollover-below-zero', valuesOf(restating.change));

const rolloverWhilePending: Guard = (restating) => {
  if (!isRollover(restating) || restating.account.typeAfter.carriesForward) return false;
  const pending = storedPart('pending', restating);
  return pending > 0 && message('rollover-while-pending', { ...valuesOf(restating.change), pending });
};

const lowerOrRemoved: Guard = ({ stated, row: { opening }, change }) =>
  stated !== null &&
  (opening === null || opening < stated) &&
  message(opening === null ? 'removes-opening' : 'lower-opening', { ...valuesOf(change), stored: stated });

const belowBroughtForward: Guard = (restating) => {
  const { stated, row, change } = restating;
  if (stated !== null) return false;
  const brought = storedPart('broughtForward', restating);
  return (
    brought > Math.max(row.opening ?? 0, 0) &&
    message('below-brought-forward', { ...valuesOf(change), brought })
  );
};

const raisedAfterLowering: Guard = (restating) => {
  const { earlier, opening } = restating.row;
  if (earlier === null || opening === null) return false;
  const present = restating.stated ?? storedPart('broughtForward', restating);
  return (
    earlier > present &&
    opening > present &&
    message('raises-lowered-opening', { ...valuesOf(restating.change), earlier })
  );
};

/** A higher figure starts its late change afresh, and an earlier as-on date can let days lapse on 30 June. */
const leavesFewerDays: Guard = (restating) => {
  const { stated, row, change } = restating;
  const { typeAfter, stored } = restating.account;
  if (stated === null) return false;
  if (availableIn(row.year, typeAfter, withPlanned(stored, row)) >= availableIn(row.year, typeAfter, stored))
    return false;
  const withLateChange = daysBetween(stated, -storedPart('lateChange', restating));
  return (row.opening ?? 0) < withLateChange && row.opening !== stated
    ? message('lower-opening', { ...valuesOf(change), stored: withLateChange })
    : message('leaves-fewer-days', valuesOf(change));
};

const REFUSALS = [rolloverOfSpentDays, rolloverWhilePending];
const STOPS = [lowerOrRemoved, belowBroughtForward, raisedAfterLowering, leavesFewerDays];

/** Why a restated opening would make or lose days, if it would. */
export function openingFault(
  overwrite: boolean,
  row: PlannedOpening,
  change: ChangedOpening,
  account: PlannedAccount,
): Cause | undefined {
  const restating = { row, stated: statedIn(row.year, account), change, account };
  for (const guard of overwrite ? REFUSALS : [...REFUSALS, ...STOPS]) {
    const cause = guard(restating);
    if (cause) return cause;
  }
  return undefined;
}
