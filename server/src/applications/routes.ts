import {
  applicationsQuery,
  approvalsQuery,
  cancelRequest,
  decisionRequest,
  deleteQuery,
  KINDS,
  leaveSubmission,
  tourSubmission,
  type Kind,
} from '@employee-records/core';
import { application, approval, pageOf } from '@employee-records/core/replies';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { idempotencyHeaders as headers, noContent, type Api } from '../http/api.js';
import { bearerToken } from '../http/access.js';
import type { Context } from '../context.js';
import { actOnApplication } from './act.js';
import { listApprovals } from './approvals.js';
import { listApplications } from './list.js';
import { submitApplication, type SubmissionRequest } from './submit.js';
import type { Actor } from './write.js';

const requestSchemas = { leave: leaveSubmission, tour: tourSubmission };
const aboutOne = { headers, params: z.object({ id: z.string() }) };

const actorOf = (request: FastifyRequest & { headers: z.infer<typeof headers> }): Actor => ({
  accessToken: bearerToken(request),
  idempotencyKey: request.headers['idempotency-key'],
});

function applicantRoutes(api: Api, context: Context, kind: Kind): void {
  const path = `/${kind}-applications`;

  api.get(
    path,
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: `The caller's ${kind} applications, latest submitted first`,
        querystring: applicationsQuery,
        response: { 200: pageOf(application) },
      },
    },
    (request) => listApplications(context, bearerToken(request), kind, request.query),
  );

  api.post(
    path,
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: `Apply for ${kind}`,
        headers,
        body: requestSchemas[kind],
        response: { 201: application },
      },
    },
    async (request, reply) => {
      const submission = { kind, ...request.body } as SubmissionRequest;
      const submitted = await submitApplication(context, actorOf(request), submission);
      return reply.code(201).send(submitted);
    },
  );

  api.delete(
    `${path}/:id`,
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: `Delete a pending ${kind}`,
        ...aboutOne,
        querystring: deleteQuery,
        response: noContent,
      },
    },
    async (request, reply) => {
      const target = { id: request.params.id, kind };
      await actOnApplication(context, actorOf(request), target, { type: 'delete', ...request.query });
      return reply.code(204).send(null);
    },
  );

  api.post(
    `${path}/:id/cancel`,
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: `Cancel an approved ${kind}`,
        ...aboutOne,
        body: cancelRequest,
        response: { 200: application },
      },
    },
    (request) =>
      actOnApplication(
        context,
        actorOf(request),
        { id: request.params.id, kind },
        { type: 'cancel', ...request.body },
      ),
  );
}

function officerRoutes(api: Api, context: Context): void {
  api.get(
    '/approvals',
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: 'Applications sent to the caller',
        querystring: approvalsQuery,
        response: { 200: pageOf(approval) },
      },
    },
    (request) => listApprovals(context, bearerToken(request), request.query),
  );

  api.post(
    '/approvals/:id/decision',
    {
      config: { access: 'employee-in-query' },
      schema: {
        summary: 'Approve or reject',
        ...aboutOne,
        body: decisionRequest,
        response: { 200: application },
      },
    },
    (request) => {
      const { decision, version, remarks } = request.body;
      return actOnApplication(context, actorOf(request), request.params, {
        type: decision,
        version,
        remarks,
      });
    },
  );
}

export function applicationRoutes(api: Api, context: Context): void {
  for (const kind of KINDS) applicantRoutes(api, context, kind);
  officerRoutes(api, context);
}
