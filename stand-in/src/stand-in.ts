import { toProblem } from '@employee-records/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { CommandError } from '../../server/src/command-error.js';
import { demoSettings, openInMemory } from '../../server/src/demo/database.js';
import type { Api } from '../../server/src/http/api.js';
import { bearerToken } from '../../server/src/http/access.js';
import { PROBLEM_TYPE } from '../../server/src/http/problems.js';
import { buildServer } from '../../server/src/server.js';
import { readSettings } from '../../server/src/http/settings.js';
import { importFiles } from '../../server/src/import/import.js';
import { appointClerk } from '../../server/src/office/clerks.js';
import { Refused } from '../../server/src/refused.js';
import { admitFixedToken, openAccounts } from './accounts.js';
import { faultRequest, faultSwitch } from './faults.js';

export interface StandInOptions {
  /** Personnel files to load in place of the demo department. */
  from?: string;
  now?: Date;
}

export const instant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 }), z.iso.date()])
  .transform((text) => new Date(text));

const importRequest = z.object({
  path: z.string().min(1),
  overwrite: z.boolean().optional(),
  replace: z.boolean().optional(),
});

const clerkRequest = z.object({
  employeeCode: z.string().min(1),
  under: z.string().min(1).nullable().default(null),
  books: z.boolean().default(false),
});

/** The real routes and rules over an in-memory database, with switches under `/stand-in`. Not yet listening. */
export async function buildStandIn(options: StandInOptions = {}): Promise<FastifyInstance> {
  let clockOffset = 0;
  const now = () => new Date(Date.now() + clockOffset);
  const setClock = (to = new Date()) => (clockOffset = to.getTime() - Date.now());

  const database = await openInMemory(options.from, options.now ?? new Date());
  setClock(options.now);
  const faults = faultSwitch({ database, now });

  const services = { database, now, accounts: openAccounts(database) };
  const app: Api = await buildServer(services, readSettings(demoSettings), (api) => {
    faults.attach(api);
    api.addHook('onRequest', async (request, reply) => {
      reply.header('date', now().toUTCString());
      if (request.routeOptions.config.access !== 'anyone')
        await admitFixedToken(database, bearerToken(request));
    });
  });
  app.addHook('onClose', () => database.close());

  app.post('/stand-in/clock', { schema: { body: z.object({ now: instant }) } }, async ({ body }) => {
    setClock(body.now);
    return { now: body.now };
  });

  app.post('/stand-in/fault', { schema: { body: faultRequest } }, async ({ body }) => {
    faults.set({ ...body });
    return body;
  });

  app.post('/stand-in/clerk', { schema: { body: clerkRequest } }, async ({ body }) => {
    await appointClerk(database, body.employeeCode, body.under, { books: body.books, now: now() }).catch(
      (error) => {
        throw error instanceof CommandError ? new Refused({ code: 'not-found' }) : error;
      },
    );
    return body;
  });

  app.post('/stand-in/import', { schema: { body: importRequest } }, async ({ body }, reply) => {
    const { path, ...flags } = body;
    const report = await importFiles(database, [path], { ...flags, now: now() });
    if (report.faults.length === 0) return report;
    const problem = toProblem({ code: 'invalid', faults: { path: { code: 'not-valid' } } });
    return reply
      .code(422)
      .type(PROBLEM_TYPE)
      .send({ ...problem, ...report });
  });

  return app;
}
