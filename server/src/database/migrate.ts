import { CommandError } from '../command-error.js';
import type { Database, Queryable, Transaction } from './database.js';
import { advisoryLocks } from './locks.js';
import { personnel } from './migrations/001-personnel.js';
import { accounts } from './migrations/002-accounts.js';
import { applications } from './migrations/003-applications.js';
import { changes } from './migrations/004-changes.js';
import { credentials } from './migrations/005-credentials.js';
import { leaveAccount } from './migrations/006-leave-account.js';
import { applicationDetails } from './migrations/007-application-details.js';
import { serviceBook } from './migrations/008-service-book.js';
import { office } from './migrations/009-office.js';
import { accountSafety } from './migrations/010-account-safety.js';
import { personnelChanges } from './migrations/011-personnel-changes.js';
import { halfYears } from './migrations/012-half-years.js';
import { creditOrders } from './migrations/013-credit-orders.js';
import { bookHistory } from './migrations/014-book-history.js';
import { forwarding } from './migrations/015-forwarding.js';

/** SQL, or a function for one that needs more. The function gives any lines that the operator should read. */
type Migration = string | ((transaction: Transaction) => Promise<string[]>);

const migrations = Object.entries<Migration>({
  personnel,
  accounts,
  applications,
  changes,
  credentials,
  leaveAccount,
  applicationDetails,
  serviceBook,
  office,
  accountSafety,
  personnelChanges,
  halfYears,
  creditOrders,
  bookHistory,
  forwarding,
});

export const SCHEMA_VERSION = migrations.length;

/** How many migrations the database has had. Refuses one that a newer release has had, and writes nothing. */
export async function schemaVersionOf(database: Queryable): Promise<number> {
  const [isSetUp] = await database.query(`select where to_regclass('schema_migrations') is not null`);
  const rows = isSetUp ? await database.query<{ name: string }>('select name from schema_migrations') : [];
  if (rows.some((row) => !migrations.some(([name]) => name === row.name))) {
    throw new CommandError('This database was set up by a newer version of employee-records. Upgrade first.');
  }
  return rows.length;
}

/** Takes the current schema from one version to another, and gives what the migrations had to tell. */
export async function runMigrations(transaction: Transaction, from: number, to: number): Promise<string[]> {
  await transaction.script(`
    create table if not exists schema_migrations (
      name text primary key,
      applied_at timestamptz not null default now()
    )`);
  const told = [];
  for (const [name, migration] of migrations.slice(from, to)) {
    if (typeof migration === 'string') await transaction.script(migration);
    else told.push(await migration(transaction));
    await transaction.query('insert into schema_migrations (name) values ($name)', { name });
  }
  return told.flat();
}

/** Waits for the requests of any server that is still running, and holds back its next ones. */
const lockEveryTable = `do $$ begin
  execute (
    select 'lock table ' || string_agg(quote_ident(tablename), ', ') from pg_tables
    where schemaname = current_schema() and pg_has_role(tableowner, 'usage'));
end $$`;

const DEADLOCK = '40P01';

/**
 * Brings the schema up to date in one transaction. Processes that start together take turns.
 * With `onlyIfEmpty`, a database that has tables is left as it is.
 */
export async function migrate(database: Database, { onlyIfEmpty = false } = {}): Promise<string[]> {
  try {
    return await database.transaction(async (transaction) => {
      await transaction.script(`select pg_advisory_xact_lock(${advisoryLocks.migration}, 0)`);
      const [encoding] = await transaction.query<{ server_encoding: string }>('show server_encoding');
      if (encoding?.server_encoding !== 'UTF8') {
        throw new CommandError('This database cannot hold Indian scripts. Create it with the UTF8 encoding.');
      }
      const version = await schemaVersionOf(transaction);
      if (version === SCHEMA_VERSION || (version > 0 && onlyIfEmpty)) return [];
      if (version > 0) await transaction.script(lockEveryTable);
      return runMigrations(transaction, version, SCHEMA_VERSION);
    });
  } catch (error) {
    // A running server's requests take the tables in another order.
    if ((error as { code?: string }).code === DEADLOCK) return migrate(database, { onlyIfEmpty });
    throw error;
  }
}
