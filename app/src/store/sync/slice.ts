import type { Change, IsoDate } from '@employee-records/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import { me } from '../session/me';

export interface SyncState {
  /** How far the change feed has been read. */
  cursor?: string;
  /** The server's date. The device's clock is never asked. */
  today?: IsoDate;
  /** How often the feed has started afresh, after which it vouches for nothing fetched before. */
  resets: number;
  /** By topic: how often it has been outdated. */
  touches: Record<string, number>;
  /** By topic: its stamp when it was last fetched. */
  stamps: Record<string, string | undefined>;
  /** By topic: when the server last gave or confirmed it. */
  checkedAt: Record<string, string | undefined>;
  /** What the latest alerts were about, newest first. */
  news: Change[];
  /** A round has ended since the app started. */
  synced: boolean;
  /** Why the news could not be had at the last try. */
  failure?: Failure;
}

type FeedRead = {
  cursor: string;
  today: IsoDate;
  reset: boolean;
  touched: string[];
  changes: Change[];
  news: Change[];
};

const EARLIER_NEWS_KEPT = 20;
const initialState: SyncState = {
  resets: 0,
  touches: {},
  stamps: {},
  checkedAt: {},
  news: [],
  synced: false,
};

const overtakes = (change: Change, told: Change) =>
  change.application.id === told.application.id && change.event !== told.event;

function touch({ touches }: SyncState, names: string[]) {
  for (const name of names) touches[name] = (touches[name] ?? 0) + 1;
}

export const sync = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    restored: (_, { payload }: PayloadAction<Partial<SyncState>>) => ({
      ...initialState,
      ...payload,
      synced: false,
      failure: undefined,
    }),
    feedRead(state, { payload }: PayloadAction<FeedRead>) {
      const { cursor, today, reset, touched, changes, news } = payload;
      Object.assign(state, { cursor, today });
      if (reset) state.resets++;
      touch(state, touched);
      if (changes.length === 0) return;
      const standing = state.news.filter((told) => !changes.some((change) => overtakes(change, told)));
      state.news = [...news, ...standing.slice(0, EARLIER_NEWS_KEPT)];
    },
    outdated: (state, { payload: names }: PayloadAction<string[]>) => touch(state, names),
    fetched(state, { payload }: PayloadAction<{ name: string; stamp?: string; at: string }>) {
      state.stamps[payload.name] = payload.stamp;
      state.checkedAt[payload.name] = payload.at;
    },
    vouchedFor({ checkedAt }, { payload: { names, at } }: PayloadAction<{ names: string[]; at: string }>) {
      for (const name of names) checkedAt[name] = at;
    },
    roundEnded(state, { payload: failure }: PayloadAction<Failure | undefined>) {
      Object.assign(state, { failure, synced: true });
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(me.matchFulfilled, (state, { payload }) => {
      state.today = payload.today;
    }),
});
