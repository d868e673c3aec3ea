import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Account } from '../services/account';
import type { Persistence } from './persistence';
import type { reducer } from './reducer';

export type State = ReturnType<typeof reducer>;

/** What belongs to the signed-in person and is not plain data. */
export interface Holder {
  visit?: { account: Account; persistence: Persistence; polling?: Promise<void> };
}

export type Thunk<Result = void> = ThunkAction<Result, State, Holder, UnknownAction>;
