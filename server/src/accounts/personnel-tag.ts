// Digests of what the personnel system can change with no word in the feed. While one stays the same, a phone
// need not fetch again what it stands for.
import { KINDS, LIMITS } from '@employee-records/core';

/** SQL for a digest of some people's names, and of the openings and credits of the `holders`. */
const tagOf = (holders: string, alsoNamed = `'{}'`) => `(
  select left(md5(concat_ws(' ',
    (select version from leave_policy),
    (select sum(hashtext(concat(employee_code, name, designation, office, active)))
      from employees where id = any(ids || ${alsoNamed})),
    (select concat(max(stated_at), count(*)) from opening_balances where employee_id = any(ids)),
    (select count(*) from leave_credits where employee_id = any(ids)))), 12)
  from (select ${holders} as ids offset 0) holders)`;

/** For the caller's lists and ledgers. */
export const personnelTag = tagOf(
  'array[caller.id]',
  `array(select id from employees where reporting_officer_id = caller.id
     union select approver_id from applications where employee_id = caller.id
     union select caller.reporting_officer_id)`,
);

const firstPendingPage = (kind: string) => `(
  select employee_id from applications where approver_id = caller.id and kind = '${kind}' and status = 'pending'
  order by status_since, write_order limit ${LIMITS.defaultPage})`;

/** For an officer's pending lists, which a phone keeps with the applicants' balances. */
export const applicantsTag = tagOf(`array(${KINDS.map(firstPendingPage).join(' union ')})`);
