import type { Change, Step } from '@employee-records/core';
import type { Queryable } from '../database/database.js';

/** Common table expressions that give each recipient their event about application `$id`. */
export const recordChange = `
  heads as (
    insert into feed_heads as head (recipient_id, position, mark, previous_mark)
    select unnest($recipients::uuid[]), 1, 1 + random() * 2e9, 0
    on conflict (recipient_id) do update
    set position = head.position + 1, mark = excluded.mark, previous_mark = head.mark
    returning *
  ), announced as (
    insert into changes (recipient_id, position, mark, previous_mark, application_id, event, cause, at)
    select recipient_id, position, mark, previous_mark, $id,
      case recipient_id when $former_officer_id::uuid then 'deleted' else $event end, $cause, $at
    from heads
  )`;

interface News {
  step: Step;
  officerId: string | null;
  formerOfficerId?: string;
  clerkId?: string;
}

/** The values of `recordChange`. Heads are locked in sorted order, or two people who report to each other would deadlock. */
export function changeValues({ step, officerId, formerOfficerId, clerkId }: News) {
  const cause: Change['cause'] = formerOfficerId ? 'reassigned' : clerkId ? 'office' : null;
  return {
    recipients: [step.application.employeeId, officerId, formerOfficerId].filter(Boolean).sort(),
    former_officer_id: formerOfficerId,
    event: step.event,
    cause,
  };
}

/** A transaction of several steps locks all their recipients' heads first, to keep to that order. */
export async function lockFeeds(transaction: Queryable, recipientIds: (string | null)[]): Promise<void> {
  await transaction.query(
    `insert into feed_heads as head select distinct id, 0, 0, 0 from unnest($1::uuid[]) id where id is not null order by id
     on conflict (recipient_id) do update set position = head.position where false`,
    [recipientIds],
  );
}
