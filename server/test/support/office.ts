import * as replies from '@employee-records/core/replies';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { storedAccounts } from '../../src/accounts/accounts.js';
import { passwords } from '../../src/accounts/secrets.js';
import type { Database } from '../../src/database/database.js';
import { buildServer } from '../../src/server.js';
import { emptyDatabase, type TestDatabase } from './databases.js';
import { sessionFor } from './sessions.js';

export const PASSWORD = 'a long password';
export const TODAY = '2027-03-10T10:00:00+05:30';
const passwordHash = passwords.hashOf(PASSWORD);

/** Meera and Ravi report to Anil. Anil and Sunita report to Kavita. Tenzin reports to Sunita. */
const reportsTo = {
  kavita: null,
  anil: 'kavita',
  sunita: 'kavita',
  meera: 'anil',
  ravi: 'anil',
  tenzin: 'sunita',
};

export async function addOffice(database: Database) {
  await database.query(`insert into leave_types values
    ('CL', 'Casual Leave', true, 5, false), ('EL', 'Earned Leave', false, 180, false),
    ('HPL', 'Half Pay Leave', false, null, false)`);
  for (const [code, officer] of Object.entries(reportsTo)) {
    await database.query(
      `insert into employees (employee_code, name, designation, office, department, reporting_officer_id)
       values ($1, initcap($1), 'Clerk', 'Theog', 'Revenue', (select id from employees where employee_code = $2))`,
      [code, officer],
    );
  }
  await database.query(`insert into opening_balances
    select id, type, 2027, opening from employees, (values ('CL', 8), ('EL', 30)) openings (type, opening)`);
  await database.query('insert into accounts select upper(auth_subject), $1 from employees', [
    await passwordHash,
  ]);
}

export const leave = (fromDate: string, toDate = fromDate, more = {}) => ({
  leaveTypeCode: 'EL',
  fromDate,
  toDate,
  reason: 'Family function',
  ...more,
});

export const tour = (fromDate: string, toDate = fromDate, more = {}) => ({
  purpose: 'Inspection of works',
  destination: 'Rohru',
  fromDate,
  toDate,
  mode: 'road',
  ...more,
});

const replySchemas: [RegExp, any][] = [
  [/^GET \/me/, replies.me],
  [/^GET \/service-book\/history/, replies.bookHistory],
  [/^POST \/service-book\/queries/, replies.bookQuery],
  [/^GET \/service-book/, replies.serviceBook],
  [/^GET .*\/ledger/, replies.ledger],
  [/^GET .*\/statement/, replies.statement],
  [/^GET \/leave-balances/, replies.balances],
  [/^GET \/approvals/, replies.approvals],
  [/^GET \/\w+-applications/, replies.pageOf(replies.application)],
  [/^GET \/changes/, replies.changes],
  [/^POST \/(\w+-applications|approvals)/, replies.application],
  [/^POST \/auth\/login/, replies.loginReply],
];

/** Every reply in the suite is held to its schema: no field missing, and none extra. */
function checkShape(request: string, status: number, type: unknown, body: any) {
  if (status >= 400) {
    expect(type).toMatch(/^application\/problem\+json/);
    expect(replies.problem.parse(body).status).toBe(status);
    return;
  }
  const schema = replySchemas.find(([pattern]) => pattern.test(request))?.[1];
  if (schema && status !== 304) expect(schema.parse(body)).toEqual(body);
}

