import {
  balancesAfter,
  balancesCharged,
  countDates,
  type IsoDate,
  type LeaveFacts,
  lengthOf,
  type Span,
  toDays,
  yearOf,
} from '@employee-records/core';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Figure, Figures } from '../../components/Figures';
import { Text } from '../../components/Text';
import { takesText, usableText } from '../../strings/days';
import { daysText, figureText } from '../../strings/format';
import { colour } from '../../theme';

interface Props {
  span: Span | undefined;
  leave: LeaveFacts | undefined;
  today: IsoDate;
}

function figuresOf(span: Span, { leave, today }: Props): Figure[] {
  const days = toDays(lengthOf(span));
  const years = leave ? balancesAfter(span, leave) : [];
  const thisYearOnly = years.every(({ year }) => year === yearOf(today));
  return [
    { value: String(days), caption: t('units.dayWord', { count: days }) },
    ...years.map(({ year, charged, left }) => ({
      value: figureText(toDays(left)),
      caption: thisYearOnly
        ? t('leave.leftAfter')
        : t('leave.leftInYear', { year, days: daysText(toDays(charged)) }),
      short: left < 0,
    })),
  ];
}

function holidaysText({ span, leave }: Props): string {
  if (leave?.type?.countsHolidays !== false) return t('form.holidaysCount');
  const count = span?.freeDates?.length;
  return count
    ? t('form.holidaysFree', { dates: daysText(countDates(span)), count, charged: toDays(lengthOf(span)) })
    : t('form.holidaysDoNotCount');
}

function balanceTexts({ span, leave, today }: Props): (string | undefined)[] {
  if (!leave?.type) return [];
  const { needsBalance, chargedTo, maxDaysPerApplication: count } = leave.type;
  if (!needsBalance)
    return [t('days.needsNoBalance'), count === null ? undefined : t('leave.atMost', { count })];
  const balances = balancesCharged(leave);
  const { fromDate, toDate } = span ?? { fromDate: today, toDate: today };
  const touched = balances.filter(({ year }) => year >= yearOf(fromDate) && year <= yearOf(toDate));
  return [span && chargedTo !== null ? takesText(span, balances) : undefined, ...touched.map(usableText)];
}

/** The day count, how it comes about and, for leave, what it would leave of each year's balance. */
export function DayCount(props: Props) {
  useTranslation();
  return (
    <>
      {props.span && <Figures live figures={figuresOf(props.span, props)} />}
      <View aria-live="polite">
        <Text variant="small" colour={colour.body}>
          {holidaysText(props)}
        </Text>
        {balanceTexts(props).map(
          (text) =>
            text && (
              <Text key={text} variant="smallStrong">
                {text}
              </Text>
            ),
        )}
      </View>
    </>
  );
}
