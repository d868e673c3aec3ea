import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How many writes have gone through for each slot, so that a screen notices one that it did not start. */
export const completions = createSlice({
  name: 'completions',
  initialState: {} as Record<string, number>,
  reducers: {
    counted(state, { payload: slot }: PayloadAction<string>) {
      state[slot] = (state[slot] ?? 0) + 1;
    },
  },
});
