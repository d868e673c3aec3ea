import { Unreadable } from '../../personnel/faults.js';
import { formatMegabytes } from '../../personnel/limits.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import type { Attributes, WorkbookArchive } from './workbook-archive.js';
import { readPlainNumber, type NumberReader } from './workbook-formats.js';
import { columnIndex, mergedCellFiller } from './workbook-merges.js';

export interface WorkbookLookups {
  strings: string[];
  formats: NumberReader[];
}

/** Gathers the text of a string item or a cell: its runs, without the pronunciation guides (`rPh`). */
export class TextCollector {
  private parts = '';
  private inText = false;
  private inGuide = false;

  open(name: string): void {
    if (name === 't' || name === 'v') this.inText = !this.inGuide;
    else if (name === 'rPh') this.inGuide = true;
  }

  text(text: string): void {
    if (this.inText && this.parts.length <= 2 * LIMITS.cellCharacters) this.parts += text;
  }

  close(name: string): void {
    this.inText = false;
    if (name === 'rPh') this.inGuide = false;
  }

  /** Characters that XML cannot carry are written as `_x000D_`. */
  take(): string {
    const text = this.parts;
    this.parts = '';
    if (!text.includes('_x')) return text;
    return text.replace(/_x([0-9A-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  }
}

function readCell({ t: type = 'n', s: style = '0' }: Attributes, text: string, lookups: WorkbookLookups) {
  if (type === 'b') return { shown: text === '1' ? 'TRUE' : 'FALSE' };
  if (type === 'd') return { shown: text.replace(/T00:00[:.0]*Z?$/, ''), exact: text.slice(0, 10) };
  if (type !== 's' && type !== 'n') return { shown: text };
  const value = Number(text);
  if (type === 'n' && Number.isFinite(value)) {
    // Without its format, a date or a code with leading zeros would pass for a plain number.
    const read = lookups.formats[Number(style)];
    if (!read && style !== '0') throw new Unreadable('damaged-workbook');
    return (read ?? readPlainNumber)(value);
  }
  const shown = lookups.strings[value];
  if (shown === undefined) throw new Unreadable('damaged-workbook');
  return { shown };
}

export async function* readSheetRows(
  archive: WorkbookArchive,
  part: string,
  lookups: WorkbookLookups,
): AsyncGenerator<Row[]> {
  const fillMerged = await mergedCellFiller(archive, part);
  const collector = new TextCollector();
  let batch: Row[] = [];
  let row: Required<Row> = { number: 0, cells: [], exact: [] };
  let rowLength = 0;
  let cell: Attributes = {};
  let column = -1;
  let hasFormula = false;

  function closeCell() {
    const text = collector.take();
    if (text === '') {
      if (!hasFormula || cell.t === 'str') return;
      throw new Unreadable('formula-without-result', {
        cell: cell.r ?? `R${row.number}C${column + 1}`,
      }).atRow(row.number);
    }
    if (column < 0 || column >= LIMITS.columns)
      throw new Unreadable('many-columns', { limit: LIMITS.columns }).atRow(row.number);
    const { shown, exact }: { shown: string; exact?: string } = readCell(cell, text, lookups);
    rowLength += shown.length;
    if (rowLength > LIMITS.rowBytes)
      throw new Unreadable('long-row', { size: formatMegabytes(LIMITS.rowBytes) }).atRow(row.number);
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = shown;
    if (exact !== undefined) row.exact[column] = exact;
  }

  const pieces = archive.parse(part, {
    open(name, attributes) {
      if (name === 'c') {
        cell = attributes;
        column = attributes.r ? columnIndex(attributes.r) : column + 1;
        hasFormula = false;
      } else if (name === 'row') {
        const number = /^\d{1,7}$/.test(attributes.r ?? '') ? Number(attributes.r) : row.number + 1;
        row = { number, cells: [], exact: [] };
        rowLength = 0;
        column = -1;
      } else if (name === 'is') {
        // The cell's own text stands for any value that came before it.
        cell = { ...cell, t: 'inlineStr' };
        collector.take();
      } else if (name === 'f') hasFormula = true;
      else collector.open(name);
    },
    text: (text) => collector.text(text),
    close(name) {
      collector.close(name);
      if (name === 'c') closeCell();
      if (name !== 'row' || row.cells.length === 0) return;
      fillMerged(row);
      batch.push(row);
    },
  });
  try {
    while (!(await pieces.next()).done) {
      yield batch;
      batch = [];
    }
  } finally {
    await pieces.return(undefined);
  }
}
