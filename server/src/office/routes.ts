import { changeLine } from '@employee-records/core/import-messages';
import * as wire from '@employee-records/core/office';
import { pageOf } from '@employee-records/core/replies';
import * as z from 'zod';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { sendWhole } from '../http/downloads.js';
import { applicationRoutes } from './application-routes.js';
import { bookRoutes } from './book-routes.js';
import { codeRoutes } from './code-routes.js';
import { creditRoutes } from './credit-routes.js';
import { handoverRoutes } from './handover-routes.js';
import { holidayRoutes } from './holidays.js';
import { reportRoutes } from './report-routes.js';
import { uploadRoutes } from './upload-routes.js';
import { forClerks, headers, params } from './route.js';
import { readLog, readLoggedChanges } from './log.js';
import { readOverview } from './people.js';
import { peopleRoutes } from './people-routes.js';
import { readToDo, readToDoList } from './to-do.js';
import { readProgress } from './write.js';

function reads(api: Api, context: Context): void {
  api.get(
    '/office/overview',
    forClerks("The clerk's scope, and what the forms offer", {}, wire.overview),
    ({ clerk }) => readOverview(context, clerk),
  );
  api.get(
    '/office/to-do',
    forClerks('The first few of each list of what is stuck', {}, wire.toDo),
    ({ clerk }) => readToDo(context, clerk),
  );
  api.get(
    '/office/to-do/:list',
    forClerks(
      'One list of what is stuck',
      { params: z.object({ list: z.enum(wire.TO_DO_LISTS) }), querystring: wire.pageQuery },
      pageOf(wire.toDoItem),
    ),
    (request) => readToDoList(context, request.clerk, request.params.list, request.query),
  );
  api.get(
    '/office/log',
    forClerks('What clerks have done, newest first', { querystring: wire.logQuery }, pageOf(wire.logEntry)),
    ({ clerk, query }) => readLog(context, clerk, query),
  );
  api.get(
    '/office/log/:id/changes',
    forClerks(
      'What one entry of the log changed',
      { params, querystring: wire.logQuery },
      pageOf(changeLine),
    ),
    (request) => readLoggedChanges(context, request.clerk, request.params.id, request.query),
  );
  api.get(
    '/office/progress',
    forClerks('How far the request with this Idempotency-Key has come', { headers }, wire.progressReply),
    (request) => readProgress(context, request.clerk, request.headers['idempotency-key'] ?? ''),
  );
}

/** Any preview is answered as a file for a spreadsheet, with all its lines, if `?sheet=` names a language. */
function offerPreviewsAsSheets(api: Api): void {
  api.addHook('onRequest', (request, reply, done) => {
    const language = wire.sheetQuery.safeParse(request.query).data?.sheet;
    if (language) request.sendPreview = { language, send: (csv) => sendWhole(reply, 'preview.csv', csv) };
    done();
  });
}

export async function officeRoutes(server: Api, context: Context): Promise<void> {
  await server.register(async (api: Api) => {
    offerPreviewsAsSheets(api);
    for (const routes of [
      reads,
      peopleRoutes,
      applicationRoutes,
      bookRoutes,
      codeRoutes,
      creditRoutes,
      handoverRoutes,
      holidayRoutes,
      reportRoutes,
      uploadRoutes,
    ])
      await routes(api, context);
  });
}
