import { message } from '@employee-records/core/import-messages';
import type { Supply } from '../personnel/rows.js';
import { findFiles, type GivenPath } from './files/find.js';
import { openFile, type ReadOptions } from './files/open.js';
import { fromSources } from './read-sheets.js';
import type { HeaderOptions } from './rows/columns.js';

export type FileOptions = Omit<HeaderOptions, 'thisYear'> & Pick<ReadOptions, 'encoding'>;

/** The rows of these files and folders. `onProgress` is told how much has been read, from 0 to 1. */
export const fromFiles =
  (paths: GivenPath[], options: FileOptions, onProgress?: (share: number) => void): Supply =>
  async (intake) => {
    const { files, skipped } = await findFiles(paths);
    const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);

    let [bytesBefore, furthest] = [0, 0];
    const sources = files.map((file) => {
      const start = bytesBefore;
      bytesBefore += file.bytes;
      const onRead = (share: number) => {
        furthest = Math.max(furthest, start + share * file.bytes);
        onProgress?.(furthest / totalBytes);
      };
      const sheets = { [Symbol.asyncIterator]: () => openFile(file, { encoding: options.encoding, onRead }) };
      return { file: file.name ?? file.path, bytes: file.bytes, sheets };
    });
    await fromSources(sources, options)(intake);
    for (const file of skipped) intake.open({ file, sheet: null }).note(message('other-file'));
  };
