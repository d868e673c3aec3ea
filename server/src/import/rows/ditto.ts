import type { Row } from '../sheet.js';
import type { Header } from './columns.js';
import { anyOf } from '@employee-records/core/typed-values';
import { personName } from './tables.js';
import { DITTO, DITTO_MARKS } from './vocabulary.js';

const LONGEST_DITTO = 24;
const DITTO_CELL = new RegExp(String.raw`^[-–—_.(\s]*${anyOf([...DITTO, ...DITTO_MARKS])}[-–—_.)\s]*$`, 'i');

/**
 * Gives a function that takes each record of a sheet in turn, and gives it back with the cell above in place
 * of each ditto mark. `onEmpty` hears of a mark that has nothing above it.
 */
export function dittoReader(
  { table, columns, others }: Header,
  onEmpty: (row: Row, index: number) => void,
): (row: Row) => Row {
  const read = [...columns, ...(table.id === 'entries' ? others : [])]
    .map(({ index }) => index)
    .filter((index) => index >= 0);
  const nameAt = columns.find(({ column }) => column === personName)?.index;
  let above: Row | undefined;

  return (written) => {
    let row = written;
    for (const index of read) {
      const cell = written.cells[index];
      if (!cell || cell.length > LONGEST_DITTO || !DITTO_CELL.test(cell)) continue;
      // Do is also a name.
      if (index === nameAt && /^\s*[a-z]+\s*$/i.test(cell)) continue;
      const repeated = above?.cells[index];
      if (!repeated?.trim()) {
        onEmpty(written, index);
        continue;
      }
      const exact = [...(row.exact ?? [])];
      exact[index] = above?.exact?.[index];
      row = { number: row.number, cells: row.cells.with(index, repeated), exact };
    }
    return (above = row);
  };
}
