import { common } from './common';
import { rules } from './rules';

export const hi = {
  rules,
  ...common,
};
