/**
 * Common table expressions that give an event to the applicant and the approver of the statement's `stored`
 * application. Their heads are locked in sorted order, or two people who report to each other would deadlock.
 */
export const recordChange = (event: string, at: string): string => `
  heads as (
    insert into feed_heads as head (recipient_id, position, mark, previous_mark)
    select recipient, 1, 1 + (random() * 2e9)::int, 0
    from stored, unnest(array[least(employee_id, approver_id), greatest(employee_id, approver_id)]) recipient
    on conflict (recipient_id) do update
    set position = head.position + 1, mark = excluded.mark, previous_mark = head.mark
    returning *
  ), announced as (
    insert into changes (recipient_id, position, mark, previous_mark, application_id, event, at)
    select recipient_id, position, mark, previous_mark, stored.id, ${event}, ${at} from heads, stored
  )`;
