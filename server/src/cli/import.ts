import { message } from '@employee-records/core/import-messages';
import { InvalidArgumentError, type Command } from 'commander';
import { withDatabase } from './with-database.js';
import type { Database } from '../database/database.js';
import { openEmbedded } from '../database/embedded.js';
import { migrate } from '../database/migrate.js';
import { fromEnvironment } from '../environment.js';
import { isKnownEncoding } from '../import/files/decode.js';
import { importFiles, type ImportOptions } from '../import/import.js';
import { withProgressBar } from './import-progress.js';
import { describeFaults, describeImport } from '../import/report.js';
import { wholeNumber } from './options.js';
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

type Flags = ImportOptions & { json?: boolean; column?: ImportOptions['columns'] };

async function runImport(paths: string[], { json, column: columns, ...options }: Flags) {
  const standsAlone = options.dryRun && !fromEnvironment('DATABASE_URL');
  const notes = standsAlone ? [{ file: null, sheet: null, ...message('empty-database') }] : [];
  const report = await (standsAlone ? withEmptyDatabase : withDatabase)((database) =>
    withProgressBar((onProgress) => importFiles(database, paths, { ...options, columns, notes, onProgress })),
  );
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

function addMapping(text: string, earlier: [string, string][] = []): [string, string][] {
  const [, theirs, ours] = /^(.*\S)\s*=\s*([^=]+)$/.exec(text.trim()) ?? [];
  if (theirs && ours) return [...earlier, [theirs, ours]];
  throw new InvalidArgumentError('Give a heading and a column, as in "GPF No.=employee_code".');
}

export function registerImport(program: Command): void {
  program
    .command('import')
    .description('load personnel files (CSV, tab-separated text or .xlsx), all or nothing')
    .argument('<paths...>', 'files, or folders of files')
    .option('--dry-run', 'check and count, but write nothing; needs no database')
    .option('--overwrite', 'apply changes that are stopped as likely mistakes, such as a lower opening')
    .option(
      '--replace',
      'as --overwrite, and make the sections of books and years of holidays that the files name equal to the files',
    )
    .option(
      '--year <year>',
      'the year of opening balances in a sheet that names none',
      wholeNumber(1900, 2999),
    )
    .option(
      '--column <THEIRS=ours>',
      'read a heading as a column, a leave type, "detail" or "ignore"; repeatable',
      addMapping,
    )
    .option(
      '--encoding <name>',
      'the code page of text files with no byte-order mark, such as windows-1252',
      encodingName,
    )
    .option('--json', 'print the report as JSON')
    .action(runImport);
}
