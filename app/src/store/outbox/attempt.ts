import * as z from 'zod';
import { formValues } from '../drafts/slice';
import { storedWrite } from './write';

/** All the tries at one thing share a key, so the server carries out at most one. `write` is the latest. */
const tries = z.object({ write: storedWrite, key: z.string() });

/** While no try is known to have gone through. */
const open = tries.extend({
  startedAt: z.number(),
  /** The form as it stood at the latest try. */
  typed: formValues.optional(),
  /** The tries were not all alike. */
  revised: z.boolean().optional(),
  /** The feed has told of an application made under this key. */
  inFeed: z.boolean().optional(),
});

const attempt = z.discriminatedUnion('state', [
  /** Still so at the next start if the app was killed before a reply came. */
  open.extend({ state: z.literal('sending') }),
  /** No reply came, so nobody knows whether it went through. */
  open.extend({ state: z.literal('unconfirmed') }),
  /** The latest try was refused. The key is kept, since an earlier try may yet arrive. */
  open.extend({ state: z.literal('refused') }),
  /** A try went through, and the person has since made edits that did not. They are asked about those. */
  tries.extend({ state: z.literal('overtaken') }),
]);

export type Attempt = z.infer<typeof attempt>;
export type OpenAttempt = Exclude<Attempt, { state: 'overtaken' }>;

/** The person still has something to learn or to decide about it. */
export type UnsettledAttempt = Exclude<Attempt, { state: 'refused' }>;
export const isUnsettled = (held: Attempt | undefined): held is UnsettledAttempt =>
  held !== undefined && held.state !== 'refused';

const STATE_AFTER = { none: 'unconfirmed', refused: 'refused', earlier: 'overtaken' } as const;

/** Releases 0.1.0 and 0.2.0 stored `sending` and `answer` in place of a state. */
const attemptWithFlags = open
  .extend({ sending: z.boolean(), answer: z.enum(['refused', 'earlier']).optional() })
  .transform(({ sending, answer, ...rest }): Attempt => {
    return { ...rest, state: sending ? 'sending' : STATE_AFTER[answer ?? 'none'] };
  });

/** By the slot of their draft. */
export const storedAttempts = z.record(z.string(), attempt.or(attemptWithFlags));
export type Attempts = Record<string, Attempt>;
