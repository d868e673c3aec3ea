import type { Me } from '@employee-records/core';
import { getMe } from '../../services/account';
import { api } from '../api';

export const { me } = api.injectEndpoints({
  endpoints: (build) => ({ me: build.query<Me, undefined>({ query: getMe }) }),
}).endpoints;

const selectEntry = me.select(undefined);
export const selectMe = (state: Parameters<typeof selectEntry>[0]) => selectEntry(state).data;
