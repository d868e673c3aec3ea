import { message, type Message, type NoteCode } from '@employee-records/core/import-messages';
import { DETAIL, IGNORE, REMARK, type ShownSheet } from '@employee-records/core/office';
import { simplify } from '@employee-records/core/typed-values';
import { abridge, firstFew, quoted } from '../personnel/faults.js';
import { LIMITS } from './limits.js';
import { describeHeadings, readingOf, type Header } from './rows/columns.js';
import { doubtsAbout, neededColumns } from './rows/doubts.js';
import { readsAs } from './rows/headings.js';
import type { Interpretation, Interpreting, SheetTop } from './rows/interpret.js';
import { TABLES } from './rows/tables.js';
import { cellOf, filledCells } from './sheet.js';

/** Says which headings were read as something else, and which were passed over. */
export function* notesOnHeadings(headers: Header[], thisYear: number): Generator<Message<NoteCode>> {
  const [first] = headers;
  if (!first) return;
  const described = headers.flatMap(describeHeadings);
  const renamed = described
    .filter(({ heading, readAs }) => ![IGNORE, DETAIL, simplify(heading)].includes(simplify(readAs)))
    .map(({ heading, readAs }) => `${quoted(heading)} → ${readAs}`);
  if (renamed.length > 0) yield message('headings-read', { headings: [...new Set(renamed)] });

  const ignored = first.headings.filter(
    ({ label }, place) => label && headers.every((header) => readingOf(header, place) === IGNORE),
  );
  if (ignored.length > 0)
    yield message('ignored-columns', {
      table: first.table.id,
      headings: firstFew(ignored.map(({ label }) => quoted(label))),
    });
  for (const { index, column } of doubtsAbout(first, thisYear))
    yield message('passed-over', { heading: first.headings[index]?.label ?? '', column: column.name });

  const absentDates = first.columns.filter(({ column, index }) => column.isDate && index < 0);
  const notDates = first.others.filter(
    (other) => !other.mapped && absentDates.some(({ column }) => readsAs(other, column)),
  );
  if (first.table.id === 'entries' && notDates.length > 0)
    yield message('not-dates', { headings: notDates.map(({ label }) => quoted(label)) });
  if (first.onlyNew) yield message('only-new');
}

function choicesFor({ table }: Header, { byType }: Interpreting): string[] {
  const mayHaveBalances = table.id === 'employees' || table.id === 'openings';
  const columns = [
    ...(table.byType ? TABLES.openings : table).columns,
    ...(mayHaveBalances ? byType.columns : []),
  ];
  const other = table.id === 'entries' ? [DETAIL] : table.id === 'holidays' ? [REMARK] : [];
  return [...new Set(columns.map(({ name }) => name)), ...other, IGNORE];
}

/** A sheet as the desk shows it. */
export function showSheet(
  { origin, top }: SheetTop,
  { table, remembered, candidate, headers }: Interpretation,
  marks: ShownSheet['marks'],
  context: Interpreting,
): ShownSheet {
  const doubts = headers.flatMap((header) => doubtsAbout(header, context.thisYear));
  const needed = headers.flatMap(neededColumns);
  const lacking = headers
    .flatMap(({ columns }) => columns)
    .filter(({ column, index }) => index < 0 && !column.isType);
  const rows = candidate.rowsBelow.slice(0, LIMITS.shown.rows);
  const headerAt = top.findIndex(({ number }) => number === candidate.row);
  return {
    ...origin,
    table,
    remembered,
    headerRow: candidate.row,
    firstRows: top
      .slice(0, Math.max(headerAt + 2, 2 * LIMITS.shown.rows))
      .map((row) => ({ number: row.number, text: abridge(filledCells(row).join(', ')) })),
    columns: candidate.headings.map(({ label }, place) => ({
      heading: abridge(label),
      readAs: headers.map((header) => readingOf(header, place)).find((name) => name !== IGNORE) ?? IGNORE,
      mayBe: doubts.find(({ index }) => index === place)?.column.name,
      cells: rows.map((row) => abridge(cellOf(row, place))),
    })),
    choices: headers[0] ? choicesFor(headers[0], context) : [],
    lacks: [...new Set(lacking.map(({ column }) => column))].map((column) => ({
      column: column.name,
      needed: needed.includes(column),
    })),
    marks,
  };
}
