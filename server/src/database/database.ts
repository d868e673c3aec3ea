import { createHash } from 'node:crypto';

/** By position for `$1`, or by name for `$fromDate`. One statement uses only one of the two. */
export type Values = unknown[] | object;

interface Numbered {
  text: string;
  /** The name that each position had. */
  valueNames: string[];
}

/** A short, index-driven statement of the API, which PostgreSQL plans once per connection. */
export interface Prepared extends Numbered {
  name: string;
}

function numbered(text: string): Numbered {
  const placeholder = /(?<=(?<!\$)\$)[a-z]\w*/g;
  const valueNames = [...new Set(text.match(placeholder))];
  return { text: text.replace(placeholder, (name) => String(valueNames.indexOf(name) + 1)), valueNames };
}

export function prepared(text: string): Prepared {
  return { name: createHash('sha256').update(text).digest('hex').slice(0, 16), ...numbered(text) };
}

/** A statement as the drivers take it, with its values by position. */
export function forDriver(statement: string | Prepared, values: Values = []) {
  const name = typeof statement === 'string' ? undefined : statement.name;
  if (Array.isArray(values)) {
    return { name, text: typeof statement === 'string' ? statement : statement.text, values };
  }
  const { text, valueNames } = typeof statement === 'string' ? numbered(statement) : statement;
  const valueOf = (valueName: string) => {
    if (!(valueName in values)) throw new Error(`No value was given for $${valueName}.`);
    return (values as Record<string, unknown>)[valueName];
  };
  return { name, text, values: valueNames.map(valueOf) };
}

export type BoundStatement = readonly [statement: Prepared, values: Values];

/** Pass JSON values as text, written `$1::text::json`, so that both drivers send the same bytes. */
export interface Queryable {
  query<Row>(statement: string | Prepared, values?: Values): Promise<Row[]>;
}

export type CopySource = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

export interface Transaction extends Queryable {
  /** Runs several statements that take no values. */
  script(statements: string): Promise<void>;
  /** `COPY target FROM STDIN`, where target is `table (columns)`. */
  copyFrom(target: string, source: CopySource, format?: 'text' | 'csv'): Promise<void>;
}

/** What to write, if anything, and the result: known beforehand, or made from the rows that the write returns. */
export type Decision<Result> =
  | { write?: BoundStatement; result: Result }
  | { write: BoundStatement; resultFrom(written: never[]): Result };

export const resultOf = <Result>(decision: Decision<Result>, written: never[] = []): Result =>
  'result' in decision ? decision.result : decision.resultFrom(written);

export interface Database extends Queryable {
  /** Commits when `work` resolves and rolls back when it throws. Inside it, use only the transaction. */
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * One transaction in two round trips: lock and read, then write and commit. The lock is a statement of its
   * own because a statement's snapshot is taken before any lock that it waits for.
   */
  readThenWrite<Row, Result>(
    lock: BoundStatement,
    read: BoundStatement,
    decide: (rows: Row[]) => Decision<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** The database cannot be reached, or is too busy to answer in time. The same call may succeed later. */
export class DatabaseUnavailable extends Error {}

/** Another transaction holds a lock that the statement needed. */
export class LockUnavailable extends DatabaseUnavailable {}

/** The name of the constraint that a failed statement broke, if that is why it failed. */
export function brokenConstraint(error: unknown): string | undefined {
  return error instanceof Error && 'constraint' in error && typeof error.constraint === 'string'
    ? error.constraint
    : undefined;
}
