import { message } from '@employee-records/core/import-messages';
import { firstFew, quoted } from '../faults.js';
import { asUnreadable } from '../files/find.js';
import { describeHeadings, DETAIL, IGNORE, type Header } from '../rows/columns.js';
import { rowEncoder } from '../rows/encode.js';
import { readsAs } from '../rows/headings.js';
import { simplify } from '../rows/matching.js';
import { RowNotes } from '../rows/row-notes.js';
import { SwappedDateWatch } from '../rows/swapped-dates.js';
import { stagedColumns } from '../rows/tables.js';
import type { Row, Sheet } from '../sheet.js';
import { note, type Load, type StagedSheet } from './context.js';

export function giveUp(load: Load, part: number, error: unknown): void {
  load.faults.add(part, asUnreadable(error).fault);
  load.readInFull = false;
}

/** Says of each sheet which headings were read as something else, and which were passed over. */
export function noteHeadings(load: Load, sheet: StagedSheet): void {
  const { table, columns, others } = sheet.header;
  const described = describeHeadings(sheet.header);
  const renamed = described
    .filter(({ heading, readAs }) => ![IGNORE, DETAIL, simplify(heading)].includes(simplify(readAs)))
    .map(({ heading, readAs }) => `${quoted(heading)} → ${readAs}`);
  if (renamed.length > 0) note(load, message('headings-read', { headings: renamed }), sheet);

  // A staff list that also has balances is staged twice, and a column that either reading uses is not ignored.
  const readings = load.sheets.filter(({ part }) => part === sheet.part);
  const used = readings
    .flatMap(({ header }) => describeHeadings(header))
    .filter(({ readAs }) => readAs !== IGNORE);
  const ignored = described.filter(({ heading }) => !used.some((other) => other.heading === heading));
  if (ignored.length > 0 && readings[0] === sheet) {
    const headings = firstFew(ignored.map(({ heading }) => quoted(heading)));
    note(load, message('ignored-columns', { table: table.id, headings }), sheet);
  }

  const absentDates = columns.filter(({ column, index }) => column.type === 'date' && index < 0);
  const notDates = others.filter(
    (other) => !other.mapped && absentDates.some(({ column }) => readsAs(other, column)),
  );
  if (notDates.length > 0)
    note(load, message('not-dates', { headings: notDates.map(({ label }) => quoted(label)) }), sheet);
}

/** Streams the rows under a header into its table's staging table, checking each cell on the way. */
export async function copyRows(
  load: Load,
  part: number,
  sheet: Sheet,
  header: Header,
  batches: AsyncIterable<Row[]>,
) {
  const staged: StagedSheet = { ...load.faults.origin(part), part, header, rows: 0 };
  const isSecondReading = load.sheets.some((other) => other.part === part);
  load.sheets.push(staged);
  const notes = new RowNotes();
  const encode = rowEncoder(header, {
    ...load.options,
    part,
    notes,
    mayHaveLostLetters: sheet.mayHaveLostLetters ?? false,
    report: (fault) => load.faults.add(part, fault),
  });
  const watches = header.columns
    .filter(({ column, index }) => column.name.endsWith('date') && index >= 0)
    .map(({ column, index }) => new SwappedDateWatch(column.name, index));

  // A fault in the file ends the lines and not the COPY, whose failure would abort the transaction.
  async function* lines() {
    try {
      for await (const batch of batches) {
        let text = '';
        for (const row of batch) {
          for (const line of encode(row)) {
            text += line;
            staged.rows += 1;
          }
          for (const watch of watches) watch.see(row);
        }
        load.room.bytes -= text.length;
        if (load.room.bytes < 0) throw load.room.refusal;
        if (text) yield text;
      }
      for (const fault of watches.map((watch) => watch.fault())) if (fault) load.faults.add(part, fault);
    } catch (error) {
      giveUp(load, part, error);
    }
  }
  const { id } = header.table;
  await load.transaction.copyFrom(`staged_${id} (${stagedColumns(id).map(([name]) => name)})`, lines());
  for (const noted of notes.list()) {
    if (!isSecondReading || !noted.code.endsWith('-rows')) note(load, noted, staged);
  }
}
