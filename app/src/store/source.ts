import type { Change } from '@employee-records/core';
import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import type { Failure } from '../services/failure';
import { serverTime } from '../services/http';
import type { State, Thunk } from '.';
import { useAppDispatch, useAppSelector } from './hooks';
import type { Depth } from './sync/rounds';

/** Something a screen shows. `data` is the last good reply, whatever has failed since. */
export interface Source<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  fetching: boolean;
  /** When the server last gave or confirmed this data. */
  checkedAt: string | undefined;
  refresh(): Promise<unknown>;
}

export type Refresh = Thunk<Promise<Failure | undefined>>;

/** Records that are kept for reading offline, and fetched again only when there is news of them. */
export interface Topic {
  name: string;
  isTouchedBy(change: Change): boolean;
  /** Fetches what is missing, or everything if `stale`. `recheck` asks after what changes without news. */
  refresh(need: { stale: boolean; recheck: boolean }): Refresh;
}

type QueryError = { error?: Failure | SerializedError };
type QueryState = QueryError & { currentData?: unknown; isFetching: boolean; fulfilledTimeStamp?: number };

interface Endpoint<Arg> {
  initiate(arg: Arg, options: { subscribe: false; forceRefetch?: boolean }): Thunk<Promise<QueryError>>;
  select(arg: NoInfer<Arg>): (state: State) => { isLoading: boolean; isError: boolean };
}

const failureOf = ({ error }: QueryError): Failure | undefined =>
  error && ('kind' in error ? error : { kind: 'server' });

/** Fetches an entry that is `stale`, missing or failed. */
export const load =
  <Arg>(endpoint: Endpoint<Arg>, arg: NoInfer<Arg>, stale = true): Refresh =>
  async (dispatch, getState) => {
    const entry = () => endpoint.select(arg)(getState());
    // A fetch already under way may have left before the news, so it is waited out, not shared.
    if (entry().isLoading) await dispatch(endpoint.initiate(arg, { subscribe: false }));
    const forceRefetch = stale || entry().isError;
    return failureOf(await dispatch(endpoint.initiate(arg, { subscribe: false, forceRefetch })));
  };

export const synchronise =
  (depth: Depth, stale?: Topic): Thunk<Promise<void>> =>
  async (_, __, { activeSession }) =>
    activeSession?.sync(depth, stale);

export const syncRecords = synchronise('records');
const syncEverything = synchronise('everything');

/**
 * Refreshes when a screen opens, and is true once that has ended. It waits until the cached copy is on
 * screen, because starting a fetch redraws every screen that shows the same data.
 */
export function useSyncOnOpening(refresh: Thunk<Promise<unknown>> = syncRecords): boolean {
  const dispatch = useAppDispatch();
  const [refreshed, setRefreshed] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => void dispatch(refresh).then(() => setRefreshed(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [dispatch, refresh]);
  return refreshed;
}

/** A live read, which is as old as its reply. */
export function sourceOf<Query extends QueryState>(
  query: Query & { refetch(): PromiseLike<unknown> },
): Source<Query['currentData']> {
  const { currentData: data, isFetching: fetching, fulfilledTimeStamp: time } = query;
  return {
    data,
    failure: fetching ? undefined : failureOf(query),
    fetching,
    checkedAt: time && data !== undefined ? serverTime(time) : undefined,
    refresh: async () => query.refetch(),
  };
}

/** A kept read, which is as old as the last check of its endpoint or topic. */
export function useKeptSource<Query extends QueryState>(
  query: Query,
  { name }: { name: string },
  refresh: Thunk<Promise<unknown>> = syncEverything,
) {
  const dispatch = useAppDispatch();
  const checkedAt = useAppSelector((state) => state.sync.checkedAt[name]);
  const source = sourceOf<Query>({ ...query, refetch: () => dispatch(refresh) });
  return { ...source, checkedAt: source.data === undefined ? undefined : checkedAt };
}

/** A topic's records. They may be out of date for as long as the news cannot be had. */
export function useTopicSource<Query extends QueryState>(query: Query, topic: Topic, checked = true) {
  const error = useAppSelector((state) => query.error ?? state.sync.failure);
  return useKeptSource<Query>(
    { ...query, error, isFetching: query.isFetching || !checked },
    topic,
    synchronise('everything', topic),
  );
}
