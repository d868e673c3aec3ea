// SQL conditions on an application `a`, for the officer who is `caller`.

export const HELD = 'a.approver_id = caller.id';

export const FORWARDED = 'a.id = any(array(select application_id from forwards where by_id = caller.id))';

/** Leave that a clerk recorded has the clerk as its decider, and is not theirs to read. */
export const DECIDED_AND_MOVED =
  'a.decided_by = caller.id and a.decided_by <> a.approver_id and a.order_number is null';

export const READABLE = `(${HELD} or ${DECIDED_AND_MOVED} or ${FORWARDED})`;

/** What an officer's own staff sent, wherever it went from there. No application meets both, and each has its index. */
export const FROM_OWN_STAFF = [HELD, `${FORWARDED} and a.approver_id <> caller.id`];

/** SQL for the last date on which it keeps its applicant `e` away. Whoever has left is not away, but gone. */
export const AWAY_UNTIL =
  'least(a.blocked_until, e.left_on, case when not e.active then $today::date - 1 end)';
