import type { Database, Transaction } from '../database/database.js';

const BATCH = 250;

/** Gives the rows of a query without holding more than two batches of them. One scan ends before the next begins. */
export async function* scanRows<Row>(transaction: Transaction, query: string, values?: unknown[]) {
  await transaction.query(`declare scan no scroll cursor for ${query}`, values);
  const fetch = () => transaction.query<Row>(`fetch ${BATCH} from scan`);
  let rows = await fetch();
  while (rows.length > 0) {
    // The database makes the next batch while this one is worked on. If the work fails, that is the error to tell.
    const next = fetch();
    next.catch(() => undefined);
    yield* rows;
    rows = await next;
  }
  await transaction.script('close scan');
}

/** One moment of the database. */
export interface Snapshot extends Transaction {
  scan<Row>(query: string, values?: unknown[]): AsyncGenerator<Row>;
}

/** Runs long reads, while the API goes on writing. */
export function inSnapshot<Result>(
  database: Database,
  work: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.script(`
      set transaction isolation level repeatable read, read only;
      set local statement_timeout = 0; set local cursor_tuple_fraction = 1; set local work_mem = '64MB';
      set local jit = off`);
    return work({ ...transaction, scan: (query, values) => scanRows(transaction, query, values) });
  });
}
