import { CommanderError, type Command } from 'commander';
import { DatabaseUnavailable } from '../database/database.js';

export const REFUSED = 1;
const WRONG_USAGE = 2;

export function plainWords(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return error instanceof DatabaseUnavailable
    ? `Cannot use the database of DATABASE_URL: ${message}.`
    : message;
}

/** Runs the command line. A failure is told in plain words on standard error, never with a stack trace. */
export async function runProgram(
  program: Command,
  commands: ((program: Command) => unknown)[],
): Promise<void> {
  program.exitOverride().showHelpAfterError('Add --help to see the usage.');
  for (const register of commands) register(program);
  try {
    await program.parseAsync();
  } catch (error) {
    if (error instanceof CommanderError) process.exit(error.exitCode === 0 ? 0 : WRONG_USAGE);
    process.stderr.write(`${plainWords(error)}\n`, () => process.exit(REFUSED));
  }
}
