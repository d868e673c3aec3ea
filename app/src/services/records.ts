import type { Application, Kind, Status } from '@employee-records/core';
import * as replies from '@employee-records/core/replies';
import * as z from 'zod';
import { type Call, json, noContent } from './http';

const applicationPage = replies.pageOf(replies.application);
const approvalPage = replies.pageOf(replies.approval);

interface Paging {
  limit?: number;
  cursor?: string;
}

export const reads = {
  me: () => ({ url: '/me', read: json(replies.me) }),
  balances: () => ({ url: '/leave-balances', read: json(replies.balances.transform(({ items }) => items)) }),
  ledger: (type: string, year: number) => ({
    url: `/leave-balances/${encodeURIComponent(type)}/ledger`,
    params: { year },
    read: json(replies.ledger),
  }),
  applications: (kind: Kind, params: Paging) => ({
    url: `/${kind}-applications`,
    params,
    read: json(applicationPage),
  }),
  approvals: (params: Paging & { kind: Kind; status?: Status; id?: string }) => ({
    url: '/approvals',
    params,
    read: json(approvalPage),
  }),
  changes: (since: string | undefined) => ({
    url: '/changes',
    params: { since },
    read: json(replies.changes),
  }),
};

/** A write as plain data, so that it can be stored and later sent again unchanged. */
export const storedWrite = z.object({
  type: z.enum(['submit', 'delete', 'cancel', 'decide']),
  kind: replies.brief.shape.kind,
  id: z.string().optional(),
  body: z.record(z.string(), z.unknown()),
});
export type Write = z.infer<typeof storedWrite>;

/** The reply is the application as it now is, or `null` once deleted. */
export function writeCall({ type, kind, id, body }: Write, idempotencyKey: string): Call<Application | null> {
  const own = `/${kind}-applications`;
  if (type === 'delete')
    return { method: 'DELETE', url: `${own}/${id}`, params: body, idempotencyKey, read: noContent };
  const url = { submit: own, cancel: `${own}/${id}/cancel`, decide: `/approvals/${id}/decision` }[type];
  return { method: 'POST', url, data: body, idempotencyKey, read: json(replies.application) };
}
