import { message } from '@employee-records/core/import-messages';
import { quoted, type Cause, type FaultDetail } from '../faults.js';
import { cellOf, isBlank, type Row } from '../sheet.js';
import { typeColumns, type Header, type HeaderOptions, type PlacedColumn } from './columns.js';
import { cleanText } from './cell-text.js';
import { firstDayOf, lastDayOf, precisionOf } from './dates.js';
import { dittoReader } from './ditto.js';
import type { RowNotes } from './row-notes.js';
import { rowSkipper } from './skipped-rows.js';
import { year } from './tables.js';

const NULL = '\\N';
const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n' };
const escapeForCopy = (text: string) =>
  /[\\\t\n]/.test(text) ? text.replace(/[\\\t\n]/g, (character) => COPY_ESCAPES[character] ?? '') : text;

/** Where a staged row came from, as one number that sorts in reading order. */
export const ROWS_PER_PART = 2 ** 32;

/** The detail by which an exported leave or tour is known again. */
export const APPLICATION_NUMBER = 'Application number';
/** What the export puts before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[-=+@－＝＋＠])/;

interface SheetContext extends HeaderOptions {
  part: number;
  mayHaveLostLetters: boolean;
  notes: RowNotes;
  report(fault: FaultDetail): void;
}

/**
 * Turns each row under a header into its lines for COPY, and reports faults on the way. A faulty row is still
 * staged, with nulls, so that rows which refer to it are not reported too.
 */
export function rowEncoder(header: Header, sheet: SheetContext): (row: Row) => string[] {
  const { table, columns, others, headings } = header;
  const details = others.map(({ label, index }) => ({ label, index, key: `${JSON.stringify(label)}:` }));
  const isExport = details.some(({ label }) => label === APPLICATION_NUMBER);
  const hasUnheaded = headings.some(({ label }) => label === '');
  const types = typeColumns(header);
  const ownColumns = table.byType ? columns.slice(0, 2) : columns;

  function refuse(row: Row, column: string, index: number, cause: Cause): string {
    sheet.report({ row: row.number, column, value: cellOf(row, index), ...cause });
    return NULL;
  }

  const whySkipped = rowSkipper(header);
  const withoutDittos = dittoReader(header, (row, index) =>
    refuse(row, headings[index]?.label ?? '', index, message('ditto-of-nothing')),
  );
  const clean = (shown: string) =>
    cleanText(isExport ? shown.replace(FORMULA_GUARD, '') : shown, sheet.mayHaveLostLetters);

  function encodeColumn(row: Row, { column, index, parts }: PlacedColumn): string {
    if (index < 0) return column === year ? String(sheet.year) : NULL;
    const shown = parts
      ? parts
          .map((part) => cellOf(row, part))
          .filter((part) => !/^(-*|N\.?\/?A\.?)$/.test(part))
          .join(' ')
      : cellOf(row, index);
    const text = shown && clean(shown);
    const value =
      text && typeof text === 'string' ? column.parse(text, row.exact?.[index], sheet.thisYear) : text;
    if (typeof value !== 'string') return refuse(row, column.name, index, value);
    if (value === '') {
      if (column.whenEmpty === undefined) return refuse(row, column.name, index, message('empty-cell'));
      if (shown) sheet.notes.add('empty-words', row.number, quoted(shown));
      return column.whenEmpty ?? NULL;
    }
    if (value !== shown && column.unusual?.test(shown) && row.exact?.[index] === undefined) {
      sheet.notes.add('read-otherwise', row.number, `${quoted(shown)} → ${value.replace(/\.0$/, '')}`);
    }
    return escapeForCopy(value);
  }

  /** Joined as text, since an object would move labels that are numbers to the front. */
  function encodeDetails(row: Row): string {
    let pairs = '';
    for (const { label, index, key } of details) {
      const shown = cellOf(row, index);
      if (shown === '') continue;
      const text = clean(shown);
      if (typeof text === 'string') pairs += (pairs && ',') + key + JSON.stringify(text);
      else refuse(row, label, index, text);
    }
    return escapeForCopy(`{${pairs}}`);
  }

  function encodeEntry(row: Row, [code, section, title, from = NULL, to = NULL]: string[]): string {
    const [first, last] = [firstDayOf(from), lastDayOf(to)];
    if (first !== NULL && last !== NULL && last < first) {
      refuse(row, 'to_date', columns.at(-1)?.index ?? -1, message('ends-before-start', { date: from }));
    }
    return `${code}\t${section}\t${title}\t${first}\t${last}\t${precisionOf(from)}\t${precisionOf(to)}\t${encodeDetails(row)}`;
  }

  function encodeRecords(row: Row): string[] {
    const values = ownColumns.map((column) => encodeColumn(row, column));
    if (table.id === 'entries') return [encodeEntry(row, values)];
    if (table.id !== 'openings') return [values.join('\t')];
    const openings = table.byType
      ? types.map((type) => [values[0], escapeForCopy(type.column.name), values[1], encodeColumn(row, type)])
      : [values];
    return openings.filter((opening) => opening.at(-1) !== '').map((opening) => opening.join('\t'));
  }

  return (written) => {
    if (isBlank(written)) return [];
    const skippedAs = whySkipped(written);
    if (skippedAs) {
      // The next row's ditto marks repeat this post.
      if (skippedAs === 'vacant-rows') withoutDittos(written);
      sheet.notes.add(
        skippedAs,
        written.number,
        quoted(written.cells.filter((cell) => cell.trim()).join(', ')),
      );
      return [];
    }
    const row = withoutDittos(written);
    if (row !== written) sheet.notes.add('ditto-rows', row.number);
    if (hasUnheaded || row.cells.length > headings.length) {
      const stray = row.cells.findIndex((cell, index) => !headings[index]?.label && cell.trim() !== '');
      if (stray >= 0) refuse(row, String(stray + 1), stray, message('no-heading'));
    }
    const place = sheet.part * ROWS_PER_PART + row.number;
    return encodeRecords(row).map((record) => `${place}\t${record}\n`);
  };
}
