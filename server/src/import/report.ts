import { describeOrigin, type Fault } from './faults.js';
import { counted, formatCount, printable } from '../text.js';
import type { Counts } from './load/context.js';
import type { ImportReport } from './load/load.js';

function describeFault(fault: Fault): string {
  const place = [describeOrigin(fault)];
  if (fault.row !== null) place.push(`row ${fault.row}`);
  if (fault.column !== null) place.push(`column ${fault.column}`);
  if (fault.value) place.push(`value "${fault.value}"`);
  return `${place.join(', ')}: ${fault.cause}`;
}

const andMore = (total: number, listed: number, noun: string) =>
  total > listed ? [`… and ${counted(total - listed, `more ${noun}`)}.`] : [];

const describeCounts = ({ added, changed, unchanged, removed }: Counts) =>
  `${formatCount(added)} added, ${formatCount(changed)} changed, ${formatCount(unchanged)} unchanged, ${formatCount(removed)} removed`;

const describeNotes = ({ notes }: ImportReport) => notes.map((note) => `Note: ${note}`);

/** The words for a refused import. */
export function describeFaults(report: ImportReport): string {
  const { faults, faultCount } = report;
  return [
    ...faults.map(describeFault),
    ...andMore(faultCount, faults.length, 'fault'),
    ...describeNotes(report),
    `Refused, with ${counted(faultCount, 'fault')}. Nothing was written.`,
  ]
    .map(printable)
    .join('\n');
}

/** The words for an import that had no fault. */
export function describeImport(report: ImportReport): string {
  const { read, tables, changedOpenings, changedOpeningCount, dryRun } = report;
  return [
    ...read.map((sheet) => `${describeOrigin(sheet)}: ${sheet.table}, ${counted(sheet.rows, 'row')}`),
    '',
    ...changedOpenings.map(
      (change) =>
        `${change.employeeCode} ${change.leaveTypeCode} ${change.year}: opening ${change.openingBefore} to ${change.openingAfter}, ` +
        `available ${change.availableBefore} to ${change.availableAfter}`,
    ),
    ...andMore(changedOpeningCount, changedOpenings.length, 'changed opening'),
    ...tables.map((counts) => `${counts.table}: ${describeCounts(counts)}`),
    ...describeNotes(report),
    dryRun
      ? `Dry run, so nothing was written: ${describeCounts(report)}.`
      : `Imported: ${describeCounts(report)}.`,
  ]
    .map(printable)
    .join('\n');
}
