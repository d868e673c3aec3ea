import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const debianVersions = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or undefined when they are not installed. */
export function postgresPrograms(): string | undefined {
  const debian = existsSync(debianVersions)
    ? readdirSync(debianVersions).map((version) => join(debianVersions, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(delimiter), ...debian.reverse()].find((folder) =>
    ['initdb', 'pg_ctl', 'pg_dump'].every((program) => existsSync(join(folder, program))),
  );
}

export function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway PostgreSQL on loopback, or a standby of one. Commits are durable unless `settings` differ. */
export async function startCluster(
  settings: Record<string, string | number> = {},
  primary?: { url: string },
) {
  const programs = postgresPrograms();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'employee-records-pg-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const dataDir = join(folder, 'data');
  const port = await freePort();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', dataDir, ...args], { ...user, cwd: folder });
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.join(' '));
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);

  if (primary)
    await run('pg_basebackup', '-d', primary.url, '--write-recovery-conf', '--checkpoint=fast', '--no-sync');
  else await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir,
    start,
    stop,
    promote: () => run('pg_ctl', 'promote', '-w'),
    async remove() {
      if (existsSync(join(dataDir, 'postmaster.pid'))) await stop('immediate').catch(() => undefined);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
