import * as z from 'zod';

/** An id as SQL, for a fragment that is set into other statements and so can take no values. */
export const idLiteral = (id: string): string => `'${z.guid().parse(id)}'::uuid`;

/**
 * SQL for the ids of an officer and everyone below. Someone handed over counts where they were before, so a
 * handover changes no scope. `union` ends the walk where lines loop.
 */
export function scopeSql(underId: string, employees = 'employees'): string {
  const head = idLiteral(underId);
  return `with recursive below (id) as (
      (select ${head} union select employee_id from handover_lines where ${head} = any(scopes))
      union
      select staff.id from below join ${employees} staff on staff.reporting_officer_id = below.id
      where staff.id not in (select employee_id from handover_lines))
    select id from below`;
}

/** The same walk upwards: SQL for an array of the officers whose scope holds a person, that person included. */
export const scopesHolding = (id: string): string => `array(
  with recursive above (id, onward) as (
    select ${id}, true
    union
    select unnest(coalesce(loan.scopes, array[staff.reporting_officer_id])), loan.scopes is null
    from above join employees staff using (id) left join handover_lines loan on loan.employee_id = staff.id
    where onward)
  select distinct id from above where id is not null)`;
