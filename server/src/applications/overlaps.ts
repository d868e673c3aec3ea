import {
  LIMITS,
  type Approval,
  type Brief,
  type DateRange,
  type IsoDate,
  type Person,
} from '@employee-records/core';
import { typeOf, type LeavePolicy } from '../leave-account/policy.js';
import { asTable, rowAt, type Table } from '../database/json.js';
import { briefColumns, briefJoins } from './briefs.js';

/** A leave's label is here its type's code. Naming the few that are shown costs less than a join for all. */
export type Near = Table<Omit<Brief, 'labelHi'>>;
const { labelHi, ...nearColumns } = {
  ...briefColumns,
  label: 'coalesce(a.destination, a.leave_type_code)',
  toDate: 'a.blocked_until',
};

/**
 * SQL for the applications that the caller holds and that block a date of any in `page`, earliest first. They are
 * read once and shared out in memory, since those of one page mostly overlap the same ones.
 */
export const nearPage = asTable(
  nearColumns,
  `from applications a ${briefJoins}
   where a.approver_id = caller.id
     and a.blocked_until >= (select min(from_date) from page) and a.from_date <= (select max(to_date) from page)
     and daterange(a.from_date, a.blocked_until, '[]') && (select range_agg(daterange(from_date, to_date, '[]')) from page)
   order by a.from_date, a.write_order`,
);

type Overlaps = Pick<Approval, 'overlaps' | 'overlapTotal' | 'sameOffice'>;

/** Gives, for one application, those that block a date of it, from the applicant's own office first. */
export function overlapsAmong(near: Near, policy: LeavePolicy) {
  function briefAt(row: number): Brief {
    const brief = rowAt(near, row);
    const type = brief.kind === 'leave' ? typeOf(policy, brief.label) : undefined;
    return Object.assign(brief, { label: type?.name ?? brief.label, labelHi: type?.nameHi ?? null });
  }
  // A long queue has thousands, which compare far quicker as numbers. Only those shown become objects.
  const others = near.id.map((id, row) => ({
    id,
    row,
    from: Date.parse(near.fromDate[row] as IsoDate),
    to: Date.parse(near.toDate[row] as IsoDate),
    brief: undefined as Brief | undefined,
  }));
  const countPeople = (some: typeof others) => new Set(some.map(({ row }) => near.applicantCode[row])).size;

  return (application: DateRange & { id: string }, applicant: Person): Overlaps => {
    const [from, to] = [Date.parse(application.fromDate), Date.parse(application.toDate)];
    const all = others.filter((other) => other.from <= to && other.to >= from && other.id !== application.id);
    const ownOffice = all.filter(({ row }) => near.office[row] === applicant.office);
    const elsewhere = all.filter(({ row }) => near.office[row] !== applicant.office);
    const colleagues = ownOffice.filter(({ row }) => near.applicantCode[row] !== applicant.employeeCode);
    const approved = countPeople(colleagues.filter(({ row }) => near.status[row] !== 'pending'));
    const shown = ownOffice.concat(elsewhere).slice(0, LIMITS.overlapsShown);
    return {
      overlaps: shown.map((other) => (other.brief ??= briefAt(other.row))),
      overlapTotal: all.length,
      sameOffice: { approved, pending: countPeople(colleagues) - approved },
    };
  };
}
