const peopleShown = `
  select caller.id
  union select id from employees where reporting_officer_id = caller.id
  union select approver_id from applications where employee_id = caller.id
  union select employee_id from applications
    where approver_id = caller.id and kind in ('leave', 'tour') and status = 'pending'`;

/**
 * SQL for a digest of what the personnel system can change in the caller's lists and ledgers with no word
 * in the feed. While it stays the same, a phone need not fetch them again.
 */
export const personnelTag = `left(md5(concat_ws(' ',
  (select version from leave_policy),
  (select sum(hashtext((employee_code, name, designation, office, active)::text))
    from employees where id in (${peopleShown})),
  (select sum(hashtext(o::text)) from opening_balances o where employee_id = caller.id),
  (select count(*) from leave_credits where employee_id = caller.id))), 12)`;
