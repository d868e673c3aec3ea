import type { Application, Change } from '@employee-records/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import { drafts, without } from '../drafts/slice';
import type { Attempt, Attempts, OpenAttempt } from './attempt';
import { slotOf, type Write } from './write';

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

type Stop = { slot: string; state: 'unconfirmed' | 'refused' };

export const outbox = createSlice({
  name: 'outbox',
  initialState: {} as Attempts,
  reducers: {
    restored: (_, { payload }: PayloadAction<Attempts>) => payload,
    attempted(attempts, { payload }: PayloadAction<OpenAttempt>) {
      attempts[slotOf(payload.write)] = payload;
    },
    stopped(attempts, { payload: { slot, state } }: PayloadAction<Stop>) {
      const held = attempts[slot];
      if (held && held.state !== 'overtaken') held.state = state;
    },
    overtaken(attempts, { payload: slot }: PayloadAction<string>) {
      const held = attempts[slot];
      if (held) attempts[slot] = { state: 'overtaken', write: held.write, key: held.key };
    },
    feedRead(attempts, { payload: changes }: PayloadAction<Change[]>) {
      for (const held of Object.values(attempts)) {
        // Another tab may be the one that is sending, and storing this would write over the outcome that it learns.
        if (held.state === 'sending' || held.state === 'overtaken') continue;
        if (changes.some(({ requestKey }) => requestKey === held.key)) held.inFeed = true;
      }
    },
    settled: without<Attempt>,
  },
  extraReducers: (builder) => builder.addCase(drafts.actions.discarded, without),
});
