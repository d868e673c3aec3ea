import { message } from '@employee-records/core/import-messages';
import { InvalidArgumentError, type Command } from 'commander';
import { withDatabase } from './with-database.js';
import type { Database } from '../database/database.js';
import { openEmbedded } from '../database/embedded.js';
import { migrate } from '../database/migrate.js';
import { fromEnvironment } from '../environment.js';
import { isKnownEncoding } from '../import/files/decode.js';
import { importFiles, type ImportOptions } from '../import/import.js';
import { addAnswerFlags, answersIn, type AnswerFlags } from './import-answers.js';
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

type Flags = ImportOptions & AnswerFlags & { json?: boolean };

async function runImport(paths: string[], { json, ...options }: Flags) {
  const sheets = answersIn(options);
  const standsAlone = options.dryRun && !fromEnvironment('DATABASE_URL');
  const notes = standsAlone ? [{ file: null, sheet: null, ...message('empty-database') }] : [];
  const report = await (standsAlone ? withEmptyDatabase : withDatabase)((database) =>
    withProgressBar((onProgress) => importFiles(database, paths, { ...options, sheets, notes, onProgress })),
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

export function registerImport(program: Command): void {
  const command = program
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
      '--add-entries',
      'a service-book row that is like a stored entry is another entry, not a correction',
    )
    .option(
      '--move-applications',
      'move the live applications of those whose officer changes to the new officer',
    )
    .option(
      '--encoding <name>',
      'the code page of text files with no byte-order mark, such as windows-1252',
      encodingName,
    )
    .option('--json', 'print the report as JSON');
  addAnswerFlags(command).action(runImport);
}
