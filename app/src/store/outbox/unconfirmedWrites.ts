import type { Application, Kind } from '@employee-records/core';
import type { Thunk } from '..';
import { applicationsTopics, selectApplications } from '../applications';
import { isCurrent } from '../topics';
import type { OpenAttempt } from './attempt';
import { conclude, lookUp, sendAttempt } from './sending';
import { outbox } from './slice';
import { isAction, type Write } from './write';

/** A write cut off longer ago than this waits for the person to choose Retry. */
const RESUME_WITHIN_MS = 24 * 3_600_000;

function wasMadeFrom(application: Application, { body }: Write): boolean {
  const stored: Record<string, unknown> = application;
  return Object.entries({ half: null, ...body }).every(
    ([field, sent]) => (stored[field] ?? null) === (sent ?? null),
  );
}

/** A submission shows in the list under its key, or only in the feed if it has been deleted since. */
const settleSubmission =
  (attempt: OpenAttempt, kind: Kind): Thunk =>
  (dispatch, getState) => {
    const { write, key, revised, inFeed } = attempt;
    const list = selectApplications(getState(), kind);
    if (!list || !isCurrent(getState(), applicationsTopics[kind])) return;
    const application = list.find(({ requestKey }) => requestKey === key) ?? null;
    if (!application && !inFeed) return;
    const wasLatest = !revised || (application !== null && wasMadeFrom(application, write));
    dispatch(conclude(attempt, { kind: wasLatest ? 'done' : 'earlier', application }));
  };

/** Ends each unconfirmed write whose outcome can now be known, without ever carrying anything out. */
export const settleUnconfirmed: Thunk<Promise<void>> = async (dispatch, getState) => {
  const attempts = () => getState().drafts.attempts;
  for (const slot of Object.keys(attempts())) {
    const attempt = attempts()[slot];
    if (attempt?.state !== 'unconfirmed' && attempt?.state !== 'refused') continue;
    const { write } = attempt;
    if (write.type === 'submit') dispatch(settleSubmission(attempt, write.kind));
    else if (isAction(write)) {
      // Once the version has moved on, sending again can only fetch the first reply, or a refusal.
      const present = await dispatch(lookUp(write, write.id));
      const movedOn = present !== undefined && present?.version !== write.body.version;
      if (movedOn && attempts()[slot] === attempt) await dispatch(sendAttempt(attempt));
    }
  }
};

/** At the start of a session, finishes the writes that the app was killed in the middle of. */
export const resumeInterrupted: Thunk = (dispatch, getState) => {
  for (const [slot, attempt] of Object.entries(getState().drafts.attempts)) {
    if (attempt.state !== 'sending') continue;
    if (Date.now() - attempt.startedAt < RESUME_WITHIN_MS) void dispatch(sendAttempt(attempt));
    else dispatch(outbox.actions.stopped({ slot, state: 'unconfirmed' }));
  }
};
