import { bookingsOf } from '@employee-records/core';
import { useApplications } from '../../store/applications';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { useSyncOnOpening } from '../../store/source';

/** What a form knows of the applicant, from the cache. Opening the form fetches it all again. */
export function useApplicant() {
  const me = useMe();
  const today = useToday();
  const [leave, tours] = [useApplications('leave'), useApplications('tour')];
  useSyncOnOpening();
  const bookings = me.data
    ? bookingsOf([...(leave.data ?? []), ...(tours.data ?? [])], me.data.employee)
    : [];
  return { me, today, bookings };
}

export type Applicant = ReturnType<typeof useApplicant>;
