import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.js';
import { prepared } from '../database/database.js';
import { after, MINUTE } from '../durations.js';
import { Refused } from '../refused.js';
import { hashToken } from './secrets.js';

export const LONGEST_IDLE = 30 * MINUTE;

/** Starts the access tokens of a shared computer, so that other calls are spared the statement below. */
export const SHARED_PREFIX = 'shared.';

const POLLS = ['/changes', '/office/progress'];

const isActivity = ({ routeOptions, headers }: FastifyRequest) =>
  !POLLS.includes(routeOptions.url ?? '') && headers['x-background'] === undefined;

const prolongSession = prepared(`
  update sessions set expires_at = greatest(expires_at, $until)
  where expires_at > $at
    and id = (select session_id from access_tokens where token_hash = $tokenHash and expires_at > $at)
  returning 1`);

/** On a shared computer, refuses a session that has been idle for too long, and prolongs one that is in use. */
export async function noteActivity({ database }: Context, request: FastifyRequest): Promise<void> {
  const { accessToken, at } = request.caller;
  if (!accessToken.startsWith(SHARED_PREFIX)) return;
  const until = isActivity(request) ? after(at, LONGEST_IDLE) : at;
  const live = await database.query(prolongSession, { tokenHash: hashToken(accessToken), at, until });
  if (live.length === 0) throw new Refused({ code: 'session-expired' });
}
