/**
 * SQL that holds if the stated figure `o` already has in it the credits of a date in its year. A figure of 0 for
 * someone who joined that year is only where they start.
 */
export const figureHolds = (date: string, joinedOn: string): string =>
  `(o.year = date_part('year', ${date}) and o.as_on > ${date}
    and (o.opening = 0 and date_part('year', ${joinedOn}) = o.year) is not true)`;

/** SQL that holds for an employee `e` who serves on some day of a period, whether or not they have left since. */
export const servesIn = (period: string): string =>
  `(coalesce(e.joined_on < upper(${period}), true) and coalesce(e.left_on >= lower(${period}), e.active))`;
