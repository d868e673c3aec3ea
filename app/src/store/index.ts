import {
  combineReducers,
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Account } from '../services/account';
import { api, liveApi } from './api';
import { drafts } from './drafts';
import { writeListeners } from './outbox/listeners';
import { outbox } from './outbox/slice';
import type { Persistence } from './persistence';
import { preferences } from './preferences';
import { session } from './session/slice';
import { network } from './sync/network';
import type { Sync } from './sync/rounds';
import { sync } from './sync/slice';

/** What belongs to the signed-in person and is not plain data. */
export type ActiveSession = { account: Account; persistence: Persistence; sync: Sync };
type Extra = { activeSession?: ActiveSession };

export type State = ReturnType<typeof combined>;
export type AppDispatch = ThunkDispatch<State, Extra, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Extra, UnknownAction>;

const combined = combineSlices(session, preferences, network, sync, api, liveApi, {
  drafts: combineReducers({ forms: drafts.reducer, attempts: outbox.reducer }),
});

/** When a session ends, that person's drafts and place in the feed leave memory with it. */
function reducer(state: State | undefined, action: UnknownAction) {
  const forget = session.actions.ended.match(action);
  return combined(forget ? { ...state, drafts: undefined, sync: undefined } : state, action);
}

export function createStore() {
  const extra: Extra = {};
  const store = configureStore({
    reducer,
    // The development checks walk the whole service book on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(writeListeners())
        .concat(api.middleware, liveApi.middleware),
    devTools: false,
  });
  store.subscribe(() => void extra.activeSession?.persistence.save());
  return store;
}
