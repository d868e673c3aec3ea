import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { PassThrough, type Readable } from 'node:stream';
import { prepared, type Transaction } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import type { Context } from '../context.js';
import { MB } from '../personnel/limits.js';
import { Refused } from '../refused.js';
import type { Clerk } from './clerks.js';
import { writePreview } from './preview-sheet.js';

/** One write of a clerk's. Its effects, its log entry and its receipt commit together. */
export interface Desk {
  transaction: Transaction;
  clerk: Clerk;
  now: Date;
  reportProgress(percent: number): void;
}

export interface WriteRequest {
  clerk: Clerk;
  url: string;
  headers: { 'idempotency-key'?: string };
  body: unknown;
  sendPreview?: PreviewSender;
}

/** Answers a request with its preview's lines, in place of the usual reply. */
interface PreviewSender {
  language: 'en' | 'hi';
  send(csv: Readable): Promise<unknown>;
}

declare module 'fastify' {
  interface FastifyRequest {
    sendPreview?: PreviewSender;
  }
}

const keyHashOf = (clerk: Clerk, key: string) => hash('sha256', `name ${clerk.id} ${key}`);

/** A reply may hold one-time codes, so it is sealed with the request's key, of which only a hash is kept. */
function sealedWith(clerk: Clerk, key: string) {
  const secret = hash('sha256', `seal ${clerk.id} ${key}`, 'buffer');
  return {
    seal(reply: unknown): Buffer {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', secret, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(JSON.stringify(reply)),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    open(sealed: Uint8Array): unknown {
      const cipher = createDecipheriv('aes-256-gcm', secret, sealed.subarray(0, 12));
      cipher.setAuthTag(sealed.subarray(-16));
      return JSON.parse(Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]).toString());
    },
  };
}

const storeProgress = prepared(`
  insert into office_progress values ($1, $2, $3)
  on conflict (clerk_id) do update set key_hash = $2, percent = $3`);
const storedProgress = prepared('select percent from office_progress where clerk_id = $1 and key_hash = $2');

export async function readProgress({ database }: Context, clerk: Clerk, key: string) {
  const [row] = await database.query<{ percent: number }>(storedProgress, [clerk.id, keyHashOf(clerk, key)]);
  return row ?? { percent: 0 };
}

declare module '../context.js' {
  interface Cache {
    largeUploads?: Promise<unknown>;
  }
}

/** A large upload holds one of the few connections for long, so each process reads one at a time. */
export function inTurnIfLarge<Reply>(
  { cache = {} }: Context,
  bytes: number,
  work: () => Promise<Reply>,
): Promise<Reply> {
  if (bytes < MB) return work();
  const turn = Promise.allSettled([cache.largeUploads]).then(work);
  cache.largeUploads = turn.then(
    () => undefined,
    () => undefined,
  );
  return turn;
}

/**
 * Runs a write in one transaction. A repeat under the same `Idempotency-Key` does nothing, and gets the first
 * reply again. One that wrote nothing, such as a preview, leaves its key free.
 */
export async function writeOnce<Reply>(
  { database, now }: Context,
  { clerk, url, body, sendPreview, headers: { 'idempotency-key': key } }: WriteRequest,
  work: (desk: Desk) => Promise<Reply>,
  wrote: (reply: Reply) => boolean = () => true,
): Promise<Reply> {
  let reported = 0;
  function reportProgress(percent: number) {
    if (key === undefined || Math.floor(percent) <= reported) return;
    reported = Math.floor(percent);
    // Outside the transaction, so that it is seen at once. The work matters more than word of it.
    database.query(storeProgress, [clerk.id, keyHashOf(clerk, key), reported]).catch(() => undefined);
  }

  let sending: Promise<unknown> | undefined;
  async function previewAsSheet(desk: Desk, { language, send }: PreviewSender): Promise<Reply> {
    const reply = await work(desk);
    const [lines] = await desk.transaction.query<{ exist: boolean }>(
      `select to_regclass('previewed_changes') is not null as exist`,
    );
    if (wrote(reply) || !lines?.exist) throw new Refused({ code: 'malformed' });
    const sheet = new PassThrough();
    sending = send(sheet);
    // Its failure is also that of the writing, or else is met below.
    sending.catch(() => undefined);
    await writePreview(desk.transaction, language, sheet);
    return reply;
  }

  const outcome = await database.transaction(async (transaction) => {
    await transaction.script(`set local lock_timeout = '10s'; set local jit = off`);
    const desk = { transaction, clerk, now: now(), reportProgress };
    if (sendPreview) return previewAsSheet(desk, sendPreview);
    if (key === undefined) return work(desk);

    const keyHash = keyHashOf(clerk, key);
    const requestHash = hash('sha256', JSON.stringify([url, body]));
    const { seal, open } = sealedWith(clerk, key);
    await transaction.query(`select ${lockFor('deskRequest', '$1')}`, [keyHash]);
    const [first] = await transaction.query<{ request_hash: string; sealed_reply: Uint8Array }>(
      'select request_hash, sealed_reply from office_receipts where key_hash = $1',
      [keyHash],
    );
    if (first && first.request_hash !== requestHash) throw new Refused({ code: 'key-reused', first: null });
    if (first) return open(first.sealed_reply) as Reply;

    const reply = await work(desk);
    if (wrote(reply)) {
      const receipt = [keyHash, requestHash, seal(reply), desk.now];
      await transaction.query('insert into office_receipts values ($1, $2, $3, $4)', receipt);
    }
    return reply;
  });
  await sending;
  return outcome;
}

/** The same for work that has no preview of its own. A dry run does it and then undoes it, so its reply is true. */
export function writeUnlessDryRun<Reply>(
  context: Context,
  request: WriteRequest & { body: { dryRun: boolean } },
  work: (desk: Desk) => Promise<Reply>,
): Promise<Reply> {
  const { dryRun } = request.body;
  async function rehearse(desk: Desk): Promise<Reply> {
    await desk.transaction.script('savepoint rehearsal');
    const reply = await work(desk);
    await desk.transaction.script('rollback to rehearsal');
    return reply;
  }
  return writeOnce(context, request, dryRun ? rehearse : work, () => !dryRun);
}
