import { message } from '@employee-records/core/import-messages';
import type { Supply } from '../personnel/rows.js';
import { findFiles, type GivenPath } from './files/find.js';
import { openFile, type ReadOptions } from './files/open.js';
import { fromSources, type SheetOptions } from './read-sheets.js';

export type FileOptions = SheetOptions & Pick<ReadOptions, 'encoding'>;

/** The rows of these files and folders. `onProgress` is told how much has been read, from 0 to 1. */
export const fromFiles =
  (paths: GivenPath[], options: FileOptions, onProgress?: (share: number) => void): Supply =>
  async (intake) => {
    const { files, skipped } = await findFiles(paths);
    const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);

    let bytesRead = 0;
    const sources = files.map((file) => {
      // A file may be read twice.
      let furthest = 0;
      const onRead = (share: number) => {
        bytesRead += Math.max(0, share - furthest) * file.bytes;
        furthest = Math.max(furthest, share);
        onProgress?.(Math.min(1, bytesRead / totalBytes));
      };
      const sheets = { [Symbol.asyncIterator]: () => openFile(file, { encoding: options.encoding, onRead }) };
      return { file: file.name ?? file.path, bytes: file.bytes, sheets };
    });
    await fromSources(sources, options)(intake);
    for (const file of skipped) intake.open({ file, sheet: null }).note(message('other-file'));
  };
