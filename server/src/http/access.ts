import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refused } from '../refused.js';
import { refusalFor } from './problems.js';

/**
 * Who may call a route. `employee-in-query` admits the same people as `employee`, and saves a hot call one
 * round trip: its own statement, a `callerQuery`, checks the session.
 */
export type Access = 'anyone' | 'employee' | 'employee-in-query' | 'clerk';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Has run before the handler. One that reads a streamed body itself runs it again afterwards. */
    checkAccess(): Promise<void>;
    accessChecked: boolean;
  }
}

/** Each throws `Refused`, or notes on the request who is calling. `clerk` runs after `employee`. */
export type AccessChecks = Record<'employee' | 'clerk', (request: FastifyRequest) => Promise<void>>;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refused({ code: 'session-expired' });
  return token;
}

const badRequests = ['malformed', 'too-large', 'invalid'];

/** Holds every route added after this to its `config.access`. One without any is never served. */
export function guardRoutes(api: FastifyInstance, checks: AccessChecks): void {
  api.decorateRequest('accessChecked', false);
  api.decorateRequest('checkAccess', async function () {
    this.accessChecked = true;
    const { access } = this.routeOptions.config;
    if (access !== 'anyone') await checks.employee(this);
    if (access === 'clerk') await checks.clerk(this);
  });

  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} must say who may call it, in config.access.`);
    if (access === 'anyone' || access === 'employee-in-query') return;
    // After the body, which a client can hold back until long after its session has ended.
    route.preValidation = [
      (request: FastifyRequest) => request.checkAccess(),
      route.preValidation ?? [],
    ].flat();
  });

  // A bad request may be refused before its session was looked at. Without one, it is still a 401.
  api.setErrorHandler(async (error, request) => {
    if (!request.accessChecked && badRequests.includes(refusalFor(error)?.code ?? ''))
      await request.checkAccess();
    throw error;
  });
}
