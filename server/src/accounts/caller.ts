import { prepared, type BoundStatement, type Queryable } from '../database/database.js';
import type { TokenHolder } from '../http/access.js';
import { Refused } from '../refused.js';
import { stillSignedIn } from './links.js';
import { hashToken } from './secrets.js';

/** Whom a feature's function works for: whoever made the request, or an employee named by the product itself. */
export type Caller = TokenHolder | { employeeId: string };

export const callerWithId = (employeeId: string): Caller => ({ employeeId });

/** SQL for the row of a live access token, `t`, and of its employee, `e`. */
const signedIn = `access_tokens t join employees e on ${stillSignedIn('t', 'e')}
  where t.token_hash = $tokenHash and t.expires_at > $callerAt`;

function tokenValues(holder: TokenHolder) {
  holder.checked = true;
  return { tokenHash: hashToken(holder.accessToken), callerAt: holder.at.toISOString() };
}

/**
 * A statement in which `caller` is the caller's row of `employees`. That table is empty once the session is over.
 * To add tables of its own with `with`, the statement starts with a comma.
 */
export function callerStatement(text: string): (caller: Caller, values?: object) => BoundStatement {
  const withCaller = (from: string) =>
    prepared(`with caller as not materialized (select e.* from ${from}) ${text}`);
  const byToken = withCaller(signedIn);
  const byId = withCaller('employees e where e.id = $callerId');
  return (caller, values) =>
    'employeeId' in caller
      ? [byId, { ...values, callerId: caller.employeeId }]
      : [byToken, { ...values, ...tokenValues(caller) }];
}

/** A `callerStatement` that reads. It must give at least one row for a caller, since none is a refusal. */
export function callerRead<Row>(text: string) {
  const bind = callerStatement(text);
  return async (database: Queryable, caller: Caller, values?: object): Promise<[Row, ...Row[]]> => {
    const rows = await database.query<Row>(...bind(caller, values));
    if (rows.length === 0)
      throw new Refused({ code: 'employeeId' in caller ? 'not-found' : 'session-expired' });
    return rows as [Row, ...Row[]];
  };
}

const readId = callerRead<{ id: string }>('select id from caller');

export const idOf = async (database: Queryable, caller: Caller): Promise<string> =>
  (await readId(database, caller))[0].id;

export interface Session {
  sessionId: string;
  employeeId: string;
  employeeCode: string;
  subject: string;
}

const readSession = prepared(`
  select t.session_id as "sessionId", e.id as "employeeId", e.employee_code as "employeeCode", t.subject
  from ${signedIn}`);

export async function sessionOf(database: Queryable, holder: TokenHolder): Promise<Session> {
  const [session] = await database.query<Session>(readSession, tokenValues(holder));
  if (!session) throw new Refused({ code: 'session-expired' });
  return session;
}
