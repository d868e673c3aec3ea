import { randomUUID } from 'node:crypto';
import { CommandError } from '../command-error.js';
import { DatabaseUnavailable, prepared, type Database, type Queryable } from './database.js';
import { runMigrations, SCHEMA_VERSION, schemaVersionOf } from './migrate.js';

const countMigrations = prepared('select count(*) as version from schema_migrations');

/** Throws unless the database answers and has this release's schema, so that a proxy stops sending calls here. */
export async function checkHealth(database: Queryable): Promise<void> {
  const [row] = await database.query<{ version: number }>(countMigrations).catch((error: Error) => {
    throw new DatabaseUnavailable(error.message, { cause: error });
  });
  if (row?.version !== SCHEMA_VERSION) throw new DatabaseUnavailable('its schema is of another release');
}

/** Upgrading is for good, and stops older servers, so only `serve` does it. */
export async function requireOwnSchema(database: Queryable): Promise<void> {
  const version = await schemaVersionOf(database);
  if (version === SCHEMA_VERSION) return;
  throw new CommandError(
    version === 0
      ? 'This database holds no records of employee-records. Check DATABASE_URL, or restore the backup again.'
      : 'This database is of an older version of employee-records, and was left as it is. To upgrade it, take a backup, stop the older servers and run "employee-records serve".',
  );
}

/** Checks and NOT NULL come with their table, and versions of PostgreSQL list them differently. */
async function partsOfSchema(database: Queryable): Promise<string[]> {
  const rows = await database.query<{ name: string }>(`
    with relations as (select oid, relname from pg_class
      where pg_table_is_visible(oid) and relnamespace <> 'pg_catalog'::regnamespace and relpersistence <> 't')
    select relname as name from relations
    union select conname from pg_constraint join relations r on r.oid = conrelid where contype = 'f'
    union select tgname || ' on ' || relname from pg_trigger join relations r on r.oid = tgrelid where not tgisinternal
    order by 1`);
  return rows.map(({ name }) => name);
}

/** Builds that version beside the real tables, and rolls it back. */
function partsOfVersion(database: Database, version: number): Promise<string[]> {
  const schema = `reference_${randomUUID().slice(0, 8)}`;
  return database.transaction(async (transaction) => {
    await transaction.script(
      `savepoint reference; create schema ${schema}; set local search_path = ${schema}`,
    );
    await runMigrations(transaction, 0, version);
    const parts = await partsOfSchema(transaction);
    await transaction.script('rollback to reference');
    return parts;
  });
}

const NAMED_AT_MOST = 8;

/** A dump has its keys, indexes and triggers last, so one that was cut short can hold every row and no guard. */
export async function requireWholeSchema(database: Database): Promise<void> {
  const version = await schemaVersionOf(database);
  if (version === 0) return;
  const present = new Set(await partsOfSchema(database));
  const missing = (await partsOfVersion(database, version)).filter((name) => !present.has(name));
  if (missing.length === 0) return;
  const more = missing.length > NAMED_AT_MOST ? ` and ${missing.length - NAMED_AT_MOST} more` : '';
  throw new CommandError(
    `The schema lacks ${missing.slice(0, NAMED_AT_MOST).join(', ')}${more}. Restore a whole backup into a new database.`,
  );
}
