import { CommandError } from '../command-error.js';
import type { Database } from '../database/database.js';
import { migrate } from '../database/migrate.js';
import { openPostgres } from '../database/postgres.js';
import { requireSchema, requireWholeSchema } from '../database/schema-checks.js';
import { DATABASE_URL_ADVICE, fromEnvironment } from '../environment.js';

export function databaseUrl(): string {
  const url = fromEnvironment('DATABASE_URL');
  if (!url) throw new CommandError(DATABASE_URL_ADVICE);
  return url;
}

const migratedAfter =
  (check?: (database: Database) => Promise<unknown>) =>
  async <Result>(work: (database: Database) => Promise<Result>): Promise<Result> => {
    const database = openPostgres(databaseUrl());
    try {
      await check?.(database);
      await migrate(database);
      return await work(database);
    } finally {
      await database.close();
    }
  };

/** Runs a command against the migrated database of DATABASE_URL, and closes it afterwards. */
export const withDatabase = migratedAfter();

/** The same, but leaves an empty database empty, since a schema would block a restore into it. */
export const withExistingDatabase = migratedAfter(requireSchema);

/** The same, and also refuses one whose restore stopped part of the way. */
export const withWholeDatabase = migratedAfter(requireWholeSchema);
