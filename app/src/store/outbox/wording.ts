import type { Application, Status } from '@employee-records/core';
import { t } from 'i18next';
import { refusalIn } from '../../services/failure';
import { applicationTitle, rangeText, refusalText } from '../../strings/format';
import type { State } from '..';
import { selectApplications } from '../applications';
import { selectApproval } from '../approvals';
import type { Outcome } from './slice';
import { type ApplicationWrite, sortOf } from './write';

/** What the device holds of the application that a write is about, and for a decision whose it is. */
export type Subject = { application?: Application; name?: string };

export function selectSubject(state: State, write: ApplicationWrite): Subject {
  if (write.type === 'submit') return {};
  const { kind, id } = write;
  if (write.type !== 'decide')
    return { application: selectApplications(state, kind)?.find((item) => item.id === id) };
  const approval = selectApproval(state, { kind, id });
  return { application: approval?.application, name: approval?.applicant.name };
}

export const subjectText = ({ application, name }: Subject): string | undefined =>
  application && [name, applicationTitle(application), rangeText(application)].filter(Boolean).join(', ');

export { sortOf };

function statusLeftBy(write: ApplicationWrite): Status {
  if (write.type === 'decide') return write.body.decision === 'approve' ? 'approved' : 'rejected';
  return write.type === 'cancel' ? 'cancelled' : 'pending';
}

function doneText(
  write: ApplicationWrite,
  application: Application | null | undefined,
  name: string | undefined,
): string {
  const wentThrough = t(`writes.${sortOf(write)}.wentThrough`);
  if (application === null && write.type === 'submit') return `${wentThrough} ${t('outcome.deletedSince')}`;
  if (!application) return wentThrough;

  const { status, approver } = application;
  if (status !== statusLeftBy(write)) {
    return `${wentThrough} ${t('outcome.now', { subject: subjectText({ application, name }), status: t(`status.${status}`) })}`;
  }
  const subject = subjectText({ application });
  if (status === 'pending') return t('outcome.submitted', { subject, name: approver.name });
  if (status !== 'cancelled')
    return t(`outcome.${status}`, { subject, name: name ?? t('outcome.applicant') });
  if (application.kind === 'tour') return t('outcome.tourCancelled');
  if (application.chargedTo === null) return t('outcome.leaveCancelled');
  return t('outcome.restored', { count: (application.daysRestored ?? 0) * application.chargeRate });
}

export function outcomeText(
  write: ApplicationWrite,
  outcome: Exclude<Outcome, { kind: 'earlier' }>,
  subject: Subject,
): string {
  if (outcome.kind === 'done') return doneText(write, outcome.application, subject.name);
  const refusal = outcome.kind === 'refused' && refusalIn(outcome.failure);
  const sentence = t(`writes.${sortOf(write)}.${outcome.kind}`);
  return [subjectText(subject), sentence, refusal && refusalText(refusal)].filter(Boolean).join('\n');
}
