import { english } from '@employee-records/core';
import { account } from './account';
import { applications } from './applications';
import { approvals } from './approvals';
import { balances } from './balances';
import { browser } from './browser';
import { common } from './common';
import { forms } from './forms';
import { home } from './home';
import { serviceBook } from './serviceBook';
import { sync } from './sync';

export const en = {
  rules: english,
  ...browser,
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
