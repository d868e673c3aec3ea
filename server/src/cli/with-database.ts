import type { Database } from '../database/database.js';
import { migrate } from '../database/migrate.js';
import { openPostgres } from '../database/postgres.js';
import { CommandError } from '../command-error.js';

export function databaseUrl(): string {
  const url = process.env.DATABASE_URL;
  if (url && /^postgres(ql)?:\/\//.test(url)) return url;
  throw new CommandError('Set DATABASE_URL to a PostgreSQL address, such as postgres://user@host/records.');
}

/** Runs a command against the migrated database of DATABASE_URL, and closes it afterwards. */
export async function withDatabase<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
  const database = openPostgres(databaseUrl());
  try {
    await migrate(database);
    return await work(database);
  } finally {
    await database.close();
  }
}
