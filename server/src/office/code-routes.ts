import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { issueSlips } from './codes.js';
import { forClerks, headers } from './route.js';
import { writeOnce } from './write.js';

export function codeRoutes(api: Api, context: Context): void {
  api.post(
    '/office/codes',
    forClerks('Issue one-time codes', { headers, body: wire.codesRequest }, wire.codesReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => issueSlips(desk, request.body),
        () => !request.body.dryRun,
      ),
  );
}
