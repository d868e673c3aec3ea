import { openSession } from '../../src/accounts/sessions.js';
import type { Queryable } from '../../src/database/database.js';

/** Signs an employee in without the slow check of a password. */
export async function sessionFor(database: Queryable, employeeId: string, now: Date) {
  const [entrant] = await database.query<any>(
    `select id as "employeeId", upper(auth_subject) as subject, session_epoch as epoch from employees where id = $1`,
    [employeeId],
  );
  const { tokens, write } = openSession(
    { ...entrant, secret: 'password', keyHash: null, employeeCode: '', address: '' },
    now,
  );
  await database.query(...write);
  return tokens;
}
