import { type Change, STATUSES } from '@employee-records/core';
import { t } from 'i18next';
import type { Alert } from '../../services/device/alerts';
import { rangeText } from '../../strings/format';
import type { State } from '..';
import { selectApplications } from '../applications';
import { selectListedApproval } from '../approvals';
import { selectMe } from '../session/me';

/** The officer it went to, where that is the news: for its applicant, and for an officer who had it before. */
const wentTo = ({ mine, event, movedTo }: Change) => (mine || event === 'deleted' ? movedTo : null);

/** What somebody else did. */
function isFromAnother({ event, mine, cause, movedTo, forwardedBy }: Change, state: State): boolean {
  if (cause === 'office') return true;
  if (cause === 'reassigned' && !mine && event === 'deleted')
    return Boolean(movedTo) && forwardedBy?.id !== selectMe(state)?.employee.id;
  if (cause === 'reassigned') return event === 'submitted';
  return mine ? event === 'approved' || event === 'rejected' : event === 'submitted' || event === 'cancelled';
}

/** The office can cause an event again, by moving or correcting an application a second time. */
function isRepeat(change: Change, state: State): boolean {
  const { event, mine, cause, application } = change;
  if (!cause || wentTo(change)) return false;
  const { id, kind, status } = application;
  const held = mine
    ? selectApplications(state, kind)?.find((own) => own.id === id)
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
    // To its applicant, the office's moving it is no news, and overtakes none.
    if (change.mine && change.cause === 'reassigned' && !change.forwardedBy) continue;
    latest.delete(change.application.id);
    if (isFromAnother(change, state) && !isRepeat(change, state)) latest.set(change.application.id, change);
  }
  return [...latest.values()].reverse();
}

/** It shows on a locked screen, so it leaves out the type of leave too. */
export function headlineOf(change: Change): string {
  const { mine, cause, application } = change;
  const { kind, status, applicantName: name } = application;
  const officer = wentTo(change)?.name;
  if (officer) return t(mine ? 'alerts.forwarded' : 'alerts.moved', { name, officer });
  if (mine) return t(`alerts.${kind}.${status === 'pending' ? 'cancelled' : status}`);
  if (cause === 'office') return t(`alerts.${kind}.changedByOffice`, { name });
  return t(`alerts.${kind}.${status === 'pending' ? 'applied' : 'cancelledByApplicant'}`, { name });
}

/** `2 new, 1 cancelled, 4 moved to Sunita Sharma` */
function tallyOf(news: readonly Change[]): string {
  const officers = news.flatMap((item) => wentTo(item)?.name ?? []);
  const byStatus = STATUSES.flatMap((status) => {
    const count = news.filter((item) => !wentTo(item) && item.application.status === status).length;
    return count > 0 ? [t(`alerts.counted.${status}`, { count })] : [];
  });
  const byOfficer = [...new Set(officers)].map((officer) =>
    t('alerts.counted.moved', { officer, count: officers.filter((name) => name === officer).length }),
  );
  return [...byStatus, ...byOfficer].join(', ');
}

/** The one alert, if any, for a batch of news. */
export function alertFor(news: readonly Change[]): Alert | undefined {
  const [first] = news;
  if (!first) return undefined;
  const { mine, application } = first;
  const { kind, id } = application;
  if (news.length === 1)
    return { title: () => headlineOf(first), body: () => rangeText(application), target: { mine, kind, id } };

  const allInOneQueue = news.every(
    (item) => item.event === 'submitted' && item.mine === mine && item.application.kind === kind,
  );
  return {
    title: () => tallyOf(news),
    body: () => t('alerts.summaryBody'),
    target: { mine, kind: allInOneQueue ? kind : undefined },
  };
}
