import { useEffect } from 'react';
import { type BookEntry, wholeBook } from '../../services/serviceBook';
import { api, revalidating } from '../api';
import { useAppDispatch } from '../hooks';
import { load, type Refresh, type Source, useKeptSource, useSyncOnOpening } from '../source';

export type { BookEntry, Detail } from '../../services/serviceBook';

export const { book } = api.injectEndpoints({
  endpoints: (build) => ({ book: build.query({ queryFn: revalidating(wholeBook) }) }),
}).endpoints;

const loadBook =
  (stale: boolean): Refresh =>
  async (dispatch, _, { activeSession }) => {
    await activeSession?.persistence.restoreLate();
    return dispatch(load(book, undefined, stale));
  };

export const checkBook = loadBook(true);
const openBook = loadBook(false);

/** Makes up for a failed download. One that timed out is left, or a slow line would fetch it without end. */
export const retryBook: Refresh = async (dispatch, getState) => {
  const { error } = book.select(undefined)(getState());
  return error && 'kind' in error && error.kind !== 'timeout' ? dispatch(openBook) : undefined;
};

export const useBookCheckOnOpening = () => useSyncOnOpening(checkBook);

export function useBook(): Source<BookEntry[]> {
  const query = book.useQueryState(undefined);
  const dispatch = useAppDispatch();
  const { isUninitialized } = query;
  useEffect(() => void (isUninitialized && dispatch(openBook)), [dispatch, isUninitialized]);
  const isFetching = query.isFetching || isUninitialized;
  const source = useKeptSource({ ...query, isFetching }, book, checkBook);
  return { ...source, data: source.data?.value };
}
