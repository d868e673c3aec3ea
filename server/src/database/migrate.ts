import { CommandError } from '../command-error.js';
import type { Database, Queryable } from './database.js';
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

const migrations = Object.entries({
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

/** The statements of each migration that the database has had, by name and in order. Writes nothing. */
export async function appliedMigrations(database: Queryable): Promise<Map<string, string>> {
  const [isSetUp] = await database.query(`select where to_regclass('schema_migrations') is not null`);
  const rows = isSetUp ? await database.query<{ name: string }>('select name from schema_migrations') : [];
  const applied = new Map(migrations.filter(([name]) => rows.some((row) => row.name === name)));
  if (applied.size < rows.length) {
    throw new CommandError('This database was set up by a newer version of employee-records. Upgrade first.');
  }
  return applied;
}

/** Brings the schema up to date in one transaction. Processes that start together take turns. */
export function migrate(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.script(`
      select pg_advisory_xact_lock(${advisoryLocks.migration}, 0);
      create table if not exists schema_migrations (
        name text primary key,
        applied_at timestamptz not null default now()
      )`);
    const [encoding] = await transaction.query<{ server_encoding: string }>('show server_encoding');
    if (encoding?.server_encoding !== 'UTF8') {
      throw new CommandError('This database cannot hold Indian scripts. Create it with the UTF8 encoding.');
    }
    const applied = await appliedMigrations(transaction);
    for (const [name, statements] of migrations) {
      if (applied.has(name)) continue;
      await transaction.script(statements);
      await transaction.query('insert into schema_migrations (name) values ($1)', [name]);
    }
  });
}
