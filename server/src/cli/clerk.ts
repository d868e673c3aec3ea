import type { Command } from 'commander';
import type { Database } from '../database/database.js';
import { appointClerk, listClerks, removeClerk } from '../office/clerks.js';
import { printable } from '../text.js';
import { withExistingDatabase } from './with-database.js';

interface Options {
  under?: string;
  all?: boolean;
  books?: boolean;
  remove?: boolean;
  list?: boolean;
}

const describeGrant = (officer: string | undefined, books = false) =>
  `for ${officer ? `${officer} and everyone below` : 'everyone'}${books ? ', with their service books' : ''}`;

async function list(database: Database): Promise<string[]> {
  const lines = (await listClerks(database)).map(({ clerk, under, books }) => {
    const officer = under ? `${under.employeeCode} ${under.name}` : undefined;
    return `${clerk.employeeCode} ${clerk.name}, ${clerk.office}: ${describeGrant(officer, books)}`;
  });
  return lines.length > 0 ? lines : ['Nobody is a clerk.'];
}

async function change(database: Database, code: string, { under, books, remove }: Options): Promise<string> {
  if (remove) {
    const { employee, wasClerk } = await removeClerk(database, code);
    return wasClerk
      ? `${employee.name} is no longer a clerk. Any unused slips that they issued are void.`
      : `${employee.name} was not a clerk.`;
  }
  const { clerk, officer } = await appointClerk(database, code, under ?? null, { books });
  return `${clerk.name} is now a clerk ${describeGrant(officer?.name, books)}. The desk is at /app/office.`;
}

async function runClerk(code: string | undefined, options: Options, command: Command): Promise<void> {
  const { books, ...choices } = options;
  if (Object.keys(choices).length !== 1) command.error('Give one of --under, --all, --remove and --list.');
  if (books && (options.remove || options.list)) command.error('--books goes with --under or --all.');
  if (Boolean(options.list) !== (code === undefined))
    command.error('Give either an employee code or --list.');
  const lines = await withExistingDatabase(async (database) =>
    code === undefined ? list(database) : [await change(database, code, options)],
  );
  for (const line of lines) console.log(printable(line));
}

export function registerClerk(program: Command): void {
  program
    .command('clerk')
    .description('let an employee use the office desk, or end that')
    .argument('[employee-code]')
    .option('--under <officer-code>', 'for that officer and everyone below, at any depth')
    .option('--all', 'for every employee')
    .option('--books', 'with --under or --all: also to read and write their service books')
    .option('--remove', 'end it, at once, and void the unused slips that they issued')
    .option('--list', 'list the clerks')
    .action(runClerk);
}
