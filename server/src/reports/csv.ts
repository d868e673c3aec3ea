/** A column's heading, and the key of its value in a row. */
export interface CsvColumn {
  header: string;
  key: string;
}

const CHUNK_LENGTH = 1 << 16;
/** A spreadsheet runs text that starts so, in its full-width forms too. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
/** Where the list separator is a semicolon or a tab, a spreadsheet splits at those. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** A negative number is no formula, and stays a number. */
function cellOf(value: unknown): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/**
 * A CSV file, piece by piece. Its byte-order mark makes a spreadsheet read Hindi as Hindi. It is written here because
 * csv-stringify took half the time of a state's export.
 */
export async function* csvOf(
  columns: readonly CsvColumn[],
  rows: AsyncIterable<object> | Iterable<object>,
): AsyncGenerator<string> {
  let chunk = `\uFEFF${columns.map(({ header }) => cellOf(header)).join()}\n`;
  for await (const row of rows) {
    chunk += `${columns.map(({ key }) => cellOf((row as Record<string, unknown>)[key])).join()}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}
