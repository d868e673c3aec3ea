import { message } from '@employee-records/core/import-messages';
import { cleanText } from './cell-text.js';
import type { Column } from './columns.js';
import { quoted, type Cause, type FaultDetail } from './faults.js';
import { KINDS } from './kinds.js';
import type { RowNotes } from './row-notes.js';
import type { GivenRow, GivenRows } from './rows.js';

const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n' };

function forCopy(text: string | null): string {
  if (text === null) return '\\N';
  return /[\\\t\n]/.test(text)
    ? text.replace(/[\\\t\n]/g, (character) => COPY_ESCAPES[character] ?? '')
    : text;
}

const cellOf = (row: GivenRow, index = -1) => row.cells[index]?.trim() ?? '';

interface Encoding {
  thisYear: number;
  notes: RowNotes;
  report(fault: FaultDetail): void;
}

/**
 * Turns each row into its values for COPY, and reports faults on the way. A faulty row is still staged, with
 * nulls, so that rows which refer to it are not reported too.
 */
export function rowEncoder(
  given: Omit<GivenRows, 'batches'>,
  { thisYear, notes, report }: Encoding,
): (row: GivenRow) => string {
  const { columns, reshaped } = KINDS[given.table];
  const placed = columns.map((column) => ({ column, index: given.columns[column.name]?.index }));
  const details = (given.details ?? []).map((detail) => ({
    ...detail,
    key: `${JSON.stringify(detail.label)}:`,
  }));
  const clean = (shown: string) => cleanText(shown, given.mayHaveLostLetters ?? false);

  function refuse(row: GivenRow, column: string, cause: Cause, index = given.columns[column]?.index): null {
    const heading = row.headings?.[column] ?? given.columns[column]?.heading ?? column;
    report({ row: row.number, column, heading, value: cellOf(row, index), ...cause });
    return null;
  }

  function readCell(row: GivenRow, column: Column, index: number): string | null {
    const shown = cellOf(row, index);
    const exact = row.exact?.[index];
    const text = shown && clean(shown);
    const value = text && typeof text === 'string' ? column.parse(text, exact, thisYear) : text;
    if (typeof value !== 'string') return refuse(row, column.name, value);
    if (value === '') {
      if (given.columns[column.name]?.emptyIsAbsent) return null;
      if (column.whenEmpty === undefined) return refuse(row, column.name, message('empty-cell'));
      if (shown) notes.add('empty-words', row.number, quoted(shown));
      return column.whenEmpty;
    }
    if (value !== shown && column.unusual?.test(shown) && exact === undefined) {
      notes.add('read-otherwise', row.number, `${quoted(shown)} → ${value.replace(/\.0$/, '')}`);
    }
    return value;
  }

  /** Joined as text, since an object would move labels that are numbers to the front. */
  function readDetails(row: GivenRow): string {
    let pairs = '';
    for (const { label, index, key } of details) {
      const shown = cellOf(row, index);
      if (shown === '') continue;
      const text = clean(shown);
      if (typeof text === 'string') pairs += (pairs && ',') + key + JSON.stringify(text);
      else refuse(row, label, text, index);
    }
    return `{${pairs}}`;
  }

  return (row) => {
    const cells = placed.map(({ column, index }) =>
      index === undefined ? null : readCell(row, column, index),
    );
    const values =
      reshaped?.reshape(cells, readDetails(row), (column, cause) => refuse(row, column, cause)) ?? cells;
    return values.map(forCopy).join('\t');
  };
}
