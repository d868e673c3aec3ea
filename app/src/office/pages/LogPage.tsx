import { isIsoDate } from '@employee-records/core';
import type { ImportTable } from '@employee-records/core/import-messages';
import { LOG_LINES_SHOWN, type LogEntry } from '@employee-records/core/office';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { dateText, figureText, momentText, rangeText } from '../../strings/format';
import { space } from '../../theme';
import { getLog, getLoggedChanges, getPerson } from '../calls';
import { Wrap } from '../parts/arrangement';
import { DateField, PersonField, readDate, type Typed, useLeaveTypeName } from '../parts/fields';
import { ChangeTable, deskWords, subjectOf, WhatChanges } from '../parts/Preview';
import { type Column, Pages, Table } from '../parts/Table';
import { usePlace } from '../places';
import { useRead } from '../store';
import { counted, personText, t } from '../strings';

function forWhom({ people, peopleTotal }: LogEntry): string {
  const names = people.map(personText).join(', ');
  return peopleTotal > people.length
    ? t('log.andMore', { names, ...counted(peopleTotal - people.length) })
    : names;
}

function ChangesDialog({ id, employeeId, onClose }: { id: number; employeeId?: string; onClose(): void }) {
  return (
    <Dialog title={t('log.changes')} dismiss={{ label: t('translation:common.close'), onPress: onClose }}>
      <Pages call={(page) => getLoggedChanges(id, { employeeId, ...page })} empty={t('log.none')}>
        {(changes) => <ChangeTable changes={changes} heading={t('log.changes')} />}
      </Pages>
    </Dialog>
  );
}

export function LogPage() {
  const { id = '' } = usePlace();
  const typeName = useLeaveTypeName();
  const opened = useRead(getPerson(id), { skip: !id }).data?.employee;
  const { control, watch } = useForm<Typed>({ defaultValues: { employeeId: id, date: '' } });
  const date = readDate(watch('date'));
  const query = { employeeId: watch('employeeId') || undefined, date: isIsoDate(date) ? date : undefined };

  const [shownEntry, showEntry] = useState<number>();

  function summary({ action, from, officer, details }: LogEntry): string {
    const { number, leaveTypeCode, fromDate, toDate, date, days, reason, books, tables = [] } = details;
    const parts = [
      t(`log.actions.${action}`),
      number,
      typeName(leaveTypeCode),
      fromDate && toDate && rangeText({ fromDate, toDate }),
      days && `${days > 0 ? '+' : ''}${figureText(days)}`,
      date && dateText(date),
      from && t('log.fromOfficer', from),
      officer && t(action === 'clerk-appointed' ? 'log.under' : 'log.toOfficer', officer),
      books && t('log.withBooks'),
      reason,
      ...tables.map((table) => deskWords().table(table as ImportTable)),
    ];
    return parts.filter(Boolean).join(' · ');
  }
  function what(entry: LogEntry) {
    const { id, changes, peopleTotal } = entry;
    return (
      <View style={{ gap: space.tight }}>
        <Text variant="strong">{summary(entry)}</Text>
        {changes.length > LOG_LINES_SHOWN ? (
          <Wrap>
            <Button look="outline" label={t('log.showChanges')} onPress={() => showEntry(id)} />
          </Wrap>
        ) : (
          changes.map((change, index) => (
            <View key={index}>
              {(peopleTotal !== 1 || change.record !== null) && (
                <Text variant="small">{subjectOf(change)}</Text>
              )}
              <WhatChanges {...change} effect={null} />
            </View>
          ))
        )}
      </View>
    );
  }
  const columns: Column<LogEntry>[] = [
    [t('log.when'), 3, ({ at }) => momentText(at)],
    [t('log.who'), 3, ({ clerk }) => (clerk ? personText(clerk) : t('changes.operator'))],
    [t('log.what'), 7, what],
    [t('log.forWhom'), 3, forWhom],
    [t('fields.orderNumber'), 2, ({ orderNumber }) => orderNumber],
  ];
  const suggested = [
    { value: '', label: t('log.anyone') },
    ...(opened ? [{ value: id, label: personText(opened) }] : []),
  ];

  return (
    <Card>
      <Wrap width={280}>
        <PersonField control={control} name="employeeId" label={t('log.person')} suggested={suggested} />
        <DateField control={control} name="date" label={t('fields.date')} />
      </Wrap>
      <Pages call={(page) => getLog({ ...query, ...page })} empty={t('log.none')}>
        {(entries) => <Table label={t('pages.log')} columns={columns} rows={entries} />}
      </Pages>
      {shownEntry !== undefined && (
        <ChangesDialog id={shownEntry} employeeId={query.employeeId} onClose={() => showEntry(undefined)} />
      )}
    </Card>
  );
}
