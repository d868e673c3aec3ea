export * from './account';
export * from './balances';
export { type Shortfall, shortfallOf, type YearAfter, yearsAfter } from './periods';
export * from './statement';
export { aboveLimitInJune, type AccountYear, yearsOf } from './years';

/** @deprecated Late changes are derived, so a step stores none. */
export const lateChanges = (..._: unknown[]): { year: number; tenths: number }[] => [];
