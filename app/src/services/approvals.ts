import type { Application, ApprovalsQuery } from '@employee-records/core';
import { application, approval, pageOf } from '@employee-records/core/replies';
import { type Call, json } from './http';

const approvalPage = pageOf(approval);

export const getApprovals = (params: Partial<ApprovalsQuery>) => ({
  url: '/approvals',
  params,
  read: json(approvalPage),
});

export type Decision = { version: number; decision: 'approve' | 'reject'; remarks: string | null };

export const decideApplication = (id: string, data: Decision): Call<Application> => ({
  method: 'POST',
  url: `/approvals/${id}/decision`,
  data,
  read: json(application),
});
