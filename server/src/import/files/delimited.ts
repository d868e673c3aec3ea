import Papa from 'papaparse';
import { Unreadable } from '../faults.js';
import { formatMegabytes, LIMITS } from '../limits.js';
import { countKnownColumns } from '../rows/header.js';
import type { Row } from '../sheet.js';
import { SAVE_AS_UNICODE } from './decode.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SAMPLED = 500;

const ROW_TOO_LONG =
  `The row is longer than ${formatMegabytes(LIMITS.rowBytes)}. ` +
  'A quotation mark that is opened and never closed has this effect.';
const QUOTE_NOT_CLOSED = 'A quotation mark is opened and never closed.';
const TEXT_AFTER_QUOTE =
  'A cell that begins with a quotation mark does not end with one. ' +
  'Put the whole cell in quotation marks, and double those inside it.';

/** The delimiter is the one under which some early line reads most like a header. */
function findDelimiter(start: string): string {
  if (start.slice(0, 100).split('\0').length > 3) {
    throw new Unreadable(`This is not text, or it is UTF-16 without its mark. ${SAVE_AS_UNICODE}.`);
  }
  const lines = start.split(/[\r\n]+/, LINES_SAMPLED);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countKnownColumns(line.split(delimiter)))),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Parses whole lines, and gives back those of a row that has not ended yet. */
function lineParser(delimiter: string) {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  // People type a space after the comma, and the parser only knows a quotation mark at the start of a cell.
  const quotedCell = new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*"?)`, 'g');
  return (written: string) => {
    const lines = written.includes(' "') ? written.replace(quotedCell, '$1$2') : written;
    const { data, errors, meta } = parser.parse(lines, 0, true) as Papa.ParseResult<string[]>;
    return { rows: data, faultyRow: errors[0]?.row, unfinished: lines.slice(meta.cursor) };
  };
}

async function* withFinalLineEnd(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  yield* pieces;
  yield '\n';
}

/** Rows of comma-, semicolon- or tab-separated text, whose lines may end in any mix of CR and LF. */
export async function* readDelimited(pieces: AsyncIterable<string>): AsyncGenerator<Row[]> {
  let parse: ReturnType<typeof lineParser> | undefined;
  let rest = '';
  let number = 0;
  for await (const piece of withFinalLineEnd(pieces)) {
    parse ??= lineParser(findDelimiter(piece));
    // A CR at the very end waits for the next piece, which may begin with its LF.
    const text = (rest + piece).replace(/\r\n|\r(?!$)/g, '\n');
    const end = text.lastIndexOf('\n') + 1;
    const { rows, faultyRow, unfinished } = parse(text.slice(0, end));
    yield rows.slice(0, faultyRow).map((cells) => ({ number: ++number, cells }));

    rest = unfinished + text.slice(end);
    if (faultyRow !== undefined) throw new Unreadable(TEXT_AFTER_QUOTE, number + 1);
    if (rest.length > LIMITS.rowBytes) throw new Unreadable(ROW_TOO_LONG, number + 1);
  }
  if (rest !== '') throw new Unreadable(QUOTE_NOT_CLOSED, number + 1);
}
