import { type DateRange, plusDays, rangesOverlap } from './dates';
import type { Application, Brief, Person } from './wire/replies';

/** One of the applicant's own applications, with the dates that it keeps from being applied for again. */
export interface Booking {
  brief: Brief;
  blocks: DateRange;
}

type Dated = Pick<Application, 'fromDate' | 'toDate' | 'status' | 'restoredFrom'>;

/** Pending and approved ones block all their dates; a cancelled one, only the days already taken. */
export function blockedDates({ fromDate, toDate, status, restoredFrom }: Dated): DateRange | null {
  if (status === 'rejected' || restoredFrom === fromDate) return null;
  return { fromDate, toDate: restoredFrom === null ? toDate : plusDays(restoredFrom, -1) };
}

/** The dates that a cancellation gave back. */
export const restoredDates = ({ restoredFrom, toDate }: Dated): DateRange | null =>
  restoredFrom === null ? null : { fromDate: restoredFrom, toDate };

/** The leave's type, or the tour's destination. */
export const labelOf = (application: Application): Pick<Brief, 'kind' | 'label' | 'labelHi'> =>
  application.kind === 'leave'
    ? { kind: 'leave', label: application.leaveTypeName, labelHi: application.leaveTypeNameHi }
    : { kind: 'tour', label: application.destination, labelHi: null };

export function bookingsOf(applications: readonly Application[], applicant: Person): Booking[] {
  const { name: applicantName, employeeCode: applicantCode, office } = applicant;
  return applications.flatMap((application) => {
    const { id, fromDate, toDate, status } = application;
    const brief = {
      id,
      ...labelOf(application),
      applicantName,
      applicantCode,
      office,
      fromDate,
      toDate,
      status,
    };
    const blocks = blockedDates(application);
    return blocks ? [{ brief, blocks }] : [];
  });
}

/** The earliest application in the way, with the dates that it still blocks. */
export function earliestConflict(dates: DateRange, bookings: readonly Booking[]): Brief | undefined {
  const [earliest] = bookings
    .filter(({ blocks }) => rangesOverlap(blocks, dates))
    .sort((a, b) => (a.blocks.fromDate < b.blocks.fromDate ? -1 : 1));
  return earliest && { ...earliest.brief, ...earliest.blocks };
}
