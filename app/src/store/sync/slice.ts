import type { IsoDate } from '@employee-records/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import { me } from '../session/profile';

export interface SyncState {
  /** How far the change feed has been read. */
  cursor?: string;
  /** The server's date. The device's clock is never asked. */
  today?: IsoDate;
  /** When the profile last came from the server, for the offline banner. */
  fetchedAt?: string;
  /** By topic: nothing is known to have changed since it was fetched. */
  current: Record<string, boolean>;
  /** Why the news could not be had at the last try. */
  failure?: Failure;
}

export const sync = createSlice({
  name: 'sync',
  initialState: { current: {} } as SyncState,
  reducers: {
    restored: (_, { payload }: PayloadAction<SyncState>) => ({ ...payload, current: {}, failure: undefined }),
    advanced(state, { payload: { current, ...rest } }: PayloadAction<SyncState>) {
      Object.assign(state, rest);
      Object.assign(state.current, current);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(me.matchFulfilled, (state, { payload, meta }) => {
      state.today = payload.today;
      state.fetchedAt = new Date(meta.fulfilledTimeStamp).toISOString();
    }),
});
