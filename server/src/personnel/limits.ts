import { formatCount } from '../text.js';

export const MB = 1024 * 1024;

/** What one change to the records may hold. docs/personnel-data.md states the same figures. */
export const LIMITS = {
  /** All its rows. The embedded database holds them in memory, several times over. */
  importBytes: { postgres: 16_384 * MB, embedded: 64 * MB },
  cellCharacters: 10_000,
  entriesPerEmployee: 5_000,
  yearsAhead: 5,
  leaveTypes: 200,
  /** How many faults, and how many changed openings, a report lists before it only counts them. */
  listed: 100,
  /** How many changes a preview lists. */
  previewed: 1_000,
  /** How many rows, people or headings one note names. */
  named: 30,
} as const;

export const formatMegabytes = (bytes: number): string => `${formatCount(Math.ceil(bytes / MB))} MB`;
