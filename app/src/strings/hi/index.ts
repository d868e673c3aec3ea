import { applications } from './applications';
import { approvals } from './approvals';
import { balances } from './balances';
import { common } from './common';
import { forms } from './forms';
import { home } from './home';
import { rules } from './rules';
import { serviceBook } from './serviceBook';

export const hi = {
  rules,
  ...applications,
  ...approvals,
  ...balances,
  ...common,
  ...forms,
  ...home,
  ...serviceBook,
};
