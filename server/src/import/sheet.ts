import { Unreadable } from '../personnel/faults.js';
import { formatMegabytes } from '../personnel/limits.js';
import type { Row as Cells } from '../personnel/rows.js';
import { LIMITS } from './limits.js';

export interface Row extends Cells {
  /** The font of each cell whose letters only look like an Indian script. */
  fonts?: (string | undefined)[];
}

export const lengthOf = (row: Row): number => row.cells.reduce((sum, cell) => sum + cell.length + 1, 0);

export const longRow = (row: Row): Unreadable =>
  new Unreadable('long-row', { size: formatMegabytes(LIMITS.rowBytes) }).atRow(row.number);

export const filledCells = (row: Row): string[] => row.cells.map((cell) => cell.trim()).filter(Boolean);

export const cellOf = (row: Row, index: number): string => row.cells[index]?.trim() ?? '';

export const isBlank = (row: Row): boolean => row.cells.every((cell) => cell.trim() === '');

/** A grid of cells, in batches so that a large one costs few turns of the event loop. */
export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
  /** Text of unstated encoding, where question marks may stand for letters lost in saving. */
  mayHaveLostLetters?: boolean;
}

/** What the loader takes: a file, or rows made by a program. It may be read twice, and may throw `Unreadable`. */
export interface Source {
  file: string;
  /** Its size, where that is known before reading. */
  bytes?: number;
  sheets: AsyncIterable<Sheet> | Iterable<Sheet>;
}
