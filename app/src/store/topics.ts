// Reads that are kept for use offline, and the one rule for when they are fetched again: a topic is current
// while its stamp is the one that it was fetched under. One that has no stamp is asked for each time.
import type { Change } from '@employee-records/core';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import type { Failure } from '../services/failure';
import { serverTime } from '../services/http';
import type { State, Thunk } from '.';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectMe } from './session/me';
import { failureOf, type QueryError, type Source, synchronise } from './source';
import { sync } from './sync/slice';

/** Giving `isTouchedBy` or `restsOn` gives a topic a stamp, which the personnel system's changes move too. */
interface Rules {
  /** The events of the feed that outdate it. */
  isTouchedBy?(change: Change): boolean;
  /** Whatever else is held that changes when it does, such as another reply's tag. */
  restsOn?(state: State): unknown;
  /** Too large for the first screen to wait for, so it is read from the device when first wanted. */
  late?: boolean;
}

type Entry<Data> = QueryError & { data?: Data } & Record<
    'isUninitialized' | 'isLoading' | 'isSuccess',
    boolean
  >;

export interface Topic<Data = unknown> extends Rules {
  name: string;
  select(state: State): Entry<Data>;
  fetch(forceRefetch: boolean): Thunk<Promise<QueryError>>;
}

interface Endpoint<Arg, Data> {
  name: string;
  initiate(arg: Arg, options: { subscribe: false; forceRefetch: boolean }): Thunk<Promise<QueryError>>;
  select(arg: NoInfer<Arg>): (state: State) => Entry<Data>;
}

/** The topic of one entry of an endpoint of `api`. */
export const keptRead = <Arg, Data>(
  endpoint: Endpoint<Arg, Data>,
  arg: NoInfer<Arg>,
  rules?: Rules,
): Topic<Data> => ({
  ...rules,
  name: [endpoint.name, ...(arg instanceof Object ? Object.entries(arg).sort() : [arg])].join('/'),
  select: endpoint.select(arg),
  fetch: (forceRefetch) => endpoint.initiate(arg, { subscribe: false, forceRefetch }),
});

const hasStamp = ({ isTouchedBy, restsOn }: Topic) => Boolean(isTouchedBy ?? restsOn);

function stampOf(state: State, topic: Topic): string | undefined {
  if (!hasStamp(topic)) return undefined;
  const { resets, touches } = state.sync;
  return JSON.stringify([resets, touches[topic.name], selectMe(state)?.personnelTag, topic.restsOn?.(state)]);
}

export const isCurrent = (state: State, topic: Topic): boolean =>
  hasStamp(topic) && stampOf(state, topic) === state.sync.stamps[topic.name];

export const selectCheckedAt = (state: State, { name }: Topic) => state.sync.checkedAt[name];

/** Moves the stamp of a topic that is known to have changed, as after a write. */
export const outdate = ({ name }: Topic) => sync.actions.outdated([name]);

/** Fetches a topic that is missing, failed or outdated, and one without a stamp if told to `ask`. */
export const freshen =
  (topic: Topic, ask = true): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, getState, extra) => {
    const { activeSession } = extra;
    if (topic.late) await activeSession?.persistence.restoreLate();
    // A fetch already under way may have left before the news, so it is waited out, not shared.
    if (topic.select(getState()).isLoading) await dispatch(topic.fetch(false));

    const stamp = stampOf(getState(), topic);
    const outdated = stamp === undefined ? ask : !isCurrent(getState(), topic);
    if (!outdated && topic.select(getState()).isSuccess) return undefined;
    const failure = failureOf(await dispatch(topic.fetch(true)));
    if (!failure && extra.activeSession === activeSession)
      dispatch(sync.actions.fetched({ name: topic.name, stamp, at: serverTime() }));
    return failure;
  };

/** For topics with stamps. Those that are current are as fresh as the news and the profile, at `vouchedAt`. */
export const freshenAll =
  (topics: Topic[], vouchedAt: string | undefined): Thunk<Promise<unknown>> =>
  (dispatch, getState) => {
    const names = topics.filter((topic) => isCurrent(getState(), topic)).map(({ name }) => name);
    if (vouchedAt) dispatch(sync.actions.vouchedFor({ names, at: vouchedAt }));
    return Promise.all(topics.map((topic) => dispatch(freshen(topic))));
  };

/** What a pull to refresh does. A round does not wait for a late topic, nor reach every one that a link can open. */
const refreshNow =
  (topic: Topic): Thunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    if (topic.late) return dispatch(freshen(topic));
    dispatch(outdate(topic));
    await dispatch(synchronise('everything'));
    return hasStamp(topic) && !isCurrent(getState(), topic) && dispatch(freshen(topic));
  };

/** A topic's records for a screen. Pass `checked` as false until the screen's own check has ended. */
export function useKept<Data>(topic: Topic<Data>, checked = true): Source<Data> {
  const dispatch = useAppDispatch();
  const { due, ...source } = useAppSelector((state) => {
    const { data, error, isUninitialized, isLoading } = topic.select(state);
    // The first round fetches what has a stamp, once the news and the profile have settled that stamp.
    const due = isUninitialized && (!hasStamp(topic) || state.sync.synced);
    const fetching = isLoading || due || !checked;
    // A topic with a stamp may be out of date for as long as the news cannot be had.
    const unvouched = hasStamp(topic) ? state.sync.failure : undefined;
    const failure = fetching ? undefined : (failureOf({ error }) ?? unvouched);
    const checkedAt = data === undefined ? undefined : selectCheckedAt(state, topic);
    return { due, data, fetching, failure, checkedAt };
  }, shallowEqual);
  const fetchMissing = useEffectEvent(() => dispatch(freshen(topic, false)));
  useEffect(() => void (due && fetchMissing()), [due, topic.name]);
  return { ...source, refresh: () => dispatch(refreshNow(topic)) };
}
