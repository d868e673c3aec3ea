import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, inject } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { openEmbedded } from '../../src/database/embedded.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';

declare module 'vitest' {
  interface ProvidedContext {
    clusterUrl?: string;
    oneEngine: boolean;
  }
}

export const hasPostgres = inject('clusterUrl') !== undefined;

/** Makes an empty database, not yet migrated, and returns its address. */
export async function createPostgresDatabase(clusterUrl = inject('clusterUrl')!): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const cluster = openPostgres(clusterUrl);
  await cluster.query(`create database ${name}`);
  await cluster.close();
  return new URL(name, clusterUrl).href;
}

/** Runs a plain dump, and undoes the settings that it leaves on the connection. */
export const restore = (database: Database, dump: string) =>
  database.transaction(({ script }) =>
    script(`${dump}; set search_path = public; reset check_function_bodies`),
  );

/** Filled in before the first test of the suite. `url` is empty on PGlite. */
export interface TestDatabase {
  engine: 'PGlite' | 'PostgreSQL';
  database: Database;
  url: string;
}

type Suite = (context: TestDatabase) => void;

function describeOn(engine: TestDatabase['engine'], title: string, suite: Suite, dump?: string) {
  describe.skipIf(engine === 'PostgreSQL' && !hasPostgres)(`${title} on ${engine}`, () => {
    const context = { engine, url: '' } as TestDatabase;
    beforeAll(async () => {
      if (engine === 'PostgreSQL') context.url = await createPostgresDatabase();
      context.database = context.url ? openPostgres(context.url) : await openEmbedded();
      if (dump) await restore(context.database, dump);
      await migrate(context.database);
    });
    afterAll(() => context.database.close());
    suite(context);
  });
}

/** Runs the suite on a fresh, migrated PostgreSQL database. */
export const describeOnPostgres = (title: string, suite: Suite) => describeOn('PostgreSQL', title, suite);

/** Runs the suite twice, on a migrated database of each engine: a fresh one, or one restored from a dump. */
export function describeOnBoth(title: string, suite: Suite, dump?: string) {
  if (!(hasPostgres && inject('oneEngine'))) describeOn('PGlite', title, suite, dump);
  describeOn('PostgreSQL', title, suite, dump);
}

/** Empties every table, the append-only ledger included. */
export function emptyDatabase(database: Database) {
  return database.transaction(async (transaction) => {
    const tables = await transaction.query<{ name: string }>(
      `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'schema_migrations'`,
    );
    await transaction.script(`
      set local session_replication_role = replica;
      ${tables.map(({ name }) => `delete from ${name};`).join('')}`);
  });
}
