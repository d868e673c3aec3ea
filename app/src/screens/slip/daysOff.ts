import { type DateRange, type Holiday, holidayOn, type IsoDate } from '@employee-records/core';
import { t } from 'i18next';
import { rangeText } from '../../strings/format';
import { holidayName } from '../applications/facts';

/** Consecutive days off by name: `13 Mar 2027 (Second Saturday), 14 Mar 2027 (Sunday)`. A vacation is one range. */
export function daysOffText(dates: readonly IsoDate[], holidays: readonly Holiday[]): string | null {
  const runs: (DateRange & { name: string })[] = [];
  for (const date of dates) {
    const holiday = holidayOn(date, holidays);
    const [name, last] = [holiday ? holidayName(holiday) : t('sanction.sunday'), runs.at(-1)];
    if (last?.name === name) last.toDate = date;
    else runs.push({ name, fromDate: date, toDate: date });
  }
  return runs.map((run) => `${rangeText(run)} (${run.name})`).join(', ') || null;
}
