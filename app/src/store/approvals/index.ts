import {
  type Application,
  type Approval,
  blockedDates,
  type IsoDate,
  type Kind,
  KINDS,
  LIMITS,
  type Page,
  type Status,
  STATUSES,
} from '@employee-records/core';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { getApprovals } from '../../services/approvals';
import type { State, Thunk } from '..';
import { api, everyPage, liveApi } from '../api';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectMe } from '../session/me';
import { type Source, sourceOf, synchronise, useSyncOnOpening } from '../source';
import { keptRead, selectCheckedAt, useKept } from '../topics';

type ApprovalsReply = ReturnType<ReturnType<typeof getApprovals>['read']>;
type ListKey = { kind: Kind; status: Status };

const lists = api.injectEndpoints({
  endpoints: (build) => ({
    approvals: build.infiniteQuery<Page<Approval>, ListKey, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => getApprovals({ ...queryArg, cursor: pageParam ?? undefined }),
    }),
  }),
});
const { approvals } = lists.endpoints;

const live = liveApi.injectEndpoints({
  endpoints: (build) => ({
    /** Has no item when the application is no longer this officer's to see. */
    review: build.query<ApprovalsReply, { kind: Kind; id: string }>({
      query: getApprovals,
      providesTags: ['Approval'],
    }),
    away: build.query<Approval[], IsoDate>({
      queryFn: (on, caller) =>
        everyPage((cursor) => getApprovals({ on, cursor, limit: LIMITS.largestPage }), caller),
      providesTags: ['Approval'],
    }),
  }),
});
const { review, away } = live.endpoints;

export const refreshLiveApprovals = live.util.invalidateTags(['Approval']);

const LISTS = STATUSES.flatMap((status) => KINDS.map((kind) => ({ kind, status })));

const topicOf = (key: ListKey) =>
  keptRead(approvals, key, {
    isTouchedBy({ mine, event, cause, application: { kind, status } }) {
      // Whatever is pending shows balances and overlaps, which any event can move.
      if (mine || key.status === 'pending') return !mine;
      const leftApproved = event === 'cancelled' || cause === 'reassigned';
      return kind === key.kind && (status === key.status || (leftApproved && key.status === 'approved'));
    },
    // Only the pending lists show the applicants' balances.
    restsOn: (state) => key.status === 'pending' && selectMe(state)?.applicantsTag,
  });

/** All of an officer's lists, and any that someone else has opened. */
export const approvalsTopics = (state: State) =>
  LISTS.map(topicOf).filter((topic) => selectMe(state)?.isOfficer || !topic.select(state).isUninitialized);

const pagesOf = (state: State, key: ListKey) => approvals.select(key)(state).data?.pages;
const heldIn = (state: State, keys: readonly ListKey[]) =>
  keys.flatMap((key) => pagesOf(state, key) ?? []).flatMap(({ items }) => items);

export const selectPendingTotal = (state: State, kind: Kind) =>
  pagesOf(state, { kind, status: 'pending' })?.[0]?.total;

export const selectListedApproval = (state: State, id: string) =>
  heldIn(state, LISTS)
    .filter(({ application }) => application.id === id)
    .sort((a, b) => b.application.version - a.application.version)
    .at(0);

export const selectApproval = (state: State, key: { kind: Kind; id: string }) =>
  review.select(key)(state).data?.items[0] ?? selectListedApproval(state, key.id);

/** Shows the server's word on a decision at once. `null` is withdrawn. */
export const updateCachedApproval =
  (kind: Kind, id: string, application: Application | null): Thunk =>
  (dispatch, getState) => {
    dispatch(
      live.util.updateQueryData('review', { kind, id }, (held) => ({
        ...held,
        items: application ? held.items.map((item) => ({ ...item, application })) : [],
      })),
    );
    // One that was forwarded is still pending, but with another officer.
    if (application?.status === 'pending' && application.approverId === selectMe(getState())?.employee.id)
      return;
    dispatch(
      lists.util.updateQueryData('approvals', { kind, status: 'pending' }, ({ pages }) => {
        const isOther = (item: Approval) => item.application.id !== id;
        if (pages.every(({ items }) => items.every(isOther))) return;
        for (const page of pages)
          Object.assign(page, { items: page.items.filter(isOther), total: page.total - 1 });
      }),
    );
  };

/** `more` stands for the next page, while there is one. */
export function useApprovals(key: ListKey): Source<Approval[]> & { more?: Source<never> } {
  const dispatch = useAppDispatch();
  const source = useKept(topicOf(key), useSyncOnOpening());
  const data = useMemo(() => source.data?.pages.flatMap(({ items }) => items), [source.data]);
  async function fetchMore() {
    // While the pages already held are being refreshed, asking for the next would be ignored.
    await dispatch(lists.util.getRunningQueryThunk('approvals', key));
    await dispatch(approvals.initiate(key, { direction: 'forward', subscribe: false }));
  }
  const more = { ...source, data: undefined, refresh: fetchMore };
  return { ...source, data, more: source.data?.pages.at(-1)?.nextCursor ? more : undefined };
}

/** The copy from the held lists stands in, with their age, until the live reply arrives. */
function useHeldMeanwhile<Data>(fresh: Source<Data | undefined>, held: Data | undefined): Source<Data> {
  const checkedAt = useAppSelector((state) =>
    selectCheckedAt(state, topicOf({ kind: 'leave', status: 'pending' })),
  );
  const standsIn = fresh.data === undefined && held !== undefined;
  return { ...fresh, ...(standsIn && { data: held, checkedAt }) };
}

/** `null` when it is no longer there to review, and the live `reply` then says why. */
export function useReview(kind: Kind, id: string): Source<Approval | null> & { reply?: ApprovalsReply } {
  const query = review.useQuery({ kind, id }, { refetchOnMountOrArgChange: true });
  const listed = useAppSelector((state) => selectListedApproval(state, id));
  const dispatch = useAppDispatch();
  const fresh = sourceOf(query);
  const data = fresh.data && (fresh.data.items[0] ?? null);
  const listsAreBehind = query.isSuccess && data?.application.version !== listed?.application.version;
  useEffect(() => void (listsAreBehind && dispatch(synchronise('feed'))), [dispatch, listsAreBehind]);
  return { ...useHeldMeanwhile({ ...fresh, data }, listed), reply: fresh.data };
}

/** Only lists that are held to their end can say that nobody else is away. */
function heldAway(state: State, date: IsoDate): Approval[] | undefined {
  const keys = LISTS.filter(({ status }) => status !== 'rejected');
  if (!keys.every((key) => pagesOf(state, key)?.at(-1)?.nextCursor === null)) return undefined;
  return heldIn(state, keys).filter(({ application, applicant }) => {
    const blocks = blockedDates(application);
    return applicant.active && blocks && blocks.fromDate <= date && date <= blocks.toDate;
  });
}

/** The leave and tours with this officer that block a date. */
export function useAway(date: IsoDate): Source<Approval[]> {
  const query = away.useQuery(date, { refetchOnMountOrArgChange: true });
  const held = useAppSelector((state) => heldAway(state, date), shallowEqual);
  return useHeldMeanwhile(sourceOf(query), held);
}

/** The oldest other pending application, of the same kind if there is one. */
export function useNextPending(kind: Kind, id: string): Approval | undefined {
  const keys = [kind, ...KINDS].map((each) => ({ kind: each, status: 'pending' as const }));
  return useAppSelector((state) => heldIn(state, keys).find(({ application }) => application.id !== id));
}
