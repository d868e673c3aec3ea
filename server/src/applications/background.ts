// What an officer reads beside each application of a page. Only its holder reads the applicant's leave account.
import { yearOf, type Approval, type Person } from '@employee-records/core';
import { toBalances } from '../leave-account/balances.js';
import type { LeavePolicy } from '../leave-account/policy.js';
import { accountOf, type StoredAccounts } from '../leave-account/stored.js';
import { nearPage, overlapsAmong, type Near } from './overlaps.js';
import { HELD } from './readers.js';
import type { StoredRow } from './rows.js';

export interface PageBackground {
  callerId: string;
  /** By employee id and type. */
  accounts: Record<string, StoredAccounts> | null;
  /** By application id. */
  takenBefore: Record<string, number> | null;
  near: Near;
}

/** SQL for each part, from the table `page`. */
export const pageBackground: Record<keyof PageBackground, string> = {
  callerId: 'caller.id',
  accounts: `(
    select json_object_agg(employee_id || charged_to, ${accountOf('a.employee_id', 'a.charged_to')})
    from (select distinct employee_id, charged_to from page a where charged_to is not null and ${HELD}) a)`,
  takenBefore: `(
    select json_object_agg(a.id, (
      select coalesce(sum(days - coalesce(days_restored, 0)), 0) from applications
      where employee_id = a.employee_id and kind = 'leave' and leave_type_code = a.leave_type_code
        and status in ('approved', 'cancelled') and id <> a.id))
    from page a where a.kind = 'leave' and a.charged_to is null and ${HELD})`,
  near: nearPage,
};

export type Background = Omit<Approval, 'application' | 'applicant' | 'absence' | 'staffAway'>;

export const NO_BACKGROUND: Background = {
  balances: [],
  takenBefore: null,
  overlaps: [],
  overlapTotal: 0,
  sameOffice: { approved: 0, pending: 0 },
  withoutBackground: true,
};

/** Gives each row of the page its share. */
export function backgroundsFrom(shared: PageBackground, policy: LeavePolicy, thisYear: number) {
  const overlapsOf = overlapsAmong(shared.near, policy);
  const accounts = new Map(
    Object.entries(shared.accounts ?? {}).map(([key, account]) => [
      key,
      toBalances(account, policy, thisYear),
    ]),
  );
  return (row: StoredRow, applicant: Person): Background => {
    const balances =
      (row.officerId === shared.callerId && accounts.get(row.employeeId + row.chargedTo)) || [];
    return {
      balances: balances.filter(({ year }) => year >= yearOf(row.fromDate) && year <= yearOf(row.toDate)),
      takenBefore: shared.takenBefore?.[row.id] ?? null,
      ...overlapsOf(row, applicant),
    };
  };
}
