export * from './dates';
export * from './matching';
export * from './values';
export { list, pairs } from './vocabulary';
