import assert, { AssertionError } from 'node:assert/strict';
import { startEpisode } from './episode.js';
import { seededDice } from './model/choices.js';
import { differencesIn } from './rig/personnel.js';
import type { Pair } from './rig/pair.js';

/** The model counts every date of every application at each step, so its office is kept small. */
const EPISODE = 500;
const FULL_COMPARISON_EVERY = 250;

export class Disagreement extends Error {}

/** Takes random steps on the servers and the model together. Gives how often each outcome came. */
export async function simulate(pair: Pair, seed: string, steps: number, onProgress?: (done: number) => void) {
  const outcomes: Record<string, number> = {};
  let episode!: Awaited<ReturnType<typeof startEpisode>>;
  for (let step = 1; step <= steps; step++) {
    // Each episode has dice of its own, so that a late one can be run again without those before it.
    const episodeSeed = step > EPISODE ? `${seed}.${Math.ceil(step / EPISODE)}` : seed;
    if (step % EPISODE === 1) {
      await pair.empty();
      episode = await startEpisode(pair, seededDice(episodeSeed));
    }
    try {
      const outcome = await episode.step();
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
      if (step % FULL_COMPARISON_EVERY === 0 || step === steps) await episode.compareEverything();
      if (step % EPISODE === 0 || step === steps) assert.deepEqual(await differencesIn(pair.database), []);
    } catch (error) {
      const place = `Seed ${episodeSeed}, step ${step % EPISODE || EPISODE}, ${episode.lastAttempt()}`;
      if (!(error instanceof AssertionError))
        throw new Error(`${place}: ${(error as Error).stack}`, { cause: error });
      throw new Disagreement(`${place}: the server (+) and the model (-) differ.\n${error.message}`);
    }
    onProgress?.(step);
  }
  return outcomes;
}
