import { InvalidArgumentError, type Command } from 'commander';
import { withDatabase } from '../cli/with-database.js';
import type { Database } from '../database/database.js';
import { openEmbedded } from '../database/embedded.js';
import { migrate } from '../database/migrate.js';
import { exportFiles } from './export.js';
import { isKnownEncoding } from './files/decode.js';
import { importFiles, type ImportOptions } from './import.js';
import { withProgressBar } from './progress.js';
import { reassignFrom } from './reassign.js';
import { counted, describeFaults, describeImport, printable } from './report.js';
import { verifyRecords } from './verify.js';

const REFUSED = 1;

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

async function runExport({ out }: { out: string }) {
  const written = await withDatabase((database) => exportFiles(database, out));
  for (const { file, rows } of written) console.log(`${file}: ${counted(rows, 'row')}`);
}

async function runVerify() {
  const found = { difference: 0, warning: 0 };
  const checked = await withDatabase((database) =>
    verifyRecords(database, ({ level, text }) => {
      found[level] += 1;
      console.log(printable(`${level === 'warning' ? 'Warning' : 'Difference'}: ${text}`));
    }),
  );
  console.log(
    `Checked every balance and ${counted(checked, 'application')}: ${counted(found.difference, 'difference')}, ${counted(found.warning, 'warning')}.`,
  );
  if (found.difference > 0) process.exitCode = REFUSED;
}

async function runReassign(officerCode: string) {
  const { moved, left } = await withDatabase((database) =>
    reassignFrom({ database, now: () => new Date() }, officerCode),
  );
  for (const line of moved) console.log(printable(line));
  for (const line of left) console.error(printable(line));
  console.log(`Moved ${counted(moved.length, 'application')}; ${left.length} could not be moved.`);
  if (left.length > 0) process.exitCode = REFUSED;
}

function encodingName(name: string): string {
  if (isKnownEncoding(name)) return name;
  throw new InvalidArgumentError('Give the name of a code page, such as windows-1252.');
}

export function registerPersonnelCommands(program: Command): void {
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

  program
    .command('export')
    .description('write leave.csv, tours.csv and balances.csv for the personnel system')
    .requiredOption('--out <folder>', 'where to write them')
    .action(runExport);

  program
    .command('verify')
    .description('replay the ledger against every balance and application, and name each difference')
    .action(runVerify);

  program
    .command('reassign')
    .description("move an officer's pending applications to each applicant's present reporting officer")
    .argument('<officer-code>')
    .action(runReassign);
}
