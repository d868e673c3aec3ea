import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { enterFinished } from './book-entries.js';
import { forClerks, headers } from './route.js';
import { writeOnce } from './write.js';

export function bookRoutes(api: Api, context: Context): void {
  api.post(
    '/office/book-entries',
    forClerks(
      'Enter finished leave and tours in the service books',
      { headers, body: wire.bookEntriesRequest },
      wire.bookEntriesReply,
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => enterFinished(desk, request.body),
        () => !request.body.dryRun,
      ),
  );
}
