import type { Application } from '@employee-records/core';
import { getApplications } from '../../services/applications';
import { getApprovals } from '../../services/approvals';
import { randomKey } from '../../services/device/random';
import { type Failure, refusalIn } from '../../services/failure';
import type { Thunk } from '..';
import { callServer } from '../api';
import { drafts, type FormValues } from '../drafts/slice';
import { synchronise } from '../source';
import type { OpenAttempt } from './attempt';
import { outbox, type Outcome, writeEnded } from './slice';
import { type ApplicationWrite, callFor, isAction, slotOf, type Write } from './write';

/** The application as it now stands: `null` if it is gone, `undefined` if the server does not say. */
export const lookUp =
  ({ type, kind }: ApplicationWrite, id: string): Thunk<Promise<Application | null | undefined>> =>
  async (dispatch) => {
    const found =
      type === 'decide'
        ? (await dispatch(callServer(getApprovals({ kind, id })))).data?.items.map((item) => item.application)
        : (await dispatch(callServer(getApplications(kind, { id })))).data?.items;
    return found && (found[0] ?? null);
  };

/** An attempt stored without its form is compared with what it sent. */
function isEditedSince({ typed, write }: OpenAttempt, form: FormValues = {}): boolean {
  const sent: Record<string, unknown> = typed ?? write.body;
  const text = (value: unknown) => String(value ?? '').trim();
  return Object.entries(form).some(([field, value]) => text(value) !== text(sent[field]));
}

/** Records an outcome and announces it. A draft goes only if it is exactly what went through. */
export const conclude =
  (attempt: OpenAttempt, learnt: Outcome, watched = false): Thunk<Outcome> =>
  (dispatch, getState) => {
    const { write } = attempt;
    const slot = slotOf(write);
    const overtaken = learnt.kind === 'done' && isEditedSince(attempt, getState().drafts.forms[slot]);
    const outcome: Outcome = overtaken ? { ...learnt, kind: 'earlier' } : learnt;

    if (outcome.kind === 'done') dispatch(drafts.actions.discarded(slot));
    else if (outcome.kind === 'earlier') dispatch(outbox.actions.overtaken(slot));
    // What refused an action on an application would refuse a late try at it too.
    else if (outcome.kind === 'refused' && isAction(write)) dispatch(outbox.actions.settled(slot));
    else dispatch(outbox.actions.stopped({ slot, state: outcome.kind }));
    dispatch(writeEnded({ write, outcome, watched }));
    return outcome;
  };

function outcomeOf(failure: Failure, earlierUnconfirmed: boolean): Outcome {
  const refusal = refusalIn(failure);
  if (refusal?.code === 'key-reused') return { kind: 'earlier', application: refusal.first };
  // These come before the key is looked up, so they say nothing of earlier tries.
  const unheard = refusal?.code === 'session-expired' || refusal?.code === 'slow-down';
  return { kind: !refusal || (unheard && earlierUnconfirmed) ? 'unconfirmed' : 'refused', failure };
}

/** Sends an attempt's latest try, which is on the device before it leaves. */
export const sendAttempt =
  (attempt: OpenAttempt, isWatched = () => false): Thunk<Promise<Outcome | undefined>> =>
  async (dispatch, getState, extra) => {
    const { activeSession } = extra;
    if (!activeSession) return undefined;
    const { write, key } = attempt;
    const earlier = getState().drafts.attempts[slotOf(write)];
    const repeat = earlier?.key === key;
    dispatch(outbox.actions.attempted({ ...attempt, state: 'sending' }));
    await activeSession.persistence.save();

    const { data, error } = await activeSession.account.call({ ...callFor(write), idempotencyKey: key });
    // The reply to a repeat may be the first one again, however much has happened since.
    const application =
      repeat && data && write.type !== 'report' ? await dispatch(lookUp(write, data.id)) : data;
    if (extra.activeSession !== activeSession) return undefined;
    const outcome: Outcome = error
      ? outcomeOf(error, repeat && earlier.state !== 'refused')
      : { kind: 'done', application };
    return dispatch(conclude(attempt, outcome, isWatched()));
  };

/**
 * Sends what is on the screen, under the key of any earlier try that is not known to have gone through.
 * Gives nothing for a double tap.
 */
export const sendWrite =
  (write: Write, isWatched?: () => boolean): Thunk<Promise<Outcome | undefined>> =>
  async (dispatch, getState) => {
    const { forms, attempts } = getState().drafts;
    const held = attempts[slotOf(write)];
    if (held?.state === 'sending') return undefined;
    const earlier = held?.state === 'overtaken' ? undefined : held;
    const attempt: OpenAttempt = {
      state: 'sending',
      write,
      key: earlier?.key ?? randomKey(),
      startedAt: Date.now(),
      typed: forms[slotOf(write)],
      revised: earlier && (earlier.revised || JSON.stringify(earlier.write) !== JSON.stringify(write)),
      inFeed: earlier?.inFeed,
    };
    const outcome = await dispatch(sendAttempt(attempt, isWatched));
    // The feed may already know. Without a connection it is asked as soon as there is one.
    if (outcome?.kind === 'unconfirmed' && getState().network.online) void dispatch(synchronise('feed'));
    return outcome;
  };
