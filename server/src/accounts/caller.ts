import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../http/access.js';
import { prepared, type Prepared } from '../database/database.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { stillSignedIn } from './links.js';
import { hashToken } from './secrets.js';

export interface Caller {
  employeeId: string;
  employeeCode: string;
  sessionId: string;
  subject: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes whose access is `employee` or `clerk`. */
    caller: Caller;
  }
}

/**
 * A read that checks the session in the same statement. `caller` is the signed-in employee's row, and the
 * statement must give at least one row for it: none means that the session is over. Its own values start at $3.
 */
export function callerQuery(select: string): Prepared {
  return prepared(`
    with caller as not materialized (
      select e.*, t.session_id, t.subject from access_tokens t join employees e on ${stillSignedIn('t', 'e')}
      where t.token_hash = $1 and t.expires_at > $2)
    ${select}`);
}

export const callerValues = (accessToken: string, now: Date): unknown[] => [
  hashToken(accessToken),
  now.toISOString(),
];

export async function readAsCaller<Row>(
  { database, now }: Context,
  accessToken: string,
  statement: Prepared,
  values: unknown[] = [],
): Promise<[Row, ...Row[]]> {
  const rows = await database.query<Row>(statement, [...callerValues(accessToken, now()), ...values]);
  if (rows.length === 0) throw new Refused({ code: 'session-expired' });
  return rows as [Row, ...Row[]];
}

const whoIsCalling = callerQuery(`
  select id as "employeeId", employee_code as "employeeCode", session_id as "sessionId", subject from caller`);

export async function authenticate(context: Context, request: FastifyRequest): Promise<void> {
  [request.caller] = await readAsCaller<Caller>(context, bearerToken(request), whoIsCalling);
}
