import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Unreadable } from '../../personnel/faults.js';
import { formatMegabytes } from '../../personnel/limits.js';
import { LIMITS } from '../limits.js';
import type { Sheet } from '../sheet.js';
import { decodeFile } from './decode.js';
import { readDelimited } from './delimited.js';
import type { FoundFile } from './find.js';
import { readWorkbook } from './workbook.js';

export interface ReadOptions {
  /** The code page of text files that have no byte-order mark. UTF-8 by default. */
  encoding?: string;
  /** Told how much of the file has been read, from 0 to 1. */
  onRead(share: number): void;
}

const ZIP_MARK = '504b0304';
const COMPOUND_FILE_MARK = 'd0cf11e0';
const BYTE_ORDER_MARKS = [
  ['efbbbf', 'utf-8'],
  ['fffe', 'utf-16le'],
  ['feff', 'utf-16be'],
] as const;

/** The sheets of a file, whose format is told by its first bytes, since offices rename files freely. */
export async function* openFile(file: FoundFile, options: ReadOptions): AsyncGenerator<Sheet> {
  if (file.problem) throw file.problem;
  const head = await buffer(createReadStream(file.path, { end: 255 }));
  const mark = head.toString('hex', 0, 4);

  if (mark === ZIP_MARK) return yield* readWorkbook(file.path, options.onRead);
  if (mark === COMPOUND_FILE_MARK) throw new Unreadable('old-workbook');
  if (/^\s*<(\?xml|!doctype|html|table|meta|style|div)/i.test(head.toString())) {
    throw new Unreadable('web-page');
  }
  if (file.bytes > LIMITS.textFileBytes) {
    throw new Unreadable('large-file', { size: formatMegabytes(LIMITS.textFileBytes) });
  }
  const encoding =
    BYTE_ORDER_MARKS.find(([bytes]) => mark.startsWith(bytes))?.[1] ?? options.encoding ?? 'utf-8';
  const text = decodeFile(file.path, encoding, (bytes) => options.onRead(bytes / file.bytes));
  yield { name: null, batches: readDelimited(text), mayHaveLostLetters: options.encoding === undefined };
}
