import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { toProblem, type Refusal } from '@employee-records/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../database/database.js';
import { logFailure } from '../log.js';
import { Refused } from '../refused.js';

export const PROBLEM_TYPE = 'application/problem+json';

export function sendProblem(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const problem = toProblem(refusal);
  if (refusal.code === 'slow-down') reply.header('retry-after', refusal.retryAfterSeconds);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(problem.status).type(PROBLEM_TYPE).send(JSON.stringify(problem));
}

/** Fastify and its plugins mark what the client got wrong with a 4xx `statusCode`. */
export function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refused) return error.refusal;
  const { statusCode = 500 } = Object(error) as { statusCode?: number };
  if (statusCode === 413) return { code: 'too-large' };
  if ([403, 404, 414].includes(statusCode)) return { code: 'not-found' };
  return statusCode < 500 ? { code: 'malformed' } : undefined;
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal) logFailure(`${request.method} ${request.routeOptions.url}`, error);
  sendProblem(
    reply,
    refusal ?? { code: error instanceof DatabaseUnavailable ? 'unavailable' : 'server-error' },
  );
}

/** Answers bytes that never became a request, such as oversized headers. */
export function handleClientError(error: { code: string }, socket: Socket): void {
  const problem = toProblem({ code: error.code === 'HPE_HEADER_OVERFLOW' ? 'too-large' : 'malformed' });
  const body = JSON.stringify(problem);
  const head = [
    `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
    `content-type: ${PROBLEM_TYPE}`,
    `content-length: ${body.length}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
