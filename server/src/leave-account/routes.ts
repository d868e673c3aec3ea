import { hash } from 'node:crypto';
import { ledgerQuery } from '@employee-records/core';
import { balances, ledger, statement } from '@employee-records/core/replies';
import * as z from 'zod';
import type { Api } from '../http/api.js';
import type { Context } from '../context.js';
import { listBalances, yearAt } from './balances.js';
import { readLedger } from './ledger.js';
import { readStatement } from './statement.js';

export function balanceRoutes(api: Api, context: Context): void {
  api.get(
    '/leave-balances',
    {
      config: { access: 'employee' },
      schema: {
        summary: 'Balances and holidays from last year on, and the types on offer',
        response: { 200: balances, 304: z.null().describe('The ETag in If-None-Match is still right') },
      },
    },
    async (request, reply) => {
      const text = JSON.stringify(await listBalances(context, request.caller));
      const etag = `"${hash('sha1', text, 'base64url')}"`;
      reply.header('etag', etag);
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send(undefined as never);
      return reply.type('application/json').send(text as never);
    },
  );

  api.get(
    '/leave-balances/:type/ledger',
    {
      config: { access: 'employee' },
      schema: {
        summary: "A balance's debits and credits, newest first",
        params: z.object({ type: z.string() }),
        querystring: ledgerQuery,
        response: { 200: ledger },
      },
    },
    (request) => {
      const year = request.query.year ?? yearAt(context.now());
      return readLedger(context, request.caller, request.params.type, year);
    },
  );

  api.get(
    '/leave-balances/:type/statement',
    {
      config: { access: 'employee' },
      schema: {
        summary: 'The whole leave account of one type, oldest first, with a running balance',
        params: z.object({ type: z.string() }),
        response: { 200: statement },
      },
    },
    (request) => readStatement(context, request.caller, request.params.type),
  );
}
