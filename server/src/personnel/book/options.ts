import type { BookAnswers } from '@employee-records/core/office';
import type { Load } from '../load.js';

/** The entry that a form's one row corrects or strikes out. */
export interface NamedEntry {
  employeeId: string;
  id: string;
  /** As the clerk saw it. */
  updatedAt: string;
  strike?: boolean;
  removeDetails?: string[];
  reason: string;
  misfiled: boolean;
}

declare module '../load.js' {
  interface LoadOptions {
    /** A book's row that is like a stored entry is another entry, and no correction. */
    addEntries?: boolean;
    /** The desk's answers about such rows, in place of `overwrite` and `addEntries`. */
    book?: BookAnswers;
    /** The book's rows are a form's, which says outright what it adds or changes. */
    entryForm?: { entry?: NamedEntry };
  }
}

/** A clerk removes entries one at a time, each with its reason. */
export const replacesBooks = ({ options }: Load): boolean => Boolean(options.replace && !options.clerk);

/** The operator does, and a clerk who was appointed to. */
export const keepsBooks = ({ options }: Load): boolean => options.clerk?.books ?? true;

/** Whether any sheet has a detail whose label fits a regular expression. */
export function givesDetail({ sheets }: Load, label: string): boolean {
  const fits = new RegExp(`^(?:${label})$`, 'i');
  return sheets.some(({ details = [] }) => details.some((detail) => fits.test(detail.label)));
}
