import { CommandError } from '../command-error.js';
import type { Queryable } from './database.js';
import { openEmbedded } from './embedded.js';
import { appliedMigrations } from './migrate.js';

/** Gives the migrations that the database has had, of which there must be some. */
export async function requireSchema(database: Queryable): Promise<Map<string, string>> {
  const applied = await appliedMigrations(database);
  if (applied.size > 0) return applied;
  throw new CommandError(
    'This database holds no records of employee-records. Check DATABASE_URL, or restore the backup again.',
  );
}

/** Checks and NOT NULL come with their table, and versions of PostgreSQL list them differently. */
async function partsOfSchema(database: Queryable): Promise<string[]> {
  const rows = await database.query<{ name: string }>(`
    with relations as (select oid, relname from pg_class
      where pg_table_is_visible(oid) and relnamespace <> 'pg_catalog'::regnamespace and relpersistence <> 't')
    select relname as name from relations
    union select conname from pg_constraint join relations r on r.oid = conrelid where contype = 'f'
    union select tgname from pg_trigger join relations r on r.oid = tgrelid where not tgisinternal
    order by 1`);
  return rows.map(({ name }) => name);
}

const NAMED_AT_MOST = 8;

/** A dump has its keys, indexes and triggers last, so one that was cut short can hold every row and no guard. */
export async function requireWholeSchema(database: Queryable): Promise<void> {
  const applied = await requireSchema(database);
  const reference = await openEmbedded();
  for (const statements of applied.values()) await reference.transaction(({ script }) => script(statements));
  const expected = await partsOfSchema(reference);
  await reference.close();

  const present = new Set(await partsOfSchema(database));
  const missing = expected.filter((name) => !present.has(name));
  if (missing.length === 0) return;
  const more = missing.length > NAMED_AT_MOST ? ` and ${missing.length - NAMED_AT_MOST} more` : '';
  throw new CommandError(
    `The schema lacks ${missing.slice(0, NAMED_AT_MOST).join(', ')}${more}. Restore a whole backup into a new database.`,
  );
}
