import type { Transaction } from '../../database/database.js';
import { describeOrigin, type FaultLog, type Origin } from '../faults.js';
import { LIMITS } from '../limits.js';
import { ROWS_PER_PART } from '../rows/encode.js';
import type { Table } from '../rows/tables.js';

export interface LoadOptions {
  /** Check and count, but write nothing. */
  dryRun?: boolean;
  /** Apply lower openings and corrections to service-book entries. */
  overwrite?: boolean;
  /** As `overwrite`, and make each employee's section that the files name equal to the files. */
  replace?: boolean;
  /** Dates the entries that are added or corrected. */
  now?: Date;
}

export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
}

export interface StagedSheet extends Origin {
  part: number;
  table: Table;
  rows: number;
  absentColumns: string[];
}

/** How much more text the database may be given, and what to say when it is used up. */
export interface Room {
  bytes: number;
  refusal: string;
}

/** What the steps of one import share. */
export interface Load {
  transaction: Transaction;
  options: LoadOptions;
  faults: FaultLog;
  notes: string[];
  sheets: StagedSheet[];
  /** False once a file could not be read to its end. It may hold the codes that others refer to. */
  readInFull: boolean;
  room: Room;
}

/** What one table's rows would do. Nothing is written until `apply`. */
export interface Plan {
  added: number;
  changed: number;
  removed?: number;
  apply(): Promise<void>;
}

export const mayOverwrite = ({ options }: Load): boolean => Boolean(options.overwrite || options.replace);

const locate = (place: number) => ({ part: Math.floor(place / ROWS_PER_PART), row: place % ROWS_PER_PART });

/** `row 7`, with the file too when it is not the one being spoken of. */
export function describePlace(load: Load, place: number, seenFrom: number): string {
  const { part, row } = locate(place);
  if (part === locate(seenFrom).part) return `row ${row}`;
  return `row ${row} of ${describeOrigin(load.faults.origin(part))}`;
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
  explain: (row: Offender & Extra) => string,
): Promise<void> {
  const rows = await load.transaction.query<Offender & Extra & { total: number }>(
    `select *, count(*) over () as total from (${query}) offender order by place limit ${LIMITS.listed}`,
  );
  for (const offender of rows) {
    const { part, row } = locate(offender.place);
    load.faults.add(part, { row, column, value: offender.value, cause: explain(offender) });
  }
  load.faults.addUnlisted((rows[0]?.total ?? 0) - rows.length);
}

/** Keeps a query's rows until the import ends, with the statistics that later joins need. */
export function keepAs(load: Load, name: string, query: string): Promise<void> {
  return load.transaction.script(`create temp table ${name} on commit drop as ${query}; analyze ${name}`);
}

export async function countRows(load: Load, from: string): Promise<number> {
  const [row] = await load.transaction.query<{ count: number }>(`select count(*) from ${from}`);
  return row?.count ?? 0;
}
