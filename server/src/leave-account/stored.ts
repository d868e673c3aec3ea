import type { Credit, LeaveAccount, Opening, Usage } from '@employee-records/core';
import type { Queryable } from '../database/database.js';
import { jsonObject, selectList } from '../database/json.js';

type OfType<Row> = (Row & { code: string })[];

/** What is stored about one person's leave, of any number of types. */
export interface StoredAccounts {
  openings: OfType<Opening>;
  credits: OfType<Credit>;
  usage: OfType<Usage>;
}

const OPENING = { year: 'year', opening: 'opening', asOn: 'as_on', approvedBefore: 'approved_before' };
const CREDIT = { date: 'date', days: 'days' };
const USAGE = {
  year: 'year',
  used: 'used',
  usedFromJuly: 'used_from_july',
  pending: 'pending',
  pendingFromJuly: 'pending_from_july',
};

/** SQL for a JSON list of the rows of `select columns from…`. */
export const jsonRows = (columns: Record<string, string>, from: string): string =>
  `(select coalesce(json_agg(item), '[]') from (select ${selectList(columns)} from ${from}) item)`;

/** SQL for `StoredAccounts`. The condition can use `employee_id`, `leave_type_code` and `year`. */
export function accountsWhere(condition: string): string {
  const rows = (columns: Record<string, string>, table: string) =>
    jsonRows({ code: 'leave_type_code', ...columns }, `${table} where ${condition}`);
  return jsonObject({
    openings: rows(OPENING, 'opening_balances'),
    credits: rows(CREDIT, `(select *, date_part('year', date) as year from counted_credits) credits`),
    usage: rows(USAGE, 'leave_usage'),
  });
}

/** SQL for a person's `StoredAccounts` of one type. */
export const accountOf = (employeeId: string, typeCode: string): string =>
  accountsWhere(`employee_id = ${employeeId} and leave_type_code = ${typeCode}`);

export function accountOfType({ openings, credits, usage }: StoredAccounts, typeCode: string): LeaveAccount {
  const isOfType = ({ code }: { code: string }) => code === typeCode;
  return {
    openings: openings.filter(isOfType),
    credits: credits.filter(isOfType),
    usage: usage.filter(isOfType),
  };
}

/** These people's accounts of one type, as one statement finds them. Meant for a few thousand at a time. */
export async function accountsOf(
  database: Queryable,
  employeeIds: readonly string[],
  typeCode: string,
): Promise<Map<string, LeaveAccount>> {
  const rows = await database.query<{ id: string; account: StoredAccounts }>(
    `select id, ${accountOf('person.id', '$2')} as account from unnest($1::uuid[]) person (id)`,
    [employeeIds, typeCode],
  );
  return new Map(rows.map(({ id, account }) => [id, account]));
}
