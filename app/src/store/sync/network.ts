import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const network = createSlice({
  name: 'network',
  initialState: { online: true },
  reducers: {
    reachable(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});
