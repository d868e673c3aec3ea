import type { Command } from 'commander';
import type { Database } from '../database/database.js';
import { appointClerk, removeClerk } from '../office/clerks.js';
import { printable } from '../text.js';
import { withExistingDatabase } from './with-database.js';

interface Options {
  under?: string;
  all?: boolean;
  remove?: boolean;
}

async function change(database: Database, code: string, { under, remove }: Options): Promise<string> {
  if (remove) {
    const { employee, wasClerk } = await removeClerk(database, code);
    return `${employee.name} ${wasClerk ? 'is no longer' : 'was not'} a clerk.`;
  }
  const { clerk, officer } = await appointClerk(database, code, under ?? null);
  const scope = officer ? `${officer.name} and everyone below` : 'everyone';
  return `${clerk.name} is now a clerk for ${scope}. The desk is at /app/office.`;
}

export function registerClerk(program: Command): void {
  program
    .command('clerk')
    .description('let an employee use the office desk, or end that')
    .argument('<employee-code>')
    .option('--under <officer-code>', 'for that officer and everyone below, at any depth')
    .option('--all', 'for every employee')
    .option('--remove', 'end it, at once')
    .action(async (code: string, options: Options, command: Command) => {
      if (Object.keys(options).length !== 1) command.error('Give one of --under, --all and --remove.');
      console.log(printable(await withExistingDatabase((database) => change(database, code, options))));
    });
}
