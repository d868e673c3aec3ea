import { expect } from 'vitest';
import type { clientOf } from '../support/office.js';

type Client = ReturnType<typeof clientOf>;

export const tryForward = (officer: Client, { id, version }: any, remarks?: string, headers = {}) =>
  officer.call('POST', `/approvals/${id}/forward`, { version, remarks }, headers);

export async function forward(officer: Client, application: any, remarks?: string) {
  const reply = await tryForward(officer, application, remarks);
  expect(reply.status, reply.text).toBe(200);
  return reply.body;
}

export const review = async (officer: Client, { id, kind }: any) =>
  (await officer.read(`/approvals?kind=${kind}&id=${id}`)).items[0];

export const idsIn = async (officer: Client, query: string) =>
  (await officer.read(`/approvals?${query}`)).items.map((item: any) => item.application.id);

/** Gives a function for what the person's feed has told since now. */
export async function newsFor(person: Client) {
  const { cursor } = await person.read('/changes');
  return async () => (await person.read(`/changes?since=${cursor}`)).items;
}
