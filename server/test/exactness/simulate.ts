import { randomInt } from 'node:crypto';
import { Command } from 'commander';
import { stopSignal } from '../../src/cli/listen.js';
import { wholeNumber } from '../../src/cli/options.js';
import { runProgram } from '../../src/cli/run.js';
import { startCluster } from '../support/cluster.js';
import { startPair } from './rig/pair.js';
import { simulate } from './simulation.js';

async function run({ steps, seed = String(randomInt(1e9)) }: { steps: number; seed?: string }) {
  console.log(`Seed ${seed}, ${steps} steps`);
  const interrupted = stopSignal().then(() => undefined);
  const cluster = await startCluster({ fsync: 'off' });
  try {
    const pair = await startPair(cluster.url);
    const tell = (done: number) => done % 5000 === 0 && console.log(`${done} steps agree`);
    const outcomes = await Promise.race([simulate(pair, seed, steps, tell), interrupted]).finally(pair.stop);
    if (!outcomes) throw new Error('Interrupted.');
    for (const name of Object.keys(outcomes).sort()) console.log(String(outcomes[name]).padStart(8), name);
    console.log('Every step agreed with the model, and verify found no difference.');
  } finally {
    await cluster.remove();
  }
}

const program = new Command('npm run simulate --')
  .description('compare two server processes, on a throwaway PostgreSQL, with a day-by-day model')
  .option('--steps <number>', 'how many random steps to take', wholeNumber(1, 1e9), 10_000)
  .option('--seed <text>', 'the same seed takes the same steps; random by default')
  .action(run);

await runProgram(program, []);
