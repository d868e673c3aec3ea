import type { Approval, Approvals, ApprovalsQuery } from '@employee-records/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { getApprovals } from '../../services/approvals';
import { liveApi } from '../api';
import { type Source, sourceOf } from '../source';

export type Search = Pick<ApprovalsQuery, 'kind' | 'status' | 'forwarded' | 'name'>;

const { approvalSearch } = liveApi.injectEndpoints({
  endpoints: (build) => ({
    approvalSearch: build.infiniteQuery<Approvals, Search, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => getApprovals({ ...queryArg, cursor: pageParam ?? undefined }),
      providesTags: ['Approval'],
    }),
  }),
}).endpoints;

/** An officer's list that is not kept on the device. `more` stands for the next page, while there is one. */
export function useApprovalSearch(search: Search | undefined): Source<Approval[]> & { more?: Source<never> } {
  const query = approvalSearch.useInfiniteQuery(search ?? skipToken);
  const source = sourceOf(query);
  const data = useMemo(() => source.data?.pages.flatMap(({ items }) => items), [source.data]);
  const more = { ...source, data: undefined, refresh: async () => query.fetchNextPage() };
  return { ...source, data, more: data && query.hasNextPage ? more : undefined };
}
