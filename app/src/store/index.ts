import {
  combineReducers,
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Extra } from './activeSession';
import { api, liveApi } from './api';
import { drafts } from './drafts/slice';
import { outbox } from './outbox/slice';
import { preferences } from './preferences/slice';
import { bookSeen } from './service-book/seen';
import { codesNotice } from './session/codesNotice';
import { session } from './session/slice';
import { network } from './sync/network';
import { sync } from './sync/slice';

const combined = combineSlices(session, preferences, network, sync, bookSeen, codesNotice, api, liveApi, {
  drafts: combineReducers({ forms: drafts.reducer, attempts: outbox.reducer }),
});

export type State = ReturnType<typeof combined>;
export type AppDispatch = ThunkDispatch<State, Extra, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Extra, UnknownAction>;

/** When a session ends, that person's drafts, and what they have been told and have seen, leave memory with it. */
export function reducer(state: State | undefined, action: UnknownAction) {
  const forget = session.actions.ended.match(action);
  return combined(
    forget ? { ...state, drafts: undefined, sync: undefined, bookSeen: undefined } : state,
    action,
  );
}
