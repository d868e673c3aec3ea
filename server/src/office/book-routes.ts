import * as wire from '@employee-records/core/office';
import { bookQuery, pageOf, serviceBook } from '@employee-records/core/replies';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { Refused } from '../refused.js';
import { sendJsonText } from '../service-book/routes.js';
import { enterFinished } from './book-entries.js';
import { answerQuery, listOpenQueries } from './book-queries.js';
import { addEntry, correctEntry, markMisfiled, openBook, strikeEntry, usualLabels } from './books.js';
import { formWasSaved } from './records.js';
import { forClerks, headers, params } from './route.js';
import { writeOnce } from './write.js';

async function requireBooks({ clerk }: FastifyRequest): Promise<void> {
  if (!clerk.books) throw new Refused({ code: 'not-allowed' });
}

/** For a clerk who keeps the books. */
const forBookClerks = <Takes extends object>(...route: Parameters<typeof forClerks<Takes>>) => ({
  ...forClerks(...route),
  preValidation: requireBooks,
});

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

  api.get(
    '/office/people/:id/book',
    forBookClerks("A person's whole service book. Each opening is logged", { params }, serviceBook),
    async (request, reply) => sendJsonText(reply, await openBook(context, request.clerk, request.params.id)),
  );

  api.get(
    '/office/book-labels',
    forBookClerks(
      'The details that entries of a section usually have',
      { querystring: wire.bookLabelsQuery },
      wire.bookLabels,
    ),
    async (request) => ({ labels: await usualLabels(context, request.clerk, request.query.section) }),
  );

  api.post(
    '/office/people/:id/book',
    forBookClerks('Add an entry', { headers, params, body: wire.addEntryRequest }, wire.formReply),
    (request) =>
      writeOnce(context, request, (desk) => addEntry(desk, request.params.id, request.body), formWasSaved),
  );

  api.post(
    '/office/book/:id/correct',
    forBookClerks('Correct an entry', { headers, params, body: wire.correctEntryRequest }, wire.formReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => correctEntry(desk, request.params.id, request.body),
        formWasSaved,
      ),
  );

  api.post(
    '/office/book/:id/strike',
    forBookClerks('Strike an entry out', { headers, params, body: wire.strikeEntryRequest }, wire.formReply),
    (request) =>
      writeOnce(context, request, (desk) => strikeEntry(desk, request.params.id, request.body), formWasSaved),
  );

  api.post(
    '/office/people/:id/book/misfiled',
    forBookClerks(
      "Say that what an entry said before a change was someone else's",
      { headers, params, body: wire.misfiledRequest },
      z.object({}),
    ),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => markMisfiled(desk, request.params.id, request.body),
        () => !request.body.dryRun,
      ),
  );

  api.get(
    '/office/book-queries',
    forBookClerks(
      'The mistakes that await an answer, oldest first',
      { querystring: wire.pageQuery },
      pageOf(wire.openQuery),
    ),
    (request) => listOpenQueries(context, request.clerk, request.query),
  );

  api.post(
    '/office/book-queries/:id/answer',
    forBookClerks('Answer a reported mistake', { headers, params, body: wire.answerQueryRequest }, bookQuery),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => answerQuery(desk, request.params.id, request.body),
        () => !request.body.dryRun,
      ),
  );
}
