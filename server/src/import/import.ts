import type { ImportReport } from '@employee-records/core/import-messages';
import type { Database } from '../database/database.js';
import { changeRecords } from '../personnel/change-records.js';
import type { LoadOptions } from '../personnel/load.js';
import type { GivenPath } from './files/find.js';
import { fromFiles, type FileOptions } from './read-files.js';

export { describeFaults, describeImport } from './report.js';
export { templateOf } from './rows/tables.js';

export type ImportOptions = LoadOptions & FileOptions;

/** Changes the records by files and folders, all or nothing. A refusal is a report with faults. */
export function importFiles(
  database: Database,
  paths: GivenPath[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  const rows = fromFiles(paths, options, (share) => options.onProgress?.('reading', share));
  return database.transaction((transaction) => changeRecords(transaction, rows, options));
}
