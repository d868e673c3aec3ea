import type { Row } from '../sheet.js';
import { readPlaces, type Header } from './columns.js';
import { anyOf } from '@employee-records/core/typed-values';
import { personName } from './tables.js';
import { DITTO, DITTO_MARKS } from './vocabulary.js';

const LONGEST_DITTO = 24;
const DITTO_CELL = new RegExp(String.raw`^[-–—_.(\s]*${anyOf([...DITTO, ...DITTO_MARKS])}[-–—_.)\s]*$`, 'i');

/**
 * Gives a function that takes each record of a sheet in turn, and gives it back with the cell above in place
 * of each ditto mark. `onEmpty` hears of a mark that has nothing above it.
 */
export function dittoReader(header: Header, onEmpty: (row: Row, index: number) => void): (row: Row) => Row {
  const read = readPlaces(header);
  const nameAt = header.columns.find(({ column }) => column === personName)?.index;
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
      if (row === written) row = { ...written, cells: [...written.cells], exact: [...(written.exact ?? [])] };
      row.cells[index] = repeated;
      if (row.exact) row.exact[index] = above?.exact?.[index];
    }
    return (above = row);
  };
}
