import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A file with no name, so that nothing is left of it once it is closed or the process ends. */
async function openScratchFile() {
  const path = join(tmpdir(), `employee-records-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

/**
 * Sends a file only once it is whole, so a failure on the way is an error and not a shorter file. Some proxies pass
 * a broken reply on as if it had ended, and drop `Content-Length`. So `File-Length` has the size before compression.
 */
export async function sendWhole(reply: FastifyReply, name: string, csv: Readable): Promise<FastifyReply> {
  const gzipped = /\bgzip\b/.test(String(reply.request.headers['accept-encoding']));
  const file = await openScratchFile();
  reply.raw.once('close', () => csv.destroy());
  let bytes = 0;
  try {
    await pipeline(
      csv,
      async function* (chunks) {
        for await (const chunk of chunks) {
          bytes += Buffer.byteLength(chunk);
          yield chunk;
        }
      },
      gzipped ? createGzip({ level: 4 }) : new PassThrough(),
      async (chunks) => {
        for await (const chunk of chunks) await file.appendFile(chunk);
      },
    );
  } catch (error) {
    await file.close();
    throw error;
  }
  return reply
    .type('text/csv; charset=utf-8')
    .headers({
      'content-disposition': `attachment; filename="${name}"`,
      'content-length': (await file.stat()).size,
      'file-length': bytes,
      ...(gzipped && { 'content-encoding': 'gzip' }),
    })
    .send(file.createReadStream({ start: 0 }));
}
