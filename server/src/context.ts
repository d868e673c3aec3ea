import type { Database } from './database/database.js';

/** The records, and the clock that dates what is done to them. */
export interface Context {
  database: Database;
  now: () => Date;
}
