import { useCallback, useState } from 'react';
import type { Failure } from '../services/failure';
import type { Write } from '../services/records';
import { useAppDispatch, useAppSelector } from './hooks';
import { perform } from './writes';

export interface Writer {
  sending: boolean;
  /** An earlier try may or may not have gone through. */
  unconfirmed: boolean;
  /** A write has gone through since the screen opened. */
  done: boolean;
  failure: Failure | undefined;
  clearFailure(): void;
  /** Without a write, only sends the unconfirmed try again. */
  send(write?: Write): Promise<void>;
}

export function useWrite(slot: string): Writer {
  const dispatch = useAppDispatch();
  const attempt = useAppSelector((state) => state.drafts.attempts[slot]);
  const completed = useAppSelector((state) => state.completions[slot]);
  const [completedAtOpening] = useState(completed);
  const [failure, setFailure] = useState<Failure>();
  const done = completed !== completedAtOpening;
  return {
    sending: attempt?.sending ?? false,
    unconfirmed: attempt?.sending === false,
    done,
    failure,
    clearFailure: useCallback(() => setFailure(undefined), []),
    async send(write) {
      if (done) return;
      setFailure(undefined);
      const result = await dispatch(perform(slot, write));
      if (result?.error) setFailure(result.error);
    },
  };
}
