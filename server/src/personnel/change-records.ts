import { dateInIndia, hasOwnBalance, yearOf } from '@employee-records/core';
import {
  IMPORT_TABLES,
  type Counts,
  type ImportReport,
  type ImportTable,
} from '@employee-records/core/import-messages';
import type { Transaction } from '../database/database.js';
import { FaultLog, words } from './faults.js';
import { checkBalances, type BalanceChanges } from './openings/balance-changes.js';
import { limitToScope } from './clerk-limits.js';
import { chooseJoins, takeTurn, type Load, type LoadOptions, type Plan } from './load.js';
import { planCredits } from './credits/plan.js';
import { asChangedEmployees } from './employees/lines.js';
import { findNamedEmployees } from './employees/known.js';
import { planEmployees } from './employees/plan.js';
import { planEntries } from './book/plan.js';
import { planHolidays } from './holidays/plan.js';
import { planLeaveTypes, readTypes } from './leave-types/plan.js';
import { planOpenings } from './openings/plan.js';
import { createPreview, readPreview } from './preview.js';
import type { Supply } from './rows.js';
import { stageRows } from './stage.js';
import { addToLog } from './log.js';

type Plans = Partial<Record<ImportTable, Plan>>;

/** The office's own time limits are meant for the API. */
const importSettings = `
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0; set local lock_timeout = 0;
  set local work_mem = '64MB'; set local random_page_cost = 1.1; set local jit = off`;

async function plan(load: Load): Promise<{ plans: Plans; balances: BalanceChanges }> {
  const step = <Result>(share: number, work: (load: Load) => Promise<Result>) => {
    load.options.onProgress?.('checking', share);
    return work(load);
  };
  const isGiven = (id: ImportTable) => load.sheets.some(({ table }) => table === id);
  await chooseJoins(load);
  await load.transaction.script(createPreview);
  await step(0, findNamedEmployees);
  await step(0, limitToScope);
  // Holidays and entries can be passed over, since no other plan reads theirs.
  const plans: Plans = {
    employees: await step(0, planEmployees),
    leave_types: await step(0.2, planLeaveTypes),
    ...(isGiven('holidays') && { holidays: await step(0.2, planHolidays) }),
    openings: await step(0.2, planOpenings),
    credits: await step(0.4, planCredits),
    ...(isGiven('entries') && { entries: await step(0.5, planEntries) }),
  };
  const balances = await step(0.9, checkBalances);
  for (const [table, { changes }] of Object.entries(plans)) {
    if (changes && isGiven(table as ImportTable) && load.faults.count === 0)
      await load.transaction.script(
        `insert into previewed_changes select '${table}', * from (${changes}) line`,
      );
  }
  return { plans, balances };
}

async function countByTable(load: Load, plans: Plans): Promise<ImportReport['tables']> {
  const tables: ImportReport['tables'] = [];
  for (const id of IMPORT_TABLES) {
    const sheets = load.sheets.filter(({ table }) => table === id);
    if (sheets.length === 0) continue;
    const count = (which: 'added' | 'changed' | 'removed') =>
      `${plans[id]?.[which] ? `(select count(*) from ${plans[id][which]})` : 0} as ${which}`;
    const rows = await load.transaction.query<Counts>(
      `select ${count('added')}, ${count('changed')}, ${count('removed')}`,
    );
    const { added, changed, removed } = rows[0] as Counts;
    // Only an opening is removed by a row of its own.
    const acting = added + changed + (id === 'openings' ? removed : 0);
    const unchanged = sheets.reduce((sum, { rows }) => sum + rows, 0) - acting;
    tables.push({ table: words.table(id), tableId: id, added, changed, unchanged, removed });
  }
  return tables;
}

async function fingerprintOf(load: Load, plans: Plans, { digest }: BalanceChanges): Promise<string> {
  const sums = Object.entries(plans).map(
    ([id, { previewed }]) =>
      `(select sum(hashtextextended(previewed::text, 0))::text from ${previewed} previewed) as ${id}`,
  );
  return digest.update(JSON.stringify(await load.transaction.query(`select ${sums}`))).digest('base64url');
}

