import {
  type Application,
  type Kind,
  type LeaveSubmission,
  LIMITS,
  type TourSubmission,
} from '@employee-records/core';
import { application, pageOf } from '@employee-records/core/replies';
import { type Call, json, noContent } from './http';

const applicationPage = pageOf(application);

export const getApplications = (kind: Kind, params: { id?: string; cursor?: string }) => ({
  url: `/${kind}-applications`,
  params: { limit: LIMITS.largestPage, ...params },
  read: json(applicationPage),
});

export const submitApplication = (kind: Kind, data: LeaveSubmission | TourSubmission): Call<Application> => ({
  method: 'POST',
  url: `/${kind}-applications`,
  data,
  read: json(application),
});

export const deleteApplication = (kind: Kind, id: string, params: { version: number }): Call<null> => ({
  method: 'DELETE',
  url: `/${kind}-applications/${id}`,
  params,
  read: noContent,
});

export type Cancellation = { version: number; cancelReason: string };

export const cancelApplication = (kind: Kind, id: string, data: Cancellation): Call<Application> => ({
  method: 'POST',
  url: `/${kind}-applications/${id}/cancel`,
  data,
  read: json(application),
});
