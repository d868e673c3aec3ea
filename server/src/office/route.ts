import { requiredText } from '@employee-records/core';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

export const headers = z.looseObject({ 'idempotency-key': requiredText(255).optional() });
export const params = z.object({ id: z.string() });
export const csv = z.string().describe('CSV, in UTF-8 with a byte-order mark');

export const forClerks = <Takes extends object>(
  summary: string,
  takes: Takes,
  reply: z.ZodType,
  status = 200,
) => ({
  config: { access: 'clerk' as const },
  schema: { summary, ...takes, response: { [status]: reply } },
});

export const asDownload = (reply: FastifyReply, name: string) =>
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${name}"`);
