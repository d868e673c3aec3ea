import { Unreadable } from '../personnel/faults.js';
import { formatMegabytes } from '../personnel/limits.js';
import { RowNotes } from '../personnel/row-notes.js';
import type { GivenRow, Part } from '../personnel/rows.js';
import { asUnreadable } from './files/find.js';
import { LIMITS } from './limits.js';
import { placedColumns, type Header } from './rows/columns.js';
import type { SheetContext } from './rows/record-filter.js';
import { recordReader } from './rows/records.js';
import { SwappedDateWatch } from './rows/swapped-dates.js';
import { lengthOf, longRow, type Row, type Source } from './sheet.js';

/** Counts what a file's rows come to, since a few bytes can repeat a long cell without end. */
export class Expansion {
  length = 0;
  private readonly most: number;

  constructor({ bytes = Infinity }: Source) {
    this.most = LIMITS.expansion.bytes + LIMITS.expansion.timesTheFile * bytes;
  }

  count(row: Row): void {
    const length = lengthOf(row);
    if (length > LIMITS.rowBytes) throw longRow(row);
    this.length += length;
    if (this.length > this.most)
      throw new Unreadable('large-expansion', { size: formatMegabytes(this.most) }).atRow(row.number);
  }
}

interface Passing extends Pick<SheetContext, 'thisYear' | 'today' | 'marks'> {
  part: Part;
  expansion: Expansion;
  mayHaveLostLetters?: boolean;
  /** The rows were passed before under another header, and what was skipped has been said. */
  again: boolean;
}

/** Passes on the rows under a header as records. */
export async function passRows(header: Header, rows: AsyncIterable<Row[]>, passing: Passing): Promise<void> {
  const { part, expansion, marks, mayHaveLostLetters, again } = passing;
  const notes = new RowNotes();
  const { read, ...given } = recordReader(header, {
    ...passing,
    notes,
    report: part.fault,
    count: (row) => expansion.count(row),
  });
  const watches = placedColumns(header)
    .filter(({ column }) => column.isDate)
    .map(({ column, index }) => new SwappedDateWatch(column.name, header.headings[index]?.label, index));

  async function* batches() {
    try {
      for await (const batch of rows) {
        let [records, start]: [GivenRow[], number] = [[], expansion.length];
        for (const row of batch) {
          for (const watch of watches) watch.see(row);
          records.push(...read(row));
          if (expansion.length - start < LIMITS.rowBytes) continue;
          yield records;
          [records, start] = [[], expansion.length];
        }
        yield records;
      }
    } catch (error) {
      throw asUnreadable(error);
    }
    for (const fault of watches.map((watch) => watch.fault())) if (fault) part.fault(fault);
  }
  await part.stage({ ...given, mayHaveLostLetters, batches: batches() });
  marks.reportTo(part);
  for (const noted of notes.list()) if (!again || !noted.code.endsWith('-rows')) part.note(noted);
}
