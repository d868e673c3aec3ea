import { type Change, STATUSES } from '@employee-records/core';
import { t } from 'i18next';
import type { Alert } from '../../services/device/alerts';
import { rangeText } from '../../strings/format';
import type { State } from '..';
import { selectApplications } from '../applications';
import { selectListedApproval } from '../approvals';

/** What somebody else did. A reassignment is news only to the officer who must now decide. */
function isFromAnother({ event, mine, cause }: Change): boolean {
  if (cause === 'office') return true;
  if (cause === 'reassigned') return !mine && event === 'submitted';
  return mine ? event === 'approved' || event === 'rejected' : event === 'submitted' || event === 'cancelled';
}

/** The office can cause an event again, by moving or correcting an application a second time. */
function isRepeat({ event, mine, cause, application: { id, kind, status } }: Change, state: State): boolean {
  if (!cause) return false;
  const held = mine
    ? selectApplications(state, kind)?.find((application) => application.id === id)
    : selectListedApproval(state, id)?.application;
  return (
    held?.status === status ||
    state.sync.news.some((told) => told.application.id === id && told.event === event)
  );
}

/** What is worth telling, newest first: at most one thing of an application, and nothing since overtaken. */
export function newsIn(changes: readonly Change[], state: State): Change[] {
  const latest = new Map<string, Change>();
  for (const change of changes) {
    if (change.mine && change.cause === 'reassigned') continue;
    latest.delete(change.application.id);
    if (isFromAnother(change) && !isRepeat(change, state)) latest.set(change.application.id, change);
  }
  return [...latest.values()].reverse();
}

/** It shows on a locked screen, so it leaves out the type of leave too. */
export function headlineOf({
  mine,
  cause,
  application: { kind, status, applicantName: name },
}: Change): string {
  if (status === 'pending') return t(`alerts.${kind}.applied`, { name });
  if (mine) return t(`alerts.${kind}.${status}`);
  return t(`alerts.${kind}.${cause === 'office' ? 'changedByOffice' : 'cancelledByApplicant'}`, { name });
}

/** The one alert, if any, for a batch of news. */
export function alertFor(news: readonly Change[]): Alert | undefined {
  const [first] = news;
  if (!first) return undefined;
  const { mine, application } = first;
  const { kind, id } = application;
  if (news.length === 1)
    return { title: () => headlineOf(first), body: () => rangeText(application), target: { mine, kind, id } };

  const counts = () =>
    STATUSES.flatMap((status) => {
      const count = news.filter((item) => item.application.status === status).length;
      return count > 0 ? [t(`alerts.counted.${status}`, { count })] : [];
    });
  const allInOneQueue = news.every((item) => item.event === 'submitted' && item.application.kind === kind);
  return {
    title: () => counts().join(', '),
    body: () => t('alerts.summaryBody'),
    target: { mine, kind: allInOneQueue ? kind : undefined },
  };
}
