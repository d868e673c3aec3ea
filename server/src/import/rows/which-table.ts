import { hasOneOf, isOneOf, parseDay } from '@employee-records/core/typed-values';
import { firstFew, quoted, Unreadable } from '../../personnel/faults.js';
import { LEAVE_NAMES } from '../../personnel/leave-types/names.js';
import { cellOf } from '../sheet.js';
import {
  CHOSEN,
  missingColumns,
  placeColumns,
  placedColumns,
  placeOf,
  remarkColumns,
  suitsCells,
  typeColumns,
  type Candidate,
  type Header,
  type Placing,
} from './columns.js';
import { headedBy, isKnownHeading, isSerialHeading, readsAs, type Heading } from './headings.js';
import { columnOf, employeeCode, STATED_OPENINGS, TABLES, type Table } from './tables.js';
import { HOLIDAY_REMARKS, LEAVE, LEAVE_IN_HAND, LEAVE_TAKEN, PERIOD } from './vocabulary.js';

/** One row of headings, read as each table's. */
export type Readings = Record<Table['id'] | 'byType', Header>;

export function readingsOf(candidate: Candidate, byType: Table, placing: Placing): Readings {
  const isExport = candidate.headings.some(({ readings }) => readings.includes('statedopening'));
  const tables = Object.entries({ ...TABLES, ...(isExport && { openings: STATED_OPENINGS }), byType });
  return Object.fromEntries(
    tables.map(([id, table]) => [id, placeColumns(table, candidate, placing)]),
  ) as Readings;
}

export const listed = (headings: Heading[]) =>
  firstFew(headings.flatMap(({ label }) => (label ? [quoted(label)] : [])));

export const unknownHeadings = ({ others }: Header) =>
  others.filter((other) => !other.mapped && !isSerialHeading(other));

const isRemark = headedBy(HOLIDAY_REMARKS);

/** Any list of people may have a date and a name, so holidays must have nothing unexplained beside theirs. */
const strangersIn = (header: Header) =>
  remarkColumns(header).filter((other) => !other.mapped && !isRemark(other));

const isWhole = (header: Header) =>
  placedColumns(header).length >= 2 && missingColumns(header).length + strangersIn(header).length === 0;

export const wholeTables = (readings: Readings): Header[] =>
  Object.values(readings).filter((header) => !header.table.byType && isWhole(header));

/** Beside a leave type's own column, or an order or a period, the figures may be credits or leave taken. */
export const hasBalances = ({ byType, credits, entries }: Readings): boolean =>
  isWhole(byType) &&
  typeColumns(byType).length > 0 &&
  (typeColumns(byType).some(({ rank }) => rank === CHOSEN) ||
    ![...credits.columns, ...entries.columns].some(
      ({ column }) =>
        ['leave_type', 'order_number', 'from_date', 'to_date'].includes(column.name) &&
        byType.others.some((other) => readsAs(other, column)),
    ));

/** A staff list may have balances too, and balances may have a column for each type. */
export function headersOf(id: Table['id'], readings: Readings): Header[] {
  if (id === 'employees' && hasBalances(readings)) return [readings.employees, readings.byType];
  const isByType =
    id === 'openings' && !isWhole(readings.openings) && typeColumns(readings.byType).length > 0;
  return [readings[isByType ? 'byType' : id]];
}

const describesPerson = (heading: Heading) =>
  TABLES.employees.columns.some((column) => readsAs(heading, column));

const saysTaken = hasOneOf(LEAVE_TAKEN);
const saysInHand = hasOneOf(LEAVE_IN_HAND);
const speaksOfLeave = hasOneOf([...LEAVE, ...LEAVE_NAMES.flat()]);
const namesLeave = isOneOf(LEAVE_NAMES.flat());
const saysPeriod = hasOneOf(PERIOD);

export const titlesSayTaken = (titles: string[]): boolean =>
  titles.some((title) => saysTaken(title) && !saysInHand(title));

/** An entitlement's period is a year or half of one, where leave is taken on any dates. */
const END_OF_A_PERIOD = /((01|04|07)-01|03-31|06-30|12-31)$/;

function headingsSayTaken({ credits }: Readings, thisYear: number): boolean {
  if (saysInHand(credits.headings[placeOf(credits, 'days')]?.label ?? '')) return false;
  const periods = credits.others.filter(({ label }) => saysPeriod(label));
  const dates = periods
    .flatMap(({ index }) =>
      credits.rowsBelow.map((row) => parseDay(cellOf(row, index), row.exact?.[index], thisYear)),
    )
    .filter((date) => typeof date === 'string');
  const areWhole = dates.length > 0 && dates.every((date) => END_OF_A_PERIOD.test(date));
  return credits.others.some(({ label }) => saysTaken(label)) || (periods.length > 0 && !areWhole);
}

