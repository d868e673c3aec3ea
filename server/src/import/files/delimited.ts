import Papa from 'papaparse';
import { Unreadable } from '../../personnel/faults.js';
import { formatMegabytes } from '../../personnel/limits.js';
import { LIMITS } from '../limits.js';
import { countKnownHeadings } from '../rows/headings.js';
import type { Row } from '../sheet.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SAMPLED = 500;

/** The delimiter is the one under which some early line reads most like a header. */
function findDelimiter(start: string): string {
  if (start.slice(0, 100).split('\0').length > 3) throw new Unreadable('not-text');
  const lines = start.split(/[\r\n]+/, LINES_SAMPLED);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countKnownHeadings(line.split(delimiter, LIMITS.columns)))),
  );
  const best = Math.max(...scores);
  if (best >= 2) return DELIMITERS[scores.indexOf(best)] ?? ',';
  return Papa.parse(start, { delimitersToGuess: DELIMITERS, skipEmptyLines: true, preview: 1 }).meta
    .delimiter;
}

/** Parses whole lines, and gives back those of a row that has not ended yet. */
function lineParser(delimiter: string) {
  // People type a space after the comma, and the parser only knows a quotation mark at the start of a cell.
  const quotedCell = new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*"?)`, 'g');
  return (written: string) => {
    const lines = written.includes(' "') ? written.replace(quotedCell, '$1$2') : written;
    const { data: rows, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
    // The last row is either the nothing after the final line end, or has an open quotation mark.
    const linesOfLastRow = (rows.pop() ?? []).join().split('\n').length;
    const unfinished = linesOfLastRow > 1 ? lines.split('\n').slice(-linesOfLastRow).join('\n') : '';
    return { rows, unfinished, faultyRow: errors.find(({ code }) => code === 'InvalidQuotes')?.row };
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
    if (faultyRow !== undefined) throw new Unreadable('text-after-quote').atRow(number + 1);
    if (rest.length > LIMITS.rowBytes) {
      throw new Unreadable('long-line', { size: formatMegabytes(LIMITS.rowBytes) }).atRow(number + 1);
    }
  }
  if (rest !== '') throw new Unreadable('open-quote').atRow(number + 1);
}
