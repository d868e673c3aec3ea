import { createHmac, randomBytes } from 'node:crypto';
import type { Tokens } from '@employee-records/core';
import { prepared, type BoundStatement, type Decision } from '../database/database.js';
import { after, DAY, MINUTE } from '../durations.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';
import { stillSignedIn } from './links.js';
import { hashToken, randomToken } from './secrets.js';
import { LONGEST_IDLE, SHARED_PREFIX } from './shared-devices.js';
import { forgiveFailures, type Attempt } from './throttle.js';

const ACCESS_LIFE = 15 * MINUTE;
const REFRESH_LIFE = 30 * DAY;
const CODE_REPEAT_LIFE = 15 * MINUTE;

/** Ends a statement whose `session` is the row to issue for. It takes the values of `newTokens`. */
const insertAccessToken = `
  insert into access_tokens (token_hash, session_id, employee_id, subject, session_epoch, expires_at)
  select $accessHash, id, employee_id, subject, session_epoch, $accessUntil from session`;

function newTokens(refreshToken: string, sharedDevice: boolean, now: Date) {
  const accessToken = (sharedDevice ? SHARED_PREFIX : '') + randomToken();
  return {
    tokens: { accessToken, refreshToken },
    values: {
      accessHash: hashToken(accessToken),
      accessUntil: after(now, ACCESS_LIFE),
      refreshHash: hashToken(refreshToken),
    },
  };
}

/** A code that came with an idempotency key is kept a little longer for that key, in case the reply is lost. */
const insertSession = prepared(`
  with session as (
    insert into sessions (refresh_hash, expires_at, family_hash, rotation_key, employee_id, subject, session_epoch,
      may_set_password, shared_device)
    values ($refreshHash, $expiresAt, $familyHash, $rotationKey, $employeeId, $subject, $epoch, $byCode, $sharedDevice)
    returning *
  ), spent_code as (
    update accounts set has_signed_in = true, code_expires_at = $codeKeptUntil, code_key_hash = $keyHash,
      code_hash = case when $keyHash::bytea is not null then code_hash end
    where $byCode and subject = $subject and code_key_hash is null returning code_id
  ), noted_use as (
    update sign_in_codes set used_at = $now, employee_id = $employeeId where id = (select code_id from spent_code)
  ), forgiven as (${forgiveFailures}) ${insertAccessToken}`);

/** An attempt that succeeded. */
interface Entrant extends Attempt {
  employeeId: string;
  subject: string;
  /** As read beside the credentials, so that whatever has voided them since then also ends this session. */
  epoch: number;
  keyHash: Buffer | null;
  sharedDevice?: boolean;
}

/** A refresh token is `family.secret`. The family stays for the whole session, and names it. */
export function openSession(entrant: Entrant, now: Date): { tokens: Tokens; write: BoundStatement } {
  const { sharedDevice = false, secret, keyHash } = entrant;
  const family = randomToken();
  const { tokens, values } = newTokens(`${family}.${randomToken()}`, sharedDevice, now);
  const session = {
    familyHash: hashToken(family),
    rotationKey: randomBytes(32),
    expiresAt: after(now, sharedDevice ? LONGEST_IDLE : REFRESH_LIFE),
    byCode: secret === 'one-time code',
    codeKeptUntil: keyHash && after(now, CODE_REPEAT_LIFE),
  };
  return { tokens, write: [insertSession, { ...entrant, ...values, ...session, sharedDevice, now }] };
}

const lockSession = prepared('select from sessions where family_hash = $familyHash for update');

const readSession = prepared(`
  select s.id, s.rotation_key, s.shared_device, s.expires_at,
    ($presentedHash in (s.refresh_hash, s.previous_refresh_hash)) is true as accepted
  from sessions s join employees e on ${stillSignedIn('s', 'e')}
  where s.family_hash = $familyHash and s.expires_at > $now`);

const rotate = prepared(`
  with session as (
    update sessions set refresh_hash = $refreshHash, previous_refresh_hash = $presentedHash, expires_at = $expiresAt
    where id = $id returning *
  ) ${insertAccessToken}`);

const deleteSession = prepared('delete from sessions where id = $id');

interface SessionRow {
  id: string;
  rotation_key: Uint8Array;
  shared_device: boolean;
  expires_at: string;
  accepted: boolean;
}

/**
 * A token's successor is derived from it, so repeating a refresh whose reply was lost gives the same one.
 * Any older token of the family must be a copy, and ends the session.
 */
export async function refreshSession({ database, now }: Context, refreshToken: string): Promise<Tokens> {
  const [family = ''] = refreshToken.split('.');
  const given = { familyHash: hashToken(family), presentedHash: hashToken(refreshToken), now: now() };
  const renewed = await database.readThenWrite(
    [lockSession, given],
    [readSession, given],
    ([session]: SessionRow[]): Decision<Tokens | null> => {
      if (!session) return { result: null };
      if (!session.accepted) return { write: [deleteSession, session], result: null };
      const secret = createHmac('sha256', session.rotation_key).update(refreshToken).digest('base64url');
      const { tokens, values } = newTokens(`${family}.${secret}`, session.shared_device, now());
      // A poll also refreshes, so that says nothing of whether the person is still there.
      const expiresAt = session.shared_device ? session.expires_at : after(now(), REFRESH_LIFE);
      return { write: [rotate, { ...given, ...values, id: session.id, expiresAt }], result: tokens };
    },
  );
  if (!renewed) throw new Refused({ code: 'session-expired' });
  return renewed;
}

export async function endSession({ database }: Context, id: string): Promise<void> {
  await database.query(deleteSession, { id });
}
