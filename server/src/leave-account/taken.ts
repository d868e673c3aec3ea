// SQL about the part of an application `a` that stands as taken: all of an approved one, and of a cancelled one
// the dates before those restored. That part runs from `a.from_date` to `a.blocked_until`.

export const isTaken = `a.status in ('approved', 'cancelled') and a.blocked_until is not null`;

/** Its days between two of its dates, without those that were free. */
export const daysBetween = (first: string, last: string): string => `trim_scale(
  (${last} - ${first} + 1 - (select count(*) from unnest(a.free_dates) free where free between ${first} and ${last}))
  * case when a.half_day then 0.5 else 1 end)`;

export const daysTaken = `case when ${isTaken} then ${daysBetween('a.from_date', 'a.blocked_until')} else 0 end`;
