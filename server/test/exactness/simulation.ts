import assert, { AssertionError } from 'node:assert/strict';
import { startEpisode } from './episode.js';
import { seededDice } from './model/choices.js';
import { differencesIn } from './rig/personnel.js';
import type { Pair } from './rig/pair.js';

/** The model counts every date of every application at each step, so its office is kept small. */
const EPISODE = 500;
const FULL_COMPARISON_EVERY = 100;

export class Disagreement extends Error {}

/** Takes random steps on the servers and the model together. Gives how often each outcome came. */
export async function simulate(pair: Pair, seed: string, steps: number, onProgress?: (done: number) => void) {
  const dice = seededDice(seed);
  const outcomes: Record<string, number> = {};
  let episode!: Awaited<ReturnType<typeof startEpisode>>;
  for (let step = 1; step <= steps; step++) {
    if (step % EPISODE === 1) episode = await startEpisode(pair, dice);
    try {
      const outcome = await episode.step();
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
      if (step % FULL_COMPARISON_EVERY === 0 || step === steps) await episode.compareEverything();
    } catch (error) {
      if (!(error instanceof AssertionError)) throw error;
      throw new Disagreement(
        `Seed ${seed}, step ${step}, ${episode.lastAttempt()}: the server (+) and the model (-) differ.\n${error.message}`,
      );
    }
    onProgress?.(step);
  }
  assert.deepEqual(await differencesIn(pair.database), []);
  return outcomes;
}
