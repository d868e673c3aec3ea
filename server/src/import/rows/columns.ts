import { DETAIL, IGNORE, REMARK, type SheetAnswers } from '@employee-records/core/office';
import { parseDate, saysNothing, simplify } from '@employee-records/core/typed-values';
import { cellOf, type Row } from '../sheet.js';
import { headedBy, rankOf, readsAs, toHeading, type Heading } from './headings.js';
import { personName, retired, type Column, type Table } from './tables.js';
import { HOLIDAY_EXTRAS, NAME_PARTS, SERIAL_HEADINGS } from './vocabulary.js';

/** A row, or two, that may be a header. */
export interface Candidate {
  /** 0 for a sheet that has none. */
  row: number;
  headings: Heading[];
  /** The rest of the rows that have been read so far. */
  rowsBelow: Row[];
}

export interface PlacedColumn {
  column: Column;
  /** Its place in the sheet, or −1 when absent. */
  index: number;
  /** How sure its heading is: 0 for its own name, and `CHOSEN` by the office's word. */
  rank?: number;
  /** The places of a name that is split over several columns. */
  parts?: number[];
  /** The place of another heading with an equal claim to it. */
  rival?: number;
  /** For an absent column, what the office gave for every row. */
  value?: string;
}

export const CHOSEN = -1;

/** A row of headings, read as one table's. It may lack columns that the table needs. */
export interface Header extends Candidate {
  table: Table;
  /** In the table's own order. */
  columns: PlacedColumn[];
  /** Further columns that have a heading. `mapped` ones are details or remarks by the office's word. */
  others: (Heading & { index: number; mapped: boolean })[];
  /** The places that the office said to pass over. */
  ignored: number[];
  /** A staff list that is there for its balances, and changes nobody who is stored. */
  onlyNew?: boolean;
}

export type Placing = Required<Pick<SheetAnswers, 'columns' | 'values'>> & { thisYear: number };

const COLUMN_NUMBER = /^\W?\d\d?\W?$/;
const MEANT_AS_DATE = /^\d{1,4}[-/.]\w{1,9}[-/.]\d/;
const PLACE_IN_A_LIST = /^(\P{L}*(st|nd|rd|th)?|[ivx]+)\P{L}*$/iu;

/** Whether these rows have a cell at that place which can be read as the column. */
export const holds = ({ column, index }: PlacedColumn, rows: Row[], thisYear: number): boolean =>
  rows.some((row) => {
    const cell = cellOf(row, index);
    if (saysNothing(cell)) return false;
    if (column.name === 'designation') return !PLACE_IN_A_LIST.test(cell);
    const isValue =
      typeof (column.isDate ? parseDate : column.parse)(cell, row.exact?.[index], thisYear) === 'string';
    return isValue || (column.isDate && MEANT_AS_DATE.test(cell));
  });

/** False if the column has cells in these rows, and none of them can be read as it. */
export function suitsCells(placed: PlacedColumn, rows: Row[], thisYear: number): boolean {
  const isValue = (cell: string) =>
    !saysNothing(cell) && !COLUMN_NUMBER.test(cell) && !readsAs(toHeading(cell), placed.column);
  const filled = rows.filter((row) => isValue(cellOf(row, placed.index)));
  return filled.length === 0 || holds(placed, filled, thisYear);
}

/** "From" and "To" may be the offices of a transfer, "Retired" a date, and "Rank" a place in a seniority list. */
function isBelied(placed: PlacedColumn, rank: number, rows: Row[], thisYear: number): boolean {
  const { column, index } = placed;
  if (column === retired) return !suitsCells(placed, rows, thisYear);
  if (rank === 0) return false;
  if (column.name !== 'designation')
    return Boolean(column.optional) && column.isDate && !suitsCells(placed, rows, thisYear);
  // Captions and totals may stand in any column, so most of the cells decide.
  const filled = rows.filter((row) => !saysNothing(cellOf(row, index)));
  return 2 * filled.filter((row) => holds(placed, [row], thisYear)).length < filled.length;
}

export const placeName = (index: number): string => `#${index + 1}`;
export const isPlaceName = (theirs: string): boolean => /^#\d+$/.test(theirs);

/** What the office said a column is. A heading may be in several sheets, and is mapped only where that fits. */
function mappingsOf({ readings }: Heading, index: number, table: Table, { columns }: Placing): string[] {
  const targets = [IGNORE, DETAIL, REMARK, ...table.columns.map(({ name }) => simplify(name))];
  const byPlace = columns.findLast(([theirs]) => theirs === placeName(index));
  if (byPlace) return [targets.find((target) => target === simplify(byPlace[1])) ?? IGNORE];
  return columns
    .filter(([theirs]) => !isPlaceName(theirs) && readings.includes(simplify(theirs)))
    .map(([, ours]) => simplify(ours))
    .filter((ours) => targets.includes(ours));
}

