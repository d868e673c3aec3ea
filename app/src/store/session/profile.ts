import type { IsoDate, Me } from '@employee-records/core';
import { getMe } from '../../services/account';
import type { Result } from '../../services/failure';
import type { Thunk } from '..';
import { api } from '../api';
import { load, useKeptSource } from '../source';

export const { me } = api.injectEndpoints({
  endpoints: (build) => ({ me: build.query<Me, undefined>({ query: getMe }) }),
}).endpoints;

export const useMe = () => useKeptSource(me.useQuery(undefined), me);

/** The server's date at this moment. */
export const fetchToday: Thunk<Promise<Result<IsoDate | undefined>>> = async (dispatch, getState) => {
  const error = await dispatch(load(me, undefined));
  return error ? { error } : { data: getState().sync.today };
};
