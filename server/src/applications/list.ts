import type { Application, ApplicationsQuery, Kind, Page } from '@employee-records/core';
import type { Caller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { allOf, pageReader, type Listing } from './paging.js';
import { toApplication } from './rows.js';

const readPage = pageReader();

/** The caller's own applications of one kind, latest submitted first. */
export async function listApplications(
  context: Context,
  caller: Caller,
  query: ApplicationsQuery & { kind: Kind },
): Promise<Page<Application>> {
  const own = allOf(
    'a.employee_id = caller.id and a.kind = $kind',
    query.status ? 'a.status = $status' : `a.status <> 'deleted'`,
    query.id && 'a.id = $id',
  );
  const listing: Listing = { sources: [own], time: 'created_at', direction: 'desc' };
  const { page, names } = await readPage(context, caller, listing, query);
  return { ...page, items: page.items.map((row) => toApplication(row, names)) };
}
