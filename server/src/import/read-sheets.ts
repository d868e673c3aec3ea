import { message } from '@employee-records/core/import-messages';
import { Unreadable } from '../personnel/faults.js';
import { LIMITS } from './limits.js';
import { DETAIL, IGNORE, typeColumns, type Header, type HeaderOptions } from './rows/columns.js';
import {
  findHeader,
  findHeaderByType,
  headerFault,
  listsApplications,
  type FoundHeader,
} from './rows/header.js';
import { COLUMN_NAMES, holdsHeadings } from './rows/headings.js';
import type { NamedType } from '../personnel/leave-types/names.js';
import type { Intake, Supply } from '../personnel/rows.js';
import { asUnreadable } from './files/find.js';
import { noteHeadings, passRows, type SheetInHand } from './pass-rows.js';
import { openingsByType } from './rows/leave-names.js';
import { isOneOf } from '@employee-records/core/typed-values';
import { noHeaderIn } from './rows/no-header.js';
import { year } from './rows/tables.js';
import { isBlank, type Row, type Sheet, type Source } from './sheet.js';

/** What the sheets of one import share. */
interface Reading {
  intake: Intake;
  options: HeaderOptions;
  sheets: SheetInHand[];
  undecided: Undecided[];
}

/** A few sentences down one column, such as a cover page or instructions, are no table. */
const isRemarks = (rows: Row[]) =>
  rows.length < LIMITS.rowsAboveHeader &&
  rows.every(({ cells }) => cells.filter((cell) => cell.trim()).length === 1 && !holdsHeadings(cells.join()));

interface OpenSheet {
  /** Its first rows that are not blank: enough to hold a header, and to show what stands under it. */
  top: Row[];
  /** Passes on the rest of the sheet under a header found in `top`. */
  stage(inHand: SheetInHand, found: FoundHeader): Promise<void>;
}

async function withOpenSheet(
  options: HeaderOptions,
  sheet: Sheet,
  work: (open: OpenSheet) => Promise<void>,
): Promise<void> {
  const batches = (async function* () {
    yield* sheet.batches;
  })();
  try {
    let read: Row[] = [];
    while (read.length < 2 * LIMITS.rowsAboveHeader) {
      const next = await batches.next();
      if (next.done) break;
      read = read.concat(next.value.filter((row) => !isBlank(row)));
    }
    const top = read.slice(0, 2 * LIMITS.rowsAboveHeader);
    const rowsUnder = async function* ({ rowsBelow }: FoundHeader) {
      yield read.slice(top.length - rowsBelow.length);
      yield* batches;
    };
    await work({
      top,
      stage: (inHand, found) => passRows(inHand, sheet, found.header, rowsUnder(found), options),
    });
  } finally {
    await batches.return();
  }
}

const lacksYear = (options: HeaderOptions, { columns }: Header) =>
  options.year === undefined && columns.some(({ column, index }) => column === year && index < 0);

function checkHeader(options: HeaderOptions, { header, row }: FoundHeader): void {
  const fault = headerFault(header) ?? (lacksYear(options, header) && new Unreadable('needs-year'));
  if (fault) throw fault.atRow(row);
}

/** A sheet that may have a column for each leave type, which cannot be told until all the types are known. */
interface Undecided {
  source: Source;
  position: number;
  inHand: SheetInHand;
  top: Row[];
  isStaffList: boolean;
}

async function stageSource({ intake, options, sheets, undecided }: Reading, source: Source): Promise<void> {
  let [position, tables] = [0, 0];
  for await (const sheet of source.sheets) {
    const part = intake.open({ file: source.file, sheet: sheet.name });
    const inHand = { part, headers: [] };
    sheets.push(inHand);
    tables += 1;
    await withOpenSheet(options, sheet, async ({ top, stage }) => {
      if (top.length === 0 || (sheet.name !== null && isRemarks(top))) {
        tables -= 1;
        if (top.length > 0) part.note(message('remarks-sheet'));
        return;
      }
      if (listsApplications(top)) return part.note(message('exported-applications'));
      const found = findHeader(top, options);
      const isStaffList = found?.header.table.id === 'employees';
      if (!found || isStaffList) undecided.push({ source, position, inHand, top, isStaffList });
      if (!found) return;
      checkHeader(options, found);
      await stage(inHand, found);
    }).catch((error) => part.giveUp(asUnreadable(error)));
    position += 1;
  }
  if (tables === 0) throw new Unreadable('empty-file');
}

async function stageByType(
  options: HeaderOptions,
  { source, position, inHand, top, isStaffList }: Undecided,
  types: NamedType[],
) {
  const found = findHeaderByType(top, openingsByType(types), options);
  if (!found) {
    if (isStaffList) return;
    throw noHeaderIn(top, options, types.length > 0);
  }
  if (isStaffList && lacksYear(options, found.header)) {
    const headings = typeColumns(found.header).map(({ column }) => column.name);
    return inHand.part.note(message('balances-need-year', { headings }));
  }
  checkHeader(options, found);
  let passed = 0;
  for await (const sheet of source.sheets) {
    if (passed++ === position)
      return await withOpenSheet(options, sheet, ({ stage }) => stage(inHand, found));
  }
}

function reportUnknownMappings({ intake, options }: Reading, types: NamedType[]): void {
  const columns = [...COLUMN_NAMES, DETAIL, IGNORE];
  const isKnown = isOneOf([...columns, ...types.map(({ code }) => code)]);
  for (const [, column] of options.columns ?? []) {
    if (isKnown(column)) continue;
    intake.open({ file: '--column', sheet: null }).fault(message('unknown-column', { column, columns }));
  }
}

/** Finds the table in each sheet of these sources, and gives its rows. */
export const fromSources =
  (sources: Source[], chosen: Omit<HeaderOptions, 'thisYear'> = {}): Supply =>
  async (intake) => {
    const options = { ...chosen, thisYear: intake.thisYear };
    const giveUpOn = ({ file }: Source, error: unknown) =>
      intake.open({ file, sheet: null }).giveUp(asUnreadable(error));
    if (sources.reduce((sum, { bytes = 0 }) => sum + bytes, 0) > intake.room.bytes) {
      const largest = sources.reduce((a, b) => ((b.bytes ?? 0) > (a.bytes ?? 0) ? b : a));
      return giveUpOn(largest, intake.room.refusal);
    }
    const reading: Reading = { intake, options, sheets: [], undecided: [] };
    for (const source of sources)
      await stageSource(reading, source).catch((error) => giveUpOn(source, error));

    const types = await intake.leaveTypes();
    reportUnknownMappings(reading, types);
    for (const sheet of reading.undecided)
      await stageByType(options, sheet, types).catch((error) =>
        sheet.inHand.part.giveUp(asUnreadable(error)),
      );
    for (const sheet of reading.sheets) for (const header of sheet.headers) noteHeadings(sheet, header);
  };
