export * from './account';
export * from './balances';
export { lapsingIfGivenBack, type Shortfall, shortfallOf, type YearAfter, yearsAfter } from './periods';
export * from './statement';
export { aboveLimitInJune, type AccountYear, yearsOf } from './years';
