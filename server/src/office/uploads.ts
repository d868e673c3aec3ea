import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { invalid } from '@employee-records/core';
import type { ImportReport } from '@employee-records/core/import-messages';
import { LARGEST_UPLOAD_BYTES, MOST_UPLOADED_FILES, type UploadQuery } from '@employee-records/core/office';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.js';
import { fromFiles } from '../import/read-files.js';
import { percentOf } from '../personnel/progress.js';
import { changeAtDesk, wasSaved } from './records.js';
import { Refused } from '../refused.js';
import { writeOnce, type WriteRequest } from './write.js';

type UploadRequest = FastifyRequest & WriteRequest & { query: UploadQuery };

async function saveFiles(request: FastifyRequest, folder: string) {
  const files: { path: string; name: string; digest: string }[] = [];
  let bytes = 0;
  const limits = { fileSize: LARGEST_UPLOAD_BYTES + 1, files: MOST_UPLOADED_FILES, fields: 0 };
  for await (const { file, filename } of request.files({ limits })) {
    const path = join(folder, `${files.length}${/\.\w{1,8}$/.exec(filename)?.[0] ?? ''}`);
    const digest = createHash('sha256');
    const counted = file.map((chunk: Buffer) => {
      bytes += chunk.length;
      if (bytes > LARGEST_UPLOAD_BYTES) throw new Refused({ code: 'too-large' });
      digest.update(chunk);
      return chunk;
    });
    await pipeline(counted, createWriteStream(path));
    files.push({ path, name: filename, digest: digest.digest('hex') });
  }
  if (files.length === 0) throw new Refused(invalid('files', { code: 'required' }));
  return files;
}

/** The files come once for the preview and again to confirm, so no server keeps them in between. */
export async function upload(context: Context, request: UploadRequest): Promise<ImportReport> {
  const folder = await mkdtemp(join(tmpdir(), 'employee-records-upload-'));
  try {
    const files = await saveFiles(request, folder);
    await request.checkAccess();
    const { clerk, url, headers, query } = request;
    return await writeOnce(
      context,
      { clerk, url, headers, body: files.map(({ name, digest }) => [name, digest]) },
      (desk) =>
        changeAtDesk(
          desk,
          fromFiles(files, {}, (share) => desk.reportProgress(percentOf('reading', share))),
          {
            overwrite: query.overwrite,
            dryRun: query.confirm === undefined,
            expect: query.confirm,
          },
        ),
      wasSaved,
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
