import { IMPORT_TABLES, message } from '@employee-records/core/import-messages';
import { Unreadable } from '../faults.js';
import { LIMITS } from '../limits.js';
import { DETAIL, IGNORE, typeColumns, type Header } from '../rows/columns.js';
import {
  findHeader,
  findHeaderByType,
  headerFault,
  listsApplications,
  type FoundHeader,
} from '../rows/header.js';
import { COLUMN_NAMES, holdsHeadings } from '../rows/headings.js';
import { openingsByType, type NamedType } from '../rows/leave-names.js';
import { isOneOf } from '../rows/matching.js';
import { noHeaderIn } from '../rows/no-header.js';
import { stagedColumns, year } from '../rows/tables.js';
import { isBlank, type Row, type Sheet, type Source } from '../sheet.js';
import { note, type Load } from './context.js';
import { copyRows, giveUp, noteHeadings } from './copy-rows.js';

const createStagingTables = IMPORT_TABLES.map(
  (id) =>
    `create temp table staged_${id} (${stagedColumns(id).map((column) => column.join(' '))}) on commit drop;`,
).join('');

/** A few sentences down one column, such as a cover page or instructions, are no table. */
const isRemarks = (rows: Row[]) =>
  rows.length < LIMITS.rowsAboveHeader &&
  rows.every(({ cells }) => cells.filter((cell) => cell.trim()).length === 1 && !holdsHeadings(cells.join()));

interface OpenSheet {
  /** Its first rows that are not blank: enough to hold a header, and to show what stands under it. */
  top: Row[];
  /** Stages the rest of the sheet under a header found in `top`. */
  stage(part: number, found: FoundHeader): Promise<void>;
}

async function withOpenSheet(
  load: Load,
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
    await work({ top, stage: (part, found) => copyRows(load, part, sheet, found.header, rowsUnder(found)) });
  } finally {
    await batches.return();
  }
}

const lacksYear = (load: Load, { columns }: Header) =>
  load.options.year === undefined && columns.some(({ column, index }) => column === year && index < 0);

function checkHeader(load: Load, { header, row }: FoundHeader): void {
  const fault = headerFault(header) ?? (lacksYear(load, header) && new Unreadable('needs-year'));
  if (fault) throw fault.atRow(row);
}

/** A sheet that may have a column for each leave type, which cannot be told until all the types are known. */
interface Undecided {
  source: Source;
  position: number;
  part: number;
  top: Row[];
  isStaffList: boolean;
}

async function stageSource(load: Load, source: Source, undecided: Undecided[]): Promise<void> {
  let [position, tables] = [0, 0];
  for await (const sheet of source.sheets) {
    const origin = { file: source.file, sheet: sheet.name };
    const part = load.faults.register(origin);
    tables += 1;
    await withOpenSheet(load, sheet, async ({ top, stage }) => {
      if (top.length === 0 || (sheet.name !== null && isRemarks(top))) {
        tables -= 1;
        if (top.length > 0) note(load, message('remarks-sheet'), origin);
        return;
      }
      if (listsApplications(top)) return note(load, message('exported-applications'), origin);
      const found = findHeader(top, load.options);
      const isStaffList = found?.header.table.id === 'employees';
      if (!found || isStaffList) undecided.push({ source, position, part, top, isStaffList });
      if (!found) return;
      checkHeader(load, found);
      await stage(part, found);
    }).catch((error) => giveUp(load, part, error));
    position += 1;
  }
  if (tables === 0) throw new Unreadable('empty-file');
}

async function stageByType(
  load: Load,
  { source, position, part, top, isStaffList }: Undecided,
  types: NamedType[],
) {
  const found = findHeaderByType(top, openingsByType(types), load.options);
  if (!found) {
    if (isStaffList) return;
    throw noHeaderIn(top, load.options, types.length > 0);
  }
  if (isStaffList && lacksYear(load, found.header)) {
    const headings = typeColumns(found.header).map(({ column }) => column.name);
    return note(load, message('balances-need-year', { headings }), load.faults.origin(part));
  }
  checkHeader(load, found);
  let passed = 0;
  for await (const sheet of source.sheets) {
    if (passed++ === position) return await withOpenSheet(load, sheet, ({ stage }) => stage(part, found));
  }
}

function reportUnknownMappings(load: Load, types: NamedType[]): void {
  const columns = [...COLUMN_NAMES, DETAIL, IGNORE];
  const isKnown = isOneOf([...columns, ...types.map(({ code }) => code)]);
  for (const [, column] of load.options.columns ?? []) {
    if (isKnown(column)) continue;
    load.faults.add(
      load.faults.register({ file: '--column', sheet: null }),
      message('unknown-column', { column, columns }),
    );
  }
}

/** Streams every source into temporary tables. */
export async function stageSources(load: Load, sources: Source[]): Promise<void> {
  const giveUpOn = ({ file }: Source, error: unknown) =>
    giveUp(load, load.faults.register({ file, sheet: null }), error);
  await load.transaction.script(createStagingTables);
  if (sources.reduce((sum, { bytes = 0 }) => sum + bytes, 0) > load.room.bytes) {
    const largest = sources.reduce((a, b) => ((b.bytes ?? 0) > (a.bytes ?? 0) ? b : a));
    return giveUpOn(largest, load.room.refusal);
  }
  const undecided: Undecided[] = [];
  for (const source of sources)
    await stageSource(load, source, undecided).catch((error) => giveUpOn(source, error));

  const types = await load.transaction.query<NamedType>(
    `select distinct on (1) upper(code) as code, name, name_hi from (
       select code, name, name_hi, place from staged_leave_types where (code, name) is not null
       union all select code, name, name_hi, null from leave_types
     ) types order by 1, place limit ${LIMITS.leaveTypes}`,
  );
  reportUnknownMappings(load, types);
  for (const sheet of undecided)
    await stageByType(load, sheet, types).catch((error) => giveUp(load, sheet.part, error));
  for (const sheet of load.sheets) noteHeadings(load, sheet);
  await load.transaction.script(IMPORT_TABLES.map((id) => `analyze staged_${id};`).join(''));
}
