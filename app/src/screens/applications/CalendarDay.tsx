import {
  type Booking,
  type DateRange,
  type Holiday,
  holidayOn,
  type IsoDate,
  rangesOverlap,
  weekdayOf,
} from '@employee-records/core';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dateText } from '../../strings/format';
import { colour, TARGET } from '../../theme';
import { holidayName } from './facts';

export interface CalendarFacts {
  today: IsoDate;
  range: DateRange | undefined;
  allowed: DateRange;
  bookings?: readonly Booking[];
  holidays?: readonly Holiday[];
  onPick(date: IsoDate): void;
}

/** The calendar library passes only its own props to the days. */
export const CalendarContext = createContext<CalendarFacts | undefined>(undefined);

export function CalendarDay({ date }: { date?: DateData }) {
  const { t } = useTranslation();
  const calendar = use(CalendarContext);
  if (!date || !calendar) return null;
  const { dateString: text, day } = date;
  const { today, range, bookings = [], holidays = [], allowed, onPick } = calendar;
  const within = (dates: DateRange) => rangesOverlap(dates, { fromDate: text, toDate: text });
  const booked = bookings.some(({ blocks }) => within(blocks));
  const holiday = holidayOn(text, holidays);
  const chosen = range !== undefined && within(range);
  const end = text === range?.fromDate || text === range?.toDate;
  const disabled = !within(allowed);
  const sunday = weekdayOf(text) === 0;
  const ink = disabled ? colour.rail : holiday || sunday ? colour.danger : colour.primary;
  const named = holiday
    ? t('calendar.holidayDay', { date: dateText(text), name: holidayName(holiday) })
    : dateText(text);
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={booked ? t('calendar.bookedDay', { date: named }) : named}
      disabled={disabled}
      onPress={() => onPick(text)}
      style={[
        styles.day,
        chosen && styles.between,
        text === range?.fromDate && styles.first,
        text === range?.toDate && styles.last,
      ]}
    >
      <View
        style={[styles.face, chosen && styles.between, text === today && styles.today, end && styles.end]}
      >
        <Text
          variant={chosen ? 'strong' : 'body'}
          maxFontSizeMultiplier={1.6}
          colour={end ? colour.onPrimary : ink}
        >
          {day}
        </Text>
        <View style={styles.under}>
          {holiday && <View style={[marks.holiday, end && styles.onEnd]} />}
          {booked && <View style={[marks.booked, end && styles.onEnd]} />}
        </View>
      </View>
    </Touchable>
  );
}

export const marks = StyleSheet.create({
  booked: { width: 6, height: 6, borderRadius: 3, backgroundColor: colour.warning },
  holiday: { width: 12, height: 2, backgroundColor: colour.danger },
});

const ROUND = TARGET / 2;
// Android leaves a view square if it gains its background after it is first drawn, so each has one throughout.
const centredOnCard = {
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: colour.card,
} as const;

const styles = StyleSheet.create({
  day: { ...centredOnCard, alignSelf: 'stretch', minWidth: 0 },
  face: { ...centredOnCard, width: 44, maxWidth: '100%', minHeight: 44, borderRadius: ROUND },
  between: { backgroundColor: colour.tint },
  first: { borderTopLeftRadius: ROUND, borderBottomLeftRadius: ROUND },
  last: { borderTopRightRadius: ROUND, borderBottomRightRadius: ROUND },
  today: { borderWidth: 1, borderColor: colour.primary },
  end: { backgroundColor: colour.primary },
  under: { position: 'absolute', bottom: 4, height: 6, flexDirection: 'row', alignItems: 'center', gap: 2 },
  onEnd: { backgroundColor: colour.accent },
});
