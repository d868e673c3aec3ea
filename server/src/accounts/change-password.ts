import { invalid, newPasswordFault, type PasswordRequest } from '@employee-records/core';
import { prepared, type BoundStatement, type Decision } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import type { Session } from './caller.js';
import { opens, stillSignedIn } from './links.js';
import { withAccountLocked } from './lock.js';
import { passwords } from './secrets.js';
import {
  countFailure,
  failuresOfAttempt,
  forgiveFailures,
  throttle,
  type Attempt,
  type Failures,
} from './throttle.js';

const readCredentials = prepared(`
  select s.may_set_password, s.has_set_password, a.password_hash, failures.*
  from sessions s join employees e on ${stillSignedIn('s', 'e')} join accounts a on ${opens('a', 'e')},
    ${failuresOfAttempt} failures
  where s.id = $sessionId`);

const storePassword = prepared(`
  with other_sessions as (delete from sessions where employee_id = $employeeId and id <> $sessionId),
    this_session as (update sessions set may_set_password = false, has_set_password = true where id = $sessionId),
    forgiven as (${forgiveFailures})
  update accounts set password_hash = $newHash, code_hash = null, code_expires_at = null
  where employee_id = $employeeId`);

interface CredentialsRow extends Failures {
  may_set_password: boolean;
  has_set_password: boolean;
  password_hash: string | null;
}

export function checkNewPassword({ employeeCode }: Session, newPassword: string): void {
  const fault = newPasswordFault(newPassword, employeeCode);
  if (fault) throw new Refused(invalid('newPassword', fault));
}

/**
 * Guesses at the current password are throttled like sign-ins, from all addresses as one, so an unlocked phone
 * does not give it away. The session that set a password may send it again, since its reply may have been lost.
 */
export async function changePassword(
  { database, now }: Context,
  session: Session,
  { currentPassword, newPassword }: PasswordRequest,
): Promise<void> {
  checkNewPassword(session, newPassword);
  const { employeeId, employeeCode, sessionId, subject } = session;
  const attempt: Attempt = { employeeCode, address: employeeId, secret: 'current password' };
  const read: BoundStatement = [readCredentials, { ...attempt, now: now(), sessionId }];

  function admit([row]: CredentialsRow[]): CredentialsRow {
    if (!row) throw new Refused({ code: 'session-expired' });
    throttle(row, now());
    return row;
  }

  const compared = admit(await database.query(...read));
  const isStored = (typed: string) => passwords.matches(compared.password_hash, typed);
  const allowed = compared.may_set_password || (currentPassword && (await isStored(currentPassword)));
  const newHash = allowed ? await passwords.hashOf(newPassword) : null;
  const repeated = !allowed && compared.has_set_password && (await isStored(newPassword));

  function settle(rows: CredentialsRow[]): Decision<'saved' | 'refused' | 'overtaken'> {
    if (admit(rows).password_hash !== compared.password_hash) return { result: 'overtaken' };
    if (repeated) return { result: 'saved' };
    if (!newHash) return { write: countFailure(attempt, now()), result: 'refused' };
    return { write: [storePassword, { ...attempt, employeeId, sessionId, newHash }], result: 'saved' };
  }

  const outcome = await withAccountLocked(database, subject, read, settle);
  // Most likely by this request's own earlier try, which was only slow.
  if (outcome === 'overtaken')
    return changePassword({ database, now }, session, { currentPassword, newPassword });
  if (outcome === 'refused') {
    throw new Refused(invalid('currentPassword', { code: currentPassword ? 'wrong-password' : 'required' }));
  }
}
