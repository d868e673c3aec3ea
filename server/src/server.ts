import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import * as z from 'zod';
import { accountRoutes } from './accounts/routes.js';
import { applicationRoutes } from './applications/routes.js';
import { balanceRoutes } from './leave-account/routes.js';
import { changeRoutes } from './changes/routes.js';
import { checkHealth } from './database/schema-checks.js';
import { MINUTE } from './durations.js';
import { serviceBookRoutes } from './service-book/routes.js';
import type { Accounts } from './accounts/accounts.js';
import type { Context } from './context.js';
import type { Api } from './http/api.js';
import { guardRoutes } from './http/access.js';
import { idOf } from './accounts/caller.js';
import { noteActivity } from './accounts/shared-devices.js';
import { requireClerk } from './office/clerks.js';
import { passDays } from './personnel/employees/service-day.js';
import { officeRoutes } from './office/routes.js';
import { describeRoutes } from './http/openapi.js';
import { readBodiesAsJson, useWireSchemas } from './http/parsing.js';
import { handleClientError, handleError, sendProblem } from './http/problems.js';
import { DEFAULT_PROXIES, warnOfUntrustedProxy } from './http/proxies.js';
import type { Settings } from './http/settings.js';
import { webRoutes } from './http/web.js';

/** What a server is built from. `serve`, `demo` and the stand-in differ in these alone. */
export interface Services extends Context {
  accounts: Accounts;
}

const LARGEST_BODY = 64 * 1024;

/** For every reply. The web build's pages and files replace these with their own. */
function safeHeaders({ trustProxy }: Settings) {
  return {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(trustProxy && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

async function apiRoutes(api: Api, services: Services): Promise<void> {
  api.addHook('onRequest', (_, reply, done) => {
    reply.header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
    done();
  });
  api.addHook('onRequest', () => passDays(services));
  guardRoutes(api, services.now, {
    arrival: (request) => noteActivity(services, request),
    employee: (request) => idOf(services.database, request.caller),
    clerk: async (request) => (request.clerk = await requireClerk(services.database, request.caller)),
  });
  await describeRoutes(api);

  const healthy = z.object({ status: z.literal('ok') });
  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Whether the database answers, with the schema of this release',
        response: { 200: healthy },
      },
    },
    () => checkHealth(services.database).then(() => ({ status: 'ok' as const })),
  );

  accountRoutes(api, services, services.accounts);
  for (const routes of [serviceBookRoutes, balanceRoutes, applicationRoutes, changeRoutes]) {
    routes(api, services);
  }
  await officeRoutes(api, services);
}

/** The whole server, not yet listening. Hooks that `extendApi` adds run on API requests, before any other. */
export async function buildServer(
  services: Services,
  settings: Settings,
  extendApi?: (api: Api) => void,
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LARGEST_BODY,
    // Long enough for a clerk's upload. Headers still have Node's one minute.
    requestTimeout: 10 * MINUTE,
    trustProxy: settings.trustProxy ?? DEFAULT_PROXIES,
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  const headers = safeHeaders(settings);
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
  warnOfUntrustedProxy(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_, reply) => sendProblem(reply, { code: 'not-found' }));
  readBodiesAsJson(app);
  useWireSchemas(app);

  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // A stream costs more than compressing a page of a list does, and higher levels save only a few bytes.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: 4 },
  });
  await app.register((web) => webRoutes(web, settings));
  await app.register((api: Api) => {
    extendApi?.(api);
    return apiRoutes(api, { cache: {}, ...services });
  });
  return app;
}
