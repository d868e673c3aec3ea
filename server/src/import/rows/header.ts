import { withLatinDigits } from '@employee-records/core';
import { Unreadable } from '../../personnel/faults.js';
import { LIMITS } from '../limits.js';
import { filledCells, type Row } from '../sheet.js';
import type { Candidate } from './columns.js';
import { isKnownHeading, stackedHeadings, toHeading, type Heading } from './headings.js';

/** Bounds the search in a sheet that is hundreds of columns wide and has no header. */
const MOST_HEADINGS = 4 * LIMITS.columns;

/** Blank headings, so that the office can say what every filled column is. */
function widened(headings: Heading[], rows: Row[]): Heading[] {
  const lastFilled = rows.map(({ cells }) => cells.findLastIndex((cell) => cell.trim()));
  const length = Math.min(Math.max(headings.length, Math.max(...lastFilled) + 1), LIMITS.columns);
  return Array.from({ length }, (_, index) => headings[index] ?? toHeading(''));
}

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
    const rowsBelow = rows.slice(at + 1);
    yield { row: upper.number, headings: widened(headings, rowsBelow), rowsBelow };
  }
}

export const withoutHeader = (rows: Row[]): Candidate => ({
  row: 0,
  headings: widened([], rows),
  rowsBelow: rows,
});

const CODE_OR_DATE = /^[\w/-]*\d{3}|^(\d\d?\W+\S+|\S+ \d\d?)\W+\d\d|^\S+day$/i;

/** A first record must not be lost by being taken for the header, even if the office maps its cells. */
export const isRecord = ({ headings }: Candidate): boolean =>
  headings.filter(isKnownHeading).length < 2 &&
  headings.some(
    ({ label }) =>
      CODE_OR_DATE.test(withLatinDigits(label)) && !/^((19|20)\d\d|\D*(holi|week)day)$/i.test(label),
  );

/** Where no row is the whole header of a table: the one with most known headings, or else the first wide one. */
export function likeliestHeader(rows: Row[], candidates: Candidate[]): Candidate {
  const known = candidates.map(({ headings }) => headings.filter(isKnownHeading).length);
  const most = Math.max(...known);
  const widest = Math.max(...rows.map((row) => filledCells(row).length));
  const isWide = ({ headings }: Candidate) => 2 * headings.filter(({ label }) => label).length > widest;
  const likeliest = most >= 2 ? candidates[known.indexOf(most)] : (candidates.find(isWide) ?? candidates[0]);
  if (likeliest && !isRecord(likeliest)) return likeliest;
  return withoutHeader(rows.filter(({ number }) => number >= (likeliest?.row ?? 0)));
}

export const legacyFontIn = (rows: Row[], { row }: Candidate, places?: number[]): string | undefined =>
  rows
    .find(({ number }) => number === row)
    ?.fonts?.find((font, index) => font && (places?.includes(index) ?? true));
