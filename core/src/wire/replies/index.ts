export * from './accounts';
export * from './applications';
export * from './balances';
export { type Page, pageOf, problem } from './common';
export * from './service-book';
