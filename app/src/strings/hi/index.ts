import type { en } from '../en';
import type { Translation } from '../translation';
import { account } from './account';
import { applications } from './applications';
import { approvals } from './approvals';
import { balances } from './balances';
import { browser } from './browser';
import { common } from './common';
import { forms } from './forms';
import { home } from './home';
import { rules } from './rules';
import { serviceBook } from './serviceBook';
import { sync } from './sync';

export const hi: Translation<typeof en> = {
  rules,
  ...account,
  ...applications,
  ...approvals,
  ...balances,
  ...browser,
  ...common,
  ...forms,
  ...home,
  ...serviceBook,
  ...sync,
};
