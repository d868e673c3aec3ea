/** Only a shared computer's session ends for want of activity, so an installed app does not watch for any. */
export const isIdle = (): boolean => false;
export const msSinceTouch = (): number => Infinity;
