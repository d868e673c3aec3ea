import {
  type Booking,
  countDates,
  type DateRange,
  earlierOf,
  type IsoDate,
  laterOf,
} from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { control, Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { daysText, rangeText } from '../../strings/format';
import { colour, space } from '../../theme';
import { RangeCalendar } from './RangeCalendar';

interface Props {
  today: IsoDate;
  range: DateRange | undefined;
  bookings: readonly Booking[];
  error: string | undefined;
  onChange(range: DateRange): void;
}

function RangeDialog({ today, bookings, range: initial, onChange, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initial);
  const [firstTap, setFirstTap] = useState<IsoDate>();

  function pick(date: IsoDate) {
    setRange({ fromDate: earlierOf(date, firstTap ?? date), toDate: laterOf(date, firstTap ?? date) });
    setFirstTap(firstTap ? undefined : date);
  }

  function finish() {
    if (range) onChange(range);
    onClose();
  }

  const chosen = range && t('common.pair', { first: rangeText(range), second: daysText(countDates(range)) });
  return (
    <Dialog
      wide
      title={t('form.chooseDates')}
      dismiss={{ label: t('common.close'), onPress: onClose }}
      confirm={{ label: t('common.done'), disabled: !range, onPress: finish }}
    >
      <Text aria-live="polite" variant={chosen && !firstTap ? 'strong' : 'body'}>
        {firstTap ? t('calendar.pickLast') : (chosen ?? t('calendar.pickFirst'))}
      </Text>
      <RangeCalendar today={today} range={range} bookings={bookings} onPick={pick} />
    </Dialog>
  );
}

export function DatesField(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { range, error } = props;
  const text = range ? rangeText(range) : t('form.chooseDates');
  return (
    <Field prominent label={t('form.dates')} error={error}>
      <Touchable
        aria-label={t('form.datesButton', { dates: text })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[control.box, styles.button, error !== undefined && control.wrong]}
      >
        <Icon name="calendar" size={20} />
        <Text style={[control.value, !range && { color: colour.muted }]}>{text}</Text>
        <Icon name="down" size={20} />
      </Touchable>
      {open && <RangeDialog {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { paddingRight: space.tight } });
