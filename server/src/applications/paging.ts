import { invalid, type Page } from '@employee-records/core';
import { Refused } from '../refused.js';

/**
 * A page's rows, each with the list's total and its own place in the order. An empty page is one row with
 * only the total.
 */
export interface PageRow {
  total: number;
  placeTime: string;
  placeOrder: number | null;
}

/** The place after which a page starts: a row's time and write order, which no other write can move. */
export function placeOf(cursor: string | undefined, start: 'infinity' | '-infinity'): [string, string] {
  if (cursor === undefined) return [start, '0'];
  const [, time, order] = /^(\d{1,14})\.(\d{1,16})$/.exec(cursor) ?? [];
  if (!time || !order) throw new Refused(invalid('cursor', { code: 'not-valid' }));
  return [new Date(Number(time)).toISOString(), order];
}

/** Takes up to `limit + 1` rows. The extra one only shows that there is another page. */
export function toPage<Row extends PageRow, Item>(
  rows: [Row, ...Row[]],
  limit: number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const [{ total, placeOrder }] = rows;
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: placeOrder === null ? [] : rows.slice(0, limit).map(toItem),
    total,
    nextCursor: last ? `${Date.parse(last.placeTime)}.${last.placeOrder}` : null,
  };
}
