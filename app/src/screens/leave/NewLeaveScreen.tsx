import {
  type Balance,
  type Balances,
  balancesCharged,
  HALVES,
  type LeaveApplication,
  leaveSubmission,
  type LeaveType,
  LIMITS,
  parseFields,
  yearOf,
} from '@employee-records/core';
import { t as translate } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { RadioGroup } from '../../components/form/RadioGroup';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useLeaveAccount } from '../../store/balances';
import { useToday } from '../../store/hooks';
import { useSyncOnOpening } from '../../store/source';
import { figureText, leaveTypeText } from '../../strings/format';
import { ApplicationForm } from '../applications/ApplicationForm';
import { useFollowed } from '../applications/FollowUp';
import type { ScreenProps } from '../routes';

const blank = {
  leaveTypeCode: '',
  fromDate: '',
  toDate: '',
  halfDay: false,
  half: '',
  reason: '',
  leaveAddress: '',
  contact: '',
  extends: '',
};

function valuesFrom(earlier: LeaveApplication): Partial<typeof blank> {
  const halfDay = earlier.halfDay && earlier.status === 'rejected';
  return {
    leaveTypeCode: earlier.leaveTypeCode,
    halfDay,
    half: (halfDay && earlier.half) || '',
    reason: earlier.orderNumber === null ? earlier.reason : '',
    leaveAddress: earlier.leaveAddress ?? '',
    contact: earlier.contact ?? '',
  };
}

/** What a type has to give in a year, in a few words. */
function supplyOf(type: LeaveType, balances: Balance[], year: number): string {
  if (!type.needsBalance) return translate('leave.needsNoBalance');
  const balance = balancesCharged({ type, balances }).find((held) => held.year === year);
  if (!balance) return translate('home.notRecorded', { year });
  return type.chargedTo === null
    ? translate('leave.available', { available: figureText(balance.available) })
    : translate('leave.chargedTo', { type: leaveTypeText(balance.leaveType) });
}

function LeaveForm({
  navigation,
  route: { params },
  account,
}: ScreenProps<'NewLeave'> & { account: Balances }) {
  const { t } = useTranslation();
  const today = useToday() ?? '';
  const followed = useFollowed('leave', params?.follows);
  const { items: balances, leaveTypes, holidays } = account;
  const offered = (code: string) => leaveTypes.find((type) => type.code === code);
  const tapped = params?.type === undefined ? undefined : { leaveTypeCode: params.type };
  const draft = useDraftForm({
    slot: 'leave',
    blank,
    preset: followed ? { ...valuesFrom(followed.earlier), ...followed.start } : tapped,
    onPresetUsed: () => navigation.setParams({ type: undefined, follows: undefined }),
    // A draft may name a type that has since been retired. The form then shows none, so it sends none.
    parse: (values) =>
      parseFields(leaveSubmission, {
        ...values,
        leaveTypeCode: offered(values.leaveTypeCode)?.code ?? '',
        half: (values.halfDay && values.half) || undefined,
      }),
  });
  const { control, watch, setValue, formState } = draft.form;
  const { leaveTypeCode, fromDate, toDate, halfDay, half } = watch();
  const type = offered(leaveTypeCode);

  const halfDayAllowed = type?.allowsHalfDay === true && fromDate === toDate;
  useEffect(() => {
    if (halfDay && !halfDayAllowed) setValue('halfDay', false);
  }, [halfDay, halfDayAllowed, setValue]);

  const year = yearOf(fromDate || today);
  const options = leaveTypes.map((option) => ({
    value: option.code,
    label: t('common.pair', {
      first: leaveTypeText(option),
      second: supplyOf(option, balances, year),
    }),
  }));
  const optional = (label: string) => t('common.optional', { label });
  return (
    <ApplicationForm
      kind="leave"
      draft={draft}
      leave={type && { type, balances, holidays }}
      first={
        <Card>
          <Select
            prominent
            control={control}
            name="leaveTypeCode"
            label={t('leave.type')}
            prompt={t('leave.chooseType')}
            options={options}
          />
          {balances.length === 0 && <Text variant="small">{t('balances.noneForYear', { year })}</Text>}
        </Card>
      }
      withDates={
        halfDayAllowed && (
          <>
            <Checkbox
              label={t('leave.halfDay')}
              checked={halfDay}
              disabled={formState.disabled}
              onChange={(checked) => setValue('halfDay', checked)}
            />
            {halfDay && (
              <RadioGroup
                label={t('leave.whichHalf')}
                options={HALVES.map((value) => ({ value, label: t(`leave.halves.${value}`) }))}
                value={half}
                disabled={formState.disabled}
                onChange={(value) => setValue('half', value)}
              />
            )}
          </>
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

/** In place of a form that could not be sent, for want of a type of leave to choose. */
function NothingToApplyFor() {
  const { t } = useTranslation();
  const [account, today] = [useLeaveAccount(), useToday()];
  useSyncOnOpening();
  return (
    <Screen title={t('leave.apply')} sources={[account]}>
      <Page>
        {account.data && today ? (
          <Placeholder title={t('balances.none')} help={t('balances.noneForYear', { year: yearOf(today) })} />
        ) : (
          <NotYet source={account} />
        )}
      </Page>
    </Screen>
  );
}

export function NewLeaveScreen(props: ScreenProps<'NewLeave'>) {
  const account = useLeaveAccount().data;
  return account?.leaveTypes.length ? <LeaveForm {...props} account={account} /> : <NothingToApplyFor />;
}
