/**
 * Common table expressions that give `$event`, about application `$id`, to `$employee_id` and `$approver_id`.
 * Their heads are locked in sorted order, or two people who report to each other would deadlock.
 */
export const recordChange = `
  heads as (
    insert into feed_heads as head (recipient_id, position, mark, previous_mark)
    values (least($employee_id::uuid, $approver_id::uuid), 1, 1 + random() * 2e9, 0),
      (greatest($employee_id::uuid, $approver_id::uuid), 1, 1 + random() * 2e9, 0)
    on conflict (recipient_id) do update
    set position = head.position + 1, mark = excluded.mark, previous_mark = head.mark
    returning *
  ), announced as (
    insert into changes (recipient_id, position, mark, previous_mark, application_id, event, at)
    select recipient_id, position, mark, previous_mark, $id, $event, $at from heads
  )`;
