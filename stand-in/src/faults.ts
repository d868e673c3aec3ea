import { dateInIndia, yearOf, type Application, type Refusal } from '@employee-records/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import {
  applicationColumns,
  toApplication,
  type ApplicationRow,
} from '../../server/src/applications/rows.js';
import type { Api } from '../../server/src/http/api.js';
import { Refused } from '../../server/src/refused.js';
import type { Context } from '../../server/src/context.js';

export const faultRequest = z.object({
  fault: z.enum(['401', '409', '422', '500', 'timeout', 'lost-reply', 'offline']).nullable(),
  path: z.string().default('/'),
  times: z.int().min(1).default(1),
});

type FaultRequest = z.output<typeof faultRequest>;

/**
 * A browser silently repeats a request whose connection closes before any reply, which would hide the fault.
 * After these two contradictory lengths, every client reports a network failure instead.
 */
const BROKEN_REPLY = 'HTTP/1.1 200 OK\r\ncontent-length: 1\r\ncontent-length: 2\r\n\r\n';

const dropConnection = (request: FastifyRequest) => request.socket.end(BROKEN_REPLY);

async function applicationNamed({ database }: Context, request: FastifyRequest): Promise<Application | null> {
  const [row] = await database.query<ApplicationRow>(
    `select ${applicationColumns} from applications a where a.id::text = $1 and status <> 'deleted'`,
    [(request.params as { id?: string }).id ?? null],
  );
  return row ? toApplication(row) : null;
}

/** Fails API requests on demand. Each path holds one fault, and `null` clears them all. */
export function faultSwitch(context: Context) {
  const armed = new Map<string, FaultRequest>();
  const losingReply = new WeakSet<FastifyRequest>();

  const refusals: Record<string, (request: FastifyRequest) => Refusal | Promise<Refusal>> = {
    401: () => ({ code: 'session-expired' }),
    409: async (request) => ({ code: 'changed', current: await applicationNamed(context, request) }),
    422: () => ({ code: 'insufficient-balance', available: 0, year: yearOf(dateInIndia(context.now())) }),
    500: () => ({ code: 'server-error' }),
  };

  function nextFault({ url }: FastifyRequest) {
    const match = [...armed.values()].find(({ path }) => url.startsWith(path));
    if (match && --match.times === 0) armed.delete(match.path);
    return match?.fault;
  }

  return {
    set(request: FaultRequest): void {
      if (request.fault === null) armed.clear();
      else armed.set(request.path, request);
    },

    attach(api: Api): void {
      api.addHook('onRequest', async (request, reply) => {
        const fault = nextFault(request);
        if (!fault) return;
        const refusal = await refusals[fault]?.(request);
        if (refusal) throw new Refused(refusal);
        if (fault === 'lost-reply') losingReply.add(request);
        else reply.hijack();
        if (fault === 'offline') dropConnection(request);
      });
      api.addHook('onSend', (request, _reply, _payload, done) => {
        if (losingReply.has(request)) dropConnection(request);
        else done();
      });
    },
  };
}
