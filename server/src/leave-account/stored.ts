import type { Credit, LeaveAccount, Opening, Usage } from '@employee-records/core';
import type { Queryable } from '../database/database.js';
import { jsonObject } from '../database/json.js';

/** Rows as one list for each column, with each row's leave type. The lists are null where there is no row. */
type Columns<Row> = { [Field in keyof Row]: Row[Field][] } & { code: string[] | null };

/**
 * What is stored about one person's leave, of any number of types. A long service has a hundred rows, which every
 * balance and application reads. As lists of columns they cost a quarter less than as objects.
 */
export interface StoredAccounts {
  openings: Columns<Opening>;
  credits: Columns<Credit>;
  usage: Columns<Usage>;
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

/** SQL for `StoredAccounts`. The condition can use `employee_id`, `leave_type_code` and `year`. */
export function accountsWhere(condition: string): string {
  function asColumns(columns: Record<string, string>, table: string): string {
    const lists = Object.entries({ code: 'leave_type_code', ...columns }).map(
      ([field, column]) => `array_agg(${column}) as "${field}"`,
    );
    return `(select lists from (select ${lists.join(', ')} from ${table} where ${condition}) lists)`;
  }
  return jsonObject({
    openings: asColumns(OPENING, 'opening_balances'),
    credits: asColumns(CREDIT, `(select *, date_part('year', date) as year from counted_credits) credits`),
    usage: asColumns(USAGE, 'leave_usage'),
  });
}

/** SQL for a person's `StoredAccounts` of one type. */
export const accountOf = (employeeId: string, typeCode: string): string =>
  accountsWhere(`employee_id = ${employeeId} and leave_type_code = ${typeCode}`);

function rowsOfType<Row>({ code }: Columns<unknown>, typeCode: string, rowAt: (index: number) => Row): Row[] {
  const rows: Row[] = [];
  code?.forEach((itsCode, index) => itsCode === typeCode && rows.push(rowAt(index)));
  return rows;
}

export const accountOfType = ({ openings, credits, usage }: StoredAccounts, typeCode: string) =>
  ({
    openings: rowsOfType(openings, typeCode, (row) => ({
      year: openings.year[row],
      opening: openings.opening[row],
      asOn: openings.asOn[row],
      approvedBefore: openings.approvedBefore[row],
    })),
    credits: rowsOfType(credits, typeCode, (row) => ({ date: credits.date[row], days: credits.days[row] })),
    usage: rowsOfType(usage, typeCode, (row) => ({
      year: usage.year[row],
      used: usage.used[row],
      usedFromJuly: usage.usedFromJuly[row],
      pending: usage.pending[row],
      pendingFromJuly: usage.pendingFromJuly[row],
    })),
  }) as LeaveAccount;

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
  return new Map(rows.map(({ id, account }) => [id, accountOfType(account, typeCode)]));
}
