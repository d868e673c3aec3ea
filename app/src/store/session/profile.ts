import type { Me } from '@employee-records/core';
import { getMe } from '../../services/account';
import { api } from '../api';
import { useKeptSource } from '../source';

export const { me } = api.injectEndpoints({
  endpoints: (build) => ({ me: build.query<Me, undefined>({ query: getMe }) }),
}).endpoints;

export const useMe = () => useKeptSource(me.useQuery(undefined), me);
