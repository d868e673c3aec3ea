/** A whole number of tenths of a day. All arithmetic on days happens in this unit, so it is exact. */
export type Tenths = number;

export const ONE_DAY: Tenths = 10;
export const HALF_DAY: Tenths = 5;

/** From the plain number of days on the wire and in the database. */
export const toTenths = (days: number): Tenths => Math.round(days * ONE_DAY);

/** To a plain number of days, which prints as `25` or `7.5`. Adding 0 turns −0 into 0. */
export const toDays = (tenths: Tenths): number => tenths / ONE_DAY + 0;

/** The exact difference of two plain numbers of days. */
export const daysBetween = (more: number, less: number): number => toDays(toTenths(more) - toTenths(less));
