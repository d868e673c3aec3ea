import { type Booking, bookingsOf } from '@employee-records/core';
import { useHeldApplications } from '../../store/applications';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { useSyncOnOpening } from '../../store/source';

/** The dates that one's own leave and tours block, from the cache. */
export function useBookings(): Booking[] {
  const employee = useMe().data?.employee;
  const [leave = [], tours = []] = [useHeldApplications('leave').data, useHeldApplications('tour').data];
  return employee ? bookingsOf([...leave, ...tours], employee) : [];
}

/** What a form knows of the applicant, from the cache. Opening the form fetches it all again. */
export function useApplicant() {
  useSyncOnOpening();
  return { me: useMe(), today: useToday(), bookings: useBookings() };
}

export type Applicant = ReturnType<typeof useApplicant>;
