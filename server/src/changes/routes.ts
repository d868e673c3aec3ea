import { changesQuery } from '@employee-records/core';
import { changes } from '@employee-records/core/replies';
import type { Api } from '../http/api.js';
import type { Context } from '../context.js';
import { readChanges } from './feed.js';

export function changeRoutes(api: Api, context: Context): void {
  api.get(
    '/changes',
    {
      config: { access: 'employee' },
      schema: {
        summary: 'What has happened since a cursor, oldest first',
        querystring: changesQuery,
        response: { 200: changes },
      },
    },
    (request) => readChanges(context, request.caller, request.query.since),
  );
}
