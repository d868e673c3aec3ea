import { InvalidArgumentError, type Command } from 'commander';
import { withDatabase } from './with-database.js';
import type { Database } from '../database/database.js';
import { openEmbedded } from '../database/embedded.js';
import { migrate } from '../database/migrate.js';
import { isKnownEncoding } from '../import/files/decode.js';
import { importFiles, type ImportOptions } from '../import/import.js';
import { withProgressBar } from './import-progress.js';
import { describeFaults, describeImport } from '../import/report.js';
import { REFUSED } from './run.js';

async function withEmptyDatabase<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
  const database = await openEmbedded();
  try {
    await migrate(database);
    return await work(database);
  } finally {
    await database.close();
  }
}

async function runImport(paths: string[], { json, ...options }: ImportOptions & { json?: boolean }) {
  const standsAlone = options.dryRun && !process.env.DATABASE_URL;
  const report = await (standsAlone ? withEmptyDatabase : withDatabase)((database) =>
    withProgressBar((onProgress) => importFiles(database, paths, { ...options, onProgress })),
  );
  if (standsAlone)
    report.notes.push('DATABASE_URL is not set, so the files were checked against an empty database.');
  if (json) console.log(JSON.stringify(report, null, 2));
  if (report.faultCount > 0) {
    console.error(describeFaults(report));
    process.exitCode = REFUSED;
  } else if (!json) console.log(describeImport(report));
}

function encodingName(name: string): string {
  if (isKnownEncoding(name)) return name;
  throw new InvalidArgumentError('Give the name of a code page, such as windows-1252.');
}

export function registerImport(program: Command): void {
  program
    .command('import')
    .description('load personnel files (CSV, tab-separated text or .xlsx), all or nothing')
    .argument('<paths...>', 'files, or folders of files')
    .option('--dry-run', 'check and count, but write nothing; needs no database')
    .option('--overwrite', 'apply lower openings and corrections to service-book entries')
    .option(
      '--replace',
      "as --overwrite, and make each employee's section that the files name equal to the files",
    )
    .option(
      '--encoding <name>',
      'the code page of text that is not Unicode, such as windows-1252',
      encodingName,
    )
    .option('--json', 'print the report as JSON')
    .action(runImport);
}
