import { problem } from '@employee-records/core/replies';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../package.js';
import { PROBLEM_TYPE } from './problems.js';

const refusal = { description: 'A refusal', content: { [PROBLEM_TYPE]: { schema: problem } } };

/** Describes every route added after this, from its own schemas. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Employee Records', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...document }) {
      const security = document.route.config?.access === 'anyone' ? [] : [{ accessToken: [] }];
      const response = { ...(schema.response as object), default: refusal };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  api.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
}
