import type { Database } from '../database/database.js';
import { findFiles } from './files/find.js';
import { openFile } from './files/open.js';
import type { LoadOptions } from './load/context.js';
import { loadSources, type ImportReport, type Phase } from './load/load.js';

export type { ImportReport };
export { describeFaults, describeImport } from './report.js';

export interface ImportOptions extends LoadOptions {
  /** The code page of text files that are neither UTF-8 nor marked as UTF-16. */
  encoding?: string;
  /** Told how far the present phase has come, from 0 to 1. */
  onProgress?(phase: Phase, share: number): void;
}

/** Loads files and folders, all or nothing. A refusal is a report with faults, and not an exception. */
export async function importFiles(
  database: Database,
  paths: string[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { encoding, onProgress } = options;
  const { files, skipped } = await findFiles(paths);
  const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);

  let bytesSoFar = 0;
  const sources = files.map((file) => {
    const start = bytesSoFar;
    bytesSoFar += file.bytes;
    const onRead = (share: number) => onProgress?.('reading', (start + share * file.bytes) / totalBytes);
    return { file: file.path, bytes: file.bytes, sheets: openFile(file, { encoding, onRead }) };
  });

  const report = await loadSources(database, sources, { ...options, onPhase: onProgress });
  report.notes.push(
    ...skipped.map((path) => `${path}: not read, as it is not a .csv, .tsv, .txt or .xlsx file.`),
  );
  return report;
}
