import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify';
import { issueCodes, issueCodesToNew, recipientsByCode } from '../accounts/codes.js';
import { advanceDay } from '../personnel/employees/service-day.js';
import { withDatabase } from './with-database.js';

const columns = ['employee_code', 'one_time_code', 'expires_at', 'name', 'office'];

const printCsv = (issued: AsyncIterable<object>) =>
  pipeline(issued, stringify({ header: true, columns, escape_formulas: true }), process.stdout, {
    end: false,
  });

async function codes(given: string[], options: { new?: boolean }, command: Command): Promise<void> {
  const employeeCodes = given.map((code) => code.trim());
  if (employeeCodes.includes('')) command.error('An employee code cannot be empty.');
  if (Boolean(options.new) === employeeCodes.length > 0)
    command.error('Give either employee codes or --new.');

  await withDatabase(async (database) => {
    const context = { database, now: () => new Date() };
    await advanceDay(database, context.now());
    if (options.new) return issueCodesToNew(context, printCsv);
    const recipients = await recipientsByCode(context, employeeCodes);
    await issueCodes(context, recipients, printCsv);
    for (const { employee_code } of recipients.filter(({ name }) => name === null)) {
      console.error(`${employee_code} has no service record yet. The code will work once it is imported.`);
    }
  });
}

export function registerCodes(program: Command): void {
  program
    .command('codes')
    .description("print new one-time codes as CSV; each voids its person's password and ends their sessions")
    .argument('[employee-codes...]')
    .option('--new', 'every active employee with neither a password nor a live code')
    .action(codes);
}
