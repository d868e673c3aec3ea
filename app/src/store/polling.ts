import { type Change, KINDS } from '@employee-records/core';
import { raiseAlert } from '../services/alerts';
import { reads } from '../services/records';
import { feed } from './feed';
import { alertFor } from './news';
import { refreshAfter, refreshEverything, refreshFailed, together } from './refresh';
import type { Holder, Thunk } from './types';
import { confirmOvertaken } from './writes';

/** Reads the feed to its end and raises the news. Gives the refreshes that are then due. */
const readFeed =
  ({ account, persistence }: NonNullable<Holder['visit']>): Thunk<Promise<Thunk<Promise<void>>[]>> =>
  async (dispatch, getState) => {
    const before = getState().feed;
    const changes: Change[] = [];
    let cursor = before.cursor;
    let startAfresh = cursor === undefined;
    for (;;) {
      const { data } = await account.call(reads.changes(cursor));
      if (!data) return [];
      changes.push(...data.items);
      cursor = data.cursor;
      startAfresh ||= data.reset || data.today !== before.today;
      if (data.more) continue;
      dispatch(feed.actions.updated({ cursor, today: data.today }));
      break;
    }

    // The cursor is saved first, so that a restart cannot tell the same news twice.
    await persistence.save(getState());
    const alert = getState().session.phase === 'signed-in' && alertFor(changes);
    if (alert) raiseAlert(alert).catch(() => undefined);

    await dispatch(confirmOvertaken(changes));
    if (startAfresh) return [refreshEverything];
    const lists = KINDS.flatMap((kind) => [true, false].map((mine) => ({ kind, mine })));
    const touched = lists.filter(({ kind, mine }) =>
      changes.some((change) => change.mine === mine && change.application.kind === kind),
    );
    return [refreshFailed, ...touched.map(refreshAfter)];
  };

/** Polls the feed, one poll at a time, then refreshes what it touched along with `also`. */
export const poll =
  (also?: Thunk<Promise<void>>): Thunk<Promise<void>> =>
  async (dispatch, _, { visit }) => {
    if (!visit) return;
    const turn = (visit.polling ?? Promise.resolve()).then(() => dispatch(readFeed(visit)));
    visit.polling = turn.then(() => undefined);
    const due = [...(await turn), ...(also ? [also] : [])];
    await dispatch(due.includes(refreshEverything) ? refreshEverything : together(...due));
  };
