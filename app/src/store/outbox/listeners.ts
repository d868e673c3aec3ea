import type { Application } from '@employee-records/core';
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { showToast, withdrawToast } from '../../services/device/toast';
import { refusalIn } from '../../services/failure';
import type { AppDispatch, State, Thunk } from '..';
import { applicationsTopics, updateCachedApplication } from '../applications';
import { updateCachedApproval } from '../approvals';
import { balancesTopic } from '../balances';
import { checkBook } from '../service-book';
import { syncRecords } from '../source';
import { freshen, outdate } from '../topics';
import { type Outcome, type WriteEnd, writeEnded } from './slice';
import { outcomeText, selectSubject } from './wording';
import { slotOf } from './write';

/** A screen that is still open shows a failure in place. Success usually closes it, so that is always told. */
const tell =
  ({ write, outcome, watched }: WriteEnd): Thunk =>
  (_, getState) => {
    // Edits that were left behind are asked about on Home and beside their record.
    if (outcome.kind === 'earlier' || (watched && outcome.kind !== 'done')) return;
    const options = { about: slotOf(write), stays: outcome.kind === 'refused' };
    if (write.type === 'report')
      return showToast(
        () => t(`writes.report.${outcome.kind === 'done' ? 'wentThrough' : outcome.kind}`),
        options,
      );
    const subject = selectSubject(getState(), write);
    showToast(() => outcomeText(write, outcome, subject), options);
  };

function applicationIn(outcome: Outcome): Application | null | undefined {
  if (!('failure' in outcome)) return outcome.application;
  const refusal = refusalIn(outcome.failure);
  return refusal?.code === 'changed' ? refusal.current : undefined;
}

const updateCaches =
  ({ write, outcome }: WriteEnd): Thunk =>
  (dispatch) => {
    if (outcome.kind === 'unconfirmed') return;
    if (write.type === 'report') return void dispatch(checkBook);
    const { kind, type } = write;
    const application = applicationIn(outcome);
    const id = application?.id ?? slotOf(write);
    if (type === 'decide') {
      if (application !== undefined) dispatch(updateCachedApproval(kind, id, application));
      return void dispatch(syncRecords);
    }
    if (application !== undefined) dispatch(updateCachedApplication(kind, id, application));
    // The list has just moved, so the balances do not wait for their turn.
    if (kind === 'leave') void dispatch(freshen(balancesTopic));
    dispatch(outdate(applicationsTopics[kind]));
    void dispatch(syncRecords);
  };

export function writeListeners() {
  const { middleware, startListening } = createListenerMiddleware<State, AppDispatch>();
  // Telling comes first, while the caches still name the applicant.
  for (const respond of [tell, updateCaches]) {
    startListening({
      actionCreator: writeEnded,
      effect: ({ payload }, { dispatch }) => dispatch(respond(payload)),
    });
  }
  startListening({
    predicate: (_, now, before) => now.drafts.attempts !== before.drafts.attempts,
    effect: (_, { getState, getOriginalState }) =>
      withdrawToast((slot) => getState().drafts.attempts[slot] !== getOriginalState().drafts.attempts[slot]),
  });
  return middleware;
}
