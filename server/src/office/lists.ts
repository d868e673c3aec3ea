import { invalid, type Page } from '@employee-records/core';
import type { PageQuery } from '@employee-records/core/office';
import type { Database, Values } from '../database/database.js';
import { Refused } from '../refused.js';

/** These reads may go through a whole state's employees: in memory, on several cores, and too fast to compile. */
const SCAN_SETTINGS = `
  set local work_mem = '64MB'; set local random_page_cost = 1.1; set local parallel_tuple_cost = 0.001;
  set local jit = off`;

export const scan = <Row>(database: Database, statement: string, values?: Values): Promise<Row[]> =>
  database.transaction(async (transaction) => {
    await transaction.script(SCAN_SETTINGS);
    return transaction.query<Row>(statement, values);
  });

export function numberIn(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) throw new Refused(invalid('cursor', { code: 'not-valid' }));
  return Number(cursor);
}

export interface Listing {
  /** SQL for every match, as `id` and `rank`. */
  found: string;
  /** SQL for one item as JSON, given its `found.id`. */
  item: string;
  values?: Values;
}

/** One page of a listing, by rank. A cursor is the number of items before the page. */
export async function readPage<Item>(
  database: Database,
  { found, item, values }: Listing,
  { limit, cursor = '0' }: PageQuery,
): Promise<Page<Item>> {
  const start = numberIn(cursor);
  const rows = await scan<Page<Item>>(
    database,
    `with found as materialized (${found})
     select (select count(*) from found) as total, array_to_json(array(
       select (${item}) from (select * from found order by rank, id limit ${limit} offset ${start}) found
       order by rank, id)) as items`,
    values,
  );
  const { items, total } = rows[0] as Page<Item>;
  return { items, total, nextCursor: start + limit < total ? String(start + limit) : null };
}
