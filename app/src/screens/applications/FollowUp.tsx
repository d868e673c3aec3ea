import { type Application, checkDates, type DateRange, type Kind, plusDays } from '@employee-records/core';
import { mdiCalendarPlus, mdiReplay } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useHeldApplications } from '../../store/applications';
import { useToday } from '../../store/hooks';
import { FORM_ROUTE, useStack } from '../routes';

/** A rejected application is made again for its own dates. Any other is extended by the day after it. */
function datesFollowing({ status, fromDate, toDate }: Application): DateRange {
  const dayAfter = plusDays(toDate, 1);
  return status === 'rejected' ? { fromDate, toDate } : { fromDate: dayAfter, toDate: dayAfter };
}

/** Extend, or Apply again: opens the form, filled in from this application. */
export function FollowUpButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const today = useToday();
  const { id, kind, status } = application;
  const again = status === 'rejected';
  const extendable = status === 'approved' && today && !checkDates(datesFollowing(application), today);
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

/** The application that a form follows, with the dates that the form starts from. */
export function useFollowed<K extends Kind>(kind: K, id: string | undefined) {
  const earlier = useHeldApplications(kind).data?.find(
    (application): application is Extract<Application, { kind: K }> => application.id === id,
  );
  return earlier && { ...earlier, ...datesFollowing(earlier) };
}
