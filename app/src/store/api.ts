import type { Page } from '@employee-records/core';
import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Dispatch } from '@reduxjs/toolkit';
import { type Failure, type Result, sessionExpired } from '../services/failure';
import { type Call, type Tagged, unlessUnchanged } from '../services/http';
import type { Extra } from './activeSession';

type Caller = Pick<BaseQueryApi, 'extra'>;

const signedIn = async <Data>(call: Call<Data>, { extra }: Caller): Promise<Result<Data>> =>
  (await (extra as Extra).activeSession?.account.call(call)) ?? sessionExpired;

const baseQuery: BaseQueryFn<Call<unknown>, unknown, Failure> = signedIn;
const tagTypes = ['Approval'];
const shared = { baseQuery, endpoints: () => ({}) };

/**
 * Reads that are kept on the device. An entry stays for the whole session and is only ever replaced by
 * a good reply, so there are no tags: invalidating one would delete entries that no screen has open.
 */
export const api = createApi({ ...shared, keepUnusedDataFor: Infinity });

/** Reads that last only while a screen shows them, and never reach the device's storage. */
export const liveApi = createApi({ ...shared, reducerPath: 'live', keepUnusedDataFor: 0, tagTypes });

export const forgetReplies = (dispatch: Dispatch) => {
  dispatch(api.util.resetApiState());
  dispatch(liveApi.util.resetApiState());
};

/** One signed-in call whose reply is kept nowhere. */
export const callServer =
  <Data>(call: Call<Data>) =>
  (_: unknown, __: unknown, extra: Extra) =>
    signedIn(call, { extra });

/** A `queryFn` for a read that the server answers with 304 while it is unchanged. */
export const revalidating =
  <Data>(call: Call<Data>) =>
  (_: undefined, caller: BaseQueryApi): Promise<Result<Tagged<Data>>> => {
    const { queries } = (caller.getState() as { api: ReturnType<typeof api.reducer> }).api;
    const held = queries[caller.queryCacheKey ?? '']?.data;
    return signedIn(unlessUnchanged(call, held as Tagged<Data> | undefined), caller);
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
