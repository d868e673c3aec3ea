import * as wire from '@employee-records/core/office';
import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { IMPORT_TABLES } from '@employee-records/core/import-messages';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { templateOf } from '../import/import.js';
import { upload } from './uploads.js';
import { asDownload, csv, forClerks, headers } from './route.js';

export async function uploadRoutes(api: Api, context: Context): Promise<void> {
  api.get(
    '/office/templates/:table',
    forClerks(
      'The headings of a file to upload',
      { params: z.object({ table: z.enum(IMPORT_TABLES) }) },
      csv,
    ),
    ({ params: { table } }, reply) => asDownload(reply, `${table}.csv`).send(templateOf(table)),
  );
  await api.register(async (uploads: Api) => {
    await uploads.register(multipart);
    uploads.post(
      '/office/uploads',
      forClerks(
        'Preview or import files, sent as multipart/form-data with any `answers` as a field of JSON',
        { headers, querystring: wire.uploadQuery },
        wire.uploadReport,
      ),
      (request) => upload(context, request),
    );
  });
}
