import { isUtf8 } from 'node:buffer';
import { parseFields } from '@employee-records/core';
import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';
import { Refused } from '../refused.js';

/** Bodies are JSON in UTF-8. An empty one counts as none, whatever type a client gave it. */
export function readBodiesAsJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) return done(null, undefined);
    const isJson = /^application\/json\s*(;|$)/i.test(request.headers['content-type'] ?? '');
    if (!isJson || !isUtf8(body)) return done(new Refused({ code: 'malformed' }));
    return parseJson(request, body.toString(), done);
  });
}

/** Requests are checked by the same schemas as the app's forms. Replies' schemas only describe them. */
export function useWireSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { value, faults } = parseFields(schema, input ?? {});
    return faults ? { error: new Refused({ code: 'invalid', faults }) } : { value };
  });
  app.setSerializerCompiler(() => JSON.stringify);
}
