import { createReadStream } from 'node:fs';
import iconv from 'iconv-lite';
import { Unreadable } from '../faults.js';

export const SAVE_AS_UNICODE = 'Save the original as "CSV UTF-8" or as .xlsx';

const NOT_UNICODE =
  'The text is not UTF-8. It may be in an older code page, which is ambiguous and may have lost its Hindi. ' +
  `${SAVE_AS_UNICODE}, or name the code page, as in --encoding windows-1252.`;

export const isKnownEncoding = (name: string): boolean => iconv.encodingExists(name);

/** The file's text, piece by piece. With no encoding it must be UTF-8. */
export async function* decodeFile(
  path: string,
  encoding: string | undefined,
  onBytes?: (bytesRead: number) => void,
): AsyncGenerator<string> {
  const named = encoding === undefined ? undefined : iconv.getDecoder(encoding);
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes?: Buffer): string => {
    if (named) return (bytes ? named.write(bytes) : named.end()) ?? '';
    try {
      return utf8.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Unreadable(NOT_UNICODE);
    }
  };
  const file = createReadStream(path);
  for await (const bytes of file) {
    yield decode(bytes);
    onBytes?.(file.bytesRead);
  }
  yield decode();
}

async function isUtf8Text(path: string): Promise<boolean> {
  try {
    for await (const text of decodeFile(path, undefined)) if (text.includes('\0')) return false;
    return true;
  } catch (error) {
    if (error instanceof Unreadable) return false;
    throw error;
  }
}

/** One folder can mix old and new files, and a named code page would garble the Hindi of the new ones. */
export async function chooseEncoding(
  path: string,
  firstBytesInHex: string,
  named: string | undefined,
): Promise<string | undefined> {
  if (firstBytesInHex.startsWith('fffe')) return 'utf-16le';
  if (firstBytesInHex.startsWith('feff')) return 'utf-16be';
  return named === undefined || (await isUtf8Text(path)) ? undefined : named;
}
