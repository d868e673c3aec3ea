import type { Database } from '../database/database.js';

const BATCH = 5000;

/** Gives the rows of a query without holding more than a batch of them. */
export type Scan = <Row>(query: string) => AsyncGenerator<Row>;

/** Runs long reads against one moment of the database, while the API goes on writing. */
export function inSnapshot<Result>(
  database: Database,
  work: (scan: Scan) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.script(`
      set transaction isolation level repeatable read, read only;
      set local statement_timeout = 0; set local cursor_tuple_fraction = 1; set local work_mem = '64MB'`);
    return work(async function* <Row>(query: string) {
      await transaction.script(`declare scan no scroll cursor for ${query}`);
      let rows: Row[];
      do {
        rows = await transaction.query<Row>(`fetch ${BATCH} from scan`);
        yield* rows;
      } while (rows.length === BATCH);
      await transaction.script('close scan');
    });
  });
}
