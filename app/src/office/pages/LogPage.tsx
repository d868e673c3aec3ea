import { isIsoDate } from '@employee-records/core';
import { type ImportTable, importWords } from '@employee-records/core/import-messages';
import type { LogEntry } from '@employee-records/core/office';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/Card';
import { dateText, figureText, momentText, rangeText } from '../../strings/format';
import { currentLanguage } from '../../strings/language';
import { getLog, getPerson } from '../calls';
import { Wrap } from '../parts/arrangement';
import { DateField, PersonField, readDate, type Typed, useLeaveTypeName } from '../parts/fields';
import { type Column, Pages, Table } from '../parts/Table';
import { usePlace } from '../places';
import { useRead } from '../store';
import { counted, personText, t } from '../strings';

function forWhom({ people, peopleTotal }: LogEntry): string {
  return peopleTotal > people.length
    ? t('log.many', counted(peopleTotal))
    : people.map(personText).join(', ');
}

export function LogPage() {
  const { id = '' } = usePlace();
  const typeName = useLeaveTypeName();
  const opened = useRead(getPerson(id), { skip: !id }).data?.employee;
  const { control, watch } = useForm<Typed>({ defaultValues: { employeeId: id, date: '' } });
  const date = readDate(watch('date'));
  const query = { employeeId: watch('employeeId') || undefined, date: isIsoDate(date) ? date : undefined };

  function what({ action, officer, details }: LogEntry): string {
    const { number, leaveTypeCode, fromDate, toDate, date, days, tables = [] } = details;
    const parts = [
      t(`log.actions.${action}`),
      number,
      typeName(leaveTypeCode),
      fromDate && toDate && rangeText({ fromDate, toDate }),
      days && `${days > 0 ? '+' : ''}${figureText(days)}`,
      date && dateText(date),
      officer && t('log.toOfficer', officer),
      ...tables.map((table) => importWords(currentLanguage(), 'desk').table(table as ImportTable)),
    ];
    return parts.filter(Boolean).join(' · ');
  }
  const columns: Column<LogEntry>[] = [
    [t('log.when'), 3, ({ at }) => momentText(at)],
    [t('log.who'), 3, ({ clerk }) => (clerk ? personText(clerk) : t('changes.operator'))],
    [t('log.what'), 5, what],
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
    </Card>
  );
}
