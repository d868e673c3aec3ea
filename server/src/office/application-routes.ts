import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { changeKind, correct, record } from './applications.js';
import { forClerks, headers, params } from './route.js';
import { writeUnlessDryRun } from './write.js';

export function applicationRoutes(api: Api, context: Context): void {
  api.post(
    '/office/people/:id/leave',
    forClerks(
      'Record leave sanctioned on paper',
      { headers, params, body: wire.recordRequest },
      wire.leaveOutcome,
      201,
    ),
    async (request, reply) =>
      reply
        .code(request.body.dryRun ? 200 : 201)
        .send(
          await writeUnlessDryRun(context, request, (desk) => record(desk, request.params.id, request.body)),
        ),
  );
  api.post(
    '/office/applications/:id/correct',
    forClerks(
      'Cancel an approved application from a date',
      { headers, params, body: wire.correctionRequest },
      wire.leaveOutcome,
    ),
    (request) =>
      writeUnlessDryRun(context, request, (desk) => correct(desk, request.params.id, request.body)),
  );
  api.post(
    '/office/applications/:id/change-kind',
    forClerks(
      'Record the dates of a leave as another type',
      { headers, params, body: wire.changeKindRequest },
      wire.leaveOutcome,
    ),
    (request) =>
      writeUnlessDryRun(context, request, (desk) => changeKind(desk, request.params.id, request.body)),
  );
}
