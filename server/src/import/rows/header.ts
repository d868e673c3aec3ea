import { isStorable } from '@employee-records/core';
import { firstFew, quoted, Unreadable } from '../faults.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import { textDamage } from './cell-text.js';
import {
  missingColumns,
  placeColumns,
  suitsCells,
  typeColumns,
  type Header,
  type HeaderOptions,
} from './columns.js';
import { headedBy, isKnownHeading, readsAs, stackedHeadings, toHeading, type Heading } from './headings.js';
import { simplify } from './matching.js';
import { employeeCode, STATED_OPENINGS, TABLES, type Table } from './tables.js';
import { HOLIDAY_EXTRAS, SERIAL_HEADINGS } from './vocabulary.js';

/** A row, or two, that may be a header. */
export interface Candidate {
  row: number;
  headings: Heading[];
  /** The rest of the rows that have been read so far. */
  rowsBelow: Row[];
}

export const isSerialHeading = headedBy(SERIAL_HEADINGS);
const isHolidayExtra = headedBy([...SERIAL_HEADINGS, ...HOLIDAY_EXTRAS]);

/** Takes the first rows of a sheet that are not blank. */
function* candidatesIn(rows: Row[]): Generator<Candidate> {
  for (let at = 0; at < LIMITS.rowsAboveHeader; at++) {
    const [upper, lower] = rows.slice(at, at + 2);
    if (!upper) return;
    if (upper.cells.findLastIndex((cell) => cell.trim()) >= LIMITS.columns) {
      throw new Unreadable('many-columns', { limit: LIMITS.columns }).atRow(upper.number);
    }
    const stacked = lower && stackedHeadings(upper, lower);
    if (stacked) at += 1;
    const headings = stacked ?? upper.cells.slice(0, LIMITS.columns).map(toHeading);
    yield { row: upper.number, headings, rowsBelow: rows.slice(at + 1) };
  }
}

function headerFault({ table, columns, others, headings }: Header): Unreadable | undefined {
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
  return undefined;
}

/** Any list of people may have a date and a name, so holidays must have nothing unexplained beside theirs. */
const strangersIn = ({ table, others }: Header) =>
  table.id === 'holidays' ? others.filter((other) => !isHolidayExtra(other)) : [];

function readingsOf({ headings, rowsBelow }: Candidate, options: HeaderOptions): Header[] {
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
    if (!header) continue;
    const fault = headerFault(header);
    if (fault) throw fault.atRow(candidate.row);
    return { ...candidate, header };
  }
  return undefined;
}

/** Looks past title rows for a header. Throws `Unreadable` for one that is unclear. */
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

const listed = (headings: Heading[]) => firstFew(headings.map(({ label }) => quoted(label)));

/** The refusal for a sheet with no header, which names the table that one of its rows came closest to. */
export function noHeaderIn(rows: Row[], options: HeaderOptions): Unreadable {
  const candidates = [...candidatesIn(rows)];
  const [closest] = candidates
    .flatMap((candidate) =>
      readingsOf(candidate, options).map((header) => ({
        row: candidate.row,
        header,
        missing: missingColumns(header),
        found: header.columns.filter(({ index }) => index >= 0).length,
      })),
    )
    .filter(
      ({ found, header }) => found >= 2 && !strangersIn(header).some((other) => readsAs(other, employeeCode)),
    )
    .sort((a, b) => b.found - a.found || a.missing.length - b.missing.length);

  const widest = candidates
    .map(({ headings }) => headings.filter(({ label }) => label))
    .reduce((a, b) => (b.length > a.length ? b : a));
  const damage = textDamage((closest?.header.headings ?? widest).map(({ label }) => label).join(), true);
  if (damage) return new Unreadable(damage);
  if (!closest) {
    return new Unreadable('no-header', {
      limit: LIMITS.rowsAboveHeader,
      columns: TABLES.employees.columns.flatMap(({ name, optional }) => (optional ? [] : [name])),
      headings: listed(widest.filter((heading) => !isKnownHeading(heading))),
    });
  }
  const { row, header, missing } = closest;
  if (missing.length === 0)
    return new Unreadable('unclear-holidays', { headings: listed(strangersIn(header)) }).atRow(row);
  const lack = { table: header.table.id, columns: missing };
  const headings = listed(header.others.filter((other) => !isSerialHeading(other)));
  return (
    headings.length > 0
      ? new Unreadable('unknown-headings', { ...lack, headings })
      : new Unreadable('missing-columns', lack)
  ).atRow(row);
}
