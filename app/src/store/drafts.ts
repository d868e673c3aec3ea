import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { storedWrite } from '../services/records';

const attempt = z.object({
  write: storedWrite,
  key: z.string(),
  startedAt: z.number(),
  /** Still true at the next start if the app was killed before a reply came. */
  sending: z.boolean(),
});

const formValues = z.record(z.string(), z.union([z.string(), z.boolean()]));

/** Both are keyed by slot: `leave` or `tour` for a new application, else the application's id. */
export const storedDrafts = z.object({
  forms: z.record(z.string(), formValues),
  /** Writes whose outcome is not known. */
  attempts: z.record(z.string(), attempt),
});

export type Attempt = z.infer<typeof attempt>;
export type FormValues = z.infer<typeof formValues>;
export type Drafts = z.infer<typeof storedDrafts>;

function without<Value>(record: Record<string, Value>, slot: string): Record<string, Value> {
  const { [slot]: removed, ...rest } = record;
  return rest;
}

export const drafts = createSlice({
  name: 'drafts',
  initialState: { forms: {}, attempts: {} } as Drafts,
  reducers: {
    restored: (_, { payload }: PayloadAction<Drafts>) => payload,
    edited(state, { payload: { slot, values } }: PayloadAction<{ slot: string; values: FormValues }>) {
      state.forms[slot] = values;
    },
    attempted(state, { payload: { slot, attempt } }: PayloadAction<{ slot: string; attempt: Attempt }>) {
      state.attempts[slot] = attempt;
    },
    settled(state, { payload: slot }: PayloadAction<string>) {
      state.attempts = without(state.attempts, slot);
    },
    discarded: ({ forms, attempts }, { payload: slot }: PayloadAction<string>) => ({
      forms: without(forms, slot),
      attempts: without(attempts, slot),
    }),
  },
});
