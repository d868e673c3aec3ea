import type { IsoDate } from '@employee-records/core';
import { type ComponentProps, useState } from 'react';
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

interface Props {
  openAt: IsoDate;
  day: CalendarProps['dayComponent'];
  header: CalendarProps['customHeader'];
}

export function MonthGrid({ openAt, day, header }: Props) {
  // Mid-month, because the library reads a date in the device's time zone, which can move it by a day.
  const [midMonth] = useState(`${openAt.slice(0, 8)}15`);
  return <Calendar current={midMonth} hideExtraDays theme={theme} dayComponent={day} customHeader={header} />;
}
