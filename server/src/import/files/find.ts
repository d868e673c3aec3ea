import { readdir, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Unreadable } from '../../personnel/faults.js';

/** A file or folder, or an uploaded file with the name that its sender knows it by. */
export type GivenPath = string | { path: string; name: string };

export interface FoundFile {
  path: string;
  name?: string;
  bytes: number;
  /** Why the path gives nothing to read. */
  problem?: Unreadable;
}

/** Includes the spreadsheet formats that are refused, so that they are not passed over unseen. */
const TABLE_FILE = /\.(csv|tsv|tab|txt|xls[xmb]?|ods)$/i;
const HIDDEN_OR_LOCK_FILE = /^(\.|~\$)/;

/** Throws again any error that is no fault of the file. */
export function asUnreadable(error: unknown): Unreadable {
  if (error instanceof Unreadable) return error;
  if (!(error instanceof Error) || !('syscall' in error) || !('code' in error)) throw error;
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return new Unreadable('no-such-file');
  if (error.code === 'EACCES') return new Unreadable('not-permitted');
  return new Unreadable('unreadable', { error: String(error.code) });
}

async function expand(path: string, skipped: string[], inFolder = false): Promise<FoundFile[]> {
  try {
    const found = await stat(path);
    if (found.isFile()) return [{ path, bytes: found.size }];
    if (inFolder || !found.isDirectory()) throw new Unreadable('not-a-file');

    const files: FoundFile[] = [];
    for (const name of (await readdir(path)).sort()) {
      if (HIDDEN_OR_LOCK_FILE.test(name)) continue;
      if (TABLE_FILE.test(name)) files.push(...(await expand(join(path, name), skipped, true)));
      else skipped.push(join(path, name));
    }
    if (files.length === 0) throw new Unreadable('empty-folder');
    return files;
  } catch (error) {
    return [{ path, bytes: 0, problem: asUnreadable(error) }];
  }
}

/** The files named, and those directly inside the folders named, each once. */
export async function findFiles(paths: GivenPath[]): Promise<{ files: FoundFile[]; skipped: string[] }> {
  const files = new Map<string, FoundFile>();
  const skipped: string[] = [];
  for (const given of paths) {
    const { path, name } = typeof given === 'string' ? { path: given, name: undefined } : given;
    for (const file of await expand(path, skipped)) files.set(resolve(file.path), { ...file, name });
  }
  return { files: [...files.values()], skipped: skipped.filter((path) => !files.has(resolve(path))) };
}
