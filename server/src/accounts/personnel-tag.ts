import { KINDS, LIMITS } from '@employee-records/core';

/** The caller, and the applicants on the first page of each pending list, which a phone keeps with their balances. */
const withBalancesShown = `array(select caller.id ${KINDS.map(
  (kind) => `union (
    select employee_id from applications where approver_id = caller.id and kind = '${kind}' and status = 'pending'
    order by status_since, write_order limit ${LIMITS.defaultPage})`,
).join(' ')})`;

const othersNamed = `array(
  select id from employees where reporting_officer_id = caller.id
  union select approver_id from applications where employee_id = caller.id)`;

/**
 * SQL for a digest of what the personnel system can change in the caller's lists and ledgers with no word
 * in the feed. While it stays the same, a phone need not fetch them again.
 */
export const personnelTag = `(
  select left(md5(concat_ws(' ',
    (select version from leave_policy),
    (select sum(hashtext(concat(employee_code, name, designation, office, active)))
      from employees where id = any(ids || ${othersNamed})),
    (select concat(max(stated_at), count(*)) from opening_balances where employee_id = any(ids)),
    (select count(*) from leave_credits where employee_id = any(ids)))), 12)
  from (select ${withBalancesShown} as ids offset 0) shown)`;
