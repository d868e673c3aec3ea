import { CommandError } from '../command-error.js';
import type { Database } from '../database/database.js';
import { migrate } from '../database/migrate.js';
import { openPostgres } from '../database/postgres.js';
import { requireOwnSchema, requireWholeSchema } from '../database/schema-checks.js';
import { DATABASE_URL_ADVICE, fromEnvironment } from '../environment.js';
import { advanceDay } from '../personnel/employees/service-day.js';
import { printable } from '../text.js';

export function databaseUrl(): string {
  const url = fromEnvironment('DATABASE_URL');
  if (!url) throw new CommandError(DATABASE_URL_ADVICE);
  return url;
}

type Work<Result> = (database: Database) => Promise<Result>;

/** Opens the database of DATABASE_URL, prepares it, and closes it after the work. Its schema must then be ours. */
const preparedBy =
  (prepare?: Work<unknown>) =>
  async <Result>(work: Work<Result>): Promise<Result> => {
    const database = openPostgres(databaseUrl());
    try {
      await prepare?.(database);
      await requireOwnSchema(database);
      return await work(database);
    } finally {
      await database.close();
    }
  };

/** For `serve` alone. */
export const withUpgradedDatabase = preparedBy(async (database) => {
  for (const line of await migrate(database)) console.log(printable(line));
});

/** Gives an empty database its tables. */
export const withDatabase = preparedBy((database) => migrate(database, { onlyIfEmpty: true }));

/** Leaves an empty database empty, since a schema would block a restore into it. */
export const withExistingDatabase = <Result>(work: Work<Result>): Promise<Result> =>
  preparedBy()(async (database) => {
    // Someone's last day may have passed while no server was running.
    await advanceDay(database, new Date());
    return work(database);
  });

/** For commands that only read. Refuses a database that is empty, or whose restore stopped part of the way. */
export const withWholeDatabase = preparedBy(requireWholeSchema);
