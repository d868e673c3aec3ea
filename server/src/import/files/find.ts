import { readdir, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';

export interface FoundFile {
  path: string;
  bytes: number;
  /** Why the path gives nothing to read. */
  problem?: string;
}

/** Includes the spreadsheet formats that are refused, so that they are not passed over unseen. */
const TABLE_FILE = /\.(csv|tsv|tab|txt|xls[xmb]?|ods)$/i;
const HIDDEN_OR_LOCK_FILE = /^(\.|~\$)/;

export function describeFileError(error: unknown): string | undefined {
  if (!(error instanceof Error) || !('syscall' in error) || !('code' in error)) return undefined;
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return 'There is no such file or folder.';
  if (error.code === 'EACCES') return 'This user is not allowed to read it.';
  return `It could not be read (${String(error.code)}).`;
}

async function expand(path: string, skipped: string[], inFolder = false): Promise<FoundFile[]> {
  try {
    const found = await stat(path);
    if (found.isFile()) return [{ path, bytes: found.size }];
    if (inFolder || !found.isDirectory()) return [{ path, bytes: 0, problem: 'It is not an ordinary file.' }];

    const files: FoundFile[] = [];
    for (const name of (await readdir(path)).sort()) {
      if (HIDDEN_OR_LOCK_FILE.test(name)) continue;
      if (TABLE_FILE.test(name)) files.push(...(await expand(join(path, name), skipped, true)));
      else skipped.push(join(path, name));
    }
    if (files.length > 0) return files;
    return [{ path, bytes: 0, problem: 'The folder has no .csv, .tsv, .txt or .xlsx file.' }];
  } catch (error) {
    const problem = describeFileError(error);
    if (!problem) throw error;
    return [{ path, bytes: 0, problem }];
  }
}

/** The files named, and those directly inside the folders named, each once. */
export async function findFiles(paths: string[]): Promise<{ files: FoundFile[]; skipped: string[] }> {
  const files = new Map<string, FoundFile>();
  const skipped: string[] = [];
  for (const path of paths) {
    for (const file of await expand(path, skipped)) files.set(resolve(file.path), file);
  }
  return { files: [...files.values()], skipped: skipped.filter((path) => !files.has(resolve(path))) };
}
