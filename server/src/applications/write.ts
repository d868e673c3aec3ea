import { hash } from 'node:crypto';
import type { Application, Refusal, Step } from '@employee-records/core';
import { brokenConstraint, prepared, type Call, type Prepared } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { storeStep } from './store.js';

/** Who is writing. With a key, a repeat of the request gets the first success's reply and does nothing. */
export interface Actor {
  employeeId: string;
  idempotencyKey?: string;
}

export const lockApplicant = prepared(`select ${lockFor('applicant', '$1::uuid')}`);

export const lockApplicantOf = prepared(
  `select ${lockFor('applicant', 'employee_id')} from applications where id = $1`,
);

/** The read of a write: its columns and joins, beside the actor's ($1) receipt for the key ($2), in one row. */
export const readForWrite = (columns: string, joins: string): Prepared =>
  prepared(`
    select receipt.request_hash as "firstRequest", receipt.reply as "firstReply", ${columns}
    from (select) one left join idempotency_records receipt on receipt.caller_id = $1 and receipt.key = $2
    ${joins}`);

interface ReceiptRow {
  firstRequest: string | null;
  firstReply: string;
}

interface Write<Row> {
  /** Everything that was asked for, to tell a repeat from another request under the same key. */
  request: unknown;
  lock: Call;
  read: Call;
  decide(row: Row, now: Date): Step | Refusal;
}

/** Locks the applicant, reads, lets the rules decide, and stores the step with its receipt. */
export async function write<Row>(
  { database, now }: Context,
  { employeeId, idempotencyKey: key }: Actor,
  { request, lock, read: [statement, values], decide }: Write<Row>,
): Promise<Application> {
  const receipt = key
    ? { callerId: employeeId, key, requestHash: hash('sha256', JSON.stringify(request), 'base64') }
    : undefined;
  try {
    return await database.readThenWrite(lock, [statement, [employeeId, key ?? null, ...values]], (rows) => {
      const row = rows[0] as Row & ReceiptRow;
      if (row.firstRequest !== null) {
        if (row.firstRequest !== receipt?.requestHash) throw new Refused({ code: 'key-reused' });
        return { result: JSON.parse(row.firstReply) as Application };
      }
      const at = now();
      const step = decide(row, at);
      if ('code' in step) throw new Refused(step);
      return { write: storeStep(step, at, receipt), result: step.application };
    });
  } catch (error) {
    // An officer's writes for two applicants hold different locks, and can race for one key.
    throw brokenConstraint(error) === 'idempotency_key_used_once'
      ? new Refused({ code: 'key-reused' })
      : error;
  }
}
