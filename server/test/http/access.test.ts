import { once } from 'node:events';
import Fastify from 'fastify';
import { beforeEach, expect, it } from 'vitest';
import { idOf } from '../../src/accounts/caller.js';
import { guardRoutes } from '../../src/http/access.js';
import { handleError } from '../../src/http/problems.js';
import { finish, open } from '../exactness/rig/client.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, PASSWORD, tour, useOffice } from '../support/office.js';
import { sessionFor } from '../support/sessions.js';

const callers = ['owner', 'approver', 'another officer', 'a stranger', 'inactive', 'signed out'] as const;
const anyone = (status: number) => [status, status, status, status, 401, 401];
const ownerOnly = (status: number) => [status, 404, 404, 404, 401, 401];

/** Each route, its body, the status for each of `callers`, and who may see Meera's data in the reply. */
const routes: [string, object | undefined, number[], string[]][] = [
  ['GET /me', undefined, anyone(200), ['owner']],
  ['GET /service-book', undefined, anyone(200), ['owner']],
  ['GET /leave-balances', undefined, anyone(200), ['owner']],
  ['GET /leave-balances/HPL/ledger', undefined, ownerOnly(200), ['owner']],
  ['GET /changes?since=0.0', undefined, anyone(200), ['owner', 'approver']],
  ['POST /leave-applications', leave('2027-06-01'), anyone(201), ['owner']],
  ['POST /tour-applications', tour('2027-06-01'), anyone(201), ['owner']],
  ['POST /auth/logout', undefined, anyone(204), []],
  ['POST /auth/password', { currentPassword: PASSWORD, newPassword: 'another one' }, anyone(204), []],
  ...['leave', 'tour'].flatMap((kind): typeof routes => [
    [`GET /${kind}-applications`, undefined, anyone(200), ['owner']],
    [`GET /${kind}-applications?id=:pending-${kind}`, undefined, anyone(200), ['owner']],
    [`GET /approvals?kind=${kind}`, undefined, anyone(200), ['approver']],
    [`GET /approvals?kind=${kind}&id=:approved-${kind}`, undefined, anyone(200), ['approver']],
    [`DELETE /${kind}-applications/:pending-${kind}?version=1`, undefined, ownerOnly(204), []],
    [
      `POST /${kind}-applications/:approved-${kind}/cancel`,
      { version: 2, cancelReason: 'No' },
      ownerOnly(200),
      ['owner'],
    ],
    [
      `POST /approvals/:pending-${kind}/decision`,
      { version: 1, decision: 'approve' },
      [403, 200, 404, 404, 401, 401],
      ['approver'],
    ],
  ]),
];

describeOnBoth('access', (context) => {
  const office = useOffice(context);
  const { meera, anil, sunita, ravi, tenzin, signedOut } = office;
  const clients = [meera, anil, sunita, ravi, tenzin, signedOut];
  const ids: Record<string, string> = {};
  let meerasData: RegExp;

  beforeEach(async () => {
    await office.setOpening('meera', 'HPL', 2027, 777.5);
    const { employee } = await meera.read('/me');
    await office.sql(
      `insert into service_book_entries (employee_id, section, title) values ($1, 'salary', 'Pay')`,
      employee.id,
    );
    for (const [kind, request, month] of [
      ['leave', leave, '04'],
      ['tour', tour, '05'],
    ] as const) {
      ids[`:pending-${kind}`] = (await meera.submit(request(`2027-${month}-01`))).id;
      ids[`:approved-${kind}`] = (await anil.approve(await meera.submit(request(`2027-${month}-02`)))).id;
    }
    meerasData = new RegExp([employee.id, 'Meera', '777\\.5', ...Object.values(ids)].join('|'));
    await tenzin.read('/me');
    await office.setActive('tenzin', false);
  });

  it.each(routes)('%s', async (route, body, statuses, readers) => {
    const [method, url] = route.replace(/:\w+-\w+/, (name) => ids[name]).split(' ');
    // Those who are refused go first, while there is still something to harm.
    for (const index of [...callers.keys()].sort((a, b) => statuses[b] - statuses[a])) {
      const before = await office.written();
      const { status, text } = await clients[index].call(method, url, body);
      const caller = callers[index];
      expect({ caller, status, sees: meerasData.test(text) }).toEqual({
        caller,
        status: statuses[index],
        sees: readers.includes(caller),
      });
      if (status >= 400) expect(await office.written()).toEqual(before);
    }
  });

  it('refuses every route but three to a token that opens no session', async () => {
    const { paths, openapi } = await signedOut.read('/openapi.json');
    const open = [];
    for (const [path, methods] of Object.entries<any>(paths)) {
      for (const [method, { security }] of Object.entries<any>(methods)) {
        const route = `${method.toUpperCase()} ${path}`;
        const { status } = await tenzin.call(
          method.toUpperCase(),
          path.replace(/\{\w+\}/g, ids[':pending-leave']),
        );
        if (security.length === 0) open.push(route);
        else expect(status, route).toBe(401);
      }
    }
    expect(openapi).toBe('3.1.0');
    expect(open.sort()).toEqual(['GET /health', 'POST /auth/login', 'POST /auth/refresh']);
  });

  it('checks the session of a route that forgets to ask who is calling', async () => {
    const records = office.records();
    const api = Fastify().setErrorHandler(handleError);
    await api.register(async (guarded) => {
      const employee = ({ caller }: any) => idOf(records.database, caller);
      guardRoutes(guarded, records.now, { employee, clerk: employee });
      guarded.get('/salaries', { config: { access: 'employee' } }, async () => ['₹29,200']);
    });
    const reply = await api.inject({ url: '/salaries', headers: { authorization: 'Bearer made-up' } });
    expect([reply.statusCode, reply.json().code]).toEqual([401, 'session-expired']);
  });

  it('refuses a decision whose body arrives after the officer was deactivated', async () => {
    const { employee } = await anil.read('/me');
    const { accessToken: token } = await sessionFor(context.database, employee.id, office.records().now());
    const origin = await office.app.listen({ host: '127.0.0.1', port: 0 });
    const call = { method: 'POST', path: `/approvals/${ids[':pending-leave']}/decision`, token };
    const held = open(origin, call, { expect: '100-continue' });
    await once(held, 'continue');
    await anil.read('/me');
    await office.setActive('anil', false);
    expect((await finish(held, { version: 1, decision: 'approve' })).status).toBe(401);
  });

  it('serves no route that does not say who may call it', () => {
    const api = Fastify();
    guardRoutes(api, () => new Date(), { employee: async () => undefined, clerk: async () => undefined });
    expect(() => api.get('/salaries', () => [])).toThrow('GET /salaries must say who may call it');
  });

  it('asks for a session before it looks at a bad request', async () => {
    for (const client of [signedOut, office.withToken('made-up'), tenzin]) {
      for (const url of ['/approvals', '/leave-applications?cursor=x', '/leave-balances/%00/ledger']) {
        expect((await client.call('GET', url)).body.code).toBe('session-expired');
      }
      expect((await client.call('POST', '/leave-applications', {})).status).toBe(401);
    }
  });
});
