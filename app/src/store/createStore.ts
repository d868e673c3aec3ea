import { configureStore } from '@reduxjs/toolkit';
import { queries } from './queries';
import { reducer } from './reducer';
import type { Holder } from './types';

export function createStore() {
  const holder: Holder = {};
  const store = configureStore({
    reducer,
    // The development checks walk the whole service book on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: holder }, immutableCheck: false, serializableCheck: false }).concat(
        queries.middleware,
      ),
    devTools: false,
  });
  store.subscribe(() => void holder.visit?.persistence.save(store.getState()));
  return store;
}

export type Dispatch = ReturnType<typeof createStore>['dispatch'];
