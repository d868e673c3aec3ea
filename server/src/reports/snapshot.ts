import type { Database, Transaction } from '../database/database.js';

const BATCH = 2000;

/** Gives the rows of a query without holding more than a batch of them. One scan ends before the next begins. */
export async function* scanRows<Row>(transaction: Transaction, query: string, values?: unknown[]) {
  await transaction.query(`declare scan no scroll cursor for ${query}`, values);
  let rows: Row[];
  do {
    rows = await transaction.query<Row>(`fetch ${BATCH} from scan`);
    yield* rows;
  } while (rows.length === BATCH);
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
