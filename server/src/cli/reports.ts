import type { Command } from 'commander';
import { exportFiles } from '../reports/export.js';
import { verifyRecords } from '../reports/verify.js';
import { counted, printable } from '../text.js';
import { REFUSED } from './run.js';
import { withDatabase } from './with-database.js';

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

export function registerReports(program: Command): void {
  program
    .command('export')
    .description('write leave.csv, tours.csv and balances.csv for the personnel system')
    .requiredOption('--out <folder>', 'where to write them')
    .action(runExport);

  program
    .command('verify')
    .description('replay the ledger against every balance and application, and name each difference')
    .action(runVerify);
}