/** The calls of one person, or of someone signed out. */
export function clientOf(
  app: FastifyInstance,
  token: () => Promise<string | undefined> | string | undefined,
) {
  async function call(method: any, url: string, payload?: any, headers = {}) {
    const bearer = await token();
    const authorization = bearer ? { authorization: `Bearer ${bearer}` } : {};
    const reply = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = reply.body && String(reply.headers['content-type']).includes('json');
    const body = isJson ? reply.json() : undefined;
    checkShape(`${method} ${url}`, reply.statusCode, reply.headers['content-type'], body);
    return { status: reply.statusCode, body, text: reply.body, headers: reply.headers };
  }
  const read = async (url: string) => {
    const { status, body } = await call('GET', url);
    expect(status, JSON.stringify(body)).toBe(200);
    return body;
  };
  const apply = (body: any, headers = {}) =>
    call('POST', `/${'destination' in body ? 'tour' : 'leave'}-applications`, body, headers);
  const decide = ({ id, version }: any, decision: string, remarks?: string, headers = {}) =>
    call('POST', `/approvals/${id}/decision`, { version, decision, remarks }, headers);

  return {
    call,
    read,
    apply,
    decide,
    async submit(body: any) {
      const reply = await apply(body);
      expect(reply.status, reply.text).toBe(201);
      return reply.body;
    },
    async approve(application: any) {
      const reply = await decide(application, 'approve');
      expect(reply.status, reply.text).toBe(200);
      return reply.body;
    },
    remove: ({ kind, id, version }: any, headers = {}) =>
      call('DELETE', `/${kind}-applications/${id}?version=${version}`, undefined, headers),
    cancel: ({ kind, id, version }: any, headers = {}) =>
      call('POST', `/${kind}-applications/${id}/cancel`, { version, cancelReason: 'Plans changed' }, headers),
    balance: async (type = 'EL', year = 2027) =>
      (await read('/leave-balances')).items.find(
        (item: any) => item.leaveTypeCode === type && item.year === year,
      ),
  };
}

/** A server over the suite's database, reset before each test to the six people above, on 10 March 2027. */
export function useOffice(context: TestDatabase, settings = {}) {
  let time = 0;
  const now = () => new Date(time);
  const sql = (text: string, ...values: unknown[]) => context.database.query<any>(text, values);
  const tokens = new Map<string, Promise<string>>();
  const app = { inject: (request: any) => office.app.inject(request) } as FastifyInstance;

  async function signIn(code: string) {
    const [{ id }] = await sql('select id from employees where employee_code = $1', code);
    return (await sessionFor(context.database, id, now())).accessToken;
  }
  const as = (code: string) =>
    clientOf(app, () => tokens.get(code) ?? tokens.set(code, signIn(code)).get(code));

  const office = {
    app,
    sql,
    records: () => ({ database: context.database, now }),
    as,
    meera: as('meera'),
    ravi: as('ravi'),
    anil: as('anil'),
    sunita: as('sunita'),
    tenzin: as('tenzin'),
    kavita: as('kavita'),
    signedOut: clientOf(app, () => undefined),
    withToken: (token: string) => clientOf(app, () => token),
    /** Moves the clock. The named people sign in afresh at their next call. */
    setTime(to: string | number) {
      time = new Date(to).getTime();
      tokens.clear();
    },
    wait: (milliseconds: number) => office.setTime(time + milliseconds),
    setOpening: (code: string, type: string, year: number, opening: number) =>
      sql(
        `insert into opening_balances select id, $2, $3, $4 from employees where employee_code = $1
         on conflict (employee_id, year, leave_type_code) do update set opening = excluded.opening`,
        ...[code, type, year, opening],
      ),
    setOfficer: (code: string, officer: string | null) =>
      sql(
        `update employees set reporting_officer_id = (select id from employees where employee_code = $2)
         where employee_code = $1`,
        ...[code, officer],
      ),
    setActive: (code: string, active: boolean) =>
      sql('update employees set active = $2 where employee_code = $1', code, active),
    /** Everything that the four writes can change. */
    written: () =>
      Promise.all(
        ['applications', 'leave_usage', 'balance_ledger', 'changes', 'idempotency_records'].map((table) =>
          sql(`select t::text from ${table} t order by 1`),
        ),
      ),
  };

  beforeAll(async () => {
    const records = office.records();
    office.app = await buildServer(
      { ...records, accounts: storedAccounts(records) },
      { webRoot: '/none', ...settings },
    );
  });
  beforeEach(async () => {
    office.setTime(TODAY);
    await emptyDatabase(context.database);
    await addOffice(context.database);
  });
  afterAll(() => office.app.close());
  return office;
}
