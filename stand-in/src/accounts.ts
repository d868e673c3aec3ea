import type { Employee } from '@employee-records/core';
import type { Accounts } from '../../server/src/accounts/accounts.js';
import { checkNewPassword } from '../../server/src/accounts/change-password.js';
import { employeeJson } from '../../server/src/accounts/employee.js';
import { stillSignedIn } from '../../server/src/accounts/links.js';
import { hashToken } from '../../server/src/accounts/secrets.js';
import type { Database } from '../../server/src/database/database.js';
import { Refused } from '../../server/src/refused.js';

const PREFIX = 'stand-in:';

const codeIn = (token: string) => (token.startsWith(PREFIX) ? token.slice(PREFIX.length) : null);

async function activeEmployee(database: Database, code: string | null): Promise<Employee | undefined> {
  const [row] = await database.query<{ employee: Employee }>(
    `select ${employeeJson('e')} as employee from employees e where upper(employee_code) = upper($1) and active`,
    [code],
  );
  return row?.employee;
}

function fixedTokens({ employeeCode }: Employee) {
  return { accessToken: PREFIX + employeeCode, refreshToken: PREFIX + employeeCode };
}

/** Gives a fixed token a session that never expires, so that the real routes accept it. */
export async function admitFixedToken(database: Database, token: string): Promise<void> {
  const values = [codeIn(token), hashToken(token)];
  // An import may have ended its last session, or given the code to someone else.
  await database.query(
    `delete from sessions s where family_hash = $2
     and not exists (select from employees e where ${stillSignedIn('s', 'e')} and upper(employee_code) = upper($1))`,
    values,
  );
  await database.query(
    `with session as (
       insert into sessions
         (employee_id, subject, session_epoch, family_hash, rotation_key, refresh_hash, may_set_password, expires_at)
       select id, upper(auth_subject), session_epoch, $2, '', '', false, 'infinity'
       from employees where upper(employee_code) = upper($1) and active
       on conflict do nothing returning *)
     insert into access_tokens (token_hash, session_id, employee_id, subject, session_epoch, expires_at)
     select family_hash, id, employee_id, subject, session_epoch, expires_at from session`,
    values,
  );
}

/** Accounts where any password signs in, and the token is `stand-in:<employee code>`. */
export function openAccounts(database: Database): Accounts {
  return {
    async login({ employeeCode, oneTimeCode }) {
      const employee = await activeEmployee(database, employeeCode);
      if (!employee) throw new Refused({ code: 'no-service-record' });
      return { ...fixedTokens(employee), employee, mustSetPassword: typeof oneTimeCode === 'string' };
    },
    async refresh(refreshToken) {
      const employee = await activeEmployee(database, codeIn(refreshToken));
      if (!employee) throw new Refused({ code: 'session-expired' });
      return fixedTokens(employee);
    },
    logout: () => Promise.resolve(),
    changePassword: async (caller, { newPassword }) => checkNewPassword(caller, newPassword),
  };
}
