import { type Application, cancelledOnceStarted } from '@employee-records/core';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineStop } from '../../components/Timeline';
import { dayText, momentText } from '../../strings/format';
import { colour } from '../../theme';

interface Stop {
  title: string;
  when: string;
  dot: string;
  note?: string | null;
  hollow?: boolean;
}

export function cancelledText(application: Application): string {
  return cancelledOnceStarted(application)
    ? translate(`${application.kind}.cancelledOnceStarted`)
    : translate('application.cancelled');
}

export function StatusHistory({ application }: { application: Application }) {
  const { t } = useTranslation();
  const {
    status,
    approver: { name },
    createdAt,
    decidedAt,
    cancelledAt,
    remarks,
    cancelReason,
  } = application;
  const stops: Stop[] = [
    { title: t('application.submitted'), when: momentText(createdAt), dot: colour.primary },
  ];
  if (decidedAt) {
    stops.push({
      title: t(status === 'rejected' ? 'application.rejected' : 'application.approved', { name }),
      when: momentText(decidedAt),
      dot: status === 'rejected' ? colour.danger : colour.success,
      note: remarks && t('application.remarks', { text: remarks }),
    });
  } else {
    const when = t('application.since', { date: dayText(createdAt) });
    stops.push({ title: t('application.waiting', { name }), when, dot: colour.warning, hollow: true });
  }
  if (cancelledAt) {
    const note = cancelReason && t('application.cancelledBecause', { text: cancelReason });
    stops.push({ title: cancelledText(application), when: momentText(cancelledAt), dot: colour.muted, note });
  }

  return (
    <Card title={t('application.timeline')}>
      <View aria-live="polite">
        {stops.map(({ title, when, note, dot, hollow }, index) => (
          <TimelineStop key={index} dot={dot} hollow={hollow} last={index === stops.length - 1}>
            <Text variant="strong">{title}</Text>
            <Text variant="small">{when}</Text>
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
