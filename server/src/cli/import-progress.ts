import { SingleBar } from 'cli-progress';
import { percentOf, type Phase } from '../personnel/progress.js';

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
    return await work((phase, share) => bar.update(percentOf(phase, share), { phase }));
  } finally {
    bar.stop();
  }
}
