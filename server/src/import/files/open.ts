import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Unreadable } from '../faults.js';
import { formatMegabytes, LIMITS } from '../limits.js';
import type { Sheet } from '../sheet.js';
import { chooseEncoding, decodeFile } from './decode.js';
import { readDelimited } from './delimited.js';
import type { FoundFile } from './find.js';
import { readWorkbook } from './workbook.js';

export interface ReadOptions {
  /** The code page of text files that are neither UTF-8 nor marked as UTF-16. */
  encoding?: string;
  /** Told how much of the file has been read, from 0 to 1. */
  onRead(share: number): void;
}

const ZIP_MARK = '504b0304';
const COMPOUND_FILE_MARK = 'd0cf11e0';

/** The sheets of a file, whose format is told by its first bytes, since offices rename files freely. */
export async function* openFile(file: FoundFile, options: ReadOptions): AsyncGenerator<Sheet> {
  if (file.problem) throw new Unreadable(file.problem);
  const head = await buffer(createReadStream(file.path, { end: 255 }));
  const mark = head.toString('hex', 0, 4);

  if (mark === ZIP_MARK) return yield* readWorkbook(file.path, options.onRead);
  if (mark === COMPOUND_FILE_MARK) {
    throw new Unreadable(
      'This is an old .xls workbook, or one with a password. Open it and save it as .xlsx, with no password.',
    );
  }
  if (/^\s*<(\?xml|!doctype|html|table|meta|style|div)/i.test(head.toString())) {
    throw new Unreadable('This is a web page or XML. Open it in a spreadsheet and save it as .xlsx.');
  }
  if (file.bytes > LIMITS.textFileBytes) {
    throw new Unreadable(
      `The file is larger than ${formatMegabytes(LIMITS.textFileBytes)}. Split it into several files.`,
    );
  }
  const encoding = await chooseEncoding(file.path, mark, options.encoding);
  const text = decodeFile(file.path, encoding, (bytes) => options.onRead(bytes / file.bytes));
  yield { name: null, batches: readDelimited(text), mayHaveLostLetters: options.encoding === undefined };
}