/** A register of leave taken has the same columns as credits, so credits need a word for them, or nothing unexplained. */
function areSurelyCredits({ credits }: Readings, titles: string[]): boolean {
  if (placedColumns(credits).every(({ column, rank = 0 }) => rank <= 0 || column.optional)) return true;
  if ([...titles, ...credits.headings.map(({ label }) => label)].some(saysInHand)) return true;
  const notes = credits.rowsBelow.map((row) => cellOf(row, placeOf(credits, 'note')));
  return unknownHeadings(credits).every(describesPerson) && !titlesSayTaken(notes);
}

const describesStaff = (staff: Header) =>
  placedColumns(staff).filter(({ column }) => !column.optional).length >= 3;

/** The code and some columns to change, with no sign that the sheet is about something else. */
function changesStaff({ employees }: Readings): boolean {
  const unknown = unknownHeadings(employees);
  if (placeOf(employees, employeeCode.name) < 0 || placedColumns(employees).length < 2) return false;
  if (unknown.length === 0) return true;
  const isOfLeave = unknown.some(({ label }) => speaksOfLeave(label) || saysInHand(label));
  return (
    describesStaff(employees) &&
    !isOfLeave &&
    !unknown.some((other) => isKnownHeading(other) && !isRemark(other) && !describesPerson(other))
  );
}

/** How many of the table's columns the sheet has. */
function likeness(header: Header): number {
  const has = (name: string) => placeOf(header, name) >= 0;
  const isOfPeople = header.others.some((other) => readsAs(other, employeeCode));
  if (header.table.id === 'holidays' && (!has('date') || isOfPeople)) return 0;
  if (header.table.id === 'leave_types' && placedColumns(header).length < 3) return 0;
  if (header.table.id === 'entries' && !has('section') && !has('title')) return 0;
  return header.table.byType ? 0 : placedColumns(header).length;
}

export interface Proposal {
  /** Empty if no table can be proposed. */
  headers: Header[];
  /** Why the sheet is not read until the office answers. */
  question?: Unreadable;
}

const asks = (question: Unreadable): Proposal => ({ headers: [], question });

/** The table that a sheet is, where its headings leave no doubt. Otherwise the nearest one, or a question. */
export function proposeTable(readings: Readings, titles: string[], thisYear: number): Proposal {
  const { employees, entries, credits, holidays, byType } = readings;
  const headings = listed(employees.headings);
  const whole = wholeTables(readings);
  const [table, other] = whole.filter((header) => header !== entries);
  // Any heading can label a detail, and a staff list can have a Section and a Title, so the cells decide.
  const sections = { column: columnOf('entries', 'section'), index: placeOf(entries, 'section') };
  if (whole.includes(entries) && (!table || suitsCells(sections, entries.rowsBelow, thisYear)))
    return { headers: [entries] };
  if (table && other)
    return asks(new Unreadable('two-tables', { table: table.table.id, otherTable: other.table.id }));
  if (table && table !== credits) return { headers: headersOf(table.table.id, readings) };
  if (hasBalances(readings))
    return { headers: describesStaff(employees) ? [{ ...employees, onlyNew: true }, byType] : [byType] };

  const labels = employees.headings.map(({ label }) => label);
  const isOfLeave = table || [...titles, ...labels].some(speaksOfLeave);
  if (isOfLeave && (titlesSayTaken(titles) || headingsSayTaken(readings, thisYear)))
    return asks(new Unreadable('leave-taken'));
  if (table)
    return areSurelyCredits(readings, titles)
      ? { headers: [table] }
      : asks(new Unreadable('unclear-credits'));
  if (changesStaff(readings)) return { headers: [employees] };
  if (byType.table.columns.every(({ isType }) => !isType) && labels.some(namesLeave))
    return asks(new Unreadable('no-types'));

  const [nearest, next] = Object.values(readings).sort((a, b) => likeness(b) - likeness(a)) as [
    Header,
    Header,
  ];
  if (likeness(nearest) < 2 || likeness(nearest) === likeness(next))
    return asks(new Unreadable('unknown-table', { headings }));
  if (nearest === holidays && missingColumns(holidays).length === 0)
    return asks(new Unreadable('unclear-holidays', { headings: listed(strangersIn(holidays)) }));
  // A staff list may lack columns, so nothing else would stop one that is only the nearest table.
  if (nearest === employees && placeOf(employees, employeeCode.name) >= 0)
    return asks(new Unreadable('unknown-table', { headings }));
  return {
    headers: [nearest],
    question: lackOf(
      nearest,
      missingColumns(nearest).map(({ name }) => name),
    ),
  };
}

export function lackOf(header: Header, columns: string[]): Unreadable {
  const unknown = unknownHeadings(header);
  const lack = { table: header.table.id, columns, column: columns[0] ?? '' };
  return unknown.length === 0
    ? new Unreadable('missing-columns', lack)
    : new Unreadable('unknown-headings', { ...lack, ...{ headings: listed(unknown) } });
}
