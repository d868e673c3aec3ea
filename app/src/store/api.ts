import type { Page } from '@employee-records/core';
import { type BaseQueryApi, createApi } from '@reduxjs/toolkit/query/react';
import type { Account } from '../services/account';
import { type Result, sessionExpired } from '../services/failure';
import type { Call } from '../services/http';
import type { Thunk } from '.';

type Caller = Pick<BaseQueryApi, 'extra'>;

const signedIn = async <Data>(call: Call<Data>, { extra }: Caller): Promise<Result<Data>> =>
  (extra as { activeSession?: { account: Account } }).activeSession?.account.call(call) ?? sessionExpired;

const tagTypes = ['Approval'];
const shared = { baseQuery: signedIn<unknown>, endpoints: () => ({}) };

/**
 * Reads that are kept on the device. An entry stays for the whole session and is only ever replaced by
 * a good reply, so there are no tags: invalidating one would delete entries that no screen has open.
 */
export const api = createApi({ ...shared, keepUnusedDataFor: Infinity });

/** Reads that last only while a screen shows them, and never reach the device's storage. */
export const liveApi = createApi({ ...shared, reducerPath: 'live', keepUnusedDataFor: 0, tagTypes });

export const forgetReplies: Thunk = (dispatch) => {
  dispatch(api.util.resetApiState());
  dispatch(liveApi.util.resetApiState());
};

export async function everyPage<Item>(
  pageAt: (cursor?: string) => Call<Page<Item>>,
  caller: Caller,
): Promise<Result<Item[]>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data, error } = await signedIn(pageAt(cursor), caller);
    if (error) return { error };
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}
