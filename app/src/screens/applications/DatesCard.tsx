import {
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
import { useLeaveAccount } from '../../store/balances';
import { daysText, refusalText } from '../../strings/format';
import { useStack } from '../routes';
import { DatesField } from './DatesField';
import { DayCount } from './DayCount';
import { explain } from './explain';
import type { Applicant } from './useApplicant';

export type Dated = { fromDate: string; toDate: string; halfDay?: boolean };

interface Props {
  form: UseFormReturn<Dated>;
  applicant: Applicant;
  /** Absent for a tour, and for leave until its type is chosen. */
  leave: LeaveFacts | undefined;
  /** Once sent, the cache may hold this very application: it is no conflict, and its days are not taken twice. */
  sent: boolean;
  /** The server has spoken, or may yet, so the cache's opinion is kept back. */
  quiet: boolean;
  children?: ReactNode;
}

/** The dates, and what they would cost. It warns from the cache; only the server refuses. */
export function DatesCard({ form, applicant: { today, bookings }, leave, sent, quiet, children }: Props) {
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
  const warning = span && !quiet && checkSubmission(span, { today, hasOfficer: true, bookings, leave });
  const { fromDate, toDate, halfDay } = formState.errors;
  return (
    <Card>
      <DatesField
        today={today}
        range={span}
        bookings={bookings}
        holidays={holidays}
        lengthText={lengthText}
        disabled={formState.disabled}
        error={errorText(fromDate ?? toDate ?? halfDay)}
        onChange={setDates}
      />
      {children}
      <DayCount span={span} leave={leave} sent={sent} today={today} />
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
