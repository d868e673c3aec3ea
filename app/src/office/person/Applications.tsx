import { lengthOf, partOf, toDays } from '@employee-records/core';
import type { DeskApplication } from '@employee-records/core/office';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { daysText, figureText, leaveTypeText, rangeText } from '../../strings/format';
import { Wrap } from '../parts/arrangement';
import { type Column, Table } from '../parts/Table';
import { t } from '../strings';
import type { SectionProps } from './dialog';
import { ChangeKindDialog, CorrectDialog, datesTaken, RecordDialog } from './leaveDialogs';

function standingOf(application: DeskApplication): string | null {
  if (application.status === 'pending')
    return t('person.with', { name: application.approver?.name ?? t('outsideOfficer') });
  const taken = application.status === 'cancelled' && datesTaken(application);
  return taken ? t('person.taken', { dates: rangeText(taken) }) : null;
}

/** Leave that was cancelled after it began was still taken in part. */
function shortenedText(application: DeskApplication): string | null {
  const taken = application.status === 'cancelled' && datesTaken(application);
  if (!taken) return null;
  const days = toDays(lengthOf(partOf(application, taken)));
  return t('paperLeave.shortened', { taken: figureText(days), days: daysText(application.days) });
}

export function Applications({ file: { applications }, mayChange, ask }: SectionProps) {
  const status = (application: DeskApplication) => (
    <View style={layout.spread}>
      {shortenedText(application) ? (
        <Text variant="strong">{shortenedText(application)}</Text>
      ) : (
        <StatusChip status={application.status} />
      )}
      <Text variant="small" style={layout.shrink}>
        {standingOf(application)}
      </Text>
    </View>
  );
  const actions = (application: DeskApplication) =>
    mayChange && datesTaken(application) ? (
      <Wrap>
        <Button look="outline" label={t('correct.title')} onPress={ask(CorrectDialog, application.id)} />
        {application.kind === 'leave' && (
          <Button
            look="outline"
            label={t('changeKind.title')}
            onPress={ask(ChangeKindDialog, application.id)}
          />
        )}
      </Wrap>
    ) : null;
  const columns: Column<DeskApplication>[] = [
    [t('fields.number'), 2, ({ number }) => number],
    [
      t('fields.kind'),
      3,
      (application) => (application.kind === 'leave' ? leaveTypeText(application) : t('onTour')),
    ],
    [t('fields.dates'), 4, rangeText],
    [t('fields.days'), 1, ({ days }) => figureText(days)],
    [t('person.status'), 4, status],
    [t('person.actions'), 6, actions],
  ];
  return (
    <Card title={t('person.applications')}>
      <Wrap>
        {mayChange && <Button look="outline" label={t('record.title')} onPress={ask(RecordDialog)} />}
      </Wrap>
      {applications.length > 0 ? (
        <Table label={t('person.applications')} columns={columns} rows={applications} />
      ) : (
        <Text>{t('person.noApplications')}</Text>
      )}
    </Card>
  );
}
