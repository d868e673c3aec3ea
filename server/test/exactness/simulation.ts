import assert, { AssertionError } from 'node:assert/strict';
import { startAccount } from './arithmetic.js';
import { startEpisode } from './episode.js';
import { seededDice, type Dice } from './model/choices.js';
import type { Pair } from './rig/pair.js';
import { differencesIn } from './rig/personnel.js';

/** What is simulated, started afresh for each episode. The model counts every date at each step, so they are short. */
export interface Subject {
  stepsInEpisode: number;
  start(dice: Dice): Promise<{ step(): Promise<string>; lastAttempt(): string; finish?(): Promise<void> }>;
}

/** A whole office, on two server processes. */
export const officeOn = (pair: Pair): Subject => ({
  stepsInEpisode: 500,
  async start(dice) {
    await pair.empty();
    const episode = await startEpisode(pair, dice);
    async function finish() {
      await episode.compareEverything();
      assert.deepEqual(await differencesIn(pair.database), []);
    }
    return { ...episode, finish };
  },
});

/** One account, in `core` alone. */
export const accountInCore: Subject = { stepsInEpisode: 80, start: async (dice) => startAccount(dice) };

export class Disagreement extends Error {}

/** Takes random steps on the product and the model together. Gives how often each outcome came. */
export async function simulate(
  { start, stepsInEpisode }: Subject,
  seed: string,
  steps: number,
  onProgress?: (done: number) => void,
) {
  const outcomes: Record<string, number> = {};
  for (let done = 0; done < steps;) {
    // Each episode has dice of its own, so that a late one can be run again without those before it.
    const episodeSeed = done > 0 ? `${seed}.${done / stepsInEpisode + 1}` : seed;
    const episode = await start(seededDice(episodeSeed));
    let step = 0;
    try {
      for (; step < stepsInEpisode && done < steps; step++) {
        const outcome = await episode.step();
        outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
        done += 1;
        onProgress?.(done);
      }
      await episode.finish?.();
    } catch (error) {
      const place = `Seed ${episodeSeed}, step ${step + 1}, ${episode.lastAttempt()}`;
      if (!(error instanceof AssertionError))
        throw new Error(`${place}: ${(error as Error).stack}`, { cause: error });
      throw new Disagreement(`${place}: the product (+) and the model (-) differ.\n${error.message}`);
    }
  }
  return outcomes;
}
