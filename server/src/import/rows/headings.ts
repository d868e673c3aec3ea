import { LIMITS } from '../limits.js';
import { cellOf, type Row } from '../sheet.js';
import { anyOf, simplify } from '@employee-records/core/typed-values';
import { TABLES, type Column } from './tables.js';
import { AS_ON, HEADING_HINTS, SERIAL_HEADINGS } from './vocabulary.js';

export interface Heading {
  /** As written. Empty where a column has none. */
  label: string;
  /** The simplified ways to read it: whole, without a hint in brackets, and in each of its two languages. */
  readings: string[];
  /** Under a heading that spans several columns, those of its own line alone. */
  ownReadings?: string[];
}

const HINT = new RegExp(String.raw`\(\s*${anyOf(HEADING_HINTS)}[^()]*\)|\b${anyOf(AS_ON)} .*`, 'gi');
const HINDI = /[\u0900-\u097f]+0?/g;

export function toHeading(cell: string): Heading {
  const label = cell
    .trim()
    .slice(0, 2 * LIMITS.headingCharacters)
    .replace(/\s+/g, ' ');
  if (label === '' || label.length > LIMITS.headingCharacters) return { label, readings: [] };
  const plain = label.replace(HINT, '');
  const ways = [label, plain, plain.replace(HINDI, ''), plain.match(HINDI)?.join(' ') ?? ''];
  return { label, readings: [...new Set(ways.map(simplify))].filter(Boolean) };
}

/** Ranks any match of a whole heading before a match of its lower line. */
const LOWER_LINE = 10;

/** How sure it is that the heading means this column: 0 for its own name, and Infinity if it does not. */
export function rankOf({ readings, ownReadings = [] }: Heading, { ranks }: Column): number {
  const best = (ways: string[]) => Math.min(...ways.map((way) => ranks.get(way) ?? Infinity));
  return Math.min(best(readings), best(ownReadings) + LOWER_LINE);
}

export const readsAs = (heading: Heading, column: Column): boolean => rankOf(heading, column) < Infinity;

/** A test for a heading that is one of these words. */
export function headedBy(words: Iterable<string>): (heading: Heading) => boolean {
  const known = new Set([...words].map(simplify));
  return ({ readings, ownReadings = [] }) => [...readings, ...ownReadings].some((way) => known.has(way));
}

export const isSerialHeading = headedBy(SERIAL_HEADINGS);

const allColumns = Object.values(TABLES).flatMap(({ columns }) => columns);

export const COLUMN_NAMES = [...new Set(allColumns.map(({ name }) => name))];

export const isKnownHeading = headedBy(allColumns.flatMap(({ ranks }) => [...ranks.keys()]));

export const countKnownHeadings = (cells: string[]): number =>
  [...new Set(cells)].map(toHeading).filter(isKnownHeading).length;

/** True for a whole header in one cell, as when a text file was opened with the wrong delimiter. */
export const holdsHeadings = (text: string): boolean => countKnownHeadings(text.split(/[,;\t|]/)) >= 3;

/**
 * The headings of two rows that are one header, as where "Period" stands over "From" and "To". Some other
 * heading then fills both rows, unlike a title above a header, and the lower row has nothing but headings.
 */
export function stackedHeadings(upper: Row, lower: Row): Heading[] | undefined {
  const width = Math.min(Math.max(upper.cells.length, lower.cells.length), LIMITS.columns + 1);
  const lines = Array.from({ length: width }, (_, index) => {
    const [top, bottom] = [cellOf(upper, index), cellOf(lower, index)];
    return { top: toHeading(top), bottom: toHeading(bottom === top ? '' : bottom) };
  });
  const fillsBoth = lines.some(({ top, bottom }) => isKnownHeading(top) && !bottom.label);
  const spans = (index: number) => Boolean(lines[index]?.bottom.label && !lines[index]?.top.label);
  const subdivides = lines.every(
    ({ bottom }, index) => !bottom.label || spans(index) || spans(index + 1) || isKnownHeading(bottom),
  );
  if (!fillsBoth || !subdivides || lines.filter(({ bottom }) => bottom.label).length < 2) return undefined;

  let group = '';
  return lines.map(({ top, bottom }) => {
    group = bottom.label ? top.label || group : '';
    return bottom.label ? { ...toHeading(`${group} ${bottom.label}`), ownReadings: bottom.readings } : top;
  });
}
