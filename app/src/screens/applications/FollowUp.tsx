import {
  allowedDates,
  type Application,
  type DateRange,
  firstFreeDate,
  type IsoDate,
  type Kind,
} from '@employee-records/core';
import { mdiCalendarPlus, mdiReplay } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useHeldApplications } from '../../store/applications';
import { useLeaveAccount } from '../../store/balances';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { FORM_ROUTE, useStack } from '../routes';
import { useBookings } from './useApplicant';

/** The date from which an approved application can be extended, if there is one. */
function useExtensionDate(application: Application | undefined): IsoDate | undefined {
  const [bookings, account, today, me] = [useBookings(), useLeaveAccount().data, useToday(), useMe().data];
  if (application?.status !== 'approved' || !today) return undefined;
  const typeCode = application.kind === 'leave' && application.leaveTypeCode;
  const skipsHolidays = account?.leaveTypes.find(({ code }) => code === typeCode)?.countsHolidays === false;
  const date = firstFreeDate(application.toDate, bookings, skipsHolidays ? account.holidays : undefined);
  const { fromDate, toDate } = allowedDates(today, me?.employee);
  return date && date >= fromDate && date <= toDate ? date : undefined;
}

/** Extend, or Apply again: opens the form, filled in from this application. */
export function FollowUpButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const extendable = useExtensionDate(application) !== undefined;
  const { id, kind, status } = application;
  const again = status === 'rejected';
  if (!again && !extendable) return null;
  return (
    <Button
      look="outline"
      icon={{ path: again ? mdiReplay : mdiCalendarPlus }}
      label={t(again ? 'application.applyAgain' : 'application.extend')}
      onPress={() => navigation.navigate(FORM_ROUTE[kind], { follows: id }, { pop: true })}
    />
  );
}

const useHeld = <K extends Kind>(kind: K, id: string | undefined) =>
  useHeldApplications(kind).data?.find(
    (application): application is Extract<Application, { kind: K }> => application.id === id,
  );

/** The application that a form follows, with the form's first dates: a rejected one's own, or else the next free. */
export function useFollowed<K extends Kind>(kind: K, id: string | undefined) {
  const earlier = useHeld(kind, id);
  const date = useExtensionDate(earlier);
  if (!earlier) return undefined;
  const { fromDate, toDate }: DateRange = date ? { fromDate: date, toDate: date } : earlier;
  return { earlier, start: { fromDate, toDate, extends: date ? earlier.id : '' } };
}

/** The application that a form extends, for as long as the form starts where that one leaves off. */
export function useExtended(
  kind: Kind,
  values: { extends?: string; fromDate: string },
): Application | undefined {
  const earlier = useHeld(kind, values.extends);
  return useExtensionDate(earlier) === values.fromDate ? earlier : undefined;
}
