import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, inject } from 'vitest';
import type { Database } from '../../src/database/database.js';
import { openEmbedded } from '../../src/database/embedded.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { MIGRATED } from './global-setup.js';

declare module 'vitest' {
  interface ProvidedContext {
    clusterUrl?: string;
    /** Where the suites for both engines run this time. */
    engine: TestDatabase['engine'];
  }
}

export const hasPostgres = inject('clusterUrl') !== undefined;

/** Makes a database, which by default is empty and not yet migrated, and returns its address. */
export async function createPostgresDatabase(
  clusterUrl = inject('clusterUrl')!,
  template = 'template1',
): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const cluster = openPostgres(clusterUrl);
  await cluster.query(`create database ${name} template ${template}`);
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
      if (engine === 'PostgreSQL')
        context.url = await createPostgresDatabase(undefined, dump ? undefined : MIGRATED);
      context.database = context.url ? openPostgres(context.url) : await openEmbedded();
      if (dump) await restore(context.database, dump);
      await migrate(context.database);
    });
    afterAll(() => context.database.close());
    suite(context);
  });
}

/** Runs the suite on a fresh, migrated PostgreSQL database. */
export function describeOnPostgres(title: string, suite: Suite) {
  if (inject('engine') === 'PostgreSQL') describeOn('PostgreSQL', title, suite);
}

/**
 * Runs the suite on a migrated database: a fresh one, or one restored from a dump. `npm test` uses PostgreSQL
 * where there is one, and `npm run test:long` PGlite.
 */
export function describeOnBoth(title: string, suite: Suite, dump?: string) {
  describeOn(hasPostgres ? inject('engine') : 'PGlite', title, suite, dump);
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
