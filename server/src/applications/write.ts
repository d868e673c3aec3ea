import { hash } from 'node:crypto';
import type { Application, Refusal } from '@employee-records/core';
import { heldPolicy, policyUnless, type LeavePolicy } from '../balances/policy.js';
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

/** Who is writing. With a key, a repeat of the request gets the first success's reply and does nothing. */
export interface Actor {
  employeeId: string;
  idempotencyKey?: string;
}

export const lockApplicant = prepared(`select ${lockFor('applicant', '$1::uuid')}`);

export const lockApplicantOf = prepared(
  `select ${lockFor('applicant', 'employee_id')} from applications where id = $1`,
);

/**
 * The read of a write, in one row: its columns and joins, beside the actor's ($1) receipt for the key ($2)
 * and the leave policy ($3). Its own values start at $4.
 */
export const readForWrite = (columns: string, joins: string): Prepared =>
  prepared(`
    select receipt.request_hash as "firstRequest", receipt.reply as "firstReply",
      ${policyUnless('$3')} as policy, ${columns}
    from (select) one left join idempotency_records receipt on receipt.caller_id = $1 and receipt.key = $2
    ${joins}`);

interface CommonRow {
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

async function keyReused(database: Queryable, { employeeId, idempotencyKey }: Actor): Promise<Refused> {
  const [row] = await database.query<ApplicationRow>(readFirstUse, [employeeId, idempotencyKey]);
  return new Refused({ code: 'key-reused', first: row ? seenBy(employeeId, toApplication(row)) : null });
}

function allowed(decided: Storable | Refusal, actorId: string): Storable {
  if (!('code' in decided)) return decided;
  throw new Refused(
    decided.code === 'changed' && decided.current
      ? { ...decided, current: seenBy(actorId, decided.current) }
      : decided,
  );
}

/** Takes the step as its own transaction. `request` tells a repeat from another request under the same key. */
export async function write<Row>(
  { database, now }: Context,
  actor: Actor,
  request: unknown,
  { lock, read: [statement, values], decide }: Write<Row>,
): Promise<Application> {
  const { employeeId: callerId, idempotencyKey: key } = actor;
  const requestHash = hash('sha256', JSON.stringify(request), 'base64');
  const held = heldPolicy();
  const reply = await database
    .readThenWrite(lock, [statement, [callerId, key ?? null, held.version, ...values]], (rows) => {
      const row = rows[0] as Row & CommonRow;
      if (row.firstRequest !== null)
        return {
          result: row.firstRequest === requestHash ? (JSON.parse(row.firstReply) as Application) : null,
        };
      const at = now();
      const storable = allowed(decide(row, held.current(row.policy), at, callerId), callerId);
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
  if (!reply) throw await keyReused(database, actor);
  return reply;
}

/** Takes the step as one part of a transaction that is already open, with no receipt. */
export async function writeWithin<Row>(
  transaction: Queryable,
  actorId: string,
  now: Date,
  { lock, read: [statement, values], decide }: Write<Row>,
): Promise<Application> {
  const held = heldPolicy();
  await transaction.query(...lock);
  const [row] = (await transaction.query(statement, [actorId, null, held.version, ...values])) as [
    Row & CommonRow,
  ];
  const storable = allowed(decide(row, held.current(row.policy), now, actorId), actorId);
  await transaction.query(...storeStep(storable, now));
  return seenBy(actorId, storable.step.application);
}
