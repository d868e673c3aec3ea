import { toDays } from '../days';
import type { Balance, LeaveType } from '../wire/replies';
import type { LeaveAccount } from './account';
import { usableByYear } from './periods';
import { type AccountYear, yearsOf } from './years';

export const hasOwnBalance = (type: LeaveType): boolean => type.needsBalance && type.chargedTo === null;

/** A type's years as the wire has them. They must run on to its last, which limits what the others can give. */
export function asBalances(type: LeaveType, years: readonly AccountYear[], thisYear: number): Balance[] {
  const balances = years.map(({ year, stated, firstHalf, opening, used, pending, available, carried }) => ({
    leaveTypeCode: type.code,
    year,
    opening: toDays(opening),
    used: toDays(used),
    pending: toDays(pending),
    available: toDays(available),
    usable: 0,
    carriedForward: year < thisYear ? toDays(carried) : null,
    lapsed: year < thisYear ? toDays(Math.max(available - carried, 0)) : null,
    stated: stated !== null,
    firstHalf: firstHalf && {
      available: toDays(firstHalf.available),
      limit: firstHalf.limit === Infinity ? null : toDays(firstHalf.limit),
      lapsed: toDays(firstHalf.lapsed),
    },
    leaveType: type,
  }));
  const usable = usableByYear(balances);
  for (const [index, balance] of balances.entries()) balance.usable = toDays(usable[index] ?? 0);
  return balances;
}

/** One person's balances of one type, earliest year first. */
export function balancesFrom(
  type: LeaveType,
  account: LeaveAccount,
  thisYear: number,
  fromYear = 0,
): Balance[] {
  const years = hasOwnBalance(type) ? yearsOf(type, account, thisYear) : [];
  return asBalances(
    type,
    years.filter(({ year }) => year >= fromYear),
    thisYear,
  );
}

/** One year's balance as it stands during that year, however far ahead it lies. */
export const balanceIn = (year: number, type: LeaveType, account: LeaveAccount): Balance | undefined =>
  balancesFrom(type, account, year, year).find((balance) => balance.year === year);

/** The types that someone with these balances can apply for. */
export function typesOffered(types: readonly LeaveType[], balances: readonly Balance[]): LeaveType[] {
  const held = new Set(balances.map(({ leaveTypeCode }) => leaveTypeCode));
  return types.filter(
    (type) => type.offered && (!type.needsBalance || held.has(type.chargedTo ?? type.code)),
  );
}
