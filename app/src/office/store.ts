import { dateInIndia } from '@employee-records/core';
import { useRef, useState } from 'react';
import { randomKey } from '../services/device/random';
import { type Failure, refusalIn, type Result } from '../services/failure';
import type { Call } from '../services/http';
import { callServer, liveApi } from '../store/api';
import { useAppDispatch, useToday as useServerDate } from '../store/hooks';
import { type Source, sourceOf } from '../store/source';
import { getOverview, getProgress } from './calls';

/** A call's address and parameters name its entry. Nothing here reaches the device's storage. */
const deskApi = liveApi.enhanceEndpoints({ addTagTypes: ['Desk'] }).injectEndpoints({
  endpoints: (build) => ({
    desk: build.query<unknown, Call<unknown>>({ query: (call) => call, providesTags: ['Desk'] }),
  }),
});

export const readAgain = deskApi.util.invalidateTags(['Desk']);

export function useRead<Data>(call: Call<Data>, { skip = false } = {}): Source<Data> {
  const [held, hold] = useState(call);
  // A call has a new `read` function each time it is made, which must not count as a new call.
  if (JSON.stringify(held) !== JSON.stringify(call)) hold(call);
  return sourceOf(deskApi.useDeskQuery(held, { skip })) as Source<Data>;
}

export const useOverview = () => useRead(getOverview());

export const useToday = () => useServerDate() ?? dateInIndia(new Date());

export interface Sender<Data> extends Partial<{ data: Data; error: Failure; percent: number }> {
  sending: boolean;
  send(call: Call<Data>): Promise<Result<Data>>;
  clear(): void;
}

/** Sends a form's request. Until its outcome is known every try has the same key, so it is done at most once. */
export function useSender<Data>({ writes }: { writes: boolean }): Sender<Data> {
  const dispatch = useAppDispatch();
  const key = useRef<string>(undefined);
  const [state, setState] = useState<Omit<Sender<Data>, 'send' | 'clear'>>({ sending: false });

  async function send(call: Call<Data>) {
    const idempotencyKey = (key.current ??= randomKey());
    setState({ sending: true });
    const watch = setInterval(async () => {
      const { data } = await dispatch(callServer(getProgress(idempotencyKey)));
      setState((now) => (now.sending ? { ...now, percent: data?.percent ?? now.percent } : now));
    }, 1000);
    const result = await dispatch(callServer({ ...call, idempotencyKey }));
    clearInterval(watch);
    if (!result.error || refusalIn(result.error)?.code === 'key-reused') key.current = undefined;
    if (writes) dispatch(readAgain);
    setState({ ...result, sending: false });
    return result;
  }

  return { ...state, send, clear: () => setState({ sending: false }) };
}
