import type { Statement } from '@employee-records/core';
import { getStatement } from '../../services/balances';
import { callServer } from '../api';
import { useAppDispatch } from '../hooks';

/** The account is printed seldom and must be of today, so it is fetched each time and never kept. */
export function useStatementReader(): (type: string) => Promise<Statement> {
  const dispatch = useAppDispatch();
  return async (type) => {
    const { data, error } = await dispatch(callServer(getStatement(type)));
    if (error) throw new Error('The leave account could not be fetched.');
    return data;
  };
}
