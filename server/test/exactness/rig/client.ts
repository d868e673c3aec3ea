import assert from 'node:assert/strict';
import { Agent, request, type ClientRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Credit } from './personnel.js';

export interface Call {
  method: string;
  path: string;
  token?: string;
  body?: object;
  key?: string;
}

export interface Reply {
  status: number;
  body: any;
}

type Signed = { token: string };
export type Seen = { id: string; kind: string; version: number };

const agent = new Agent({ keepAlive: true });

export function open(origin: string, { method, path, token, key }: Call, more = {}): ClientRequest {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
    ...(key && { 'idempotency-key': key }),
    ...more,
  };
  return request(origin + path, { method, headers, agent });
}

export const finish = (outgoing: ClientRequest, body?: object) =>
  new Promise<Reply>((resolve, reject) => {
    outgoing.on('error', reject).on('response', (incoming) => {
      const parse = (json: string) => ({
        status: incoming.statusCode!,
        body: json ? JSON.parse(json) : null,
      });
      text(incoming).then(parse).then(resolve, reject);
    });
    outgoing.end(JSON.stringify(body));
  });

export const send = ({ origin }: { origin: string }, call: Call) => finish(open(origin, call), call.body);

/** Sends a call that must succeed, and gives the reply's body. */
export async function succeed(server: { origin: string }, call: Call) {
  const { status, body } = await send(server, call);
  assert(status < 300, `${call.method} ${call.path}: ${status} ${JSON.stringify(body)}`);
  return body;
}

export const get = ({ token }: Signed, path: string): Call => ({ method: 'GET', path, token });

export const post = ({ token }: Signed, path: string, body: object): Call => ({
  method: 'POST',
  path,
  token,
  body,
});

export const applyForLeave = (who: Signed, fromDate: string, toDate: string, more = {}) =>
  post(who, '/leave-applications', { leaveTypeCode: 'EL', fromDate, toDate, reason: 'Harvest', ...more });

export const applyForTour = (who: Signed, fromDate: string, toDate: string) =>
  post(who, '/tour-applications', { purpose: 'Audit', destination: 'Kaza', mode: 'rail', fromDate, toDate });

const decide =
  (decision: string) =>
  (who: Signed, { id, version }: Seen) =>
    post(who, `/approvals/${id}/decision`, { version, decision, remarks: 'Noted' });

export const actions = {
  approve: decide('approve'),
  reject: decide('reject'),
  forward: (who: Signed, { id, version }: Seen) => post(who, `/approvals/${id}/forward`, { version }),
  cancel: (who: Signed, { kind, id, version }: Seen) =>
    post(who, `/${kind}-applications/${id}/cancel`, { version, cancelReason: 'Recalled' }),
  delete: (who: Signed, { kind, id, version }: Seen): Call => ({
    ...get(who, `/${kind}-applications/${id}?version=${version}`),
    method: 'DELETE',
  }),
};

export type ActionName = keyof typeof actions;

type Known = { id: string };

export const desk = {
  record: (clerk: Signed, { id }: Known, fromDate: string, toDate: string, more = {}) =>
    post(clerk, `/office/people/${id}/leave`, {
      leaveTypeCode: 'EL',
      fromDate,
      toDate,
      orderNumber: '41/2027',
      ...more,
    }),
  correct: (clerk: Signed, { id, version }: Seen, restoreFrom: string) =>
    post(clerk, `/office/applications/${id}/correct`, { version, restoreFrom, reason: 'Rejoined early' }),
  credit: (clerk: Signed, { employee, type, ...entry }: Credit, more = {}) =>
    post(clerk, '/office/credits', { ...entry, ...more, leaveTypeCode: type, employeeIds: [employee.id] }),
  handOver: (clerk: Signed, from: Known, to: Known) =>
    post(clerk, '/office/handovers', { fromId: from.id, toId: to.id }),
  handBack: (clerk: Signed, { id }: Known) => post(clerk, `/office/handovers/${id}/back`, {}),
};

/** Follows one person's change feed from its present end. Each call gives what is new. */
export async function followFeed(server: { origin: string }, who: Signed) {
  let { cursor } = await succeed(server, get(who, '/changes'));
  return async (from = server) => {
    const items: any[] = [];
    for (let more = true; more;) {
      const page = await succeed(from, get(who, `/changes?since=${cursor}`));
      assert.equal(page.reset, false);
      items.push(...page.items);
      ({ cursor, more } = page);
    }
    return items;
  };
}
