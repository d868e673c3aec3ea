import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import type { Failure } from '../services/failure';
import { serverTime } from '../services/http';
import type { Thunk } from '.';
import type { Depth } from './activeSession';
import { useAppDispatch } from './hooks';

/** Something a screen shows. `data` is the last good reply, whatever has failed since. */
export interface Source<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  fetching: boolean;
  /** When the server last gave or confirmed this data. */
  checkedAt: string | undefined;
  refresh(): Promise<unknown>;
}

export type QueryError = { error?: Failure | SerializedError };
type QueryState = QueryError & { currentData?: unknown; isFetching: boolean; fulfilledTimeStamp?: number };

const UNEXPECTED: Failure = { kind: 'server' };

export const failureOf = ({ error }: QueryError): Failure | undefined =>
  error && ('kind' in error ? error : UNEXPECTED);

export const synchronise =
  (depth: Depth): Thunk<Promise<void>> =>
  async (_, __, { activeSession }) =>
    activeSession?.sync(depth);

export const syncRecords = synchronise('records');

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
