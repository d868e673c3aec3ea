import type { IsoDate } from '@employee-records/core';
import type { Result } from '../../services/failure';
import type { Thunk } from '..';
import { freshen, keptRead, useKept } from '../topics';
import { me } from './me';

export const profileTopic = keptRead(me, undefined);

export const useMe = () => useKept(profileTopic);

/** The server's date at this moment. */
export const fetchToday: Thunk<Promise<Result<IsoDate | undefined>>> = async (dispatch, getState) => {
  const error = await dispatch(freshen(profileTopic));
  return error ? { error } : { data: getState().sync.today };
};
