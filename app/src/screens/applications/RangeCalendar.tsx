import {
  allowedDates,
  type Booking,
  type DateRange,
  type IsoDate,
  rangesOverlap,
} from '@employee-records/core';
import { t as translate } from 'i18next';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { MonthGrid } from '../../components/MonthGrid';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dateText } from '../../strings/format';
import { colour, space, TARGET } from '../../theme';

interface Props {
  today: IsoDate;
  range: DateRange | undefined;
  bookings: readonly Booking[];
  onPick(date: IsoDate): void;
}

/** The calendar library passes only its own props to the days and the header. */
const CalendarContext = createContext<(Props & { allowed: DateRange }) | undefined>(undefined);

function Day({ date }: { date?: DateData }) {
  const calendar = use(CalendarContext);
  if (!date || !calendar) return null;
  const { dateString: text, day } = date;
  const { today, range, bookings, allowed, onPick } = calendar;
  const within = (dates: DateRange) => rangesOverlap(dates, { fromDate: text, toDate: text });
  const booked = bookings.some(({ blocks }) => within(blocks));
  const chosen = range !== undefined && within(range);
  const end = text === range?.fromDate || text === range?.toDate;
  const disabled = !within(allowed);
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={booked ? translate('calendar.bookedDay', { date: dateText(text) }) : dateText(text)}
      disabled={disabled}
      onPress={() => onPick(text)}
      style={[
        styles.day,
        chosen && styles.between,
        text === range?.fromDate && styles.first,
        text === range?.toDate && styles.last,
      ]}
    >
      <View style={[styles.face, text === today && styles.today, end && styles.end]}>
        <Text
          variant={chosen ? 'strong' : 'body'}
          maxFontSizeMultiplier={1.6}
          colour={end ? colour.onPrimary : disabled ? colour.rail : colour.primary}
        >
          {day}
        </Text>
        {booked && <View style={[styles.dot, styles.under, end && { backgroundColor: colour.accent }]} />}
      </View>
    </Touchable>
  );
}

function Header({
  month,
  addMonth,
}: {
  month: { getMonth(): number; getFullYear(): number };
  addMonth(count: number): void;
}) {
  const { t } = useTranslation();
  const allowed = use(CalendarContext)?.allowed;
  const shown = `${month.getFullYear()}-${String(month.getMonth() + 1).padStart(2, '0')}`;
  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="left"
          label={t('calendar.previous')}
          disabled={allowed?.fromDate.startsWith(shown)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="strong" centred aria-live="polite" style={layout.fill}>
          {t('calendar.month', {
            month: t('calendar.months').split(',')[month.getMonth()],
            year: month.getFullYear(),
          })}
        </Text>
        <IconButton
          icon="right"
          label={t('calendar.next')}
          disabled={allowed?.toDate.startsWith(shown)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {t('calendar.weekdays')
          .split(',')
          .map((name) => (
            <Text key={name} variant="small" centred maxFontSizeMultiplier={1.6} style={layout.fill}>
              {name}
            </Text>
          ))}
      </View>
    </>
  );
}

export function RangeCalendar(props: Props) {
  const { t } = useTranslation();
  return (
    <CalendarContext value={{ ...props, allowed: allowedDates(props.today) }}>
      <View style={styles.bleed}>
        <MonthGrid openAt={props.range?.fromDate ?? props.today} day={Day} header={Header} />
      </View>
      <View style={styles.legend}>
        <View style={styles.dot} />
        <Text variant="caption">{t('calendar.booked')}</Text>
      </View>
    </CalendarContext>
  );
}

const ROUND = TARGET / 2;
const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.page + 4 },
  weekdays: { flexDirection: 'row' },
  day: { alignSelf: 'stretch', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  between: { backgroundColor: colour.tint },
  first: { borderTopLeftRadius: ROUND, borderBottomLeftRadius: ROUND },
  last: { borderTopRightRadius: ROUND, borderBottomRightRadius: ROUND },
  face: { width: 44, minHeight: 44, borderRadius: ROUND, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colour.primary },
  end: { backgroundColor: colour.primary },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colour.warning },
  under: { position: 'absolute', bottom: 4 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
