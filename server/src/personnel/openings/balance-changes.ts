import { createHash } from 'node:crypto';
import { yearOf } from '@employee-records/core';
import { message, type ChangedOpening } from '@employee-records/core/import-messages';
import { REMOVE } from '@employee-records/core/typed-values';
import { firstFew } from '../faults.js';
import { LIMITS } from '../limits.js';
import { locate, mayOverwrite, note, reportAt, type Load } from '../load.js';
import { addToPreview } from '../preview.js';
import {
  changeIn,
  deductionFault,
  openingFault,
  valuesOf,
  yearsAlteredByType,
  type BalanceChange,
} from './balance-guards.js';
import { lineOf } from './balance-lines.js';
import { readPlannedAccounts, type PlannedAccount, type PlannedOpening } from './planned-accounts.js';

/** What the import would do to balances that people already have. */
export class BalanceChanges {
  count = 0;
  /** Of what matters in a preview. Days applied for meanwhile do not, unless the balance would now be overdrawn. */
  readonly digest = createHash('sha256');
  private readonly overdrawn: ChangedOpening[] = [];
  private readonly others: ChangedOpening[] = [];

  add({ lapsing, ...change }: BalanceChange): void {
    const { availableBefore, availableAfter, ...opening } = change;
    const kept = availableAfter < 0 ? this.overdrawn : this.others;
    if (kept.length < LIMITS.listed) kept.push(change);
    this.digest.update(JSON.stringify([opening, availableAfter < 0]));
    this.count += 1;
  }

  list(): ChangedOpening[] {
    return [...this.overdrawn, ...this.others].slice(0, LIMITS.listed);
  }
}

/** An export without `stated_opening` has credits and carried days in its `opening`. The same figure says nothing new. */
const isReadBack = ({ sheets }: Load, row: PlannedOpening, account: PlannedAccount) =>
  sheets.some(({ part, wholeOpenings }) => wholeOpenings && part === locate(row.place).part) &&
  row.opening === changeIn(account, row.year).openingBefore;

/** Gives each year of the account that changes, and reports the rows that would make or lose days. */
function checkAccount(load: Load, account: PlannedAccount): BalanceChange[] {
  const { setting, openings, credits } = account;
  const overwrite = mayOverwrite(load);
  const altered = setting ? yearsAlteredByType(account, load.options.thisYear) : [];
  const years = new Set([
    ...altered,
    ...openings.map(({ year }) => year),
    ...credits.map(({ date }) => yearOf(date)),
  ]);
  const changes = [...years].sort().map((year) => changeIn(account, year));

  for (const change of changes) {
    if (setting && altered.includes(change.year) && !overwrite)
      reportAt(load, setting.place, setting.column, null, message('alters-balance', valuesOf(change)));
    const row = openings.find(({ year }) => year === change.year);
    const cause = row && openingFault(overwrite, row, change, account);
    if (cause) reportAt(load, row.place, 'opening', String(row.opening ?? REMOVE), cause);
  }
  for (const { place, date, days } of credits) {
    const cause = days < 0 && !overwrite && deductionFault(date, account);
    if (cause) reportAt(load, place, 'days', String(days), cause);
  }
  return changes;
}

/** A year's first figure takes the place of nothing. */
const isFirstFigure = (
  { stored, openings, credits }: PlannedAccount,
  { year, openingBefore }: BalanceChange,
) =>
  openingBefore === 0 &&
  openings.some((row) => row.year === year) &&
  !stored.openings.some((opening) => opening.year === year) &&
  !credits.some(({ date }) => yearOf(date) === year);

/** What counts on top of a stated figure, which the office may have thought was in it. */
const ON_TOP = {
  'credits-on-top': ({ stored }, { year }) => stored.credits.some(({ date }) => yearOf(date) === year),
  'pending-on-top': ({ stored, typeAfter }, { year }) =>
    typeAfter.carriesForward && stored.usage.some((usage) => usage.year < year && usage.pending > 0),
} satisfies Record<string, (account: PlannedAccount, row: PlannedOpening) => boolean>;

/** Works out each changed balance before and after, for the preview, and reports what would make or lose days. */
export async function checkBalances(load: Load): Promise<BalanceChanges> {
  const changes = new BalanceChanges();
  const readBack: number[] = [];
  const notes = (Object.keys(ON_TOP) as (keyof typeof ON_TOP)[]).map((code) => ({
    code,
    named: [] as string[],
  }));
  for await (const accounts of readPlannedAccounts(load)) {
    const lines = [];
    for (const account of accounts) {
      const repeated = account.openings.filter((row) => isReadBack(load, row, account));
      readBack.push(...repeated.map(({ place }) => place));
      account.openings = account.openings.filter((row) => !repeated.includes(row));

      for (const change of checkAccount(load, account)) {
        if (!isFirstFigure(account, change)) changes.add(change);
        lines.push(lineOf(account, change));
      }
      for (const row of account.openings.filter(({ opening }) => opening !== null)) {
        for (const { code, named } of notes)
          if (ON_TOP[code](account, row))
            named.push(`${account.employeeCode} ${account.typeAfter.code} ${row.year}`);
      }
    }
    if (load.faults.count === 0) await addToPreview(load, lines);
  }
  for (const { code, named } of notes)
    if (named.length > 0) note(load, message(code, { balances: firstFew(named) }));
  await load.transaction.query('delete from planned_openings where place in (select unnest($1::bigint[]))', [
    readBack,
  ]);
  return changes;
}
