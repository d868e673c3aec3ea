import { english } from '@employee-records/core';
import { account } from './account';
import { applications } from './applications';
import { approvals } from './approvals';
import { balances } from './balances';
import { common } from './common';
import { forms } from './forms';
import { home } from './home';
import { serviceBook } from './serviceBook';
import { sync } from './sync';

export const en = {
  rules: english,
  ...common,
  ...account,
  ...sync,
  ...home,
  ...balances,
  ...forms,
  ...applications,
  ...approvals,
  ...serviceBook,
};
