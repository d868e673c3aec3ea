import { Unreadable } from '../../personnel/faults.js';
import { LIMITS } from '../limits.js';
import { lengthOf, longRow, type Row } from '../sheet.js';
import type { Attributes, WorkbookArchive } from './workbook-archive.js';
import { readPlainNumber, type CellStyle } from './workbook-formats.js';
import { columnIndex, mergedCellFiller } from './workbook-merges.js';
import { legacyFontOf, TextCollector, textOf, type CellText } from './workbook-text.js';

export interface WorkbookLookups {
  strings: CellText[];
  styles: CellStyle[];
}

function readCell(
  { t: type = 'n', s: styleIndex = '0' }: Attributes,
  written: CellText,
  lookups: WorkbookLookups,
): { shown: string; exact?: string; font?: string } {
  const text = textOf(written);
  const style = lookups.styles[Number(styleIndex)];
  if (type === 'b') return { shown: text === '1' ? 'TRUE' : 'FALSE' };
  if (type === 'd') return { shown: text.replace(/T00:00[:.0]*Z?$/, ''), exact: text.slice(0, 10) };
  if (type === 'n' && Number.isFinite(Number(text))) {
    // Without its format, a date or a code with leading zeros would pass for a plain number.
    if (!style && styleIndex !== '0') throw new Unreadable('damaged-workbook');
    return (style?.readNumber ?? readPlainNumber)(Number(text));
  }
  const cell = type === 's' || type === 'n' ? lookups.strings[Number(text)] : written;
  if (cell === undefined) throw new Unreadable('damaged-workbook');
  return { shown: textOf(cell), font: legacyFontOf(cell, style?.font) };
}

export async function* readSheetRows(
  archive: WorkbookArchive,
  part: string,
  lookups: WorkbookLookups,
): AsyncGenerator<Row[]> {
  const fillMerged = await mergedCellFiller(archive, part);
  const collector = new TextCollector();
  let batch: Row[] = [];
  let row: Row & Required<Pick<Row, 'exact'>> = { number: 0, cells: [], exact: [] };
  let cell: Attributes = {};
  let column = -1;
  let hasFormula = false;

  function closeCell() {
    const text = collector.take();
    if (textOf(text) === '') {
      if (!hasFormula || cell.t === 'str') return;
      throw new Unreadable('formula-without-result', {
        cell: cell.r ?? `R${row.number}C${column + 1}`,
      }).atRow(row.number);
    }
    if (column < 0 || column >= LIMITS.columns)
      throw new Unreadable('many-columns', { limit: LIMITS.columns }).atRow(row.number);
    const { shown, exact, font } = readCell(cell, text, lookups);
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = shown;
    if (exact !== undefined) row.exact[column] = exact;
    if (font) (row.fonts ??= [])[column] = font;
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
        column = -1;
      } else if (name === 'is') {
        // The cell's own text stands for any value that came before it.
        cell = { ...cell, t: 'inlineStr' };
        collector.take();
      } else if (name === 'f') hasFormula = true;
      else collector.open(name, attributes);
    },
    text: (text) => collector.text(text),
    close(name) {
      collector.close(name);
      if (name === 'c') closeCell();
      if (name !== 'row' || row.cells.length === 0) return;
      fillMerged(row);
      if (lengthOf(row) > LIMITS.rowBytes) throw longRow(row);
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
