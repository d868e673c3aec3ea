import { officersWhoActed, type Application, type Change, type Step } from '@employee-records/core';
import type { Queryable } from '../database/database.js';

/**
 * Common table expressions that give each recipient their event about application `$id`. When it moves, it is
 * `deleted` for every officer but the new one.
 */
export const recordChange = `
  heads as (
    insert into feed_heads as head (recipient_id, position, mark, previous_mark)
    select unnest($recipients::uuid[]), 1, 1 + random() * 2e9, 0
    on conflict (recipient_id) do update
    set position = head.position + 1, mark = excluded.mark, previous_mark = head.mark
    returning *
  ), announced as (
    insert into changes
      (recipient_id, position, mark, previous_mark, application_id, event, cause, at, moved_to, forwarded_by)
    select recipient_id, position, mark, previous_mark, $id,
      case when $movedTo::uuid <> recipient_id and recipient_id <> $employee_id then 'deleted' else $event end,
      $cause, $at, $movedTo, $forwardedBy::uuid
    from heads
  )`;

export interface News {
  step: Step;
  /** The officer who holds the application after the step, if any does. */
  officerId: string | null;
  /** Given when another held it before. */
  move?: { fromId: string; forwarded: boolean };
  clerkId?: string;
}

/** Who hears of an application, besides the officer who holds it. */
export const followersOf = (application: Application): string[] => [
  application.employeeId,
  ...officersWhoActed(application),
];

/** The values of `recordChange`. Heads are locked in sorted order, or two people who report to each other would deadlock. */
export function changeValues({ step: { application, event }, officerId, move, clerkId }: News) {
  const cause: Change['cause'] = move ? 'reassigned' : clerkId ? 'office' : null;
  return {
    recipients: [...new Set([...followersOf(application), officerId, move?.fromId])].filter(Boolean).sort(),
    movedTo: move && officerId,
    forwardedBy: move?.forwarded ? move.fromId : null,
    event,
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
