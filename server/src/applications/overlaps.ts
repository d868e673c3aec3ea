import {
  LIMITS,
  rangesOverlap,
  type Approval,
  type Brief,
  type DateRange,
  type Person,
} from '@employee-records/core';
import { asTable } from '../database/json.js';
import { briefColumns, briefJoins } from './briefs.js';

/**
 * SQL for the applications that the caller holds and that block a date of any in `page`, earliest first. They are
 * read once and shared out in memory, since those of one page mostly overlap the same ones.
 */
export const nearPage = asTable(
  { ...briefColumns, toDate: 'a.blocked_until' },
  `from applications a ${briefJoins}
   where a.approver_id = caller.id
     and a.blocked_until >= (select min(from_date) from page) and a.from_date <= (select max(to_date) from page)
     and daterange(a.from_date, a.blocked_until, '[]') && any(array(select distinct daterange(from_date, to_date, '[]') from page))
   order by a.from_date, a.write_order`,
);

/** Those that block a date of one application, from the applicant's own office first. */
export function overlapsOf(
  application: DateRange & { id: string },
  applicant: Person,
  near: readonly Brief[],
): Pick<Approval, 'overlaps' | 'overlapTotal' | 'sameOffice'> {
  const all = near.filter((other) => rangesOverlap(other, application) && other.id !== application.id);
  const ownOffice = all.filter(({ office }) => office === applicant.office);
  const elsewhere = all.filter(({ office }) => office !== applicant.office);
  const colleagues = ownOffice.filter(({ applicantCode }) => applicantCode !== applicant.employeeCode);
  const countPeople = (briefs: Brief[]) => new Set(briefs.map(({ applicantCode }) => applicantCode)).size;
  const approved = countPeople(colleagues.filter(({ status }) => status !== 'pending'));
  return {
    overlaps: ownOffice.concat(elsewhere).slice(0, LIMITS.overlapsShown),
    overlapTotal: all.length,
    sameOffice: { approved, pending: countPeople(colleagues) - approved },
  };
}
