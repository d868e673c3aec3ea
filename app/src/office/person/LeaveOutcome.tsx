import { parseFields } from '@employee-records/core';
import { leaveOutcome } from '@employee-records/core/office';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { Facts } from '../../components/Facts';
import { Notice } from '../../components/Notice';
import { refusalIn } from '../../services/failure';
import { daysText, figureText } from '../../strings/format';
import { post } from '../calls';
import type { FormRules } from '../parts/ActionDialog';
import { type Typed, useLeaveTypeName, useSettled } from '../parts/fields';
import { SendingStatus } from '../parts/sending';
import { useRead } from '../store';
import { t } from '../strings';

interface Props<Request> extends Pick<FormRules<Request>, 'schema' | 'toRequest'> {
  control: Control<Typed, unknown, Request>;
  /** Where the form will be sent. */
  path: string;
}

/** The days and balances that confirming would leave, from a dry run of what has been typed so far. */
export function LeaveOutcome<Request>({ control, schema, toRequest, path }: Props<Request>) {
  const { isSubmitted } = useFormState({ control });
  const typeName = useLeaveTypeName();
  // The figures do not depend on these two, so they can show before either is typed.
  const typed = { ...(useWatch({ control }) as Typed), orderNumber: '-', reason: '-' };
  const { value: request } = parseFields(schema, toRequest(JSON.parse(useSettled(JSON.stringify(typed)))));
  const { data, failure } = useRead(post(path, leaveOutcome)({ ...request, dryRun: true }), {
    skip: !request,
  });
  if (!request) return null;
  // After Confirm, the form itself says why it was refused.
  if (!data) return refusalIn(failure) && !isSubmitted ? <SendingStatus sender={{ error: failure }} /> : null;

  const facts = data.balances.map(({ leaveTypeCode, year, before, after }): [string, string] => [
    t('paperLeave.available', { type: typeName(leaveTypeCode), year }),
    `${figureText(before)} → ${figureText(after)}`,
  ]);
  if (data.status === 'approved') facts.unshift([t('fields.days'), daysText(data.days)]);
  return (
    <>
      <Facts facts={facts} />
      {data.maximumPassed !== null && (
        <Notice tone="warning" text={t('paperLeave.maximumPassed', { days: daysText(data.maximumPassed) })} />
      )}
    </>
  );
}
