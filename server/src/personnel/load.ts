import type { IsoDate } from '@employee-records/core';
import {
  message,
  type ImportNote,
  type ImportReport,
  type ImportTable,
  type Message,
  type NoteCode,
  type Origin,
  type ValuesFor,
} from '@employee-records/core/import-messages';
import type { Queryable, Transaction } from '../database/database.js';
import { advisoryLocks } from '../database/locks.js';
import { abridge, firstFew, type Cause, type FaultLog } from './faults.js';
import { LIMITS } from './limits.js';
import type { Logged } from './log.js';
import type { Phase } from './progress.js';
import type { GivenRows } from './rows.js';

/** Someone who uploads at the desk. The SQL takes no parameters, and gives one column of employee ids. */
export interface UploadingClerk {
  id: string;
  /** May read and write service books. */
  books: boolean;
  /** SQL for the people in scope, under the reporting lines of the given relation. Null for everyone. */
  scope: ((employees: string) => string) | null;
}

export interface LoadOptions {
  /** Check and count, but write nothing. */
  dryRun?: boolean;
  /** Apply the changes that are otherwise stopped as likely mistakes, such as a lower opening. */
  overwrite?: boolean;
  /** As `overwrite`, and make the books' sections and the years of holidays that the files name equal to them. */
  replace?: boolean;
  /** The rows are a form's, so whoever gave them had the stored values in sight. */
  byForm?: boolean;
  /** Also send the live applications of those whose officer changes to the new one. */
  moveApplications?: boolean;
  /** Gives the present year, and dates what is written. */
  now?: Date;
  /** The caller's own notes, to follow those of the import. */
  notes?: ImportNote[];
  clerk?: UploadingClerk;
  /** The fingerprint of a preview. If the import would now do anything else, it writes nothing. */
  expect?: string;
  /** Told how far the present phase has come, from 0 to 1. */
  onProgress?(phase: Phase, share: number): void;
  /** How the log names the change. Without this it is an upload. */
  logAs?: Logged;
}

export interface StagedSheet extends Origin, Omit<GivenRows, 'batches'> {
  part: number;
  rows: number;
}

/** What the steps of one import share. */
export interface Load {
  transaction: Transaction;
  options: LoadOptions & { now: Date; today: IsoDate; thisYear: number };
  faults: FaultLog;
  notes: ImportNote[];
  sheets: StagedSheet[];
  /** What the plans add to the report, whether or not it is refused. */
  report: Partial<ImportReport>;
  /** False once a file could not be read to its end. It may hold the codes that others refer to. */
  readInFull: boolean;
}

/** What one table's rows would do, as SQL that may follow `from`. Nothing is written until `apply`. */
export interface Plan {
  added: string;
  changed?: string;
  removed?: string;
  /** All that a person confirms by a preview. It has nothing random, and nothing that a clerk may not see. */
  previewed: string;
  /** The lines of the preview, with the columns of `previewed_changes` after `kind`. Balances have theirs from `checkBalances`. */
  changes?: string;
  /** Has the `employee_id` of everyone whose records change. */
  touched?: string;
  apply(): Promise<unknown>;
  /** Writes that lock people's accounts, and so come after every table's long ones. */
  finish?(): Promise<unknown>;
}

export const mayOverwrite = ({ options }: Load): boolean => Boolean(options.overwrite || options.replace);

/** A staged row's `place` says where it came from, as one number that sorts in reading order. */
export const ROWS_PER_PART = 2 ** 32;

export const locate = (place: number) => ({
  part: Math.floor(place / ROWS_PER_PART),
  row: place % ROWS_PER_PART,
});

export function reportAt(
  load: Load,
  place: number,
  column: string,
  value: string | null,
  cause: Cause,
): void {
  const { part, row } = locate(place);
  const heading = load.sheets.find((sheet) => sheet.part === part && column in sheet.columns)?.columns[column]
    ?.heading;
  load.faults.add(part, { row, column, heading, value, ...cause });
}

interface Offender {
  place: number;
  value: string | null;
}

/** Records a fault for each row of a query that gives at least `place` and `value`. */
export async function reportRows<Extra = unknown>(
  load: Load,
  column: string,
  query: string,
  explain: (row: Offender & Extra) => Cause,
): Promise<void> {
  const rows = await load.transaction.query<Offender & Extra & { total: number }>(
    `select *, count(*) over () as total from (${query}) offender order by place limit ${LIMITS.listed}`,
  );
  for (const row of rows) reportAt(load, row.place, column, row.value, explain(row));
  load.faults.addUnlisted((rows[0]?.total ?? 0) - rows.length);
}

export function note(load: Load, what: Message<NoteCode>, origin?: Origin): void {
  load.notes.push({ file: origin?.file ?? null, sheet: origin?.sheet ?? null, ...what });
}

/** The first few different texts in a query's one column. */
export async function firstFewOf(load: Load, query: string): Promise<string[]> {
  const rows = await load.transaction.query<{ text: string; total: number }>(
    `select text, count(*) over () as total from (${query}) found (text) group by 1 order by 1 limit ${LIMITS.named}`,
  );
  return firstFew(
    rows.map(({ text }) => abridge(text)),
    rows[0]?.total,
  );
}

type NoteOfPeople = {
  [Code in NoteCode]: ValuesFor<Code> extends [{ people: unknown }] ? Code : never;
}[NoteCode];

/** Adds the note if the query names anybody. */
export async function notePeople(load: Load, code: NoteOfPeople, query: string): Promise<void> {
  const people = await firstFewOf(load, query);
  if (people.length > 0) note(load, message(code, { people }));
}

/** SQL for a person as notes name them. */
export const named = (row: string): string => `${row}.employee_code || ' ' || ${row}.name`;

/** Keeps a query's rows until the import ends, with the statistics that later joins need. */
export function createTempTable(load: Load, name: string, query: string): Promise<void> {
  return load.transaction.script(`create temp table ${name} on commit drop as ${query}; analyze ${name}`);
}

export async function countRows(load: Load, from: string): Promise<number> {
  const [row] = await load.transaction.query<{ count: number }>(`select count(*) from ${from}`);
  return row?.count ?? 0;
}

export const hasRows = ({ sheets }: Load, table: ImportTable): boolean =>
  sheets.some((sheet) => sheet.table === table && sheet.rows > 0);

const FEW_ROWS = 2_000;

/** Many rows are joined with whole tables, where a nested loop chosen on a poor estimate would take hours. */
export function chooseJoins({ transaction, sheets }: Load): Promise<void> {
  const rows = sheets.reduce((sum, sheet) => sum + sheet.rows, 0);
  return transaction.script(`set local enable_nestloop = ${rows <= FEW_ROWS}`);
}

/** For statements that may go by an index, as where the stored tables are far larger than the files. */
export async function withIndexLookups(load: Load, work: () => Promise<unknown>): Promise<void> {
  await load.transaction.script('set local enable_nestloop = on');
  await work();
  await chooseJoins(load);
}

/** Changes to the records take turns, so that each is checked against what the one before it left. */
export const takeTurn = (transaction: Queryable) =>
  transaction.query(`select pg_advisory_xact_lock(${advisoryLocks.import}, 0)`);
