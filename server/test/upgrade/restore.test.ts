import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { withWholeDatabase } from '../../src/cli/with-database.js';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { createPostgresDatabase, hasPostgres, restore } from '../support/databases.js';
import { writtenBy } from './fixtures.js';

const { dump } = writtenBy('0.1.0');
const open = () => withWholeDatabase(async () => 'opened');

async function restored(statements: string) {
  const url = await createPostgresDatabase();
  vi.stubEnv('DATABASE_URL', url);
  const database = openPostgres(url);
  onTestFinished(database.close);
  await restore(database, statements);
  return database;
}

describe.skipIf(!hasPostgres)('a restored backup', () => {
  it.each([
    ['CREATE EXTENSION', 'holds no records'],
    ['INSERT INTO public.employees', 'holds no records'],
    ['INSERT INTO public.service_book_entries', 'lacks access_tokens_pkey'],
    ['CREATE TRIGGER ledger_is_append_only', 'ledger_is_append_only'],
  ])('that was cut short before %s is refused, and left as it is', async (cut, refusal) => {
    const database = await restored(dump.slice(0, dump.indexOf(cut)));
    const relations = () => database.query('select count(*) from pg_class');
    const before = await relations();
    await expect(open()).rejects.toThrow(refusal);
    expect(await relations()).toEqual(before);
  });

  it('that is whole is accepted once it is upgraded', async () => {
    const database = await restored(dump);
    await expect(open()).rejects.toThrow('run "employee-records serve"');
    await migrate(database);
    expect(await open()).toBe('opened');
  });
});
