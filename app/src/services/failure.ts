import type { Refusal } from '@employee-records/core';

/** Why a call gave no result. Only `refused` is the server's own word that nothing was done. */
export type Failure =
  | { kind: 'offline' | 'timeout' | 'server' | 'unreadable' | 'storage' | 'blocked' }
  | { kind: 'refused'; refusal: Refusal };

export type Result<Data> = { data: Data; error?: undefined } | { data?: undefined; error: Failure };

export const refusalIn = (failure: Failure | undefined): Refusal | undefined =>
  failure?.kind === 'refused' ? failure.refusal : undefined;

/** A read of something that is not there, as from a stale or mistyped address. Trying again cannot help. */
export function isMissing(failure: Failure | undefined): boolean {
  const code = refusalIn(failure)?.code;
  return code === 'not-found' || code === 'invalid';
}

export const sessionExpired: Result<never> = {
  error: { kind: 'refused', refusal: { code: 'session-expired' } },
};
