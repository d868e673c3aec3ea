import { countDates, type DateRange, earlierOf, type IsoDate, laterOf } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { control, Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { daysText, rangeText } from '../../strings/format';
import { colour, space } from '../../theme';
import type { CalendarFacts } from './CalendarDay';
import { RangeCalendar } from './RangeCalendar';

interface Props extends Omit<CalendarFacts, 'onPick'> {
  error: string | undefined;
  disabled?: boolean;
  /** The first day is given, so a tap on a later date sets only the last. */
  extending?: boolean;
  /** How long some dates would be, where that is not simply their number. */
  lengthText?(range: DateRange): string;
  onChange(range: DateRange): void;
}

function RangeDialog({
  range: initial,
  lengthText = (dates) => daysText(countDates(dates)),
  extending,
  onChange,
  onClose,
  ...calendar
}: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initial);
  const [firstTap, setFirstTap] = useState<IsoDate>();
  const givenStart =
    extending && !firstTap && range?.fromDate === initial?.fromDate ? range?.fromDate : undefined;
  const hint = firstTap ? 'pickLast' : givenStart ? 'pickNewLast' : range ? 'pickAgain' : 'thenLast';

  function pick(date: IsoDate) {
    if (givenStart && date >= givenStart) return setRange({ fromDate: givenStart, toDate: date });
    setRange({ fromDate: earlierOf(date, firstTap ?? date), toDate: laterOf(date, firstTap ?? date) });
    setFirstTap(firstTap ? undefined : date);
  }

  function finish() {
    if (range) onChange(range);
    onClose();
  }

  return (
    <Dialog
      wide
      title={t('form.chooseDates')}
      dismiss={{ label: t('common.close'), onPress: onClose }}
      confirm={{ label: t('common.done'), disabled: !range, onPress: finish }}
    >
      <View aria-live="polite">
        <Text variant="strong">
          {range
            ? t('common.pair', { first: rangeText(range), second: lengthText(range) })
            : t('calendar.pickFirst')}
        </Text>
        <Text variant="small" colour={colour.body}>
          {t(`calendar.${hint}`)}
        </Text>
      </View>
      <RangeCalendar {...calendar} range={range} onPick={pick} />
    </Dialog>
  );
}

interface ButtonProps {
  label: string;
  text: string;
  empty?: boolean;
  wrong?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a calendar. */
export function CalendarButton({ label, text, empty, wrong, ...press }: ButtonProps) {
  return (
    <Touchable aria-label={label} {...press} style={[control.box, styles.button, wrong && control.wrong]}>
      <Icon name="calendar" size={20} />
      <Text style={[control.value, empty && { color: colour.muted }]}>{text}</Text>
      <Icon name="down" size={20} />
    </Touchable>
  );
}

export function DatesField(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { range, error, disabled } = props;
  const text = range ? rangeText(range) : t('form.chooseDates');
  return (
    <Field prominent label={t('form.dates')} error={error}>
      <CalendarButton
        label={t('form.datesButton', { dates: text })}
        text={text}
        empty={!range}
        wrong={error !== undefined}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && <RangeDialog {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { paddingRight: space.tight } });
