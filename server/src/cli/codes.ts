import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify';
import { issueCodes, recipientsByCode, recipientsWithoutAccess } from '../accounts/codes.js';
import { withDatabase } from './with-database.js';

const columns = ['employee_code', 'one_time_code', 'expires_at', 'name', 'office'];

async function codes(given: string[], options: { new?: boolean }, command: Command): Promise<void> {
  const employeeCodes = given.map((code) => code.trim());
  if (employeeCodes.includes('')) command.error('An employee code cannot be empty.');
  if (Boolean(options.new) === employeeCodes.length > 0)
    command.error('Give either employee codes or --new.');

  await withDatabase(async (database) => {
    const context = { database, now: () => new Date() };
    const recipients = await (options.new
      ? recipientsWithoutAccess(context)
      : recipientsByCode(context, employeeCodes));
    const csv = stringify({ header: true, columns, escape_formulas: true });
    await issueCodes(context, recipients, (issued) => pipeline(issued, csv, process.stdout, { end: false }));
    for (const { employee_code } of recipients.filter(({ name }) => name === null)) {
      console.error(`${employee_code} has no service record yet. The code will work once it is imported.`);
    }
  });
}

export function registerCodes(program: Command): void {
  program
    .command('codes')
    .description('issue one-time codes for a first sign-in or a forgotten password, and print them as CSV')
    .argument('[employee-codes...]')
    .option('--new', 'every active employee with neither a password nor a live code')
    .action(codes);
}
