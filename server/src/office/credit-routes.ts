import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { listCreditsToDo, listExcessCredits, listOrders } from './credit-lists.js';
import { credit, reduce, withdraw } from './credits.js';
import { leaveTypeRoutes } from './leave-types.js';
import { forClerks, headers, params } from './route.js';
import { writeOnce } from './write.js';

export function creditRoutes(api: Api, context: Context): void {
  api.post(
    '/office/credits',
    forClerks('Credit or deduct days', { headers, body: wire.creditRequest }, wire.creditReplyOrReceipt),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => credit(desk, request.body),
        ({ stale }) => !request.body.dryRun && !stale,
      ),
  );
  api.post(
    '/office/credits/withdraw',
    forClerks('Withdraw an order', { headers, body: wire.withdrawRequest }, wire.withdrawReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => withdraw(desk, request.body),
        () => !request.body.dryRun,
      ),
  );
  api.get(
    '/office/credits',
    forClerks("A year's orders", { querystring: wire.ordersQuery }, wire.ordersReply),
    ({ clerk, query }) => listOrders(context, clerk, query),
  );
  api.get(
    '/office/credits/to-do',
    forClerks('Credits that are due or doubled, and settings not said', {}, wire.creditsToDo),
    ({ clerk }) => listCreditsToDo(context, clerk),
  );
  api.get(
    '/office/people/:id/excess-credits',
    forClerks("A leaver's credits that are more than their service earns", { params }, wire.excessCredits),
    ({ clerk, params }) => listExcessCredits(context, clerk, params.id),
  );
  api.post(
    '/office/people/:id/reduce-credit',
    forClerks(
      "Reduce a leaver's credit to their part",
      { headers, params, body: wire.reduceRequest },
      wire.withdrawReply,
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => reduce(desk, request.params.id, request.body),
        () => !request.body.dryRun,
      ),
  );
  leaveTypeRoutes(api, context);
}
