import cluster from 'node:cluster';
import { availableParallelism } from 'node:os';
import type { Command } from 'commander';
import { storedAccounts } from '../accounts/accounts.js';
import { startHousekeeping } from '../housekeeping.js';
import { openPostgres } from '../database/postgres.js';
import { buildServer } from '../server.js';
import { readSettings, type Settings } from '../http/settings.js';
import { drain, listen, origins, stopSignal, type Address } from './listen.js';
import { hostOption, portOption, wholeNumber } from './options.js';
import { databaseUrl, withUpgradedDatabase } from './with-database.js';
import { runAsWorker, startWorkers } from './workers.js';

type Options = Address & { workers: number };

const now = () => new Date();

async function startServer(address: Address, settings: Settings) {
  const context = { database: openPostgres(databaseUrl()), now };
  const app = await buildServer({ ...context, accounts: storedAccounts(context) }, settings);
  const port = await listen(app, address);
  return { port, stop: () => drain(app).then(context.database.close) };
}

async function serve(options: Options): Promise<void> {
  const settings = readSettings();
  if (cluster.isWorker) return runAsWorker(() => startServer(options, settings));
  await withUpgradedDatabase(async (database) => {
    const stopping = stopSignal();
    const server = await (options.workers === 1
      ? startServer(options, settings)
      : startWorkers(options.workers));
    const stopHousekeeping = startHousekeeping({ database, now });
    console.log(`Serving at ${origins({ ...options, port: server.port }).join(' and ')}`);
    await stopping;
    await Promise.all([server.stop(), stopHousekeeping()]);
  });
}

export function registerServe(program: Command): void {
  program
    .command('serve')
    .description('run the real service on the PostgreSQL database of DATABASE_URL')
    .addOption(portOption())
    .addOption(hostOption())
    .option('--workers <number>', 'server processes', wholeNumber(1, 64), Math.min(availableParallelism(), 4))
    .action(serve);
}
