import type { Application, ApplicationsQuery, Kind, Page } from '@employee-records/core';
import type { Context } from '../context.js';
import { listing, readPage } from './paging.js';
import { toApplication } from './rows.js';

const own = `employee_id = caller.id and kind = $7 and status <> 'deleted' and ($8::text is null or status = $8)`;

const all = listing(own, 'created_at', 'desc');
const byId = listing(`${own} and id = $9`, 'created_at', 'desc');

/** The caller's own applications of one kind, latest submitted first. */
export async function listApplications(
  context: Context,
  accessToken: string,
  kind: Kind,
  { status, id, ...paging }: ApplicationsQuery,
): Promise<Page<Application>> {
  const values = [kind, status ?? null, ...(id ? [id] : [])];
  const { page, names } = await readPage(context, accessToken, id ? byId : all, values, paging);
  return { ...page, items: page.items.map((row) => toApplication(row, names)) };
}
