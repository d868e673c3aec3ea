import type { Change } from '@employee-records/core';
import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import type { Failure } from '../services/failure';
import type { State, Thunk } from '.';
import { useAppDispatch, useAppSelector } from './hooks';
import type { Depth } from './sync/rounds';

/** Something a screen shows. `data` is the last good reply, whatever has failed since. */
export interface Source<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  fetching: boolean;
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
type QueryState = QueryError & { currentData?: unknown; isFetching: boolean };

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
  (depth: Depth): Thunk<Promise<void>> =>
  async (_, __, { activeSession }) =>
    activeSession?.sync(depth);

const syncEverything = synchronise('everything');

/**
 * Refreshes when a screen opens, and is true once that has ended. It waits until the cached copy is on
 * screen, because starting a fetch redraws every screen that shows the same data.
 */
export function useSyncOnOpening(refresh: Thunk<Promise<unknown>> = syncEverything): boolean {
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

export function useSource<Query extends QueryState>(
  query: Query,
  refresh: Thunk<Promise<unknown>> = syncEverything,
): Source<Query['currentData']> {
  const dispatch = useAppDispatch();
  return {
    data: query.currentData,
    failure: query.isFetching ? undefined : failureOf(query),
    fetching: query.isFetching,
    refresh: () => dispatch(refresh),
  };
}

/** A topic's records, checked when their screen opens. They are in doubt for as long as the news is. */
export function useTopicSource<Query extends QueryState>(query: Query) {
  const checked = useSyncOnOpening();
  const error = useAppSelector((state) => query.error ?? state.sync.failure);
  return useSource<Query>({ ...query, error, isFetching: query.isFetching || !checked });
}
