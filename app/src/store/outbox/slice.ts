import type { Application, Change } from '@employee-records/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { Failure } from '../../services/failure';
import { drafts, formValues, without } from '../drafts';
import { slotOf, storedWrite, type Write } from './write';

/** All the tries at one thing. They share a key, so the server carries out at most one of them. */
const attempt = z.object({
  /** The latest try. */
  write: storedWrite,
  key: z.string(),
  startedAt: z.number(),
  /** Still true at the next start if the app was killed before a reply came. */
  sending: z.boolean(),
  /** The form as it stood at the latest try. */
  typed: formValues.optional(),
  /** The tries were not all alike. */
  revised: z.boolean().optional(),
  /** The feed has told of an application made under this key. */
  inFeed: z.boolean().optional(),
  /**
   * Absent while nobody knows. After `refused` the key is kept, since an earlier try may yet arrive.
   * After `earlier` the person has edits that were not carried out, and is asked about them.
   */
  answer: z.enum(['refused', 'earlier']).optional(),
});
export type Attempt = z.infer<typeof attempt>;

/** The person still has something to learn or to decide about it. */
export const isUnsettled = (held: Attempt | undefined): boolean =>
  held !== undefined && held.answer !== 'refused';

/** By the slot of their draft. */
export const storedAttempts = z.record(z.string(), attempt);
type Attempts = z.infer<typeof storedAttempts>;

/** An `application` is as it now stands, or `null` once it is gone. */
export type Outcome =
  /** What is on the screen went through. The application is absent if its present state could not be had. */
  | { kind: 'done'; application?: Application | null }
  /** A try went through, but the screen has been edited since. */
  | { kind: 'earlier'; application?: Application | null }
  | { kind: 'refused' | 'unconfirmed'; failure: Failure };

/** `watched` is false once the person has left the screen that would show a failure. */
export type WriteEnd = { write: Write; outcome: Outcome; watched: boolean };
export const writeEnded = createAction<WriteEnd>('outbox/writeEnded');

export const outbox = createSlice({
  name: 'outbox',
  initialState: {} as Attempts,
  reducers: {
    restored: (_, { payload }: PayloadAction<Attempts>) => payload,
    attempted(state, { payload }: PayloadAction<Attempt>) {
      state[slotOf(payload.write)] = payload;
    },
    stopped(
      state,
      { payload: { slot, answer } }: PayloadAction<{ slot: string; answer?: Attempt['answer'] }>,
    ) {
      if (state[slot]) Object.assign(state[slot], { answer, sending: false });
    },
    feedRead(state, { payload: changes }: PayloadAction<Change[]>) {
      for (const held of Object.values(state)) {
        if (changes.some(({ requestKey }) => requestKey === held.key)) held.inFeed = true;
      }
    },
    settled: without<Attempt>,
  },
  extraReducers: (builder) => builder.addCase(drafts.actions.discarded, without),
});
