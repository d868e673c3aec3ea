import type { Changes } from '@employee-records/core';
import type { Account } from '../../services/account';
import { getChanges } from '../../services/changes';
import { raiseAlert, withdrawAlert } from '../../services/device/alerts';
import type { Result } from '../../services/failure';
import type { AppDispatch, State, Thunk } from '..';
import type { Depth, Sync } from '../activeSession';
import { applicationsTopics } from '../applications';
import { approvalsTopics, refreshLiveApprovals } from '../approvals';
import { balancesTopic, ledgerTopics } from '../balances';
import { outbox } from '../outbox/slice';
import { settleUnconfirmed } from '../outbox/unconfirmedWrites';
import { bookTopic, checkBook } from '../service-book';
import { profileTopic } from '../session/profile';
import { failureOf } from '../source';
import { freshen, freshenAll, isCurrent, selectCheckedAt, type Topic } from '../topics';
import { alertFor, newsIn } from './news';
import { sync } from './slice';

const listsIn = (state: State): Topic[] => [...Object.values(applicationsTopics), ...approvalsTopics(state)];

/** These rest on the balances, and so are fetched after them. */
const accountsIn = (state: State): Topic[] => ledgerTopics(state);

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
    const touched = [...listsIn(getState()), ...accountsIn(getState())]
      .filter(({ isTouchedBy }) => isTouchedBy && items.some(isTouchedBy))
      .map(({ name }) => name);
    const news = newsIn(items, getState());
    const told = getState().sync.news;
    dispatch(outbox.actions.feedRead(items));
    dispatch(sync.actions.feedRead({ cursor, today, reset, touched, changes: items, news }));
    for (const { application } of told.filter((item) => !getState().sync.news.includes(item)))
      withdrawAlert(application.id).catch(() => undefined);
    // The cursor is saved first, so that a restart cannot tell the same news twice.
    await activeSession?.persistence.save();
    const alert = extra.activeSession === activeSession && alertFor(news);
    if (alert) raiseAlert(alert).catch(() => undefined);
  };

/** Reads the news and the profile, then fetches whatever they outdate or is missing, so that all works offline. */
const refreshRecords =
  (thorough: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return;
    const before = getState().sync;
    // The profile need not wait for the news, and Home may have just asked for it.
    const profile = thorough && dispatch(freshen(profileTopic, !profileTopic.select(getState()).isLoading));
    const { data: feed, error } = await readFeed(activeSession.account, before.cursor);
    if (feed) await dispatch(takeNews(feed));
    else if (!thorough) return;

    const ask = thorough || !feed || feed.reset || feed.items.length > 0 || feed.today !== before.today;
    const failure = (await (profile || dispatch(freshen(profileTopic, ask)))) ?? error;
    const state = getState();
    if (before.failure || !approvalsTopics(state).every((topic) => isCurrent(state, topic)))
      dispatch(refreshLiveApprovals);
    const vouchedAt = failure ? undefined : selectCheckedAt(state, profileTopic);
    await Promise.all([
      dispatch(freshenAll(listsIn(state), vouchedAt)),
      dispatch(freshen(balancesTopic, ask)).then(
        (failed) => failed ?? dispatch(freshenAll(accountsIn(getState()), vouchedAt)),
      ),
    ]);
    if (extra.activeSession !== activeSession) return;
    dispatch(sync.actions.roundEnded(failure));
    if (feed) await dispatch(settleUnconfirmed);
  };

const round =
  (depths: Depth[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(refreshRecords(depths.some((depth) => depth !== 'feed')));
    // A download that timed out is not tried again each minute, or a slow line would fetch it without end.
    const failure = failureOf(bookTopic.select(getState()));
    const retry = failure && failure.kind !== 'timeout';
    // The book comes last and holds nothing up: it is the slowest to unseal and to download.
    if (retry || depths.includes('everything')) void dispatch(checkBook);
  };

/** Runs one round at a time. All who ask during a round share the next one. */
export function createSync(dispatch: AppDispatch): Sync {
  let last = Promise.resolve();
  const asked: Depth[] = [];
  const next = () => dispatch(round(asked.splice(0)));
  return (depth) => {
    if (asked.push(depth) === 1) last = last.then(next, next);
    return last;
  };
}
