import type { Change } from '@employee-records/core';
import { randomKey } from '../../services/device/random';
import { type Failure, refusalIn } from '../../services/failure';
import type { Thunk } from '..';
import { drafts } from '../drafts';
import { type Attempt, outbox, writeEnded } from './slice';
import { callFor, slotOf, type Write } from './write';

/** A write cut off longer ago than this waits for the person to choose Retry. */
const RESUME_WITHIN_MS = 24 * 3_600_000;

/** A refusal for the session or the rate comes before the key is looked up, so it says nothing of earlier tries. */
function settlesEarlierTries(failure: Failure | undefined): boolean {
  const code = refusalIn(failure)?.code;
  return code !== undefined && code !== 'session-expired' && code !== 'slow-down';
}

/** Sends one attempt, which is on the device before it leaves. */
const sendAttempt =
  (attempt: Attempt, { first = false, edited = false }): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, _, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return undefined;
    const { write, key } = attempt;
    dispatch(outbox.actions.attempted({ ...attempt, sending: true }));
    await activeSession.persistence.save();
    const result = await activeSession.account.call({ ...callFor(write), idempotencyKey: key });
    if (extra.activeSession !== activeSession) return undefined;

    const known = first ? refusalIn(result.error) : settlesEarlierTries(result.error);
    if (!result.error) dispatch(drafts.actions.discarded(slotOf(write)));
    else if (known) dispatch(outbox.actions.settled(slotOf(write)));
    else dispatch(outbox.actions.attempted({ ...attempt, sending: false }));
    dispatch(writeEnded({ write, result, edited }));
    return result.error;
  };

/**
 * Makes a write happen at most once. While an earlier try's outcome is unknown, that try is sent again,
 * unchanged, and an edited write follows only if the server refuses it.
 */
export const sendWrite =
  (slot: string, write?: Write): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const earlier = getState().drafts.attempts[slot];
    if (earlier?.sending) return;
    if (earlier) {
      const edited = write !== undefined && JSON.stringify(write) !== JSON.stringify(earlier.write);
      const failure = await dispatch(sendAttempt(earlier, { edited }));
      if (!edited || !settlesEarlierTries(failure)) return;
    }
    const attempt = write && { write, key: randomKey(), startedAt: Date.now(), sending: true };
    if (attempt) await dispatch(sendAttempt(attempt, { first: true }));
  };

/**
 * Learns the outcome of an unconfirmed delete, cancel or decision whose application has since moved on.
 * Its version is then out of date, so sending it again can only fetch the first reply, or a refusal.
 */
export const confirmOvertaken =
  (changes: readonly Change[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const { event, application } of changes) {
      const type = getState().drafts.attempts[application.id]?.write.type;
      const overtaken = type === 'cancel' ? event === 'cancelled' : event !== 'submitted';
      if (overtaken) await dispatch(sendWrite(application.id));
    }
  };

/** At the start of a session, finishes the writes that the app was killed in the middle of. */
export const resumeInterrupted: Thunk = (dispatch, getState) => {
  for (const attempt of Object.values(getState().drafts.attempts).filter(({ sending }) => sending)) {
    if (Date.now() - attempt.startedAt < RESUME_WITHIN_MS) void dispatch(sendAttempt(attempt, {}));
    else dispatch(outbox.actions.attempted({ ...attempt, sending: false }));
  }
};
