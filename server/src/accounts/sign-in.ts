import type { Employee, LoginReply, LoginRequest, Refusal } from '@employee-records/core';
import { prepared, type Call, type Decision } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { employeeJson } from './employee.js';
import { oneTimeCodes, passwords } from './secrets.js';
import { openSession } from './sessions.js';
import {
  addressKey,
  countFailure,
  failuresUnder,
  throttleAccount,
  throttleAddress,
  type Failures,
} from './throttle.js';

/** Held by whatever checks or changes an account's credentials. */
export const lockAccount = prepared(`select ${lockFor('account', '$1')}`);

const readAccount = prepared(`
  select link.subject, a.password_hash, case when a.code_expires_at > $2 then a.code_hash end as code_hash,
    case when e.active then ${employeeJson('e')} end as employee,
    ${failuresUnder('$3')} as account_failures, ${failuresUnder('$4')} as address_failures
  from (select upper($1) as code) given
  left join employees e on upper(e.employee_code) = given.code
  cross join lateral (select coalesce(upper(e.auth_subject), given.code) as subject) link
  left join accounts a on a.subject = link.subject`);

interface AccountRow {
  subject: string;
  password_hash: string | null;
  code_hash: string | null;
  employee: Employee | null;
  account_failures: Failures | null;
  address_failures: Failures | null;
}

/**
 * The slow comparison happens outside any transaction. Its outcome is then settled under the account's lock,
 * against a second reading, so that parallel guesses are throttled and a code works once.
 */
export async function signIn(
  { database, now }: Context,
  { employeeCode, password, oneTimeCode }: LoginRequest,
  address: string,
): Promise<LoginReply> {
  const byCode = typeof oneTimeCode === 'string';
  const throttleKey = `code:${employeeCode}`;
  const keys = [throttleKey, addressKey(address, now())];
  const read: Call = [readAccount, [employeeCode, now(), ...keys]];

  function admit(rows: AccountRow[]) {
    const account = rows[0] as AccountRow;
    throttleAccount(account.account_failures, now());
    throttleAddress(account.address_failures, now());
    return { ...account, stored: byCode ? account.code_hash : account.password_hash };
  }

  const compared = admit(await database.query(...read));
  const kind = byCode ? oneTimeCodes : passwords;
  const matches = await kind.matches(compared.stored, oneTimeCode ?? password ?? '');

  const outcome = await database.readThenWrite(
    [lockAccount, [compared.subject]],
    read,
    (rows: AccountRow[]): Decision<LoginReply | Refusal> => {
      const { stored, subject, employee } = admit(rows);
      if (!matches || stored !== compared.stored || subject !== compared.subject) {
        return { write: countFailure(keys, now()), result: { code: 'bad-credentials' } };
      }
      if (!employee) return { result: { code: 'no-service-record' } };
      const entrant = { employeeId: employee.id, subject, codeHash: byCode ? stored : null, throttleKey };
      const { tokens, write } = openSession(entrant, now());
      return { write, result: { ...tokens, employee, mustSetPassword: byCode } };
    },
  );
  if ('code' in outcome) throw new Refused(outcome);
  return outcome;
}
