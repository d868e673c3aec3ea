import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { completions } from './completions';
import { drafts } from './drafts';
import { feed } from './feed';
import { network } from './network';
import { queries } from './queries';
import { session } from './session';

const combined = combineSlices(session, network, drafts, completions, feed, queries);

/** When a session ends, that person's drafts and place in the feed leave memory with it. */
export function reducer(state: Parameters<typeof combined>[0], action: UnknownAction) {
  const forget = session.actions.ended.match(action);
  return combined(forget ? { ...state, drafts: undefined, feed: undefined } : state, action);
}
