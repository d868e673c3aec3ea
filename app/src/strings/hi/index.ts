import { balances } from './balances';
import { common } from './common';
import { rules } from './rules';
import { serviceBook } from './serviceBook';

export const hi = {
  rules,
  ...balances,
  ...common,
  ...serviceBook,
};
