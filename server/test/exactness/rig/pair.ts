import { migrate } from '../../../src/database/migrate.js';
import { openPostgres } from '../../../src/database/postgres.js';
import { startScript, type Started } from '../../support/program.js';
import { bundle, type Fault } from './bundle.js';
import { succeed } from './client.js';

export const listening = async (started: Started) => ({ ...started, origin: await started.origin });

export type Server = Awaited<ReturnType<typeof listening>>;

/** Two server processes over one database, which it migrates, with one clock between them. */
export async function startPair(DATABASE_URL: string, fault?: Fault) {
  const program = await bundle('server/test/exactness/rig/clocked-server.ts', fault);
  const database = openPostgres(DATABASE_URL);
  await migrate(database);
  const starting = [0, 1].map(() => listening(startScript([program.file], { DATABASE_URL })));
  const servers = await Promise.all(starting).finally(program.remove);
  return {
    database,
    servers,
    setClock: (time: number) =>
      Promise.all(
        servers.map((server) => succeed(server, { method: 'POST', path: '/clock', body: { time } })),
      ),
    empty: () =>
      database.query(`do $$ begin
        set local session_replication_role = replica;
        execute (select 'truncate ' || string_agg(tablename, ', ') from pg_tables
          where schemaname = 'public' and tablename <> 'schema_migrations');
      end $$`),
    stop: () => Promise.all([database.close(), ...servers.map((server) => server.stop('SIGKILL'))]),
  };
}

export type Pair = Awaited<ReturnType<typeof startPair>>;
