import { balanceIn, EMPTY_ACCOUNT, yearOf, type LeaveAccount, type LeaveType } from '@employee-records/core';
import { message } from '@employee-records/core/import-messages';
import type { CreditItems, ItemsQuery, OrderKey } from '@employee-records/core/office';
import type { Transaction } from '../../database/database.js';
import { accountsOf } from '../../leave-account/stored.js';
import { addToLog, type Author } from '../log.js';
import { addToPreview, createPreview, type PreviewLine } from '../preview.js';
import { readItems } from './items.js';

export interface Revision extends OrderKey, ItemsQuery {
  type: LeaveType;
  action: 'withdraw' | 'reduce-credit';
  reason: string | null;
  dryRun: boolean;
}

export interface Reviser extends Author {
  transaction: Transaction;
  reportProgress(percent: number): void;
}

interface Revised {
  employeeId: string;
  employeeCode: string;
  name: string;
  /** More than one where the order was entered twice. */
  struckOut: number[];
  kept: number;
}

const PEOPLE_AT_A_TIME = 2000;

function accountAfter(account: LeaveAccount, { struckOut, kept }: Revised, date: string): LeaveAccount {
  const credits = [...account.credits];
  for (const days of struckOut) {
    const index = credits.findIndex((credit) => credit.date === date && credit.days === days);
    if (index >= 0) credits.splice(index, 1);
  }
  return { ...account, credits: kept === 0 ? credits : [...credits, { date, days: kept }] };
}

function lineOf({ type, date, orderNumber }: Revision, revised: Revised, account: LeaveAccount): PreviewLine {
  const { struckOut, kept, ...person } = revised;
  const available = (account: LeaveAccount) => balanceIn(yearOf(date), type, account)?.available ?? 0;
  const [before, after] = [available(account), available(accountAfter(account, revised, date))];
  const credit = (days: number | string) => `${days} (${orderNumber}, ${date})`;
  return {
    ...person,
    table: 'credits',
    place: null,
    change: 'changed',
    record: `${type.code} ${yearOf(date)}`,
    fields: [
      { field: 'credit', before: credit(struckOut.join(' + ')), after: kept === 0 ? null : credit(kept) },
      { field: 'available', before: String(before), after: String(after) },
    ],
    effect: after < Math.min(before, 0) ? message('overdraws', { days: -after }) : null,
  };
}

async function previewRevision({ transaction, reportProgress }: Reviser, revision: Revision): Promise<void> {
  await transaction.script(createPreview);
  const people = await transaction.query<Revised>(
    `select e.id as "employeeId", e.employee_code as "employeeCode", e.name, json_agg(days) as "struckOut",
       max(kept) as kept
     from revised_credits join employees e on e.id = employee_id group by e.id`,
  );
  for (let start = 0; start < people.length; start += PEOPLE_AT_A_TIME) {
    reportProgress((80 * start) / people.length);
    const batch = people.slice(start, start + PEOPLE_AT_A_TIME);
    const accounts = await accountsOf(
      transaction,
      batch.map(({ employeeId }) => employeeId),
      revision.type.code,
    );
    const lines = batch.map((person) =>
      lineOf(revision, person, accounts.get(person.employeeId) ?? EMPTY_ACCOUNT),
    );
    await addToPreview({ transaction }, lines);
  }
  await transaction.script('analyze previewed_changes');
}

async function storeRevision(at: Reviser, revision: Revision): Promise<void> {
  const { transaction, clerk, now } = at;
  const { action, orderNumber, leaveTypeCode, date, reason } = revision;
  const revise = (days: string, condition: string) =>
    transaction.query(
      `insert into credit_revisions
         (employee_id, leave_type_code, date, order_number, days, reason, recorded_by, recorded_at)
       select employee_id, $leaveTypeCode, $date, order_number, ${days}, $reason, $clerkId, $now
       from revised_credits where ${condition} order by employee_id`,
      { ...revision, clerkId: clerk?.id ?? null, now },
    );
  await revise('null', 'true');
  await revise('kept', 'kept <> 0');
  const logId = await addToLog(
    at,
    { action, orderNumber, details: { leaveTypeCode, date, reason: reason ?? undefined } },
    { select: 'select employee_id from revised_credits' },
  );
  await transaction.query('insert into office_log_changes select $1, * from previewed_changes', [logId]);
}

/**
 * Strikes out the credits in the temporary table `revised_credits (employee_id, order_number, days, kept)`, and enters
 * again those that keep some days. Gives how many people that is, and their balances before and after.
 */
export async function reviseCredits(
  at: Reviser,
  revision: Revision,
): Promise<CreditItems & { people: number }> {
  const { transaction } = at;
  await transaction.script('analyze revised_credits');
  await previewRevision(at, revision);
  const people = `select employee_id, max(kept) - sum(days) as days, 'withdrawn' as basis, true as is_usual
    from revised_credits group by 1`;
  const items = await readItems(
    transaction,
    { people, type: revision.type, year: yearOf(revision.date) },
    revision,
  );
  const [{ count = 0 } = {}] = await transaction.query<{ count: number }>(
    'select count(*) from previewed_changes',
  );
  if (!revision.dryRun && count > 0) await storeRevision(at, revision);
  return { ...items, people: count };
}
