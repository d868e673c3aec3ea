import { countCharacters, isStorable } from '@employee-records/core';
import type { FaultDetail } from '../faults.js';
import { SAVE_AS_UNICODE } from '../files/decode.js';
import { formatCount } from '../../text.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import type { Header } from './header.js';
import { Invalid, simplify } from './values.js';

const NULL = '\\N';
const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n' };
const escapeForCopy = (text: string) =>
  /[\\\t\n]/.test(text) ? text.replace(/[\\\t\n]/g, (character) => COPY_ESCAPES[character] ?? '') : text;

/** One quick test passes nearly every cell. */
const NEEDS_A_LOOK = /[\0\r#?\ufffd\ud800-\udfff]/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|#{3,})$/;
/** What becomes of Hindi words, and of ₹ before an amount, in a code page that lacks them. */
const LOST_LETTERS = /(^|\s)\?{2,} \?{2,}|^\?{3,}$|^\? ?\d[\d,.]*$/;

function cleanText(text: string, mayHaveLostLetters: boolean): string | Invalid {
  if (text.length > LIMITS.cellCharacters && countCharacters(text) > LIMITS.cellCharacters) {
    return new Invalid(`The cell is longer than ${formatCount(LIMITS.cellCharacters)} characters.`);
  }
  if (!NEEDS_A_LOOK.test(text)) return text;
  if (!isStorable(text) || text.includes('\ufffd')) {
    return new Invalid(`The cell has a damaged character. ${SAVE_AS_UNICODE}.`);
  }
  if (SPREADSHEET_ERROR.test(text))
    return new Invalid('The cell holds a spreadsheet error in place of a value.');
  if (mayHaveLostLetters && LOST_LETTERS.test(text)) {
    return new Invalid(
      `Question marks stand where Hindi or ₹ was lost by saving in an older code page. ${SAVE_AS_UNICODE}. If they are meant, add --encoding utf-8.`,
    );
  }
  return text.replace(/\r\n?/g, '\n');
}

export const isBlank = (row: Row): boolean => row.cells.every((cell) => cell.trim() === '');

/** Where a staged row came from, as one number that sorts in reading order. */
export const ROWS_PER_PART = 2 ** 32;

/**
 * Turns the rows under a header into lines for COPY, and reports faults on the way. A faulty row is still
 * staged, with nulls, so that rows which refer to it are not reported too.
 */
export function rowEncoder(
  { table, columns, others, labels }: Header,
  sheet: { part: number; mayHaveLostLetters: boolean; report(fault: FaultDetail): void },
): (row: Row) => string | undefined {
  const details = others.map(({ label, index }) => ({ label, index, key: `${JSON.stringify(label)}:` }));
  const first = columns[0] as Header['columns'][number];
  const firstName = simplify(first.column.name);
  const hasUnheaded = labels.includes('');
  const datesAt = columns.findIndex(({ column }) => column.name === 'from_date');

  const cellOf = (row: Row, index: number) => row.cells[index]?.trim() ?? '';

  function refuse(row: Row, column: string, index: number, cause: string): string {
    sheet.report({ row: row.number, column, value: cellOf(row, index), cause });
    return NULL;
  }

  function encodeColumn(row: Row, { column, index }: Header['columns'][number]): string {
    if (index < 0) return NULL;
    const shown = cellOf(row, index);
    if (shown === '') {
      if (column.whenEmpty === undefined) return refuse(row, column.name, index, 'The cell is empty.');
      return column.whenEmpty ?? NULL;
    }
    const text = cleanText(shown, sheet.mayHaveLostLetters);
    const value = typeof text === 'string' ? column.parse(text, row.exact?.[index]) : text;
    return typeof value === 'string' ? escapeForCopy(value) : refuse(row, column.name, index, value.cause);
  }

  /** Joined as text, since an object would move labels that are numbers to the front. */
  function encodeDetails(row: Row): string {
    let pairs = '';
    for (const { label, index, key } of details) {
      const shown = cellOf(row, index);
      if (shown === '') continue;
      const text = cleanText(shown, sheet.mayHaveLostLetters);
      if (typeof text === 'string') pairs += (pairs && ',') + key + JSON.stringify(text);
      else refuse(row, label, index, text.cause);
    }
    return escapeForCopy(`{${pairs}}`);
  }

  /** Files joined end to end, and printed reports, repeat their header. */
  function repeatsHeader(row: Row): boolean {
    const cell = cellOf(row, first.index);
    if (cell.length < firstName.length || !/^\D+$/.test(cell) || simplify(cell) !== firstName) return false;
    return labels.every((label, index) => simplify(label) === simplify(cellOf(row, index)));
  }

  return (row) => {
    if (isBlank(row) || repeatsHeader(row)) return undefined;
    if (hasUnheaded || row.cells.length > labels.length) {
      const stray = row.cells.findIndex((cell, index) => !labels[index] && cell.trim() !== '');
      const cause =
        'The column has no heading. Give it one, or put quotation marks around a cell that holds a comma.';
      if (stray >= 0) refuse(row, `number ${stray + 1}`, stray, cause);
    }
    const values = columns.map((column) => encodeColumn(row, column));
    const [from = NULL, to = NULL] = datesAt < 0 ? [] : [values[datesAt], values[datesAt + 1]];
    if (from !== NULL && to !== NULL && to < from) {
      refuse(row, 'to_date', columns[datesAt + 1]?.index ?? -1, `It is before from_date (${from}).`);
    }
    if (table.hasDetails) values.push(encodeDetails(row));
    return `${sheet.part * ROWS_PER_PART + row.number}\t${values.join('\t')}\n`;
  };
}
