import { loginRequest, passwordRequest, refreshRequest } from '@employee-records/core';
import { loginReply, me, tokens } from '@employee-records/core/replies';
import { idempotencyHeaders, noContent, type Api } from '../http/api.js';
import { addressOf } from '../http/proxies.js';
import type { Context } from '../context.js';
import type { Accounts } from './accounts.js';
import { sessionOf } from './caller.js';
import { readMe } from './me.js';

export function accountRoutes(api: Api, context: Context, accounts: Accounts): void {
  api.post(
    '/auth/login',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Sign in',
        headers: idempotencyHeaders,
        body: loginRequest,
        response: { 200: loginReply },
      },
    },
    (request) =>
      accounts.login(request.body, {
        address: addressOf(request),
        idempotencyKey: request.headers['idempotency-key'],
      }),
  );

  api.post(
    '/auth/refresh',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Renew the tokens', body: refreshRequest, response: { 200: tokens } },
    },
    (request) => accounts.refresh(request.body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { config: { access: 'employee' }, schema: { summary: 'Sign out', response: noContent } },
    async (request, reply) => {
      await accounts.logout(await sessionOf(context.database, request.caller));
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/password',
    {
      config: { access: 'employee' },
      schema: { summary: 'Set a new password', body: passwordRequest, response: noContent },
    },
    async (request, reply) => {
      await accounts.changePassword(await sessionOf(context.database, request.caller), request.body);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/me',
    {
      config: { access: 'employee' },
      schema: { summary: 'The signed-in employee', response: { 200: me } },
    },
    (request) => readMe(context, request.caller),
  );
}
