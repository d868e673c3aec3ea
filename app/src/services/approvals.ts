import type { Application, ApprovalsQuery } from '@employee-records/core';
import { application, approvals } from '@employee-records/core/replies';
import { type Call, json } from './http';

/** Only Review shows balances and overlaps, and only a pending application's are worth keeping for it offline. */
const needsBackground = ({ id, status }: Partial<ApprovalsQuery>) => id !== undefined || status === 'pending';

export const getApprovals = (params: Partial<ApprovalsQuery>) => ({
  url: '/approvals',
  params: needsBackground(params) ? params : { ...params, background: 'false' },
  read: json(approvals),
});

export type Decision = {
  version: number;
  decision: 'approve' | 'reject' | 'forward';
  remarks: string | null;
};

export const decideApplication = (id: string, { decision, ...body }: Decision): Call<Application> => ({
  method: 'POST',
  url: `/approvals/${id}/${decision === 'forward' ? 'forward' : 'decision'}`,
  data: decision === 'forward' ? body : { ...body, decision },
  read: json(application),
});
