import { Unreadable } from '../../personnel/faults.js';
import { formatCount } from '../../text.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import type { WorkbookArchive } from './workbook-archive.js';

const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)["']/g;
const LONGEST_MATCH = 100;

/** `A` and `A7` are column 0. */
export function columnIndex(reference: string): number {
  let index = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) index = index * 26 + reference.charCodeAt(at) - 64;
  return index - 1;
}

interface Merge {
  column: number;
  lastRow: number;
}

/** Merged ranges are listed after a sheet's rows, so they take a quick pass of their own. */
async function findMerges(archive: WorkbookArchive, part: string): Promise<Map<number, Merge[]>> {
  const byFirstRow = new Map<number, Merge[]>();
  let count = 0;
  let rest = '';
  for await (const piece of archive.text(part)) {
    const text = rest + piece;
    let consumed = Math.max(0, text.length - LONGEST_MATCH);
    for (const match of text.includes('mergeCell') ? text.matchAll(MERGED_RANGE) : []) {
      consumed = Math.max(consumed, match.index + match[0].length);
      const [firstRow, lastRow] = [Number(match[2]), Number(match[3])];
      if (lastRow <= firstRow) continue;
      if (++count > LIMITS.mergedRanges) {
        throw new Unreadable('many-merges', { limit: formatCount(LIMITS.mergedRanges) });
      }
      const merges = byFirstRow.get(firstRow) ?? [];
      merges.push({ column: columnIndex(match[1] ?? ''), lastRow });
      byFirstRow.set(firstRow, merges);
    }
    rest = text.slice(consumed);
  }
  return byFirstRow;
}

/** A cell merged down several rows belongs to each of them, though only the first one stores it. */
export async function mergedCellFiller(archive: WorkbookArchive, part: string): Promise<(row: Row) => void> {
  const byFirstRow = await findMerges(archive, part);
  let open: (Merge & { source: Row })[] = [];
  return (row) => {
    open = open.filter(({ lastRow }) => lastRow >= row.number);
    if (open.length > LIMITS.columns) throw new Unreadable('damaged-workbook');
    for (const { column, source } of open) {
      const shown = source.cells[column];
      if (!shown) continue;
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = shown;
      if (row.exact) row.exact[column] = source.exact?.[column];
      if (source.fonts) (row.fonts ??= [])[column] = source.fonts[column];
    }
    for (const merge of byFirstRow.get(row.number) ?? []) open.push({ ...merge, source: row });
  };
}
