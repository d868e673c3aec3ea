import type { IsoDate } from '@employee-records/core';
import type { ComponentProps } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { TARGET } from '../theme';

type CalendarProps = ComponentProps<typeof Calendar>;

const MOST_WEEKS = 6;

/** Always six weeks tall, so that the month's arrows stay under the thumb. */
const theme = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: { minHeight: MOST_WEEKS * TARGET },
    week: { flexDirection: 'row' },
  },
} as CalendarProps['theme'];

const NoHeader = () => null;

/** Stands for a month. The library reads a date in the device's time zone, which can move it by a day. */
export const midMonth = (date: IsoDate): IsoDate => `${date.slice(0, 8)}15`;

export function MonthGrid({ month, day }: { month: IsoDate; day: CalendarProps['dayComponent'] }) {
  return (
    <Calendar
      key={month}
      current={month}
      hideExtraDays
      theme={theme}
      dayComponent={day}
      customHeader={NoHeader}
    />
  );
}
