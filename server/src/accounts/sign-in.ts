import type { Employee, LoginReply, LoginRequest, Refusal } from '@employee-records/core';
import { prepared, type BoundStatement, type Decision, type Queryable } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { employeeJson } from './employee.js';
import { withAccountLocked } from './lock.js';
import { readBeyondReach } from './reach.js';
import { hashToken, oneTimeCodes, passwords } from './secrets.js';
import { openSession } from './sessions.js';
import { countFailure, failuresOfAttempt, throttle, type Attempt, type Failures } from './throttle.js';
import { employeeWithCode, foldedCode } from './typed-code.js';

/** Where a sign-in came from. */
export interface Device {
  address: string;
  idempotencyKey?: string;
}

/** A code that has been used remains only for the idempotency key that used it. */
const readAccount = prepared(`
  select link.subject, a.password_hash, a.code_expires_at <= $now as code_expired,
    (select issued_by from sign_in_codes where id = a.code_id) as code_issuer,
    case when a.code_key_hash is null or a.code_key_hash = $keyHash then a.code_hash end as code_hash,
    case when e.active then ${employeeJson('e')} end as employee, e.session_epoch, failures.*
  from ${failuresOfAttempt} failures
  left join ${employeeWithCode('$employeeCode')} e on true
  cross join lateral (select coalesce(upper(e.auth_subject), ${foldedCode('$employeeCode')}) as subject) link
  left join accounts a on a.subject = link.subject
    and (select id from employees where id = a.employee_id) is not distinct from e.id`);

interface AccountRow extends Failures {
  subject: string;
  password_hash: string | null;
  code_hash: string | null;
  code_expired: boolean | null;
  code_issuer: string | null;
  employee: Employee | null;
  session_epoch: number;
}

/** A clerk may have kept a slip, so it stops working if its owner becomes, say, that clerk's officer. */
async function isBeyondIssuer(database: Queryable, { code_issuer, employee }: AccountRow, now: Date) {
  if (!code_issuer || !employee) return false;
  return (await readBeyondReach(database, code_issuer, 'account', now)).has(employee.id);
}

/**
 * The slow comparison happens outside any transaction. Its outcome is then settled under the account's lock,
 * against a second reading, so that parallel guesses are throttled and a code works once.
 */
export async function signIn(
  { database, now }: Context,
  { employeeCode, password, oneTimeCode, sharedDevice }: LoginRequest,
  { address, idempotencyKey }: Device,
): Promise<LoginReply> {
  const byCode = typeof oneTimeCode === 'string';
  const attempt: Attempt = { employeeCode, address, secret: byCode ? 'one-time code' : 'password' };
  const keyHash = idempotencyKey ? hashToken(idempotencyKey) : null;
  const read: BoundStatement = [readAccount, { ...attempt, now: now(), keyHash }];

  function admit(rows: AccountRow[]) {
    const account = rows[0] as AccountRow;
    throttle(account, now());
    return { ...account, stored: byCode ? account.code_hash : account.password_hash };
  }

  const compared = admit(await database.query(...read));
  const kind = byCode ? oneTimeCodes : passwords;
  const matches = await kind.matches(compared.stored, oneTimeCode ?? password ?? '');
  const codeLapsed = byCode && matches && (await isBeyondIssuer(database, compared, now()));

  function settle(rows: AccountRow[]): Decision<LoginReply | Refusal> {
    const { stored, subject, employee, code_expired, session_epoch: epoch } = admit(rows);
    if (!matches || stored !== compared.stored || subject !== compared.subject) {
      return { write: countFailure(attempt, now()), result: { code: 'bad-credentials' } };
    }
    if (byCode && (code_expired || codeLapsed)) return { result: { code: 'bad-credentials', expired: true } };
    if (!employee) return { result: { code: 'no-service-record' } };
    const { tokens, write } = openSession(
      { ...attempt, employeeId: employee.id, subject, epoch, keyHash, sharedDevice },
      now(),
    );
    return { write, result: { ...tokens, employee, mustSetPassword: byCode } };
  }

  const outcome = await withAccountLocked(database, compared.subject, read, settle);
  if ('code' in outcome) throw new Refused(outcome);
  return outcome;
}
