import { yearOf } from '@employee-records/core';
import type { ListedHoliday } from '@employee-records/core/office';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { inLanguage } from '../../strings/language';
import { Wrap } from '../parts/arrangement';
import { type Column, Table } from '../parts/Table';
import { useOverview, useRead, useToday } from '../store';
import { t } from '../strings';
import { getHolidays } from './calls';
import { HolidayDialog, type HolidayTask } from './HolidayDialog';
import { whenText } from './when';

export function HolidaysPage() {
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const [task, setTask] = useState<HolidayTask>();
  const source = useRead(getHolidays(year));
  const under = useOverview().data?.under;
  const mayChange = under === null;

  const actions = (holiday: ListedHoliday) => (
    <Wrap>
      {(['edit', 'remove'] as const).map((action) => (
        <Button
          key={action}
          look="outline"
          label={t(`holidays.${action}`)}
          onPress={() => setTask({ action, holiday })}
        />
      ))}
    </Wrap>
  );
  const columns: Column<ListedHoliday>[] = [
    [t('holidays.when'), 3, whenText],
    [t('fields.name'), 3, ({ name, nameHi }) => inLanguage(name, nameHi)],
    [t('fields.office'), 2, ({ office }) => office ?? t('fields.every.office')],
  ];
  if (mayChange) columns.push([t('holidays.actions'), 4, actions]);

  const list = (
    title: string,
    rows: ListedHoliday[],
    remark: string | false,
    action: 'add' | 'addWeekly',
  ) => (
    <Card title={title}>
      <Wrap>
        {mayChange && <Button label={t(`holidays.${action}`)} onPress={() => setTask({ action })} />}
      </Wrap>
      {remark && <Text>{remark}</Text>}
      {rows.length > 0 && <Table label={title} columns={columns} rows={rows} />}
    </Card>
  );
  const years = [thisYear - 1, thisYear, thisYear + 1].map((value) => ({ value, label: String(value) }));
  const dated = source.data?.items.filter(({ date }) => date !== null) ?? [];

  return (
    <>
      {under && <Notice tone="plain" text={t('holidays.onlyAll')} />}
      <ChoiceRow look="chips" label={t('holidays.year')} options={years} value={year} onChange={setYear} />
      {source.data ? (
        <>
          {list(t('holidays.dated', { year }), dated, dated.length === 0 && t('holidays.none'), 'add')}
          {list(
            t('holidays.weekly'),
            source.data.items.filter(({ date }) => date === null),
            t('holidays.sundays'),
            'addWeekly',
          )}
        </>
      ) : (
        <NotYet source={source} />
      )}
      {task && <HolidayDialog {...task} onClose={() => setTask(undefined)} />}
    </>
  );
}
