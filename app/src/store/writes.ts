import { type Change, KINDS } from '@employee-records/core';
import { t } from 'i18next';
import { type Failure, refusalIn, type Result, sessionExpired } from '../services/failure';
import { randomKey } from '../services/random';
import { type Write, writeCall } from '../services/records';
import { showToast } from '../services/toast';
import { completions } from './completions';
import { type Attempt, drafts } from './drafts';
import { adopt, outcomeText } from './outcomes';
import { refreshAfter, refreshStanding, reload } from './refresh';
import type { Thunk } from './types';

const HOUR_MS = 3_600_000;
/** The server remembers a key for seven days. After that, sending it again would be a new request. */
const KEY_LIFE_MS = 7 * 24 * HOUR_MS;
/** A write cut off longer ago than this waits for the person to choose Retry. */
const RESUME_WITHIN_MS = 24 * HOUR_MS;

/** A refusal for the session or the rate comes before the key is looked up, so it says nothing of earlier tries. */
function settlesEarlierTries(failure: Failure | undefined): boolean {
  const code = refusalIn(failure)?.code;
  return code !== undefined && code !== 'session-expired' && code !== 'slow-down';
}

/** Sends one attempt, which is on the device before it leaves. Gives what to tell the person. */
const sendAttempt =
  (slot: string, attempt: Attempt, { first }: { first: boolean }): Thunk<Promise<Result<string>>> =>
  async (dispatch, getState, holder) => {
    const { visit } = holder;
    if (!visit) return sessionExpired;
    const { write } = attempt;
    dispatch(drafts.actions.attempted({ slot, attempt: { ...attempt, sending: true } }));
    await visit.persistence.save(getState());
    const { data, error } = await visit.account.call(writeCall(write, attempt.key));
    if (holder.visit !== visit) return sessionExpired;

    if (!error) {
      dispatch(drafts.actions.discarded(slot));
      dispatch(completions.actions.counted(slot));
      dispatch(adopt(write, data));
      return { data: outcomeText(data) };
    }
    const refusal = refusalIn(error);
    const known = first ? refusal !== undefined : settlesEarlierTries(error);
    dispatch(
      known
        ? drafts.actions.settled(slot)
        : drafts.actions.attempted({ slot, attempt: { ...attempt, sending: false } }),
    );

    if (refusal?.code === 'changed' && write.type !== 'submit') dispatch(adopt(write, refusal.current));
    else if (refusal?.code === 'overlap') void dispatch(reload('applications', refusal.conflict.kind));
    else if (settlesEarlierTries(error)) {
      void dispatch(
        write.type === 'submit'
          ? refreshStanding
          : refreshAfter({ kind: write.kind, mine: write.type !== 'decide' }),
      );
    }
    return { error };
  };

/**
 * Makes a write happen at most once. While an earlier try's outcome is unknown, that try is sent again,
 * unchanged, and an edited write follows only if the server refuses it. Gives `null` for a double tap.
 */
export const perform =
  (slot: string, write: Write | undefined): Thunk<Promise<Result<string> | null>> =>
  async (dispatch, getState) => {
    const earlier = getState().drafts.attempts[slot];
    if (earlier?.sending) return null;
    if (earlier) {
      const edited = write !== undefined && JSON.stringify(write) !== JSON.stringify(earlier.write);
      const result = await dispatch(sendAttempt(slot, earlier, { first: false }));
      if (!result.error)
        showToast(edited ? t('failure.earlierWentThrough', { outcome: result.data }) : result.data, {
          stays: edited,
        });
      if (!edited || !settlesEarlierTries(result.error)) return result;
    }
    if (!write) return null;
    const attempt = { write, key: randomKey(), startedAt: Date.now(), sending: true };
    const result = await dispatch(sendAttempt(slot, attempt, { first: true }));
    if (!result.error) showToast(result.data);
    return result;
  };

/**
 * Learns the outcome of an unconfirmed delete, cancel or decision whose application has since moved on.
 * Its version is then out of date, so sending it again can only fetch the first reply, or a refusal.
 */
export const confirmOvertaken =
  (changes: readonly Change[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const { event, application } of changes) {
      const attempt = getState().drafts.attempts[application.id];
      if (attempt?.sending !== false) continue;
      const overtaken = attempt.write.type === 'cancel' ? event === 'cancelled' : event !== 'submitted';
      if (overtaken) await dispatch(perform(application.id, undefined));
    }
  };

/** At the start of a session, finishes the writes that the app was killed in the middle of. */
export const resumeInterrupted: Thunk = (dispatch, getState) => {
  for (const [slot, attempt] of Object.entries(getState().drafts.attempts)) {
    const age = Date.now() - attempt.startedAt;
    if (age > KEY_LIFE_MS) dispatch(drafts.actions.settled(slot));
    else if (attempt.sending) {
      dispatch(drafts.actions.attempted({ slot, attempt: { ...attempt, sending: false } }));
      if (age > RESUME_WITHIN_MS) continue;
      void dispatch(sendAttempt(slot, attempt, { first: false })).then(({ data, error }) => {
        if (data) showToast(data, { stays: true });
        else if (settlesEarlierTries(error) && KINDS.some((kind) => kind === slot))
          showToast(t('failure.interruptedRefused'), { stays: true });
      });
    }
  }
};
