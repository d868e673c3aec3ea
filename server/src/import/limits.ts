import { formatCount } from '../text.js';

const MB = 1024 * 1024;

/** What one import takes. docs/personnel-data.md states the same figures. */
export const LIMITS = {
  textFileBytes: 2048 * MB,
  /** All the rows of one import. The embedded database holds them in memory, several times over. */
  importBytes: { postgres: 16_384 * MB, embedded: 64 * MB },
  unpackedWorkbookBytes: 512 * MB,
  /** A workbook's distinct strings, styles and merged ranges are the only parts of it held in memory. */
  heldWorkbookPartBytes: 64 * MB,
  workbookParts: 2_000,
  mergedRanges: 500_000,
  rowBytes: 1 * MB,
  cellCharacters: 10_000,
  columns: 500,
  headingCharacters: 200,
  rowsAboveHeader: 50,
  entriesPerEmployee: 5_000,
  yearsAhead: 5,
  leaveTypes: 200,
  /** How many faults, and how many changed openings, a report lists before it only counts them. */
  listed: 100,
  /** How many rows, people or headings one note names. */
  named: 30,
} as const;

export const formatMegabytes = (bytes: number): string => `${formatCount(Math.ceil(bytes / MB))} MB`;
