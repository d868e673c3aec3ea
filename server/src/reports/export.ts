import { createWriteStream, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CommandError } from '../command-error.js';
import type { Context } from '../context.js';
import { csvOf } from './csv.js';
import { TABLES, type ExportOptions, type Table } from './files.js';
import { inSnapshot, type Snapshot } from './snapshot.js';

export type ExportFile = keyof typeof TABLES;
export const EXPORT_FILES = Object.keys(TABLES) as [ExportFile, ...ExportFile[]];

/** Gives the number of rows. */
async function writeCsv(snapshot: Snapshot, { columns, rows }: Table, to: Writable): Promise<number> {
  let count = 0;
  async function* counted() {
    for await (const row of rows(snapshot)) {
      count += 1;
      yield row;
    }
  }
  await pipeline(csvOf(columns, counted()), to);
  return count;
}

/** One file, for a download. It reads the database as fast as it is read itself, and stops when destroyed. */
export function streamTable({ database }: Context, table: Table): Readable {
  const download = new PassThrough();
  inSnapshot(database, (snapshot) => writeCsv(snapshot, table, download)).catch((error: Error) =>
    download.destroy(error),
  );
  return download;
}

export const streamExport = (context: Context, file: ExportFile, options: ExportOptions): Readable =>
  streamTable(context, TABLES[file](context.now(), options));

const remove = (draft: string) => rmSync(draft, { recursive: true, force: true, maxRetries: 2 });

/** A hidden folder to write in, in place of any that a killed export left behind. */
function startDraft(folder: string): string {
  try {
    mkdirSync(folder, { recursive: true });
    for (const name of readdirSync(folder)) if (/^\.export-\w{6}$/.test(name)) remove(join(folder, name));
    return mkdtempSync(join(folder, '.export-'));
  } catch (error) {
    throw new CommandError(
      `Cannot write to the folder ${folder} (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
}

/** Writes the files from one moment of the database. Earlier ones stay until all the new ones are whole. */
export async function exportFiles({ database, now }: Context, folder: string, month?: string) {
  const moment = now();
  const draft = startDraft(folder);
  const removeDraft = () => remove(draft);
  process.once('exit', removeDraft);
  try {
    const counts = new Map<string, number>();
    await inSnapshot(database, async (snapshot) => {
      for (const name of EXPORT_FILES.filter((name) => month || name !== 'register.csv')) {
        const table = TABLES[name](moment, { month });
        counts.set(
          name,
          await writeCsv(snapshot, table, createWriteStream(join(draft, name), { mode: 0o600 })),
        );
      }
    });
    for (const name of counts.keys()) renameSync(join(draft, name), join(folder, name));
    return [...counts].map(([name, rows]) => ({ file: join(folder, name), rows }));
  } finally {
    process.off('exit', removeDraft);
    removeDraft();
  }
}
