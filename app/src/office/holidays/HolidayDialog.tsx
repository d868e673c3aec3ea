import type { HolidayReply, ListedHoliday } from '@employee-records/core/office';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Wrap } from '../parts/arrangement';
import { DateField, FilterField, type Typed, typedDate } from '../parts/fields';
import { RecordDialog } from '../parts/RecordDialog';
import { counted, personText, t } from '../strings';
import { changeHoliday } from './calls';
import { TouchedLeaveList } from './TouchedLeaveList';
import { ruleText, weekdayText, weekText } from './when';

export interface HolidayTask {
  action: 'add' | 'addWeekly' | 'edit' | 'remove';
  holiday?: ListedHoliday;
}

const SATURDAY = 6;

function WeeklyFields({ control }: { control: Control<Typed> }) {
  const weeks = [1, 2, 3, 4, 5].map((week) => ({ value: String(week), label: weekText(week) }));
  const weekdays = [1, 2, 3, 4, 5].map((day) => ({ value: String(day), label: weekdayText(day) }));
  return (
    <Wrap width={160}>
      <Select control={control} name="week" label={t('holidays.week')} prompt={weekText(0)} options={weeks} />
      <Select
        control={control}
        name="weekday"
        label={t('holidays.weekday')}
        prompt={weekdayText(SATURDAY)}
        options={weekdays}
      />
    </Wrap>
  );
}

function Recounted({ touched, recounted, short }: HolidayReply) {
  const names = touched
    .filter(({ id }) => short.includes(id))
    .map(({ person, number }) => `${personText(person)} ${number}`);
  return (
    <>
      {recounted.length > 0 && <Text>{t('holidays.recounted', counted(recounted.length))}</Text>}
      {names.length > 0 && <Notice tone="warning" text={t('holidays.short', { names: names.join(', ') })} />}
    </>
  );
}

export function HolidayDialog({ action, holiday, onClose }: HolidayTask & { onClose(): void }) {
  const [recount, setRecount] = useState<string[]>([]);
  const weekly = holiday ? holiday.date === null : action === 'addWeekly';
  const blank = {
    date: holiday?.date ? typedDate(holiday.date) : '',
    week: String(holiday?.week ?? ''),
    weekday: holiday?.weekday === SATURDAY ? '' : String(holiday?.weekday ?? ''),
    name: holiday?.name ?? '',
    nameHi: holiday?.nameHi ?? '',
    office: holiday?.office ?? '',
  };
  const dateIn = ({ date, week, weekday }: Typed) =>
    weekly ? ruleText(Number(week), Number(weekday || SATURDAY)) : date;
  const replaces = holiday && { date: dateIn(blank), office: blank.office };

  const fields = (control: Control<Typed>) => (
    <>
      {weekly ? (
        <WeeklyFields control={control} />
      ) : (
        <DateField control={control} name="date" label={t('fields.date')} />
      )}
      <TextField control={control} name="name" label={t('fields.name')} />
      <TextField control={control} name="nameHi" label={t('holidays.nameHi')} />
      <FilterField control={control} name="office" />
    </>
  );
  return (
    <RecordDialog
      title={holiday ? `${t(`holidays.${action}`)}: ${holiday.name}` : t(`holidays.${action}`)}
      blank={blank}
      fields={action === 'remove' ? undefined : fields}
      call={(typed, step) =>
        changeHoliday({
          ...(action !== 'remove' && { ...typed, date: dateIn(typed) }),
          replaces,
          recount,
          ...step,
        })
      }
      offers={({ touched }) => <TouchedLeaveList touched={touched} ticked={recount} onChange={setRecount} />}
      outcome={(saved) => <Recounted {...saved} />}
      onClose={onClose}
    />
  );
}
