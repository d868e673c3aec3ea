import {
  type Application,
  type Approval,
  type Balance,
  type Kind,
  type Ledger,
  LIMITS,
  type Me,
  type Page,
  type Status,
} from '@employee-records/core';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Account } from '../services/account';
import { type Failure, type Result, sessionExpired } from '../services/failure';
import type { Call } from '../services/http';
import { reads } from '../services/records';
import { type BookEntry, wholeBook } from '../services/serviceBook';

const baseQuery: BaseQueryFn<Call<unknown>, unknown, Failure> = (call, { extra }) =>
  (extra as { visit?: { account: Account } }).visit?.account.call(call) ?? sessionExpired;

/**
 * Everything read from the server. An entry stays for the whole session and is only ever replaced by
 * a good reply, so there are no tags: invalidating one would delete entries that no screen has open.
 */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery,
  keepUnusedDataFor: Infinity,
  endpoints: (build) => ({
    me: build.query<Me, undefined>({ query: reads.me }),
    balances: build.query<Balance[], undefined>({ query: reads.balances }),
    ledger: build.query<Ledger, { type: string; year: number }>({
      query: ({ type, year }) => reads.ledger(type, year),
    }),
    book: build.query<BookEntry[], undefined>({ query: () => wholeBook }),

    /** All of one's own, since the calendar needs every booked date and filters must work offline. */
    applications: build.query<Application[], Kind>({
      async queryFn(kind, _api, _options, fetch) {
        const items: Application[] = [];
        let cursor: string | undefined;
        do {
          const call = reads.applications(kind, { limit: LIMITS.largestPage, cursor });
          const { data, error } = (await fetch(call)) as Result<Page<Application>>;
          if (error) return { error };
          items.push(...data.items);
          cursor = data.nextCursor ?? undefined;
        } while (cursor);
        return { data: items };
      },
    }),

    approvals: build.infiniteQuery<Page<Approval>, { kind: Kind; status: Status }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => reads.approvals({ ...queryArg, cursor: pageParam ?? undefined }),
    }),

    /** Fresh for each visit to Review. `null` when it is no longer this officer's to see. */
    review: build.query<Approval | null, { kind: Kind; id: string }>({
      query: reads.approvals,
      transformResponse: ({ items }: Page<Approval>) => items[0] ?? null,
      keepUnusedDataFor: 0,
    }),
  }),
});

export type QueryName = keyof typeof queries.endpoints;
