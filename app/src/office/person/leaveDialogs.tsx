import { blockedDates } from '@employee-records/core';
import {
  changeKindRequest,
  correctionRequest,
  type DeskApplication,
  recordRequest,
} from '@employee-records/core/office';
import { TextField } from '../../components/form/TextField';
import { daysText, rangeText } from '../../strings/format';
import { changeKind, correct, recordLeave } from '../calls';
import { ActionDialog } from '../parts/ActionDialog';
import { Wrap } from '../parts/arrangement';
import {
  DateField,
  LeaveTypeField,
  readDate,
  TickField,
  type Typed,
  typedDate,
  useLeaveTypeName,
} from '../parts/fields';
import { t } from '../strings';
import type { DialogProps } from './dialog';
import { LeaveOutcome } from './LeaveOutcome';

/** The dates of an approved application that have not been given back, if any. */
export const datesTaken = (application: DeskApplication) =>
  application.status === 'pending' ? null : blockedDates(application);

const recorded = (leave: DeskApplication) =>
  t('record.done', { number: leave.number, dates: rangeText(leave), days: daysText(leave.days) });

const toRecordRequest = (typed: Typed) => ({
  ...typed,
  fromDate: readDate(typed.fromDate),
  toDate: readDate(typed.toDate),
  halfDay: Boolean(typed.halfDay),
});

export function RecordDialog({ file, id, onClose }: DialogProps) {
  const typeName = useLeaveTypeName();
  return (
    <ActionDialog
      title={t('record.title')}
      blank={{ leaveTypeCode: '', fromDate: '', toDate: '', halfDay: '', orderNumber: '' }}
      schema={recordRequest}
      toRequest={toRecordRequest}
      fields={(control) => (
        <>
          <LeaveTypeField control={control} />
          <Wrap width={140}>
            <DateField control={control} name="fromDate" label={t('record.from')} />
            <DateField control={control} name="toDate" label={t('record.to')} />
          </Wrap>
          <TickField control={control} name="halfDay" label={t('translation:units.halfDay')} />
          <TextField control={control} name="orderNumber" label={t('fields.orderNumber')} />
          <LeaveOutcome
            control={control}
            schema={recordRequest}
            toRequest={toRecordRequest}
            path={`people/${id}/leave`}
          />
        </>
      )}
      promise={(leave) =>
        t('record.promise', {
          name: file.employee.name,
          type: typeName(leave.leaveTypeCode),
          dates: rangeText(leave),
        })
      }
      call={recordLeave(id)}
      outcome={recorded}
      onClose={onClose}
    />
  );
}

/** What correcting and changing the kind share: both give back the dates from one onwards. */
function correctionOf({ file, id, onClose }: DialogProps) {
  const application = file.applications.find((other) => other.id === id) as DeskApplication;
  const taken = datesTaken(application) ?? application;
  return {
    application,
    blank: { restoreFrom: typedDate(taken.fromDate), reason: '' },
    shared: {
      toRequest: (typed: Typed) => ({
        ...typed,
        version: application.version,
        restoreFrom: readDate(typed.restoreFrom),
      }),
      onClose,
    },
    titled: (title: string) => `${title}: ${application.number}, ${rangeText(application)}`,
    restored(fromDate: string) {
      if (fromDate < taken.fromDate || fromDate > taken.toDate) return undefined;
      return { dates: rangeText({ fromDate, toDate: taken.toDate }) };
    },
  };
}

export function CorrectDialog(props: DialogProps) {
  const { application, blank, shared, titled, restored } = correctionOf(props);
  return (
    <ActionDialog
      {...shared}
      title={titled(t('correct.title'))}
      blank={blank}
      schema={correctionRequest}
      fields={(control) => (
        <>
          <DateField control={control} name="restoreFrom" label={t('correct.from')} />
          <TextField control={control} name="reason" label={t('correct.reason')} />
          <LeaveOutcome
            control={control}
            schema={correctionRequest}
            toRequest={shared.toRequest}
            path={`applications/${application.id}/correct`}
          />
        </>
      )}
      promise={({ restoreFrom }) => {
        const values = restored(restoreFrom);
        return values && t(`correct.promise.${application.kind}`, values);
      }}
      call={correct(application.id)}
      outcome={(corrected) => {
        const taken = datesTaken(corrected);
        return taken ? t('correct.done', { dates: rangeText(taken) }) : t('correct.doneWhole');
      }}
    />
  );
}

export function ChangeKindDialog(props: DialogProps) {
  const { application, blank, shared, titled, restored } = correctionOf(props);
  const typeName = useLeaveTypeName();
  return (
    <ActionDialog
      {...shared}
      title={titled(t('changeKind.title'))}
      blank={{ ...blank, leaveTypeCode: '', orderNumber: '' }}
      schema={changeKindRequest}
      fields={(control) => (
        <>
          <LeaveTypeField control={control} label={t('changeKind.type')} />
          <DateField control={control} name="restoreFrom" label={t('changeKind.from')} />
          <TextField control={control} name="orderNumber" label={t('fields.orderNumber')} />
          <TextField control={control} name="reason" label={t('correct.reason')} />
          <LeaveOutcome
            control={control}
            schema={changeKindRequest}
            toRequest={shared.toRequest}
            path={`applications/${application.id}/change-kind`}
          />
        </>
      )}
      promise={({ restoreFrom, leaveTypeCode }) => {
        const values = restored(restoreFrom);
        return values && t('changeKind.promise', { ...values, type: typeName(leaveTypeCode) });
      }}
      call={changeKind(application.id)}
      outcome={recorded}
    />
  );
}
