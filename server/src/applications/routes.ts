import {
  applicationsQuery,
  approvalsQuery,
  cancelRequest,
  decisionRequest,
  deleteQuery,
  forwardRequest,
  KINDS,
  leaveSubmission,
  tourSubmission,
  type Kind,
} from '@employee-records/core';
import { application, approvals, pageOf } from '@employee-records/core/replies';
import * as z from 'zod';
import { idempotencyHeaders as headers, noContent, type Api } from '../http/api.js';
import type { Context } from '../context.js';
import { actOnApplication } from './act.js';
import { listApprovals } from './approvals.js';
import { listApplications } from './list.js';
import { submitApplication, type SubmissionRequest } from './submit.js';

const requestSchemas = { leave: leaveSubmission, tour: tourSubmission };
const aboutOne = { headers, params: z.object({ id: z.string() }) };

const keyOf = (request: { headers: z.infer<typeof headers> }) => request.headers['idempotency-key'];

function applicantRoutes(api: Api, context: Context, kind: Kind): void {
  const path = `/${kind}-applications`;

  api.get(
    path,
    {
      config: { access: 'employee' },
      schema: {
        summary: `The caller's ${kind} applications, latest submitted first`,
        querystring: applicationsQuery,
        response: { 200: pageOf(application) },
      },
    },
    (request) => listApplications(context, request.caller, { ...request.query, kind }),
  );

  api.post(
    path,
    {
      config: { access: 'employee' },
      schema: {
        summary: `Apply for ${kind}`,
        headers,
        body: requestSchemas[kind],
        response: { 201: application },
      },
    },
    async (request, reply) => {
      const submission = { kind, ...request.body } as SubmissionRequest;
      const submitted = await submitApplication(context, request.caller, submission, keyOf(request));
      return reply.code(201).send(submitted);
    },
  );

  api.delete(
    `${path}/:id`,
    {
      config: { access: 'employee' },
      schema: {
        summary: `Delete a pending ${kind}`,
        ...aboutOne,
        querystring: deleteQuery,
        response: noContent,
      },
    },
    async (request, reply) => {
      const target = { id: request.params.id, kind };
      await actOnApplication(
        context,
        request.caller,
        target,
        { type: 'delete', ...request.query },
        keyOf(request),
      );
      return reply.code(204).send(null);
    },
  );

  api.post(
    `${path}/:id/cancel`,
    {
      config: { access: 'employee' },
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
        request.caller,
        { id: request.params.id, kind },
        { type: 'cancel', ...request.body },
        keyOf(request),
      ),
  );
}

function officerRoutes(api: Api, context: Context): void {
  api.get(
    '/approvals',
    {
      config: { access: 'employee' },
      schema: {
        summary: 'Applications sent to the caller',
        querystring: approvalsQuery,
        response: { 200: approvals },
      },
    },
    (request) => listApprovals(context, request.caller, request.query),
  );

  api.post(
    '/approvals/:id/decision',
    {
      config: { access: 'employee' },
      schema: {
        summary: 'Approve or reject',
        ...aboutOne,
        body: decisionRequest,
        response: { 200: application },
      },
    },
    (request) => {
      const { decision, version, remarks } = request.body;
      const action = { type: decision, version, remarks };
      return actOnApplication(context, request.caller, request.params, action, keyOf(request));
    },
  );

  api.post(
    '/approvals/:id/forward',
    {
      config: { access: 'employee' },
      schema: {
        summary: "Forward to the caller's own reporting officer",
        ...aboutOne,
        body: forwardRequest,
        response: { 200: application },
      },
    },
    (request) =>
      actOnApplication(
        context,
        request.caller,
        request.params,
        { type: 'forward', ...request.body },
        keyOf(request),
      ),
  );
}

export function applicationRoutes(api: Api, context: Context): void {
  for (const kind of KINDS) applicantRoutes(api, context, kind);
  officerRoutes(api, context);
}
