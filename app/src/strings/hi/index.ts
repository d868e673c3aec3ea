import { common } from './common';

export const hi = {
  ...common,
};
