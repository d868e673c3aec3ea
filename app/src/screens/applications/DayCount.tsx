import {
  balancesAfter,
  type LeaveFacts,
  lengthOf,
  type Span,
  toDays,
  yearOf,
  type IsoDate,
} from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { type Figure, Figures } from '../../components/Figures';
import { daysText, figureText } from '../../strings/format';

/** The day count and, for leave, what it would leave of each year's balance. */
export function DayCount({
  span,
  leave,
  today,
}: {
  span: Span;
  leave: LeaveFacts | undefined;
  today: IsoDate;
}) {
  const { t } = useTranslation();
  const days = toDays(lengthOf(span));
  const years = leave?.type ? balancesAfter(span, leave) : [];
  const thisYearOnly = years.every(({ year }) => year === yearOf(today));
  const left = years.map(({ year, charged, left }): Figure => ({
    value: figureText(toDays(left)),
    caption: thisYearOnly
      ? t('leave.leftAfter')
      : t('leave.leftInYear', { year, days: daysText(toDays(charged)) }),
    short: left < 0,
  }));
  return (
    <Figures
      live
      figures={[{ value: String(days), caption: t('units.dayWord', { count: days }) }, ...left]}
    />
  );
}
