import type { Change, IsoDate } from '@employee-records/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import type { Meta } from '../api';
import { pendingTopics } from '../approvals';
import { balances } from '../balances';
import { book } from '../service-book';
import { me } from '../session/profile';

export interface SyncState {
  /** How far the change feed has been read. */
  cursor?: string;
  /** The server's date. The device's clock is never asked. */
  today?: IsoDate;
  /** Stands for the personnel data that the topics were fetched under. */
  personnelTag?: string;
  /** The same for the applicants' balances, which only the pending lists show. */
  applicantsTag?: string;
  /** By topic: nothing is known to have changed since it was fetched. */
  current: Record<string, boolean>;
  /** By endpoint or topic: when the server last gave or confirmed it. */
  checkedAt: Record<string, string | undefined>;
  /** What the latest alerts were about, newest first. */
  news: Change[];
  /** Why the news could not be had at the last try. */
  failure?: Failure;
}

type FeedRead = { cursor: string; today: IsoDate; touched: string[]; news: Change[] };

const EARLIER_NEWS_KEPT = 20;
const initialState: SyncState = { current: {}, checkedAt: {}, news: [] };

export const sync = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    restored: (_, { payload }: PayloadAction<Partial<SyncState>>) => ({
      ...initialState,
      ...payload,
      failure: undefined,
    }),
    feedRead(state, { payload: { cursor, today, touched, news } }: PayloadAction<FeedRead>) {
      Object.assign(state, { cursor, today });
      for (const topic of touched) state.current[topic] = false;
      if (news.length > 0) state.news = [...news, ...state.news.slice(0, EARLIER_NEWS_KEPT)];
    },
    roundEnded(
      state,
      { payload: { refreshed, failure } }: PayloadAction<{ refreshed: string[]; failure?: Failure }>,
    ) {
      state.failure = failure;
      for (const topic of refreshed) {
        state.current[topic] = true;
        // The feed and the profile's tag vouch for a topic, so it is as fresh as they are.
        if (!failure) state.checkedAt[topic] = state.checkedAt[me.name];
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(me.matchFulfilled, (state, { payload: { today, personnelTag, applicantsTag } }) => {
        if (personnelTag !== state.personnelTag) state.current = {};
        if (applicantsTag !== state.applicantsTag)
          for (const { name } of pendingTopics) state.current[name] = false;
        Object.assign(state, { today, personnelTag, applicantsTag });
      })
      .addMatcher(
        isAnyOf(me.matchFulfilled, balances.matchFulfilled, book.matchFulfilled),
        (state, { meta }) => {
          state.checkedAt[meta.arg.endpointName] = (meta.baseQueryMeta as Meta).at;
        },
      ),
});
