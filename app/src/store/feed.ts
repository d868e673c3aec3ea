import type { IsoDate } from '@employee-records/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { queries } from './queries';

export interface Feed {
  /** How far the change feed has been read. */
  cursor?: string;
  /** The server's date. The device's clock is never asked. */
  today?: IsoDate;
  /** When the balances last came from the server, for the offline banner. */
  fetchedAt?: string;
}

export const feed = createSlice({
  name: 'feed',
  initialState: {} as Feed,
  reducers: {
    updated: (state, { payload }: PayloadAction<Feed>) => void Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(queries.endpoints.me.matchFulfilled, (state, { payload }) => {
        state.today = payload.today;
      })
      .addMatcher(queries.endpoints.balances.matchFulfilled, (state, { meta }) => {
        state.fetchedAt = new Date(meta.fulfilledTimeStamp).toISOString();
      }),
});
