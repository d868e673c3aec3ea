import {
  LIMITS,
  officeKey,
  type Approval,
  type Brief,
  type DateRange,
  type IsoDate,
  type Person,
} from '@employee-records/core';
import { typeOf, type LeavePolicy } from '../leave-account/policy.js';
import { asColumns, rowAt, type Columns } from '../database/json.js';
import { briefColumns, briefJoins } from './briefs.js';
import { AWAY_UNTIL, FROM_OWN_STAFF } from './readers.js';

/** A leave's label is here its type's code. Naming the few that are shown costs less than a join for all. */
export type Near = Columns<Omit<Brief, 'labelHi'>>;
const { labelHi, ...nearColumns } = {
  ...briefColumns,
  label: 'coalesce(a.destination, a.leave_type_code)',
  toDate: AWAY_UNTIL,
};

const blockingPage = (source: string) => `
  select * from applications a where ${source}
    and a.blocked_until >= (select min(from_date) from page) and a.from_date <= (select max(to_date) from page)`;

/**
 * SQL for the applications of the caller's staff that block a date of any in `page`, earliest first. They are
 * read once and shared out in memory, since those of one page mostly overlap the same ones.
 */
export const nearPage = asColumns(
  nearColumns,
  `from (${FROM_OWN_STAFF.map(blockingPage).join(' union all ')}) a ${briefJoins}
   where daterange(a.from_date, greatest(a.from_date, ${AWAY_UNTIL} + 1))
     && (select range_agg(daterange(from_date, to_date, '[]')) from page)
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
    office: officeKey(near.office[row] as string),
    from: Date.parse(near.fromDate[row] as IsoDate),
    to: Date.parse(near.toDate[row] as IsoDate),
    brief: undefined as Brief | undefined,
  }));
  const countPeople = (some: typeof others) => new Set(some.map(({ row }) => near.applicantCode[row])).size;

  return (application: DateRange & { id: string }, applicant: Person): Overlaps => {
    const [from, to] = [Date.parse(application.fromDate), Date.parse(application.toDate)];
    const all = others.filter((other) => other.from <= to && other.to >= from && other.id !== application.id);
    const office = officeKey(applicant.office);
    const ownOffice = all.filter((other) => other.office === office);
    const elsewhere = all.filter((other) => other.office !== office);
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
