import type { FastifyInstance, FastifyRequest } from 'fastify';
import { identify, type Caller } from '../accounts/caller.js';
import { Refused } from '../refused.js';
import type { Context } from '../context.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    session?: 'none' | 'checked-in-query';
  }
  interface FastifyRequest {
    /** Set on every route whose config says nothing about `session`. */
    caller: Caller;
  }
}

/** Route config for a call that anyone may make. */
export const open = { session: 'none' } as const;

/** Route config for a read whose own statement, a `callerQuery`, checks the session. */
export const checkedInQuery = { session: 'checked-in-query' } as const;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refused({ code: 'session-expired' });
  return token;
}

/** Makes a session the default for every route added after this. */
export function requireSessions(api: FastifyInstance, context: Context): void {
  api.decorateRequest('caller');

  async function setCaller(request: FastifyRequest) {
    request.caller = await identify(context, bearerToken(request));
  }

  api.addHook('onRoute', (route) => {
    if (route.config?.session === undefined) route.onRequest = [setCaller, route.onRequest ?? []].flat();
  });

  // A read with a bad query never reached its statement. Without a session, that is still a 401.
  api.setErrorHandler(async (error, request) => {
    const neverChecked = error instanceof Refused && error.refusal.code === 'invalid';
    if (neverChecked && request.routeOptions.config.session === 'checked-in-query') await setCaller(request);
    throw error;
  });
}
