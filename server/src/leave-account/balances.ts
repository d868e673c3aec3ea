import {
  balancesFrom,
  dateInIndia,
  toDays,
  toTenths,
  typesOffered,
  yearOf,
  type AccountYear,
  type Balance,
  type Balances,
} from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import type { Queryable } from '../database/database.js';
import { asTable, type Table } from '../database/json.js';
import { heldPolicy, holidaysAt, policyUnless, type LeavePolicy } from './policy.js';

type Figure = 'stated' | 'credited' | 'late' | 'used';

/** One person's rows of `leave_figures`. */
export type Account = Table<{
  code: string;
  year: number;
  figure: Figure;
  days: number;
  pending: number;
}>;

const accountWhere = (condition: string): string =>
  asTable(
    { code: 'leave_type_code', year: 'year', figure: 'figure', days: 'days', pending: 'pending' },
    `from leave_figures where ${condition}`,
  );

/** SQL for a person's `Account` of one type. */
export const accountOf = (employeeId: string, typeCode: string): string =>
  accountWhere(`employee_id = ${employeeId} and leave_type_code = ${typeCode}`);

export const yearAt = (now: Date): number => yearOf(dateInIndia(now));

/** Adds up one type's figures by year. It reads the lists in place, as a long service makes them long. */
function yearsOf({ code, year, figure, days, pending }: Account, typeCode: string): AccountYear[] {
  const years = new Map<number, AccountYear>();
  for (let row = code.indexOf(typeCode); row !== -1; row = code.indexOf(typeCode, row + 1)) {
    const [itsYear, name] = [year[row] as number, figure[row] as Figure];
    const totals = years.get(itsYear) ?? {
      year: itsYear,
      stated: null,
      credited: null,
      late: 0,
      used: 0,
      pending: 0,
    };
    totals[name] = toDays(toTenths(totals[name] ?? 0) + toTenths(days[row] as number));
    totals.pending += pending[row] as number;
    years.set(itsYear, totals);
  }
  return [...years.values()];
}

/** By year, and then by type. */
export const toBalances = (account: Account, policy: LeavePolicy, thisYear: number): Balance[] =>
  policy.types
    .filter(({ code }) => account.code.includes(code))
    .flatMap((type) => balancesFrom(type, yearsOf(account, type.code), thisYear))
    .sort((a, b) => a.year - b.year);

interface AccountRow {
  account: Account;
  policy: LeavePolicy | null;
}

/** Every year's balances of these people, as one statement finds them. Meant for a few thousand at a time. */
export async function balancesOf(
  database: Queryable,
  employeeIds: readonly string[],
  thisYear: number,
): Promise<Map<string, Balance[]>> {
  const held = heldPolicy();
  const rows = await database.query<AccountRow & { id: string }>(
    `select id, ${accountWhere('employee_id = id')} as account, case when place = 1 then ${policyUnless('$2')} end as policy
     from unnest($1::uuid[]) with ordinality person (id, place) order by place`,
    [employeeIds, held.version],
  );
  const policy = held.current(rows[0]?.policy ?? null);
  return new Map(rows.map(({ id, account }) => [id, toBalances(account, policy, thisYear)]));
}

/** Earlier years matter only for the types that carry. */
const ownAccount = callerQuery(`
  select office, ${policyUnless('$3')} as policy,
    ${accountWhere('employee_id = caller.id and (year >= $4 or leave_type_code = any(carrying))')} as account
  from caller, (select array(select code from leave_types where carries_forward) as carrying offset 0) types`);

/** The caller's balances and holidays from last year on, and the types that they can apply for. */
export async function listBalances(context: Context, accessToken: string): Promise<Balances> {
  const held = heldPolicy();
  const lastYear = yearAt(context.now()) - 1;
  const [row] = await readAsCaller<AccountRow & { office: string }>(context, accessToken, ownAccount, [
    held.version,
    lastYear,
  ]);
  const policy = held.current(row.policy);
  const items = toBalances(row.account, policy, lastYear + 1).filter(({ year }) => year >= lastYear);
  return {
    items,
    leaveTypes: typesOffered(policy.types, items),
    holidays: holidaysAt(policy, row.office).filter(({ date }) => !date || yearOf(date) >= lastYear),
  };
}
