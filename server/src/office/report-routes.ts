import * as wire from '@employee-records/core/office';
import { callerWithId } from '../accounts/caller.js';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { sendWhole } from '../http/downloads.js';
import { readStatement } from '../leave-account/statement.js';
import { pageOf, statement } from '@employee-records/core/replies';
import * as z from 'zod';
import { EXPORT_FILES, streamExport } from '../reports/export.js';
import { readRegister } from '../reports/register.js';
import { reportScope } from './reports.js';
import { csv, forClerks, params } from './route.js';
import { findPerson } from './scope.js';

export function reportRoutes(api: Api, context: Context): void {
  api.get(
    '/office/people/:id/statement/:type',
    forClerks(
      "A person's whole leave account of one type",
      { params: params.extend({ type: z.string() }) },
      statement,
    ),
    async ({ clerk, params: { id, type } }) => {
      const person = await findPerson(context.database, clerk, id);
      return readStatement(context, callerWithId(person.id), type);
    },
  );
  api.get(
    '/office/register',
    forClerks(
      'Leave and tours taken in a month',
      { querystring: wire.registerQuery },
      pageOf(wire.registerRow),
    ),
    ({ clerk, query }) => readRegister(context, { ...query, scope: reportScope(clerk) }),
  );
  api.get(
    '/office/exports/:file',
    forClerks(
      'One file of the export',
      { params: z.object({ file: z.enum(EXPORT_FILES) }), querystring: wire.exportQuery },
      csv,
    ),
    ({ clerk, params: { file }, query }, reply) => {
      const rows = streamExport(context, file, { ...query, scope: reportScope(clerk), forClerk: true });
      return sendWhole(reply, file, rows);
    },
  );
}
