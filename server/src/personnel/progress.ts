export type Phase = 'reading' | 'checking' | 'writing';

/** Where each phase begins and ends, in hundredths, by its usual share of the time. */
const STRETCH: Record<Phase, [number, number]> = { reading: [0, 30], checking: [30, 50], writing: [50, 100] };

export function percentOf(phase: Phase, share: number): number {
  const [start, end] = STRETCH[phase];
  return Math.round(start + (end - start) * share);
}
