import { describeOrigin, Unreadable } from '../faults.js';
import { describeFileError } from '../files/find.js';
import { LIMITS } from '../limits.js';
import { isBlank, rowEncoder } from '../rows/encode.js';
import { holdsHeadings, noHeaderIn, recogniseHeader, type Header } from '../rows/header.js';
import { SwappedDateWatch } from '../rows/swapped-dates.js';
import { stagedColumnNames, TABLES } from '../rows/tables.js';
import type { Row, Sheet, Source } from '../sheet.js';
import type { Load, StagedSheet } from './context.js';

const createStagingTables = TABLES.map(({ id, columns, hasDetails }) => {
  const definitions = columns.map(({ name, type = 'text' }) => `${name} ${type}`);
  if (hasDetails) definitions.push('details text');
  return `create temp table staged_${id} (place bigint, ${definitions.join(', ')}) on commit drop;`;
}).join('');

function giveUp(load: Load, part: number, error: unknown): void {
  const cause = error instanceof Unreadable ? error.message : describeFileError(error);
  if (cause === undefined) throw error;
  load.readInFull = false;
  load.faults.add(part, { cause, row: error instanceof Unreadable ? error.row : null });
}

/** A few sentences down one column, such as a cover page or instructions, are no table. */
const isRemarks = (rows: Row[]) =>
  rows.every(({ cells }) => cells.filter((cell) => cell.trim()).length === 1 && !holdsHeadings(cells.join()));

/** Reads past title rows. Gives the header and the rest of its batch, or nothing for a sheet with no table. */
async function findHeader(
  load: Load,
  part: number,
  batches: AsyncGenerator<Row[]>,
): Promise<[Header, Row[]] | undefined> {
  const above: Row[] = [];
  for (let next = await batches.next(); !next.done; next = await batches.next()) {
    for (const [index, row] of next.value.entries()) {
      if (isBlank(row)) continue;
      const header = recogniseHeader(row);
      if (header) return [header, next.value.slice(index + 1)];
      if (above.push(row) >= LIMITS.rowsAboveHeader) throw noHeaderIn(above);
    }
  }
  if (above.length === 0) return undefined;
  const origin = load.faults.origin(part);
  if (origin.sheet === null || !isRemarks(above)) throw noHeaderIn(above);
  load.notes.push(`${describeOrigin(origin)}: not read, as it holds a few lines of text and no table.`);
  return undefined;
}

async function copyRows(
  load: Load,
  part: number,
  sheet: Sheet,
  header: Header,
  batches: AsyncIterable<Row[]>,
) {
  const { table, columns, others } = header;
  const absentColumns = columns.filter(({ index }) => index < 0).map(({ column }) => column.name);
  const staged: StagedSheet = { ...load.faults.origin(part), part, table, rows: 0, absentColumns };
  load.sheets.push(staged);
  if (!table.hasDetails && others.length > 0) {
    const labels = others.map(({ label }) => `"${label}"`).join(', ');
    load.notes.push(`${describeOrigin(staged)}: not a column of ${table.label}, so ignored: ${labels}.`);
  }
  const encode = rowEncoder(header, {
    part,
    mayHaveLostLetters: sheet.mayHaveLostLetters ?? false,
    report: (fault) => load.faults.add(part, fault),
  });

  const watches = columns
    .filter(({ column, index }) => column.type === 'date' && index >= 0)
    .map(({ column, index }) => new SwappedDateWatch(column.name, index));

  // A fault in the file ends the lines and not the COPY, whose failure would abort the transaction.
  async function* lines() {
    try {
      for await (const batch of batches) {
        const encoded = batch.map(encode).filter(Boolean);
        staged.rows += encoded.length;
        for (const watch of watches) for (const row of batch) watch.see(row);
        const text = encoded.join('');
        load.room.bytes -= text.length;
        if (load.room.bytes < 0) throw new Unreadable(load.room.refusal);
        if (text) yield text;
      }
      for (const fault of watches.map((watch) => watch.fault())) if (fault) load.faults.add(part, fault);
    } catch (error) {
      giveUp(load, part, error);
    }
  }
  await load.transaction.copyFrom(`staged_${table.id} (${stagedColumnNames(table).join(', ')})`, lines());
}

/** False for a sheet with no table in it. */
async function stageSheet(load: Load, file: string, sheet: Sheet): Promise<boolean> {
  const part = load.faults.register({ file, sheet: sheet.name });
  const batches = (async function* () {
    yield* sheet.batches;
  })();
  try {
    const found = await findHeader(load, part, batches).catch((error) => (giveUp(load, part, error), null));
    if (!found) return found === null;
    const [header, rest] = found;
    const underHeader = async function* () {
      yield rest;
      yield* batches;
    };
    await copyRows(load, part, sheet, header, underHeader());
    return true;
  } finally {
    await batches.return();
  }
}

/** Streams every source into temporary tables, checking each cell on the way. */
export async function stageSources(load: Load, sources: Source[]): Promise<void> {
  await load.transaction.script(createStagingTables);
  const tooLarge = sources.reduce((sum, { bytes = 0 }) => sum + bytes, 0) > load.room.bytes;
  if (tooLarge) {
    const largest = sources.reduce((a, b) => ((b.bytes ?? 0) > (a.bytes ?? 0) ? b : a));
    giveUp(
      load,
      load.faults.register({ file: largest.file, sheet: null }),
      new Unreadable(load.room.refusal),
    );
    return;
  }
  for (const { file, sheets } of sources) {
    let hasContents = false;
    try {
      for await (const sheet of sheets) hasContents = (await stageSheet(load, file, sheet)) || hasContents;
      if (!hasContents) throw new Unreadable('The file is empty, or has no table in it.');
    } catch (error) {
      giveUp(load, load.faults.register({ file, sheet: null }), error);
    }
  }
  await load.transaction.script(TABLES.map(({ id }) => `analyze staged_${id};`).join(''));
}
