import { cellOf, type Row } from '../sheet.js';
import { headedBy, rankOf, readsAs, toHeading, type Heading } from './headings.js';
import { saysNothing, simplify } from '@employee-records/core/typed-values';
import { personName, type Column, type Table } from './tables.js';
import { NAME_PARTS } from './vocabulary.js';

export const [IGNORE, DETAIL] = ['ignore', 'detail'];

export interface HeaderOptions {
  thisYear: number;
  /** The year of opening balances in a sheet that names none. */
  year?: number;
  /** Headings to be read as a column, as a leave type's code, as `detail` or as `ignore`. */
  columns?: [theirs: string, ours: string][];
}

export interface PlacedColumn {
  column: Column;
  /** Its place in the sheet, or −1 when absent. */
  index: number;
  /** How sure its heading is: 0 for its own name, and below that by the office's own word. */
  rank?: number;
  /** The places of a name that is split over several columns. */
  parts?: number[];
  /** The place of another heading with an equal claim to it. */
  rival?: number;
}

/** A row of headings, read as one table's. It may lack columns that the table needs. */
export interface Header {
  table: Table;
  headings: Heading[];
  /** In the table's own order. */
  columns: PlacedColumn[];
  /** Further columns that have a heading. `mapped` ones are details by the office's own word. */
  others: (Heading & { index: number; mapped: boolean })[];
}

const COLUMN_NUMBER = /^\W?\d\d?\W?$/;
const MEANT_AS_DATE = /^\d{1,4}[-/.]\w{1,9}[-/.]\d/;

/** False if the column has cells in these rows, and none of them can be read as it. */
export function suitsCells({ column, index }: PlacedColumn, rows: Row[], thisYear: number): boolean {
  const isValue = (cell: string) =>
    !saysNothing(cell) && !COLUMN_NUMBER.test(cell) && !readsAs(toHeading(cell), column);
  const filled = rows.filter((row) => isValue(cellOf(row, index)));
  const suits = (row: Row) =>
    typeof column.parse(cellOf(row, index), row.exact?.[index], thisYear) === 'string' ||
    (column.type === 'date' && MEANT_AS_DATE.test(cellOf(row, index)));
  return filled.length === 0 || filled.some(suits);
}

const namePartTests = NAME_PARTS.map(headedBy);

/** Gives each of the table's columns the heading that most surely means it. */
export function placeColumns(
  table: Table,
  written: Heading[],
  rowsBelow: Row[],
  options: HeaderOptions,
): Header {
  // Under "Leave taken", a column headed EL is no opening.
  const headings = table.byType ? written.map(({ label, readings }) => ({ label, readings })) : written;
  const targets = new Set([IGNORE, DETAIL, ...table.columns.map(({ name }) => simplify(name))]);
  const mappings = headings.map(({ readings }) =>
    (options.columns ?? [])
      .filter(([theirs, ours]) => readings.includes(simplify(theirs)) && targets.has(simplify(ours)))
      .map(([, ours]) => simplify(ours)),
  );

  const claims = headings.map((heading, index) => {
    const mapped = mappings[index] ?? [];
    if (mapped.length > 0)
      return table.columns.map(({ name }) => (mapped.includes(simplify(name)) ? -1 : Infinity));
    const ranks = table.columns.map((column) => {
      const rank = rankOf(heading, column);
      // In a book, "From" and "To" may as well be the two offices of a transfer.
      const isDoubtful = rank > 0 && rank < Infinity && column.optional && column.type === 'date';
      return isDoubtful && !suitsCells({ column, index }, rowsBelow, options.thisYear) ? Infinity : rank;
    });
    const best = Math.min(...ranks);
    return ranks.map((rank) => (rank === best ? rank : Infinity));
  });

  const columns = table.columns.map((column, position): PlacedColumn => {
    const ranks = claims.map((claim) => claim[position] ?? Infinity);
    const best = Math.min(...ranks);
    const [index = -1, rival] = ranks.flatMap((rank, place) =>
      rank === best && rank < Infinity ? [place] : [],
    );
    if (index >= 0 || column !== personName) return { column, index, rank: best, rival };
    const parts = namePartTests.map((isPart) => headings.findIndex(isPart));
    return parts[0] === -1
      ? { column, index }
      : { column, index: parts[0] ?? -1, parts: parts.filter((part) => part >= 0) };
  });

  const taken = new Set(columns.flatMap(({ index, parts }) => parts ?? index));
  const others = headings.flatMap((heading, index) =>
    heading.label === '' || taken.has(index) || mappings[index]?.includes(IGNORE)
      ? []
      : [{ ...heading, index, mapped: Boolean(mappings[index]?.length) }],
  );
  return { table, headings, columns, others };
}

export const missingColumns = ({ columns }: Header): string[] =>
  columns.flatMap(({ column, index }) => (index < 0 && !column.optional ? [column.name] : []));

/** The leave types that a sheet of openings by type has a column for. */
export const typeColumns = ({ table, columns }: Header): PlacedColumn[] =>
  table.byType ? columns.slice(2).filter(({ index }) => index >= 0) : [];

/** How each heading was read. */
export const describeHeadings = ({ table, headings, columns, others }: Header) =>
  headings.flatMap(({ label }, place) => {
    if (label === '') return [];
    const names = columns
      .filter(({ index, parts = [index] }) => parts.includes(place))
      .map(({ column }) => column.name);
    const isDetail = table.id === 'entries' && others.some(({ index }) => index === place);
    return [{ heading: label, readAs: names.join(', ') || (isDetail ? DETAIL : IGNORE) }];
  });
