import { bookingsOf } from '@employee-records/core';
import { useToday } from '../../store/hooks';
import { useApplications, useFreshStanding, useMe } from '../../store/sources';

/** What a form knows of the applicant, from the cache. Opening the form fetches it all again. */
export function useApplicant() {
  const me = useMe();
  const today = useToday();
  const [leave, tours] = [useApplications('leave'), useApplications('tour')];
  useFreshStanding();
  const bookings = me.data
    ? bookingsOf([...(leave.data ?? []), ...(tours.data ?? [])], me.data.employee)
    : [];
  return { me, today, bookings };
}

export type Applicant = ReturnType<typeof useApplicant>;
