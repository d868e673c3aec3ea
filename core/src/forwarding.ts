import type { Application, Person } from './wire/replies';

export const wasForwardedBy = ({ forwards }: Application, officerId: string): boolean =>
  forwards.some(({ by }) => by.id === officerId);

/** The holder's own officer, unless that would send the application to its applicant or round in a circle. */
export function officerToForwardTo(application: Application, holdersOfficer: Person | null): Person | null {
  const passed = application.forwards.flatMap(({ by, to }) => [by.id, to.id]);
  return holdersOfficer && ![application.employeeId, ...passed].includes(holdersOfficer.id)
    ? holdersOfficer
    : null;
}

/** The officers who read it whether or not they still hold it: those who forwarded it, and whoever decided it. */
export function officersWhoActed(application: Application): string[] {
  const recordedByClerk = application.kind === 'leave' && application.orderNumber !== null;
  const decider = application.decidedBy && !recordedByClerk ? [application.decidedBy.id] : [];
  return [...application.forwards.map(({ by }) => by.id), ...decider];
}
