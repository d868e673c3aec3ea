import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const network = createSlice({
  name: 'network',
  // `online` is whether the server can be reached, and `connected` whether the device has any network.
  initialState: { online: true, connected: true },
  reducers: {
    reachable(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    connected(state, { payload }: PayloadAction<boolean>) {
      state.connected = payload;
      state.online &&= payload;
    },
  },
});
