import { requiredText } from '@employee-records/core';
import * as wire from '@employee-records/core/office';
import { IMPORT_TABLES } from '@employee-records/core/import-messages';
import { employee, pageOf } from '@employee-records/core/replies';
import multipart from '@fastify/multipart';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { templateOf } from '../import/import.js';
import { EXPORT_FILES, streamExport } from '../reports/export.js';
import { readRegister } from '../reports/register.js';
import { changeKind, correct, record } from './applications.js';
import { issueSlips } from './codes.js';
import { credit } from './credits.js';
import { readLog } from './log.js';
import { readOverview, readPersonFile, searchPeople } from './people.js';
import { changeOfficer, handBack, handOver, sendToPresentOfficer } from './reporting-lines.js';
import { enterFinished, reportScope } from './reports.js';
import { readToDo, readToDoList } from './to-do.js';
import { upload } from './uploads.js';
import { readProgress, writeOnce } from './write.js';

const headers = z.looseObject({ 'idempotency-key': requiredText(255).optional() });
const params = z.object({ id: z.string() });
const csv = z.string().describe('CSV, in UTF-8 with a byte-order mark');

const forClerks = <Takes extends object>(summary: string, takes: Takes, reply: z.ZodType, status = 200) => ({
  config: { access: 'clerk' as const },
  schema: { summary, ...takes, response: { [status]: reply } },
});

const asDownload = (reply: FastifyReply, name: string) =>
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${name}"`);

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
  api.get(
    '/office/templates/:table',
    forClerks(
      'The headings of a file to upload',
      { params: z.object({ table: z.enum(IMPORT_TABLES) }) },
      csv,
    ),
    ({ params: { table } }, reply) => asDownload(reply, `${table}.csv`).send(templateOf(table)),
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
    '/office/codes',
    forClerks('Issue one-time codes', { headers, body: wire.codesRequest }, wire.codesReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => issueSlips(desk, request.body),
        () => !request.body.dryRun,
      ),
  );
  api.post(
    '/office/credits',
    forClerks('Credit or deduct days', { headers, body: wire.creditRequest }, wire.creditReply),
    (request) =>
      writeOnce(
        context,
        request,
        (desk) => credit(desk, request.body),
        () => !request.body.dryRun,
      ),
  );
  api.post(
    '/office/people/:id/leave',
    forClerks(
      'Record leave sanctioned on paper',
      { headers, params, body: wire.recordRequest },
      wire.deskApplication,
      201,
    ),
    async (request, reply) =>
      reply
        .code(201)
        .send(await writeOnce(context, request, (desk) => record(desk, request.params.id, request.body))),
  );
  api.post(
    '/office/applications/:id/correct',
    forClerks(
      'Cancel an approved application from a date',
      { headers, params, body: wire.correctionRequest },
      wire.deskApplication,
    ),
    (request) => writeOnce(context, request, (desk) => correct(desk, request.params.id, request.body)),
  );
  api.post(
    '/office/applications/:id/change-kind',
    forClerks(
      'Record the dates of a leave as another type',
      { headers, params, body: wire.changeKindRequest },
      wire.deskApplication,
    ),
    (request) => writeOnce(context, request, (desk) => changeKind(desk, request.params.id, request.body)),
  );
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
  api.post(
    '/office/handovers',
    forClerks(
      "Hand an officer's staff to another",
      { headers, body: wire.handoverRequest },
      wire.handoverReply,
      201,
    ),
    async (request, reply) =>
      reply.code(201).send(await writeOnce(context, request, (desk) => handOver(desk, request.body))),
  );
  api.post(
    '/office/handovers/:id/back',
    forClerks('Hand them back', { headers, params }, wire.movedReply),
    (request) => writeOnce(context, request, (desk) => handBack(desk, request.params.id)),
  );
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

export async function officeRoutes(api: Api, context: Context): Promise<void> {
  reads(api, context);
  writes(api, context);
  await api.register(async (uploads: Api) => {
    await uploads.register(multipart);
    uploads.post(
      '/office/uploads',
      forClerks(
        'Preview or import files, sent as multipart/form-data',
        { headers, querystring: wire.uploadQuery },
        z.looseObject({}),
      ),
      (request) => upload(context, request),
    );
  });
}
