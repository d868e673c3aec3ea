import * as wire from '@employee-records/core/office';
import { employee, pageOf } from '@employee-records/core/replies';
import * as z from 'zod';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { applicationRoutes } from './application-routes.js';
import { bookRoutes } from './book-routes.js';
import { codeRoutes } from './code-routes.js';
import { creditRoutes } from './credit-routes.js';
import { handoverRoutes } from './handover-routes.js';
import { holidayRoutes } from './holidays.js';
import { reportRoutes } from './report-routes.js';
import { uploadRoutes } from './upload-routes.js';
import { forClerks, headers, params } from './route.js';
import { readLog } from './log.js';
import { readOverview, readPersonFile, searchPeople } from './people.js';
import { changeOfficer, sendToPresentOfficer } from './reporting-lines.js';
import { readToDo, readToDoList } from './to-do.js';
import { readProgress, writeOnce } from './write.js';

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
    '/office/people',
    forClerks(
      'People, by part of a name, code or office',
      { querystring: wire.peopleQuery },
      pageOf(employee),
    ),
    ({ clerk, query }) => searchPeople(context, clerk, query),
  );
  api.get(
    '/office/people/:id',
    forClerks("A person's balances and applications", { params }, wire.personFile),
    (request) => readPersonFile(context, request.clerk, request.params.id),
  );
  api.get(
    '/office/log',
    forClerks('What clerks have done, newest first', { querystring: wire.logQuery }, pageOf(wire.logEntry)),
    ({ clerk, query }) => readLog(context, clerk, query),
  );
  api.get(
    '/office/progress',
    forClerks('How far the request with this Idempotency-Key has come', { headers }, wire.progressReply),
    (request) => readProgress(context, request.clerk, request.headers['idempotency-key'] ?? ''),
  );
}

function writes(api: Api, context: Context): void {
  api.post(
    '/office/people/:id/officer',
    forClerks(
      'Change the reporting officer',
      { headers, params, body: wire.officerRequest },
      wire.movedReply,
    ),
    (request) => writeOnce(context, request, (desk) => changeOfficer(desk, request.params.id, request.body)),
  );
  api.post(
    '/office/people/:id/reassign',
    forClerks('Send live applications to the present officer', { headers, params }, wire.movedReply),
    (request) => writeOnce(context, request, (desk) => sendToPresentOfficer(desk, request.params.id)),
  );
}

export async function officeRoutes(api: Api, context: Context): Promise<void> {
  for (const routes of [
    reads,
    writes,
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
}
