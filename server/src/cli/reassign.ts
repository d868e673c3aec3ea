import type { Command } from 'commander';
import { reassignFrom } from '../applications/reassign-from.js';
import { counted, printable } from '../text.js';
import { REFUSED } from './run.js';
import { withExistingDatabase } from './with-database.js';

async function runReassign(officerCode: string) {
  const { moved, left } = await withExistingDatabase((database) =>
    reassignFrom({ database, now: () => new Date() }, officerCode),
  );
  for (const line of moved) console.log(printable(line));
  for (const line of left) console.error(printable(line));
  console.log(`Moved ${counted(moved.length, 'application')}; ${left.length} could not be moved.`);
  if (left.length > 0) process.exitCode = REFUSED;
}

export function registerReassign(program: Command): void {
  program
    .command('reassign')
    .description(
      "move an officer's pending and unfinished applications to each applicant's present reporting officer",
    )
    .argument('<officer-code>')
    .action(runReassign);
}
