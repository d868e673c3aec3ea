import { createHash } from 'node:crypto';

/** A short, index-driven statement of the API, which PostgreSQL plans once per connection. */
export interface Prepared {
  name: string;
  text: string;
}

export function prepared(text: string): Prepared {
  return { name: createHash('sha256').update(text).digest('hex').slice(0, 16), text };
}

export type Call = readonly [statement: Prepared, values: unknown[]];

/** For a statement with too many values to number. Each `$name` comes from the last object that has it. */
export function withNamedValues(text: string): (...sources: Record<string, unknown>[]) => Call {
  const placeholder = /(?<=\$)[a-z_]+/g;
  const names = [...new Set(text.match(placeholder))];
  const statement = prepared(text.replace(placeholder, (name) => String(names.indexOf(name) + 1)));
  return (...sources) => [
    statement,
    names.map((name) => {
      const source = sources.findLast((values) => name in values);
      if (!source) throw new Error(`No value was given for $${name}.`);
      return source[name];
    }),
  ];
}

/** Pass JSON values as text, written `$1::text::json`, so that both drivers send the same bytes. */
export interface Queryable {
  query<Row>(statement: string | Prepared, values?: unknown[]): Promise<Row[]>;
}

export type CopySource = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

export interface Transaction extends Queryable {
  /** Runs several statements that take no values. */
  script(statements: string): Promise<void>;
  /** `COPY target FROM STDIN`, where target is `table (columns)`. */
  copyFrom(target: string, source: CopySource, format?: 'text' | 'csv'): Promise<void>;
}

export interface Decision<Result> {
  write?: Call;
  result: Result;
}

export interface Database extends Queryable {
  /** Commits when `work` resolves and rolls back when it throws. Inside it, use only the transaction. */
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * One transaction in two round trips: lock and read, then write and commit. The lock is a statement of its
   * own because a statement's snapshot is taken before any lock that it waits for.
   */
  readThenWrite<Row, Result>(
    lock: Call,
    read: Call,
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
