import { dateInIndia, ledgerQuery, yearOf } from '@employee-records/core';
import { balances, ledger } from '@employee-records/core/replies';
import * as z from 'zod';
import type { Api } from '../http/api.js';
import { bearerToken } from '../http/access.js';
import type { Context } from '../context.js';
import { listBalances } from './balances.js';
import { readLedger } from './ledger.js';

export function balanceRoutes(api: Api, context: Context): void {
  api.get(
    '/leave-balances',
    {
      config: { access: 'employee-in-query' },
      schema: { summary: 'Balances from last year on', response: { 200: balances } },
    },
    async (request) => ({ items: await listBalances(context, bearerToken(request)) }),
  );

  api.get(
    '/leave-balances/:type/ledger',
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: "A balance's debits and credits, newest first",
        params: z.object({ type: z.string() }),
        querystring: ledgerQuery,
        response: { 200: ledger },
      },
    },
    (request) => {
      const year = request.query.year ?? yearOf(dateInIndia(context.now()));
      return readLedger(context, bearerToken(request), request.params.type, year);
    },
  );
}
