import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { credit } from './credits.js';
import { forClerks, headers } from './route.js';
import { writeOnce } from './write.js';

export function creditRoutes(api: Api, context: Context): void {
  api.post(
    '/office/credits',
    forClerks('Credit or deduct days', { headers, body: wire.creditRequest }, wire.creditReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => credit(desk, request.body),
        () => !request.body.dryRun,
      ),
  );
}
