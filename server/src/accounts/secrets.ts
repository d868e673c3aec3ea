import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { hash, verify } from '@node-rs/argon2';
import { withLatinDigits } from '@employee-records/core';
import { Refused } from '../refused.js';

export const randomToken = (): string => randomBytes(24).toString('base64url');

/** Tokens are long and random, so a fast hash is enough to make a stored one useless. */
export const hashToken = (token: string): Buffer => digest('sha256', token, 'buffer');

/** No 0, O, 1, I, L, 5 or S, which are misread on paper. */
const CODE_ALPHABET = '2346789ABCDEFGHJKMNPQRTUVWXYZ';
const CODE_LENGTH = 10;

export const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const LONGEST_QUEUE = 100;

/**
 * Hashes take turns, and while others wait each is followed by a rest of its own length. So a burst of sign-ins
 * takes at most half a core in each process, and leaves the remainder for other calls.
 */
function hashQueue() {
  let queued = 0;
  let lastInQueue: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (queued >= LONGEST_QUEUE) throw new Refused({ code: 'slow-down', retryAfterSeconds: 5 });
    queued++;
    const started = lastInQueue.then(() => performance.now());
    const result = started.then(work);
    const rest = async () => --queued > 0 && setTimeout(performance.now() - (await started));
    lastInQueue = result.then(rest, rest);
    return result;
  };
}

/** Argon2id, the library's default, at a cost in KiB and passes. */
function secretKind(memoryCost: number, timeCost: number, tidy: (typed: string) => string) {
  const hashOf = (secret: string) => hash(tidy(secret), { memoryCost, timeCost, parallelism: 1 });
  // Its own queue, so that a flood of wrong passwords does not hold up a one-time code.
  const inTurn = hashQueue();
  return {
    hashOf,
    /** Takes as long when nothing is stored, so that the time does not tell who has an account. */
    matches: (stored: string | null, secret: string): Promise<boolean> =>
      inTurn(() => (stored === null ? hashOf(secret).then(() => false) : verify(stored, tidy(secret)))),
  };
}

/** Normalised, because keyboards compose the same Devanagari letters differently. */
export const passwords = secretKind(19_456, 2, (typed) => typed.normalize('NFKC'));

/** A code is random and lasts a week, so a light hash protects it, and a state's codes take minutes to make. */
export const oneTimeCodes = secretKind(1024, 1, (typed) =>
  withLatinDigits(typed).replace(/[\s-]/g, '').toUpperCase(),
);
