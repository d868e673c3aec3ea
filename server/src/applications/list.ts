import type { Application, ApplicationsQuery, Kind, Page } from '@employee-records/core';
import { callerQuery, readAsCaller } from '../accounts/caller.js';
import type { Context } from '../context.js';
import { placeOf, toPage, type PageRow } from './paging.js';
import { applicationColumns, toApplication, type ApplicationRow } from './rows.js';

const own = `employee_id = caller.id and kind = $3 and status <> 'deleted'
  and ($4::text is null or status = $4) and ($5::uuid is null or id = $5)`;

const listStatement = callerQuery(`
  select counted.total, a.created_at as "placeTime", a.write_order as "placeOrder", ${applicationColumns}
  from caller
  cross join lateral (select count(*) as total from applications where ${own}) counted
  left join lateral (
    select * from applications where ${own} and (created_at, write_order) < ($6, $7)
    order by created_at desc, write_order desc limit $8
  ) a on true
  order by a.created_at desc, a.write_order desc`);

/** The caller's own applications of one kind, latest submitted first. */
export async function listApplications(
  context: Context,
  accessToken: string,
  kind: Kind,
  { status, id, cursor, limit }: ApplicationsQuery,
): Promise<Page<Application>> {
  const values = [kind, status ?? null, id ?? null, ...placeOf(cursor, 'infinity'), limit + 1];
  const rows = await readAsCaller<ApplicationRow & PageRow>(context, accessToken, listStatement, values);
  return toPage(rows, limit, toApplication);
}
