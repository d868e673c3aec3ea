import { CsvError, parse } from 'csv-parse';
import { Unreadable } from '../faults.js';
import { formatMegabytes, LIMITS } from '../limits.js';
import { countKnownColumns } from '../rows/header.js';
import type { Row } from '../sheet.js';
import { SAVE_AS_UNICODE } from './decode.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_ENDS = ['\r\n', '\n', '\r'];

/** The delimiter is the one under which some early line reads most like a header. */
async function findDelimiter(text: AsyncGenerator<string>): Promise<string> {
  const { value: start = '' } = (await text.next()) as IteratorResult<string, undefined>;
  await text.return(undefined);
  if (start.slice(0, 100).split('\0').length > 3) {
    throw new Unreadable(`This is not text, or it is UTF-16 without its mark. ${SAVE_AS_UNICODE}.`);
  }
  const lines = start.split(/[\r\n]+/, LIMITS.rowsAboveHeader + 1);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countKnownColumns(line.split(delimiter)))),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

const ROW_TOO_LONG =
  `The row is longer than ${formatMegabytes(LIMITS.rowBytes)}. ` +
  'A quotation mark that is opened and never closed has this effect.';

function explain(error: CsvError): string {
  if (error.code === 'CSV_MAX_RECORD_SIZE') return ROW_TOO_LONG;
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return 'A quotation mark is opened and never closed.';
  return (
    'A cell that begins with a quotation mark does not end with one. ' +
    'Put the whole cell in quotation marks, and double those inside it.'
  );
}

/** Rows of comma-, semicolon- or tab-separated text. `read` starts the text afresh at each call. */
export async function* readDelimited(read: () => AsyncGenerator<string>): AsyncGenerator<Row[]> {
  const parser = parse({
    delimiter: await findDelimiter(read()),
    record_delimiter: LINE_ENDS,
    relax_column_count: true,
    relax_quotes: true,
    // Also makes text after a closing quotation mark an error, so one left open cannot swallow the next row.
    trim: true,
    max_record_size: LIMITS.rowBytes,
  });
  let batch: Row[] = [];
  let number = 0;
  let failure: Error | undefined;
  parser.on('data', (cells: string[]) => batch.push({ number: ++number, cells }));
  parser.on('error', (error) => (failure = error));
  const closed = new Promise((resolve) => parser.on('close', resolve));

  try {
    // The parser's own limit counts cell contents only, so a row of nothing but delimiters would pass it.
    let sinceLastRow = 0;
    for await (const text of read()) {
      await new Promise((resolve) => parser.write(text, resolve));
      if (parser.destroyed) break;
      sinceLastRow = batch.length > 0 ? 0 : sinceLastRow + text.length;
      if (sinceLastRow > LIMITS.rowBytes) throw new Unreadable(ROW_TOO_LONG, number + 1);
      yield batch;
      batch = [];
    }
    parser.end();
    await closed;
    yield batch;
    if (failure) throw failure instanceof CsvError ? new Unreadable(explain(failure), number + 1) : failure;
  } finally {
    parser.destroy();
  }
}
