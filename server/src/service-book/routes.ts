import { serviceBookQuery } from '@employee-records/core';
import { serviceBook } from '@employee-records/core/replies';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import type { Api } from '../http/api.js';
import { bearerToken, checkedInQuery } from '../http/authentication.js';
import type { Context } from '../context.js';

/**
 * The database writes the reply's text, which carries `details` as it is stored. Parsing it here would
 * move integer-like keys to the front and respell numbers.
 */
const bookStatement = callerQuery(`
  select array_to_json(array(
    select entry from service_book_entries b cross join lateral (
      select b.id, b.employee_id as "employeeId", b.section, b.title, b.from_date as "fromDate",
        b.to_date as "toDate", b.details, to_char(b.updated_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
    ) entry
    where b.employee_id = caller.id and ($3::text is null or b.section = $3)
    order by b.from_date desc nulls last, b.updated_at desc, b.write_order
  ))::text as items
  from caller`);

export function serviceBookRoutes(api: Api, context: Context): void {
  api.get(
    '/service-book',
    {
      config: checkedInQuery,
      schema: {
        summary: "One section of the caller's own book, or all of it, newest first",
        querystring: serviceBookQuery,
        response: { 200: serviceBook },
      },
    },
    async (request, reply) => {
      const [{ items }] = await readAsCaller<{ items: string }>(
        context,
        bearerToken(request),
        bookStatement,
        [request.query.section ?? null],
      );
      // Fastify sends text of a JSON type as it is.
      return reply.type('application/json').send(`{"items":${items}}` as never);
    },
  );
}
