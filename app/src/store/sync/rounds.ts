import { type Changes, KINDS, STATUSES } from '@employee-records/core';
import type { Account } from '../../services/account';
import { getChanges } from '../../services/changes';
import { raiseAlert } from '../../services/device/alerts';
import type { Result } from '../../services/failure';
import type { AppDispatch, Thunk } from '..';
import { applicationsTopic } from '../applications';
import { approvalsTopic, refreshOpenReviews } from '../approvals';
import { balancesTopic } from '../balances';
import { confirmOvertaken } from '../outbox/sending';
import { me } from '../session/profile';
import { load } from '../source';
import { alertFor } from './news';
import { sync } from './slice';

/** `everything` also asks after what the personnel system changes without a word in the feed. */
export type Depth = 'feed' | 'everything';
export type Sync = (depth: Depth) => Promise<void>;

const TOPICS = [
  balancesTopic,
  ...KINDS.map(applicationsTopic),
  ...STATUSES.flatMap((status) => KINDS.map((kind) => approvalsTopic({ kind, status }))),
];

async function readFeed(account: Account, since: string | undefined): Promise<Result<Changes>> {
  const { data, error } = await account.call(getChanges(since));
  if (error) return { error };
  if (!data.more) return { data: { ...data, reset: data.reset || since === undefined } };
  const rest = await readFeed(account, data.cursor);
  return rest.error ? rest : { data: { ...rest.data, items: [...data.items, ...rest.data.items] } };
}

const takeNews =
  ({ items, cursor, today, reset }: Changes): Thunk<Promise<void>> =>
  async (dispatch, getState, { activeSession }) => {
    const touched = TOPICS.filter((topic) => reset || items.some(topic.isTouchedBy));
    const current = Object.fromEntries(touched.map(({ name }) => [name, false]));
    dispatch(sync.actions.advanced({ cursor, today, current }));
    if (reset || items.some(({ mine }) => !mine)) dispatch(refreshOpenReviews);
    // The cursor is saved first, so that a restart cannot tell the same news twice.
    await activeSession?.persistence.save();
    const alert = getState().session.phase === 'signed-in' && alertFor(items);
    if (alert) raiseAlert(alert).catch(() => undefined);
    await dispatch(confirmOvertaken(items));
  };

/** Reads the news, then fetches whatever it touched and whatever is missing, so that all works offline. */
const round =
  (depth: Depth): Thunk<Promise<void>> =>
  async (dispatch, getState, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return;
    const { cursor, today } = getState().sync;
    const { data: news, error } = await readFeed(activeSession.account, cursor);
    if (news) await dispatch(takeNews(news));
    else if (depth === 'feed') return;

    const recheck = depth === 'everything' || news?.items.length !== 0 || news.today !== today;
    const failure = (await dispatch(load(me, undefined, recheck))) ?? error;
    const refreshes = TOPICS.map(async ({ name, refresh }) => {
      const stale = !getState().sync.current[name];
      return [name, !(await dispatch(refresh({ stale, recheck }))) || !stale];
    });
    const current = Object.fromEntries(await Promise.all(refreshes));
    if (extra.activeSession === activeSession) dispatch(sync.actions.advanced({ current, failure }));
  };

/** Runs one round at a time. All who ask during a round share the next one. */
export function createSync(dispatch: AppDispatch): Sync {
  let last = Promise.resolve();
  let waiting: Depth | undefined;
  function next() {
    const depth = waiting;
    waiting = undefined;
    return depth && dispatch(round(depth));
  }
  return (depth) => {
    if (!waiting) last = last.then(next, next);
    if (waiting !== 'everything') waiting = depth;
    return last;
  };
}
