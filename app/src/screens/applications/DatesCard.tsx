import {
  allowedDates,
  type Application,
  checkSubmission,
  type DateRange,
  type LeaveFacts,
  lengthOf,
  toDays,
  withTerms,
} from '@employee-records/core';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { errorText } from '../../components/form/rules';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLeaveAccount } from '../../store/balances';
import { applicationTitle, daysText, rangeText, refusalText } from '../../strings/format';
import { useStack } from '../routes';
import { DatesField } from './DatesField';
import { DayCount } from './DayCount';
import { explain } from './explain';
import type { Applicant } from './useApplicant';

export type Dated = { fromDate: string; toDate: string; halfDay?: boolean; extends?: string };

interface Props {
  form: UseFormReturn<Dated>;
  applicant: Applicant;
  /** Absent for a tour, and for leave until its type is chosen. */
  leave: LeaveFacts | undefined;
  /** The application that this one would extend. */
  extended: Application | undefined;
  /** Hides the form's own warning while the server's answer is shown or awaited, since the two could disagree. */
  quiet: boolean;
  children?: ReactNode;
}

/** The dates, and what they would cost. It warns from the cache; only the server refuses. */
export function DatesCard({
  form,
  applicant: { me, today, bookings },
  leave,
  extended,
  quiet,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const holidays = useLeaveAccount().data?.holidays;
  const { watch, setValue, formState } = form;
  const values = watch();
  if (!today) return null;

  function setDates({ fromDate, toDate }: DateRange) {
    setValue('fromDate', fromDate, { shouldValidate: formState.isSubmitted });
    setValue('toDate', toDate, { shouldValidate: formState.isSubmitted });
  }

  const spanOf = ({ fromDate, toDate }: DateRange) =>
    withTerms({ fromDate, toDate, halfDay: values.halfDay && fromDate === toDate }, leave);

  function lengthText(range: DateRange) {
    const days = toDays(lengthOf(spanOf(range)));
    return days === 0.5 ? t('units.halfDay') : daysText(days);
  }

  const span = values.fromDate && values.toDate ? spanOf(values) : undefined;
  const service = me.data?.employee;
  const warning =
    span && !quiet && checkSubmission(span, { today, service, hasOfficer: true, bookings, leave });
  const { fromDate, toDate, halfDay } = formState.errors;
  return (
    <Card>
      <DatesField
        today={today}
        range={span}
        allowed={allowedDates(today, service)}
        extending={extended !== undefined}
        bookings={bookings}
        holidays={holidays}
        lengthText={lengthText}
        disabled={formState.disabled}
        error={errorText(fromDate ?? toDate ?? halfDay)}
        onChange={setDates}
      />
      {extended && (
        <Text variant="smallStrong">
          {t('form.extends', { title: applicationTitle(extended), dates: rangeText(extended) })}
        </Text>
      )}
      {children}
      <DayCount span={span} leave={leave} today={today} />
      {warning && (
        <Notice
          tone="warning"
          text={refusalText(warning)}
          {...explain(warning, { today, leave, navigation })}
        />
      )}
    </Card>
  );
}
