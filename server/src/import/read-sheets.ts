import { basename } from 'node:path';
import { dateInIndia } from '@employee-records/core';
import { sheetId, type SheetAnswers, type ShownSheet } from '@employee-records/core/office';
import { Unreadable } from '../personnel/faults.js';
import type { Intake, Part, Supply } from '../personnel/rows.js';
import { answersFor, faultsOfAnswers } from './answers.js';
import { notesOnHeadings, showSheet } from './describe-sheet.js';
import { asUnreadable } from './files/find.js';
import { LIMITS } from './limits.js';
import { Expansion, passRows } from './pass-rows.js';
import type { Header } from './rows/columns.js';
import { headerFault } from './rows/doubts.js';
import { legacyFontIn } from './rows/header.js';
import {
  headingsKey,
  interpret,
  type Choices,
  type Interpretation,
  type Interpreting,
  type SheetTop,
} from './rows/interpret.js';
import { Marks } from './rows/marks.js';
import { openingsByType } from './rows/tables.js';
import { isBlank, type Row, type Sheet, type Source } from './sheet.js';

export interface SheetOptions extends Pick<Interpreting, 'recall'> {
  sheets?: SheetAnswers[];
  now?: Date;
  /** Told how each sheet was read, and what the office chose for its headings. */
  onSheet?(shown: ShownSheet, chosen?: { headings: string; choices: Choices }): void;
}

interface SheetInHand extends SheetTop {
  part: Part;
  position: number;
  reading?: Interpretation;
  /** How many of the reading's headers have had their turn. */
  turns: number;
  marks?: Marks;
}

interface FileInHand {
  source: Source;
  expansion: Expansion;
  sheets: SheetInHand[];
}

type Context = Interpreting & { today: string };

const TOP_ROWS = 2 * LIMITS.rowsAboveHeader;

/** Gives `work` a sheet's first rows, and a way to read on from the last few of them. */
async function withTop(
  sheet: Sheet,
  work: (top: Row[], rowsFrom: (last: Row[]) => AsyncIterable<Row[]>) => Promise<void>,
) {
  const batches = (async function* () {
    yield* sheet.batches;
  })();
  try {
    let read: Row[] = [];
    while (read.length < TOP_ROWS) {
      const next = await batches.next();
      if (next.done) break;
      read = read.concat(next.value.filter((row) => !isBlank(row)));
    }
    const top = read.slice(0, TOP_ROWS);
    await work(top, async function* (last) {
      yield read.slice(top.length - last.length);
      yield* batches;
    });
  } finally {
    await batches.return();
  }
}

/** The remedies of a question name the sheet as a flag would. */
function ask({ part, origin, reading }: SheetInHand, question: Unreadable): void {
  question.fault.values = {
    sheet: sheetId({ ...origin, file: basename(origin.file) }),
    ...question.fault.values,
  };
  part.giveUp(reading?.candidate.row ? question.atRow(reading.candidate.row) : question);
}

/** The next header under which the sheet's rows can be passed on. Those that cannot be read yet are asked about. */
function nextHeader(sheet: SheetInHand, context: Context): Header | undefined {
  const header = sheet.reading?.question ? undefined : sheet.reading?.headers[sheet.turns];
  if (!header) return undefined;
  sheet.turns += 1;
  const details = header.table.id === 'entries' ? header.others : [];
  const font = legacyFontIn(
    sheet.top,
    header,
    details.map(({ index }) => index),
  );
  const fault = font ? new Unreadable('legacy-font', { font }) : headerFault(header, context.thisYear);
  if (!fault) return header;
  ask(sheet, fault);
  return nextHeader(sheet, context);
}

function pass(
  file: FileInHand,
  inHand: SheetInHand,
  sheet: Sheet,
  header: Header,
  rows: AsyncIterable<Row[]>,
  context: Context,
) {
  const { part, origin, answers, reading } = inHand;
  const marks = new Marks(header, reading?.titles ?? [], origin.file, answers.marks);
  const again = inHand.marks !== undefined;
  inHand.marks ??= marks;
  return passRows(header, rows, {
    ...context,
    part,
    marks,
    again,
    expansion: file.expansion,
    mayHaveLostLetters: sheet.mayHaveLostLetters,
  });
}

