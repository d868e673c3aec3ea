import { isStorable } from '@employee-records/core';
import { Unreadable } from '../faults.js';
import { formatCount } from '../../text.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import { TABLES, type Column, type Table } from './tables.js';
import { simplify } from './values.js';

export interface Header {
  table: Table;
  /** The table's columns in their own order, each with its place in the sheet, or −1 when absent. */
  columns: { column: Column; index: number }[];
  /** Further columns that have a heading. */
  others: { label: string; index: number }[];
  /** Every heading as written. Empty where there is none. */
  labels: string[];
}

const knownNames = new Set(TABLES.flatMap(({ columns }) => columns.map(({ name }) => simplify(name))));

export const countKnownColumns = (cells: string[]): number =>
  new Set(cells.map(simplify).filter((name) => knownNames.has(name))).size;

/** True for a whole header in one cell, as when a text file was opened with the wrong delimiter. */
export const holdsHeadings = (text: string): boolean => countKnownColumns(text.split(/[,;\t|]/)) >= 3;

const required = (table: Table) => table.columns.filter(({ optional }) => !optional);

function missingColumns(table: Table, row: Row): string[] {
  const names = new Set(row.cells.map(simplify));
  return required(table).flatMap(({ name }) => (names.has(simplify(name)) ? [] : [name]));
}

function headerFault({ table, columns, others, labels }: Header): string | undefined {
  if (labels.findLastIndex(Boolean) >= LIMITS.columns)
    return `The header has over ${LIMITS.columns} columns.`;
  if (labels.some((label) => label.length > LIMITS.headingCharacters || !isStorable(label))) {
    return `A heading must be plain text of at most ${LIMITS.headingCharacters} characters.`;
  }
  for (const { label, index } of others) {
    const name = simplify(label);
    const repeated =
      columns.some(({ column }) => simplify(column.name) === name) ||
      (table.hasDetails && labels.indexOf(label) < index);
    if (repeated) return `Two columns are headed "${label}". Rename or remove one.`;
    const meant = columns.find(({ column, index }) => index < 0 && column.nearMiss?.test(name));
    if (meant) {
      return `The column "${label}" may be meant as ${meant.column.name}. If so, head it ${meant.column.name}; if not, rename or remove it.`;
    }
  }
  return undefined;
}

/** The table that a row is the header of, if it is one. Throws `Unreadable` for a header that is unclear. */
export function recogniseHeader(row: Row): Header | undefined {
  const matching = TABLES.filter((table) => missingColumns(table, row).length === 0);
  // Any heading can label a detail, so a service book may happen to have another table's columns too.
  const table = matching.find(({ hasDetails }) => hasDetails) ?? matching[0];
  if (!table) return undefined;
  if (matching.length > 1 && !table.hasDetails) {
    const names = matching.map(({ label }) => label).join(' and ');
    throw new Unreadable(
      `The header has the columns of both ${names}. Give each its own file or sheet.`,
      row.number,
    );
  }

  const labels = row.cells.map((cell) => cell.trim().replace(/\s+/g, ' '));
  const names = labels.map(simplify);
  const columns = table.columns.map((column) => ({ column, index: names.indexOf(simplify(column.name)) }));
  const others = labels
    .map((label, index) => ({ label, index }))
    .filter(({ label, index }) => label !== '' && !columns.some((known) => known.index === index));
  const header = { table, columns, others, labels };
  const fault = headerFault(header);
  if (fault) throw new Unreadable(fault, row.number);
  return header;
}

/** The refusal for a sheet with no header, which names the table that one of its rows came closest to. */
export function noHeaderIn(rows: Row[]): Unreadable {
  const [closest] = rows
    .flatMap((row) => TABLES.map((table) => ({ row, table, missing: missingColumns(table, row) })))
    .filter(({ table, missing }) => required(table).length - missing.length >= 2)
    .sort((a, b) => a.missing.length - b.missing.length);
  const opening = 'This is none of the four personnel tables.';
  if (closest) {
    return new Unreadable(
      `${opening} Its header is nearest to ${closest.table.label}, but lacks ${closest.missing.join(', ')}.`,
      closest.row.number,
    );
  }
  const headers = TABLES.map(
    (table) =>
      `${table.label} (${required(table)
        .map(({ name }) => name)
        .join(', ')})`,
  );
  return new Unreadable(
    `${opening} One of its first ${formatCount(LIMITS.rowsAboveHeader)} rows must be the header of ${headers.join('; or ')}.`,
  );
}
