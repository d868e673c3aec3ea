import type { Application, Approval, Kind, Page, Status } from '@employee-records/core';
import { useMemo } from 'react';
import { getApprovals } from '../../services/approvals';
import type { State, Thunk } from '..';
import { api, liveApi } from '../api';
import { useAppDispatch, useAppSelector } from '../hooks';
import { me } from '../session/profile';
import { load, type Source, type Topic, useSource, useTopicSource } from '../source';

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
    /** `null` when it is no longer this officer's to see. */
    review: build.query<Approval | null, { kind: Kind; id: string }>({
      query: getApprovals,
      transformResponse: ({ items }: Page<Approval>) => items[0] ?? null,
      providesTags: ['Approval'],
    }),
  }),
});
const { review } = live.endpoints;

export const refreshOpenReviews = live.util.invalidateTags(['Approval']);

export const approvalsTopic = (key: ListKey): Topic => ({
  name: `approvals/${key.kind}/${key.status}`,
  isTouchedBy: ({ mine, application }) => !mine && application.kind === key.kind,
  refresh: (need) => async (dispatch, getState) => {
    const wanted =
      me.select(undefined)(getState()).data?.isOfficer || approvals.select(key)(getState()).requestId;
    return wanted ? dispatch(load(approvals, key, need.stale)) : undefined;
  },
});

/** Shows the server's word on a decision at once. `null` is withdrawn. */
export const updateCachedApproval =
  (kind: Kind, id: string, application: Application | null): Thunk =>
  (dispatch) => {
    dispatch(
      live.util.updateQueryData(
        'review',
        { kind, id },
        (held) => held && application && { ...held, application },
      ),
    );
    if (application?.status === 'pending') return;
    dispatch(
      lists.util.updateQueryData('approvals', { kind, status: 'pending' }, ({ pages }) => {
        for (const page of pages) page.items = page.items.filter((item) => item.application.id !== id);
      }),
    );
  };

/** `more` stands for the next page, while there is one. */
export function useApprovals(key: ListKey): Source<Approval[]> & { more?: Source<never> } {
  const dispatch = useAppDispatch();
  const query = approvals.useInfiniteQuery(key);
  const source = useTopicSource(query);
  const data = useMemo(() => source.data?.pages.flatMap(({ items }) => items), [source.data]);
  async function fetchMore() {
    // While the pages already held are being refreshed, asking for the next would be ignored.
    await dispatch(lists.util.getRunningQueryThunk('approvals', key));
    await query.fetchNextPage();
  }
  const more = { ...source, data: undefined, refresh: fetchMore };
  return { ...source, data, more: data && query.hasNextPage ? more : undefined };
}

const listedApproval = (state: State, id: string) =>
  lists.util
    .selectCachedArgsForQuery(state, 'approvals')
    .flatMap((key) => approvals.select(key)(state).data?.pages ?? [])
    .flatMap(({ items }) => items.filter(({ application }) => application.id === id))
    .sort((a, b) => b.application.version - a.application.version)
    .at(0);

/** Shows the copy from the lists until a fresh one arrives. `null` when it is no longer there to review. */
export function useReview(kind: Kind, id: string): Source<Approval | null> {
  const key = { kind, id };
  const fresh = useSource(review.useQuery(key, { refetchOnMountOrArgChange: true }), load(review, key));
  const listed = useAppSelector((state) => listedApproval(state, id));
  return { ...fresh, data: fresh.data === undefined ? listed : fresh.data };
}
