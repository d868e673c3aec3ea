import { message } from '@employee-records/core/import-messages';
import { quoted, type Cause, type FaultDetail } from '../../personnel/faults.js';
import type { RowNotes } from '../../personnel/row-notes.js';
import { cellOf, filledCells, isBlank, type Row } from '../sheet.js';
import { placeName, readPlaces, type Header } from './columns.js';
import { dittoReader } from './ditto.js';
import { isHolidayCaption, type Marks } from './marks.js';
import { rowSkipper } from './skipped-rows.js';

export interface SheetContext {
  thisYear: number;
  today: string;
  notes: RowNotes;
  marks: Marks;
  report(fault: FaultDetail): void;
  /** Told of each row as it is once its ditto marks are filled in. It throws if there has been too much. */
  count(row: Row): void;
}

export const faultAt = ({ headings }: Header, row: Row, index: number, cause: Cause): FaultDetail => ({
  row: row.number,
  column: headings[index]?.label || placeName(index),
  value: cellOf(row, index),
  ...cause,
});

/** The places whose cells need a heading. Serial numbers before the first heading do not. */
function unheadedPlaces(header: Header): (index: number) => boolean {
  const { headings, rowsBelow, others, ignored } = header;
  const first = headings.findIndex(({ label }) => label);
  const isSerial = (index: number) =>
    index < first && rowsBelow.some((row) => /^\W?\p{N}{1,5}\W?$/u.test(cellOf(row, index)));
  const known = new Set([...readPlaces(header), ...others.map(({ index }) => index), ...ignored]);
  const explained = headings.map(({ label }, index) => label !== '' || known.has(index) || isSerial(index));
  return (index) => header.row > 0 && !explained[index];
}

/** Gives a function from each row under a header to itself with its ditto marks filled in, if it is a record. */
export function recordFilter(header: Header, sheet: SheetContext): (row: Row) => Row | undefined {
  const { notes, marks, report, count } = sheet;
  const isUnheaded = unheadedPlaces(header);
  const whySkipped = rowSkipper(header);
  const withoutDittos = dittoReader(header, (row, index) =>
    report(faultAt(header, row, index, message('ditto-of-nothing'))),
  );
  // One cell says what is wrong with a whole column in a legacy font.
  const inGoodFont = new Set(readPlaces(header));

  return (written) => {
    if (isBlank(written)) return undefined;
    const skippedAs = isHolidayCaption(header, written) ? 'caption-rows' : whySkipped(written);
    if (skippedAs) {
      count(written);
      // The next row's ditto marks repeat this post.
      if (skippedAs === 'vacant-rows') withoutDittos(written);
      else if (/\p{L}/u.test(written.cells.join())) marks.passHeading(written, skippedAs === 'caption-rows');
      notes.add(skippedAs, written.number, quoted(filledCells(written).join(', ')));
      return undefined;
    }
    const row = withoutDittos(written);
    count(row);
    if (row !== written) notes.add('ditto-rows', row.number);
    const stray = row.cells.findIndex((cell, index) => isUnheaded(index) && cell.trim() !== '');
    if (stray >= 0) report(faultAt(header, row, stray, message('no-heading', { place: placeName(stray) })));
    row.fonts?.forEach((font, index) => {
      if (font && inGoodFont.delete(index))
        report(faultAt(header, row, index, message('legacy-font', { font })));
    });
    return row;
  };
}
