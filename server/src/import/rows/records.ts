import { message } from '@employee-records/core/import-messages';
import { lastDayOf, parseDate, parseOpening, saysNothing } from '@employee-records/core/typed-values';
import { APPLICATION_NUMBER } from '../../personnel/book/columns.js';
import { quoted } from '../../personnel/faults.js';
import type { GivenRow, GivenRows } from '../../personnel/rows.js';
import { cellOf, type Row } from '../sheet.js';
import { describeHeadings, placeName, placeOf, typeColumns, type Header } from './columns.js';
import { doubtsAbout } from './doubts.js';
import { faultAt, recordFilter, type SheetContext } from './record-filter.js';
import { retired, STATED_OPENINGS, statedOpening, TABLES } from './tables.js';

/** What the export puts before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[-=+@－＝＋＠])/;

export interface RecordReader extends Omit<GivenRows, 'batches'> {
  read(row: Row): GivenRow[];
}

const joinName = (row: Row, parts: number[]) =>
  parts
    .map((part) => cellOf(row, part))
    .filter((part) => !/^(-*|N\.?\/?A\.?)$/.test(part))
    .join(' ');

/** Gives a function for a row's cell in a column, or else the one value that the office gave for it. */
function valueOf({ columns }: Header, name: string): (row: Row) => string {
  const { index = -1, value } = columns.find(({ column }) => column.name === name) ?? {};
  return (row) => value ?? cellOf(row, index);
}

/** Gives a function for whether someone has left, by a "Retired" column or by a remark. */
function leaverTest(header: Header, { thisYear, today, marks, report }: SheetContext): (row: Row) => boolean {
  const [retiredIn, activeIn] = [valueOf(header, retired.name), valueOf(header, 'active')];
  const lastDays = new Set(
    doubtsAbout(header, thisYear).flatMap(({ column, index }) => (column.name === 'left_on' ? [index] : [])),
  );
  return (row) => {
    const hasRetired = retired.parse(retiredIn(row), undefined, thisYear);
    if (typeof hasRetired !== 'string')
      report(faultAt(header, row, placeOf(header, retired.name), hasRetired));
    if (hasRetired === 'true' || marks.setsApart(row)) return true;
    // A date of retirement is passed over only while that leaves nobody active who may have left.
    for (const index of hasRetired || activeIn(row) ? [] : lastDays) {
      const date = parseDate(cellOf(row, index), row.exact?.[index], thisYear);
      if (typeof date !== 'string' || date === '' || lastDayOf(date) >= today) continue;
      report(
        faultAt(
          header,
          row,
          index,
          message('past-last-day', { heading: header.headings[index]?.label ?? '' }),
        ),
      );
      lastDays.delete(index);
    }
    return false;
  };
}

/** Turns the rows under a header into records. Values that the sheet does not hold follow its own cells. */
export function recordReader(header: Header, sheet: SheetContext): RecordReader {
  const { table, others, headings } = header;
  const recordIn = recordFilter(header, sheet);
  const isExport = others.some(({ label }) => label === APPLICATION_NUMBER);
  const types = typeColumns(header);
  const labelAt = (index: number) => headings[index]?.label || placeName(index);
  const columns: GivenRows['columns'] = {};
  const supplied: ((row: Row) => string)[] = [];
  const supply = (name: string, valueIn: (row: Row) => string, heading = name, emptyIsAbsent = false) => {
    columns[name] = { index: headings.length + supplied.push(valueIn) - 1, heading, emptyIsAbsent };
  };
  for (const { column, index, parts, value } of header.columns) {
    const name = column === statedOpening ? 'opening' : column.name;
    if (column.isType || column === retired) continue;
    if (parts) supply(name, (row) => joinName(row, parts), labelAt(index));
    else if (index >= 0) columns[name] = { index, heading: labelAt(index) };
    else if (value) supply(name, () => value);
  }
  if (table.id === 'employees') {
    const [hasLeft, activeIn, { active }] = [leaverTest(header, sheet), valueOf(header, 'active'), columns];
    // Where the sheet has no such column, nothing is said of those who have not left.
    supply('active', (row) => (hasLeft(row) ? 'no' : activeIn(row)), active?.heading, !active);
  }
  const width = headings.length + supplied.length;
  if (table.byType) {
    columns.leave_type = { index: width, heading: 'leave_type' };
    columns.opening = { index: width + 1, heading: 'opening' };
  }

  function withSupplied(row: Row): Row {
    if (supplied.length === 0 && !table.byType) return row;
    const cells = [
      ...headings.map((_, index) => row.cells[index] ?? ''),
      ...supplied.map((valueIn) => valueIn(row)),
    ];
    return { number: row.number, cells, exact: row.exact?.slice(0, headings.length) };
  }

  /** A dash means that this person does not hold the type. "Nil" means that they do, and have no days. */
  function openingsByType(row: Row): GivenRow[] {
    return types.flatMap(({ column, index }) => {
      const [shown, exact] = [cellOf(row, index), row.exact?.[index]];
      if (saysNothing(shown) && typeof parseOpening(shown, exact, sheet.thisYear) !== 'string') {
        if (shown) sheet.notes.add('empty-words', row.number, quoted(shown));
        return [];
      }
      return {
        number: row.number,
        cells: [...row.cells, column.name, shown],
        exact: row.exact && Object.assign([...row.exact], { [width + 1]: exact }),
        headings: { opening: labelAt(index) },
      };
    });
  }

  function isLeftOut(row: Row): boolean {
    if (table === STATED_OPENINGS) return cellOf(row, columns.opening?.index ?? -1) === '';
    return table.id === 'holidays' && sheet.marks.setsApart(row);
  }

  return {
    table: table.id,
    columns,
    details: table.id === 'entries' ? others : [],
    headings: describeHeadings(header),
    wholeOpenings: table === TABLES.openings && others.some(({ label }) => label === 'available'),
    onlyNew: header.onlyNew,
    read(written) {
      const record = recordIn(written);
      if (!record || isLeftOut(record)) return [];
      const row = withSupplied(record);
      if (isExport) return [{ ...row, cells: row.cells.map((cell) => cell.replace(FORMULA_GUARD, '')) }];
      return table.byType ? openingsByType(row) : [row];
    },
  };
}
