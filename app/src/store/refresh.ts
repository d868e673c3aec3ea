import {
  type Balance,
  type Kind,
  KINDS,
  type Ledger,
  replay,
  type Status,
  STATUSES,
  toTenths,
} from '@employee-records/core';
import { type Failure, isMissing } from '../services/failure';
import { queries, type QueryName } from './queries';
import type { State, Thunk } from './types';

type Initiate = (arg: unknown, options: { subscribe: false; forceRefetch: true }) => Thunk<Promise<unknown>>;

/** Fetches again. A fetch already under way may have left before the news, so it is waited out, not shared. */
export const reload =
  (name: QueryName, arg?: unknown): Thunk<Promise<void>> =>
  async (dispatch, _, holder) => {
    const { visit } = holder;
    await dispatch(queries.util.getRunningQueryThunk(name as 'me', arg as undefined));
    if (!visit || holder.visit !== visit) return;
    await dispatch(
      (queries.endpoints[name].initiate as Initiate)(arg, { subscribe: false, forceRefetch: true }),
    );
  };

/** Waits out a refresh of the pages already held, during which asking for the next would be ignored. */
export const fetchMoreApprovals =
  (arg: { kind: Kind; status: Status }): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(queries.util.getRunningQueryThunk('approvals', arg));
    await dispatch(queries.endpoints.approvals.initiate(arg, { subscribe: false, direction: 'forward' }));
  };

export const together =
  (...steps: Thunk<Promise<void>>[]): Thunk<Promise<void>> =>
  async (dispatch) => {
    await Promise.all(steps.map((step) => dispatch(step)));
  };

type Entry = NonNullable<State['queries']['queries'][string]>;

const reloadWhere =
  (matches: (entry: Entry) => boolean): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const entries = Object.values(getState().queries.queries)
      .filter((entry) => entry !== undefined)
      .filter(matches);
    return dispatch(
      together(...entries.map((entry) => reload(entry.endpointName as QueryName, entry.originalArgs))),
    );
  };

function explains(ledger: Ledger | undefined, balance: Balance): boolean {
  if (ledger?.opening !== balance.opening) return false;
  const [totals] = replay(ledger.items.map((item) => ({ ...item, change: toTenths(item.change) })));
  return (
    (totals?.pending ?? 0) === toTenths(balance.pending) && (totals?.used ?? 0) === toTenths(balance.used)
  );
}

/** The balances, then each ledger that no longer adds up to its balance. */
export const refreshBalances: Thunk<Promise<void>> = async (dispatch, getState) => {
  await dispatch(reload('balances'));
  const { data = [], isSuccess } = queries.endpoints.balances.select(undefined)(getState());
  if (!isSuccess) return;
  const reloads = data.flatMap((balance) => {
    const arg = { type: balance.leaveTypeCode, year: balance.year };
    return explains(queries.endpoints.ledger.select(arg)(getState()).data, balance)
      ? []
      : [reload('ledger', arg)];
  });
  await dispatch(together(...reloads));
};

/** What a change to an application makes stale: one's own, or one sent for one's decision. */
export function refreshAfter({ kind, mine }: { kind: Kind; mine: boolean }): Thunk<Promise<void>> {
  if (mine)
    return together(
      reload('me'),
      reload('applications', kind),
      ...(kind === 'leave' ? [refreshBalances] : []),
    );
  return together(
    reload('me'),
    reloadWhere(({ endpointName }) => endpointName === 'review'),
    ...STATUSES.map((status) => reload('approvals', { kind, status })),
  );
}

/** The profile, then an officer's lists: all of them, or those not yet on the device. */
const refreshProfile =
  (lists: 'all' | 'missing'): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(reload('me'));
    if (!queries.endpoints.me.select(undefined)(getState()).data?.isOfficer) return;
    const due = STATUSES.flatMap((status) => KINDS.map((kind) => ({ kind, status }))).filter(
      (arg) => lists === 'all' || !queries.endpoints.approvals.select(arg)(getState()).data,
    );
    await dispatch(together(...due.map((arg) => reload('approvals', arg))));
  };

/** What the personnel system can change without a word in the feed, and Home shows. */
export const refreshStanding = together(refreshProfile('missing'), refreshBalances);

export const refreshFailed = reloadWhere(
  ({ status, error }) => status === 'rejected' && !isMissing(error as Failure),
);

/** Everything that any screen shows, so that a screen never opened still works offline. */
export const refreshEverything = together(
  refreshProfile('all'),
  refreshBalances,
  ...KINDS.map((kind) => reload('applications', kind)),
  reload('book'),
);
