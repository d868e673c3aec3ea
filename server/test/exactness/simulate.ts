import { randomInt } from 'node:crypto';
import { Command } from 'commander';
import { stopSignal } from '../../src/cli/listen.js';
import { wholeNumber } from '../../src/cli/options.js';
import { runProgram } from '../../src/cli/run.js';
import { startCluster } from '../support/cluster.js';
import { startPair } from './rig/pair.js';
import { accountInCore, officeOn, simulate, type Subject } from './simulation.js';

async function onServers<Result>(work: (subject: Subject) => Promise<Result>) {
  const interrupted = stopSignal().then(() => Promise.reject(new Error('Interrupted.')));
  const cluster = await startCluster({ fsync: 'off' });
  try {
    const pair = await startPair(cluster.url);
    return await Promise.race([work(officeOn(pair)), interrupted]).finally(pair.stop);
  } finally {
    await cluster.remove();
  }
}

async function run({
  steps,
  core,
  seed = String(randomInt(1e9)),
}: {
  steps: number;
  core?: boolean;
  seed?: string;
}) {
  console.log(`Seed ${seed}, ${steps} steps`);
  const tell = (done: number) => done % (core ? 100_000 : 5000) === 0 && console.log(`${done} steps agree`);
  const work = (subject: Subject) => simulate(subject, seed, steps, tell);
  const outcomes = await (core ? work(accountInCore) : onServers(work));
  for (const name of Object.keys(outcomes).sort()) console.log(String(outcomes[name]).padStart(8), name);
  console.log('Every step agreed with the model.');
}

const program = new Command('npm run simulate --')
  .description('compare two server processes, on a throwaway PostgreSQL, with a day-by-day model')
  .option('--steps <number>', 'how many random steps to take', wholeNumber(1, 1e9), 10_000)
  .option('--seed <text>', 'the same seed takes the same steps; random by default')
  .option('--core', "compare only core's arithmetic of one account, which is far quicker")
  .action(run);

await runProgram(program, []);
