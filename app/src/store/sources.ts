import { type Application, type Approval, type Kind, type Status, STATUSES } from '@employee-records/core';
import type { SerializedError } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Failure } from '../services/failure';
import { useAppDispatch, useOnline, useAppSelector } from './hooks';
import { queries, type QueryName } from './queries';
import { fetchMoreApprovals, refreshStanding, reload } from './refresh';
import type { Thunk } from './types';
import { useFreshOnOpening } from './useFreshOnOpening';

/** Something a screen shows. `data` is the last good reply, whatever has failed since. */
export interface Source<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  fetching: boolean;
  refresh(): Promise<unknown>;
}

interface QueryState<Data> {
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
}

function useSource<Data>(
  { currentData, error, isFetching }: QueryState<Data>,
  refresh: Thunk<Promise<void>>,
): Source<Data> {
  const dispatch = useAppDispatch();
  const failure: Failure | undefined = error && ('kind' in error ? error : { kind: 'server' });
  return {
    data: currentData,
    failure: isFetching ? undefined : failure,
    fetching: isFetching,
    refresh: () => dispatch(refresh),
  };
}

/** A source that is fetched again whenever its screen opens. */
function useFreshSource<Data>(query: QueryState<Data>, name: QueryName, arg: unknown): Source<Data> {
  const refresh = reload(name, arg);
  const fresh = useFreshOnOpening(refresh, JSON.stringify(arg));
  return useSource({ ...query, isFetching: query.isFetching || !fresh }, refresh);
}

const { endpoints } = queries;

export const useMe = () => useSource(endpoints.me.useQuery(undefined), reload('me'));
export const useBalances = () => useSource(endpoints.balances.useQuery(undefined), refreshStanding);
export const useBook = () => useSource(endpoints.book.useQuery(undefined), reload('book'));

export const useLedger = (arg: { type: string; year: number }) =>
  useFreshSource(endpoints.ledger.useQueryState(arg), 'ledger', arg);

export const useApplications = (kind: Kind) =>
  useFreshSource(endpoints.applications.useQueryState(kind), 'applications', kind);

/** Fetches the profile and the balances again when a screen that acts on them opens. */
export function useFreshStanding(): void {
  useFreshOnOpening(refreshStanding);
}

/** `null` once it is known to be deleted. */
export function useApplication(kind: Kind, id: string): Source<Application | null> {
  const list = useApplications(kind);
  const online = useOnline();
  const listIsCurrent = list.data !== undefined && online && !list.fetching && !list.failure;
  return {
    ...list,
    data: list.data?.find((application) => application.id === id) ?? (listIsCurrent ? null : undefined),
  };
}

/** `more` stands for the next page, while there is one. */
export function useApprovals(arg: {
  kind: Kind;
  status: Status;
}): Source<Approval[]> & { more?: Source<never> } {
  const query = endpoints.approvals.useInfiniteQueryState(arg);
  const source = useFreshSource(query, 'approvals', arg);
  const data = useMemo(() => source.data?.pages.flatMap(({ items }) => items), [source.data]);
  const dispatch = useAppDispatch();
  const more = { ...source, data: undefined, refresh: () => dispatch(fetchMoreApprovals(arg)) };
  return { ...source, data, more: data && query.hasNextPage ? more : undefined };
}

/** Shows the copy from the lists until a fresh one arrives. `null` when it is no longer there to review. */
export function useReview(kind: Kind, id: string): Source<Approval | null> {
  const arg = { kind, id };
  const fresh = useSource(
    endpoints.review.useQuery(arg, { refetchOnMountOrArgChange: true }),
    reload('review', arg),
  );
  const listed = useAppSelector((state) =>
    STATUSES.flatMap((status) => endpoints.approvals.select({ kind, status })(state).data?.pages ?? [])
      .flatMap(({ items }) => items.filter(({ application }) => application.id === id))
      .sort((a, b) => b.application.version - a.application.version)
      .at(0),
  );
  return { ...fresh, data: fresh.data === undefined ? listed : fresh.data };
}
