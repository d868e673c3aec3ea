import type { Application, Balance, Refusal, Status } from '@employee-records/core';
import { t } from 'i18next';
import { refusalIn } from '../../services/failure';
import { cancelledText } from '../../strings/days';
import { applicationTitle, rangeText, refusalText } from '../../strings/format';
import type { State } from '..';
import { selectApplications } from '../applications';
import { selectApproval } from '../approvals';
import { selectBalances } from '../balances';
import type { Outcome } from './slice';
import { type ApplicationWrite, sortOf } from './write';

/** What the device holds of the application that a write is about, and for a decision whose it is. */
export type Subject = { application?: Application; name?: string; balances?: Balance[] };

export function selectSubject(state: State, write: ApplicationWrite): Subject {
  if (write.type === 'submit') return {};
  const { kind, id } = write;
  if (write.type !== 'decide') {
    const application = selectApplications(state, kind)?.find((item) => item.id === id);
    return { application, balances: selectBalances(state) };
  }
  const approval = selectApproval(state, { kind, id });
  return { application: approval?.application, name: approval?.applicant.name };
}

export const subjectText = ({ application, name }: Subject): string | undefined =>
  application && [name, applicationTitle(application), rangeText(application)].filter(Boolean).join(', ');

const STATUS_AFTER = { approve: 'approved', reject: 'rejected', forward: 'pending' } as const;

function statusLeftBy(write: ApplicationWrite): Status {
  if (write.type === 'decide') return STATUS_AFTER[write.body.decision];
  return write.type === 'cancel' ? 'cancelled' : 'pending';
}

function doneText(
  write: ApplicationWrite,
  application: Application | null | undefined,
  { name, balances = [] }: Subject,
): string {
  const wentThrough = t(`writes.${sortOf(write)}.wentThrough`);
  if (application === null && write.type === 'submit') return `${wentThrough} ${t('outcome.deletedSince')}`;
  if (!application) return wentThrough;

  const { status, approver } = application;
  if (status !== statusLeftBy(write)) {
    return `${wentThrough} ${t('outcome.now', { subject: subjectText({ application, name }), status: t(`status.${status}`) })}`;
  }
  const subject = subjectText({ application });
  if (status === 'pending')
    return t(write.type === 'decide' ? 'outcome.forwarded' : 'outcome.submitted', {
      subject,
      name: approver.name,
    });
  if (status !== 'cancelled')
    return t(`outcome.${status}`, { subject, name: name ?? t('outcome.applicant') });
  if (application.kind === 'tour') return t('outcome.tourCancelled');
  return t('outcome.leaveCancelled', { days: cancelledText(application, balances) });
}

/** An officer who could open an application is refused it only once it has been withdrawn or moved. */
export function goneText(refusal: Refusal | undefined): string | undefined {
  if (refusal?.code === 'not-found') return t('approvals.moved');
  return refusal?.code === 'changed' && refusal.current === null ? t('approvals.withdrawn') : undefined;
}

export function outcomeText(
  write: ApplicationWrite,
  outcome: Exclude<Outcome, { kind: 'earlier' }>,
  subject: Subject,
): string {
  if (outcome.kind === 'done') return doneText(write, outcome.application, subject);
  const refusal = outcome.kind === 'refused' ? refusalIn(outcome.failure) : undefined;
  const why = (write.type === 'decide' && goneText(refusal)) || (refusal && refusalText(refusal));
  const sentence = t(`writes.${sortOf(write)}.${outcome.kind}`);
  return [subjectText(subject), sentence, why].filter(Boolean).join('\n');
}
