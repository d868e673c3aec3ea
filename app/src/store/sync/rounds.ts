import { type Changes, KINDS } from '@employee-records/core';
import type { Account } from '../../services/account';
import { getChanges } from '../../services/changes';
import { raiseAlert } from '../../services/device/alerts';
import type { Result } from '../../services/failure';
import type { AppDispatch, Thunk } from '..';
import { applicationsTopic } from '../applications';
import { approvalsTopics, refreshLiveApprovals } from '../approvals';
import { balancesTopic } from '../balances';
import { settleDoubts } from '../outbox/doubts';
import { outbox } from '../outbox/slice';
import { checkBook, retryBook } from '../service-book';
import { me } from '../session/profile';
import { load, type Topic } from '../source';
import { alertFor, newsIn } from './news';
import { sync } from './slice';

/**
 * `feed` costs one call while nothing happens. `records` also asks after what the personnel system
 * changes without a word in the feed, and `everything` after the service book too.
 */
export type Depth = 'feed' | 'records' | 'everything';

/** `stale` is fetched again whatever the feed says. */
export type Sync = (depth: Depth, stale?: Topic) => Promise<void>;

const TOPICS = [balancesTopic, ...KINDS.map(applicationsTopic), ...approvalsTopics];

async function readFeed(account: Account, since: string | undefined): Promise<Result<Changes>> {
  const { data, error } = await account.call(getChanges(since));
  if (error) return { error };
  if (!data.more) return { data: { ...data, reset: data.reset || since === undefined } };
  const rest = await readFeed(account, data.cursor);
  return rest.error ? rest : { data: { ...rest.data, items: [...data.items, ...rest.data.items] } };
}

const takeNews =
  ({ items, cursor, today, reset }: Changes): Thunk<Promise<void>> =>
  async (dispatch, getState, extra) => {
    const { activeSession } = extra;
    const touched = TOPICS.filter((topic) => reset || items.some(topic.isTouchedBy)).map(({ name }) => name);
    const news = newsIn(items, getState());
    dispatch(outbox.actions.feedRead(items));
    dispatch(sync.actions.feedRead({ cursor, today, touched, news }));
    // The cursor is saved first, so that a restart cannot tell the same news twice.
    await activeSession?.persistence.save();
    const alert = extra.activeSession === activeSession && alertFor(news);
    if (alert) raiseAlert(alert).catch(() => undefined);
  };

/** Reads the news, then fetches whatever it touched and whatever is missing, so that all works offline. */
const round =
  (thorough: boolean, forced: readonly (string | undefined)[]): Thunk<Promise<void>> =>
  async (dispatch, getState, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return;
    const before = getState().sync;
    // The profile need not wait for the news, and Home may have just asked for it.
    const profile = thorough && dispatch(load(me, undefined, !me.select(undefined)(getState()).isLoading));
    const { data: feed, error } = await readFeed(activeSession.account, before.cursor);
    if (feed) await dispatch(takeNews(feed));
    else if (!thorough) return;

    const recheck = thorough || !feed || feed.reset || feed.items.length > 0 || feed.today !== before.today;
    const failure = (await (profile || dispatch(load(me, undefined, recheck)))) ?? error;
    const isStale = ({ name }: Topic) => !getState().sync.current[name] || forced.includes(name);
    if (before.failure || approvalsTopics.some(isStale)) dispatch(refreshLiveApprovals);
    const refreshes = TOPICS.map(async (topic) =>
      (await dispatch(topic.refresh({ stale: isStale(topic), recheck }))) ? [] : [topic.name],
    );
    const refreshed = (await Promise.all(refreshes)).flat();
    if (extra.activeSession !== activeSession) return;
    dispatch(sync.actions.roundEnded({ refreshed, failure }));
    if (feed) await dispatch(settleDoubts);
  };

/** Runs one round at a time. All who ask during a round share the next one. */
export function createSync(dispatch: AppDispatch): Sync {
  let last = Promise.resolve();
  let asked: { depth: Depth; stale?: Topic }[] = [];
  async function next() {
    const depths = asked.map(({ depth }) => depth);
    const forced = asked.map(({ stale }) => stale?.name);
    asked = [];
    const thorough = depths.some((depth) => depth !== 'feed');
    await dispatch(round(thorough, forced));
    // The book comes last and holds nothing up: it is the slowest to unseal and to download.
    void dispatch(depths.includes('everything') ? checkBook : retryBook);
  }
  return (depth, stale) => {
    if (asked.push({ depth, stale }) === 1) last = last.then(next, next);
    return last;
  };
}
