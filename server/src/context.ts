import type { Accounts } from './accounts/accounts.js';
import type { Database } from './database/database.js';

/** The records, and the clock that dates what is done to them. */
export interface Context {
  database: Database;
  now: () => Date;
}

/** What a server is built from. `serve`, `demo` and the stand-in differ in these alone. */
export interface Services extends Context {
  accounts: Accounts;
}
