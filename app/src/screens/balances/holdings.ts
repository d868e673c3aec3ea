import type { Balance, LeaveType } from '@employee-records/core';

export interface Holding {
  type: LeaveType;
  /** Absent when the office has not recorded this type for the year. */
  balance: Balance | undefined;
}

/** Each type that the employee holds in any listed year, with its balance for one year. */
export function holdingsIn(year: number, balances: readonly Balance[]): Holding[] {
  const types = new Map(balances.map(({ leaveType }) => [leaveType.code, leaveType]));
  return [...types.values()]
    .sort((a, b) => (a.code < b.code ? -1 : 1))
    .map((type) => ({
      type,
      balance: balances.find((balance) => balance.leaveTypeCode === type.code && balance.year === year),
    }));
}
