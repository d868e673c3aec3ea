import type { Application, Kind } from '@employee-records/core';
import { mayHaveOtherTabs } from '../../services/device/storage';
import type { Thunk } from '..';
import { applicationsTopics, selectApplications } from '../applications';
import { bookTopic, checkBook } from '../service-book';
import { isCurrent } from '../topics';
import type { OpenAttempt } from './attempt';
import { conclude, lookUp, sendAttempt } from './sending';
import { outbox } from './slice';
import { slotOf, type Write } from './write';

/** A write cut off longer ago than this waits for the person to choose Retry. */
const RESUME_WITHIN_MS = 24 * 3_600_000;

/** A call's timeout, and a little more. */
const ENDS_WITHIN_MS = 20_000;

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

/** A report shows in the book under its key. */
const settleReport =
  (
    attempt: OpenAttempt,
    { note, entryId }: Extract<Write, { type: 'report' }>['body'],
  ): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (attempt.state === 'unconfirmed') await dispatch(checkBook);
    const book = bookTopic.select(getState()).data?.value;
    if (!book || getState().drafts.attempts[slotOf(attempt.write)] !== attempt) return;
    const made = book.queries.find(({ requestKey }) => requestKey === attempt.key);
    if (made) return void dispatch(conclude(attempt, { kind: made.note === note ? 'done' : 'earlier' }));
    // Retry is offered beside the entry. Once that is gone, sending again can only be refused, which ends the doubt.
    const entryIsGone = entryId && !book.entries.some(({ id }) => id === entryId);
    if (entryIsGone && attempt.state === 'unconfirmed') await dispatch(sendAttempt(attempt));
  };

/** Ends each unconfirmed write whose outcome can now be known, without ever carrying anything out. */
export const settleUnconfirmed: Thunk<Promise<void>> = async (dispatch, getState) => {
  const attempts = () => getState().drafts.attempts;
  for (const slot of Object.keys(attempts())) {
    const attempt = attempts()[slot];
    if (attempt?.state !== 'unconfirmed' && attempt?.state !== 'refused') continue;
    const { write } = attempt;
    if (write.type === 'submit') dispatch(settleSubmission(attempt, write.kind));
    else if (write.type === 'report') void dispatch(settleReport(attempt, write.body));
    else {
      // Once the version has moved on, sending again can only fetch the first reply, or a refusal.
      const present = await dispatch(lookUp(write, write.id));
      const movedOn = present !== undefined && present?.version !== write.body.version;
      if (movedOn && attempts()[slot] === attempt) await dispatch(sendAttempt(attempt));
    }
  }
};

/** Another tab may still be waiting for the reply. If so, it will have stored the outcome by then. */
const resumeIfAbandoned =
  (slot: string, attempt: OpenAttempt): Thunk =>
  (dispatch, getState) =>
    void setTimeout(
      () => {
        const held = getState().drafts.attempts[slot];
        if (held?.state === 'sending' && held.startedAt === attempt.startedAt)
          void dispatch(sendAttempt({ ...held, startedAt: Date.now() }));
      },
      attempt.startedAt + ENDS_WITHIN_MS - Date.now(),
    );

/** Finishes the writes that the app, or another tab of it, was killed in the middle of. */
export const resumeInterrupted: Thunk = (dispatch, getState) => {
  for (const [slot, attempt] of Object.entries(getState().drafts.attempts)) {
    if (attempt.state !== 'sending') continue;
    const age = Date.now() - attempt.startedAt;
    if (mayHaveOtherTabs() && Math.abs(age) < ENDS_WITHIN_MS) dispatch(resumeIfAbandoned(slot, attempt));
    else if (age < RESUME_WITHIN_MS) void dispatch(sendAttempt(attempt));
    else dispatch(outbox.actions.stopped({ slot, state: 'unconfirmed' }));
  }
};
