import { hash } from 'node:crypto';
import type { Application, Refusal } from '@employee-records/core';
import { callerQuery, callerValues } from '../accounts/caller.js';
import { heldPolicy, policyUnless, type LeavePolicy } from '../leave-account/policy.js';
import type { Context } from '../context.js';
import {
  brokenConstraint,
  prepared,
  type Call,
  type Prepared,
  type Queryable,
} from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { Refused } from '../refused.js';
import { applicationColumns, seenBy, toApplication, type ApplicationRow } from './rows.js';
import { storeStep, type Storable } from './store.js';

/**
 * Who is writing: whoever holds an access token, or for the product's own work, a named employee. With a key,
 * a repeat of the request gets the first success's reply and does nothing.
 */
export type Actor = ({ accessToken: string } | { employeeId: string }) & { idempotencyKey?: string };

const actorValues = (actor: Actor, now: Date) =>
  'accessToken' in actor ? [...callerValues(actor.accessToken, now), null] : [null, null, actor.employeeId];

/** SQL for the actor's id, which is null once the session is over. Checking it here saves a round trip. */
const actorId = 'coalesce($3::uuid, (select id from caller))';

/** The lock of a write, on the employee whom some SQL names, or else on the actor. Its own value is $4. */
export const lockForWrite = (applicantId: string): Prepared =>
  callerQuery(`
    select ${lockFor('applicant', `coalesce(${applicantId}, actor.id)`)}
    from (select ${actorId} as id offset 0) actor where actor.id is not null`);

/**
 * The read of a write, in one row: its columns and joins, beside the `actor`, their receipt for the key ($4)
 * and the leave policy ($5). Its own values start at $6.
 */
export const readForWrite = (columns: string, joins: string): Prepared =>
  callerQuery(`
    select actor.id as "actorId", receipt.request_hash as "firstRequest", receipt.reply as "firstReply",
      ${policyUnless('$5')} as policy, ${columns}
    from (select ${actorId} as id offset 0) actor
    left join idempotency_records receipt on receipt.caller_id = actor.id and receipt.key = $4
    ${joins}
    where actor.id is not null`);

interface CommonRow {
  actorId: string;
  firstRequest: string | null;
  firstReply: string;
  policy: LeavePolicy | null;
}

/** One step of the cycle: lock the applicant, read, and let the rules decide. */
export interface Write<Row> {
  lock: Call;
  read: Call;
  decide(row: Row, policy: LeavePolicy, now: Date, actorId: string): Storable | Refusal;
}

const readFirstUse = prepared(`
  select ${applicationColumns} from idempotency_records receipt
  join applications a on a.id = (receipt.reply::json ->> 'id')::uuid
  where receipt.caller_id = $1 and receipt.key = $2 and $1 in (a.employee_id, a.approver_id) and a.status <> 'deleted'`);

async function keyReused(database: Queryable, callerId: string, key?: string): Promise<Refused> {
  const [row] = await database.query<ApplicationRow>(readFirstUse, [callerId, key]);
  return new Refused({ code: 'key-reused', first: row ? seenBy(callerId, toApplication(row)) : null });
}

/** A write's two statements for an actor, and its decision, which throws what it refuses. */
function madeBy<Row>(actor: Actor, now: Date, { lock, read, decide }: Write<Row>) {
  const who = actorValues(actor, now);
  const held = heldPolicy();
  return {
    lock: [lock[0], [...who, ...lock[1]]] satisfies Call,
    read: [read[0], [...who, actor.idempotencyKey, held.version, ...read[1]]] satisfies Call,
    decide(row: Row & CommonRow, at: Date): Storable {
      const decided = decide(row, held.current(row.policy), at, row.actorId);
      if (!('code' in decided)) return decided;
      if (decided.code === 'changed') decided.current &&= seenBy(row.actorId, decided.current);
      throw new Refused(decided);
    },
  };
}

/** Takes the step as its own transaction. `request` tells a repeat from another request under the same key. */
export async function write<Row>(
  { database, now }: Context,
  actor: Actor,
  request: unknown,
  step: Write<Row>,
): Promise<Application> {
  const key = actor.idempotencyKey;
  const requestHash = hash('sha256', JSON.stringify(request), 'base64');
  const { lock, read, decide } = madeBy(actor, now(), step);
  let callerId = '';
  const reply = await database
    .readThenWrite(lock, read, ([row]: (Row & CommonRow)[]) => {
      if (!row) throw new Refused({ code: 'session-expired' });
      callerId = row.actorId;
      if (row.firstRequest !== null)
        return {
          result: row.firstRequest === requestHash ? (JSON.parse(row.firstReply) as Application) : null,
        };
      const at = now();
      const storable = decide(row, at);
      const reply = seenBy(callerId, storable.step.application);
      return {
        write: storeStep(storable, at, key ? { callerId, key, requestHash, reply } : undefined),
        result: reply,
      };
    })
    .catch((error: unknown) => {
      // An officer's writes for two applicants hold different locks, and can race for one key.
      if (brokenConstraint(error) !== 'idempotency_key_used_once') throw error;
    });
  if (!reply) throw await keyReused(database, callerId, key);
  return reply;
}

/** A clerk at work in an open transaction. Whose records they may touch is for the caller to check. */
export interface ClerkAtWork {
  transaction: Queryable;
  clerkId: string;
  now: Date;
}

/** Takes a clerk's step, as one part of a transaction that is already open, with no receipt. */
export async function writeAsClerk<Row>(
  { transaction, clerkId, now }: ClerkAtWork,
  step: Write<Row>,
): Promise<Application> {
  const { lock, read, decide } = madeBy({ employeeId: clerkId }, now, step);
  await transaction.query(...lock);
  const [row] = await transaction.query(...read);
  const storable = decide(row as Row & CommonRow, now);
  await transaction.query(...storeStep({ ...storable, clerkId }, now));
  return seenBy(clerkId, storable.step.application);
}
