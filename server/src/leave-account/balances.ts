import {
  balancesFrom,
  dateInIndia,
  typesOffered,
  yearOf,
  type Balance,
  type Balances,
} from '@employee-records/core';
import { callerRead, type Caller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import type { Queryable } from '../database/database.js';
import { heldPolicy, holidaysAt, policyUnless, type LeavePolicy } from './policy.js';
import { accountOfType, accountsWhere, type StoredAccounts } from './stored.js';

export const yearAt = (now: Date): number => yearOf(dateInIndia(now));

/** By year, and then by type. */
export const toBalances = (
  accounts: StoredAccounts,
  policy: LeavePolicy,
  thisYear: number,
  fromYear = 0,
): Balance[] =>
  policy.types
    .flatMap((type) => balancesFrom(type, accountOfType(accounts, type.code), thisYear, fromYear))
    .sort((a, b) => a.year - b.year);

interface AccountsRow {
  accounts: StoredAccounts;
  policy: LeavePolicy | null;
}

/** Every year's balances of these people, as one statement finds them. Meant for a few thousand at a time. */
export async function balancesOf(
  database: Queryable,
  employeeIds: readonly string[],
  thisYear: number,
): Promise<Map<string, Balance[]>> {
  const rows = await database.query<AccountsRow & { id: string }>(
    `select id, ${accountsWhere('employee_id = id')} as accounts,
       case when place = 1 then ${policyUnless('null')} end as policy
     from unnest($1::uuid[]) with ordinality person (id, place) order by place`,
    [employeeIds],
  );
  const policy = rows[0]?.policy as LeavePolicy;
  return new Map(rows.map(({ id, accounts }) => [id, toBalances(accounts, policy, thisYear)]));
}

/** Earlier years matter only for the types that carry. */
const stillCounts = `leave_type_code = any(array(select code from leave_types where carries_forward))
  or year >= $lastYear::int`;

const readOwnAccounts = callerRead<AccountsRow & { office: string }>(`
  select office, ${policyUnless('$policyVersion')} as policy,
    ${accountsWhere(`employee_id = caller.id and (${stillCounts})`)} as accounts
  from caller`);

/** The caller's balances and holidays from last year on, and the types that they can apply for. */
export async function listBalances({ database, now, cache }: Context, caller: Caller): Promise<Balances> {
  const held = heldPolicy(cache);
  const lastYear = yearAt(now()) - 1;
  const [row] = await readOwnAccounts(database, caller, { policyVersion: held.version, lastYear });
  const policy = held.current(row.policy);
  const items = toBalances(row.accounts, policy, lastYear + 1, lastYear);
  return {
    items,
    leaveTypes: typesOffered(policy.types, items),
    holidays: holidaysAt(policy, row.office).filter(({ date }) => !date || yearOf(date) >= lastYear),
  };
}
