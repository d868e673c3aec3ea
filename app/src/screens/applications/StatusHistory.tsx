import { type Application, cancelledOnceStarted, laterOf } from '@employee-records/core';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineStop } from '../../components/Timeline';
import { dayText, momentText } from '../../strings/format';
import { colour } from '../../theme';
import { orderOf, reasonOf } from './facts';

interface Stop {
  title: string;
  at: string;
  dot: string;
  note?: string | null;
  /** It began at that time, and has not ended. */
  ongoing?: boolean;
}

/** What sets a cancellation apart from an ordinary one, if anything. */
export function unusualCancellation(application: Application): string | undefined {
  const { kind, cancelledBy, employeeId } = application;
  if (cancelledBy && cancelledBy.id !== employeeId)
    return t('application.corrected', { name: cancelledBy.name });
  return cancelledOnceStarted(application) ? t(`${kind}.cancelledOnceStarted`) : undefined;
}

/** When it came to its present officer. */
const heldSince = ({ createdAt, reassignedAt, forwards }: Application) =>
  laterOf(reassignedAt ?? createdAt, forwards.at(-1)?.at ?? createdAt);

export const waitingText = (application: Application): string =>
  t('application.with', { name: application.approver.name, date: dayText(heldSince(application)) });

/** Who approved, rejected or recorded it, once somebody has. */
export function decidedText(application: Application): string | null {
  const { status, decidedBy } = application;
  const deed = orderOf(application) !== null ? 'recorded' : status === 'rejected' ? status : 'approved';
  return decidedBy && t(`application.${deed}`, { name: decidedBy.name });
}

const remarksText = (text: string | null) => text && t('application.remarks', { text });

function stopsOf(application: Application): Stop[] {
  const { status, approver, forwards, remarks, cancelReason } = application;
  const { createdAt, decidedAt, reassignedAt, reassignedBy, cancelledAt } = application;
  const recorded = orderOf(application) !== null;
  const stops: Stop[] = recorded
    ? []
    : [{ title: t('application.submitted'), at: createdAt, dot: colour.primary }];
  for (const { by, to, remarks: said, at } of forwards) {
    const title = t('application.forwarded', { name: by.name, to: to.name });
    stops.push({ title, at, dot: colour.primary, note: remarksText(said) });
  }
  const decided = decidedText(application);
  if (decided && decidedAt) {
    stops.push({
      title: decided,
      at: decidedAt,
      dot: status === 'rejected' ? colour.danger : colour.success,
      note: recorded ? reasonOf(application) : remarksText(remarks),
    });
  }
  if (reassignedAt) {
    const { name } = forwards.find(({ at }) => at > reassignedAt)?.by ?? approver;
    stops.push({
      title: t('application.reassigned', { name }),
      at: reassignedAt,
      dot: colour.primary,
      note: reassignedBy && t('application.doneBy', { name: reassignedBy.name }),
    });
  }
  if (cancelledAt) {
    stops.push({
      title: unusualCancellation(application) ?? t('application.cancelled'),
      at: cancelledAt,
      dot: colour.muted,
      note: cancelReason && t('application.cancelledBecause', { text: cancelReason }),
    });
  }
  if (status === 'pending') {
    const title = t('application.waiting', { name: approver.name });
    stops.push({ title, at: heldSince(application), dot: colour.warning, ongoing: true });
  }
  return stops.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export function StatusHistory({ application }: { application: Application }) {
  useTranslation();
  const stops = stopsOf(application);
  return (
    <Card title={t('application.timeline')}>
      <View aria-live="polite">
        {stops.map(({ title, at, note, dot, ongoing }, index) => (
          <TimelineStop key={index} dot={dot} hollow={ongoing} last={index === stops.length - 1}>
            <Text variant="strong">{title}</Text>
            <Text variant="small">
              {ongoing ? t('application.since', { date: dayText(at) }) : momentText(at)}
            </Text>
            {note ? (
              <Text variant="small" colour={colour.body} selectable>
                {note}
              </Text>
            ) : null}
          </TimelineStop>
        ))}
      </View>
    </Card>
  );
}
