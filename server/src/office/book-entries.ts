import type { BookEntriesReply } from '@employee-records/core/office';
import { addToLog } from '../personnel/log.js';
import { enterInServiceBooks } from '../reports/book-entries.js';
import { reportScope } from './reports.js';
import { peopleWithIds } from './scope.js';
import type { Desk } from './write.js';

export async function enterFinished(desk: Desk, { dryRun }: { dryRun: boolean }): Promise<BookEntriesReply> {
  const { transaction, clerk, now } = desk;
  const enter = (select: string, preview: boolean) =>
    enterInServiceBooks(transaction, now, {
      scope: { select, values: [clerk.id] },
      dryRun: preview,
      clerkId: clerk.id,
    });

  const everyone = reportScope(clerk)?.select ?? 'select id from employees';
  const {
    added,
    changed,
    unchanged,
    leftOut: tooLarge,
    employeeIds,
  } = await enter(`(${everyone}) except select $1::uuid`, dryRun);
  if (!dryRun && employeeIds.length > 0) await addToLog(desk, { action: 'book-entries' }, employeeIds);
  const own = await enter('select $1::uuid', true);
  return { added, changed, unchanged, tooLarge, leftOut: await peopleWithIds(transaction, own.employeeIds) };
}
