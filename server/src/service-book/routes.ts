import { serviceBookQuery } from '@employee-records/core';
import { serviceBook } from '@employee-records/core/replies';
import * as z from 'zod';
import type { Context } from '../context.js';
import { bearerToken } from '../http/access.js';
import type { Api } from '../http/api.js';
import { readBook } from './book.js';

export function serviceBookRoutes(api: Api, context: Context): void {
  api.get(
    '/service-book',
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: "One section of the caller's own book, or all of it, newest first",
        querystring: serviceBookQuery,
        response: { 200: serviceBook, 304: z.null().describe('The ETag in If-None-Match is still right') },
      },
    },
    async (request, reply) => {
      const { query, headers } = request;
      const book = await readBook(context, bearerToken(request), query.section, headers['if-none-match']);
      reply.header('etag', book.etag);
      if (book.items === null) return reply.code(304).send(undefined as never);
      // Fastify sends text of a JSON type as it is.
      return reply.type('application/json').send(`{"items":${book.items}}` as never);
    },
  );
}
