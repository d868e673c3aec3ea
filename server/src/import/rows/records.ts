import { message } from '@employee-records/core/import-messages';
import { parseOpening, saysNothing } from '@employee-records/core/typed-values';
import { APPLICATION_NUMBER } from '../../personnel/book/columns.js';
import { quoted, type Cause, type FaultDetail } from '../../personnel/faults.js';
import type { RowNotes } from '../../personnel/row-notes.js';
import type { GivenRow, GivenRows } from '../../personnel/rows.js';
import { cellOf, isBlank, type Row } from '../sheet.js';
import { describeHeadings, typeColumns, type Header, type HeaderOptions } from './columns.js';
import { dittoReader } from './ditto.js';
import { rowSkipper } from './skipped-rows.js';
import { STATED_OPENINGS, statedOpening, TABLES, year } from './tables.js';

/** What the export puts before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[-=+@－＝＋＠])/;

interface SheetContext extends HeaderOptions {
  notes: RowNotes;
  report(fault: FaultDetail): void;
}

export interface RecordReader extends Omit<GivenRows, 'batches'> {
  read(row: Row): GivenRow[];
}

/** Gives a function from each row under a header to itself with its ditto marks filled in, if it is a record. */
function recordFilter(header: Header, { notes, report }: SheetContext): (row: Row) => Row | undefined {
  const { headings } = header;
  const hasUnheaded = headings.some(({ label }) => label === '');
  const refuse = (row: Row, column: string, index: number, cause: Cause) =>
    report({ row: row.number, column, value: cellOf(row, index), ...cause });
  const whySkipped = rowSkipper(header);
  const withoutDittos = dittoReader(header, (row, index) =>
    refuse(row, headings[index]?.label ?? '', index, message('ditto-of-nothing')),
  );

  return (written) => {
    if (isBlank(written)) return undefined;
    const skippedAs = whySkipped(written);
    if (skippedAs) {
      // The next row's ditto marks repeat this post.
      if (skippedAs === 'vacant-rows') withoutDittos(written);
      notes.add(skippedAs, written.number, quoted(written.cells.filter((cell) => cell.trim()).join(', ')));
      return undefined;
    }
    const row = withoutDittos(written);
    if (row !== written) notes.add('ditto-rows', row.number);
    if (hasUnheaded || row.cells.length > headings.length) {
      const stray = row.cells.findIndex((cell, index) => !headings[index]?.label && cell.trim() !== '');
      if (stray >= 0) refuse(row, String(stray + 1), stray, message('no-heading'));
    }
    return row;
  };
}

const joinName = (row: Row, parts: number[]) =>
  parts
    .map((part) => cellOf(row, part))
    .filter((part) => !/^(-*|N\.?\/?A\.?)$/.test(part))
    .join(' ');

/** Turns the rows under a header into records. Values that the sheet does not hold follow its own cells. */
export function recordReader(header: Header, sheet: SheetContext): RecordReader {
  const { table, others, headings } = header;
  const recordIn = recordFilter(header, sheet);
  const isExport = others.some(({ label }) => label === APPLICATION_NUMBER);
  const types = typeColumns(header);
  const columns: GivenRows['columns'] = {};
  const supplied: ((row: Row) => string)[] = [];
  const supply = (name: string, valueIn: (row: Row) => string) => {
    columns[name] = { index: headings.length + supplied.push(valueIn) - 1, heading: name };
  };
  for (const { column, index, parts } of table.byType ? header.columns.slice(0, 2) : header.columns) {
    const name = column === statedOpening ? 'opening' : column.name;
    if (parts) supply(name, (row) => joinName(row, parts));
    else if (index >= 0) columns[name] = { index, heading: headings[index]?.label ?? name };
    else if (column === year) supply(name, () => String(sheet.year));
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
        headings: { opening: headings[index]?.label ?? column.name },
      };
    });
  }

  return {
    table: table.id,
    columns,
    details: table.id === 'entries' ? others : [],
    headings: describeHeadings(header),
    wholeOpenings: table === TABLES.openings && others.some(({ label }) => label === 'available'),
    read(written) {
      const record = recordIn(written);
      if (!record || (table === STATED_OPENINGS && cellOf(record, columns.opening?.index ?? -1) === ''))
        return [];
      const row = withSupplied(record);
      if (isExport) return [{ ...row, cells: row.cells.map((cell) => cell.replace(FORMULA_GUARD, '')) }];
      return table.byType ? openingsByType(row) : [row];
    },
  };
}
