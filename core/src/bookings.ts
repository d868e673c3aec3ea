import { dateInIndia, type DateRange, plusDays, rangesOverlap } from './dates';
import type { Status } from './vocabulary';
import type { Application, Brief } from './wire/replies';

/** One of the applicant's own applications, with the dates that it keeps from being applied for again. */
export interface Booking {
  brief: Brief;
  blocks: DateRange;
}

/** Pending and approved ones block all their dates; a cancelled one, only the days already taken. */
export function blockedDates(
  application: DateRange & { status: Status; cancelledAt: string | null },
): DateRange | null {
  const { fromDate, toDate, status, cancelledAt } = application;
  if (status === 'rejected') return null;
  if (cancelledAt === null) return { fromDate, toDate };
  const cancelledOn = dateInIndia(cancelledAt);
  return cancelledOn > fromDate ? { fromDate, toDate: plusDays(cancelledOn, -1) } : null;
}

export function briefOf(application: Application, applicantName: string): Brief {
  const { id, kind, fromDate, toDate, status } = application;
  const label = application.kind === 'leave' ? application.leaveTypeName : application.destination;
  return { id, kind, applicantName, label, fromDate, toDate, status };
}

export function bookingsOf(applications: readonly Application[], applicantName: string): Booking[] {
  return applications.flatMap((application) => {
    const blocks = blockedDates(application);
    return blocks ? [{ brief: briefOf(application, applicantName), blocks }] : [];
  });
}

export function earliestConflict(dates: DateRange, bookings: readonly Booking[]): Brief | undefined {
  const conflicts = bookings.filter(({ blocks }) => rangesOverlap(blocks, dates));
  return conflicts.sort((a, b) => (a.blocks.fromDate < b.blocks.fromDate ? -1 : 1))[0]?.brief;
}
