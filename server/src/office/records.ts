import { fieldAtFault, type ImportReport } from '@employee-records/core/import-messages';
import { scopeSql } from '../accounts/scope.js';
import { changeRecords } from '../personnel/change-records.js';
import type { LoadOptions } from '../personnel/load.js';
import { percentOf } from '../personnel/progress.js';
import type { Supply } from '../personnel/rows.js';
import { Refused } from '../refused.js';
import { clerkOf } from './clerks.js';
import type { Desk } from './write.js';

export const wasSaved = ({ dryRun, stale, faultCount }: ImportReport): boolean =>
  !dryRun && !stale && faultCount === 0;

export const formWasSaved = ({ report }: { report: ImportReport }): boolean => wasSaved(report);

/** Previews or saves a clerk's rows, from an upload or a form, within the clerk's scope. */
export async function changeAtDesk(desk: Desk, rows: Supply, options: LoadOptions): Promise<ImportReport> {
  const { transaction, clerk, now } = desk;
  const { id, underId } = clerk;
  const report = await changeRecords(transaction, rows, {
    ...options,
    now,
    clerk: {
      ...clerk,
      scope: underId === null ? null : (employees) => scopeSql(underId, employees),
    },
    onProgress: (phase, share) => desk.reportProgress(percentOf(phase, share)),
  });
  // A change can wait long for its turn, and the clerk may have been removed meanwhile.
  const present = wasSaved(report) ? await clerkOf(transaction, id) : clerk;
  if (present.underId !== underId || present.books !== clerk.books)
    throw new Refused({ code: 'not-allowed' });
  return report;
}

/** A form's faults refuse the request. The refusal has their sentences in its `report`. */
export function refusalOf(report: ImportReport): Refused {
  const faults = Object.fromEntries(
    report.faults.map((fault) => [fieldAtFault(fault), { code: 'not-valid' as const }]),
  );
  return new Refused(Object.assign({ code: 'invalid' as const, faults }, { report }));
}

export async function submitForm(desk: Desk, rows: Supply, options: LoadOptions): Promise<ImportReport> {
  const report = await changeAtDesk(desk, rows, { ...options, byForm: true });
  if (report.faultCount > 0) throw refusalOf(report);
  return report;
}
