import { withLatinDigits } from '@employee-records/core';
import { cellOf, type Row } from '../sheet.js';
import { placedColumns, placeOf, type Header, type PlacedColumn } from './columns.js';
import { isSerialHeading, readsAs, toHeading } from './headings.js';
import {
  beginsWithOneOf,
  hasOneOf,
  saysNothing,
  simplify,
  isNoCode,
} from '@employee-records/core/typed-values';
import type { SkippedAs } from '../../personnel/row-notes.js';
import { employeeCode, personName } from './tables.js';
import { CAPTION, COLUMN_NUMBERINGS, SIGNATURE, TOTAL, VACANT } from './vocabulary.js';

const saysVacant = beginsWithOneOf(VACANT);
const saysTotal = hasOneOf(TOTAL);
const isSignature = hasOneOf(SIGNATURE);
const hasCaptionWord = hasOneOf([...CAPTION, ...TOTAL, ...SIGNATURE]);

/** What follows a comma or a bracket is left out, for the sake of "Meena Joshi (Staff Nurse)". */
const isCaption = (cell: string) => hasCaptionWord(cell.replace(/(?<=.)[,(].*/s, ''));

const LONGEST_COLUMN_NUMBER = 6;

/** `1, 2, 3` or `(i), (ii), (iii)`. A spreadsheet turns `(1)` into −1. */
function numbersTheColumns(cells: string[]): boolean {
  if (cells.length < 2 || cells.some((cell) => cell.length > LONGEST_COLUMN_NUMBER)) return false;
  const marks = cells.map((cell) => simplify(withLatinDigits(cell)));
  if (COLUMN_NUMBERINGS.some((start) => start.every((mark, index) => mark === marks[index]))) return true;
  const first = Number(marks[0]);
  const isMarked = cells.every((cell) => /^[([-]/.test(cell));
  return (
    (isMarked || (first <= 2 && cells.length > 2)) &&
    marks.every((mark, index) => mark === String(first + index))
  );
}

/**
 * Gives a function that takes each row under the header in turn, and says why it is no record, if it is none.
 * A row that may be a person is always a record, so that what it lacks is refused.
 */
export function rowSkipper(header: Header): (row: Row) => SkippedAs | undefined {
  const { table, others, headings } = header;
  const placed = placedColumns(header);
  const [key, second = key] = placed as [PlacedColumn, ...PlacedColumn[]];
  const isOfPeople = key.column === employeeCode;
  const isStaffList = table.id === 'employees';
  const nameAt = isStaffList
    ? placeOf(header, 'name')
    : (others.find((other) => readsAs(other, personName))?.index ?? -1);
  const details = table.id === 'entries' ? others.filter((other) => !isSerialHeading(other)) : [];
  /** The columns in which a cell alone may be what is left of a record. */
  const telling = new Set([
    nameAt,
    ...(isStaffList ? [key] : [...placed, ...details]).map(({ index }) => index),
  ]);

  let lastKey = '0';
  let signedUnder: number[] = [];

  /** Joined files and printed pages repeat their header, and some sheets give it again in Hindi. */
  function repeatsHeader(row: Row): boolean {
    const repeats = ({ column, index }: PlacedColumn) => {
      const heading = toHeading(cellOf(row, index));
      return (
        readsAs(heading, column) || heading.readings.some((way) => headings[index]?.readings.includes(way))
      );
    };
    return (repeats(key) || (isOfPeople && repeats(second))) && placed.filter(repeats).length >= 2;
  }

  /** Unless it has a long number, a code has no spaces, and has a digit where the sheet's other codes do. */
  const mayBeKey = (cell: string) =>
    /\s/.test(cell)
      ? /\d{3}/.test(cell) && !isCaption(cell)
      : /\d\d/.test(cell) || (!isCaption(cell) && (/\d/.test(cell) || !/\d/.test(lastKey)));

  function classify(row: Row): SkippedAs | undefined {
    const filled = row.cells
      .map((cell, index) => ({ cell: cell.trim(), index }))
      .filter(({ cell }) => !saysNothing(cell));
    const [code, name] = [cellOf(row, key.index), cellOf(row, nameAt)];
    if (numbersTheColumns(filled.map(({ cell }) => cell)) || (!/[1-9]/.test(code) && repeatsHeader(row)))
      return 'header-rows';

    const hasNoCode = isNoCode(code);
    if (isOfPeople) {
      if (saysVacant(name) && (isStaffList || hasNoCode)) return 'vacant-rows';
      if (saysVacant(code) && (saysNothing(name) || saysVacant(name))) return 'vacant-rows';
      if (hasNoCode && saysNothing(name) && filled.some(({ cell }) => saysVacant(cell))) return 'vacant-rows';
    }
    const words = filled.filter(({ cell }) => /\p{L}/u.test(cell));
    if ((hasNoCode || saysTotal(code)) && words.length > 0 && words.every(({ cell }) => saysTotal(cell)))
      return 'caption-rows';

    if (!hasNoCode && mayBeKey(code)) return undefined;
    const signed = [
      ...signedUnder,
      ...filled.filter(({ cell }) => isSignature(cell)).map(({ index }) => index),
    ];
    const unexplained = filled.filter(
      ({ cell, index }) =>
        !isCaption(cell) && !signed.includes(index) && !isSerialHeading(headings[index] ?? toHeading('')),
    );
    const [alone] = unexplained;
    const mayBeRecord =
      alone && (alone.index === key.index ? filled.length > 1 || !isOfPeople : telling.has(alone.index));
    if (unexplained.length > 1 || mayBeRecord || (words.length > 2 && signed.length === 0)) return undefined;
    signedUnder = [...new Set(signed)];
    return 'caption-rows';
  }

  return (row) => {
    const [code, next] = [cellOf(row, key.index), cellOf(row, second.index)];
    // Nearly every row is settled here.
    const isPlain =
      /^[\w/-]*\d{3}/.test(code) && next !== '' && !(isStaffList && saysVacant(cellOf(row, nameAt)));
    const skippedAs = isPlain ? undefined : classify(row);
    if (skippedAs) return skippedAs;
    lastKey = code || lastKey;
    if (signedUnder.length > 0) signedUnder = [];
    return undefined;
  };
}
