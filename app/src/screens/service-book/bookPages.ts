import type { Section } from '@employee-records/core';
import type { BookEntry } from '../../store/service-book';
import { datesOf, factOf } from './entryText';
import type { Sections } from './sections';

// WebKit repeats no heading from page to page, so the book is cut into pages here, by a cautious count of lines.
const LINES = { page: 45, cover: 6, sectionHeading: 2.5, betweenEntries: 0.5 };
const CHARACTERS = { title: 28, halfLine: 34, line: 68 };

const linesOf = (text: string, width: number) =>
  text.split('\n').reduce((lines, line) => lines + Math.max(Math.ceil(line.length / width), 1), 0);

/** Short details stand two to a line. */
function rowOf(entry: BookEntry) {
  const dates = datesOf(entry);
  let detailLines = 0;
  const details = entry.details.map(factOf).map(([label, value]) => {
    const text = `${label}: ${value}`;
    const short = linesOf(text, CHARACTERS.halfLine) === 1;
    detailLines = short ? detailLines + 0.5 : Math.ceil(detailLines) + linesOf(text, CHARACTERS.line);
    return { label, value, short };
  });
  const titleLines = linesOf(entry.title, CHARACTERS.title) + (dates ? linesOf(dates, CHARACTERS.title) : 0);
  const lines = Math.max(titleLines, Math.ceil(detailLines)) + LINES.betweenEntries;
  return { title: entry.title, dates, details, lines };
}

export type Row = ReturnType<typeof rowOf>;

/** As much of a section as is on one page. */
export interface Stretch {
  section: Section;
  continued: boolean;
  rows: Row[];
}

export function pagesOf(book: Sections, sections: readonly Section[]): Stretch[][] {
  const pages: Stretch[][] = [[]];
  let room = LINES.page - LINES.cover;

  function startStretch(section: Section, continued: boolean, firstRowLines = 1): Stretch {
    // An entry longer than any page runs over wherever it starts, and need not leave the cover alone on one.
    if (LINES.sectionHeading + firstRowLines > room && pages[0]?.length) {
      pages.push([]);
      room = LINES.page;
    }
    room -= LINES.sectionHeading;
    const stretch = { section, continued, rows: [] };
    pages.at(-1)?.push(stretch);
    return stretch;
  }

  for (const section of sections) {
    const rows = book[section].map(rowOf);
    let stretch = startStretch(section, false, rows[0]?.lines);
    if (rows.length === 0) room -= 1;
    for (const row of rows) {
      if (row.lines > room && stretch.rows.length > 0) stretch = startStretch(section, true, row.lines);
      stretch.rows.push(row);
      room -= row.lines;
    }
  }
  return pages;
}
