import { LIMITS as RECORD_LIMITS, MB } from '../personnel/limits.js';

/** What a file may hold. docs/personnel-data.md states the same figures. */
export const LIMITS = {
  textFileBytes: 2048 * MB,
  unpackedWorkbookBytes: 512 * MB,
  /** A workbook's distinct strings, styles and merged ranges are the only parts of it held in memory. */
  heldWorkbookPartBytes: 64 * MB,
  workbookParts: 2_000,
  mergedRanges: 500_000,
  rowBytes: 1 * MB,
  /** What a file's rows may come to, with ditto marks, merged cells and shared strings written out. */
  expansion: { bytes: 16 * MB, timesTheFile: 32 },
  cellCharacters: RECORD_LIMITS.cellCharacters,
  columns: 500,
  headingCharacters: 200,
  rowsAboveHeader: 50,
  shown: { sheets: 100, rows: 5 },
} as const;
