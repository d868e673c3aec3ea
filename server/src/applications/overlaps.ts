import {
  LIMITS,
  officeKey,
  type Approval,
  type Brief,
  type DateRange,
  type Person,
} from '@employee-records/core';
import { asColumns, rowAt, type Columns } from '../database/json.js';
import { typeOf, type LeavePolicy } from '../leave-account/policy.js';
import { briefColumns } from './briefs.js';
import { AWAY_UNTIL, FROM_OWN_STAFF } from './readers.js';

/** A leave's label is here its type's code, and is named only if it is shown. */
export type Near = Columns<Omit<Brief, 'labelHi'>>;

const { labelHi, ...nearColumns } = {
  ...briefColumns,
  label: 'coalesce(a.destination, a.leave_type_code)',
  toDate: AWAY_UNTIL,
};

const withinPage = (source: string) => `
  select * from applications a where ${source}
    and a.blocked_until >= (select min(from_date) from page) and a.from_date <= (select max(to_date) from page)`;

/**
 * SQL for the applications of the caller's staff that block a date of any in `page`, earliest first. They are
 * read once and shared out in memory, since those of one page mostly overlap the same ones.
 */
export const nearPage = asColumns(
  nearColumns,
  `from (${FROM_OWN_STAFF.map(withinPage).join(' union all ')}) a join employees e on e.id = a.employee_id
   where daterange(a.from_date, greatest(a.from_date, ${AWAY_UNTIL} + 1))
     && (select range_agg(daterange(from_date, to_date, '[]')) from page)
   order by a.from_date, a.write_order`,
);

/** A long queue has thousands of rows, but few offices and dates, so each of those is converted once. */
function mapDistinct<Result>(texts: string[], convert: (text: string) => Result): Result[] {
  const converted = new Map([...new Set(texts)].map((text) => [text, convert(text)]));
  return texts.map((text) => converted.get(text) as Result);
}

type Overlaps = Pick<Approval, 'overlaps' | 'overlapTotal' | 'sameOffice'>;

/** Gives, for one application, those that block a date of it, from the applicant's own office first. */
export function overlapsAmong(near: Near, policy: LeavePolicy) {
  const offices = mapDistinct(near.office, officeKey);
  const [starts, ends] = [mapDistinct(near.fromDate, Date.parse), mapDistinct(near.toDate, Date.parse)];
  const countPeople = (rows: number[]) => new Set(rows.map((row) => near.applicantCode[row])).size;

  function briefAt(row: number): Brief {
    const brief = rowAt(near, row);
    const type = brief.kind === 'leave' ? typeOf(policy, brief.label) : undefined;
    return Object.assign(brief, { label: type?.name ?? brief.label, labelHi: type?.nameHi ?? null });
  }

  return (application: DateRange & { id: string }, applicant: Person): Overlaps => {
    const [from, to, office] = [
      Date.parse(application.fromDate),
      Date.parse(application.toDate),
      officeKey(applicant.office),
    ];
    const ownOffice: number[] = [];
    const elsewhere: number[] = [];
    for (let row = 0; (starts[row] ?? Infinity) <= to; row++) {
      if ((ends[row] as number) >= from && near.id[row] !== application.id)
        (offices[row] === office ? ownOffice : elsewhere).push(row);
    }
    const colleagues = ownOffice.filter((row) => near.applicantCode[row] !== applicant.employeeCode);
    const approved = countPeople(colleagues.filter((row) => near.status[row] !== 'pending'));
    return {
      overlaps: [...ownOffice, ...elsewhere].slice(0, LIMITS.overlapsShown).map(briefAt),
      overlapTotal: ownOffice.length + elsewhere.length,
      sameOffice: { approved, pending: countPeople(colleagues) - approved },
    };
  };
}
