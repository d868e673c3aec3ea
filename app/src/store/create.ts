import { configureStore } from '@reduxjs/toolkit';
import { reducer } from '.';
import type { Extra } from './activeSession';
import { api, liveApi } from './api';
import { writeListeners } from './outbox/listeners';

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
