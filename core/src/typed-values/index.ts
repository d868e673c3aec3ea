export * from './dates';
export * from './matching';
export * from './values';
export { list, MONTHS, pairs, SERVING, WEEKDAYS } from './vocabulary';
