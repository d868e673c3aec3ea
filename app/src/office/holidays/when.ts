import { formatDateAs, plusDays } from '@employee-records/core';
import type { ListedHoliday } from '@employee-records/core/office';
import { dateLocale } from '../../strings/format';
import { t } from '../strings';

const A_SUNDAY = '2023-01-01';

const WEEKS = ['every', 'first', 'second', 'third', 'fourth', 'fifth'] as const;

export const weekText = (week: number) => t(`holidays.weeks.${WEEKS[week] ?? 'every'}`);

export const weekdayText = (weekday: number) =>
  formatDateAs(plusDays(A_SUNDAY, weekday), 'EEEE', dateLocale());

/** A weekly rule in words that the server reads, in either language. Week 0 is every week. */
export const ruleText = (week: number, weekday: number) => `${weekText(week)} ${weekdayText(weekday)}`;

export const whenText = ({ date, week, weekday }: ListedHoliday) =>
  date ? formatDateAs(date, 'd MMM y, EEEE', dateLocale()) : ruleText(week ?? 0, weekday ?? 0);
