import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { handBack, handOver } from './handovers.js';
import { forClerks, headers, params } from './route.js';
import { writeUnlessDryRun } from './write.js';

export function handoverRoutes(api: Api, context: Context): void {
  api.post(
    '/office/handovers',
    forClerks(
      "Hand an officer's staff to another",
      { headers, body: wire.handoverRequest },
      wire.handoverReply,
      201,
    ),
    async (request, reply) =>
      reply
        .code(request.body.dryRun ? 200 : 201)
        .send(await writeUnlessDryRun(context, request, (desk) => handOver(desk, request.body))),
  );
  api.post(
    '/office/handovers/:id/back',
    forClerks('Hand them back', { headers, params, body: wire.dryRunRequest }, wire.movedReply),
    (request) => writeUnlessDryRun(context, request, (desk) => handBack(desk, request.params.id)),
  );
}
