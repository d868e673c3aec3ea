import { type Holiday, holidayOn, type IsoDate, isIsoDate, laterOf, plusDays } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { midMonth, MonthGrid } from '../../components/MonthGrid';
import { Text } from '../../components/Text';
import { monthText, weekdayInitials } from '../../strings/format';
import { colour, space, typeScale } from '../../theme';
import { CalendarContext, CalendarDay, type CalendarFacts, marks } from './CalendarDay';
import { holidayName } from './facts';

/** Each holiday of a month by name, with the days on which it falls. */
function holidaysIn(month: IsoDate, holidays: readonly Holiday[]): [name: string, days: number[]][] {
  const named = new Map<string, number[]>();
  for (let day = 1; day <= 31; day++) {
    const date = month.slice(0, 8) + String(day).padStart(2, '0');
    const holiday = isIsoDate(date) && holidayOn(date, holidays);
    const name = holiday && holidayName(holiday);
    if (name) named.set(name, [...(named.get(name) ?? []), day]);
  }
  return [...named];
}

function Legend({ month, bookings, holidays = [] }: CalendarFacts & { month: IsoDate }) {
  const { t } = useTranslation();
  const entries = [
    ...(bookings ? [{ mark: marks.booked, text: t('calendar.booked') }] : []),
    ...holidaysIn(month, holidays).map(([name, days]) => ({
      mark: marks.holiday,
      text: t('calendar.holiday', { days: days.join(', '), name }),
    })),
  ];
  return (
    <View style={styles.legend}>
      {entries.map(({ mark, text }) => (
        <View key={text} style={styles.entry}>
          <View style={mark} />
          <Text variant="small" colour={colour.body} style={layout.shrink}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RangeCalendar(props: CalendarFacts) {
  const { t } = useTranslation();
  const { today, range, allowed } = props;
  const [month, setMonth] = useState(midMonth(laterOf(range?.fromDate ?? today, allowed.fromDate)));
  const turn = (months: number) => setMonth(midMonth(plusDays(month, 30 * months)));
  return (
    <CalendarContext value={props}>
      <View style={styles.bleed}>
        <View style={layout.row}>
          <IconButton
            icon="left"
            label={t('calendar.previous')}
            disabled={month <= midMonth(allowed.fromDate)}
            onPress={() => turn(-1)}
          />
          <Text variant="strong" centred aria-live="polite" style={layout.fill}>
            {monthText(month)}
          </Text>
          <IconButton
            icon="right"
            label={t('calendar.next')}
            disabled={month >= midMonth(allowed.toDate)}
            onPress={() => turn(1)}
          />
        </View>
        <View aria-hidden style={styles.weekdays}>
          {weekdayInitials().map((name) => (
            <Text key={name} variant="small" centred maxFontSizeMultiplier={1.6} style={layout.fill}>
              {name}
            </Text>
          ))}
        </View>
        <MonthGrid month={month} day={CalendarDay} />
      </View>
      <Legend {...props} month={month} />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.page + 4 },
  weekdays: { flexDirection: 'row' },
  // Room for most months' holidays, so that turning the month seldom moves its arrows.
  legend: {
    minHeight: 3 * typeScale.small.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.page,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
