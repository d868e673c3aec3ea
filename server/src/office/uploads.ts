import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { invalid } from '@employee-records/core';
import {
  LARGEST_UPLOAD_BYTES,
  MOST_UPLOADED_FILES,
  uploadAnswers,
  type UploadAnswers,
  type UploadQuery,
  type UploadReport,
} from '@employee-records/core/office';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.js';
import { fromFiles } from '../import/read-files.js';
import { MB } from '../personnel/limits.js';
import { percentOf } from '../personnel/progress.js';
import { changeAtDesk, wasSaved } from './records.js';
import { Refused } from '../refused.js';
import { sheetMemory } from './upload-choices.js';
import { inTurnIfLarge, writeOnce, type Desk, type WriteRequest } from './write.js';

type UploadRequest = FastifyRequest & WriteRequest & { query: UploadQuery };

interface Upload {
  files: { path: string; name: string; digest: string }[];
  bytes: number;
  answers: UploadAnswers;
}

function readAnswers(field: unknown): UploadAnswers {
  try {
    return uploadAnswers.parse(typeof field === 'string' ? JSON.parse(field) : field);
  } catch {
    throw new Refused(invalid('answers', { code: 'not-valid' }));
  }
}

async function receive(request: FastifyRequest, folder: string): Promise<Upload> {
  const upload: Upload = { files: [], bytes: 0, answers: {} };
  const limits = { fileSize: LARGEST_UPLOAD_BYTES + 1, files: MOST_UPLOADED_FILES, fields: 1, fieldSize: MB };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      upload.answers = readAnswers(part.fieldname === 'answers' && part.value);
      continue;
    }
    const path = join(folder, `${upload.files.length}${/\.\w{1,8}$/.exec(part.filename)?.[0] ?? ''}`);
    const digest = createHash('sha256');
    const counted = part.file.map((chunk: Buffer) => {
      upload.bytes += chunk.length;
      if (upload.bytes > LARGEST_UPLOAD_BYTES) throw new Refused({ code: 'too-large' });
      digest.update(chunk);
      return chunk;
    });
    await pipeline(counted, createWriteStream(path));
    upload.files.push({ path, name: part.filename, digest: digest.digest('hex') });
  }
  if (upload.files.length === 0) throw new Refused(invalid('files', { code: 'required' }));
  return upload;
}

async function changeByFiles(
  desk: Desk,
  { files, answers }: Upload,
  query: UploadQuery,
): Promise<UploadReport> {
  const { sheets, ...options } = answers;
  const memory = await sheetMemory(desk);
  const rows = fromFiles(files, { ...memory.options, sheets, now: desk.now }, (share) =>
    desk.reportProgress(percentOf('reading', share)),
  );
  const report = await changeAtDesk(desk, rows, {
    ...options,
    overwrite: query.overwrite,
    dryRun: query.confirm === undefined,
    expect: query.confirm,
  });
  if (!wasSaved(report)) return { ...report, sheets: memory.shown };
  await memory.remember();
  // The reply to a save is kept as its receipt, which is no place for the sheets' rows.
  return { ...report, sheets: [] };
}

/** The files come once for the preview and again to confirm, so no server keeps them in between. */
export async function upload(context: Context, request: UploadRequest): Promise<UploadReport> {
  const folder = await mkdtemp(join(tmpdir(), 'employee-records-upload-'));
  try {
    const received = await receive(request, folder);
    const { clerk, url, headers, query, sendPreview } = request;
    const body = [received.files.map(({ name, digest }) => [name, digest]), received.answers];
    return await inTurnIfLarge(context, received.bytes, async () => {
      await request.checkAccess();
      const write = { clerk, url, headers, body, sendPreview };
      return writeOnce(context, write, (desk) => changeByFiles(desk, received, query), wasSaved);
    });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
