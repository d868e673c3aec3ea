import type { Application } from '@employee-records/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { Result } from '../../services/failure';
import { drafts, without } from '../drafts';
import { slotOf, storedWrite, type Write } from './write';

const attempt = z.object({
  write: storedWrite,
  key: z.string(),
  startedAt: z.number(),
  /** Still true at the next start if the app was killed before a reply came. */
  sending: z.boolean(),
});
export type Attempt = z.infer<typeof attempt>;

/** Writes whose outcome is not known, by the slot of their draft. */
export const storedAttempts = z.record(z.string(), attempt);
type Attempts = z.infer<typeof storedAttempts>;

export type WriteEnd = { write: Write; result: Result<Application | null>; edited: boolean };
export const writeEnded = createAction<WriteEnd>('outbox/writeEnded');

export const outbox = createSlice({
  name: 'outbox',
  initialState: {} as Attempts,
  reducers: {
    restored: (_, { payload }: PayloadAction<Attempts>) => payload,
    attempted: (state, { payload }: PayloadAction<Attempt>) => ({
      ...state,
      [slotOf(payload.write)]: payload,
    }),
    settled: without<Attempt>,
  },
  extraReducers: (builder) => builder.addCase(drafts.actions.discarded, without),
});
