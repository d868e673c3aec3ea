import { type Refusal, REFUSAL_STATUS } from '@employee-records/core';
import { problem } from '@employee-records/core/replies';
import axios, { type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { config } from '../config';
import type { Result } from './failure';
import { isIdle } from './device/activity';
import { reportReachable } from './device/reachability';

const TIMEOUT_MS = 15_000;

export interface Call<Data> {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
  idempotencyKey?: string;
  /** The `ETag` of the copy already held. */
  ifNoneMatch?: string;
  timeoutMs?: number;
  /** Reads a successful reply, and throws if it is not ours. */
  read(reply: { status: number; text: string; etag?: string; fileLength?: string }): Data;
}

export const json =
  <Data>(schema: ZodType<Data>): Call<Data>['read'] =>
  ({ text }) =>
    schema.parse(JSON.parse(text));

/** A Wi-Fi login page answers 200, so only a 204 counts as done. */
export const noContent: Call<null>['read'] = ({ status }) => {
  if (status !== 204) throw new Error('Expected no content');
  return null;
};

export type Tagged<Data> = { value: Data; etag?: string };

/** The same read, which downloads nothing while the copy held is still good. */
export const unlessUnchanged = <Data>(call: Call<Data>, held?: Tagged<Data>): Call<Tagged<Data>> => ({
  ...call,
  ifNoneMatch: held?.etag,
  read: (reply) => (held && reply.status === 304 ? held : { value: call.read(reply), etag: reply.etag }),
});

const client = axios.create({ baseURL: config.apiUrl, responseType: 'text', validateStatus: null });

let clockOffset = 0;

/** A moment by the server's clock. A phone's own may be set to anything, and these times go on paper. */
export const serverTime = (deviceTime = Date.now()): string =>
  new Date(deviceTime + clockOffset).toISOString();

function interpret<Data>(
  { status, data: text, headers }: AxiosResponse<string>,
  read: Call<Data>['read'],
): Result<Data> {
  // 511 is a Wi-Fi login page saying what it is.
  if (status >= 500 && status !== 511) return { error: { kind: 'server' } };
  try {
    if (status < 300 || status === 304)
      return { data: read({ status, text, etag: headers.etag, fileLength: headers['file-length'] }) };
    const refusal = problem.parse(JSON.parse(text));
    if (!(refusal.code in REFUSAL_STATUS)) return { error: { kind: 'server' } };
    return { error: { kind: 'refused', refusal: refusal as unknown as Refusal } };
  } catch {
    return { error: { kind: 'unreadable' } };
  }
}

/** Never throws: every way a call can go wrong is a `Failure`. */
export async function send<Data>(
  { read, idempotencyKey, ifNoneMatch, timeoutMs = TIMEOUT_MS, ...request }: Call<Data>,
  accessToken?: string,
): Promise<Result<Data>> {
  const headers = {
    Authorization: accessToken && `Bearer ${accessToken}`,
    'Idempotency-Key': idempotencyKey,
    'If-None-Match': ifNoneMatch,
    // Such a call does not keep a shared computer's session alive.
    'X-Background': isIdle() ? '1' : undefined,
  };
  // Android reports its own timeout as a dropped line, so the time is kept here.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  let response: AxiosResponse<string>;
  try {
    response = await client.request({ ...request, headers, signal: deadline.signal });
  } catch {
    if (deadline.signal.aborted) return { error: { kind: 'timeout' } };
    reportReachable(false);
    return { error: { kind: 'offline' } };
  } finally {
    clearTimeout(timer);
  }
  reportReachable(true);
  const result = interpret(response, read);
  const answeredAt = Date.parse(response.headers.date);
  if (answeredAt && !result.error) clockOffset = answeredAt - Date.now();
  return result;
}

/** Any answer at all marks the server as reachable. */
export const probeServer = () => send({ url: '/health', read: () => null });
