// SQL about the part of an application `a` that stands as taken: all of an approved one, and of a cancelled one
// the dates before those restored. That part runs from `a.from_date` to `a.blocked_until`.

const isTaken = `a.status in ('approved', 'cancelled') and a.blocked_until is not null`;

/** Its days between two of its dates, without those that were free. Most have none, and are spared the look. */
export const daysBetween = (first: string, last: string): string => `trim_scale(
  (${last} - ${first} + 1 - case when cardinality(a.free_dates) > 0
    then (select count(*) from unnest(a.free_dates) free where free between ${first} and ${last}) else 0 end)
  * case when a.half_day then 0.5 else 1 end)`;

/** Nothing is taken after its employee `e` has left, though the balance holds the days until the office corrects it. */
export const isTakenInService = `${isTaken} and a.from_date <= coalesce(e.left_on, 'infinity')`;
export const lastInService = 'least(a.blocked_until, e.left_on)';
