import { leaveSubmission, LIMITS, parseFields, yearOf } from '@employee-records/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../store/hooks';
import { useBalances } from '../../store/sources';
import { figureText } from '../../strings/format';
import { colour } from '../../theme';
import { ApplicationForm } from '../applications/ApplicationForm';
import { holdingsIn } from '../balances/holdings';
import type { ScreenProps } from '../routes';

const blank = {
  leaveTypeCode: '',
  fromDate: '',
  toDate: '',
  halfDay: false,
  reason: '',
  leaveAddress: '',
  contact: '',
};

export function NewLeaveScreen({ navigation, route: { params } }: ScreenProps<'NewLeave'>) {
  const { t } = useTranslation();
  const balances = useBalances();
  const today = useToday() ?? '';
  const draft = useDraftForm({
    slot: 'leave',
    blank,
    preset: params?.type === undefined ? undefined : { leaveTypeCode: params.type },
    parse: (values) => parseFields(leaveSubmission, values),
  });
  const { control, watch, setValue } = draft.form;
  const { leaveTypeCode, fromDate, toDate, halfDay } = watch();

  const year = yearOf(fromDate || today);
  const holdings = holdingsIn(year, balances.data ?? []);
  const type = holdings.find((holding) => holding.type.code === leaveTypeCode)?.type;
  const ofType = balances.data?.filter((balance) => balance.leaveTypeCode === leaveTypeCode) ?? [];
  const options = holdings.map(({ type: { code, name }, balance }) => ({
    value: code,
    label: balance
      ? t('common.pair', {
          first: name,
          second: t('leave.available', { available: figureText(balance.available) }),
        })
      : t('common.pair', { first: name, second: t('home.notRecorded', { year }) }),
  }));

  const halfDayAllowed = type?.allowsHalfDay === true && fromDate === toDate;
  useEffect(() => {
    if (halfDay && type && !halfDayAllowed) setValue('halfDay', false);
  }, [halfDay, type, halfDayAllowed, setValue]);

  // The type in a browser's address wins over the draft's at a reload, so it goes once another is chosen.
  const preset = params?.type;
  useEffect(() => {
    if (preset !== undefined && preset !== leaveTypeCode) navigation.setParams({ type: undefined });
  }, [preset, leaveTypeCode, navigation]);

  const optional = (label: string) => t('common.optional', { label });
  return (
    <ApplicationForm
      kind="leave"
      draft={draft}
      leave={type && { type, balances: ofType, holidays: [] }}
      first={
        <Card>
          {!balances.data && <NotYet source={balances} />}
          {balances.data?.length === 0 && (
            <Placeholder title={t('balances.none')} help={t('balances.noneForYear', { year })} />
          )}
          {options.length > 0 && (
            <Select
              prominent
              control={control}
              name="leaveTypeCode"
              label={t('leave.type')}
              prompt={t('leave.chooseType')}
              options={options}
            />
          )}
        </Card>
      }
      withDates={
        halfDayAllowed && (
          <Touchable
            role="checkbox"
            aria-checked={halfDay}
            onPress={() => setValue('halfDay', !halfDay)}
            style={layout.row}
          >
            <Icon name={halfDay ? 'checked' : 'unchecked'} />
            <Text colour={colour.primary}>{t('leave.halfDay')}</Text>
          </Touchable>
        )
      }
      last={
        <Card>
          <TextField
            prominent
            control={control}
            name="reason"
            label={t('leave.reason')}
            limit={LIMITS.longText}
            multiline
          />
          <TextField
            control={control}
            name="leaveAddress"
            label={optional(t('leave.address'))}
            autoComplete="street-address"
          />
          <TextField
            control={control}
            name="contact"
            label={optional(t('leave.contact'))}
            inputMode="tel"
            autoComplete="tel"
          />
        </Card>
      }
    />
  );
}
