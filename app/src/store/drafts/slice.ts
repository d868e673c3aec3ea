import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

export const formValues = z.record(z.string(), z.union([z.string(), z.boolean()]));
export type FormValues = z.infer<typeof formValues>;

/** What is typed, by slot: `leave` or `tour` for a new application, else the id of what it is about. */
export const storedForms = z.record(z.string(), formValues);
type Forms = z.infer<typeof storedForms>;

export function without<Value>(slots: Record<string, Value>, { payload: slot }: PayloadAction<string>) {
  const { [slot]: removed, ...rest } = slots;
  return rest;
}

export const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Forms,
  reducers: {
    restored: (_, { payload }: PayloadAction<Forms>) => payload,
    edited(state, { payload: { slot, values } }: PayloadAction<{ slot: string; values: FormValues }>) {
      state[slot] = values;
    },
    discarded: without<FormValues>,
  },
});
