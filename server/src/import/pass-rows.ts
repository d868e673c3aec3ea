import { message } from '@employee-records/core/import-messages';
import { simplify } from '@employee-records/core/typed-values';
import { firstFew, quoted } from '../personnel/faults.js';
import { RowNotes } from '../personnel/row-notes.js';
import type { Part } from '../personnel/rows.js';
import { asUnreadable } from './files/find.js';
import { describeHeadings, DETAIL, IGNORE, type Header, type HeaderOptions } from './rows/columns.js';
import { readsAs } from './rows/headings.js';
import { recordReader } from './rows/records.js';
import { SwappedDateWatch } from './rows/swapped-dates.js';
import type { Row, Sheet } from './sheet.js';

/** A sheet, and the headers under which it has been read. A staff list that also has balances has two. */
export interface SheetInHand {
  part: Part;
  headers: Header[];
}

/** Says of each sheet which headings were read as something else, and which were passed over. */
export function noteHeadings({ part, headers }: SheetInHand, header: Header): void {
  const { table, columns, others } = header;
  const described = describeHeadings(header);
  const renamed = described
    .filter(({ heading, readAs }) => ![IGNORE, DETAIL, simplify(heading)].includes(simplify(readAs)))
    .map(({ heading, readAs }) => `${quoted(heading)} → ${readAs}`);
  if (renamed.length > 0) part.note(message('headings-read', { headings: renamed }));

  // A column that either reading uses is not ignored.
  const used = headers.flatMap(describeHeadings).filter(({ readAs }) => readAs !== IGNORE);
  const ignored = described.filter(({ heading }) => !used.some((other) => other.heading === heading));
  if (ignored.length > 0 && headers[0] === header) {
    const headings = firstFew(ignored.map(({ heading }) => quoted(heading)));
    part.note(message('ignored-columns', { table: table.id, headings }));
  }

  const absentDates = columns.filter(({ column, index }) => column.type === 'date' && index < 0);
  const notDates = others.filter(
    (other) => !other.mapped && absentDates.some(({ column }) => readsAs(other, column)),
  );
  if (notDates.length > 0)
    part.note(message('not-dates', { headings: notDates.map(({ label }) => quoted(label)) }));
}

/** Passes on the rows under a header as records. */
export async function passRows(
  { part, headers }: SheetInHand,
  sheet: Sheet,
  header: Header,
  rows: AsyncIterable<Row[]>,
  options: HeaderOptions,
): Promise<void> {
  const isSecondReading = headers.push(header) > 1;
  const notes = new RowNotes();
  const { read, ...given } = recordReader(header, { ...options, notes, report: part.fault });
  const watches = header.columns
    .filter(({ column, index }) => column.name.endsWith('date') && index >= 0)
    .map(({ column, index }) => new SwappedDateWatch(column.name, index));

  async function* batches() {
    try {
      for await (const batch of rows) {
        for (const watch of watches) for (const row of batch) watch.see(row);
        yield batch.flatMap(read);
      }
    } catch (error) {
      throw asUnreadable(error);
    }
    for (const fault of watches.map((watch) => watch.fault())) if (fault) part.fault(fault);
  }
  await part.stage({ ...given, mayHaveLostLetters: sheet.mayHaveLostLetters, batches: batches() });
  for (const noted of notes.list()) if (!isSecondReading || !noted.code.endsWith('-rows')) part.note(noted);
}
