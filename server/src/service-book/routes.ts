import { bookQueryRequest, queryInteger, serviceBookQuery } from '@employee-records/core';
import { bookHistory, bookQuery, serviceBook } from '@employee-records/core/replies';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.js';
import { type Api, idempotencyHeaders } from '../http/api.js';
import { readBook } from './book.js';
import { readHistory } from './history.js';
import { reportMistake } from './queries.js';

/** Fastify sends text of a JSON type as it is, whatever the route's schema says. */
export const sendJsonText = (reply: FastifyReply, json: string) =>
  reply.type('application/json').send(json) as never;

export function serviceBookRoutes(api: Api, context: Context): void {
  const config = { access: 'employee' } as const;

  api.get(
    '/service-book',
    {
      config,
      schema: {
        summary: "One section of the caller's own book, or all of it, newest first",
        querystring: serviceBookQuery,
        response: { 200: serviceBook, 304: z.null().describe('The ETag in If-None-Match is still right') },
      },
    },
    async ({ caller, query: { section }, headers }, reply) => {
      const ifNoneMatch = headers['if-none-match'];
      const { etag, json } = await readBook(context.database, caller, {
        reader: 'owner',
        section,
        ifNoneMatch,
      });
      reply.header('etag', etag);
      return json === null ? reply.code(304).send(undefined as never) : sendJsonText(reply, json);
    },
  );

  api.get(
    '/service-book/history',
    {
      config,
      schema: {
        summary: "What the caller's corrected and removed entries said before, newest first",
        querystring: z.object({ before: queryInteger(1, Number.MAX_SAFE_INTEGER).optional() }),
        response: { 200: bookHistory },
      },
    },
    async ({ caller, query }, reply) =>
      sendJsonText(reply, await readHistory(context.database, caller, query.before)),
  );

  api.post(
    '/service-book/queries',
    {
      config,
      schema: {
        summary: "Report a mistake in the caller's book, to the clerk who keeps it",
        headers: idempotencyHeaders,
        body: bookQueryRequest,
        response: { 201: bookQuery },
      },
    },
    async ({ caller, body, headers }, reply) =>
      reply.code(201).send(await reportMistake(context, caller, body, headers['idempotency-key'] ?? null)),
  );
}
