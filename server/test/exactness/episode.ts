import { yearIn } from './model/calendar.js';
import { anyoneActive, chooseTime, type Dice } from './model/choices.js';
import { amend } from './model/credentials.js';
import type { Pair } from './rig/pair.js';
import { setScene, type Step, type Weighted } from './scene.js';
import { accountSteps, openYear } from './steps/account.js';
import { cycleSteps } from './steps/cycle.js';
import { identitySteps } from './steps/identity.js';
import { officerSteps } from './steps/officers.js';
import { orderSteps } from './steps/orders.js';

/** A few years in the life of one office. */
export async function startEpisode(pair: Pair, dice: Dice) {
  const scene = await setScene(pair, dice);
  const { register, compare } = scene;

  async function moveClock() {
    const year = yearIn(register.today);
    scene.attempt = ['move the clock'];
    await scene.moveClock(chooseTime(dice, register));
    for (const member of register.members) {
      if (member.active && member.leftOn && member.leftOn < register.today) amend(member, { active: false });
    }
    // The server notices the new date at its next request, which a step by SQL would otherwise come before.
    await compare.home(anyoneActive(dice, register));
    if (yearIn(register.today) > year) {
      await compare.everyBalance();
      await openYear(scene, year + 2);
      return 'clock across New Year';
    }
    return `clock to ${/12-31|02-29/.exec(register.today)?.[0] ?? 'another time'}`;
  }

  const weighted: Weighted = [
    [16, moveClock],
    ...cycleSteps(scene),
    ...officerSteps(scene),
    ...orderSteps(scene),
    ...(await accountSteps(scene)),
    ...(await identitySteps(scene)),
  ];
  const steps = weighted.flatMap(([weight, step]) => Array<Step>(weight).fill(step));

  return {
    step: () => dice.pick(steps)(),
    compareEverything: compare.everything,
    lastAttempt: () => `${JSON.stringify(scene.attempt)} at ${register.now}`,
  };
}
