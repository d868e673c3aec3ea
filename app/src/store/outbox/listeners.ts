import type { Application } from '@employee-records/core';
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { showToast } from '../../services/device/toast';
import { refusalIn } from '../../services/failure';
import { applicationTitle, daysText, rangeText } from '../../strings/format';
import type { AppDispatch, State } from '..';
import { updateCachedApplication } from '../applications';
import { updateCachedApproval } from '../approvals';
import { syncRecords } from '../source';
import { type WriteEnd, writeEnded } from './slice';
import { slotOf } from './write';

function updateCaches({ write, result }: WriteEnd, dispatch: AppDispatch) {
  const refusal = refusalIn(result.error);
  const application = refusal?.code === 'changed' ? refusal.current : result.data;
  const update = write.type === 'decide' ? updateCachedApproval : updateCachedApplication;
  if (application !== undefined)
    dispatch<unknown>(update(write.kind, application?.id ?? slotOf(write), application));
  if (!result.error || refusal) void dispatch(syncRecords);
}

function outcomeText(application: Application | null): string {
  if (!application) return t('outcome.deleted');
  const { approver, status } = application;
  const values = { name: approver.name, title: applicationTitle(application), dates: rangeText(application) };
  if (status === 'pending') return t('outcome.submitted', values);
  if (status !== 'cancelled') return t(`outcome.${status}`, values);
  if (application.kind === 'tour') return t('outcome.cancelled');
  return t('outcome.restored', { days: daysText(application.daysRestored ?? 0) });
}

function tell({ result, edited }: WriteEnd) {
  if (result.error) return;
  const outcome = outcomeText(result.data);
  showToast(edited ? t('failure.earlierWentThrough', { outcome }) : outcome, { stays: edited });
}

export function writeListeners() {
  const { middleware, startListening } = createListenerMiddleware<State, AppDispatch>();
  startListening({
    actionCreator: writeEnded,
    effect: ({ payload }, { dispatch }) => updateCaches(payload, dispatch),
  });
  startListening({ actionCreator: writeEnded, effect: ({ payload }) => tell(payload) });
  return middleware;
}
