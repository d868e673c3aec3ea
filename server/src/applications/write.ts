import { hash } from 'node:crypto';
import type { Application, Refusal } from '@employee-records/core';
import { callerStatement, callerWithId, type Caller } from '../accounts/caller.js';
import type { Cache, Context } from '../context.js';
import { brokenConstraint, type Queryable } from '../database/database.js';
import { heldPolicy, policyUnless, type LeavePolicy } from '../leave-account/policy.js';
import { Refused } from '../refused.js';
import { READABLE } from './readers.js';
import { applicationColumns, seenBy, toApplication, type ApplicationRow } from './rows.js';
import { storeStep, type Storable, type Stored } from './store.js';

type CallerStatement = ReturnType<typeof callerStatement>;

/** One step of the cycle: lock the applicant, read, and let the rules decide. */
export interface PlannedStep<Row> {
  lock: CallerStatement;
  read: CallerStatement;
  /** For both statements. */
  values: object;
  decide(row: Row & CommonRow, policy: LeavePolicy, now: Date): Storable | Refusal;
}

/** The read of a step, in one row: its own columns and joins, beside the caller's receipt and the leave policy. */
export const readForStep = (columns: string, joins: string): CallerStatement =>
  callerStatement(`
    select caller.id as "callerId", receipt.request_hash as "firstRequest", receipt.reply as "firstReply",
      ${policyUnless('$policyVersion')} as policy, ${columns}
    from caller left join idempotency_records receipt on receipt.caller_id = caller.id and receipt.key = $key
    ${joins}`);

interface CommonRow {
  callerId: string;
  firstRequest: string | null;
  firstReply: string;
  policy: LeavePolicy | null;
}

/** A step's two statements for a caller, and its decision, which throws what it refuses. */
function bind<Row>(
  { lock, read, values, decide }: PlannedStep<Row>,
  caller: Caller,
  key?: string,
  cache?: Cache,
) {
  const held = heldPolicy(cache);
  return {
    lock: lock(caller, values),
    read: read(caller, { ...values, key, policyVersion: held.version }),
    decide(row: Row & CommonRow, now: Date): Storable {
      const decided = decide(row, held.current(row.policy), now);
      if (!('code' in decided)) return decided;
      if (decided.code === 'changed') decided.current &&= seenBy(row.callerId, decided.current);
      throw new Refused(decided);
    },
  };
}

const readFirstUse = callerStatement(`
  select caller.id as "callerId", ${applicationColumns}
  from caller join idempotency_records receipt on receipt.caller_id = caller.id and receipt.key = $key
  join applications a on a.id = (receipt.reply::json ->> 'id')::uuid
  where a.status <> 'deleted' and (a.employee_id = caller.id or ${READABLE})`);

async function keyReused(database: Queryable, caller: Caller, key?: string): Promise<Refused> {
  const [row] = await database.query<ApplicationRow & CommonRow>(...readFirstUse(caller, { key }));
  return new Refused({ code: 'key-reused', first: row ? seenBy(row.callerId, toApplication(row)) : null });
}

/**
 * Takes a step as its own transaction. With a key, a repeat of a request that succeeded gets the first reply and
 * does nothing; `request` tells a repeat from another request under the same key.
 */
export async function takeStep<Row>(
  { database, now, cache }: Context,
  caller: Caller,
  step: PlannedStep<Row>,
  { request, key }: { request: unknown; key?: string },
): Promise<Application> {
  const requestHash = hash('sha256', JSON.stringify(request), 'base64');
  const { lock, read, decide } = bind(step, caller, key, cache);
  const reply = await database
    .readThenWrite(lock, read, ([row]: (Row & CommonRow)[]) => {
      if (!row) throw new Refused({ code: 'session-expired' });
      const { callerId, firstRequest, firstReply } = row;
      if (firstRequest !== null)
        return { result: firstRequest === requestHash ? (JSON.parse(firstReply) as Application) : null };
      const at = now();
      const storable = decide(row, at);
      const reply = seenBy(callerId, storable.step.application);
      return {
        write: storeStep(storable, at, key ? { callerId, key, requestHash, reply } : undefined),
        resultFrom: ([stored]: Stored[]) => ({ ...reply, ...stored }),
      };
    })
    .catch((error: unknown) => {
      // An officer's writes for two applicants hold different locks, and can race for one key.
      if (brokenConstraint(error) !== 'idempotency_key_used_once') throw error;
    });
  if (!reply) throw await keyReused(database, caller, key);
  return reply;
}

/** A clerk at work in an open transaction. Whose records they may touch is for the caller to check. */
export interface ClerkAtWork {
  transaction: Queryable;
  clerkId: string;
  now: Date;
  /** The transaction will be rolled back, so a new application takes no number. */
  dryRun?: boolean;
}

/** Takes a clerk's step, as one part of a transaction that is already open, with no receipt. */
export async function takeClerksStep<Row>(
  { transaction, clerkId, now, dryRun }: ClerkAtWork,
  step: PlannedStep<Row>,
): Promise<Application> {
  const { lock, read, decide } = bind(step, callerWithId(clerkId));
  await transaction.query(...lock);
  const [row] = await transaction.query(...read);
  const storable = decide(row as Row & CommonRow, now);
  const [stored] = await transaction.query<Stored>(...storeStep({ ...storable, clerkId, dryRun }, now));
  return { ...seenBy(clerkId, storable.step.application), ...stored };
}
