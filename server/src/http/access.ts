import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refused } from '../refused.js';
import { refusalFor } from './problems.js';

/** Who may call a route. */
export type Access = 'anyone' | 'employee' | 'clerk';

/** Whoever holds an access token. Only the database can say who that is, or that the session is over. */
export interface TokenHolder {
  accessToken: string;
  at: Date;
  /** Whether a statement has been made to check the session. */
  checked: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route but those for `anyone`. */
    caller: TokenHolder;
    /** For a handler that reads a streamed body itself, to call afterwards. */
    checkAccess(): Promise<void>;
  }
}

type Check = (request: FastifyRequest) => Promise<unknown>;

/** Each may throw `Refused`. */
export interface AccessChecks {
  /** Sees every caller, before the handler. */
  arrival?: Check;
  employee: Check;
  clerk: Check;
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refused({ code: 'session-expired' });
  return token;
}

/**
 * Holds every route added after this to its `config.access`. One without any is never served.
 *
 * An employee's session is checked by the first statement made for the caller, which saves most calls one of
 * their two round trips. If a request ends without such a statement, the session is checked before the reply.
 */
export function guardRoutes(api: FastifyInstance, now: () => Date, checks: AccessChecks): void {
  function noteCaller(request: FastifyRequest) {
    request.caller = { accessToken: bearerToken(request), at: now(), checked: false };
    return checks.arrival?.(request);
  }
  const isUnchecked = (request: FastifyRequest) =>
    request.routeOptions.config.access !== 'anyone' && !request.caller?.checked;

  api.decorateRequest('caller');
  api.decorateRequest('checkAccess', async function () {
    await noteCaller(this);
    await checks[this.routeOptions.config.access === 'clerk' ? 'clerk' : 'employee'](this);
  });

  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} must say who may call it, in config.access.`);
    if (access === 'anyone') return;
    // After the body, which a client can hold back until long after its session has ended.
    route.preValidation = [
      async (request: FastifyRequest) => (access === 'clerk' ? request.checkAccess() : noteCaller(request)),
      route.preValidation ?? [],
    ].flat();
  });

  api.addHook('onSend', (request, reply, _payload, done) => {
    if (reply.statusCode >= 400 || !isUnchecked(request)) return done();
    request.checkAccess().then(() => done(), done);
  });

  // A bad request without a session is still a 401.
  api.setErrorHandler(async (error, request) => {
    const code = refusalFor(error)?.code;
    if (code && code !== 'session-expired' && isUnchecked(request)) await request.checkAccess();
    throw error;
  });
}
