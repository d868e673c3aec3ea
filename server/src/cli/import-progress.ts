import { SingleBar } from 'cli-progress';
import type { Phase } from '../import/load/load.js';

/** Where each phase begins and ends on the bar, in hundredths, by its usual share of the time. */
const STRETCH: Record<Phase, [number, number]> = { reading: [0, 30], checking: [30, 50], writing: [50, 100] };

/** Shows a bar on standard error while the work runs, if that is a terminal. */
export async function withProgressBar<Result>(
  work: (onProgress: (phase: Phase, share: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: '{bar} {percentage}% {phase} {duration_formatted}',
    barsize: 30,
    clearOnComplete: true,
    // Leaves the terminal's own wrapping alone, which an interrupt would otherwise leave switched off.
    linewrap: true,
  });
  bar.start(100, 0, { phase: 'reading' });
  try {
    return await work((phase, share) => {
      const [start, end] = STRETCH[phase];
      bar.update(start + (end - start) * share, { phase });
    });
  } finally {
    bar.stop();
  }
}
