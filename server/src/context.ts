import type { Database } from './database/database.js';

/** What one server process keeps between requests. Each feature declares its own slot. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Cache {}

/** The records, and the clock that dates what is done to them. */
export interface Context {
  database: Database;
  now: () => Date;
  /** Absent in commands, which ask once. */
  cache?: Cache;
}
