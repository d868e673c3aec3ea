import { createReadStream } from 'node:fs';
import iconv from 'iconv-lite';

export const isKnownEncoding = (name: string): boolean => iconv.encodingExists(name);

/** The file's text, piece by piece. Bytes that are not of this encoding become U+FFFD, which no cell may hold. */
export async function* decodeFile(
  path: string,
  encoding: string,
  onBytes: (bytesRead: number) => void,
): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  const file = createReadStream(path);
  for await (const bytes of file) {
    yield decoder.write(bytes);
    onBytes(file.bytesRead);
  }
  yield decoder.end() ?? '';
}
