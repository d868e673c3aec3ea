import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Failure } from '../../services/failure';
import { useAppDispatch, useAppSelector } from '../hooks';
import { sendWrite } from './sending';
import { type WriteEnd, writeEnded } from './slice';
import { slotOf, type Write } from './write';

export type Writer = ReturnType<typeof useWrite>;

/** Hears of each write in a slot, whichever screen or session began it. */
function useOnWriteEnd(slot: string, listener: (end: WriteEnd) => void): void {
  const dispatch = useAppDispatch();
  const hear = useEffectEvent((end: WriteEnd) => void (slotOf(end.write) === slot && listener(end)));
  useEffect(() => {
    const listening = addListener({ actionCreator: writeEnded, effect: ({ payload }) => hear(payload) });
    return dispatch(listening) as unknown as UnsubscribeListener;
  }, [dispatch]);
}

export const useOnWritten = (slot: string, listener: () => void) =>
  useOnWriteEnd(slot, ({ result }) => !result.error && listener());

export function useWrite(slot: string) {
  const dispatch = useAppDispatch();
  const attempt = useAppSelector((state) => state.drafts.attempts[slot]);
  const [done, setDone] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  useOnWritten(slot, () => setDone(true));
  useOnWriteEnd(slot, ({ result }) => setFailure(result.error));
  return {
    sending: attempt?.sending ?? false,
    /** An earlier try may or may not have gone through. */
    unconfirmed: attempt?.sending === false,
    /** A write has gone through since the screen opened. */
    done,
    failure,
    clearFailure: useCallback(() => setFailure(undefined), []),
    /** Without a write, only sends the unconfirmed try again. */
    async send(write?: Write) {
      if (done) return;
      setFailure(undefined);
      await dispatch(sendWrite(slot, write));
    },
  };
}
