import { constants } from 'node:os';
import { InvalidArgumentError, type Command } from 'commander';
import { exportFiles } from '../reports/export.js';
import { isMonth } from '../reports/register.js';
import { verifyRecords } from '../reports/verify.js';
import { counted, printable } from '../text.js';
import { REFUSED } from './run.js';
import { withWholeDatabase } from './with-database.js';

function parseMonth(text: string): string {
  if (isMonth(text)) return text;
  throw new InvalidArgumentError('Give a year and a month, such as 2027-03.');
}

async function runExport({ out, month }: { out: string; month?: string }) {
  // Exiting, unlike being killed, removes the half-written files.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  const now = () => new Date();
  const written = await withWholeDatabase((database) => exportFiles({ database, now }, out, month));
  for (const { file, rows } of written) console.log(`${file}: ${counted(rows, 'row')}`);
}

async function runVerify() {
  const found = { difference: 0, warning: 0 };
  const checked = await withWholeDatabase((database) =>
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

export function registerReports(program: Command): void {
  program
    .command('export')
    .description('write leave.csv, tours.csv, balances.csv and service-book.csv for the personnel system')
    .requiredOption('--out <folder>', 'where to write them')
    .option('--month <YYYY-MM>', "also write that month's register.csv, for the pay bill", parseMonth)
    .action(runExport);

  program
    .command('verify')
    .description('replay the ledger against every balance and application, and name each difference')
    .action(runVerify);
}
