import type { Context } from '../context.js';
import type { Api } from '../http/api.js';
import { findPerson } from './scope.js';

export async function officeRoutes(api: Api, { database }: Context): Promise<void> {
  api.get<{ Params: { id: string } }>(
    '/office/people/:id',
    { config: { access: 'clerk' } },
    async (request) => ({
      employee: await findPerson(database, request.clerk, request.params.id),
    }),
  );
}