/** Passes on the sheets that are plainly one table. The others may depend on leave types in a later file. */
async function readPlainSheets(file: FileInHand, intake: Intake, all: SheetAnswers[], context: Context) {
  let position = -1;
  for await (const sheet of file.source.sheets) {
    const origin = { file: file.source.file, sheet: sheet.name };
    const inHand: SheetInHand = {
      origin,
      part: intake.open(origin),
      position: ++position,
      top: [],
      answers: answersFor(origin, all),
      turns: 0,
    };
    await withTop(sheet, async (top, rowsFrom) => {
      if (top.length === 0) return;
      // These rows are held until every file has been read.
      for (const row of top) file.expansion.count(row);
      inHand.reading = interpret(Object.assign(inHand, { top }), context);
      file.sheets.push(inHand);
      const header = inHand.reading.isWhole && nextHeader(inHand, context);
      if (header) await pass(file, inHand, sheet, header, rowsFrom(header.rowsBelow), context);
    }).catch((error) => {
      if (!inHand.reading) file.sheets.push(inHand);
      inHand.part.giveUp(asUnreadable(error));
    });
  }
  if (file.sheets.every(({ reading }) => reading?.note?.code === 'remarks-sheet'))
    throw new Unreadable('empty-file');
}

/** Opens the file again for the sheets that had to wait, and once more for the balances beside a staff list. */
async function readOtherSheets(file: FileInHand, context: Context): Promise<void> {
  const waiting = new Map(
    file.sheets.map((sheet) => [sheet.position, { sheet, header: nextHeader(sheet, context) }]),
  );
  if (![...waiting.values()].some(({ header }) => header)) return;
  let position = 0;
  for await (const sheet of file.source.sheets) {
    const { sheet: inHand, header } = waiting.get(position++) ?? {};
    if (!inHand || !header) continue;
    await withTop(sheet, (_, rowsFrom) =>
      pass(file, inHand, sheet, header, rowsFrom(header.rowsBelow), context),
    );
  }
  return readOtherSheets(file, context);
}

function describe(sheet: SheetInHand, isShown: boolean, { onSheet }: SheetOptions, context: Context): void {
  const { reading, part, marks } = sheet;
  if (!reading) return;
  const { note, headers, choices, candidate } = reading;
  for (const noted of marks ? notesOnHeadings(headers, context.thisYear) : note ? [note] : [])
    part.note(noted);
  const chosen =
    sheet.answers.table && candidate.row > 0 ? { headings: headingsKey(candidate), choices } : undefined;
  if (isShown) onSheet?.(showSheet(sheet, reading, [...(marks?.seen.values() ?? [])], context), chosen);
}

/** Finds the table in each sheet of these sources, and gives its rows. */
export const fromSources =
  (sources: Source[], options: SheetOptions = {}): Supply =>
  async (intake) => {
    const { sheets: answers = [], recall, now = new Date() } = options;
    const context = {
      recall,
      thisYear: intake.thisYear,
      today: dateInIndia(now),
      byType: openingsByType([]),
    };
    const giveUpOn = ({ file }: Source, error: unknown) =>
      intake.open({ file, sheet: null }).giveUp(asUnreadable(error));
    if (sources.reduce((sum, { bytes = 0 }) => sum + bytes, 0) > intake.capacity.bytes) {
      const largest = sources.reduce((a, b) => ((b.bytes ?? 0) > (a.bytes ?? 0) ? b : a));
      return giveUpOn(largest, intake.capacity.refusal);
    }
    const files = sources.map((source): FileInHand => ({
      source,
      expansion: new Expansion(source),
      sheets: [],
    }));
    for (const file of files)
      await readPlainSheets(file, intake, answers, context).catch((error) => giveUpOn(file.source, error));

    const types = await intake.leaveTypes();
    context.byType = openingsByType(types);
    const sheets = files.flatMap((file) => file.sheets);
    for (const sheet of sheets) {
      if (!sheet.reading || (sheet.reading.isWhole && sheet.reading.table !== 'employees')) continue;
      sheet.reading = interpret(sheet, context);
      if (sheet.reading.question) ask(sheet, sheet.reading.question);
    }
    for (const file of files)
      await readOtherSheets(file, context).catch((error) => giveUpOn(file.source, error));

    for (const [index, sheet] of sheets.entries())
      describe(sheet, index < LIMITS.shown.sheets, options, context);
    const answered = sheets.map(({ origin, reading }) => ({ origin, headers: reading?.headers ?? [] }));
    for (const fault of faultsOfAnswers(answers, answered, types))
      intake.open({ file: 'options', sheet: null }).fault(fault);
  };
