import type { ImportReport } from '@employee-records/core/import-messages';
import { counted, printable } from '../text.js';
import { words } from '../personnel/faults.js';
import { LIMITS } from '../personnel/limits.js';

const andMore = (total: number, listed: number, noun: string) =>
  total > listed ? [`… and ${counted(total - listed, `more ${noun}`)}.`] : [];

const describeNotes = ({ notes, leaveTypes }: ImportReport) => [
  words.leaveTypes(leaveTypes),
  ...notes.map((note) => `Note: ${note}`),
];

/** The words for a refused import. The faults come last, where a terminal leaves them in sight. */
export function describeFaults(report: ImportReport): string {
  const { faults, faultCount } = report;
  return [
    ...describeNotes(report),
    ...faults.map(words.fault),
    ...andMore(faultCount, faults.length, 'fault'),
    `Refused, with ${counted(faultCount, 'fault')}. Nothing was written.`,
  ]
    .map(printable)
    .join('\n');
}

/** The words for an import that had no fault. */
export function describeImport(report: ImportReport): string {
  const { read, tables, changes, changeCount, dryRun } = report;
  return [
    ...read.map((sheet) => `${words.origin(sheet)}: ${sheet.table}, ${counted(sheet.rows, 'row')}`),
    '',
    ...changes.slice(0, LIMITS.listed).map(words.change),
    ...andMore(changeCount, Math.min(changes.length, LIMITS.listed), 'change'),
    ...tables.map((counts) => `${counts.table}: ${words.counts(counts)}`),
    ...describeNotes(report),
    dryRun
      ? `Dry run, so nothing was written: ${words.counts(report)}.`
      : `Imported: ${words.counts(report)}.`,
  ]
    .map(printable)
    .join('\n');
}
