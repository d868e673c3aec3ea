import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Failure } from '../../services/failure';
import { drafts } from '../drafts';
import { useAppDispatch, useAppSelector, useIsOpen } from '../hooks';
import { sendWrite } from './sending';
import { outbox, type WriteEnd, writeEnded } from './slice';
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
  useOnWriteEnd(slot, ({ outcome }) => outcome.kind === 'done' && listener());

export const useAttempts = () => useAppSelector((state) => state.drafts.attempts);
export const useAttempt = (slot: string) => useAppSelector((state) => state.drafts.attempts[slot]);

export function useWrite(slot: string) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt(slot);
  const isOpen = useIsOpen();
  const [done, setDone] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  useOnWritten(slot, () => setDone(true));
  useOnWriteEnd(slot, ({ outcome }) => setFailure('failure' in outcome ? outcome.failure : undefined));

  return {
    slot,
    /** The latest try, until it is settled. */
    write: attempt?.write,
    sending: attempt?.state === 'sending',
    /** A try may or may not have gone through. */
    unconfirmed: attempt?.state === 'unconfirmed',
    /** A try went through, and the edits made since did not. */
    overtaken: attempt?.state === 'overtaken',
    /** What was on the screen has gone through since it opened. */
    done,
    failure,
    clearFailure: useCallback(() => setFailure(undefined), []),
    async send(write: Write) {
      if (done) return undefined;
      setFailure(undefined);
      return dispatch(sendWrite(write, isOpen));
    },
    /** Forgets the tries so far, so that the next is a new request. What is typed stays. */
    dismiss() {
      setFailure(undefined);
      dispatch(outbox.actions.settled(slot));
    },
    /** Forgets what is typed as well. */
    discard: () => void dispatch(drafts.actions.discarded(slot)),
  };
}
