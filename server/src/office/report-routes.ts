import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { pageOf } from '@employee-records/core/replies';
import * as z from 'zod';
import { EXPORT_FILES, streamExport } from '../reports/export.js';
import { readRegister } from '../reports/register.js';
import { reportScope } from './reports.js';
import { asDownload, csv, forClerks } from './route.js';

export function reportRoutes(api: Api, context: Context): void {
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
      return asDownload(reply, file).send(rows);
    },
  );
}
