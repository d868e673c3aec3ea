import type { Application, ApprovalsQuery } from '@employee-records/core';
import { application, approvals } from '@employee-records/core/replies';
import { type Call, json } from './http';

export const getApprovals = (params: Partial<ApprovalsQuery>) => ({
  url: '/approvals',
  params,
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
