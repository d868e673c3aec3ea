import {
  daysOffIn,
  isSameOffice,
  lengthOf,
  toDays,
  type Holiday,
  type IsoDate,
} from '@employee-records/core';
import type { TouchedLeave } from '@employee-records/core/office';
import { personJson } from '../../accounts/employee.js';
import { numberOf } from '../../applications/rows.js';
import type { Queryable } from '../../database/database.js';
import { LIMITS } from '../limits.js';
import { sameHoliday } from './plan.js';

const holidaysAfter = `
  select date, weekday, week, office, name from holidays h where not exists (select from planned_holidays g where ${sameHoliday})
  union all
  select date, weekday, week, office, name from planned_holidays where name is not null`;

/** A weekly rule has no first date, so it is held against the leave of this year and later. */
const overChangedDates = `
  select a.id, ${numberOf('a')} as number, ${personJson('e')} as person, a.from_date as "fromDate", a.to_date as "toDate",
    a.half_day as "halfDay", a.days as "daysBefore"
  from applications a
  join leave_types t on t.code = a.leave_type_code and not t.counts_holidays
  join employees e on e.id = a.employee_id
  where a.status in ('pending', 'approved') and exists (
    select from planned_holidays g
    where (g.name is null or g.stored is null) and (g.office is null or office_key(g.office) = office_key(e.office))
      and coalesce(g.date between a.from_date and a.to_date, a.to_date >= date_trunc('year', $1::date) and exists (
        select from generate_series(0, a.to_date - a.from_date) step, lateral (select a.from_date + step) one (day)
        where extract(dow from day) = g.weekday and coalesce(g.week = ceil(extract(day from day) / 7), true))))
  order by a.from_date, e.employee_code limit ${LIMITS.previewed}`;

/**
 * The pending and approved leave that would count for other days under the holidays that `changeRecords` has just
 * planned in this transaction. An application keeps its count unless it is recounted.
 */
export async function leaveTouchedByHolidays(
  transaction: Queryable,
  today: IsoDate,
): Promise<TouchedLeave[]> {
  const holidays = await transaction.query<Holiday & { office: string | null }>(holidaysAfter);
  const candidates = await transaction.query<TouchedLeave & { halfDay: boolean }>(overChangedDates, [today]);
  return candidates.flatMap(({ halfDay, ...leave }) => {
    const own = holidays.filter(({ office }) => office === null || isSameOffice(office, leave.person.office));
    const daysAfter = toDays(lengthOf({ ...leave, halfDay, freeDates: daysOffIn(leave, own) }));
    return daysAfter === leave.daysBefore ? [] : [{ ...leave, daysAfter }];
  });
}
