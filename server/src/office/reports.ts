import { scopeSql } from '../accounts/scope.js';
import type { Scope } from '../reports/scope.js';
import type { Clerk } from './clerks.js';

export const reportScope = ({ underId }: Clerk): Scope | undefined =>
  underId === null ? undefined : { select: scopeSql(underId), values: [] };
