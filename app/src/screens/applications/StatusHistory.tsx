import { type Application, cancelledOnceStarted } from '@employee-records/core';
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
export const heldSince = ({ reassignedAt, createdAt }: Application) => reassignedAt ?? createdAt;

function stopsOf(application: Application): Stop[] {
  const {
    status,
    approver,
    createdAt,
    decidedAt,
    reassignedAt,
    reassignedBy,
    cancelledAt,
    remarks,
    cancelReason,
  } = application;
  const { name } = application.decidedBy ?? approver;
  const stops: Stop[] = [];
  if (orderOf(application) !== null) {
    const title = t('application.recorded', { name });
    stops.push({ title, at: createdAt, dot: colour.success, note: reasonOf(application) });
  } else {
    stops.push({ title: t('application.submitted'), at: createdAt, dot: colour.primary });
    if (decidedAt) {
      stops.push({
        title: t(status === 'rejected' ? 'application.rejected' : 'application.approved', { name }),
        at: decidedAt,
        dot: status === 'rejected' ? colour.danger : colour.success,
        note: remarks && t('application.remarks', { text: remarks }),
      });
    }
  }
  if (reassignedAt) {
    stops.push({
      title: t('application.reassigned', { name: approver.name }),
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
    const title = t('application.waiting', { name });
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