async function describeCarrying(load: Load, refused: boolean): Promise<ImportReport['leaveTypes']> {
  const types = (await readTypes(load, refused ? 'leave_types' : 'known_leave_types')).filter(
    (type) => hasOwnBalance(type) && type.carryingSaid !== false,
  );
  const codes = (carries: boolean) =>
    types.flatMap(({ code, carriesForward }) => (carriesForward === carries ? [code] : []));
  return { carryForward: codes(true), lapse: codes(false) };
}

async function reportOn(load: Load, plans: Plans, balances: BalanceChanges): Promise<ImportReport> {
  const { clerk, expect, dryRun } = load.options;
  const refused = load.faults.count > 0;
  const tables = refused ? [] : await countByTable(load, plans);
  const total = (count: keyof Counts) => tables.reduce((sum, table) => sum + table[count], 0);
  const fingerprint =
    !refused && (clerk || expect !== undefined) ? await fingerprintOf(load, plans, balances) : null;
  const preview = refused ? { changes: [], changeCount: 0 } : await readPreview(load);
  return {
    added: total('added'),
    changed: total('changed'),
    unchanged: total('unchanged'),
    removed: total('removed'),
    faults: load.faults.list(),
    faultCount: load.faults.count,
    dryRun: Boolean(dryRun),
    read: load.sheets.map(({ file, sheet, table: tableId, rows, headings = [] }) => ({
      file,
      sheet,
      table: words.table(tableId),
      tableId,
      rows,
      headings,
    })),
    tables,
    ...preview,
    changedEmployees: asChangedEmployees(preview.changes),
    movableApplications: 0,
    changedOpenings: refused ? [] : balances.list(),
    changedOpeningCount: refused ? 0 : balances.count,
    leaveTypes: await describeCarrying(load, refused),
    notes: load.notes.map(words.note),
    noteDetails: load.notes,
    fingerprint,
    stale: !refused && expect !== undefined && expect !== fingerprint,
    ...load.report,
  };
}

/** The log keeps the lines of the preview, and so what each change replaced. */
async function keep({ transaction, options }: Load, plans: Plans, report: ImportReport): Promise<void> {
  const tables = report.tables.flatMap(({ tableId, added, changed, removed }) =>
    added + changed + removed > 0 ? [tableId] : [],
  );
  if (tables.length === 0) return;
  const touched = Object.values(plans).flatMap(({ touched }) =>
    touched ? [`select employee_id from ${touched} touched`] : [],
  );
  const logId = await addToLog(
    { transaction, ...options },
    options.logAs ?? { action: 'upload', details: { tables } },
    { select: touched.join(' union all ') },
  );
  await transaction.query('insert into office_log_changes select $1, * from previewed_changes', [logId]);
}

async function write(load: Load, plans: Plans, report: ImportReport): Promise<void> {
  const { onProgress } = load.options;
  for (const { tableId, added, changed, removed } of report.tables) {
    onProgress?.('writing', IMPORT_TABLES.indexOf(tableId) / 10);
    if (added + changed + removed > 0) await plans[tableId]?.apply();
  }
  for (const { tableId, changed } of report.tables) if (changed > 0) await plans[tableId]?.finish?.();
  await keep(load, plans, report);
}

/**
 * The one way to change personnel records: stage the rows, check them as sets, preview, and if there is no fault,
 * apply them and keep what was there. A refusal is a report with faults. Call it once in a transaction.
 */
export async function changeRecords(
  transaction: Transaction,
  supply: Supply,
  { now = new Date(), notes = [], ...options }: LoadOptions = {},
): Promise<ImportReport> {
  const today = dateInIndia(now);
  const load: Load = {
    transaction,
    options: { ...options, now, today, thisYear: yearOf(today) },
    faults: new FaultLog(),
    notes: [],
    sheets: [],
    report: {},
    readInFull: true,
  };
  await transaction.script(importSettings);
  await stageRows(load, supply);
  // A preview waits for nobody. Should the records change under it, confirming it finds another fingerprint.
  if (!options.dryRun) await takeTurn(transaction);
  const { plans, balances } = await plan(load);
  load.notes.push(...notes);
  const report = await reportOn(load, plans, balances);
  if (report.faultCount === 0 && !report.dryRun && !report.stale) await write(load, plans, report);
  return { ...report, ...load.report };
}
