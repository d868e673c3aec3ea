import { isStorable } from '@employee-records/core';
import { firstFew, quoted, Unreadable } from '../../personnel/faults.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import { textDamage } from '../../personnel/cell-text.js';
import {
  missingColumns,
  placeColumns,
  suitsCells,
  typeColumns,
  type Header,
  type HeaderOptions,
} from './columns.js';
import { headedBy, readsAs, stackedHeadings, toHeading, type Heading } from './headings.js';
import { hasOneOf, simplify } from '@employee-records/core/typed-values';
import { STATED_OPENINGS, TABLES, type Table } from './tables.js';
import { HOLIDAY_EXTRAS, REGISTER_FIGURES, SERIAL_HEADINGS } from './vocabulary.js';

/** A row, or two, that may be a header. */
export interface Candidate {
  row: number;
  headings: Heading[];
  /** The rest of the rows that have been read so far. */
  rowsBelow: Row[];
}

export const isSerialHeading = headedBy(SERIAL_HEADINGS);
const isHolidayExtra = headedBy([...SERIAL_HEADINGS, ...HOLIDAY_EXTRAS]);

export const listed = (headings: Heading[]) => firstFew(headings.map(({ label }) => quoted(label)));

/** Bounds the search in a sheet that is hundreds of columns wide and has no header. */
const MOST_HEADINGS = 4 * LIMITS.columns;

/** Takes the first rows of a sheet that are not blank. */
export function* candidatesIn(rows: Row[]): Generator<Candidate> {
  for (let at = 0, seen = 0; at < LIMITS.rowsAboveHeader && seen < MOST_HEADINGS; at++) {
    const [upper, lower] = rows.slice(at, at + 2);
    if (!upper) return;
    if (upper.cells.findLastIndex((cell) => cell.trim()) >= LIMITS.columns) {
      throw new Unreadable('many-columns', { limit: LIMITS.columns }).atRow(upper.number);
    }
    const stacked = lower && stackedHeadings(upper, lower);
    if (stacked) at += 1;
    const headings = stacked ?? upper.cells.slice(0, LIMITS.columns).map(toHeading);
    seen += headings.filter(({ label }) => label).length;
    yield { row: upper.number, headings, rowsBelow: rows.slice(at + 1) };
  }
}

const isRegisterFigure = hasOneOf(REGISTER_FIGURES);

/** A register's "Opening Balance" leaves out what was credited and taken since, so the office must choose. */
function registerFault(header: Header): Unreadable | undefined {
  const { table, columns, others } = header;
  const figures = others.filter(({ label }) => isRegisterFigure(label));
  const isChosen = table.byType
    ? typeColumns(header).every(({ rank = 0 }) => rank < 0)
    : (columns.at(-1)?.rank ?? 0) <= 0;
  if (table.id !== 'openings' || figures.length === 0 || isChosen) return undefined;
  return new Unreadable('unclear-opening', { headings: listed(figures) });
}

/** Why a header that has all its table's columns is still unclear, if it is. */
export function headerFault(header: Header): Unreadable | undefined {
  const { table, columns, others, headings } = header;
  const labels = headings.map(({ label }) => label);
  if (labels.some((label) => label.length > LIMITS.headingCharacters || !isStorable(label))) {
    return new Unreadable('bad-heading', { limit: LIMITS.headingCharacters });
  }
  const damage = textDamage(labels.join());
  if (damage) return new Unreadable(damage);
  for (const { column, index, rival } of columns) {
    if (rival === undefined) continue;
    const [first = '', second = ''] = [labels[index], labels[rival]];
    return simplify(first) === simplify(second)
      ? new Unreadable('heading-twice', { heading: second })
      : new Unreadable('column-twice', { first, second, column: column.name });
  }
  for (const { label, index, mapped } of others) {
    if (table.id === 'entries' && labels.indexOf(label) < index)
      return new Unreadable('heading-twice', { heading: label });
    const meant = columns.find(({ column, index }) => index < 0 && column.nearMiss?.test(simplify(label)));
    if (meant && !mapped) return new Unreadable('near-miss', { heading: label, column: meant.column.name });
  }
  return registerFault(header);
}

/** Any list of people may have a date and a name, so holidays must have nothing unexplained beside theirs. */
export const strangersIn = ({ table, others }: Header) =>
  table.id === 'holidays' ? others.filter((other) => !isHolidayExtra(other)) : [];

export function readingsOf({ headings, rowsBelow }: Candidate, options: HeaderOptions): Header[] {
  const isExport = headings.some(({ readings }) => readings.includes('statedopening'));
  const tables = Object.values({ ...TABLES, ...(isExport && { openings: STATED_OPENINGS }) });
  return tables.map((table) => placeColumns(table, headings, rowsBelow, options));
}

function recognise(candidate: Candidate, options: HeaderOptions): Header | undefined {
  const whole = readingsOf(candidate, options).filter(
    (header) => missingColumns(header).length + strangersIn(header).length === 0,
  );
  const book = whole.find(({ table }) => table.id === 'entries');
  const [header, other] = whole.filter((one) => one !== book);
  // Any heading can label a detail, and a staff list can have a Section and a Title, so the cells decide.
  const sections = book?.columns[1];
  if (sections && (!header || suitsCells(sections, candidate.rowsBelow, options.thisYear))) return book;
  if (header && other)
    throw new Unreadable('two-tables', { table: header.table.id, otherTable: other.table.id }).atRow(
      candidate.row,
    );
  return header;
}

export interface FoundHeader extends Candidate {
  header: Header;
}

function firstHeader(
  rows: Row[],
  read: (candidate: Candidate) => Header | undefined,
): FoundHeader | undefined {
  for (const candidate of candidatesIn(rows)) {
    const header = read(candidate);
    if (header) return { ...candidate, header };
  }
  return undefined;
}

/** Looks past title rows for a header. */
export const findHeader = (rows: Row[], options: HeaderOptions) =>
  firstHeader(rows, (candidate) => recognise(candidate, options));

/** With one of these, the figures under a leave type may be credits or leave taken. */
const NOT_OF_OPENINGS = [...TABLES.credits.columns, ...TABLES.entries.columns].filter(({ name }) =>
  ['leave_type', 'order_number', 'from_date', 'to_date'].includes(name),
);

/** The same for `table`, which has a column for each leave type. */
export const findHeaderByType = (rows: Row[], table: Table, options: HeaderOptions) =>
  firstHeader(rows, ({ headings, rowsBelow }) => {
    const header = placeColumns(table, headings, rowsBelow, options);
    const isOther = header.others.some((other) => NOT_OF_OPENINGS.some((column) => readsAs(other, column)));
    return missingColumns(header).length === 0 && typeColumns(header).length > 0 && !isOther
      ? header
      : undefined;
  });

/** Headings that only the export's leave.csv and tours.csv, or its register.csv, have together. */
const EXPORTED_APPLICATIONS = [
  ['employee_code', 'approver_code', 'status'],
  ['employee_code', 'kind', 'days', 'application_number'],
];

export const listsApplications = ([first]: Row[]): boolean =>
  !first?.cells.includes('section') &&
  EXPORTED_APPLICATIONS.some((names) => names.every((name) => first?.cells.includes(name)));
