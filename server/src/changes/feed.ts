import { dateInIndia, type Brief, type Change, type Changes } from '@employee-records/core';
import { callerRead, type Caller } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import { briefColumns, briefJoins } from '../applications/briefs.js';
import { prepared } from '../database/database.js';
import { jsonObject } from '../database/json.js';
import type { Context } from '../context.js';

const PAGE = 200;

interface Place {
  position: number;
  mark: number;
}

const cursorAt = ({ position, mark }: Place) => `${position}.${mark}`;

const readHead = callerRead<Place & { id: string }>(`
  select caller.id, coalesce(position, 0) as position, coalesce(mark, 0) as mark
  from caller left join feed_heads on recipient_id = caller.id`);

const readEvents = prepared(`
  select c.position, c.mark, c.previous_mark, c.event, c.cause, c.at, a.employee_id = $recipientId as mine,
    case a.employee_id when $recipientId then a.request_key end as "requestKey", ${jsonObject(briefColumns)} as brief,
    ${personWithId('c.moved_to')} as "movedTo", ${personWithId('c.forwarded_by')} as "forwardedBy"
  from changes c join applications a on a.id = c.application_id ${briefJoins}
  where c.recipient_id = $recipientId and c.position > $position and c.position <= $position + ${PAGE}
  order by c.position`);

interface EventRow extends Place, Omit<Change, 'application'> {
  previous_mark: number;
  brief: Brief;
}

/** An item shows the status that the event left, whatever has happened since. */
function toChange({ event, cause, at, mine, requestKey, movedTo, forwardedBy, brief }: EventRow): Change {
  const status = event === 'submitted' || event === 'deleted' ? 'pending' : event;
  return { event, cause, application: { ...brief, status }, requestKey, at, mine, movedTo, forwardedBy };
}

/** An idle poll, which is nearly every poll, reads the caller's head and nothing else. */
export async function readChanges(context: Context, caller: Caller, since?: string): Promise<Changes> {
  const [head] = await readHead(context.database, caller);
  const today = dateInIndia(context.now());
  const idle = { items: [], cursor: cursorAt(head), more: false, reset: false, today };
  if (since === undefined || since === idle.cursor) return idle;

  const position = Number(/^\d{1,9}(?=\.)/.exec(since)?.[0]);
  const rows =
    position < head.position
      ? await context.database.query<EventRow>(readEvents, { recipientId: head.id, position })
      : [];
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last || cursorAt({ position: first.position - 1, mark: first.previous_mark }) !== since) {
    return { ...idle, reset: true };
  }
  return { ...idle, items: rows.map(toChange), cursor: cursorAt(last), more: last.position < head.position };
}
