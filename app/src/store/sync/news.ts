import type { Change } from '@employee-records/core';
import { t } from 'i18next';
import type { Alert } from '../../services/device/alerts';
import { say } from '../../strings';
import { rangeText } from '../../strings/format';

const NEWS_FOR_APPLICANT = ['approved', 'rejected'] as const;
const NEWS_FOR_APPROVER = ['submitted', 'cancelled'] as const;

const newsIn = ({ event, mine }: Change) =>
  (mine ? NEWS_FOR_APPLICANT : NEWS_FOR_APPROVER).find((news) => news === event);

/**
 * The one alert, if any, for a batch of changes. Only the latest event of an application counts, and
 * only if someone else caused it. It shows on a locked screen, so it leaves out the type of leave too.
 */
export function alertFor(changes: readonly Change[]): Alert | undefined {
  const latest = new Map(changes.map((change) => [change.application.id, change]));
  const news = [...latest.values()].flatMap((change) => {
    const event = newsIn(change);
    return event ? [{ ...change, event }] : [];
  });
  const [first] = news;
  if (!first) return undefined;

  const { event, mine, application } = first;
  const { kind, id, applicantName: name } = application;
  if (news.length === 1) {
    return {
      title: t(`alerts.${event}`, { kind: say(kind), name }),
      body: rangeText(application),
      target: { mine, kind, id },
    };
  }
  const oneList = news.every((other) => other.mine === mine && other.application.kind === kind);
  return {
    title: t('alerts.summary', { count: news.length }),
    body: t('alerts.summaryBody'),
    target: { mine, kind: oneList ? kind : undefined },
  };
}
