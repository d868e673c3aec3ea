import { createHmac, randomBytes } from 'node:crypto';
import type { Tokens } from '@employee-records/core';
import { prepared, type Call, type Decision } from '../database/database.js';
import { after, DAY, MINUTE } from '../durations.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { stillSignedIn } from './links.js';
import { hashToken, randomToken } from './secrets.js';
import { forgive, type Attempt } from './throttle.js';

const ACCESS_LIFE = 15 * MINUTE;
const REFRESH_LIFE = 30 * DAY;
const CODE_REPEAT_LIFE = 15 * MINUTE;

/** Ends a statement whose `session` is the row to issue for. Takes $1 to $4 from `issue`. */
const insertAccessToken = `
  insert into access_tokens (token_hash, session_id, employee_id, subject, session_epoch, expires_at)
  select $1, id, employee_id, subject, session_epoch, $2 from session`;

function issue(refreshToken: string, now: Date) {
  const accessToken = randomToken();
  return {
    tokens: { accessToken, refreshToken },
    values: [
      hashToken(accessToken),
      after(now, ACCESS_LIFE),
      hashToken(refreshToken),
      after(now, REFRESH_LIFE),
    ],
  };
}

/** A code that came with a key is kept for that key until $11, and one that came without is cleared. */
const openStatement = prepared(`
  with session as (
    insert into sessions
      (refresh_hash, expires_at, family_hash, rotation_key, employee_id, subject, session_epoch, may_set_password)
    values ($3, $4, $5, $6, $7, $8, $9, $10) returning *
  ), spent_code as (
    update accounts set has_signed_in = true, code_expires_at = $11, code_key_hash = $12,
      code_hash = case when $12::bytea is not null then code_hash end
    where $10 and subject = $8 and code_key_hash is null
  ), forgiven as (${forgive('$13', '$14')}) ${insertAccessToken}`);

/** An attempt that succeeded. */
interface Entrant extends Attempt {
  employeeId: string;
  subject: string;
  /** As read beside the credentials, so that whatever has voided them since then also ends this session. */
  epoch: number;
  keyHash: Buffer | null;
}

/** A refresh token is `family.secret`. The family stays for the whole session, and names it. */
export function openSession(entrant: Entrant, now: Date): { tokens: Tokens; write: Call } {
  const family = randomToken();
  const { tokens, values } = issue(`${family}.${randomToken()}`, now);
  const { employeeId, subject, epoch, secret, keyHash, employeeCode, address } = entrant;
  const session = [
    hashToken(family),
    randomBytes(32),
    employeeId,
    subject,
    epoch,
    secret === 'one-time code',
  ];
  const spentCode = [keyHash && after(now, CODE_REPEAT_LIFE), keyHash];
  return { tokens, write: [openStatement, [...values, ...session, ...spentCode, employeeCode, address]] };
}

const lockSession = prepared('select from sessions where family_hash = $1 for update');

const readSession = prepared(`
  select s.id, s.rotation_key, ($2 in (s.refresh_hash, s.previous_refresh_hash)) is true as accepted
  from sessions s join employees e on ${stillSignedIn('s', 'e')}
  where s.family_hash = $1 and s.expires_at > $3`);

const rotate = prepared(`
  with session as (
    update sessions set refresh_hash = $3, expires_at = $4, previous_refresh_hash = $5 where id = $6 returning *
  ) ${insertAccessToken}`);

const deleteSession = prepared('delete from sessions where id = $1');

interface SessionRow {
  id: string;
  rotation_key: Uint8Array;
  accepted: boolean;
}

/**
 * A token's successor is derived from it, so repeating a refresh whose reply was lost gives the same one.
 * Any older token of the family must be a copy, and ends the session.
 */
export async function refreshSession({ database, now }: Context, refreshToken: string): Promise<Tokens> {
  const [family = ''] = refreshToken.split('.');
  const presented = hashToken(refreshToken);
  const renewed = await database.readThenWrite(
    [lockSession, [hashToken(family)]],
    [readSession, [hashToken(family), presented, now()]],
    ([session]: SessionRow[]): Decision<Tokens | null> => {
      if (!session) return { result: null };
      if (!session.accepted) return { write: [deleteSession, [session.id]], result: null };
      const secret = createHmac('sha256', session.rotation_key).update(refreshToken).digest('base64url');
      const { tokens, values } = issue(`${family}.${secret}`, now());
      return { write: [rotate, [...values, presented, session.id]], result: tokens };
    },
  );
  if (!renewed) throw new Refused({ code: 'session-expired' });
  return renewed;
}

export async function endSession({ database }: Context, sessionId: string): Promise<void> {
  await database.query(deleteSession, [sessionId]);
}
