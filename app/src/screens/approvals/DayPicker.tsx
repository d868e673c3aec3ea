import { type IsoDate, LIMITS, plusDays, plusYears } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { useLeaveAccount } from '../../store/balances';
import { dateText } from '../../strings/format';
import { space } from '../../theme';
import { CalendarButton } from '../applications/DatesField';
import { RangeCalendar } from '../applications/RangeCalendar';

interface Props {
  today: IsoDate;
  date: IsoDate;
  onChange(date: IsoDate): void;
}

export function DayPicker({ today, date, onChange }: Props) {
  const { t } = useTranslation();
  const holidays = useLeaveAccount().data?.holidays;
  const [open, setOpen] = useState(false);
  const text = date === today ? t('away.todayDated', { date: dateText(date) }) : dateText(date);

  function pick(picked: IsoDate) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <View style={styles.picker}>
      <IconButton icon="left" label={t('away.dayBefore')} onPress={() => onChange(plusDays(date, -1))} />
      <View style={layout.fill}>
        <CalendarButton
          label={t('away.dateButton', { date: text })}
          text={text}
          onPress={() => setOpen(true)}
        />
      </View>
      <IconButton icon="right" label={t('away.dayAfter')} onPress={() => onChange(plusDays(date, 1))} />
      {open && (
        <Dialog
          wide
          title={t('away.chooseDate')}
          dismiss={{ label: t('common.close'), onPress: () => setOpen(false) }}
          confirm={{ label: t('away.today'), onPress: () => pick(today) }}
        >
          <RangeCalendar
            today={today}
            range={{ fromDate: date, toDate: date }}
            allowed={{
              fromDate: plusYears(today, -LIMITS.yearsAhead),
              toDate: plusYears(today, LIMITS.yearsAhead),
            }}
            holidays={holidays}
            onPick={pick}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingTop: space.gap,
    paddingBottom: 4,
  },
});
