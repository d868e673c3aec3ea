/** A little longer than the time between polls, so that no touch falls between two of them. */
const IDLE_AFTER_MS = 65_000;

const openedAt = Date.now();
let touchedAt: number | undefined;

for (const type of ['pointerdown', 'keydown', 'input', 'wheel'])
  addEventListener(type, () => (touchedAt = Date.now()), { capture: true, passive: true });

/** Infinite until the person first touches this page. */
export const msSinceTouch = (): number => Date.now() - (touchedAt ?? -Infinity);

export const isIdle = (): boolean => Date.now() - (touchedAt ?? openedAt) > IDLE_AFTER_MS;