const namePartTests = NAME_PARTS.map(headedBy);

/** Gives each of the table's columns the heading that most surely means it. */
export function placeColumns(table: Table, candidate: Candidate, placing: Placing): Header {
  // Under "Leave taken", a column headed EL is no opening.
  const headings = candidate.headings.map((heading) =>
    table.byType ? { ...heading, ownReadings: [] } : heading,
  );
  const mappings = headings.map((heading, index) => mappingsOf(heading, index, table, placing));

  const claims = headings.map((heading, index) => {
    const mapped = mappings[index] ?? [];
    if (mapped.length > 0)
      return table.columns.map(({ name }) => (mapped.includes(simplify(name)) ? CHOSEN : Infinity));
    const ranks = table.columns.map((column) => {
      const rank = rankOf(heading, column);
      return rank < Infinity && isBelied({ column, index }, rank, candidate.rowsBelow, placing.thisYear)
        ? Infinity
        : rank;
    });
    const best = Math.min(...ranks);
    return ranks.map((rank) => (rank === best ? rank : Infinity));
  });

  const columns = table.columns.map((column, position): PlacedColumn => {
    const ranks = claims.map((claim) => claim[position] ?? Infinity);
    const best = Math.min(...ranks);
    const [index, rival] = ranks.flatMap((rank, place) => (rank === best && rank < Infinity ? [place] : []));
    if (index !== undefined) return { column, index, rank: best, rival };
    const [first = -1, ...rest] = (column === personName ? namePartTests : []).map((isPart) =>
      headings.findIndex((heading, place) => isPart(heading) && !mappings[place]?.length),
    );
    return first < 0
      ? { column, index: -1, value: placing.values[column.name] }
      : { column, index: first, parts: [first, ...rest.filter((part) => part >= 0)] };
  });

  const taken = new Set(columns.flatMap(({ index, parts }) => parts ?? index));
  const ignored = mappings.flatMap((mapped, index) => (mapped.includes(IGNORE) ? [index] : []));
  const others = headings.flatMap((heading, index) => {
    const mapped = Boolean(mappings[index]?.length);
    if (taken.has(index) || ignored.includes(index) || !(heading.label || mapped)) return [];
    return [{ ...heading, label: heading.label || placeName(index), index, mapped }];
  });
  return { ...candidate, table, headings, columns, others, ignored };
}

export const placedColumns = ({ columns }: Header): PlacedColumn[] =>
  columns.filter(({ index }) => index >= 0);

export const placeOf = ({ columns }: Header, name: string): number =>
  columns.find(({ column }) => column.name === name)?.index ?? -1;

/** The places of the cells that are stored. */
export const readPlaces = (header: Header): number[] => [
  ...placedColumns(header).flatMap(({ index, parts }) => parts ?? index),
  ...(header.table.id === 'entries' ? header.others.map(({ index }) => index) : []),
];

export const missingColumns = ({ columns }: Header): Column[] =>
  columns.flatMap(({ column, index, value }) => (index < 0 && !value && !column.optional ? [column] : []));

/** The leave types that a sheet of openings by type has a column for. */
export const typeColumns = (header: Header): PlacedColumn[] =>
  placedColumns(header).filter(({ column }) => column.isType);

const isHolidayExtra = headedBy([...SERIAL_HEADINGS, ...HOLIDAY_EXTRAS]);

/** In a list of holidays, any further column may say that the office stays open. */
export const remarkColumns = ({ table, others }: Header): Header['others'] =>
  table.id === 'holidays' ? others.filter((other) => other.mapped || !isHolidayExtra(other)) : [];

/** What the column at a place is read as. */
export function readingOf(header: Header, place: number): string {
  const names = header.columns
    .filter(({ index, parts = [index], rival }) => parts.includes(place) || rival === place)
    .map(({ column }) => column.name);
  if (names.length > 0) return names.join(', ');
  if (readPlaces(header).includes(place)) return DETAIL;
  return remarkColumns(header).some(({ index }) => index === place) ? REMARK : IGNORE;
}

export const describeHeadings = (header: Header) =>
  header.headings.flatMap(({ label }, place) =>
    label ? [{ heading: label, readAs: readingOf(header, place) }] : [],
  );
