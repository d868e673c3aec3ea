import { message, type ImportReport } from '@employee-records/core/import-messages';
import type { Database } from '../database/database.js';
import { findFiles, type GivenPath } from './files/find.js';
import { openFile, type ReadOptions } from './files/open.js';
import type { LoadOptions, Phase } from './load/context.js';
import { loadSources } from './load/load.js';

export type { ImportReport, Phase };
export { describeFaults, describeImport } from './report.js';
export { templateOf } from './rows/tables.js';

export type ImportOptions = LoadOptions & Pick<ReadOptions, 'encoding'>;

/** Where each phase begins and ends, in hundredths, by its usual share of the time. */
const STRETCH: Record<Phase, [number, number]> = { reading: [0, 30], checking: [30, 50], writing: [50, 100] };

export function percentOf(phase: Phase, share: number): number {
  const [start, end] = STRETCH[phase];
  return Math.round(start + (end - start) * share);
}

/** Loads files and folders, all or nothing. A refusal is a report with faults, and not an exception. */
export async function importFiles(
  database: Database,
  paths: GivenPath[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { encoding, onProgress, notes = [] } = options;
  const { files, skipped } = await findFiles(paths);
  const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);

  let [bytesBefore, furthest] = [0, 0];
  const sources = files.map((file) => {
    const start = bytesBefore;
    bytesBefore += file.bytes;
    const onRead = (share: number) => {
      furthest = Math.max(furthest, start + share * file.bytes);
      onProgress?.('reading', furthest / totalBytes);
    };
    const sheets = { [Symbol.asyncIterator]: () => openFile(file, { encoding, onRead }) };
    return { file: file.name ?? file.path, bytes: file.bytes, sheets };
  });
  const passedOver = skipped.map((file) => ({ file, sheet: null, ...message('other-file') }));
  return loadSources(database, sources, { ...options, notes: [...passedOver, ...notes] });
}
