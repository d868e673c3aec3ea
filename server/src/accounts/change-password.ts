import { invalid, newPasswordFault, type PasswordRequest, type Refusal } from '@employee-records/core';
import { prepared, type Call, type Decision } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import type { Caller } from './caller.js';
import { passwords } from './secrets.js';
import { lockAccount } from './sign-in.js';
import { countFailure, failuresUnder, throttleAccount, type Failures } from './throttle.js';

const readCredentials = prepared(`
  select s.may_set_password, a.password_hash, ${failuresUnder('$2')} as failures
  from sessions s join accounts a using (subject) where s.id = $1`);

const storePassword = prepared(`
  with other_sessions as (delete from sessions where subject = $1 and id <> $2),
    this_session as (update sessions set may_set_password = false where id = $2),
    forgiven as (delete from sign_in_failures where key = upper($4))
  update accounts set password_hash = $3, code_hash = null, code_expires_at = null where subject = $1`);

interface CredentialsRow {
  may_set_password: boolean;
  password_hash: string | null;
  failures: Failures | null;
}

export function checkNewPassword({ employeeCode }: Caller, newPassword: string): void {
  const fault = newPasswordFault(newPassword, employeeCode);
  if (fault) throw new Refused(invalid('newPassword', fault));
}

/** Guesses at the current password are throttled like sign-ins, so an unlocked phone does not give it away. */
export async function changePassword(
  { database, now }: Context,
  caller: Caller,
  { currentPassword, newPassword }: PasswordRequest,
): Promise<void> {
  checkNewPassword(caller, newPassword);
  const { sessionId, subject } = caller;
  const throttleKey = `password:${subject}`;
  const read: Call = [readCredentials, [sessionId, throttleKey]];

  function admit([row]: CredentialsRow[]): CredentialsRow {
    if (!row) throw new Refused({ code: 'session-expired' });
    if (row.may_set_password) return row;
    if (!currentPassword) throw new Refused(invalid('currentPassword', { code: 'required' }));
    throttleAccount(row.failures, now());
    return row;
  }

  const compared = admit(await database.query(...read));
  const allowed =
    compared.may_set_password || (await passwords.matches(compared.password_hash, currentPassword ?? ''));
  const newHash = allowed ? await passwords.hashOf(newPassword) : null;

  const refusal = await database.readThenWrite(
    [lockAccount, [subject]],
    read,
    (rows: CredentialsRow[]): Decision<Refusal | null> =>
      admit(rows).password_hash === compared.password_hash && newHash
        ? { write: [storePassword, [subject, sessionId, newHash, throttleKey]], result: null }
        : {
            write: countFailure([throttleKey], now()),
            result: invalid('currentPassword', { code: 'wrong-password' }),
          },
  );
  if (refusal) throw new Refused(refusal);
}
